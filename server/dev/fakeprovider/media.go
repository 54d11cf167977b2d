package fakeprovider

import (
	"context"
	"encoding/json"
	"hash/fnv"
	"math/rand/v2"
	"net/http"
	"strings"
	"time"
)

const (
	mediaDelay     = time.Second
	slowMediaDelay = 20 * time.Second
	mediaRefusal   = "This request goes against the model’s usage policy."
)

// mediaOutcome is how a media call ends.
type mediaOutcome int

const (
	outcomeSuccess mediaOutcome = iota
	outcomeFailure
	outcomeRefusal
)

func handleMediaRoutes(mux *http.ServeMux) {
	mux.HandleFunc("POST /openai/images/generations", generateOpenAIImage)
	mux.HandleFunc("POST /openai/images/edits", editOpenAIImage)
	videos := &videoOperations{}
	mux.HandleFunc("POST /gemini/v1beta/interactions", videos.createOperation)
	mux.HandleFunc("GET /gemini/v1beta/interactions/{id}", videos.getOperation)
	mux.HandleFunc("DELETE /gemini/v1beta/interactions/{id}", videos.deleteOperation)
	mux.HandleFunc("POST /elevenlabs/v1/music", generateMusic)
	mux.HandleFunc("POST /elevenlabs/v1/music/upload", uploadSample)
	mux.HandleFunc("POST /elevenlabs/v1/sound-generation", generateSoundEffect)
}

// planMediaCall obeys [fail], [refuse], [timeout] and [slow] in prompt.
func planMediaCall(prompt string) (mediaOutcome, time.Duration) {
	delay := mediaDelay
	if strings.Contains(prompt, "[slow]") {
		delay = slowMediaDelay
	}
	switch {
	case strings.Contains(prompt, "[fail]"):
		return outcomeFailure, delay
	case strings.Contains(prompt, "[refuse]"):
		return outcomeRefusal, delay
	case strings.Contains(prompt, "[timeout]"):
		return outcomeFailure, time.Hour
	default:
		return outcomeSuccess, delay
	}
}

// waitForOutcome takes as long as the call for prompt does, or until the caller disconnects.
func waitForOutcome(ctx context.Context, prompt string) mediaOutcome {
	outcome, delay := planMediaCall(prompt)
	select {
	case <-time.After(delay):
		return outcome
	case <-ctx.Done():
		return outcomeFailure
	}
}

// createRandom returns a generator whose sequence depends only on seedText.
func createRandom(seedText string) *rand.Rand {
	hash := fnv.New64a()
	hash.Write([]byte(seedText))
	return rand.New(rand.NewPCG(hash.Sum64(), 0))
}

// readJSONBody decodes the request into body. If it returns false it has sent the error.
func readJSONBody(w http.ResponseWriter, r *http.Request, body any) bool {
	err := json.NewDecoder(r.Body).Decode(body)
	if err != nil {
		writeHTTPError(w, http.StatusBadRequest)
	}
	return err == nil
}

func writeJSONBody(w http.ResponseWriter, status int, body object) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body)
}

// Package fakeprovider is an HTTP model provider that speaks the real protocols,
// so that the real adapters run in development and in tests.
package fakeprovider

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"regexp"
	"time"

	"medley/server/api"
	"medley/server/internal/catalog"
	"medley/server/internal/completion"
)

// ChatRequest is a model call as the provider received it.
type ChatRequest struct {
	catalog.ChatRequest
	Model          string
	HasTemperature bool
}

// GetPrompt returns the last turn.
func (r ChatRequest) GetPrompt() catalog.Turn {
	return r.Turns[len(r.Turns)-1]
}

// Script is what the provider does for one call.
type Script struct {
	Reasoning string
	Text      string
	Sources   []api.Source
	// DeltaDelay precedes each word.
	DeltaDelay time.Duration
	// Resume, when set, holds the stream after PauseAfterWords words of Text until it is closed.
	Resume          <-chan struct{}
	PauseAfterWords int
	// HTTPStatus, when set, answers with that error and no stream.
	HTTPStatus int
	RetryAfter string
	// Refusal, when set, ends the stream with a safety refusal for that reason.
	Refusal string
	// IsCutOff ends the stream without a finish signal.
	IsCutOff bool
}

// Responder decides the Script of each call. ctx ends when the caller disconnects.
type Responder func(ctx context.Context, request ChatRequest) Script

// ending is how a stream finishes.
type ending struct {
	usage       catalog.Usage
	sources     []api.Source
	refusal     string
	isTruncated bool
}

// chatProtocol is one wire format.
type chatProtocol interface {
	parseRequest(r *http.Request) (ChatRequest, error)
	writeStart(w http.ResponseWriter)
	writeDelta(w http.ResponseWriter, delta catalog.Delta)
	writeEnding(w http.ResponseWriter, end ending)
}

type object = map[string]any

// wordPattern matches a word with the spaces after it. It splits long words, such as Chinese text.
var wordPattern = regexp.MustCompile(`\s*\S{1,12}\s*`)

// NewHandler returns the provider. Its base URLs are /openai, /anthropic, /gemini and /elevenlabs.
func NewHandler(respond Responder) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("POST /openai/chat/completions", createChatHandler(openAIChat{}, respond))
	mux.Handle("POST /anthropic/v1/messages", createChatHandler(anthropicChat{}, respond))
	mux.Handle("POST /gemini/v1beta/models/{call}", routeGeminiCall(createChatHandler(geminiChat{}, respond)))
	handleMediaRoutes(mux)
	return mux
}

func createChatHandler(protocol chatProtocol, respond Responder) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		request, err := protocol.parseRequest(r)
		if err != nil || len(request.Turns) == 0 {
			writeHTTPError(w, http.StatusBadRequest)
			return
		}
		script := respond(r.Context(), request)
		if script.HTTPStatus != 0 {
			w.Header().Set("Retry-After", script.RetryAfter)
			writeHTTPError(w, script.HTTPStatus)
			return
		}
		w.Header().Set("Content-Type", "text/event-stream")
		protocol.writeStart(w)
		end, err := playScript(r.Context(), script, request, func(delta catalog.Delta) { protocol.writeDelta(w, delta) })
		if err == nil && !script.IsCutOff {
			protocol.writeEnding(w, end)
		}
	}
}

func playScript(ctx context.Context, script Script, request ChatRequest, write func(catalog.Delta)) (ending, error) {
	var deltas []catalog.Delta
	for _, word := range wordPattern.FindAllString(script.Reasoning, -1) {
		deltas = append(deltas, catalog.Delta{Reasoning: word})
	}
	pauseIndex := len(deltas) + script.PauseAfterWords
	for _, word := range wordPattern.FindAllString(script.Text, -1) {
		deltas = append(deltas, catalog.Delta{Text: word})
	}

	end := ending{sources: script.Sources, refusal: script.Refusal}
	end.usage.InputTokens = completion.EstimateInputTokens(request.ChatRequest)
	for index, delta := range deltas {
		tokenCount := completion.EstimateTokens(delta.Text + delta.Reasoning)
		if end.usage.OutputTokens+tokenCount > request.MaxOutputTokens {
			end.isTruncated = true
			break
		}
		if index == pauseIndex && script.Resume != nil {
			select {
			case <-script.Resume:
			case <-ctx.Done():
			}
		}
		time.Sleep(script.DeltaDelay)
		if ctx.Err() != nil {
			return end, ctx.Err()
		}
		write(delta)
		end.usage.OutputTokens += tokenCount
	}
	return end, nil
}

// writeHTTPError sends an error body that each protocol's SDK can parse.
func writeHTTPError(w http.ResponseWriter, status int) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(object{"type": "error", "error": object{"type": "api_error", "code": status, "message": "raw provider message"}})
}

func writeEvent(w http.ResponseWriter, name string, data object) {
	encoded, _ := json.Marshal(data)
	if name != "" {
		fmt.Fprintf(w, "event: %s\n", name)
	}
	fmt.Fprintf(w, "data: %s\n\n", encoded)
	_ = http.NewResponseController(w).Flush()
}

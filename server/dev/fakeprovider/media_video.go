package fakeprovider

import (
	"embed"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"
)

// clips are pans across paintLandscape's pictures, named by their length.
//
//go:embed clips
var clips embed.FS

// ReadClip returns the MP4 of a duration, "4s" or "8s".
func ReadClip(duration string) ([]byte, error) {
	return clips.ReadFile("clips/" + duration + ".mp4")
}

type videoOperation struct {
	outcome  mediaOutcome
	finishAt time.Time
	clip     []byte
}

// videoOperations serves Gemini's Interactions API.
type videoOperations struct {
	operationsByID sync.Map
}

func (v *videoOperations) createOperation(w http.ResponseWriter, r *http.Request) {
	var body struct {
		Input          [1]struct{ Text string }
		Background     bool
		ResponseFormat struct{ Type, Duration string } `json:"response_format"`
	}
	if !readJSONBody(w, r, &body) {
		return
	}
	clip, err := ReadClip(body.ResponseFormat.Duration)
	if err != nil || !body.Background || body.ResponseFormat.Type != "video" {
		writeHTTPError(w, http.StatusBadRequest)
		return
	}
	id := uuid.NewString()
	outcome, delay := planMediaCall(body.Input[0].Text)
	v.operationsByID.Store(id, videoOperation{outcome: outcome, finishAt: time.Now().Add(delay), clip: clip})
	writeJSONBody(w, http.StatusOK, object{"id": id, "status": "in_progress"})
}

func (v *videoOperations) getOperation(w http.ResponseWriter, r *http.Request) {
	stored, ok := v.operationsByID.Load(r.PathValue("id"))
	if !ok {
		writeHTTPError(w, http.StatusNotFound)
		return
	}
	interaction := object{"id": r.PathValue("id"), "status": "failed"}
	switch operation := stored.(videoOperation); {
	case time.Now().Before(operation.finishAt):
		interaction["status"] = "in_progress"
	case operation.outcome == outcomeRefusal:
		interaction["errors"] = []object{{"code": "safety", "message": mediaRefusal}}
	case operation.outcome == outcomeFailure:
		interaction["errors"] = []object{{"code": "internal", "message": "raw provider message"}}
	default:
		video := object{"type": "video", "mime_type": "video/mp4", "data": operation.clip}
		interaction["status"], interaction["steps"] = "completed", []object{{"type": "model_output", "content": []object{video}}}
	}
	writeJSONBody(w, http.StatusOK, interaction)
}

func (v *videoOperations) deleteOperation(w http.ResponseWriter, r *http.Request) {
	if _, ok := v.operationsByID.LoadAndDelete(r.PathValue("id")); !ok {
		writeHTTPError(w, http.StatusNotFound)
		return
	}
	writeJSONBody(w, http.StatusOK, object{})
}

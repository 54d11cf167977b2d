package catalog

import (
	"context"

	"medley/server/api"
)

// ChatAdapter streams text from models of kind chat and search.
type ChatAdapter interface {
	// StreamChat calls emit for each delta, in order, on the calling goroutine. It returns a
	// *RefusalError for a safety refusal and a *RetryableError for a transient failure.
	StreamChat(ctx context.Context, model Model, request ChatRequest, emit func(Delta)) (ChatResult, error)
	// SupportsSearch reports whether the protocol can search the web.
	SupportsSearch() bool
}

// ChatRequest is a protocol-independent model call.
type ChatRequest struct {
	SystemPrompt string
	// Turns alternate between roles, and start and end with a user turn.
	Turns           []Turn
	Temperature     float64
	MaxOutputTokens int
	// JSONSchema, when set, constrains the output to JSON of that schema.
	JSONSchema map[string]any
}

// Turn is one message of a ChatRequest.
type Turn struct {
	Role       api.MessageRole
	Text       string
	JPEGImages [][]byte
}

// Delta is a fragment of the answer, of the reasoning before it, or of both.
// An empty Delta is ignored, and does not extend a timeout.
type Delta struct {
	Text      string
	Reasoning string
}

// Usage counts the tokens of a call. OutputTokens includes reasoning.
type Usage struct {
	InputTokens  int
	OutputTokens int
}

// ChatResult is what a finished stream reports besides its deltas.
type ChatResult struct {
	Usage       Usage
	Sources     []api.Source
	IsTruncated bool
}

// ClampTemperature limits temperature to the model's range. ok is false if the model accepts none.
func (m Model) ClampTemperature(temperature float64) (clamped float64, ok bool) {
	return min(temperature, m.MaxTemperature), m.MaxTemperature > 0
}

package fakeprovider

import (
	"context"
	"net/http"
	"strings"
	"time"
)

const (
	wordDelay     = 18 * time.Millisecond
	slowWordDelay = 250 * time.Millisecond
)

// Respond is the Responder of the dev entry. It obeys [fail], [refuse], [timeout] and [slow] in the prompt.
func Respond(ctx context.Context, request ChatRequest) Script {
	prompt := getNewestText(request)
	switch {
	case strings.Contains(prompt, "[fail]"):
		return Script{HTTPStatus: http.StatusBadRequest}
	case strings.Contains(prompt, "[refuse]"):
		return Script{Refusal: "This request goes against the model’s usage policy."}
	case strings.Contains(prompt, "[timeout]"):
		<-ctx.Done()
		return Script{}
	}
	script := composeScript(ctx, request)
	if strings.Contains(prompt, "[slow]") {
		script.DeltaDelay = slowWordDelay
	}
	return script
}

// composeScript chooses the kind of output that request asks for.
func composeScript(ctx context.Context, request ChatRequest) Script {
	if task := findTask(request); task != "" {
		return composeTaskOutput(ctx, task, request)
	}
	return composeChatReply(request)
}

// getNewestText returns the last paragraph of the prompt. The server merges a prompt whose reply
// failed into the next one, and its marker must not fail that one too.
func getNewestText(request ChatRequest) string {
	paragraphs := strings.Split(strings.TrimSpace(request.GetPrompt().Text), "\n\n")
	return paragraphs[len(paragraphs)-1]
}

// Package anthropic adapts the Anthropic Messages protocol.
package anthropic

import (
	"context"
	"encoding/base64"
	"errors"
	"fmt"
	"net/http"
	"slices"

	sdk "github.com/anthropics/anthropic-sdk-go/v2"
	"github.com/anthropics/anthropic-sdk-go/v2/option"

	"medley/server/api"
	"medley/server/internal/catalog"
)

// transientEventTypes are the types of an error event that stand for HTTP 429 and 5xx.
var transientEventTypes = []string{"rate_limit_error", "api_error", "timeout_error", "overloaded_error"}

// Adapter calls one provider.
type Adapter struct {
	messages sdk.MessageService
}

// NewAdapter returns an Adapter for the server at baseURL.
func NewAdapter(baseURL, apiKey string, httpClient *http.Client) *Adapter {
	// sdk.NewClient would read the environment, and link every other service of the SDK into the executable.
	return &Adapter{messages: sdk.NewMessageService(
		option.WithBaseURL(baseURL),
		option.WithAPIKey(apiKey),
		option.WithHTTPClient(httpClient),
		option.WithMaxRetries(0),
	)}
}

// SupportsSearch implements catalog.ChatAdapter.
func (a *Adapter) SupportsSearch() bool { return false }

// StreamChat implements catalog.ChatAdapter.
func (a *Adapter) StreamChat(ctx context.Context, model catalog.Model, request catalog.ChatRequest, emit func(catalog.Delta)) (catalog.ChatResult, error) {
	stream := a.messages.NewStreaming(ctx, buildParams(model, request))
	defer stream.Close()

	var result catalog.ChatResult
	var ending sdk.MessageDeltaEventDelta
	for stream.Next() {
		switch event := stream.Current().AsAny().(type) {
		case sdk.MessageStartEvent:
			usage := event.Message.Usage
			result.Usage.InputTokens = int(usage.InputTokens + usage.CacheCreationInputTokens + usage.CacheReadInputTokens)
		case sdk.ContentBlockDeltaEvent:
			emit(catalog.Delta{Text: event.Delta.Text, Reasoning: event.Delta.Thinking})
		case sdk.MessageDeltaEvent:
			// These counts are cumulative, and the input counts may be absent.
			usage := event.Usage
			inputTokens := int(usage.InputTokens + usage.CacheCreationInputTokens + usage.CacheReadInputTokens)
			result.Usage = catalog.Usage{InputTokens: max(inputTokens, result.Usage.InputTokens), OutputTokens: int(usage.OutputTokens)}
			ending = event.Delta
		}
	}
	if err := stream.Err(); err != nil {
		return result, convertError(err)
	}

	switch ending.StopReason {
	case sdk.StopReasonEndTurn, sdk.StopReasonStopSequence:
		return result, nil
	case sdk.StopReasonMaxTokens, sdk.StopReasonModelContextWindowExceeded:
		result.IsTruncated = true
		return result, nil
	case sdk.StopReasonRefusal:
		return result, &catalog.RefusalError{Reason: ending.StopDetails.Explanation}
	case "":
		return result, catalog.ErrNoFinishSignal
	default:
		return result, fmt.Errorf("unexpected stop_reason %q", ending.StopReason)
	}
}

// buildParams sends no temperature, which the SDK's API version rejects for every model.
func buildParams(model catalog.Model, request catalog.ChatRequest) sdk.MessageNewParams {
	params := sdk.MessageNewParams{Model: model.ProviderModel, MaxTokens: int64(request.MaxOutputTokens)}
	if request.SystemPrompt != "" {
		params.System = []sdk.TextBlockParam{{Text: request.SystemPrompt}}
	}
	if request.JSONSchema != nil {
		params.OutputConfig.Format = sdk.JSONOutputFormatParam{Schema: request.JSONSchema}
	}
	for _, turn := range request.Turns {
		var blocks []sdk.ContentBlockParamUnion
		for _, image := range turn.JPEGImages {
			blocks = append(blocks, sdk.NewImageBlockBase64("image/jpeg", base64.StdEncoding.EncodeToString(image)))
		}
		if turn.Text != "" {
			blocks = append(blocks, sdk.NewTextBlock(turn.Text))
		}
		if turn.Role == api.MessageRoleAssistant {
			params.Messages = append(params.Messages, sdk.NewAssistantMessage(blocks...))
		} else {
			params.Messages = append(params.Messages, sdk.NewUserMessage(blocks...))
		}
	}
	return params
}

// convertError removes the provider's message from an SDK error and classifies the failure.
func convertError(err error) error {
	apiError, ok := errors.AsType[*sdk.Error](err)
	if !ok {
		return err
	}
	errorType := string(apiError.Type())
	header := apiError.Response.Header
	switch {
	case apiError.StatusCode == http.StatusOK && slices.Contains(transientEventTypes, errorType):
		return &catalog.RetryableError{StatusCode: apiError.StatusCode}
	case apiError.StatusCode == http.StatusTooManyRequests && header.Get("Retry-After") == "":
		return errors.New("provider answered HTTP 429 without Retry-After: the spend limit is reached")
	default:
		return catalog.NewHTTPError(apiError.StatusCode, errorType, header)
	}
}

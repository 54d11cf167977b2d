package openai

import (
	"cmp"
	"context"
	"encoding/base64"
	"fmt"
	"net/http"
	"strings"

	sdk "github.com/openai/openai-go/v3"
	"github.com/openai/openai-go/v3/option"
	"github.com/openai/openai-go/v3/packages/ssestream"

	"medley/server/api"
	"medley/server/internal/catalog"
)

// chatChunk replaces the SDK's chunk type, which lacks the reasoning and annotation fields.
type chatChunk struct {
	Choices []struct {
		Delta struct {
			Content          string `json:"content"`
			Refusal          string `json:"refusal"`
			Reasoning        string `json:"reasoning"`
			ReasoningContent string `json:"reasoning_content"`
			Annotations      []struct {
				URLCitation api.Source `json:"url_citation"`
			} `json:"annotations"`
		} `json:"delta"`
		FinishReason string `json:"finish_reason"`
	} `json:"choices"`
	Usage *struct {
		PromptTokens     int `json:"prompt_tokens"`
		CompletionTokens int `json:"completion_tokens"`
	} `json:"usage"`
}

// SupportsSearch implements catalog.ChatAdapter. A search model needs no request option.
func (a *Adapter) SupportsSearch() bool { return true }

// StreamChat implements catalog.ChatAdapter.
func (a *Adapter) StreamChat(ctx context.Context, model catalog.Model, request catalog.ChatRequest, emit func(catalog.Delta)) (catalog.ChatResult, error) {
	var response *http.Response
	err := a.client.Post(ctx, "chat/completions", buildChatParams(model, request), &response, option.WithJSONSet("stream", true))
	stream := ssestream.NewStream[chatChunk](ssestream.NewDecoder(response), err)
	defer stream.Close()

	var result catalog.ChatResult
	var refusal strings.Builder
	var finishReason string
	for stream.Next() {
		chunk := stream.Current()
		if chunk.Usage != nil {
			result.Usage = catalog.Usage{InputTokens: chunk.Usage.PromptTokens, OutputTokens: chunk.Usage.CompletionTokens}
		}
		for _, choice := range chunk.Choices {
			delta := choice.Delta
			emit(catalog.Delta{Text: delta.Content, Reasoning: cmp.Or(delta.Reasoning, delta.ReasoningContent)})
			refusal.WriteString(delta.Refusal)
			for _, annotation := range delta.Annotations {
				result.Sources = append(result.Sources, annotation.URLCitation)
			}
			finishReason = cmp.Or(choice.FinishReason, finishReason)
		}
	}

	switch {
	case stream.Err() != nil:
		return result, convertError(stream.Err())
	case refusal.Len() > 0 || finishReason == "content_filter":
		return result, &catalog.RefusalError{Reason: refusal.String()}
	case finishReason == "":
		return result, catalog.ErrNoFinishSignal
	case finishReason != "stop" && finishReason != "length":
		return result, fmt.Errorf("unexpected finish_reason %q", finishReason)
	}
	result.IsTruncated = finishReason == "length"
	return result, nil
}

func buildChatParams(model catalog.Model, request catalog.ChatRequest) sdk.ChatCompletionNewParams {
	params := sdk.ChatCompletionNewParams{
		Model:         model.ProviderModel,
		Store:         sdk.Bool(false),
		StreamOptions: sdk.ChatCompletionStreamOptionsParam{IncludeUsage: sdk.Bool(true)},
	}
	if model.UsesMaxTokensField {
		params.MaxTokens = sdk.Int(int64(request.MaxOutputTokens))
	} else {
		params.MaxCompletionTokens = sdk.Int(int64(request.MaxOutputTokens))
	}
	if temperature, ok := model.ClampTemperature(request.Temperature); ok {
		params.Temperature = sdk.Float(temperature)
	}
	if request.JSONSchema != nil {
		params.ResponseFormat.OfJSONSchema = &sdk.ResponseFormatJSONSchemaParam{
			JSONSchema: sdk.ResponseFormatJSONSchemaJSONSchemaParam{Name: "result", Strict: sdk.Bool(true), Schema: request.JSONSchema},
		}
	}
	if request.SystemPrompt != "" {
		params.Messages = append(params.Messages, sdk.SystemMessage(request.SystemPrompt))
	}
	for _, turn := range request.Turns {
		params.Messages = append(params.Messages, buildMessage(turn))
	}
	return params
}

func buildMessage(turn catalog.Turn) sdk.ChatCompletionMessageParamUnion {
	if turn.Role == api.MessageRoleAssistant {
		return sdk.AssistantMessage(turn.Text)
	}
	if len(turn.JPEGImages) == 0 {
		return sdk.UserMessage(turn.Text)
	}
	var parts []sdk.ChatCompletionContentPartUnionParam
	for _, image := range turn.JPEGImages {
		dataURL := "data:image/jpeg;base64," + base64.StdEncoding.EncodeToString(image)
		parts = append(parts, sdk.ImageContentPart(sdk.ChatCompletionContentPartImageImageURLParam{URL: dataURL}))
	}
	if turn.Text != "" {
		parts = append(parts, sdk.TextContentPart(turn.Text))
	}
	return sdk.UserMessage(parts)
}

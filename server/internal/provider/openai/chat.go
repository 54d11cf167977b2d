package openai

import (
	"bytes"
	"cmp"
	"context"
	"encoding/base64"
	"errors"
	"fmt"
	"net/http"

	sdk "github.com/openai/openai-go/v3"
	"github.com/openai/openai-go/v3/option"
	"github.com/openai/openai-go/v3/packages/ssestream"
	"github.com/tidwall/gjson"

	"medley/server/api"
	"medley/server/internal/catalog"
)

// SupportsSearch implements catalog.ChatAdapter. A search model needs no request option.
func (a *Adapter) SupportsSearch() bool { return true }

// StreamChat implements catalog.ChatAdapter.
func (a *Adapter) StreamChat(ctx context.Context, model catalog.Model, request catalog.ChatRequest, emit func(catalog.Delta)) (catalog.ChatResult, error) {
	var response *http.Response
	_, err := a.completions.New(ctx, buildChatParams(model, request), option.WithJSONSet("stream", true), option.WithResponseBodyInto(&response))
	if err != nil {
		return catalog.ChatResult{}, convertError(err, response)
	}
	events := ssestream.NewDecoder(response)
	defer events.Close()

	var stream chatStream
	for !stream.hasErrorEvent && events.Next() && !bytes.HasPrefix(events.Event().Data, []byte("[DONE]")) {
		emit(stream.readChunk(gjson.ParseBytes(events.Event().Data)))
	}

	result, finishReason := stream.result, stream.finishReason
	switch {
	case events.Err() != nil:
		return result, events.Err()
	case stream.hasErrorEvent:
		return result, errors.New("provider sent an error event")
	case stream.refusal != "" || finishReason == "content_filter":
		return result, &catalog.RefusalError{Reason: stream.refusal}
	case finishReason == "":
		return result, catalog.ErrNoFinishSignal
	case finishReason != "stop" && finishReason != "length":
		return result, fmt.Errorf("unexpected finish_reason %q", finishReason)
	}
	result.IsTruncated = finishReason == "length"
	return result, nil
}

// chatStream collects what the chunks of one response say besides their deltas. It reads them with
// gjson, because the SDK's chunk type lacks reasoning and annotations and is slow to decode.
type chatStream struct {
	result        catalog.ChatResult
	refusal       string
	finishReason  string
	hasErrorEvent bool
}

func (s *chatStream) readChunk(chunk gjson.Result) (delta catalog.Delta) {
	for key, value := range chunk.ForEach {
		switch key.Str {
		case "error":
			s.hasErrorEvent = value.Type != gjson.Null
		case "usage":
			if value.IsObject() {
				s.result.Usage = catalog.Usage{InputTokens: int(value.Get("prompt_tokens").Int()), OutputTokens: int(value.Get("completion_tokens").Int())}
			}
		case "choices":
			s.finishReason = cmp.Or(value.Get("0.finish_reason").Str, s.finishReason)
			delta = s.readDelta(value.Get("0.delta"))
		}
	}
	return delta
}

func (s *chatStream) readDelta(fields gjson.Result) (delta catalog.Delta) {
	for key, value := range fields.ForEach {
		switch key.Str {
		case "content":
			delta.Text = value.Str
		case "reasoning", "reasoning_content":
			delta.Reasoning = cmp.Or(delta.Reasoning, value.Str)
		case "refusal":
			s.refusal += value.Str
		case "annotations":
			for _, citation := range value.Get("#.url_citation").Array() {
				s.result.Sources = append(s.result.Sources, api.Source{URL: citation.Get("url").Str, Title: citation.Get("title").Str})
			}
		}
	}
	return delta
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

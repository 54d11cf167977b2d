package fakeprovider

import (
	"encoding/json"
	"errors"
	"net/http"

	"medley/server/api"
	"medley/server/internal/catalog"
)

type anthropicChat struct{}

func (anthropicChat) parseRequest(r *http.Request) (ChatRequest, error) {
	var body struct {
		Model    string
		System   []struct{ Text string }
		Messages []struct {
			Role    api.MessageRole
			Content []struct {
				Text   string
				Source struct{ Data []byte }
			}
		}
		Temperature  *float64
		MaxTokens    int                                      `json:"max_tokens"`
		OutputConfig struct{ Format struct{ Schema object } } `json:"output_config"`
	}
	if err := json.NewDecoder(r.Body).Decode(&body); err != nil {
		return ChatRequest{}, err
	}
	if body.Temperature != nil {
		return ChatRequest{}, errors.New("temperature is not supported")
	}
	request := ChatRequest{Model: body.Model}
	request.MaxOutputTokens, request.JSONSchema = body.MaxTokens, body.OutputConfig.Format.Schema
	for _, block := range body.System {
		request.SystemPrompt += block.Text
	}
	for _, message := range body.Messages {
		turn := catalog.Turn{Role: message.Role}
		for _, block := range message.Content {
			turn.Text += block.Text
			if block.Source.Data != nil {
				turn.JPEGImages = append(turn.JPEGImages, block.Source.Data)
			}
		}
		request.Turns = append(request.Turns, turn)
	}
	return request, nil
}

func (anthropicChat) writeStart(w http.ResponseWriter) {
	writeAnthropicEvent(w, object{"type": "message_start", "message": object{"role": "assistant", "content": []object{}}})
}

func (anthropicChat) writeDelta(w http.ResponseWriter, delta catalog.Delta) {
	content := object{"type": "text_delta", "text": delta.Text}
	if delta.Reasoning != "" {
		content = object{"type": "thinking_delta", "thinking": delta.Reasoning}
	}
	writeAnthropicEvent(w, object{"type": "content_block_delta", "delta": content})
}

func (anthropicChat) writeEnding(w http.ResponseWriter, end ending) {
	delta := object{"stop_reason": "end_turn"}
	if end.isTruncated {
		delta = object{"stop_reason": "max_tokens"}
	}
	if end.refusal != "" {
		delta = object{"stop_reason": "refusal", "stop_details": object{"type": "refusal", "explanation": end.refusal}}
	}
	usage := object{"input_tokens": end.usage.InputTokens, "output_tokens": end.usage.OutputTokens}
	writeAnthropicEvent(w, object{"type": "message_delta", "delta": delta, "usage": usage})
	writeAnthropicEvent(w, object{"type": "message_stop"})
}

func writeAnthropicEvent(w http.ResponseWriter, data object) {
	writeEvent(w, data["type"].(string), data)
}

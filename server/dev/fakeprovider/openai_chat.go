package fakeprovider

import (
	"cmp"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"net/http"
	"strings"

	"medley/server/api"
	"medley/server/internal/catalog"
)

type openAIChat struct{}

func (openAIChat) parseRequest(r *http.Request) (ChatRequest, error) {
	var body struct {
		Model    string
		Messages []struct {
			Role    api.MessageRole
			Content json.RawMessage
		}
		Temperature         *float64
		MaxTokens           int `json:"max_tokens"`
		MaxCompletionTokens int `json:"max_completion_tokens"`
		ResponseFormat      struct {
			JSONSchema struct{ Schema object } `json:"json_schema"`
		} `json:"response_format"`
	}
	if err := json.NewDecoder(r.Body).Decode(&body); err != nil {
		return ChatRequest{}, err
	}
	request := ChatRequest{Model: body.Model, HasTemperature: body.Temperature != nil}
	request.MaxOutputTokens = cmp.Or(body.MaxCompletionTokens, body.MaxTokens)
	request.JSONSchema = body.ResponseFormat.JSONSchema.Schema
	if request.HasTemperature {
		request.Temperature = *body.Temperature
	}
	for _, message := range body.Messages {
		turn, err := parseOpenAIContent(message.Content)
		if err != nil {
			return ChatRequest{}, err
		}
		if turn.Role = message.Role; turn.Role == "system" {
			request.SystemPrompt = turn.Text
		} else {
			request.Turns = append(request.Turns, turn)
		}
	}
	return request, nil
}

// parseOpenAIContent reads a message's content, which is a string or a list of parts.
func parseOpenAIContent(content json.RawMessage) (catalog.Turn, error) {
	var turn catalog.Turn
	if json.Unmarshal(content, &turn.Text) == nil {
		return turn, nil
	}
	var parts []struct {
		Text     string
		ImageURL struct{ URL string } `json:"image_url"`
	}
	if err := json.Unmarshal(content, &parts); err != nil {
		return turn, err
	}
	for _, part := range parts {
		turn.Text += part.Text
		if _, encoded, isImage := strings.Cut(part.ImageURL.URL, ";base64,"); isImage {
			image, err := base64.StdEncoding.DecodeString(encoded)
			if err != nil {
				return turn, err
			}
			turn.JPEGImages = append(turn.JPEGImages, image)
		}
	}
	return turn, nil
}

func (openAIChat) writeStart(w http.ResponseWriter) {
	writeOpenAIChoice(w, object{"role": "assistant", "content": ""}, nil)
}

func (openAIChat) writeDelta(w http.ResponseWriter, delta catalog.Delta) {
	writeOpenAIChoice(w, object{"content": delta.Text, "reasoning": delta.Reasoning}, nil)
}

func (openAIChat) writeEnding(w http.ResponseWriter, end ending) {
	var annotations []object
	for _, source := range end.sources {
		annotations = append(annotations, object{"type": "url_citation", "url_citation": source})
	}
	finishReason := "stop"
	if end.isTruncated {
		finishReason = "length"
	}
	writeOpenAIChoice(w, object{"annotations": annotations, "refusal": end.refusal}, finishReason)
	usage := object{"prompt_tokens": end.usage.InputTokens, "completion_tokens": end.usage.OutputTokens}
	writeEvent(w, "", object{"choices": []object{}, "usage": usage})
	fmt.Fprint(w, "data: [DONE]\n\n")
}

func writeOpenAIChoice(w http.ResponseWriter, delta object, finishReason any) {
	writeEvent(w, "", object{"object": "chat.completion.chunk", "choices": []object{{"delta": delta, "finish_reason": finishReason}}})
}

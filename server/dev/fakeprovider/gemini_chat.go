package fakeprovider

import (
	"encoding/json"
	"net/http"
	"strings"

	"google.golang.org/genai"

	"medley/server/api"
	"medley/server/internal/catalog"
)

type geminiChat struct{}

func (geminiChat) parseRequest(r *http.Request) (ChatRequest, error) {
	var body struct {
		Contents          []genai.Content
		SystemInstruction genai.Content
		GenerationConfig  struct {
			Temperature        *float64
			MaxOutputTokens    int
			ResponseJSONSchema object
		}
	}
	if err := json.NewDecoder(r.Body).Decode(&body); err != nil {
		return ChatRequest{}, err
	}
	config := body.GenerationConfig
	request := ChatRequest{HasTemperature: config.Temperature != nil}
	request.Model, _, _ = strings.Cut(r.PathValue("call"), ":")
	request.SystemPrompt = parseGeminiContent(body.SystemInstruction).Text
	request.MaxOutputTokens, request.JSONSchema = config.MaxOutputTokens, config.ResponseJSONSchema
	if request.HasTemperature {
		request.Temperature = *config.Temperature
	}
	for _, content := range body.Contents {
		request.Turns = append(request.Turns, parseGeminiContent(content))
	}
	return request, nil
}

func parseGeminiContent(content genai.Content) catalog.Turn {
	turn := catalog.Turn{Role: api.MessageRoleUser}
	if content.Role == genai.RoleModel {
		turn.Role = api.MessageRoleAssistant
	}
	for _, part := range content.Parts {
		turn.Text += part.Text
		if part.InlineData != nil {
			turn.JPEGImages = append(turn.JPEGImages, part.InlineData.Data)
		}
	}
	return turn
}

func (geminiChat) writeStart(http.ResponseWriter) {}

func (geminiChat) writeDelta(w http.ResponseWriter, delta catalog.Delta) {
	part := object{"text": delta.Text + delta.Reasoning, "thought": delta.Reasoning != ""}
	writeEvent(w, "", object{"candidates": []object{{"content": object{"role": "model", "parts": []object{part}}}}})
}

func (geminiChat) writeEnding(w http.ResponseWriter, end ending) {
	var chunks []object
	for _, source := range end.sources {
		chunks = append(chunks, object{"web": object{"uri": source.URL, "title": source.Title}})
	}
	candidate := object{"finishReason": "STOP", "groundingMetadata": object{"groundingChunks": chunks}}
	if end.isTruncated {
		candidate["finishReason"] = "MAX_TOKENS"
	}
	if end.refusal != "" {
		candidate = object{"finishReason": "SAFETY", "finishMessage": end.refusal}
	}
	usage := object{"promptTokenCount": end.usage.InputTokens, "totalTokenCount": end.usage.InputTokens + end.usage.OutputTokens}
	writeEvent(w, "", object{"candidates": []object{candidate}, "usageMetadata": usage})
}

package gemini

import (
	"context"
	"fmt"

	"google.golang.org/genai"

	"medley/server/api"
	"medley/server/internal/catalog"
)

// SupportsSearch implements catalog.ChatAdapter.
func (a *Adapter) SupportsSearch() bool { return true }

// StreamChat implements catalog.ChatAdapter.
func (a *Adapter) StreamChat(ctx context.Context, model catalog.Model, request catalog.ChatRequest, emit func(catalog.Delta)) (catalog.ChatResult, error) {
	var result catalog.ChatResult
	var finishReason genai.FinishReason
	ctx, tail := recordStreamTail(ctx)
	for response, err := range a.client.Models.GenerateContentStream(ctx, model.ProviderModel, buildContents(request), buildConfig(model, request)) {
		if err != nil {
			return result, convertError(err)
		}
		if feedback := response.PromptFeedback; feedback != nil && feedback.BlockReason != "" {
			return result, &catalog.RefusalError{Reason: feedback.BlockReasonMessage}
		}
		if usage := response.UsageMetadata; usage != nil {
			// candidatesTokenCount leaves out reasoning, so the output is derived from the total.
			inputTokens := int(usage.PromptTokenCount + usage.ToolUsePromptTokenCount)
			result.Usage = catalog.Usage{InputTokens: inputTokens, OutputTokens: max(int(usage.TotalTokenCount)-inputTokens, 0)}
		}
		for _, candidate := range response.Candidates {
			emitParts(candidate.Content, emit)
			result.Sources = append(result.Sources, listSources(candidate.GroundingMetadata)...)
			if candidate.FinishReason != "" {
				finishReason = candidate.FinishReason
			}
		}
	}

	if refusalFinishReasons[finishReason] {
		return result, &catalog.RefusalError{Reason: tail.getFinishMessage()}
	}
	switch finishReason {
	case genai.FinishReasonStop:
		return result, nil
	case genai.FinishReasonMaxTokens, genai.FinishReasonContinuation:
		result.IsTruncated = true
		return result, nil
	case "":
		return result, catalog.ErrNoFinishSignal
	default:
		return result, fmt.Errorf("unexpected finishReason %q", finishReason)
	}
}

func emitParts(content *genai.Content, emit func(catalog.Delta)) {
	if content == nil {
		return
	}
	for _, part := range content.Parts {
		if part.Thought {
			emit(catalog.Delta{Reasoning: part.Text})
		} else {
			emit(catalog.Delta{Text: part.Text})
		}
	}
}

func listSources(metadata *genai.GroundingMetadata) []api.Source {
	if metadata == nil {
		return nil
	}
	var sources []api.Source
	for _, chunk := range metadata.GroundingChunks {
		if chunk.Web != nil {
			sources = append(sources, api.Source{URL: chunk.Web.URI, Title: chunk.Web.Title})
		}
	}
	return sources
}

func buildContents(request catalog.ChatRequest) []*genai.Content {
	var contents []*genai.Content
	for _, turn := range request.Turns {
		content := &genai.Content{Role: genai.RoleUser}
		if turn.Role == api.MessageRoleAssistant {
			content.Role = genai.RoleModel
		}
		for _, image := range turn.JPEGImages {
			content.Parts = append(content.Parts, genai.NewPartFromBytes(image, "image/jpeg"))
		}
		if turn.Text != "" {
			content.Parts = append(content.Parts, genai.NewPartFromText(turn.Text))
		}
		contents = append(contents, content)
	}
	return contents
}

func buildConfig(model catalog.Model, request catalog.ChatRequest) *genai.GenerateContentConfig {
	config := newConfig()
	config.MaxOutputTokens = int32(request.MaxOutputTokens)
	if request.SystemPrompt != "" {
		config.SystemInstruction = genai.NewContentFromText(request.SystemPrompt, genai.RoleUser)
	}
	if temperature, ok := model.ClampTemperature(request.Temperature); ok {
		config.Temperature = new(float32(temperature))
	}
	if model.SupportsReasoning {
		config.ThinkingConfig = &genai.ThinkingConfig{IncludeThoughts: true}
	}
	if model.Kind == api.ModelKindSearch {
		config.Tools = []*genai.Tool{{GoogleSearch: &genai.GoogleSearch{}}}
	}
	if request.JSONSchema != nil {
		config.ResponseMIMEType = "application/json"
		config.ResponseJsonSchema = request.JSONSchema
	}
	return config
}

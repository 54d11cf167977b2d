package gemini

import (
	"context"
	"errors"
	"fmt"

	"google.golang.org/genai"

	"medley/server/api"
	"medley/server/internal/catalog"
)

var aspectRatios = map[api.ImageSize]string{
	api.ImageSizeSquare:    "1:1",
	api.ImageSizePortrait:  "2:3",
	api.ImageSizeLandscape: "3:2",
}

// GenerateImage implements catalog.ImageAdapter.
func (a *Adapter) GenerateImage(ctx context.Context, model catalog.Model, request catalog.MediaRequest) ([]byte, error) {
	content := genai.NewContentFromText(request.Prompt, genai.RoleUser)
	if source := request.Input; source != nil {
		content.Parts = append(content.Parts, genai.NewPartFromBytes(source.Content, source.ContentType))
	}
	config := newConfig()
	config.ResponseModalities = []string{string(genai.ModalityImage)}
	config.ImageConfig = &genai.ImageConfig{AspectRatio: aspectRatios[request.Size], ImageSize: "1K"}
	ctx, tail := recordStreamTail(ctx)
	response, err := a.client.Models.GenerateContent(ctx, model.ProviderModel, []*genai.Content{content}, config)
	if err != nil {
		return nil, convertError(err)
	}
	if feedback := response.PromptFeedback; feedback != nil && feedback.BlockReason != "" {
		return nil, &catalog.RefusalError{Reason: feedback.BlockReasonMessage}
	}
	if len(response.Candidates) == 0 {
		return nil, errors.New("response has no candidates")
	}
	return readImage(response.Candidates[0], tail)
}

func readImage(candidate *genai.Candidate, tail *streamTail) ([]byte, error) {
	if refusalFinishReasons[candidate.FinishReason] {
		return nil, &catalog.RefusalError{Reason: tail.getFinishMessage()}
	}
	if candidate.Content != nil {
		for _, part := range candidate.Content.Parts {
			// A thought can hold a draft of the image.
			if part.InlineData != nil && !part.Thought {
				return part.InlineData.Data, nil
			}
		}
	}
	return nil, fmt.Errorf("candidate has no image; finishReason is %q", candidate.FinishReason)
}

package texttool

import (
	"context"
	"slices"
	"strings"

	"medley/server/api"
	"medley/server/internal/completion"
)

const (
	// gapMarker stands for the chunks that a cancelled run did not complete.
	gapMarker = "[…]"
	// maxSplitDepth is how often a chunk whose output was cut off is halved.
	maxSplitDepth = 3
)

// transformText rewrites, translates or corrects every chunk, and joins the outputs in order.
func (e *execution) transformText(ctx context.Context) (string, error) {
	totalWords := countWords(e.source.Text)
	texts, err := mapChunks(ctx, e, e.chunks, func(ctx context.Context, index int) (string, int, error) {
		chunk := e.chunks[index]
		wordLimit := shareWordLimit(e.getDraftWordLimit(), chunk, totalWords)
		text, tokenCount, err := e.transformChunk(ctx, chunk, wordLimit, 0)
		if err != nil {
			return "", 0, err
		}
		return e.enforceWordLimit(ctx, text, wordLimit), tokenCount, nil
	})
	if !slices.ContainsFunc(texts, func(text string) bool { return text != "" }) {
		return "", err
	}

	var joined strings.Builder
	for index, chunk := range e.chunks {
		switch {
		case texts[index] != "":
			joined.WriteString(replaceContent(chunk, texts[index]))
		case e.Operation == api.ToolOperationGrammar || strings.TrimSpace(chunk) == "":
			joined.WriteString(chunk) // Unchecked text stays as it is, and shows no corrections.
		case index == 0 || texts[index-1] != "":
			joined.WriteString(gapMarker + "\n\n")
		}
	}
	if err == nil && e.getDraftWordLimit() > e.getWordLimit() {
		return e.enforceWordLimit(ctx, joined.String(), e.getWordLimit()), nil
	}
	return joined.String(), err
}

// transformChunk returns the complete output for chunk. If the model's output limit cuts it off,
// that call is not billed, and the chunk is processed again in smaller parts.
func (e *execution) transformChunk(ctx context.Context, chunk string, wordLimit, depth int) (string, int, error) {
	if strings.TrimSpace(chunk) == "" {
		return "", 0, nil
	}
	result, err := e.completions.Complete(ctx, e.model, e.buildRequest(task(e.Operation), chunk, wordLimit))
	if err != nil {
		return "", 0, err
	}
	if text := strings.TrimSpace(result.Text); !result.IsTruncated && text != "" {
		return text, result.CountTokens(), nil
	}
	parts := splitChunks(chunk, completion.EstimateTokens(chunk)*3/5)
	if len(parts) == 1 || depth == maxSplitDepth {
		return "", 0, e.newProviderError("did not return the whole text")
	}

	var joined strings.Builder
	totalTokens := 0
	for _, part := range parts {
		text, tokenCount, err := e.transformChunk(ctx, part, shareWordLimit(wordLimit, part, countWords(chunk)), depth+1)
		if err != nil {
			return "", 0, err
		}
		joined.WriteString(replaceContent(part, text))
		totalTokens += tokenCount
	}
	return strings.TrimSpace(joined.String()), totalTokens, nil
}

// shareWordLimit returns the share of wordLimit for part of a text with totalWords, so that a limit
// shortens every part instead of dropping the last ones.
func shareWordLimit(wordLimit int, part string, totalWords int) int {
	if wordLimit == 0 {
		return 0
	}
	return max(wordLimit*countWords(part)/totalWords, 1)
}

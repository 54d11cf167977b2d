package texttool

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"medley/server/api"
)

// summarizeText summarizes each chunk, then the summaries, until they fit one final call.
func (e *execution) summarizeText(ctx context.Context) (string, error) {
	chunks := e.chunks
	// partialText covers every completed chunk, for a run that is cancelled.
	var partialText string
	for len(chunks) > 1 {
		e.totalCount.Store(e.completedCount.Load() + int64(len(chunks)) + 1)
		text, err := e.summarizeChunks(ctx, chunks, e.getPartialSummaryWords())
		if err != nil {
			return cmp.Or(partialText, text), err
		}
		partialText = text
		reducedChunks := splitChunks(text, e.getChunkTokens())
		if len(reducedChunks) >= len(chunks) {
			return "", e.newProviderError("did not shorten the text")
		}
		chunks = reducedChunks
	}

	texts, err := mapChunks(ctx, e, chunks, func(ctx context.Context, index int) (string, int, error) {
		text, tokenCount, err := e.writeText(ctx, task(api.ToolOperationSummarize), chunks[index], e.getSummaryWords())
		return e.enforceWordLimit(ctx, text, e.getWordLimit()), tokenCount, err
	})
	return cmp.Or(texts[0], partialText), err
}

func (e *execution) summarizeChunks(ctx context.Context, chunks []string, wordLimit int) (string, error) {
	texts, err := mapChunks(ctx, e, chunks, func(ctx context.Context, index int) (string, int, error) {
		text, tokenCount, err := e.writeText(ctx, task(api.ToolOperationSummarize), chunks[index], wordLimit)
		return cutToWordLimit(text, wordLimit), tokenCount, err
	})
	return strings.Join(slices.DeleteFunc(texts, func(text string) bool { return text == "" }), "\n\n"), err
}

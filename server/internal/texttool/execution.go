package texttool

import (
	"context"
	"strings"
	"sync/atomic"

	"golang.org/x/sync/errgroup"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/completion"
)

const maxConcurrentCalls = 10

// execution makes the model calls of one run, and counts them.
type execution struct {
	plan
	completions *completion.Client

	completedCount atomic.Int64
	totalCount     atomic.Int64
	// billedTokens counts the tokens of completed chunks only.
	billedTokens atomic.Int64
}

// output is the result of a run. After an error it holds the chunks that were complete.
type output struct {
	text   string
	quotes []api.Quote
}

func newExecution(planned plan, completions *completion.Client) *execution {
	e := &execution{plan: planned, completions: completions}
	e.totalCount.Store(int64(planned.countCalls()))
	return e
}

func (e *execution) computeOutput(ctx context.Context) (result output, err error) {
	switch e.Operation {
	case api.ToolOperationSummarize:
		result.text, err = e.summarizeText(ctx)
	case api.ToolOperationFind:
		result, err = e.findAnswer(ctx)
	default:
		result.text, err = e.transformText(ctx)
	}
	result.text = cutToWordLimit(result.text, e.getWordLimit())
	return result, err
}

// mapChunks calls process for each chunk with bounded concurrency, and stops at the first error.
// The results are in the order of chunks; that of a blank or incomplete chunk is the zero value.
func mapChunks[Result any](ctx context.Context, e *execution, chunks []string,
	process func(ctx context.Context, index int) (result Result, tokenCount int, err error),
) ([]Result, error) {
	results := make([]Result, len(chunks))
	group, groupCtx := errgroup.WithContext(ctx)
	group.SetLimit(maxConcurrentCalls)
	for index, chunk := range chunks {
		group.Go(func() error {
			if groupCtx.Err() != nil {
				return context.Cause(groupCtx)
			}
			if strings.TrimSpace(chunk) != "" {
				result, tokenCount, err := process(groupCtx, index)
				if err != nil {
					return err
				}
				results[index] = result
				e.billedTokens.Add(int64(tokenCount))
			}
			e.completedCount.Add(1)
			return nil
		})
	}
	return results, group.Wait()
}

// writeText returns the model's text for one call, and the tokens to bill. If the model's output
// limit cut the text off, it ends at its last whole sentence.
func (e *execution) writeText(ctx context.Context, callTask task, input string, wordLimit int) (string, int, error) {
	result, err := e.completions.Complete(ctx, e.model, e.buildRequest(callTask, input, wordLimit))
	if err != nil {
		return "", 0, err
	}
	text := strings.TrimSpace(result.Text)
	if result.IsTruncated {
		text = cutAtLastSentence(text)
	}
	if text == "" {
		return "", 0, e.newProviderError("returned no text")
	}
	return text, result.CountTokens(), nil
}

// enforceWordLimit asks the model once, free of charge, to shorten text that exceeds wordLimit,
// and cuts what still exceeds it. A wordLimit of 0 is no limit.
func (e *execution) enforceWordLimit(ctx context.Context, text string, wordLimit int) string {
	if wordLimit == 0 || countWords(text) <= wordLimit {
		return text
	}
	// If that call fails, the cut alone enforces the limit.
	if shortened, _, err := e.writeText(ctx, taskShorten, text, wordLimit); err == nil {
		text = shortened
	}
	return cutToWordLimit(text, wordLimit)
}

func (e *execution) newProviderError(problem string) error {
	return apperror.New(api.ErrorCodeProviderError, "model %q %s", e.model.ID, problem)
}

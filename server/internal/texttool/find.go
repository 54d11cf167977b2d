package texttool

import (
	"context"
	"slices"
	"strings"

	"medley/server/api"
	"medley/server/internal/completion"
)

const maxQuoteCount = 50

var findSchema = completion.NewObjectSchema(completion.Schema{
	"answer": completion.Schema{"type": "string"},
	"quotes": completion.Schema{"type": "array", "items": completion.Schema{"type": "string"}},
})

type findOutput struct {
	Answer string   `json:"answer"`
	Quotes []string `json:"quotes" validate:"required"`
}

// findAnswer asks each chunk for an answer with quotes. It keeps only the quotes that it locates,
// and only the answers that have one.
func (e *execution) findAnswer(ctx context.Context) (output, error) {
	chunkOffsets := make([]int, len(e.chunks))
	for index := 1; index < len(e.chunks); index++ {
		chunkOffsets[index] = chunkOffsets[index-1] + len(e.chunks[index-1])
	}
	findings, err := mapChunks(ctx, e, e.chunks, func(ctx context.Context, index int) (output, int, error) {
		return e.searchChunk(ctx, e.chunks[index], chunkOffsets[index])
	})
	findings = slices.DeleteFunc(findings, func(finding output) bool { return len(finding.quotes) == 0 })

	var result output
	var answers []string
	for _, finding := range findings {
		answers = append(answers, finding.text)
		result.quotes = append(result.quotes, finding.quotes...)
	}
	result.text = strings.Join(answers, "\n\n")
	result.quotes = result.quotes[:min(len(result.quotes), maxQuoteCount)]
	if err != nil {
		return result, err
	}
	if len(findings) > 1 {
		answer, err := e.combineAnswers(ctx, result.quotes)
		if err != nil {
			return result, err
		}
		result.text = answer
	}
	result.text = e.enforceWordLimit(ctx, result.text, e.getWordLimit())
	return result, nil
}

func (e *execution) searchChunk(ctx context.Context, chunk string, chunkOffset int) (output, int, error) {
	result, err := e.completions.Complete(ctx, e.model, e.buildRequest(task(api.ToolOperationFind), chunk, e.getWordLimit()))
	if err != nil {
		return output{}, 0, err
	}
	claimed, err := completion.DecodeOutput[findOutput](e.model, result)
	if err != nil {
		return output{}, 0, err
	}
	finding := output{text: strings.TrimSpace(claimed.Answer)}
	for _, located := range locateQuotes(chunk, claimed.Quotes) {
		finding.quotes = append(finding.quotes, buildQuote(e.source, span{start: chunkOffset + located.start, end: chunkOffset + located.end}))
	}
	return finding, result.CountTokens(), nil
}

// combineAnswers writes one answer from as many quotes as fit in a chunk.
func (e *execution) combineAnswers(ctx context.Context, quotes []api.Quote) (string, error) {
	var passages strings.Builder
	for _, quote := range quotes {
		passages.WriteString(quote.Before + quote.Text + quote.After + "\n\n")
	}
	chunks := splitChunks(passages.String(), e.getChunkTokens())[:1]
	answers, err := mapChunks(ctx, e, chunks, func(ctx context.Context, index int) (string, int, error) {
		return e.writeText(ctx, taskAnswer, chunks[index], e.getWordLimit())
	})
	return answers[0], err
}

package texttool

import (
	"cmp"
	"context"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/catalog"
	"medley/server/internal/completion"
	"medley/server/internal/document"
	"medley/server/internal/document/extract"
)

const (
	// maxTransformCharacters limits the operations whose output is as long as their input.
	maxTransformCharacters = 200_000

	// Smaller chunks than a model allows finish sooner, and lose less detail.
	maxTransformChunkTokens = 2000
	maxReadChunkTokens      = 12_000
	minChunkTokens          = 50

	// instructionTokens covers the system prompt of one call, without the query.
	instructionTokens = 200
	findOutputTokens  = 500
	tokensPerWord     = 2
	// defaultSummaryWords is the length of a summary without a word limit, and of a partial summary.
	defaultSummaryWords = 250
	// minChunkWords is the smallest average share of a word limit that leaves a chunk whole sentences.
	minChunkWords = 50
)

// plan is a validated request, with its input split into chunks.
type plan struct {
	api.ToolRequest
	model  catalog.Model
	source document.Document
	// chunks concatenate to source.Text.
	chunks []string
}

// EstimateRun returns the credits that request would reserve.
func (s *Service) EstimateRun(ctx context.Context, userID uuid.UUID, request api.ToolRequest) (api.ToolEstimate, error) {
	planned, err := s.createPlan(ctx, userID, request)
	if err != nil {
		return api.ToolEstimate{}, err
	}
	return api.ToolEstimate{Credits: planned.estimateCost()}, nil
}

func (s *Service) createPlan(ctx context.Context, userID uuid.UUID, request api.ToolRequest) (plan, error) {
	model, err := s.Catalog.GetModel(cmp.Or(request.ModelID, s.Catalog.GetDefaultModel().ID), api.ModelKindChat)
	if err != nil {
		return plan{}, err
	}
	planned := plan{ToolRequest: request, model: model, source: document.Document{FileName: request.SourceFileName, Text: request.InputText}}
	if request.DocumentID != uuid.Nil {
		if planned.source, err = document.UseDocument(ctx, s.Pool, userID, request.DocumentID); err != nil {
			return plan{}, err
		}
	}
	if strings.TrimSpace(planned.source.Text) == "" {
		return plan{}, apperror.NewInvalidRequest("inputText or the document of documentId must contain text")
	}
	maxCharacters := extract.MaxCharacters
	if planned.isTransform() {
		maxCharacters = maxTransformCharacters
	}
	if characterCount := utf8.RuneCountInString(planned.source.Text); characterCount > maxCharacters {
		return plan{}, apperror.New(api.ErrorCodeCharacterLimitExceeded,
			"operation %s accepts at most %d characters, got %d", request.Operation, maxCharacters, characterCount)
	}
	planned.chunks = splitChunks(planned.source.Text, planned.getChunkTokens())
	return planned, nil
}

// isTransform reports whether the output is the whole input in another form.
func (p plan) isTransform() bool {
	return p.Operation != api.ToolOperationSummarize && p.Operation != api.ToolOperationFind
}

// getWordLimit returns 0 when there is no limit.
func (p plan) getWordLimit() int {
	if p.WordLimit == nil {
		return 0
	}
	return *p.WordLimit
}

// getDraftWordLimit returns the words that the chunks of a transform share, or 0 without a limit.
// It exceeds the word limit when that would reduce each chunk to a sentence fragment.
func (p plan) getDraftWordLimit() int {
	return max(p.getWordLimit(), len(p.chunks)*min(p.getWordLimit(), minChunkWords))
}

func (p plan) getOverheadTokens() int {
	return instructionTokens + completion.EstimateTokens(p.Query)
}

func (p plan) getChunkTokens() int {
	// A quarter of the input window is a margin for the error of EstimateTokens.
	inputTokens := (p.model.ContextTokens - p.model.MaxOutputTokens - p.getOverheadTokens()) * 3 / 4
	if p.isTransform() {
		return max(min(inputTokens, p.model.MaxOutputTokens/2, maxTransformChunkTokens), minChunkTokens)
	}
	return max(min(inputTokens, maxReadChunkTokens), minChunkTokens)
}

// getSummaryWords returns the length that the final summary is asked to have.
func (p plan) getSummaryWords() int {
	return min(cmp.Or(p.getWordLimit(), defaultSummaryWords), p.model.MaxOutputTokens/tokensPerWord)
}

// getPartialSummaryWords returns the length of one chunk's summary. At least three fit in a chunk,
// so that every level of the reduction is shorter than the one before.
func (p plan) getPartialSummaryWords() int {
	words := max(defaultSummaryWords, 2*p.getSummaryWords()/len(p.chunks))
	return min(words, p.getChunkTokens()/(3*tokensPerWord), p.model.MaxOutputTokens/tokensPerWord)
}

// countCalls returns the model calls that the run is expected to make.
func (p plan) countCalls() int {
	if p.isTransform() || len(p.chunks) == 1 {
		return len(p.chunks)
	}
	return len(p.chunks) + 1
}

// estimateCost returns the credits to reserve. The charge is the actual usage, up to this amount.
func (p plan) estimateCost() int {
	inputTokens := completion.EstimateTokens(p.source.Text)
	var outputTokens int
	switch {
	case p.Operation == api.ToolOperationFind:
		outputTokens = p.countCalls() * findOutputTokens
	case p.Operation == api.ToolOperationSummarize:
		outputTokens = p.getSummaryWords() * tokensPerWord
		if len(p.chunks) > 1 {
			// A partial summary is billed as output, and again as input.
			outputTokens += 2 * len(p.chunks) * p.getPartialSummaryWords() * tokensPerWord
		}
	case p.WordLimit != nil:
		outputTokens = min(inputTokens*3/2, p.getDraftWordLimit()*tokensPerWord)
	default:
		outputTokens = inputTokens * 3 / 2
	}
	return completion.CalculateCost(p.model, inputTokens+outputTokens+p.countCalls()*p.getOverheadTokens())
}

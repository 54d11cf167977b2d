package completion

import (
	"context"
	"unicode/utf8"

	"github.com/google/uuid"

	"medley/server/internal/catalog"
	"medley/server/internal/credit"
)

// Estimated input tokens of one image, and of the framing of one turn.
const (
	ImageTokens = 1200
	TurnTokens  = 4
)

const (
	tokensPerUnit   = 1000
	minOutputTokens = 100
)

// EstimateTokens approximates a tokenizer: a quarter of a token per ASCII character, half per
// two-byte character, and one for any other, such as a CJK character.
func EstimateTokens(text string) int {
	quarterTokens := 0
	for _, character := range text {
		switch utf8.RuneLen(character) {
		case 1:
			quarterTokens++
		case 2:
			quarterTokens += 2
		default:
			quarterTokens += 4
		}
	}
	return (quarterTokens + 3) / 4
}

// EstimateInputTokens approximates the input that request is billed for.
func EstimateInputTokens(request catalog.ChatRequest) int {
	tokenCount := EstimateTokens(request.SystemPrompt)
	for _, turn := range request.Turns {
		tokenCount += TurnTokens + EstimateTokens(turn.Text) + len(turn.JPEGImages)*ImageTokens
	}
	return tokenCount
}

// CalculateCost returns the credits for tokenCount tokens: each started thousand, and at least one.
func CalculateCost(model catalog.Model, tokenCount int) int {
	return max((tokenCount+tokensPerUnit-1)/tokensPerUnit, 1) * model.CostPer1kTokens
}

// CalculateMinimumCost returns the credits for the input and the shortest useful reply.
func CalculateMinimumCost(model catalog.Model, inputTokens int) int {
	return CalculateCost(model, inputTokens+model.ReservedInputTokens+minOutputTokens)
}

// ReserveReply reserves the cost of inputTokens and the model's longest reply, or as much of it as
// maxCredits covers. It returns the output limit that the reservation pays for.
func ReserveReply(ctx context.Context, wallet *credit.Wallet, workID uuid.UUID, model catalog.Model, inputTokens, maxCredits int) (int, error) {
	billedInputTokens := inputTokens + model.ReservedInputTokens
	fullCost := CalculateCost(model, billedInputTokens+model.MaxOutputTokens)
	affordableCost := maxCredits - maxCredits%model.CostPer1kTokens
	amount := max(min(fullCost, affordableCost), CalculateMinimumCost(model, inputTokens))
	if err := wallet.Reserve(ctx, workID, amount); err != nil {
		return 0, err
	}
	coveredTokens := amount / model.CostPer1kTokens * tokensPerUnit
	return min(coveredTokens-billedInputTokens, model.MaxOutputTokens), nil
}

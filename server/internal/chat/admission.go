package chat

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/completion"
	"medley/server/internal/credit"
	"medley/server/internal/postgres"
	"medley/server/internal/sse"
)

const admissionTimeout = 15 * time.Second

// admission is the outcome of the transaction that accepts a request for replies.
type admission struct {
	start api.ReplyStartEvent
	// calls is empty when the request repeats an earlier one.
	calls []modelCall
}

type admitFunc func(ctx context.Context, tx pgx.Tx, wallet *credit.Wallet) (admission, error)

// admitAndFollow runs admit under the user's wallet lock, starts its calls and streams the first reply.
func (s *Service) admitAndFollow(ctx context.Context, userID uuid.UUID, emit sse.EmitFunc, admit admitFunc) error {
	// A disconnect during the commit must not leave a stored reply that nothing generates.
	txCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), admissionTimeout)
	defer cancel()
	admitted, err := postgres.Transact(txCtx, s.Pool, func(tx pgx.Tx) (admission, error) {
		wallet, err := s.Credits.LockWallet(txCtx, tx, userID)
		if err != nil {
			return admission{}, err
		}
		return admit(txCtx, tx, wallet)
	})
	if err != nil {
		return err
	}
	for _, call := range admitted.calls {
		s.startGenerator(call)
	}
	return s.streamReply(ctx, userID, admitted.start, emit)
}

// admitReplies reserves credits for each reply to promptID, stores them empty and selects the first.
func (s *Service) admitReplies(ctx context.Context, tx pgx.Tx, wallet *credit.Wallet, promptID uuid.UUID, replies []requestedReply) (admission, error) {
	history, err := readHistory(ctx, tx, promptID)
	if err != nil {
		return admission{}, err
	}
	calls := make([]modelCall, len(replies))
	minimumCost := 0
	for index, reply := range replies {
		if err := reply.model.CheckPlan(wallet.Plan); err != nil {
			return admission{}, err
		}
		if calls[index], err = history.buildCall(reply); err != nil {
			return admission{}, err
		}
		minimumCost += completion.CalculateMinimumCost(reply.model, calls[index].estimateInputTokens())
	}
	if err := wallet.CheckAvailable(minimumCost); err != nil {
		return admission{}, err
	}

	// Each reply gets its minimum and an equal share of the remaining credits.
	extraCredits := (wallet.GetAvailable() - minimumCost) / len(calls)
	replyIDs := make([]uuid.UUID, len(calls))
	for index := range calls {
		call := &calls[index]
		call.userID = wallet.UserID
		inputTokens := call.estimateInputTokens()
		maxCredits := completion.CalculateMinimumCost(call.model, inputTokens) + extraCredits
		call.request.MaxOutputTokens, err = completion.ReserveReply(ctx, wallet, call.replyID, call.model, inputTokens, maxCredits)
		if err != nil {
			return admission{}, err
		}
		replyIDs[index] = call.replyID
	}
	if err := insertReplies(ctx, tx, history.conversationID, promptID, calls); err != nil {
		return admission{}, err
	}
	admitted, err := s.readAdmission(ctx, tx, promptID, replyIDs)
	admitted.calls = calls
	return admitted, err
}

func insertReplies(ctx context.Context, tx pgx.Tx, conversationID, promptID uuid.UUID, calls []modelCall) error {
	var batch pgx.Batch
	batch.Queue(endComparisonSQL, conversationID)
	for _, call := range calls {
		batch.Queue(`
			INSERT INTO messages (id, conversation_id, parent_id, role, model_id, status, history_start_id, is_comparing)
			VALUES ($1, $2, $3, 'assistant', $4, 'streaming', $5, $6)`,
			call.replyID, conversationID, promptID, call.model.ID, call.historyStartID, len(calls) > 1)
	}
	batch.Queue(`UPDATE conversations SET selected_leaf_id = $2, model_id = $3, updated_at = now() WHERE id = $1`,
		conversationID, calls[0].replyID, calls[0].model.ID)
	err := tx.SendBatch(ctx, &batch).Close()
	if postgres.HasCode(err, postgres.UniqueViolation) {
		return apperror.New(api.ErrorCodeConflict, "replyId %s is already in use", calls[0].replyID)
	}
	if err != nil {
		return fmt.Errorf("insert replies: %w", err)
	}
	return nil
}

// endComparisonSQL runs before the selection changes. Only the selected leaf and its sibling can be comparing.
const endComparisonSQL = `
	UPDATE messages SET is_comparing = false
	WHERE is_comparing AND parent_id = (
		SELECT leaf.parent_id FROM conversations c JOIN messages leaf ON leaf.id = c.selected_leaf_id WHERE c.id = $1)`

func (s *Service) readAdmission(ctx context.Context, tx pgx.Tx, promptID uuid.UUID, replyIDs []uuid.UUID) (admission, error) {
	messages, err := postgres.QueryAll(ctx, tx, s.scanMessage,
		`SELECT `+messageColumns+` FROM messages m WHERE m.id = ANY ($1) ORDER BY m.created_at DESC`,
		append([]uuid.UUID{promptID}, replyIDs...))
	if err != nil {
		return admission{}, fmt.Errorf("read admitted messages: %w", err)
	}
	return admission{start: api.ReplyStartEvent{ID: replyIDs[0], Messages: messages}}, nil
}

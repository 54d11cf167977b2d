package chat

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/completion"
	"medley/server/internal/credit"
	"medley/server/internal/postgres"
)

var errStopped = errors.New("reply stopped by its user")

func (s *Service) startGenerator(call modelCall) {
	ctx, cancel := context.WithCancelCause(context.Background())
	reply := &activeReply{id: call.replyID, userID: call.userID, startedAt: time.Now(), cancel: cancel, finished: make(chan struct{})}
	s.mutex.Lock()
	s.activeReplies[reply.id] = reply
	s.mutex.Unlock()

	s.generators.Go(func() {
		defer cancel(nil)
		result, err := s.callModel(ctx, &call, reply)
		message := buildFinalMessage(call, result, err)
		message.ReasoningMs = int(reply.reasoningDuration.Milliseconds())
		message.DurationMs = int(time.Since(reply.startedAt).Milliseconds())
		reply.outcomeErr = postgres.StoreWithRetry(reply.id, func(ctx context.Context) (err error) {
			reply.outcome, err = s.storeReply(ctx, call, message)
			return err
		})

		s.mutex.Lock()
		delete(s.activeReplies, reply.id)
		s.mutex.Unlock()
		close(reply.finished)

		if call.isFirstTurn && message.Status == api.MessageStatusDone {
			s.improveTitle(call, message.Text)
		}
	})
}

func (s *Service) callModel(ctx context.Context, call *modelCall, reply *activeReply) (completion.Result, error) {
	if err := call.loadImages(ctx, s.Objects); err != nil {
		if ctx.Err() != nil {
			return completion.Result{}, context.Cause(ctx)
		}
		slog.Error("reply images not loaded", "replyId", call.replyID, "error", err)
		return completion.Result{}, apperror.New(api.ErrorCodeUnavailable, "an attached image could not be read")
	}
	return s.Completions.Stream(ctx, call.model, call.request, batchDeltas(ctx, reply.appendDelta))
}

// buildFinalMessage returns the fields that end a reply. CreditsCharged is its price before the
// reservation caps it.
func buildFinalMessage(call modelCall, result completion.Result, callErr error) api.Message {
	message := api.Message{Status: api.MessageStatusDone, Text: result.Text, Reasoning: result.Reasoning, Sources: result.Sources}
	switch {
	case errors.Is(callErr, errStopped):
		message.Status = api.MessageStatusStopped
		if result.Text == "" && result.Reasoning == "" {
			return message
		}
	case callErr != nil:
		failure := apperror.From(callErr)
		message.Status, message.ErrorCode = api.MessageStatusFailed, failure.Code
		if failure.Code == api.ErrorCodeProviderRefusal {
			message.RefusalReason = failure.Message
		}
		return message
	case result.IsTruncated && call.request.MaxOutputTokens < call.model.MaxOutputTokens:
		message.CutoffReason = api.MessageCutoffReasonBalance
	case result.IsTruncated:
		message.CutoffReason = api.MessageCutoffReasonLength
	}
	message.InputTokens, message.OutputTokens = result.Usage.InputTokens, result.Usage.OutputTokens
	message.CreditsCharged = completion.CalculateCost(call.model, result.CountTokens())
	return message
}

// storeReply writes the final message and its charge. It changes nothing if the reply has already ended.
func (s *Service) storeReply(ctx context.Context, call modelCall, message api.Message) (api.ReplyDoneEvent, error) {
	return postgres.Transact(ctx, s.Pool, func(tx pgx.Tx) (api.ReplyDoneEvent, error) {
		wallet, err := s.Credits.LockWallet(ctx, tx, call.userID)
		if err != nil {
			return api.ReplyDoneEvent{}, err
		}
		charge := credit.Charge{Credits: message.CreditsCharged, Feature: api.LedgerFeature(call.model.Kind), ModelName: call.model.DisplayName}
		chargedCredits, err := wallet.Settle(ctx, call.replyID, charge)
		if err != nil {
			return api.ReplyDoneEvent{}, err
		}
		_, err = tx.Exec(ctx, `
			UPDATE messages
			SET status = $2, text = $3, reasoning = $4, sources = $5, cutoff_reason = $6, error_code = $7,
			    refusal_reason = $8, credits_charged = $9, input_tokens = $10, output_tokens = $11,
			    reasoning_ms = $12, duration_ms = $13
			WHERE id = $1 AND status = 'streaming'`,
			call.replyID, message.Status, message.Text, message.Reasoning, message.Sources, message.CutoffReason,
			message.ErrorCode, message.RefusalReason, chargedCredits, message.InputTokens, message.OutputTokens,
			message.ReasoningMs, message.DurationMs)
		if err != nil {
			return api.ReplyDoneEvent{}, fmt.Errorf("update reply: %w", err)
		}
		stored, err := s.getMessage(ctx, tx, call.userID, call.replyID)
		return api.ReplyDoneEvent{Message: stored, CreditBalance: wallet.Balance}, err
	})
}

package chat

import (
	"context"
	"time"

	"github.com/google/uuid"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/catalog"
	"medley/server/internal/delay"
	"medley/server/internal/sse"
)

const pollInterval = 250 * time.Millisecond

// FollowReply streams a reply from its start to emit, whichever process generates it.
func (s *Service) FollowReply(ctx context.Context, userID, replyID uuid.UUID, emit sse.EmitFunc) error {
	if _, err := s.getReply(ctx, userID, replyID); err != nil {
		return err
	}
	return s.streamReply(ctx, userID, api.ReplyStartEvent{ID: replyID, Messages: []api.Message{}}, emit)
}

func (s *Service) getReply(ctx context.Context, userID, replyID uuid.UUID) (api.Message, error) {
	message, err := s.getMessage(ctx, s.Pool, userID, replyID)
	if err == nil && message.Role != api.MessageRoleAssistant {
		return message, apperror.NewInvalidRequest("message %s is a prompt, expected a reply", replyID)
	}
	return message, err
}

// streamReply emits every event of a reply but `error`, which the caller makes from the returned error.
func (s *Service) streamReply(ctx context.Context, userID uuid.UUID, start api.ReplyStartEvent, emit sse.EmitFunc) error {
	if err := emit("start", start); err != nil {
		return err
	}
	output := &outputEmitter{emit: emit}
	outcome, err := s.waitForOutcome(ctx, userID, start.ID, output.emitNewOutput)
	if err != nil {
		return err
	}

	message := outcome.Message
	if err := output.emitNewOutput(catalog.Delta{Text: message.Text, Reasoning: message.Reasoning}); err != nil {
		return err
	}
	if message.ErrorCode == api.ErrorCodeProviderRefusal {
		return apperror.New(message.ErrorCode, "%s", message.RefusalReason)
	}
	if message.Status == api.MessageStatusFailed {
		return apperror.New(message.ErrorCode, "reply %s of model %q failed", message.ID, message.ModelID)
	}
	if len(message.Sources) > 0 {
		if err := emit("sources", api.SourcesEvent{Items: message.Sources}); err != nil {
			return err
		}
	}
	return emit("done", outcome)
}

// waitForOutcome returns when the reply has ended. Until then it passes the output so far to onOutput.
func (s *Service) waitForOutcome(ctx context.Context, userID, replyID uuid.UUID, onOutput func(catalog.Delta) error) (api.ReplyDoneEvent, error) {
	if reply := s.findActiveReply(replyID); reply != nil {
		return followBuffer(ctx, reply, onOutput)
	}
	return s.followCheckpoints(ctx, userID, replyID, onOutput)
}

func followBuffer(ctx context.Context, reply *activeReply, onOutput func(catalog.Delta) error) (api.ReplyDoneEvent, error) {
	for {
		output, changed := reply.getOutput()
		if err := onOutput(output); err != nil {
			return api.ReplyDoneEvent{}, err
		}
		if output != (catalog.Delta{}) {
			select {
			case <-time.After(getTimeToNextTick(emitPhase)):
			case <-reply.finished:
			}
		}
		select {
		case <-changed:
		case <-reply.finished:
			return reply.outcome, reply.outcomeErr
		case <-ctx.Done():
			return api.ReplyDoneEvent{}, ctx.Err()
		}
	}
}

func (s *Service) followCheckpoints(ctx context.Context, userID, replyID uuid.UUID, onOutput func(catalog.Delta) error) (api.ReplyDoneEvent, error) {
	for {
		message, err := s.getMessage(ctx, s.Pool, userID, replyID)
		if err != nil {
			return api.ReplyDoneEvent{}, err
		}
		if message.Status != api.MessageStatusStreaming {
			balance, err := s.Credits.GetBalance(ctx, userID)
			return api.ReplyDoneEvent{Message: message, CreditBalance: balance}, err
		}
		if err := onOutput(catalog.Delta{Text: message.Text, Reasoning: message.Reasoning}); err != nil {
			return api.ReplyDoneEvent{}, err
		}
		if err := delay.Wait(ctx, pollInterval); err != nil {
			return api.ReplyDoneEvent{}, err
		}
	}
}

// outputEmitter turns snapshots of a growing reply into delta and reasoning events.
type outputEmitter struct {
	emit            sse.EmitFunc
	textOffset      int
	reasoningOffset int
}

func (e *outputEmitter) emitNewOutput(output catalog.Delta) error {
	if err := e.emitSuffix("reasoning", output.Reasoning, &e.reasoningOffset); err != nil {
		return err
	}
	return e.emitSuffix("delta", output.Text, &e.textOffset)
}

func (e *outputEmitter) emitSuffix(eventName, text string, offset *int) error {
	if len(text) <= *offset {
		return nil
	}
	suffix := text[*offset:]
	*offset = len(text)
	return e.emit(eventName, api.TextEvent{Text: suffix})
}

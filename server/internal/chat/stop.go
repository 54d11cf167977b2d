package chat

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"medley/server/api"
	"medley/server/internal/catalog"
)

// stopTimeout allows another process several checkpoints to notice a stop request.
const stopTimeout = 5 * checkpointInterval

// StopReply ends a reply, keeping and charging its text so far, and returns once that is stored.
// It does nothing to a reply that has already ended.
func (s *Service) StopReply(ctx context.Context, userID, replyID uuid.UUID) error {
	message, err := s.getReply(ctx, userID, replyID)
	if err != nil || message.Status != api.MessageStatusStreaming {
		return err
	}
	if reply := s.findActiveReply(replyID); reply != nil {
		reply.cancel(errStopped)
	} else if _, err := s.Pool.Exec(ctx, `UPDATE messages SET is_stop_requested = true WHERE id = $1`, replyID); err != nil {
		return fmt.Errorf("request stop: %w", err)
	}

	waitCtx, cancel := context.WithTimeout(ctx, stopTimeout)
	defer cancel()
	_, err = s.waitForOutcome(waitCtx, userID, replyID, func(catalog.Delta) error { return nil })
	if errors.Is(err, context.DeadlineExceeded) {
		return s.failAbandonedReply(ctx, userID, replyID)
	}
	return err
}

package chat

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"medley/server/internal/postgres"
)

const (
	checkpointInterval = time.Second
	// heartbeatTimeout is how long a reply may lack a checkpoint before it counts as abandoned.
	heartbeatTimeout = 30 * time.Second
)

// RunCheckpoints saves the replies of this process at every checkpointInterval until ctx ends.
func (s *Service) RunCheckpoints(ctx context.Context) {
	ticker := time.NewTicker(checkpointInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ticker.C:
			if err := s.saveCheckpoints(ctx); err != nil && ctx.Err() == nil {
				slog.Warn("replies not checkpointed", "error", err)
			}
		case <-ctx.Done():
			return
		}
	}
}

// saveCheckpoints writes the text and heartbeat of every active reply in one statement,
// and stops those that another process asked to stop.
func (s *Service) saveCheckpoints(ctx context.Context) error {
	s.mutex.Lock()
	replies := slices.Collect(maps.Values(s.activeReplies))
	s.mutex.Unlock()
	if len(replies) == 0 {
		return nil
	}
	var ids []uuid.UUID
	var texts, reasonings []string
	for _, reply := range replies {
		output, _ := reply.getOutput()
		ids, texts, reasonings = append(ids, reply.id), append(texts, output.Text), append(reasonings, output.Reasoning)
	}

	// SKIP LOCKED keeps this multi-row update from deadlocking with a transaction that ends a reply.
	stoppedIDs, err := postgres.QueryAll(ctx, s.Pool, pgx.RowTo[uuid.UUID], `
		WITH saved AS (
			UPDATE messages m SET text = output.text, reasoning = output.reasoning, heartbeat_at = now()
			FROM unnest($1::uuid[], $2::text[], $3::text[]) AS output (id, text, reasoning)
			WHERE m.id = output.id AND m.id IN (
				SELECT id FROM messages WHERE id = ANY ($1) AND status = 'streaming' FOR NO KEY UPDATE SKIP LOCKED)
			RETURNING m.id, m.is_stop_requested
		)
		SELECT id FROM saved WHERE is_stop_requested`, ids, texts, reasonings)
	if err != nil {
		return fmt.Errorf("save checkpoints: %w", err)
	}
	for _, id := range stoppedIDs {
		if reply := s.findActiveReply(id); reply != nil {
			reply.cancel(errStopped)
		}
	}
	return nil
}

// FailAbandonedReplies fails every reply whose process stopped sending heartbeats, free of charge.
func (s *Service) FailAbandonedReplies(ctx context.Context) error {
	type abandonedReply struct{ ID, UserID uuid.UUID }
	replies, err := postgres.QueryAll(ctx, s.Pool, pgx.RowToStructByName[abandonedReply], `
		SELECT m.id, c.user_id FROM messages m JOIN conversations c ON c.id = m.conversation_id
		WHERE m.status = 'streaming' AND m.heartbeat_at < now() - $1::interval`, heartbeatTimeout)
	if err != nil {
		return fmt.Errorf("list abandoned replies: %w", err)
	}
	for _, reply := range replies {
		err = errors.Join(err, s.failAbandonedReply(ctx, reply.UserID, reply.ID))
	}
	return err
}

func (s *Service) failAbandonedReply(ctx context.Context, userID, replyID uuid.UUID) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		wallet, err := s.Credits.LockWallet(ctx, tx, userID)
		if err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `UPDATE messages SET status = 'failed', error_code = 'unavailable' WHERE id = $1 AND status = 'streaming'`, replyID)
		if err != nil {
			return fmt.Errorf("fail abandoned reply: %w", err)
		}
		return wallet.Release(ctx, replyID)
	})
}

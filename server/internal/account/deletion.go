package account

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5"

	"medley/server/internal/postgres"
)

// DeleteTaskType is the type of the task that deletes one user. Its payload is the user id.
const DeleteTaskType = "account:delete"

const enqueueTimeout = 2 * time.Second

// RequestDeletion revokes the user's sessions, detaches its email and queues the deletion of the rest.
func (s *Service) RequestDeletion(ctx context.Context, userID uuid.UUID) error {
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		email, err := postgres.QueryOne(ctx, tx, pgx.RowTo[string], `SELECT coalesce(email, '') FROM users WHERE id = $1`, userID)
		if err != nil {
			return err
		}
		// The lock keeps a concurrent sign-in from adding a session after the others are deleted.
		if err := lockEmail(ctx, tx, email); err != nil {
			return err
		}
		var batch pgx.Batch
		batch.Queue(`UPDATE users SET email = NULL, deletion_requested_at = $2 WHERE id = $1`, userID, s.Now())
		batch.Queue(`DELETE FROM sessions WHERE user_id = $1`, userID)
		batch.Queue(`DELETE FROM sign_in_requests WHERE email = $1`, email)
		return tx.SendBatch(ctx, &batch).Close()
	})
	if err != nil {
		return fmt.Errorf("record deletion request: %w", err)
	}

	enqueueCtx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	if _, err := s.Tasks.EnqueueContext(enqueueCtx, asynq.NewTask(DeleteTaskType, userID[:])); err != nil {
		slog.Warn("deletion task not enqueued; DeleteRequestedAccounts will delete the user", "userId", userID, "error", err)
	}
	return nil
}

// HandleDeleteTask is the handler of DeleteTaskType.
func (s *Service) HandleDeleteTask(ctx context.Context, task *asynq.Task) error {
	userID, err := uuid.FromBytes(task.Payload())
	if err != nil {
		return fmt.Errorf("parse user id: %w", err)
	}
	return s.deleteUser(ctx, userID)
}

// DeleteRequestedAccounts completes the deletions whose task was lost or found work still running.
func (s *Service) DeleteRequestedAccounts(ctx context.Context) error {
	userIDs, err := postgres.QueryAll(ctx, s.Pool, pgx.RowTo[uuid.UUID],
		`SELECT id FROM users WHERE deletion_requested_at IS NOT NULL ORDER BY deletion_requested_at`)
	if err != nil {
		return fmt.Errorf("list requested deletions: %w", err)
	}
	for _, userID := range userIDs {
		err = errors.Join(err, s.deleteUser(ctx, userID))
	}
	return err
}

// deleteUser deletes the user's rows and files. It does nothing while the user has running work,
// which could otherwise store a file that no row names. All such work has a deadline.
func (s *Service) deleteUser(ctx context.Context, userID uuid.UUID) error {
	err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		result, err := tx.Exec(ctx, `SELECT FROM users WHERE id = $1 AND deletion_requested_at IS NOT NULL FOR UPDATE`, userID)
		if err != nil || result.RowsAffected() == 0 {
			return err
		}
		if isBusy, err := hasRunningWork(ctx, tx, userID); err != nil || isBusy {
			return err
		}
		_, err = tx.Exec(ctx, `DELETE FROM users WHERE id = $1`, userID)
		return err
	})
	if err != nil {
		return fmt.Errorf("delete user %s: %w", userID, err)
	}
	return s.Objects.DeleteQueuedObjects(ctx, s.Pool)
}

package media

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/postgres"
)

// RunJobTask is the type of the task that HandleRunJob handles. Its payload is a job id.
const RunJobTask = "media:run-job"

// enqueueTimeout keeps an unresponsive Redis from delaying CreateJob.
const enqueueTimeout = 2 * time.Second

var deadlineFailure = apperror.Error{Code: api.ErrorCodeProviderTimeout, Message: "job passed its deadline"}

// RecoverJobs fails the jobs that passed their deadline, and enqueues those that no worker holds:
// queued ones, whose task Redis may have lost, and running ones whose lease has expired.
func (s *Service) RecoverJobs(ctx context.Context) error {
	now := s.Now()
	overdueIDs, err := postgres.QueryAll(ctx, s.Pool, pgx.RowTo[uuid.UUID], `
		SELECT id FROM media_jobs WHERE status IN ('queued', 'running') AND deadline_at < $1`, now)
	if err != nil {
		return fmt.Errorf("list overdue jobs: %w", err)
	}
	var failures []error
	for _, id := range overdueIDs {
		failures = append(failures, s.failJob(ctx, id, deadlineFailure))
	}
	return errors.Join(append(failures, s.enqueueJobs(ctx, `
		SELECT id FROM media_jobs WHERE status = 'queued' OR (status = 'running' AND lease_expires_at < $1)
		ORDER BY created_at`, now))...)
}

// enqueueNextJob enqueues the user's oldest queued job.
func (s *Service) enqueueNextJob(ctx context.Context, userID uuid.UUID) error {
	return s.enqueueJobs(ctx, `SELECT id FROM media_jobs WHERE user_id = $1 AND status = 'queued' ORDER BY created_at LIMIT 1`, userID)
}

// enqueueJobs enqueues the jobs whose ids sql selects.
func (s *Service) enqueueJobs(ctx context.Context, sql string, args ...any) error {
	ids, err := postgres.QueryAll(ctx, s.Pool, pgx.RowTo[uuid.UUID], sql, args...)
	if err != nil {
		return fmt.Errorf("list jobs to enqueue: %w", err)
	}
	for _, id := range ids {
		if err := s.enqueueJob(ctx, id); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) enqueueJob(ctx context.Context, id uuid.UUID) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	// Unique keeps RecoverJobs from filling a backlog with copies. RecoverJobs replaces asynq's retries.
	_, err := s.Queue.EnqueueContext(ctx, asynq.NewTask(RunJobTask, id[:]), asynq.Unique(leaseDuration), asynq.MaxRetry(0))
	if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
		return fmt.Errorf("enqueue job %s: %w", id, err)
	}
	return nil
}

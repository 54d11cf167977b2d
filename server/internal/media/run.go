package media

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/catalog"
	"medley/server/internal/delay"
	"medley/server/internal/metrics"
)

const (
	// maxRunningJobs keeps one user from occupying every worker.
	maxRunningJobs     = 2
	leaseDuration      = 20 * time.Second
	leaseRenewInterval = 5 * time.Second
)

// claimedJob is a running job whose lease this worker holds.
type claimedJob struct {
	jobRow
	model catalog.Model
}

// HandleRunJob runs the task's job to its end, unless the job has ended, has a worker or must wait.
func (s *Service) HandleRunJob(ctx context.Context, task *asynq.Task) error {
	id, err := uuid.FromBytes(task.Payload())
	if err != nil {
		return fmt.Errorf("parse job id: %w", err)
	}
	job, err := s.claimJob(ctx, id)
	if err != nil || job == nil {
		return err
	}

	runCtx, cancel := context.WithTimeout(ctx, job.DeadlineAt.Sub(s.Now()))
	defer cancel()
	go s.renewLease(runCtx, id)
	content, err := s.generateOutput(runCtx, *job)
	if err == nil {
		err = s.saveOutput(runCtx, job.jobRow, content)
	}
	if ctx.Err() != nil {
		return ctx.Err() // The worker is stopping. Another one takes over when the lease expires.
	}
	if err != nil {
		failure := describeFailure(runCtx, *job, err)
		metrics.ProviderErrors.WithLabelValues(job.ModelID, string(failure.Code)).Inc()
		err = s.failJob(ctx, id, failure)
	}
	return errors.Join(err, s.enqueueNextJob(ctx, job.UserID), s.deleteEndedOperations(ctx, &id))
}

// claimJob starts a queued job, or takes over one whose lease has expired. It returns nil if there
// is nothing to run.
func (s *Service) claimJob(ctx context.Context, id uuid.UUID) (*claimedJob, error) {
	var claimed *claimedJob
	err := s.changeJob(ctx, id, func(job lockedJob) error {
		now := s.Now()
		isRunning := job.Status == api.JobStatusRunning
		if !job.isUnfinished() || isRunning && job.LeaseExpiresAt.After(now) {
			return nil
		}
		model, err := s.Catalog.GetModel(job.ModelID, jobRules[job.Type].modelKind)
		if err != nil {
			return s.refundJob(ctx, job, api.JobStatusFailed, apperror.Error{Code: api.ErrorCodeProviderError, Message: "model has left the catalog"})
		}
		// Without an operation to poll, a second call would be billed a second time.
		if isRunning && job.OperationID == "" {
			return s.refundJob(ctx, job, api.JobStatusFailed, apperror.Error{Code: api.ErrorCodeInternalError, Message: "worker stopped during the model call"})
		}
		if !isRunning {
			runningCount, err := countJobs(ctx, job.tx, job.UserID, api.JobStatusRunning)
			if err != nil || runningCount >= maxRunningJobs {
				return err
			}
			job.StartedAt, job.DeadlineAt = &now, new(now.Add(model.GetJobTimeout()))
		}
		row, err := queryJob(ctx, job.tx, `
			UPDATE media_jobs SET status = 'running', started_at = $2, deadline_at = $3, lease_expires_at = $4
			WHERE id = $1 RETURNING `+jobColumns, id, job.StartedAt, job.DeadlineAt, now.Add(leaseDuration))
		if err == nil {
			claimed = &claimedJob{jobRow: row, model: model}
		}
		return err
	})
	return claimed, err
}

// renewLease extends the job's lease until ctx ends.
func (s *Service) renewLease(ctx context.Context, id uuid.UUID) {
	for delay.Wait(ctx, leaseRenewInterval) == nil {
		_, err := s.Pool.Exec(ctx, `UPDATE media_jobs SET lease_expires_at = $2 WHERE id = $1`, id, s.Now().Add(leaseDuration))
		if err != nil && ctx.Err() == nil {
			slog.Warn("job lease not renewed", "jobId", id, "error", err)
		}
	}
}

// describeFailure logs err and returns what the user may know of it.
func describeFailure(runCtx context.Context, job claimedJob, err error) apperror.Error {
	if refusal, ok := errors.AsType[*catalog.RefusalError](err); ok {
		// PostgreSQL cannot store U+0000 in text.
		return apperror.Error{Code: api.ErrorCodeProviderRefusal, Message: strings.ReplaceAll(refusal.Reason, "\x00", "")}
	}
	slog.Warn("job failed", "jobId", job.ID, "modelId", job.ModelID, "error", err)
	if runCtx.Err() != nil {
		return deadlineFailure
	}
	return apperror.Error{Code: api.ErrorCodeProviderError, Message: fmt.Sprintf("model %q failed", job.ModelID)}
}

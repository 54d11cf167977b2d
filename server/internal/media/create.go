package media

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/credit"
	"medley/server/internal/postgres"
	"medley/server/internal/upload"
)

const (
	maxUnfinishedJobs = 10
	queueTimeout      = 30 * time.Minute
	// fullQueueRetryDelay is the Retry-After for a user with maxUnfinishedJobs.
	fullQueueRetryDelay = 30 * time.Second
)

// CreateJob stores a queued job and debits its price in one transaction.
// A request whose id the user already has returns that job.
func (s *Service) CreateJob(ctx context.Context, userID uuid.UUID, request api.JobRequest) (api.MediaJob, error) {
	request, err := normalizeRequest(request)
	if err != nil {
		return api.MediaJob{}, err
	}
	job, err := postgres.Transact(ctx, s.Pool, func(tx pgx.Tx) (jobRow, error) {
		wallet, err := s.Credits.LockWallet(ctx, tx, userID)
		if err != nil {
			return jobRow{}, err
		}
		if existingJob, err := readUserJob(ctx, tx, userID, request.ID); !isNotFound(err) {
			return existingJob, err
		}
		return s.insertJob(ctx, tx, wallet, request)
	})
	if err != nil {
		return api.MediaJob{}, err
	}
	if job.Status == api.JobStatusQueued {
		if err := s.enqueueJob(ctx, job.ID); err != nil {
			slog.Warn("job is left for RecoverJobs", "jobId", job.ID, "error", err)
		}
	}
	return s.signURLs(job), nil
}

func (s *Service) insertJob(ctx context.Context, tx pgx.Tx, wallet *credit.Wallet, request api.JobRequest) (jobRow, error) {
	rule := jobRules[request.Type]
	model, err := s.Catalog.GetModel(request.ModelID, rule.modelKind)
	if err != nil {
		return jobRow{}, err
	}
	if err := model.CheckPlan(wallet.Plan); err != nil {
		return jobRow{}, err
	}
	if err := model.CheckPromptLength(request.Prompt); err != nil {
		return jobRow{}, err
	}
	if request.UploadID != nil {
		if _, err := upload.GetFile(ctx, tx, wallet.UserID, *request.UploadID, rule.uploadKind); err != nil {
			return jobRow{}, err
		}
	}
	cost := model.CalculateJobCost(request.Params.DurationSeconds)
	if err := wallet.CheckAvailable(cost); err != nil {
		return jobRow{}, err
	}
	unfinishedCount, err := countJobs(ctx, tx, wallet.UserID, api.JobStatusQueued, api.JobStatusRunning)
	if err != nil {
		return jobRow{}, err
	}
	if unfinishedCount >= maxUnfinishedJobs {
		return jobRow{}, apperror.NewRateLimited(fullQueueRetryDelay, fmt.Sprintf("%d unfinished jobs per user", maxUnfinishedJobs))
	}

	job, err := queryJob(ctx, tx, `
		INSERT INTO media_jobs (id, user_id, type, model_id, model_name, prompt, params, upload_id, status, credits_reserved, deadline_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, 'queued', $9, $10) RETURNING `+jobColumns,
		request.ID, wallet.UserID, request.Type, model.ID, model.DisplayName, request.Prompt, request.Params, request.UploadID,
		cost, s.Now().Add(queueTimeout))
	if postgres.HasCode(err, postgres.UniqueViolation) {
		return job, apperror.New(api.ErrorCodeConflict, "id %s is already in use", request.ID)
	}
	if err != nil {
		return job, err
	}
	return job, wallet.Apply(ctx, createLedgerEntry(job, api.LedgerReasonUsage, -cost))
}

func countJobs(ctx context.Context, db postgres.Querier, userID uuid.UUID, statuses ...api.JobStatus) (int, error) {
	// The literal condition selects the index media_jobs_unfinished.
	jobCount, err := postgres.QueryOne(ctx, db, pgx.RowTo[int], `
		SELECT count(*) FROM media_jobs WHERE user_id = $1 AND status IN ('queued', 'running') AND status = ANY ($2)`,
		userID, statuses)
	if err != nil {
		return 0, fmt.Errorf("count jobs: %w", err)
	}
	return jobCount, nil
}

func createLedgerEntry(job jobRow, reason api.LedgerReason, delta int) credit.Entry {
	return credit.Entry{Delta: delta, Reason: reason, RefID: job.ID.String(), Feature: api.LedgerFeature(job.Type), Detail: job.ModelName}
}

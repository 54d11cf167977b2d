// Package media runs the jobs that generate images, video, music and sound effects.
//
// A job's row is its record; the queue only wakes a worker. A job goes from queued to cancelled,
// failed or running, and from running to succeeded or failed. Each change applies only from the
// status that it expects, so a repeated or late one changes nothing.
package media

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/catalog"
	"medley/server/internal/credit"
	"medley/server/internal/delay"
	"medley/server/internal/objectstore"
	"medley/server/internal/postgres"
	"medley/server/internal/sse"
)

const (
	recentJobCount = 10
	followInterval = 250 * time.Millisecond
)

// Dependencies are what a Service needs.
type Dependencies struct {
	Pool    *pgxpool.Pool
	Catalog *catalog.Catalog
	Credits *credit.Service
	Objects *objectstore.Store
	URLs    *objectstore.URLSigner
	Queue   *asynq.Client
	Now     func() time.Time
}

// Service creates, runs and deletes jobs.
type Service struct {
	Dependencies
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// jobColumns selects a jobRow from media_jobs.
const jobColumns = `
	id, user_id, type, model_id, model_name, prompt, params, upload_id, status, error_code, error_message,
	credits_reserved, created_at, started_at, finished_at,
	operation_id, output_key, thumbnail_key, deadline_at, lease_expires_at,
	coalesce((SELECT object_key FROM uploads WHERE uploads.id = upload_id), '') AS input_key`

type jobRow struct {
	api.MediaJob
	OperationID    string
	InputKey       string
	OutputKey      string
	ThumbnailKey   string
	DeadlineAt     *time.Time
	LeaseExpiresAt *time.Time
}

func (j jobRow) isUnfinished() bool {
	return j.Status == api.JobStatusQueued || j.Status == api.JobStatusRunning
}

// GetJob returns the user's job with id.
func (s *Service) GetJob(ctx context.Context, userID, id uuid.UUID) (api.MediaJob, error) {
	job, err := readUserJob(ctx, s.Pool, userID, id)
	return s.signURLs(job), err
}

// ListJobs returns the user's unfinished jobs and those that finished last, newest first.
func (s *Service) ListJobs(ctx context.Context, userID uuid.UUID) (api.MediaJobList, error) {
	rows, err := postgres.QueryAll(ctx, s.Pool, pgx.RowToStructByNameLax[jobRow], `
		(SELECT `+jobColumns+` FROM media_jobs WHERE user_id = $1 AND status IN ('queued', 'running'))
		UNION ALL
		(SELECT `+jobColumns+` FROM media_jobs WHERE user_id = $1 AND finished_at IS NOT NULL
		 ORDER BY finished_at DESC LIMIT $2)
		ORDER BY created_at DESC`, userID, recentJobCount)
	if err != nil {
		return api.MediaJobList{}, fmt.Errorf("list jobs: %w", err)
	}
	jobs := make([]api.MediaJob, len(rows))
	for index, row := range rows {
		jobs[index] = s.signURLs(row)
	}
	return api.MediaJobList{Items: jobs}, nil
}

// FollowJob emits the job at once and on each change of status, until it ends.
func (s *Service) FollowJob(ctx context.Context, userID, id uuid.UUID, emit sse.EmitFunc) error {
	var emittedStatus api.JobStatus
	for {
		job, err := readUserJob(ctx, s.Pool, userID, id)
		if err != nil {
			return err
		}
		if job.Status != emittedStatus {
			if err := emit("status", s.signURLs(job)); err != nil {
				return err
			}
			emittedStatus = job.Status
		}
		if !job.isUnfinished() {
			return nil
		}
		if err := delay.Wait(ctx, followInterval); err != nil {
			return err
		}
	}
}

func (s *Service) signURLs(row jobRow) api.MediaJob {
	job := row.MediaJob
	job.InputMediaURL = s.URLs.SignURL(row.InputKey)
	if job.Status == api.JobStatusSucceeded {
		job.OutputURL, job.ThumbnailURL = s.URLs.SignURL(row.OutputKey), s.URLs.SignURL(row.ThumbnailKey)
	}
	return job
}

func readUserJob(ctx context.Context, db postgres.Querier, userID, id uuid.UUID) (jobRow, error) {
	return queryJob(ctx, db, `SELECT `+jobColumns+` FROM media_jobs WHERE id = $1 AND user_id = $2`, id, userID)
}

// queryJob runs sql, which returns jobColumns and takes id as $1. Without a row it returns not_found.
func queryJob(ctx context.Context, db postgres.Querier, sql string, id uuid.UUID, args ...any) (jobRow, error) {
	job, err := postgres.QueryOne(ctx, db, pgx.RowToStructByNameLax[jobRow], sql, append([]any{id}, args...)...)
	if errors.Is(err, pgx.ErrNoRows) {
		return job, apperror.NewNotFound("job", id)
	}
	if err != nil {
		return job, fmt.Errorf("query job %s: %w", id, err)
	}
	return job, nil
}

func isNotFound(err error) bool {
	return apperror.From(err).Code == api.ErrorCodeNotFound
}

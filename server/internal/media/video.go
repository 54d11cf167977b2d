package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/catalog"
	"medley/server/internal/delay"
	"medley/server/internal/postgres"
)

const (
	minPollInterval         = 500 * time.Millisecond
	maxPollInterval         = 5 * time.Second
	operationRequestTimeout = 30 * time.Second
)

// generateVideo starts the provider's operation, unless an earlier worker has, and polls it.
func (s *Service) generateVideo(ctx context.Context, job claimedJob, request catalog.MediaRequest) ([]byte, error) {
	adapter := job.model.Adapter.(catalog.VideoAdapter)
	if job.OperationID == "" {
		var err error
		job.OperationID, err = callWithRetries(ctx, func() (string, error) { return adapter.StartVideo(ctx, job.model, request) })
		if err != nil {
			return nil, err
		}
		// The operation exists now, so it is recorded even if the worker is stopping.
		_, err = s.Pool.Exec(context.WithoutCancel(ctx), `
			WITH job AS (UPDATE media_jobs SET operation_id = $3 WHERE id = $1)
			INSERT INTO provider_operations (job_id, model_id, operation_id) VALUES ($1, $2, $3)`,
			job.ID, job.ModelID, job.OperationID)
		if err != nil {
			return nil, fmt.Errorf("record operation: %w", err)
		}
	}

	for interval := minPollInterval; ; interval = min(interval*3/2, maxPollInterval) {
		if err := delay.Wait(ctx, interval); err != nil {
			return nil, err
		}
		content, err := adapter.PollVideo(ctx, job.OperationID)
		_, isRetryable := errors.AsType[*catalog.RetryableError](err)
		_, isConnectionError := errors.AsType[net.Error](err)
		isTruncated := errors.Is(err, io.ErrUnexpectedEOF)
		if content != nil || err != nil && !isRetryable && !isConnectionError && !isTruncated {
			return content, err
		}
	}
}

// DeleteEndedOperations deletes the provider's copy of every video whose job has ended or is gone.
func (s *Service) DeleteEndedOperations(ctx context.Context) error {
	return s.deleteEndedOperations(ctx, nil)
}

type providerOperation struct {
	ModelID     string
	OperationID string
}

// deleteEndedOperations is limited to one job unless jobID is nil.
func (s *Service) deleteEndedOperations(ctx context.Context, jobID *uuid.UUID) error {
	operations, err := postgres.QueryAll(ctx, s.Pool, pgx.RowToStructByName[providerOperation], `
		SELECT model_id, operation_id FROM provider_operations
		WHERE job_id = coalesce($1, job_id) AND NOT EXISTS (SELECT FROM media_jobs WHERE id = job_id AND status = 'running')`, jobID)
	if err != nil {
		return fmt.Errorf("list ended operations: %w", err)
	}
	var failures []error
	for _, operation := range operations {
		if err := s.deleteOperation(ctx, operation); err != nil {
			failures = append(failures, fmt.Errorf("delete operation %s: %w", operation.OperationID, err))
		}
	}
	return errors.Join(failures...)
}

func (s *Service) deleteOperation(ctx context.Context, operation providerOperation) error {
	ctx, cancel := context.WithTimeout(ctx, operationRequestTimeout)
	defer cancel()
	model, err := s.Catalog.GetModel(operation.ModelID, api.ModelKindVideo)
	if err != nil {
		return err
	}
	if err := model.Adapter.(catalog.VideoAdapter).DeleteVideo(ctx, operation.OperationID); err != nil {
		return err
	}
	_, err = s.Pool.Exec(ctx, `DELETE FROM provider_operations WHERE model_id = $1 AND operation_id = $2`, operation.ModelID, operation.OperationID)
	return err
}

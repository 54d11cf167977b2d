package media

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/catalog"
	"medley/server/internal/delay"
	"medley/server/internal/postgres"
)

const (
	maxAttempts = 3
	retryDelay  = time.Second
)

// generateOutput calls the job's model and returns the content of the file that it made.
func (s *Service) generateOutput(ctx context.Context, job claimedJob) ([]byte, error) {
	request := catalog.MediaRequest{Prompt: job.Prompt, Size: job.Params.Size, DurationSeconds: job.Params.DurationSeconds}
	if job.UploadID != nil {
		var err error
		if request.Input, err = s.readInput(ctx, job); err != nil {
			return nil, err
		}
	}

	var generate func(context.Context, catalog.Model, catalog.MediaRequest) ([]byte, error)
	switch job.model.Kind {
	case api.ModelKindVideo:
		return s.generateVideo(ctx, job, request)
	case api.ModelKindMusic:
		return generateMusic(ctx, job.model, request)
	case api.ModelKindSfx:
		generate = job.model.Adapter.(catalog.SoundEffectAdapter).GenerateSoundEffect
	default:
		generate = job.model.Adapter.(catalog.ImageAdapter).GenerateImage
	}
	return callWithRetries(ctx, func() ([]byte, error) { return generate(ctx, job.model, request) })
}

func generateMusic(ctx context.Context, model catalog.Model, request catalog.MediaRequest) ([]byte, error) {
	adapter := model.Adapter.(catalog.MusicAdapter)
	if request.Input != nil {
		var err error
		request.SampleID, err = callWithRetries(ctx, func() (string, error) { return adapter.UploadSample(ctx, request.Input) })
		if err != nil {
			return nil, err
		}
	}
	return callWithRetries(ctx, func() ([]byte, error) { return adapter.GenerateMusic(ctx, model, request) })
}

// readInput reads the job's upload whoever owns it now; CreateJob has checked the access.
func (s *Service) readInput(ctx context.Context, job claimedJob) (*catalog.MediaInput, error) {
	input, err := postgres.QueryOne(ctx, s.Pool, pgx.RowToAddrOfStructByNameLax[catalog.MediaInput], `
		SELECT object_key AS file_name, content_type, make_interval(secs => duration_seconds) AS duration
		FROM uploads WHERE id = $1`, job.UploadID)
	if err != nil {
		return nil, fmt.Errorf("read upload: %w", err)
	}
	input.Content, err = s.Objects.ReadObject(ctx, job.InputKey)
	return input, err
}

// callWithRetries repeats a call that the provider rejected as transient. It does not repeat one
// whose connection failed, because the provider may have billed it.
func callWithRetries[Result any](ctx context.Context, call func() (Result, error)) (Result, error) {
	for attempt := 1; ; attempt++ {
		result, err := call()
		retryable, isRetryable := errors.AsType[*catalog.RetryableError](err)
		if !isRetryable || attempt == maxAttempts {
			return result, err
		}
		if err := delay.Wait(ctx, max(retryDelay*time.Duration(attempt), retryable.RetryAfter)); err != nil {
			return result, err
		}
	}
}

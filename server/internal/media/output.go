package media

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/gabriel-vasile/mimetype"
	"github.com/google/uuid"

	"medley/server/api"
	"medley/server/internal/postgres"
	"medley/server/internal/upload"
)

const maxOutputBytes = 64 << 20

// saveOutput stores content and completes the job. If the job has failed or been deleted
// meanwhile, no file remains.
func (s *Service) saveOutput(ctx context.Context, job jobRow, content []byte) error {
	rule, contentType := jobRules[job.Type], mimetype.Detect(content)
	if !slices.ContainsFunc(rule.outputTypes, contentType.Is) || len(content) > maxOutputBytes {
		return fmt.Errorf("output must be at most %d bytes of %v, got %d bytes of %s", maxOutputBytes, rule.outputTypes, len(content), contentType)
	}
	var thumbnail []byte
	var thumbnailKey string
	if rule.modelKind == api.ModelKindImage {
		var err error
		if thumbnail, err = upload.CreateThumbnail(ctx, content); err != nil {
			return fmt.Errorf("create thumbnail: %w", err)
		}
		thumbnailKey = uuid.NewString() + ".jpg"
	}

	// The row gets its keys first, so that a crash leaves no file without a row. A worker that has
	// taken over overwrites the files of the previous one.
	job, err := queryJob(ctx, s.Pool, `
		UPDATE media_jobs SET output_key = coalesce(nullif(output_key, ''), $2), thumbnail_key = coalesce(nullif(thumbnail_key, ''), $3)
		WHERE id = $1 AND status = 'running' RETURNING `+jobColumns,
		job.ID, uuid.NewString()+contentType.Extension(), thumbnailKey)
	if isNotFound(err) {
		return nil
	}
	if err != nil {
		return err
	}

	err = s.Objects.PutObject(ctx, job.OutputKey, contentType.String(), content)
	if err == nil && thumbnail != nil {
		err = s.Objects.PutObject(ctx, job.ThumbnailKey, "image/jpeg", thumbnail)
	}
	if err == nil {
		_, err = s.Pool.Exec(ctx, `UPDATE media_jobs SET status = 'succeeded', finished_at = $2 WHERE id = $1 AND status = 'running'`, job.ID, s.Now())
	}
	return errors.Join(err, discardFiles(context.WithoutCancel(ctx), s.Pool, job))
}

// discardFiles queues the job's files for deletion if the job has failed or is gone.
func discardFiles(ctx context.Context, db postgres.Querier, job jobRow) error {
	_, err := db.Exec(ctx, `
		INSERT INTO deleted_objects SELECT object_key FROM unnest($2::text[]) object_key
		WHERE object_key <> '' AND NOT EXISTS (SELECT FROM media_jobs WHERE id = $1 AND status IN ('running', 'succeeded'))
		ON CONFLICT DO NOTHING`, job.ID, []string{job.OutputKey, job.ThumbnailKey})
	if err != nil {
		return fmt.Errorf("discard files of job %s: %w", job.ID, err)
	}
	return nil
}

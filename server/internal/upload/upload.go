// Package upload validates and stores the photos and audio samples that users send.
package upload

import (
	"context"
	"errors"
	"fmt"

	"github.com/gabriel-vasile/mimetype"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/objectstore"
	"medley/server/internal/postgres"
)

// MaxBytes is the size limit of an uploaded file.
const MaxBytes = 10 << 20

// Kind is the kind of content in an upload.
type Kind string

const (
	// KindImage is an upright JPEG without metadata.
	KindImage Kind = "image"
	// KindAudio is an MP3, WAV or M4A sample, stored as it was sent.
	KindAudio Kind = "audio"
)

// File is a stored upload.
type File struct {
	ID              uuid.UUID
	Kind            Kind
	ObjectKey       string
	ContentType     string
	Width           int
	Height          int
	DurationSeconds float64
}

// Service stores uploads.
type Service struct {
	pool    *pgxpool.Pool
	objects *objectstore.Store
	urls    *objectstore.URLSigner
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, objects *objectstore.Store, urls *objectstore.URLSigner) *Service {
	return &Service{pool: pool, objects: objects, urls: urls}
}

// CreateUpload identifies content by its bytes, normalizes it and stores it.
func (s *Service) CreateUpload(ctx context.Context, userID uuid.UUID, content []byte) (api.Upload, error) {
	file, content, err := normalizeContent(ctx, content)
	if err != nil {
		return api.Upload{}, err
	}
	file.ID = uuid.New()
	file.ObjectKey = file.ID.String() + mimetype.Lookup(file.ContentType).Extension()

	// The row comes first, so that every stored file has a row whose deletion removes it.
	_, err = s.pool.Exec(ctx, `
		INSERT INTO uploads (id, user_id, kind, object_key, content_type, width, height, duration_seconds)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
		file.ID, userID, file.Kind, file.ObjectKey, file.ContentType, file.Width, file.Height, file.DurationSeconds)
	if err != nil {
		return api.Upload{}, fmt.Errorf("insert upload: %w", err)
	}
	if err := s.objects.PutObject(ctx, file.ObjectKey, file.ContentType, content); err != nil {
		return api.Upload{}, err
	}
	return api.Upload{
		ID:              file.ID,
		URL:             s.urls.SignURL(file.ObjectKey),
		Width:           file.Width,
		Height:          file.Height,
		DurationSeconds: file.DurationSeconds,
	}, nil
}

// GetFile returns the user's upload with id, which must be of kind.
func GetFile(ctx context.Context, db postgres.Querier, userID, id uuid.UUID, kind Kind) (File, error) {
	file, err := postgres.QueryOne(ctx, db, pgx.RowToStructByName[File], `
		SELECT id, kind, object_key, content_type, width, height, duration_seconds
		FROM uploads WHERE id = $1 AND user_id = $2 AND kind = $3`, id, userID, kind)
	if errors.Is(err, pgx.ErrNoRows) {
		return File{}, apperror.NewNotFound(string(kind)+" upload", id)
	}
	if err != nil {
		return File{}, fmt.Errorf("read upload: %w", err)
	}
	return file, nil
}

func normalizeContent(ctx context.Context, content []byte) (File, []byte, error) {
	switch contentType := mimetype.Detect(content).String(); contentType {
	case "image/jpeg", "image/png", "image/webp", "image/gif":
		return normalizeImage(ctx, content, maxEdge)
	case "audio/mpeg":
		return validateSample(content, contentType, measureMP3)
	case "audio/wav":
		return validateSample(content, contentType, measureWAV)
	// Android's recorder writes M4A files with the brand of a video.
	case "audio/x-m4a", "audio/mp4", "video/mp4":
		return validateSample(content, "audio/x-m4a", measureM4A)
	default:
		return File{}, nil, apperror.New(api.ErrorCodeUnsupportedFormat,
			"file has type %s, expected JPEG, PNG, WebP, GIF, MP3, WAV or M4A", contentType)
	}
}

package photo

import (
	"context"
	"fmt"
	"strings"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/sync/errgroup"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/catalog"
	"medley/server/internal/completion"
	"medley/server/internal/postgres"
)

const (
	// scanTextTokens covers the instruction and the text of a dense page.
	scanTextTokens     = 1300
	maxConcurrentPages = 5
	scanLifetime       = 24 * time.Hour

	scanInstruction = "Task: transcribe.\nTranscribe all text in the image exactly, in its own language and in reading order. " +
		"Join the lines of a paragraph, and separate paragraphs with a blank line. If there is no text, return an empty string."
)

var transcriptSchema = completion.NewObjectSchema(completion.Schema{"text": completion.Schema{"type": "string"}})

type transcript struct {
	Text *string `json:"text" validate:"required"`
}

// EstimateScanCost returns the most that transcribing pageCount images costs.
func EstimateScanCost(model catalog.Model, pageCount int) int {
	return completion.CalculateCost(model, pageCount*(completion.ImageTokens+scanTextTokens))
}

// TranscribeImages returns the text of each JPEG, and the tokens used. It does not charge.
func (s *Service) TranscribeImages(ctx context.Context, model catalog.Model, images [][]byte) ([]string, int, error) {
	texts := make([]string, len(images))
	var tokenCount atomic.Int64
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(maxConcurrentPages)
	for index, image := range images {
		group.Go(func() error {
			result, err := s.Completions.Complete(ctx, model, buildImageRequest(model, scanInstruction, image, transcriptSchema))
			if err != nil {
				return err
			}
			output, err := completion.DecodeOutput[transcript](model, result)
			if err != nil {
				return err
			}
			texts[index] = strings.TrimSpace(*output.Text)
			tokenCount.Add(int64(result.CountTokens()))
			return nil
		})
	}
	err := group.Wait()
	return texts, int(tokenCount.Load()), err
}

// ScanPhoto returns the text in an uploaded photo. A photo without text is refused, free of charge.
func (s *Service) ScanPhoto(ctx context.Context, userID uuid.UUID, request api.PhotoRequest) (api.Scan, error) {
	var text string
	err := s.RunWork(ctx, Work{
		ID:           request.ID,
		UserID:       userID,
		Feature:      api.LedgerFeatureScan,
		EstimateCost: func(model catalog.Model) int { return EstimateScanCost(model, 1) },
		IsStored: func(ctx context.Context, tx pgx.Tx) (bool, error) {
			return checkOwner(tx.QueryRow(ctx, `SELECT user_id FROM scans WHERE id = $1`, request.ID), userID, request.ID)
		},
		CallModel: func(ctx context.Context, model catalog.Model) (int, error) {
			image, err := s.readUpload(ctx, userID, request.UploadID)
			if err != nil {
				return 0, err
			}
			texts, tokenCount, err := s.TranscribeImages(ctx, model, [][]byte{image})
			if text = texts[0]; err == nil && text == "" {
				err = apperror.New(api.ErrorCodeEmptyDocument, "upload %s contains no text", request.UploadID)
			}
			return tokenCount, err
		},
		StoreResult: func(ctx context.Context, tx pgx.Tx, chargedCredits int) error {
			_, err := tx.Exec(ctx, `INSERT INTO scans (id, user_id, text, credits_charged) VALUES ($1, $2, $3, $4)`,
				request.ID, userID, text, chargedCredits)
			return err
		},
	})
	if err != nil {
		return api.Scan{}, fmt.Errorf("scan photo: %w", err)
	}
	return postgres.QueryOne(ctx, s.Pool, pgx.RowToStructByName[api.Scan], `SELECT text, credits_charged FROM scans WHERE id = $1`, request.ID)
}

// DeleteExpiredScans deletes the transcripts that are older than scanLifetime.
func (s *Service) DeleteExpiredScans(ctx context.Context) error {
	if _, err := s.Pool.Exec(ctx, `DELETE FROM scans WHERE created_at < now() - $1::interval`, scanLifetime); err != nil {
		return fmt.Errorf("delete expired scans: %w", err)
	}
	return nil
}

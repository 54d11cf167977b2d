package photo

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/catalog"
	"medley/server/internal/completion"
)

const (
	// analysisTextTokens covers the instruction and the labels.
	analysisTextTokens = 700

	analysisInstruction = "Task: analyze.\nSummarize the photo in one sentence, and label each person, place, animal and notable " +
		"object in a short phrase, with at most 20 labels. Write in the language with the BCP 47 tag %q."
)

// analysisSchema has no field for a name, so that a person can only be described.
var analysisSchema = completion.NewObjectSchema(completion.Schema{
	"summary": completion.Schema{"type": "string"},
	"labels": completion.Schema{"type": "array", "items": completion.NewObjectSchema(completion.Schema{
		"category":    completion.Schema{"type": "string", "enum": []string{"person", "place", "animal", "object"}},
		"description": completion.Schema{"type": "string"},
	})},
})

type analysisOutput struct {
	Summary string           `json:"summary" validate:"required,max=2000"`
	Labels  []api.PhotoLabel `json:"labels" validate:"required,max=100,dive"`
}

func estimateAnalysisCost(model catalog.Model) int {
	return completion.CalculateCost(model, completion.ImageTokens+analysisTextTokens)
}

// AnalyzePhoto labels what an uploaded photo shows, and saves the result.
func (s *Service) AnalyzePhoto(ctx context.Context, userID uuid.UUID, request api.PhotoRequest) (api.PhotoAnalysis, error) {
	var output analysisOutput
	var modelID string
	err := s.RunWork(ctx, Work{
		ID:           request.ID,
		UserID:       userID,
		Feature:      api.LedgerFeatureAnalysis,
		EstimateCost: estimateAnalysisCost,
		IsStored: func(ctx context.Context, tx pgx.Tx) (bool, error) {
			return checkOwner(tx.QueryRow(ctx, `SELECT user_id FROM photo_analyses WHERE id = $1`, request.ID), userID, request.ID)
		},
		CallModel: func(ctx context.Context, model catalog.Model) (int, error) {
			image, err := s.readUpload(ctx, userID, request.UploadID)
			if err != nil {
				return 0, err
			}
			instruction := fmt.Sprintf(analysisInstruction, cmp.Or(request.Language, "en"))
			result, err := s.Completions.Complete(ctx, model, buildImageRequest(model, instruction, image, analysisSchema))
			if err != nil {
				return 0, err
			}
			modelID = model.ID
			output, err = completion.DecodeOutput[analysisOutput](model, result)
			return result.CountTokens(), err
		},
		StoreResult: func(ctx context.Context, tx pgx.Tx, chargedCredits int) error {
			_, err := tx.Exec(ctx, `
				INSERT INTO photo_analyses (id, user_id, upload_id, model_id, summary, labels, credits_charged)
				VALUES ($1, $2, $3, $4, $5, $6, $7)`,
				request.ID, userID, request.UploadID, modelID, output.Summary, output.Labels, chargedCredits)
			return err
		},
	})
	if err != nil {
		return api.PhotoAnalysis{}, fmt.Errorf("analyze photo: %w", err)
	}
	return s.GetAnalysis(ctx, userID, request.ID)
}

// GetAnalysis returns the user's analysis with id.
func (s *Service) GetAnalysis(ctx context.Context, userID, id uuid.UUID) (api.PhotoAnalysis, error) {
	analysis := api.PhotoAnalysis{ID: id}
	var objectKey string
	err := s.Pool.QueryRow(ctx, `
		SELECT a.model_id, a.summary, a.labels, a.credits_charged, a.created_at, u.id, u.width, u.height, u.object_key
		FROM photo_analyses a JOIN uploads u ON u.id = a.upload_id WHERE a.id = $1 AND a.user_id = $2`, id, userID,
	).Scan(&analysis.ModelID, &analysis.Summary, &analysis.Labels, &analysis.CreditsCharged, &analysis.CreatedAt,
		&analysis.Photo.ID, &analysis.Photo.Width, &analysis.Photo.Height, &objectKey)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.PhotoAnalysis{}, apperror.NewNotFound("analysis", id)
	}
	if err != nil {
		return api.PhotoAnalysis{}, fmt.Errorf("read analysis: %w", err)
	}
	analysis.Photo.URL = s.URLs.SignURL(objectKey)
	return analysis, nil
}

// DeleteAnalysis deletes the user's analysis with id. Its photo expires once nothing else uses it.
func (s *Service) DeleteAnalysis(ctx context.Context, userID, id uuid.UUID) error {
	result, err := s.Pool.Exec(ctx, `DELETE FROM photo_analyses WHERE id = $1 AND user_id = $2`, id, userID)
	if err != nil {
		return fmt.Errorf("delete analysis: %w", err)
	}
	if result.RowsAffected() == 0 {
		return apperror.NewNotFound("analysis", id)
	}
	return nil
}

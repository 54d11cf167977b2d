package document

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/catalog"
	"medley/server/internal/document/extract"
	"medley/server/internal/photo"
)

// maxRecognizedPages bounds the duration and price of one request.
const maxRecognizedPages = 20

func (d Document) listNextScannedPages() []int {
	return d.ScannedPages[:min(len(d.ScannedPages), maxRecognizedPages)]
}

func (s *Service) offerRecognition(document Document) *api.RecognitionOffer {
	pageCount := len(document.listNextScannedPages())
	model, err := s.photos.GetVisionModel()
	if pageCount == 0 || err != nil {
		return nil
	}
	return &api.RecognitionOffer{PageCount: pageCount, Credits: photo.EstimateScanCost(model, pageCount)}
}

// RecognizePages transcribes the next scanned pages of a document, and charges for them once.
func (s *Service) RecognizePages(ctx context.Context, userID, id uuid.UUID) (api.Document, error) {
	document, err := UseDocument(ctx, s.pool, userID, id)
	if err != nil {
		return api.Document{}, err
	}
	pageNumbers := document.listNextScannedPages()
	if len(pageNumbers) == 0 {
		return s.describeDocument(document), nil
	}

	err = s.photos.RunWork(ctx, photo.Work{
		ID:           id,
		UserID:       userID,
		Feature:      api.LedgerFeatureScan,
		EstimateCost: func(model catalog.Model) int { return photo.EstimateScanCost(model, len(pageNumbers)) },
		IsStored: func(ctx context.Context, tx pgx.Tx) (bool, error) {
			stored, err := UseDocument(ctx, tx, userID, id)
			return !slices.Contains(stored.ScannedPages, pageNumbers[0]), err
		},
		CallModel: func(ctx context.Context, model catalog.Model) (int, error) {
			return s.transcribePages(ctx, model, &document, pageNumbers)
		},
		StoreResult: func(ctx context.Context, tx pgx.Tx, _ int) error {
			_, err := tx.Exec(ctx, `UPDATE documents SET text = $2, page_offsets = $3, scanned_pages = $4 WHERE id = $1`,
				id, document.Text, document.PageOffsets, document.ScannedPages)
			if err != nil {
				return fmt.Errorf("update document: %w", err)
			}
			return nil
		},
	})
	if err != nil {
		return api.Document{}, err
	}
	document, err = UseDocument(ctx, s.pool, userID, id) // An earlier request may have stored the text.
	return s.describeDocument(document), err
}

// transcribePages writes the text of pageNumbers into document, and returns the tokens used.
func (s *Service) transcribePages(ctx context.Context, model catalog.Model, document *Document, pageNumbers []int) (int, error) {
	file, err := s.objects.ReadObject(ctx, document.ObjectKey)
	if err != nil {
		return 0, err
	}
	images, err := extract.RenderPages(ctx, file, pageNumbers)
	if err != nil {
		return 0, err
	}
	texts, tokenCount, err := s.photos.TranscribeImages(ctx, model, images)
	if err != nil {
		return 0, err
	}
	pages := document.listPages()
	for index, pageNumber := range pageNumbers {
		pages[pageNumber-1] = cmp.Or(extract.CleanText(texts[index]), pages[pageNumber-1])
	}
	document.setPages(pages)
	document.ScannedPages = document.ScannedPages[len(pageNumbers):]
	return tokenCount, nil
}

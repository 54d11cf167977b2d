// Package texttool rewrites, translates, corrects, summarizes and searches text.
//
// A run is executed by a goroutine that outlives its request. Its progress, heartbeat and cancel
// request pass through its row, so any process can follow or cancel it.
package texttool

import (
	"context"
	"errors"
	"fmt"
	"sync"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/catalog"
	"medley/server/internal/completion"
	"medley/server/internal/credit"
)

// Dependencies are what a Service needs.
type Dependencies struct {
	Pool        *pgxpool.Pool
	Catalog     *catalog.Catalog
	Credits     *credit.Service
	Completions *completion.Client
}

// Service runs text tools.
type Service struct {
	Dependencies

	mutex      sync.Mutex
	activeRuns map[uuid.UUID]activeRun
	runs       sync.WaitGroup
}

// activeRun lets this process cancel or follow its own run without waiting for a heartbeat or poll.
type activeRun struct {
	cancel   context.CancelCauseFunc
	finished chan struct{}
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies, activeRuns: make(map[uuid.UUID]activeRun)}
}

// WaitForRuns returns once every run of this process is stored.
func (s *Service) WaitForRuns() {
	s.runs.Wait()
}

// findActiveRun returns the zero activeRun unless this process executes the run with id.
func (s *Service) findActiveRun(id uuid.UUID) activeRun {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.activeRuns[id]
}

// GetRun returns the user's run with id.
func (s *Service) GetRun(ctx context.Context, userID, id uuid.UUID) (api.ToolRun, error) {
	run := api.ToolRun{ID: id}
	err := s.Pool.QueryRow(ctx, `
		SELECT operation, model_id, status, completed_count, total_count,
		       CASE WHEN operation IN ('rewrite', 'grammar') AND status IN ('done', 'cancelled') THEN input_text ELSE '' END,
		       source_file_name, source_format, style, coalesce(age_level, 0), coalesce(word_limit, 0), target_language,
		       query, output_text, quotes, error_code, refusal_reason, credits_charged, created_at
		FROM tool_runs WHERE id = $1 AND user_id = $2`, id, userID,
	).Scan(&run.Operation, &run.ModelID, &run.Status, &run.Progress.CompletedCount, &run.Progress.TotalCount, &run.InputText,
		&run.SourceFileName, &run.SourceFormat, &run.Style, &run.AgeLevel, &run.WordLimit, &run.TargetLanguage,
		&run.Query, &run.OutputText, &run.Quotes, &run.ErrorCode, &run.RefusalReason, &run.CreditsCharged, &run.CreatedAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.ToolRun{}, apperror.NewNotFound("tool run", id)
	}
	if err != nil {
		return api.ToolRun{}, fmt.Errorf("read tool run: %w", err)
	}
	return run, nil
}

// DeleteRun deletes the user's run with id. A running one is cancelled and charged first.
func (s *Service) DeleteRun(ctx context.Context, userID, id uuid.UUID) error {
	if _, err := s.CancelRun(ctx, userID, id); err != nil {
		return err
	}
	if _, err := s.Pool.Exec(ctx, `DELETE FROM tool_runs WHERE id = $1 AND user_id = $2`, id, userID); err != nil {
		return fmt.Errorf("delete tool run: %w", err)
	}
	return nil
}

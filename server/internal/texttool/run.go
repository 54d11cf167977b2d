package texttool

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/completion"
	"medley/server/internal/credit"
	"medley/server/internal/delay"
	"medley/server/internal/postgres"
)

const (
	// runTimeout is below the lifetime of a credit reservation.
	runTimeout        = 20 * time.Minute
	heartbeatInterval = 400 * time.Millisecond
	// heartbeatTimeout is how long a run may lack a heartbeat before it counts as abandoned.
	heartbeatTimeout = 30 * time.Second
)

var (
	errCancelled  = errors.New("tool run cancelled by its user")
	errRunTimeout = apperror.New(api.ErrorCodeProviderTimeout, "tool run exceeded %s", runTimeout)
)

// startRun executes run in the background, and sends its heartbeats meanwhile.
func (s *Service) startRun(userID uuid.UUID, run *execution) {
	ctx, cancel := context.WithCancelCause(context.Background())
	active := activeRun{cancel: cancel, finished: make(chan struct{})}
	s.mutex.Lock()
	s.activeRuns[run.ID] = active
	s.mutex.Unlock()

	s.runs.Go(func() { s.sendHeartbeats(ctx, run, cancel) })
	s.runs.Go(func() {
		defer cancel(nil)
		s.executeRun(ctx, userID, run)

		s.mutex.Lock()
		delete(s.activeRuns, run.ID)
		s.mutex.Unlock()
		close(active.finished)
	})
}

// executeRun computes the output, then stores and charges it.
func (s *Service) executeRun(ctx context.Context, userID uuid.UUID, run *execution) {
	ctx, cancel := context.WithTimeoutCause(ctx, runTimeout, errRunTimeout)
	defer cancel()
	result, err := run.computeOutput(ctx)
	ending, charge := buildEnding(run, result, err)

	// After a failure, FailAbandonedRuns ends the run.
	_ = postgres.StoreWithRetry(run.ID, func(ctx context.Context) error { return s.endRun(ctx, userID, ending, charge) })
}

// sendHeartbeats saves the progress until ctx ends. It cancels a run that was asked to stop, or
// whose row has ended or is gone.
func (s *Service) sendHeartbeats(ctx context.Context, run *execution, cancel context.CancelCauseFunc) {
	for delay.Wait(ctx, heartbeatInterval) == nil {
		isCancelRequested, err := postgres.QueryOne(ctx, s.Pool, pgx.RowTo[bool], `
			UPDATE tool_runs SET heartbeat_at = now(), completed_count = $2, total_count = $3
			WHERE id = $1 AND status = 'running' RETURNING is_cancel_requested`,
			run.ID, run.completedCount.Load(), run.totalCount.Load())
		if isCancelRequested || errors.Is(err, pgx.ErrNoRows) {
			cancel(errCancelled)
		} else if err != nil && ctx.Err() == nil {
			slog.Warn("tool run heartbeat not saved", "runId", run.ID, "error", err)
		}
	}
}

// buildEnding returns the fields that end a run, and its price before the reservation caps it.
func buildEnding(run *execution, result output, runErr error) (api.ToolRun, credit.Charge) {
	ending := api.ToolRun{ID: run.ID, Status: api.ToolRunStatusDone, OutputText: result.text, Quotes: result.quotes}
	ending.Progress = api.ToolProgress{CompletedCount: int(run.completedCount.Load()), TotalCount: int(run.totalCount.Load())}
	switch {
	case runErr == nil:
		ending.Progress.CompletedCount = ending.Progress.TotalCount
	case errors.Is(runErr, errCancelled):
		ending.Status = api.ToolRunStatusCancelled
	default:
		failure := apperror.From(runErr)
		ending = api.ToolRun{ID: run.ID, Status: api.ToolRunStatusFailed, ErrorCode: failure.Code}
		if failure.Code == api.ErrorCodeProviderRefusal {
			ending.RefusalReason = failure.Message
		}
		return ending, credit.Charge{}
	}
	charge := credit.Charge{Feature: api.LedgerFeature(run.Operation), ModelName: run.model.DisplayName}
	if tokenCount := int(run.billedTokens.Load()); tokenCount > 0 {
		charge.Credits = completion.CalculateCost(run.model, tokenCount)
	}
	return ending, charge
}

// endRun writes ending and its charge. It changes nothing if the run has already ended.
// A run without a completed chunk drops its input, because the Library does not list it for deletion.
func (s *Service) endRun(ctx context.Context, userID uuid.UUID, ending api.ToolRun, charge credit.Charge) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		wallet, err := s.Credits.LockWallet(ctx, tx, userID)
		if err != nil {
			return err
		}
		chargedCredits, err := wallet.Settle(ctx, ending.ID, charge)
		if err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `
			UPDATE tool_runs
			SET status = $2, output_text = $3, quotes = $4, error_code = $5, refusal_reason = $6,
			    completed_count = $7, total_count = $8, credits_charged = $9,
			    input_text = CASE WHEN $7 = 0 THEN '' ELSE input_text END
			WHERE id = $1 AND status = 'running'`,
			ending.ID, ending.Status, ending.OutputText, append([]api.Quote{}, ending.Quotes...), ending.ErrorCode,
			ending.RefusalReason, ending.Progress.CompletedCount, ending.Progress.TotalCount, chargedCredits)
		if err != nil {
			return fmt.Errorf("update tool run: %w", err)
		}
		return nil
	})
}

// FailAbandonedRuns fails every run whose process stopped sending heartbeats, free of charge.
func (s *Service) FailAbandonedRuns(ctx context.Context) error {
	type abandonedRun struct{ ID, UserID uuid.UUID }
	runs, err := postgres.QueryAll(ctx, s.Pool, pgx.RowToStructByName[abandonedRun], `
		SELECT id, user_id FROM tool_runs WHERE status = 'running' AND heartbeat_at < now() - $1::interval`, heartbeatTimeout)
	if err != nil {
		return fmt.Errorf("list abandoned tool runs: %w", err)
	}
	for _, run := range runs {
		err = errors.Join(err, s.failAbandonedRun(ctx, run.UserID, run.ID))
	}
	return err
}

func (s *Service) failAbandonedRun(ctx context.Context, userID, id uuid.UUID) error {
	return s.endRun(ctx, userID, api.ToolRun{ID: id, Status: api.ToolRunStatusFailed, ErrorCode: api.ErrorCodeUnavailable}, credit.Charge{})
}

package texttool

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/sse"
)

const (
	pollInterval = 200 * time.Millisecond
	// cancelTimeout allows the executing process many heartbeats to notice a cancel request.
	cancelTimeout = 10 * time.Second
)

// FollowRun emits every event of a run but `error`, which the caller makes from the returned error.
func (s *Service) FollowRun(ctx context.Context, userID, id uuid.UUID, emit sse.EmitFunc) error {
	run, err := s.GetRun(ctx, userID, id)
	if err != nil {
		return err
	}
	if err := emit("start", api.ToolStartEvent{ID: id, ToolRun: run}); err != nil {
		return err
	}
	run, err = s.waitForEnding(ctx, userID, id, func(progress api.ToolProgress) error { return emit("progress", progress) })
	if err != nil {
		return err
	}
	if run.ErrorCode == api.ErrorCodeProviderRefusal {
		return apperror.New(run.ErrorCode, "%s", run.RefusalReason)
	}
	if run.Status == api.ToolRunStatusFailed {
		return apperror.New(run.ErrorCode, "tool run %s of model %q failed", id, run.ModelID)
	}
	balance, err := s.Credits.GetBalance(ctx, userID)
	if err != nil {
		return err
	}
	return emit("done", api.ToolDoneEvent{ToolRun: run, CreditBalance: balance})
}

// CancelRun ends a run, keeping and charging its completed chunks, and returns it once that is stored.
// It does nothing to a run that has already ended.
func (s *Service) CancelRun(ctx context.Context, userID, id uuid.UUID) (api.ToolRun, error) {
	result, err := s.Pool.Exec(ctx, `UPDATE tool_runs SET is_cancel_requested = true WHERE id = $1 AND user_id = $2 AND status = 'running'`, id, userID)
	if err != nil {
		return api.ToolRun{}, fmt.Errorf("request cancel: %w", err)
	}
	if active := s.findActiveRun(id); result.RowsAffected() > 0 && active.cancel != nil {
		active.cancel(errCancelled)
	}
	waitCtx, cancel := context.WithTimeout(ctx, cancelTimeout)
	defer cancel()
	run, err := s.waitForEnding(waitCtx, userID, id, func(api.ToolProgress) error { return nil })
	if !errors.Is(err, context.DeadlineExceeded) || run.Status != api.ToolRunStatusRunning {
		return run, err
	}
	if err := s.failAbandonedRun(ctx, userID, id); err != nil {
		return api.ToolRun{}, err
	}
	return s.GetRun(ctx, userID, id)
}

// waitForEnding polls a run until it has ended, and passes each change of progress to onProgress.
// With an error it returns the last state that it read.
func (s *Service) waitForEnding(ctx context.Context, userID, id uuid.UUID, onProgress func(api.ToolProgress) error) (api.ToolRun, error) {
	var previous api.ToolRun
	for {
		active := s.findActiveRun(id)
		run, err := s.GetRun(ctx, userID, id)
		if err != nil {
			return previous, err
		}
		if run.Progress != previous.Progress && run.Status != api.ToolRunStatusFailed {
			if err := onProgress(run.Progress); err != nil {
				return run, err
			}
		}
		if run.Status != api.ToolRunStatusRunning {
			return run, nil
		}
		previous = run
		select {
		case <-time.After(pollInterval):
		case <-active.finished:
		case <-ctx.Done():
			return run, ctx.Err()
		}
	}
}

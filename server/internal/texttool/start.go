package texttool

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/postgres"
	"medley/server/internal/sse"
)

const admissionTimeout = 15 * time.Second

// RunTool starts the run of request, unless its id already exists, and streams it to emit.
func (s *Service) RunTool(ctx context.Context, userID uuid.UUID, request api.ToolRequest, emit sse.EmitFunc) error {
	if err := checkRequiredFields(request); err != nil {
		return err
	}
	planned, err := s.createPlan(ctx, userID, request)
	if err != nil {
		return err
	}
	// A disconnect during the commit must not leave a stored run that nothing executes.
	txCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), admissionTimeout)
	defer cancel()
	isNew, err := postgres.Transact(txCtx, s.Pool, func(tx pgx.Tx) (bool, error) { return s.admitRun(txCtx, tx, userID, planned) })
	if err != nil {
		return err
	}
	if isNew {
		s.startRun(userID, newExecution(planned, s.Completions))
	}
	return s.FollowRun(ctx, userID, request.ID, emit)
}

func checkRequiredFields(request api.ToolRequest) error {
	switch {
	case request.ID == uuid.Nil:
		return apperror.NewInvalidRequest("id is required")
	case request.Operation == api.ToolOperationTranslate && strings.TrimSpace(request.TargetLanguage) == "":
		return apperror.NewInvalidRequest("targetLanguage is required by operation translate")
	case request.Operation == api.ToolOperationFind && strings.TrimSpace(request.Query) == "":
		return apperror.NewInvalidRequest("query is required by operation find")
	default:
		return nil
	}
}

// admitRun reserves the estimate and stores the run. isNew is false for a repeated request.
func (s *Service) admitRun(ctx context.Context, tx pgx.Tx, userID uuid.UUID, planned plan) (isNew bool, err error) {
	wallet, err := s.Credits.LockWallet(ctx, tx, userID)
	if err != nil {
		return false, err
	}
	ownerID, err := postgres.QueryOne(ctx, tx, pgx.RowTo[uuid.UUID], `SELECT user_id FROM tool_runs WHERE id = $1`, planned.ID)
	switch {
	case err == nil && ownerID == userID:
		return false, nil
	case err == nil:
		return false, apperror.New(api.ErrorCodeConflict, "id %s is already in use", planned.ID)
	case !errors.Is(err, pgx.ErrNoRows):
		return false, fmt.Errorf("read owner of tool run: %w", err)
	}

	if err := planned.model.CheckPlan(wallet.Plan); err != nil {
		return false, err
	}
	if err := wallet.Reserve(ctx, planned.ID, planned.estimateCost()); err != nil {
		return false, err
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO tool_runs (id, user_id, operation, model_id, input_text, source_file_name, source_format,
		                       style, age_level, word_limit, target_language, query, total_count, status)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, 'running')`,
		planned.ID, userID, planned.Operation, planned.model.ID, planned.source.Text, planned.source.FileName, planned.source.Format,
		planned.Style, planned.AgeLevel, planned.WordLimit, planned.TargetLanguage, planned.Query, planned.countCalls())
	if err != nil {
		return false, fmt.Errorf("insert tool run: %w", err)
	}
	return true, nil
}

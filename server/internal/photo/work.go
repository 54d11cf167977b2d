package photo

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/catalog"
	"medley/server/internal/completion"
	"medley/server/internal/credit"
	"medley/server/internal/delay"
	"medley/server/internal/postgres"
)

const (
	workTimeout        = 5 * time.Minute
	leaseRenewInterval = credit.LeaseDuration / 6
	pollInterval       = 250 * time.Millisecond
)

// Work is a paid use of the vision model whose result is stored under ID.
type Work struct {
	ID      uuid.UUID
	UserID  uuid.UUID
	Feature api.LedgerFeature
	// EstimateCost returns the credits to reserve.
	EstimateCost func(catalog.Model) int
	// IsStored reports whether the result has been stored.
	IsStored func(context.Context, pgx.Tx) (isStored bool, err error)
	// CallModel computes the result and returns the tokens used.
	CallModel func(context.Context, catalog.Model) (tokenCount int, err error)
	// StoreResult runs in the transaction that charges.
	StoreResult func(ctx context.Context, tx pgx.Tx, chargedCredits int) error
}

// RunWork returns once the result of work is stored and charged, by this request or an earlier
// one. A disconnect does not stop it, and a failure is free.
func (s *Service) RunWork(ctx context.Context, work Work) error {
	model, err := s.GetVisionModel()
	if err != nil {
		return err
	}
	workCtx, cancelWork := context.WithTimeoutCause(context.WithoutCancel(ctx), workTimeout,
		apperror.New(api.ErrorCodeProviderTimeout, "model %q timed out", model.ID))
	defer cancelWork()

	isStored, err := s.reserveCredits(workCtx, work, model)
	// A conflict means that an earlier request with this ID is still running.
	for apperror.From(err).Code == api.ErrorCodeConflict && delay.Wait(ctx, pollInterval) == nil {
		isStored, err = s.reserveCredits(workCtx, work, model)
	}
	if err != nil || isStored {
		return err
	}

	go s.renewLease(workCtx, work.ID)
	tokenCount, err := work.CallModel(workCtx, model)
	if err == nil {
		err = postgres.StoreWithRetry(work.ID, func(ctx context.Context) error { return s.storeAndCharge(ctx, work, model, tokenCount) })
	}
	if err != nil {
		return errors.Join(err, postgres.StoreWithRetry(work.ID, func(ctx context.Context) error { return s.releaseCredits(ctx, work) }))
	}
	return nil
}

// renewLease keeps the reservation of workID until ctx ends.
func (s *Service) renewLease(ctx context.Context, workID uuid.UUID) {
	for delay.Wait(ctx, leaseRenewInterval) == nil {
		if err := s.Credits.RenewLease(ctx, s.Pool, workID); err != nil && ctx.Err() == nil {
			slog.Warn("reservation lease not renewed", "workId", workID, "error", err)
		}
	}
}

func (s *Service) reserveCredits(ctx context.Context, work Work, model catalog.Model) (isStored bool, err error) {
	return postgres.Transact(ctx, s.Pool, func(tx pgx.Tx) (bool, error) {
		wallet, err := s.Credits.LockWallet(ctx, tx, work.UserID)
		if err != nil {
			return false, err
		}
		if isStored, err := work.IsStored(ctx, tx); err != nil || isStored {
			return isStored, err
		}
		if err := model.CheckPlan(wallet.Plan); err != nil {
			return false, err
		}
		if err := wallet.Reserve(ctx, work.ID, work.EstimateCost(model)); err != nil {
			return false, err
		}
		return false, s.Credits.RenewLease(ctx, tx, work.ID)
	})
}

// storeAndCharge charges nothing if the result is already stored.
func (s *Service) storeAndCharge(ctx context.Context, work Work, model catalog.Model, tokenCount int) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		wallet, err := s.Credits.LockWallet(ctx, tx, work.UserID)
		if err != nil {
			return err
		}
		isStored, err := work.IsStored(ctx, tx)
		if err != nil {
			return err
		}
		if isStored {
			return wallet.Release(ctx, work.ID)
		}
		charge := credit.Charge{Credits: completion.CalculateCost(model, tokenCount), Feature: work.Feature, ModelName: model.DisplayName}
		chargedCredits, err := wallet.Settle(ctx, work.ID, charge)
		if err != nil {
			return err
		}
		return work.StoreResult(ctx, tx, chargedCredits)
	})
}

func (s *Service) releaseCredits(ctx context.Context, work Work) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		wallet, err := s.Credits.LockWallet(ctx, tx, work.UserID)
		if err != nil {
			return err
		}
		return wallet.Release(ctx, work.ID)
	})
}

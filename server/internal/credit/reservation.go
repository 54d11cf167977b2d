package credit

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/postgres"
)

const (
	// reservationLifetime exceeds the longest model call or tool run.
	reservationLifetime = 30 * time.Minute
	// LeaseDuration is how long a reservation outlives the last call of RenewLease.
	LeaseDuration = 30 * time.Second
)

// Charge describes the work that a reservation pays for.
type Charge struct {
	Credits   int
	Feature   api.LedgerFeature
	ModelName string
}

// GetAvailable returns the balance that no running work has reserved.
func (w *Wallet) GetAvailable() int {
	return w.Balance - w.reservedCredits
}

// CheckAvailable returns insufficient_credits or credits_reserved unless amount is available.
func (w *Wallet) CheckAvailable(amount int) error {
	if amount > w.Balance {
		return apperror.New(api.ErrorCodeInsufficientCredits, "request needs %d credits, creditBalance is %d", amount, w.Balance)
	}
	if amount > w.GetAvailable() {
		return apperror.New(api.ErrorCodeCreditsReserved,
			"request needs %d credits, running work has reserved %d of %d", amount, w.reservedCredits, w.Balance)
	}
	return nil
}

// Reserve holds amount for the work with workID. It changes neither the balance nor the ledger.
// After an error the caller must roll back the transaction.
func (w *Wallet) Reserve(ctx context.Context, workID uuid.UUID, amount int) error {
	// The insert comes first, so that repeated work is a conflict even when it has reserved the whole balance.
	_, err := w.tx.Exec(ctx, `INSERT INTO credit_reservations (id, user_id, amount, expires_at) VALUES ($1, $2, $3, $4)`,
		workID, w.UserID, amount, w.now.Add(reservationLifetime))
	if postgres.HasCode(err, postgres.UniqueViolation) {
		return apperror.New(api.ErrorCodeConflict, "work with id %s is already running", workID)
	}
	if err != nil {
		return fmt.Errorf("reserve %d credits: %w", amount, err)
	}
	if err := w.CheckAvailable(amount); err != nil {
		return err
	}
	w.reservedCredits += amount
	return nil
}

// RenewLease makes the reservation of workID expire after LeaseDuration. It is the heartbeat of
// work that has no row of its own while it runs.
func (s *Service) RenewLease(ctx context.Context, db postgres.Querier, workID uuid.UUID) error {
	if _, err := db.Exec(ctx, `UPDATE credit_reservations SET expires_at = $2 WHERE id = $1`, workID, s.now().Add(LeaseDuration)); err != nil {
		return fmt.Errorf("renew reservation: %w", err)
	}
	return nil
}

// Settle ends the reservation of workID and debits charge.Credits, at most the reserved amount.
// It returns the credits debited: zero if the reservation has already ended.
func (w *Wallet) Settle(ctx context.Context, workID uuid.UUID, charge Charge) (int, error) {
	var reservedCredits int
	err := w.tx.QueryRow(ctx, `DELETE FROM credit_reservations WHERE id = $1 AND user_id = $2 RETURNING amount`,
		workID, w.UserID).Scan(&reservedCredits)
	if errors.Is(err, pgx.ErrNoRows) {
		return 0, nil
	}
	if err != nil {
		return 0, fmt.Errorf("delete reservation: %w", err)
	}
	w.reservedCredits -= reservedCredits
	chargedCredits := min(charge.Credits, reservedCredits)
	return chargedCredits, w.Apply(ctx, Entry{
		Delta:   -chargedCredits,
		Reason:  api.LedgerReasonUsage,
		RefID:   workID.String(),
		Feature: charge.Feature,
		Detail:  charge.ModelName,
	})
}

// Release ends the reservation of workID without a charge.
func (w *Wallet) Release(ctx context.Context, workID uuid.UUID) error {
	_, err := w.Settle(ctx, workID, Charge{})
	return err
}

// ReleaseExpiredReservations frees credits that a crashed process left reserved.
func (s *Service) ReleaseExpiredReservations(ctx context.Context) error {
	if _, err := s.pool.Exec(ctx, `DELETE FROM credit_reservations WHERE expires_at < $1`, s.now()); err != nil {
		return fmt.Errorf("delete expired reservations: %w", err)
	}
	return nil
}

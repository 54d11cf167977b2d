// Package credit is the only writer of balances, reservations and the ledger.
//
// Every change goes through a Wallet, which holds the user's row lock until its transaction ends.
// Lock the wallet before any other row, so that all transactions take locks in the same order.
package credit

import (
	"context"
	"errors"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/metrics"
)

// Grants of the free plan.
const (
	SignupCredits   = 50
	DailyCredits    = 10
	MaxDailyBalance = 50
)

const oneDay = 24 * time.Hour

// Service locks wallets and reads the ledger.
type Service struct {
	pool *pgxpool.Pool
	now  func() time.Time
}

// NewService returns a Service that reads the time from now.
func NewService(pool *pgxpool.Pool, now func() time.Time) *Service {
	return &Service{pool: pool, now: now}
}

// Wallet is one user's locked credit state. It is valid until its transaction ends.
type Wallet struct {
	UserID  uuid.UUID
	Balance int
	// Plan is that of the best active subscription, or free.
	Plan api.Plan

	reservedCredits int
	tx              pgx.Tx
	now             time.Time
}

// Entry is a change of balance.
type Entry struct {
	Delta   int
	Reason  api.LedgerReason
	RefID   string
	Feature api.LedgerFeature
	Detail  string
}

// LockWallet locks the user's row in tx, ends an expired plan and applies any daily grant that is due.
func (s *Service) LockWallet(ctx context.Context, tx pgx.Tx, userID uuid.UUID) (*Wallet, error) {
	wallet := &Wallet{UserID: userID, tx: tx, now: s.now()}
	var lastGrantDate time.Time
	var subscriptionExpiresAt *time.Time

	// The sum is a second statement because its snapshot must be taken after the lock is granted.
	var batch pgx.Batch
	batch.Queue(`
		SELECT credit_balance, plan, subscription_expires_at, last_grant_date
		FROM users WHERE id = $1 FOR NO KEY UPDATE`, userID,
	).QueryRow(func(row pgx.Row) error {
		return row.Scan(&wallet.Balance, &wallet.Plan, &subscriptionExpiresAt, &lastGrantDate)
	})
	batch.Queue(`SELECT coalesce(sum(amount), 0) FROM credit_reservations WHERE user_id = $1`, userID).
		QueryRow(func(row pgx.Row) error { return row.Scan(&wallet.reservedCredits) })
	err := tx.SendBatch(ctx, &batch).Close()
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, apperror.New(api.ErrorCodeUnauthorized, "user %s does not exist", userID)
	}
	if err != nil {
		return nil, fmt.Errorf("lock wallet: %w", err)
	}

	if wallet.Plan != api.PlanFree {
		if subscriptionExpiresAt.After(wallet.now) {
			return wallet, nil
		}
		// The user may hold another subscription. The second call finds an active plan or the free one.
		if err := RefreshPlans(ctx, tx, wallet.now, userID); err != nil {
			return nil, err
		}
		return s.LockWallet(ctx, tx, userID)
	}
	if subscriptionExpiresAt != nil {
		// Days that a subscription covered earn no daily grant.
		if expiryDate := subscriptionExpiresAt.Truncate(oneDay); expiryDate.After(lastGrantDate) {
			lastGrantDate = expiryDate
		}
	}
	return wallet, wallet.applyDailyGrant(ctx, lastGrantDate)
}

func (w *Wallet) applyDailyGrant(ctx context.Context, lastGrantDate time.Time) error {
	today := w.now.UTC().Truncate(oneDay)
	dayCount := int(today.Sub(lastGrantDate) / oneDay)
	if dayCount <= 0 {
		return nil
	}
	// Credits in unfinished jobs count towards the cap, because a refund returns them.
	var jobCredits int
	err := w.tx.QueryRow(ctx, `
		UPDATE users SET last_grant_date = $2 WHERE id = $1
		RETURNING (SELECT coalesce(sum(credits_reserved), 0) FROM media_jobs
		           WHERE user_id = $1 AND status IN ('queued', 'running'))`,
		w.UserID, today).Scan(&jobCredits)
	if err != nil {
		return fmt.Errorf("update last_grant_date: %w", err)
	}
	grant := min(dayCount*DailyCredits, MaxDailyBalance-w.Balance-jobCredits)
	return w.Apply(ctx, Entry{Delta: max(grant, 0), Reason: api.LedgerReasonDailyGrant})
}

// Apply changes the balance and writes the ledger row. A zero Delta writes nothing.
// Before a debit that has no reservation, call CheckAvailable.
func (w *Wallet) Apply(ctx context.Context, entry Entry) error {
	if entry.Delta == 0 {
		return nil
	}
	err := w.tx.QueryRow(ctx, `
		WITH entry AS (
			INSERT INTO credit_ledger (user_id, delta, reason, ref_id, feature, detail, created_at)
			VALUES ($1, $2, $3, $4, $5, $6, $7)
		)
		UPDATE users SET credit_balance = credit_balance + $2 WHERE id = $1 RETURNING credit_balance`,
		w.UserID, entry.Delta, entry.Reason, entry.RefID, entry.Feature, entry.Detail, w.now).Scan(&w.Balance)
	if err != nil {
		return fmt.Errorf("apply %s entry of %d credits: %w", entry.Reason, entry.Delta, err)
	}
	metrics.Credits.WithLabelValues(string(entry.Reason)).Add(math.Abs(float64(entry.Delta)))
	return nil
}

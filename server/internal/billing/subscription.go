package billing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"medley/server/internal/credit"
	"medley/server/internal/postgres"
)

// subscriptionClaim is a user's request to redeem the receipt of one subscription period.
type subscriptionClaim struct {
	receipt   receipt
	userID    uuid.UUID
	isBuyer   bool
	isRestore bool
}

// subscription is zero if no user holds it.
type subscription struct {
	UserID       uuid.UUID
	PeriodEndsAt time.Time
}

func (s *Service) redeemSubscription(ctx context.Context, tx pgx.Tx, claim subscriptionClaim) error {
	receipt, now := claim.receipt, s.now()
	current, err := lockSubscription(ctx, tx, receipt.SubscriptionID, claim.userID)
	if err != nil {
		return err
	}
	isHolder := current.UserID == claim.userID
	isActiveRestore := claim.isRestore && receipt.PeriodEndsAt.After(now)
	if !claim.isBuyer && !isHolder && !isActiveRestore {
		return errForeignReceipt
	}

	// A restored subscription's receipts keep naming its first buyer, and its holder gets the later periods.
	isLaterPeriod := receipt.PeriodEndsAt.After(current.PeriodEndsAt)
	isGranted := false
	if claim.isBuyer || (isHolder && isLaterPeriod) {
		if isGranted, err = s.grantCredits(ctx, tx, claim.userID, receipt); err != nil {
			return err
		}
	}
	if !isActiveRestore && (!isGranted || !isLaterPeriod) {
		return nil
	}

	// Receipts can arrive out of order, so the one with the latest period end decides the plan.
	_, err = tx.Exec(ctx, `
		INSERT INTO subscriptions AS stored (id, user_id, plan, period_ends_at) VALUES ($1, $2, $3, $4)
		ON CONFLICT (id) DO UPDATE
		SET user_id = $2,
		    plan = CASE WHEN $4 > stored.period_ends_at THEN $3 ELSE stored.plan END,
		    period_ends_at = greatest($4, stored.period_ends_at)`,
		receipt.SubscriptionID, claim.userID, receipt.product.Plan, receipt.PeriodEndsAt)
	if err != nil {
		return fmt.Errorf("store subscription: %w", err)
	}
	return credit.RefreshPlans(ctx, tx, now, claim.userID, current.UserID)
}

// lockSubscription serializes the claims of subscriptionID, and locks the rows of its holder and of
// userID in the order of their ids.
func lockSubscription(ctx context.Context, tx pgx.Tx, subscriptionID string, userID uuid.UUID) (subscription, error) {
	var batch pgx.Batch
	batch.Queue(`SELECT pg_advisory_xact_lock(hashtextextended('subscription ' || $1, 0))`, subscriptionID)
	batch.Queue(`
		SELECT FROM users WHERE id IN ($2, (SELECT user_id FROM subscriptions WHERE id = $1))
		ORDER BY id FOR NO KEY UPDATE`, subscriptionID, userID)
	if err := tx.SendBatch(ctx, &batch).Close(); err != nil {
		return subscription{}, fmt.Errorf("lock subscription: %w", err)
	}
	current, err := postgres.QueryOne(ctx, tx, pgx.RowToStructByName[subscription],
		`SELECT user_id, period_ends_at FROM subscriptions WHERE id = $1`, subscriptionID)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return subscription{}, fmt.Errorf("read subscription: %w", err)
	}
	return current, nil
}

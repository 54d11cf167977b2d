package credit

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// RefreshPlans gives each user the plan of its best subscription that is active at now. Without one
// the plan is free, and subscription_expires_at is when the last paid plan ended.
func RefreshPlans(ctx context.Context, tx pgx.Tx, now time.Time, userIDs ...uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		UPDATE users
		SET plan = coalesce(best.plan, 'free'),
		    subscription_expires_at = CASE
		        WHEN best.plan IS NOT NULL THEN best.period_ends_at
		        WHEN subscription_expires_at > $2 THEN $2
		        ELSE greatest(subscription_expires_at, (SELECT max(period_ends_at) FROM subscriptions WHERE user_id = target.id))
		    END
		FROM unnest($1::uuid[]) AS target (id)
		LEFT JOIN LATERAL (
			SELECT plan, period_ends_at FROM subscriptions WHERE user_id = target.id AND period_ends_at > $2
			ORDER BY plan = 'pro' DESC, period_ends_at DESC LIMIT 1
		) AS best ON true
		WHERE users.id = target.id`, userIDs, now)
	if err != nil {
		return fmt.Errorf("refresh plans: %w", err)
	}
	return nil
}

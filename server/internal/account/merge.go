package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/credit"
	"medley/server/internal/postgres"
)

// mergeGuest moves the guest's content, purchases and paid credits to userID, and deletes the guest.
func (s *Service) mergeGuest(ctx context.Context, tx pgx.Tx, guestID, userID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `SELECT FROM users WHERE id IN ($1, $2) ORDER BY id FOR NO KEY UPDATE`, guestID, userID); err != nil {
		return fmt.Errorf("lock merging users: %w", err)
	}
	if err := lockGuest(ctx, tx, guestID); err != nil {
		return err
	}
	isBusy, err := hasRunningWork(ctx, tx, guestID)
	if err != nil {
		return err
	}
	if isBusy {
		return apperror.New(api.ErrorCodeConflict, "guest %s has running work; repeat the request when it has ended", guestID)
	}
	if err := s.movePaidCredits(ctx, tx, guestID, userID); err != nil {
		return err
	}

	var batch pgx.Batch
	for _, table := range userTables {
		if table.isMerged {
			batch.Queue(`UPDATE `+table.name+` SET user_id = $2 WHERE user_id = $1`, guestID, userID)
		}
	}
	batch.Queue(`INSERT INTO merged_guests (guest_id, user_id) VALUES ($1, $2)`, guestID, userID)
	batch.Queue(`DELETE FROM users WHERE id = $1`, guestID)
	if err := tx.SendBatch(ctx, &batch).Close(); err != nil {
		return fmt.Errorf("move guest rows: %w", err)
	}
	return credit.RefreshPlans(ctx, tx, s.Now(), userID)
}

// movePaidCredits leaves free credits behind, so that new guests cannot be used to collect sign-up grants.
func (s *Service) movePaidCredits(ctx context.Context, tx pgx.Tx, guestID, userID uuid.UUID) error {
	paidCredits, err := postgres.QueryOne(ctx, tx, pgx.RowTo[int], `
		SELECT least(credit_balance, (SELECT coalesce(sum(credits), 0) FROM purchases WHERE user_id = $1))
		FROM users WHERE id = $1`, guestID)
	if err != nil {
		return fmt.Errorf("count paid credits: %w", err)
	}
	wallet, err := s.Credits.LockWallet(ctx, tx, userID)
	if err != nil {
		return err
	}
	return wallet.Apply(ctx, credit.Entry{Delta: paidCredits, Reason: api.LedgerReasonMerge, RefID: guestID.String()})
}

// hasRunningWork reports whether a reply, tool run or media job will still charge, refund or store a
// file for userID. The caller holds the user's row lock, which keeps new work from starting.
func hasRunningWork(ctx context.Context, tx pgx.Tx, userID uuid.UUID) (bool, error) {
	isBusy, err := postgres.QueryOne(ctx, tx, pgx.RowTo[bool], `
		SELECT EXISTS (SELECT FROM credit_reservations WHERE user_id = $1)
		    OR EXISTS (SELECT FROM media_jobs WHERE user_id = $1 AND status IN ('queued', 'running'))`, userID)
	if err != nil {
		return false, fmt.Errorf("find running work: %w", err)
	}
	return isBusy, nil
}

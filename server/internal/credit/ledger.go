package credit

import (
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/cursor"
	"medley/server/internal/postgres"
)

const ledgerPageSize = 50

type ledgerRow struct {
	api.CreditLedger
	Position int64
}

// GetBalance returns the user's stored balance. It takes no lock and applies no daily grant.
func (s *Service) GetBalance(ctx context.Context, userID uuid.UUID) (int, error) {
	balance, err := postgres.QueryOne(ctx, s.pool, pgx.RowTo[int], `SELECT credit_balance FROM users WHERE id = $1`, userID)
	if err != nil {
		return 0, fmt.Errorf("read balance: %w", err)
	}
	return balance, nil
}

// ListEntries returns one page of the user's ledger, newest first.
func (s *Service) ListEntries(ctx context.Context, userID uuid.UUID, pageCursor string) (api.LedgerPage, error) {
	beforePosition, err := cursor.Decode[int64](pageCursor, math.MaxInt64)
	if err != nil {
		return api.LedgerPage{}, err
	}
	rows, err := postgres.QueryAll(ctx, s.pool, pgx.RowToStructByName[ledgerRow], `
		SELECT id, user_id, delta, reason, ref_id, feature, detail, created_at, position
		FROM credit_ledger WHERE user_id = $1 AND position < $2
		ORDER BY position DESC LIMIT $3`, userID, beforePosition, ledgerPageSize+1)
	if err != nil {
		return api.LedgerPage{}, fmt.Errorf("list ledger entries: %w", err)
	}
	rows, nextCursor := cursor.CutPage(rows, ledgerPageSize, func(row ledgerRow) int64 { return row.Position })
	entries := make([]api.CreditLedger, len(rows))
	for index, row := range rows {
		entries[index] = row.CreditLedger
	}
	return api.LedgerPage{Items: entries, NextCursor: nextCursor}, nil
}

package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/postgres"
)

// ExportAccount returns every row of the user from one snapshot, with a signed URL for each file.
func (s *Service) ExportAccount(ctx context.Context, userID uuid.UUID) (api.AccountExport, error) {
	export := api.AccountExport{ExportedAt: s.Now().UTC(), Tables: map[string][]map[string]any{}}
	snapshot := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	err := pgx.BeginTxFunc(ctx, s.Pool, snapshot, func(tx pgx.Tx) error {
		for _, table := range userTables {
			rows, err := s.exportTable(ctx, tx, table, userID)
			if err != nil {
				return err
			}
			export.Tables[table.name] = rows
		}
		return nil
	})
	return export, err
}

func (s *Service) exportTable(ctx context.Context, tx pgx.Tx, table userTable, userID uuid.UUID) ([]map[string]any, error) {
	rows, err := postgres.QueryAll(ctx, tx, pgx.RowTo[map[string]any], `
		SELECT content FROM (SELECT to_jsonb(record) FROM `+table.name+` AS record WHERE `+table.ownerCondition+`) AS records (content)
		ORDER BY (content->>'created_at')::timestamptz`, userID)
	if err != nil {
		return nil, fmt.Errorf("export %s: %w", table.name, err)
	}
	for _, row := range rows {
		for _, column := range table.fileColumns {
			if objectKey, ok := row[column].(string); ok {
				row[column] = s.URLs.SignURL(objectKey)
			}
		}
	}
	return rows, nil
}

package upload

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"medley/server/internal/postgres"
)

// unusedLifetime is how long an unsent draft can keep its attachment.
const unusedLifetime = 7 * 24 * time.Hour

// DeleteUnusedUploads deletes the uploads older than unusedLifetime that no row references.
// It reads the foreign keys from the schema, so that a new table cannot lose its uploads.
func (s *Service) DeleteUnusedUploads(ctx context.Context) error {
	conditions, err := postgres.QueryAll(ctx, s.pool, pgx.RowTo[string], `
		SELECT format('NOT EXISTS (SELECT FROM %s r WHERE r.%I = u.id)', conrelid::regclass, attname)
		FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
		WHERE contype = 'f' AND confrelid = 'uploads'::regclass`)
	if err != nil {
		return fmt.Errorf("list foreign keys to uploads: %w", err)
	}
	// SKIP LOCKED spares an upload that an uncommitted row references.
	_, err = s.pool.Exec(ctx, `
		DELETE FROM uploads WHERE id IN (
			SELECT id FROM uploads u WHERE created_at < now() - $1::interval AND `+strings.Join(conditions, " AND ")+`
			FOR UPDATE SKIP LOCKED)`, unusedLifetime)
	if err != nil {
		return fmt.Errorf("delete unused uploads: %w", err)
	}
	return nil
}

package app

import (
	"context"
	"fmt"
	"io/fs"

	"github.com/golang-migrate/migrate/v4/source"
	"github.com/jackc/pgx/v5"

	"medley/server/internal/postgres"
	"medley/server/migrations"
)

// checkSchema fails unless the database has every migration of this binary. It accepts a newer
// schema, on which the previous binary runs during an upgrade.
func (a *App) checkSchema(ctx context.Context) error {
	fileNames, err := fs.Glob(migrations.Files, "*.up.sql")
	if err != nil {
		return fmt.Errorf("list migrations: %w", err)
	}
	newestMigration, err := source.Parse(fileNames[len(fileNames)-1])
	if err != nil {
		return fmt.Errorf("parse name of migration: %w", err)
	}
	version, err := postgres.QueryOne(ctx, a.Pool, pgx.RowTo[uint], `SELECT version FROM schema_migrations`)
	if err != nil {
		return fmt.Errorf("read schema version, which `medley migrate` sets: %w", err)
	}
	if version < newestMigration.Version {
		return fmt.Errorf("schema has version %d, expected %d: run `medley migrate`", version, newestMigration.Version)
	}
	return nil
}

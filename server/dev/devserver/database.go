package devserver

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"medley/server/internal/postgres"
)

// CreateMissingDatabase creates the database that databaseURL names unless it exists.
func CreateMissingDatabase(ctx context.Context, databaseURL string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	connection, err := pgx.ConnectConfig(ctx, config)
	if err == nil {
		return connection.Close(ctx)
	}
	if !postgres.HasCode(err, postgres.InvalidCatalogName) {
		return err
	}
	return ExecOnServer(ctx, databaseURL, "CREATE DATABASE "+pgx.Identifier{config.Database}.Sanitize())
}

// ExecOnServer runs sql in the maintenance database of the server at databaseURL.
func ExecOnServer(ctx context.Context, databaseURL, sql string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, sql); err != nil {
		return fmt.Errorf("%s: %w", sql, err)
	}
	return nil
}

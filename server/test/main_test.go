// Package test checks the server through its HTTP API, on real PostgreSQL and the dev stand-ins.
package test

import (
	"cmp"
	"context"
	"crypto/rand"
	"log"
	"log/slog"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"medley/server/dev/devserver"
	"medley/server/internal/document/extract"
	"medley/server/internal/postgres"
)

// testDatabaseURL names a database that exists only for this run. Each test has its own schema in it.
var testDatabaseURL url.URL

func TestMain(m *testing.M) {
	extract.ServeIfPDFProcess()
	slog.SetLogLoggerLevel(slog.LevelError)
	ctx := context.Background()
	serverURL := cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///medley")
	parsedURL, err := url.Parse(serverURL)
	if err != nil {
		log.Fatal("DATABASE_URL must be a postgres:// URL")
	}
	databaseName := createIdentifier("medley_test")
	if err := devserver.ExecOnServer(ctx, serverURL, "CREATE DATABASE "+databaseName); err != nil {
		log.Fatalf("cannot use PostgreSQL at DATABASE_URL: %v", err)
	}
	testDatabaseURL = *parsedURL
	testDatabaseURL.Path = "/" + databaseName

	m.Run()

	if err := devserver.ExecOnServer(ctx, serverURL, "DROP DATABASE "+databaseName+" WITH (FORCE)"); err != nil {
		log.Fatal(err)
	}
}

// createSchemaURL returns a database URL whose search_path is a new, migrated schema.
func createSchemaURL(t testing.TB) string {
	schemaName := createIdentifier("test")
	schemaURL := testDatabaseURL
	query := schemaURL.Query()
	query.Set("search_path", schemaName)
	query.Set("synchronous_commit", "off")
	query.Set("pool_max_conns", "4")
	schemaURL.RawQuery = query.Encode()

	pool, err := postgres.Open(t.Context(), schemaURL.String())
	require.NoError(t, err)
	defer pool.Close()
	_, err = pool.Exec(t.Context(), "CREATE SCHEMA "+schemaName)
	require.NoError(t, err)
	require.NoError(t, postgres.Migrate(pool))
	return schemaURL.String()
}

func openPool(t testing.TB, databaseURL string) *pgxpool.Pool {
	pool, err := postgres.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

func createIdentifier(prefix string) string {
	return prefix + "_" + strings.ToLower(rand.Text())
}

// Command dev runs the API and the worker in one process, with stand-ins for everything but PostgreSQL.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"strings"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/errgroup"

	"medley/server/dev/devserver"
	"medley/server/dev/fakeprovider"
	"medley/server/dev/standin"
	"medley/server/internal/completion"
	"medley/server/internal/document/extract"
	"medley/server/internal/postgres"
)

const (
	connectTimeout = 10 * time.Second
	// fakeFirstDeltaTimeout keeps the [timeout] marker quick to try, and still outlasts text recognition.
	fakeFirstDeltaTimeout = 30 * time.Second
	// stopTimeout keeps Ctrl-C quick while replies are streaming.
	stopTimeout = 2 * time.Second
)

type devConfig struct {
	DatabaseURL string `env:"DATABASE_URL" envDefault:"postgres:///medley"`
	Host        string `env:"HOST" envDefault:"127.0.0.1"`
	Port        string `env:"PORT" envDefault:"8080"`
	CatalogFile string `env:"CATALOG_FILE"`
	RedisURL    string `env:"REDIS_URL"`
}

func main() {
	extract.ServeIfPDFProcess()
	slog.SetLogLoggerLevel(slog.LevelWarn)
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, func() { time.AfterFunc(stopTimeout, func() { os.Exit(0) }) })
	err := runServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	config, err := env.ParseAs[devConfig]()
	if err != nil {
		return err
	}
	pool, err := openDatabase(ctx, config.DatabaseURL)
	if err != nil {
		return fmt.Errorf("cannot use PostgreSQL; start it, or set DATABASE_URL to a server whose role may create databases: %s",
			strings.Join(strings.Fields(err.Error()), " "))
	}
	defer pool.Close()
	listener, err := net.Listen("tcp", net.JoinHostPort(config.Host, config.Port))
	if err != nil {
		return fmt.Errorf("cannot listen on HOST and PORT: %w", err)
	}

	options := devserver.Options{
		Pool:          pool,
		PublicURL:     "http://" + listener.Addr().String(),
		CatalogYAML:   devserver.CatalogYAML,
		DataDirectory: filepath.Join(".data", pool.Config().ConnConfig.Database),
		Timeouts:      completion.DefaultTimeouts,
		Now:           time.Now,
		Respond:       fakeprovider.Respond,
		OnEmail:       printEmail,
		Variables:     map[string]string{"REDIS_URL": config.RedisURL},
	}
	if config.CatalogFile == "" {
		options.Timeouts.FirstDelta = fakeFirstDeltaTimeout
	} else {
		content, err := os.ReadFile(config.CatalogFile)
		if err != nil {
			return fmt.Errorf("read CATALOG_FILE: %w", err)
		}
		options.CatalogYAML = string(content)
	}
	server, err := devserver.Start(options)
	if err != nil {
		return err
	}
	defer server.Close()

	fmt.Printf("API ready at %s. Sign-in codes appear here.\n", options.PublicURL)
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.Serve(ctx, listener, server.NewHandler()) })
	group.Go(func() error { return server.NewWorker().Run(ctx) })
	return group.Wait()
}

func openDatabase(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	if err := devserver.CreateMissingDatabase(ctx, databaseURL); err != nil {
		return nil, err
	}
	pool, err := postgres.Open(ctx, databaseURL)
	if err != nil {
		return nil, err
	}
	if err := postgres.Migrate(pool); err != nil {
		pool.Close()
		return nil, err
	}
	return pool, nil
}

func printEmail(email standin.Email) {
	firstLine, _, _ := strings.Cut(email.Text, "\n")
	fmt.Printf("Email to %s: %s\n", email.To, strings.TrimSpace(firstLine))
}

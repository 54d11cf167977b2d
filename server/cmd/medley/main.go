// Command medley is the production entry point: medley serve | worker | migrate.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"medley/server/internal/app"
	"medley/server/internal/config"
	"medley/server/internal/document/extract"
	"medley/server/internal/httpapi"
	"medley/server/internal/metrics"
	"medley/server/internal/postgres"
)

const (
	// gcPercent is below Go's 100, because streams hold little heap and collecting it is cheap.
	gcPercent      = 50
	metricsTimeout = 10 * time.Second
	// workerDrainTimeout lets an image or audio call finish. A video is resumed by another worker.
	workerDrainTimeout = 2 * time.Minute
)

func main() {
	extract.ServeIfPDFProcess()
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(gcPercent)
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, nil)))
	if err := runCommand(os.Args[1:]); err != nil {
		slog.Error("medley stopped", "error", err)
		os.Exit(1)
	}
}

func runCommand(args []string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	switch {
	case len(args) == 1 && args[0] == "migrate":
		return migrateDatabase(ctx)
	case len(args) == 1 && args[0] == "serve":
		return runApp(ctx, serveAPI)
	case len(args) == 1 && args[0] == "worker":
		return runApp(ctx, runWorker)
	default:
		return errors.New("usage: medley serve | worker | migrate")
	}
}

func migrateDatabase(ctx context.Context) error {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return errors.New("environment variable DATABASE_URL is not set")
	}
	pool, err := postgres.Open(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	return postgres.Migrate(pool)
}

func runApp(ctx context.Context, run func(context.Context, config.Config, *app.App) error) error {
	configuration, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	catalogYAML, err := os.ReadFile(configuration.CatalogFile)
	if err != nil {
		return fmt.Errorf("read CATALOG_FILE: %w", err)
	}
	pool, err := postgres.Open(ctx, configuration.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	application, err := app.New(app.Dependencies{
		Config: configuration, Pool: pool, CatalogYAML: catalogYAML, Now: time.Now,
	})
	if err != nil {
		return err
	}
	defer application.Close()
	if configuration.MetricsAddress != "" {
		listener, err := net.Listen("tcp", configuration.MetricsAddress)
		if err != nil {
			return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
		}
		metricsServer := &http.Server{Handler: metrics.NewHandler(pool), ReadTimeout: metricsTimeout, WriteTimeout: metricsTimeout}
		go func() { _ = metricsServer.Serve(listener) }() // Returns when the server is closed.
		defer metricsServer.Close()
	}
	return run(ctx, configuration, application)
}

func serveAPI(ctx context.Context, configuration config.Config, application *app.App) error {
	listener, err := net.Listen("tcp", configuration.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	slog.Info("serving", "address", listener.Addr().String())
	return application.Serve(ctx, listener, httpapi.NewRouter(application.Server))
}

func runWorker(ctx context.Context, _ config.Config, application *app.App) error {
	worker := application.NewWorker()
	worker.DrainTimeout = workerDrainTimeout
	return worker.Run(ctx)
}

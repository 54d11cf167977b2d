// Package metrics defines the server's Prometheus metrics.
package metrics

import (
	"context"
	"log/slog"
	"math"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

const queryTimeout = 2 * time.Second

// These count the work of one process.
var (
	FirstDeltaSeconds = promauto.NewHistogramVec(prometheus.HistogramOpts{
		Name:    "medley_first_delta_seconds",
		Help:    "Time from the start of a model call to its first output.",
		Buckets: prometheus.ExponentialBuckets(0.05, 2, 12),
	}, []string{"model"})

	ProviderErrors = promauto.NewCounterVec(prometheus.CounterOpts{
		Name: "medley_provider_errors_total",
		Help: "Model calls that failed, timed out or were refused.",
	}, []string{"model", "code"})

	Credits = promauto.NewCounterVec(prometheus.CounterOpts{
		Name: "medley_credits_total",
		Help: "Credits written to the ledger, including the few in transactions that were rolled back.",
	}, []string{"reason"})
)

// databaseGauges describe the whole deployment, so every process reports the same values.
var databaseGauges = []struct{ name, help, sql string }{
	{"medley_queued_jobs", "Media jobs that wait for a worker.", `SELECT count(*) FROM media_jobs WHERE status = 'queued'`},
	{"medley_running_jobs", "Media jobs in progress.", `SELECT count(*) FROM media_jobs WHERE status = 'running'`},
	{"medley_streaming_replies", "Replies in progress.", `SELECT count(*) FROM messages WHERE status = 'streaming'`},
	{"medley_reserved_credits", "Credits held by running work.", `SELECT coalesce(sum(amount), 0) FROM credit_reservations`},
}

// NewHandler returns the handler that serves every metric.
func NewHandler(pool *pgxpool.Pool) http.Handler {
	registry := prometheus.NewRegistry()
	for _, gauge := range databaseGauges {
		options := prometheus.GaugeOpts{Name: gauge.name, Help: gauge.help}
		registry.MustRegister(prometheus.NewGaugeFunc(options, func() float64 { return queryValue(pool, gauge.sql) }))
	}
	return promhttp.HandlerFor(prometheus.Gatherers{prometheus.DefaultGatherer, registry}, promhttp.HandlerOpts{})
}

func queryValue(pool *pgxpool.Pool, sql string) float64 {
	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()
	var value float64
	if err := pool.QueryRow(ctx, sql).Scan(&value); err != nil {
		slog.Warn("gauge not read", "error", err)
		return math.NaN()
	}
	return value
}

// Package ratelimit limits the rate of requests across processes, and their concurrency in each.
package ratelimit

import (
	"context"
	"log/slog"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"medley/server/internal/apperror"
)

// checkTimeout keeps an unreachable Redis from delaying every request.
const checkTimeout = time.Second

// Rule allows Count requests per Period for each key. A Count of zero disables the rule.
type Rule struct {
	Name   string
	Count  int
	Period time.Duration
}

// Limiter counts requests in Redis, so that a Rule holds across processes.
type Limiter struct {
	limiter *redis_rate.Limiter
}

// NewLimiter returns a Limiter that stores its counters through client.
func NewLimiter(client *redis.Client) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client)}
}

// Check counts one request for key and returns rate_limited if it exceeds rule.
// While Redis is unreachable every request passes: limits that protect accounts and credits are
// kept in PostgreSQL instead.
func (l *Limiter) Check(ctx context.Context, rule Rule, key string) error {
	if rule.Count == 0 {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, checkTimeout)
	defer cancel()
	result, err := l.limiter.Allow(ctx, rule.Name+":"+key, redis_rate.Limit{Rate: rule.Count, Burst: rule.Count, Period: rule.Period})
	if err != nil {
		slog.Warn("rate limit not checked", "rule", rule.Name, "error", err)
		return nil
	}
	if result.Allowed == 0 {
		return apperror.NewRateLimited(result.RetryAfter, rule.Name)
	}
	return nil
}

package postgres

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"medley/server/internal/apperror"
	"medley/server/internal/delay"
)

const (
	storeTimeout    = 20 * time.Second
	storeRetryDelay = 250 * time.Millisecond
)

// StoreWithRetry repeats store for up to storeTimeout, so that a database restart does not lose the
// finished work with workID. store must be idempotent. An apperror is final.
func StoreWithRetry(workID uuid.UUID, store func(context.Context) error) error {
	ctx, cancel := context.WithTimeout(context.Background(), storeTimeout)
	defer cancel()
	for {
		err := store(ctx)
		if _, isFinal := errors.AsType[*apperror.Error](err); err == nil || isFinal {
			return err
		}
		slog.Warn("finished work not stored", "workId", workID, "error", err)
		if delay.Wait(ctx, storeRetryDelay) != nil {
			return err
		}
	}
}

// Package delay provides a sleep that a context interrupts.
package delay

import (
	"context"
	"time"
)

// Wait returns nil after duration, or the error of ctx if that ends first.
func Wait(ctx context.Context, duration time.Duration) error {
	select {
	case <-time.After(duration):
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}

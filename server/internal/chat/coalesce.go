package chat

import (
	"context"
	"time"

	"medley/server/internal/catalog"
	"medley/server/internal/delay"
)

// Waking a thread costs more than handling a delta, so all streams of a process share one tick:
// they read from their providers at readPhase of each coalesceInterval, and write at emitPhase.
const (
	coalesceInterval = 100 * time.Millisecond
	readPhase        = 0
	emitPhase        = 25 * time.Millisecond

	// unbatchedDeltaCount keeps the start of a reply, and a short reply, free of any pause.
	unbatchedDeltaCount = 10
	// minNetworkWait is a gap between deltas that shows that the second was not yet buffered.
	minNetworkWait = time.Millisecond
)

func getTimeToNextTick(phase time.Duration) time.Duration {
	return time.Until(time.Now().Add(-phase).Truncate(coalesceInterval).Add(coalesceInterval + phase))
}

// batchDeltas returns an emit that pauses until the next tick whenever it has caught up with the
// provider, so that the following deltas are read together.
func batchDeltas(ctx context.Context, emit func(catalog.Delta)) func(catalog.Delta) {
	deltaCount := 0
	var previousDeltaAt time.Time
	return func(delta catalog.Delta) {
		emit(delta)
		deltaCount++
		if deltaCount > unbatchedDeltaCount && time.Since(previousDeltaAt) >= minNetworkWait {
			_ = delay.Wait(ctx, getTimeToNextTick(readPhase)) // The provider's stream reports the end of ctx.
		}
		previousDeltaAt = time.Now()
	}
}

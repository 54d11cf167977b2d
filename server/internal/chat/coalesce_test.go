package chat

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"

	"medley/server/internal/catalog"
)

// measurePauses passes deltaCount deltas to batchDeltas, each after networkWait, and returns the fake time that it paused.
func measurePauses(t *testing.T, deltaCount int, networkWait time.Duration, isCancelled bool) (pauseDuration time.Duration) {
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithCancel(t.Context())
		defer cancel()
		if isCancelled {
			cancel()
		}
		emit := batchDeltas(ctx, func(catalog.Delta) {})
		for range deltaCount {
			time.Sleep(networkWait)
			startedAt := time.Now()
			emit(catalog.Delta{Text: "word"})
			pauseDuration += time.Since(startedAt)
		}
	})
	return pauseDuration
}

func TestBatchDeltas_DoesNotPauseAtStartOfReply(t *testing.T) {
	assert.Zero(t, measurePauses(t, unbatchedDeltaCount, 20*time.Millisecond, false))
}

func TestBatchDeltas_DoesNotPauseBetweenBufferedDeltas(t *testing.T) {
	assert.Zero(t, measurePauses(t, 1000, 0, false))
}

func TestBatchDeltas_PausesUntilNextTickOnceCaughtUp(t *testing.T) {
	// The eleventh delta arrives at 220 ms.
	assert.Equal(t, 80*time.Millisecond, measurePauses(t, unbatchedDeltaCount+1, 20*time.Millisecond, false))
}

func TestBatchDeltas_DoesNotPauseAfterContextEnds(t *testing.T) {
	assert.Zero(t, measurePauses(t, unbatchedDeltaCount+1, 20*time.Millisecond, true))
}

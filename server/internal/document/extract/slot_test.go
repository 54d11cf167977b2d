package extract

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/semaphore"

	"medley/server/api"
	"medley/server/internal/apperror"
)

// runAfterWait occupies the only slot for waitDuration, and then runs a read that takes readDuration.
func runAfterWait(t *testing.T, waitDuration, readDuration time.Duration) (err error) {
	synctest.Test(t, func(t *testing.T) {
		slots := semaphore.NewWeighted(1)
		require.True(t, slots.TryAcquire(1))
		defer time.AfterFunc(waitDuration, func() { slots.Release(1) }).Stop()
		_, err = runInSlot(t.Context(), slots, func(ctx context.Context) (Content, error) {
			time.Sleep(readDuration)
			return Content{}, ctx.Err()
		})
	})
	return err
}

func TestRunInSlot_ExcludesWaitFromTimeout(t *testing.T) {
	assert.NoError(t, runAfterWait(t, slotWaitTimeout-time.Second, extractionTimeout-time.Second))
}

func TestRunInSlot_RefusesAfterWaitTimeout(t *testing.T) {
	err := runAfterWait(t, slotWaitTimeout+time.Second, 0)

	assert.Equal(t, api.ErrorCodeRateLimited, apperror.From(err).Code)
}

func TestRunInSlot_RefusesAfterExtractionTimeout(t *testing.T) {
	err := runAfterWait(t, 0, extractionTimeout+time.Second)

	assert.Equal(t, api.ErrorCodePayloadTooLarge, apperror.From(err).Code)
}

package extract

import (
	"context"
	"errors"
	"runtime"
	"time"

	"golang.org/x/sync/semaphore"

	"medley/server/api"
	"medley/server/internal/apperror"
)

const (
	slotWaitTimeout   = 60 * time.Second
	slotRetryDelay    = 10 * time.Second
	extractionTimeout = 60 * time.Second
)

// The slots bound the memory of concurrent extractions. PDFs have their own, so that slow ones
// cannot delay the other formats.
var (
	pdfSlots    = semaphore.NewWeighted(maxPDFProcessCount)
	parserSlots = semaphore.NewWeighted(int64(runtime.GOMAXPROCS(0)))
)

// runInSlot calls read once one of slots is free. The wait does not count towards extractionTimeout.
func runInSlot[Result any](ctx context.Context, slots *semaphore.Weighted, read func(context.Context) (Result, error)) (result Result, err error) {
	waitCtx, cancelWait := context.WithTimeoutCause(ctx, slotWaitTimeout, apperror.NewRateLimited(slotRetryDelay, "concurrent extractions"))
	defer cancelWait()
	if slots.Acquire(waitCtx, 1) != nil {
		return result, context.Cause(waitCtx)
	}
	defer slots.Release(1)

	readCtx, cancelRead := context.WithTimeout(ctx, extractionTimeout)
	defer cancelRead()
	result, err = read(readCtx)
	if err != nil && errors.Is(readCtx.Err(), context.DeadlineExceeded) {
		err = apperror.New(api.ErrorCodePayloadTooLarge, "file takes more than %s to read", extractionTimeout)
	}
	return result, err
}

package worker

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	testTaskType = "test:task"
	waitTimeout  = 20 * time.Second
	waitInterval = 10 * time.Millisecond
)

// startWorker runs a Worker until the test ends, and returns the client of its Redis.
func startWorker(t *testing.T, handler asynq.HandlerFunc, periodicTasks ...PeriodicTask) *redis.Client {
	t.Parallel()
	client := redis.NewClient(&redis.Options{Addr: miniredis.RunT(t).Addr()})
	worker := Worker{Redis: client, Handlers: map[string]asynq.HandlerFunc{testTaskType: handler}, PeriodicTasks: periodicTasks}
	result := make(chan error, 1)
	go func() { result <- worker.Run(t.Context()) }()
	t.Cleanup(func() { require.NoError(t, errors.Join(<-result, client.Close())) })
	return client
}

func enqueueTask(client *redis.Client, options ...asynq.Option) error {
	_, err := asynq.NewClientFromRedisClient(client).Enqueue(asynq.NewTask(testTaskType, nil), append(options, asynq.MaxRetry(0))...)
	return err
}

func TestRun_RunsPeriodicTaskWhileEverySlotIsBusy(t *testing.T) {
	var runningCount atomic.Int32
	var hasRunWhileBusy atomic.Bool
	blockUntilTestEnds := func(context.Context, *asynq.Task) error {
		runningCount.Add(1)
		<-t.Context().Done()
		return nil
	}
	client := startWorker(t, blockUntilTestEnds, PeriodicTask{Name: "test:periodic", Interval: waitInterval, Run: func(context.Context) error {
		hasRunWhileBusy.Store(runningCount.Load() == concurrency)
		return nil
	}})

	for range concurrency {
		require.NoError(t, enqueueTask(client))
	}

	assert.Eventually(t, hasRunWhileBusy.Load, waitTimeout, waitInterval)
}

func TestRun_RunsPeriodicTaskAtStart(t *testing.T) {
	var hasRun atomic.Bool

	startWorker(t, func(context.Context, *asynq.Task) error { return nil }, PeriodicTask{Name: "test:hourly", Interval: time.Hour, Run: func(context.Context) error {
		hasRun.Store(true)
		return nil
	}})

	assert.Eventually(t, hasRun.Load, waitTimeout, waitInterval)
}

func TestRun_ReleasesUniquenessLockOfFailedTask(t *testing.T) {
	client := startWorker(t, func(context.Context, *asynq.Task) error { return errors.New("task failure") })
	enqueueUniqueTask := func() bool { return enqueueTask(client, asynq.Unique(time.Hour)) == nil }
	require.True(t, enqueueUniqueTask())

	assert.Eventually(t, enqueueUniqueTask, waitTimeout, waitInterval)
}

func TestRun_KeepsHandlerRunningWhenAsynqAbandonsItsTask(t *testing.T) {
	handlerContexts := make(chan context.Context, 1)
	client := startWorker(t, func(ctx context.Context, _ *asynq.Task) error {
		handlerContexts <- ctx
		<-t.Context().Done()
		return nil
	})
	require.NoError(t, enqueueTask(client, asynq.TaskID("id")))
	handlerCtx, inspector := <-handlerContexts, asynq.NewInspectorFromRedisClient(client)

	require.Eventually(t, func() bool {
		task, err := inspector.GetTaskInfo("default", "id")
		return inspector.CancelProcessing("id") == nil && err == nil && task.State == asynq.TaskStateArchived
	}, waitTimeout, waitInterval)

	assert.NoError(t, handlerCtx.Err())
}

// Package worker runs background tasks. PostgreSQL is the record of what is to be done, so every
// task is idempotent, and a queued task that is lost or fails is found again by a periodic one.
package worker

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	concurrency       = 20
	taskCheckInterval = 200 * time.Millisecond
	// taskTimeout exceeds the longest jobTimeoutSeconds of a catalog.
	taskTimeout = 30 * time.Minute
)

// PeriodicTask is maintenance that every worker process runs at its start and then at each Interval.
// It does not go through the queue, where it would wait behind long jobs and stop with Redis.
type PeriodicTask struct {
	Name     string
	Interval time.Duration
	Run      func(context.Context) error
}

// Worker processes the asynq queue and runs the periodic tasks.
type Worker struct {
	Redis *redis.Client
	// Handlers maps the type of each enqueued task to its handler.
	Handlers      map[string]asynq.HandlerFunc
	PeriodicTasks []PeriodicTask
	// DrainTimeout is how long queued tasks that are running may take to finish at shutdown. Zero means 8 s.
	DrainTimeout time.Duration
}

// Run processes tasks until ctx ends, then waits for the running ones.
func (w *Worker) Run(ctx context.Context) error {
	// Handlers do not get asynq's context: that is cancelled when Redis has been unreachable for
	// 30 s, which would discard a model call that the provider bills.
	handlerCtx, cancelHandlers := context.WithCancel(context.WithoutCancel(ctx))
	defer cancelHandlers()
	mux := asynq.NewServeMux()
	for taskType, handler := range w.Handlers {
		mux.HandleFunc(taskType, func(_ context.Context, task *asynq.Task) error {
			runTask(handlerCtx, taskType, func(ctx context.Context) error { return handler(ctx, task) })
			return nil // After an error asynq would keep the task for 90 days, and its uniqueness lock.
		})
	}
	server := asynq.NewServerFromRedisClient(w.Redis, asynq.Config{
		Concurrency:       concurrency,
		TaskCheckInterval: taskCheckInterval,
		ShutdownTimeout:   w.DrainTimeout,
		Logger:            queueLogger{},
		LogLevel:          asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, task *asynq.Task, err error) {
			slog.Error("task failed", "type", task.Type(), "error", err)
		}),
	})
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start asynq server: %w", err)
	}

	var periodicTasks sync.WaitGroup
	for _, task := range w.PeriodicTasks {
		periodicTasks.Go(func() { repeatTask(ctx, task) })
	}
	<-ctx.Done()
	server.Shutdown()
	periodicTasks.Wait()
	return nil
}

func repeatTask(ctx context.Context, task PeriodicTask) {
	ticker := time.NewTicker(task.Interval)
	defer ticker.Stop()
	for ctx.Err() == nil {
		runTask(ctx, task.Name, task.Run)
		select {
		case <-ticker.C:
		case <-ctx.Done():
		}
	}
}

// runTask calls run with taskTimeout, and logs its error unless ctx has ended.
func runTask(ctx context.Context, taskType string, run func(context.Context) error) {
	taskCtx, cancel := context.WithTimeout(ctx, taskTimeout)
	defer cancel()
	if err := run(taskCtx); err != nil && ctx.Err() == nil {
		slog.Error("task failed", "type", taskType, "error", err)
	}
}

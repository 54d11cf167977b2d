// Package worker runs background tasks on asynq. PostgreSQL is the record of what is to be done,
// so every handler is idempotent and a lost task is found again by a periodic one.
package worker

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	concurrency       = 20
	taskCheckInterval = 200 * time.Millisecond
)

// PeriodicTask is maintenance that every worker process schedules.
type PeriodicTask struct {
	Name     string
	Interval time.Duration
	Run      func(context.Context) error
}

// Worker processes the queue.
type Worker struct {
	Redis *redis.Client
	// Handlers maps the type of each enqueued task to its handler.
	Handlers      map[string]asynq.HandlerFunc
	PeriodicTasks []PeriodicTask
	// DrainTimeout is how long running tasks may take to finish at shutdown. Zero means 8 s.
	DrainTimeout time.Duration
}

// Run processes tasks until ctx ends, then waits for the running ones.
func (w *Worker) Run(ctx context.Context) error {
	mux := asynq.NewServeMux()
	for taskType, handler := range w.Handlers {
		mux.Handle(taskType, handler)
	}
	scheduler := asynq.NewSchedulerFromRedisClient(w.Redis, &asynq.SchedulerOpts{LogLevel: asynq.FatalLevel})
	for _, task := range w.PeriodicTasks {
		mux.HandleFunc(task.Name, func(ctx context.Context, _ *asynq.Task) error { return task.Run(ctx) })
		// Unique keeps the schedulers of several processes from queueing the same task twice.
		_, err := scheduler.Register("@every "+task.Interval.String(), asynq.NewTask(task.Name, nil),
			asynq.Unique(task.Interval), asynq.MaxRetry(0))
		if err != nil {
			return fmt.Errorf("schedule %s: %w", task.Name, err)
		}
	}

	server := asynq.NewServerFromRedisClient(w.Redis, asynq.Config{
		Concurrency:       concurrency,
		TaskCheckInterval: taskCheckInterval,
		ShutdownTimeout:   w.DrainTimeout,
		LogLevel:          asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, task *asynq.Task, err error) {
			slog.Error("task failed", "type", task.Type(), "error", err)
		}),
	})
	if err := server.Start(mux); err != nil {
		return fmt.Errorf("start asynq server: %w", err)
	}
	defer server.Shutdown()
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start asynq scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	<-ctx.Done()
	return nil
}

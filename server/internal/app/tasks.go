package app

import (
	"context"
	"time"

	"github.com/hibiken/asynq"

	"medley/server/internal/media"
	"medley/server/internal/worker"
)

// NewWorker returns the worker that runs the App's background tasks.
func (a *App) NewWorker() *worker.Worker {
	deleteQueuedObjects := func(ctx context.Context) error { return a.Objects.DeleteQueuedObjects(ctx, a.Pool) }
	return &worker.Worker{
		Redis:    a.redis,
		Handlers: map[string]asynq.HandlerFunc{media.RunJobTask: a.Media.HandleRunJob},
		PeriodicTasks: []worker.PeriodicTask{
			{Name: "account:delete-expired-records", Interval: time.Hour, Run: a.Accounts.DeleteExpiredRecords},
			{Name: "chat:fail-abandoned-replies", Interval: 10 * time.Second, Run: a.Chat.FailAbandonedReplies},
			{Name: "chat:index-conversations", Interval: time.Minute, Run: a.Chat.IndexConversations},
			{Name: "credit:release-expired-reservations", Interval: time.Minute, Run: a.Credits.ReleaseExpiredReservations},
			{Name: "media:recover-jobs", Interval: 5 * time.Second, Run: a.Media.RecoverJobs},
			{Name: "media:delete-ended-operations", Interval: time.Minute, Run: a.Media.DeleteEndedOperations},
			{Name: "objectstore:delete-queued-objects", Interval: 10 * time.Second, Run: deleteQueuedObjects},
			{Name: "upload:delete-unused-uploads", Interval: time.Hour, Run: a.Uploads.DeleteUnusedUploads},
		},
	}
}

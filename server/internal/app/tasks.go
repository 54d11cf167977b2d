package app

import (
	"context"
	"time"

	"github.com/hibiken/asynq"

	"medley/server/internal/account"
	"medley/server/internal/media"
	"medley/server/internal/worker"
)

// NewWorker returns the worker that runs the App's background tasks.
func (a *App) NewWorker() *worker.Worker {
	deleteQueuedObjects := func(ctx context.Context) error { return a.Objects.DeleteQueuedObjects(ctx, a.Pool) }
	return &worker.Worker{
		Redis: a.redis,
		Handlers: map[string]asynq.HandlerFunc{
			account.DeleteTaskType: a.Accounts.HandleDeleteTask,
			media.RunJobTask:       a.Media.HandleRunJob,
		},
		PeriodicTasks: []worker.PeriodicTask{
			{Name: "account:delete-expired-records", Interval: time.Hour, Run: a.Accounts.DeleteExpiredRecords},
			{Name: "account:delete-requested-accounts", Interval: time.Minute, Run: a.Accounts.DeleteRequestedAccounts},
			{Name: "chat:fail-abandoned-replies", Interval: 10 * time.Second, Run: a.Chat.FailAbandonedReplies},
			{Name: "chat:index-conversations", Interval: time.Minute, Run: a.Chat.IndexConversations},
			{Name: "credit:release-expired-reservations", Interval: 10 * time.Second, Run: a.Credits.ReleaseExpiredReservations},
			{Name: "document:delete-expired-documents", Interval: time.Hour, Run: a.Documents.DeleteExpiredDocuments},
			{Name: "photo:delete-expired-scans", Interval: time.Hour, Run: a.Photos.DeleteExpiredScans},
			{Name: "texttool:fail-abandoned-runs", Interval: 10 * time.Second, Run: a.Tools.FailAbandonedRuns},
			{Name: "media:recover-jobs", Interval: 5 * time.Second, Run: a.Media.RecoverJobs},
			{Name: "media:delete-ended-operations", Interval: time.Minute, Run: a.Media.DeleteEndedOperations},
			{Name: "objectstore:delete-queued-objects", Interval: 10 * time.Second, Run: deleteQueuedObjects},
			{Name: "upload:delete-unused-uploads", Interval: time.Hour, Run: a.Uploads.DeleteUnusedUploads},
		},
	}
}

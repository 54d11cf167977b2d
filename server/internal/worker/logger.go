package worker

import (
	"fmt"
	"log/slog"
	"os"
)

// queueLogger implements asynq.Logger on slog. asynq's own logger writes plain text.
type queueLogger struct{}

func (queueLogger) Debug(args ...any) { slog.Debug("asynq", "detail", fmt.Sprint(args...)) }
func (queueLogger) Info(args ...any)  { slog.Info("asynq", "detail", fmt.Sprint(args...)) }
func (queueLogger) Warn(args ...any)  { slog.Warn("asynq", "detail", fmt.Sprint(args...)) }
func (queueLogger) Error(args ...any) { slog.Error("asynq", "detail", fmt.Sprint(args...)) }

func (l queueLogger) Fatal(args ...any) {
	l.Error(args...)
	os.Exit(1)
}

package app

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"time"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 30 * time.Second
	writeTimeout      = 15 * time.Minute
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 16 << 10
	// drainTimeout exceeds the longest model call.
	drainTimeout = 11 * time.Minute
)

// Serve serves handler until ctx ends. It then stops accepting requests, and returns once the
// running ones and the work that outlives them have finished.
func (a *App) Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	if err := a.checkSchema(context.WithoutCancel(ctx)); err != nil {
		return err
	}
	backgroundCtx, stopBackground := context.WithCancel(context.WithoutCancel(ctx))
	defer stopBackground()
	go a.Chat.RunCheckpoints(backgroundCtx)

	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(backgroundCtx, drainTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		_ = server.Close() // Only event streams can be left, and their work outlives them.
	}
	a.Chat.WaitForReplies()
	a.Tools.WaitForRuns()
	return nil
}

// Package sse writes server-sent events.
package sse

import (
	"encoding/json"
	"fmt"
	"net/http"
	"sync"
	"time"
)

const (
	keepAliveInterval = 10 * time.Second
	// writeTimeout bounds how long a client that stops reading can hold its handler.
	writeTimeout = 30 * time.Second
)

// EmitFunc sends one event, whose data is encoded as JSON.
type EmitFunc func(name string, data any) error

// Stream is an event stream whose response starts with its first event,
// so that a failure before then can still be an HTTP error.
type Stream struct {
	writer     http.ResponseWriter
	controller *http.ResponseController

	mutex          sync.Mutex
	keepAliveTimer *time.Timer
	isClosed       bool
}

// NewStream returns a Stream on writer. The handler must call Close before it returns.
func NewStream(writer http.ResponseWriter) *Stream {
	return &Stream{writer: writer, controller: http.NewResponseController(writer)}
}

// Emit implements EmitFunc.
func (s *Stream) Emit(name string, data any) error {
	encoded, err := json.Marshal(data)
	if err != nil {
		return fmt.Errorf("encode %s event: %w", name, err)
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.keepAliveTimer == nil {
		s.writer.Header().Set("Content-Type", "text/event-stream")
		s.writer.Header().Set("Cache-Control", "no-store, no-transform")
		s.writer.Header().Set("X-Accel-Buffering", "no")
		s.keepAliveTimer = time.AfterFunc(keepAliveInterval, s.sendKeepAlive)
	}
	return s.write("event: %s\ndata: %s\n\n", name, encoded)
}

// HasStarted reports whether an event has been sent.
func (s *Stream) HasStarted() bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.keepAliveTimer != nil
}

// Close stops the keep-alive comments.
func (s *Stream) Close() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.isClosed = true
	if s.keepAliveTimer != nil {
		s.keepAliveTimer.Stop()
	}
}

func (s *Stream) sendKeepAlive() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if !s.isClosed && s.write(": keep-alive\n\n") == nil {
		s.keepAliveTimer.Reset(keepAliveInterval)
	}
}

func (s *Stream) write(format string, args ...any) error {
	if err := s.controller.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	if _, err := fmt.Fprintf(s.writer, format, args...); err != nil {
		return err
	}
	return s.controller.Flush()
}

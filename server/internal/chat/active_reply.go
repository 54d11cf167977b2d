package chat

import (
	"context"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"

	"medley/server/api"
	"medley/server/internal/catalog"
)

// activeReply is the buffer of a reply that this process is generating.
type activeReply struct {
	id        uuid.UUID
	userID    uuid.UUID
	startedAt time.Time
	cancel    context.CancelCauseFunc

	// finished is closed once outcome and outcomeErr are set.
	finished   chan struct{}
	outcome    api.ReplyDoneEvent
	outcomeErr error

	mutex             sync.Mutex
	text              strings.Builder
	reasoning         strings.Builder
	reasoningDuration time.Duration
	changed           chan struct{} // nil while nobody waits
}

func (r *activeReply) appendDelta(delta catalog.Delta) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.text.Len() == 0 && r.reasoning.Len()+len(delta.Reasoning) > 0 {
		r.reasoningDuration = time.Since(r.startedAt)
	}
	r.text.WriteString(delta.Text)
	r.reasoning.WriteString(delta.Reasoning)
	if r.changed != nil {
		close(r.changed)
		r.changed = nil
	}
}

// getOutput returns the output so far, and a channel that is closed when it next grows.
func (r *activeReply) getOutput() (catalog.Delta, <-chan struct{}) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.changed == nil {
		r.changed = make(chan struct{})
	}
	return catalog.Delta{Text: r.text.String(), Reasoning: r.reasoning.String()}, r.changed
}

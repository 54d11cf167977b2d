package ratelimit

import (
	"sync"
	"time"

	"medley/server/internal/apperror"
)

const concurrencyRetryDelay = 5 * time.Second

// ConcurrencyRule allows Count unfinished requests for each key. A Count of zero disables the rule.
type ConcurrencyRule struct {
	Name  string
	Count int
}

// ConcurrencyLimiter counts the unfinished requests of one process, whose memory they occupy.
// Its zero value is ready to use.
type ConcurrencyLimiter struct {
	mutex  sync.Mutex
	counts map[counterKey]int
}

type counterKey struct{ ruleName, key string }

// Acquire counts one request for key until release is called, or returns rate_limited.
func (l *ConcurrencyLimiter) Acquire(rule ConcurrencyRule, key string) (release func(), err error) {
	counter := counterKey{ruleName: rule.Name, key: key}
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if rule.Count > 0 && l.counts[counter] >= rule.Count {
		return nil, apperror.NewRateLimited(concurrencyRetryDelay, rule.Name)
	}
	if l.counts == nil {
		l.counts = map[counterKey]int{}
	}
	l.counts[counter]++
	return func() { l.release(counter) }, nil
}

func (l *ConcurrencyLimiter) release(counter counterKey) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.counts[counter]--
	if l.counts[counter] == 0 {
		delete(l.counts, counter)
	}
}

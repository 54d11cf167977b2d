package test

import (
	"os"
	"sync"
	"testing"

	"medley/server/dev/devserver"
)

var testRedisMutex sync.Mutex

// withTestRedis uses the Redis database at TEST_REDIS_URL, or an in-process one without that variable.
// Such tests run one at a time, because they share one queue and may flush it.
func withTestRedis(t *testing.T) func(*devserver.Options) {
	return func(options *devserver.Options) {
		testRedisMutex.Lock()
		t.Cleanup(testRedisMutex.Unlock)
		options.Variables["REDIS_URL"] = os.Getenv("TEST_REDIS_URL")
	}
}

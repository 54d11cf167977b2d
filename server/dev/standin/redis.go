package standin

import (
	"fmt"
	"time"

	"github.com/alicebob/miniredis/v2"
)

const redisClockInterval = 200 * time.Millisecond

// StartRedis starts an in-memory Redis and returns its URL and the function that stops it.
func StartRedis() (url string, stop func(), err error) {
	server, err := miniredis.Run()
	if err != nil {
		return "", nil, fmt.Errorf("start miniredis: %w", err)
	}
	// miniredis expires keys only when its clock is advanced.
	stopped := make(chan struct{})
	go func() {
		for {
			select {
			case <-time.After(redisClockInterval):
				server.FastForward(redisClockInterval)
			case <-stopped:
				return
			}
		}
	}()
	return "redis://" + server.Addr(), func() { close(stopped); server.Close() }, nil
}

package catalog

import (
	"errors"
	"fmt"
	"net/http"
	"strconv"
	"time"
)

// ErrNoFinishSignal is the failure of a stream that ended before the provider finished it.
var ErrNoFinishSignal = errors.New("stream ended without a finish signal")

// RefusalError is a provider's safety refusal. Reason is shown to the user, and may be empty.
type RefusalError struct {
	Reason string
}

func (e *RefusalError) Error() string {
	return "provider refused the request"
}

// RetryableError is a transient failure. RetryAfter is zero when the provider named no delay.
type RetryableError struct {
	StatusCode int
	RetryAfter time.Duration
}

func (e *RetryableError) Error() string {
	return fmt.Sprintf("provider answered HTTP %d", e.StatusCode)
}

// NewHTTPError describes a provider's HTTP error by status and error code. It leaves out the
// response's message, which can repeat the API key or the user's text.
func NewHTTPError(statusCode int, providerCode string, header http.Header) error {
	if isTransient(statusCode, header) {
		return &RetryableError{StatusCode: statusCode, RetryAfter: parseRetryDelay(header)}
	}
	return fmt.Errorf("provider answered HTTP %d with code %q", statusCode, providerCode)
}

// isTransient follows the OpenAI and Anthropic SDKs, in which X-Should-Retry overrides the status.
func isTransient(statusCode int, header http.Header) bool {
	if shouldRetry, err := strconv.ParseBool(header.Get("X-Should-Retry")); err == nil {
		return shouldRetry
	}
	return statusCode == http.StatusRequestTimeout || statusCode == http.StatusConflict ||
		statusCode == http.StatusTooManyRequests || statusCode >= http.StatusInternalServerError
}

func parseRetryDelay(header http.Header) time.Duration {
	if delay, err := time.ParseDuration(header.Get("Retry-After-Ms") + "ms"); err == nil {
		return delay
	}
	if delay, err := time.ParseDuration(header.Get("Retry-After") + "s"); err == nil {
		return delay
	}
	if date, err := http.ParseTime(header.Get("Retry-After")); err == nil {
		return time.Until(date)
	}
	return 0
}

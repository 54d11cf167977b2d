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
	if statusCode == http.StatusTooManyRequests || statusCode >= http.StatusInternalServerError {
		return &RetryableError{StatusCode: statusCode, RetryAfter: parseRetryAfter(header.Get("Retry-After"))}
	}
	return fmt.Errorf("provider answered HTTP %d with code %q", statusCode, providerCode)
}

func parseRetryAfter(value string) time.Duration {
	if seconds, err := strconv.ParseFloat(value, 64); err == nil {
		return time.Duration(seconds * float64(time.Second))
	}
	if date, err := http.ParseTime(value); err == nil {
		return time.Until(date)
	}
	return 0
}

// Package apperror defines the one error type that reaches API clients.
package apperror

import (
	"errors"
	"fmt"
	"time"

	"medley/server/api"
)

// Error is a failure whose code and message are safe to send to the client.
type Error struct {
	Code       api.ErrorCode
	Message    string
	RetryAfter time.Duration
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// New returns an Error with a formatted message.
func New(code api.ErrorCode, format string, args ...any) error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewInvalidRequest returns an invalid_request Error.
func NewInvalidRequest(format string, args ...any) error {
	return New(api.ErrorCodeInvalidRequest, format, args...)
}

// NewNotFound returns the Error for a resource that is missing or belongs to another user.
func NewNotFound(resource string, id any) error {
	return New(api.ErrorCodeNotFound, "%s %v does not exist", resource, id)
}

// NewRateLimited returns the Error for a request that may be repeated after retryAfter.
func NewRateLimited(retryAfter time.Duration, limitName string) error {
	return &Error{Code: api.ErrorCodeRateLimited, Message: "rate limit exceeded: " + limitName, RetryAfter: retryAfter}
}

// From returns the Error in err's chain. Any other error becomes internal_error, without its text.
func From(err error) *Error {
	if appError, ok := errors.AsType[*Error](err); ok {
		return appError
	}
	return &Error{Code: api.ErrorCodeInternalError, Message: "internal server error"}
}

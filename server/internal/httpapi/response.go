package httpapi

import (
	"encoding/json"
	"log/slog"
	"math"
	"net/http"
	"strconv"
	"time"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/postgres"
	"medley/server/internal/sse"
)

// The write timeouts bound how long a client that reads slowly, or not at all, holds its response.
const (
	jsonWriteTimeout = 2 * time.Minute
	fileWriteTimeout = 10 * time.Minute
)

// WriteResult sends result as JSON, or err if that is not nil.
func WriteResult(w http.ResponseWriter, r *http.Request, result any, err error) {
	if err != nil {
		WriteError(w, r, err)
		return
	}
	writeJSON(w, http.StatusOK, result)
}

func writeNoContent(w http.ResponseWriter, r *http.Request, err error) {
	if err != nil {
		WriteError(w, r, err)
		return
	}
	w.WriteHeader(http.StatusNoContent)
}

// writeEvents sends the events of produce. Its error becomes an HTTP error before the first event,
// and an `error` event after it.
func writeEvents(w http.ResponseWriter, r *http.Request, produce func(sse.EmitFunc) error) {
	stream := sse.NewStream(w)
	defer stream.Close()
	err := produce(stream.Emit)
	if err == nil {
		return
	}
	if !stream.HasStarted() {
		WriteError(w, r, err)
		return
	}
	failure := reportError(r, err)
	_ = stream.Emit("error", api.APIError{Code: failure.Code, Message: failure.Message}) // The client may be gone.
}

// WriteError sends err with the status of its code.
func WriteError(w http.ResponseWriter, r *http.Request, err error) {
	failure := reportError(r, err)
	if failure.Code == api.ErrorCodeRateLimited {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(failure.RetryAfter.Seconds()))))
	}
	writeJSON(w, getStatus(failure.Code), api.APIError{Code: failure.Code, Message: failure.Message})
}

// reportError logs an unexpected error and returns what the client may know of err.
func reportError(r *http.Request, err error) *apperror.Error {
	if postgres.HasCode(err, postgres.CharacterNotInRepertoire) {
		err = apperror.NewInvalidRequest("text must be UTF-8 without the character U+0000")
	}
	failure := apperror.From(err)
	if failure.Code == api.ErrorCodeInternalError && r.Context().Err() == nil {
		slog.Error("request failed", "route", getRoute(r), "error", err)
	}
	return failure
}

func writeJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	setWriteTimeout(w, jsonWriteTimeout)
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body) // The client may be gone.
}

func setWriteTimeout(w http.ResponseWriter, timeout time.Duration) {
	_ = http.NewResponseController(w).SetWriteDeadline(time.Now().Add(timeout)) // Fails only on a closed connection.
}

func getStatus(code api.ErrorCode) int {
	switch code {
	case api.ErrorCodeUnauthorized:
		return http.StatusUnauthorized
	case api.ErrorCodeInsufficientCredits:
		return http.StatusPaymentRequired
	case api.ErrorCodePlanRequired, api.ErrorCodeForbidden:
		return http.StatusForbidden
	case api.ErrorCodeNotFound:
		return http.StatusNotFound
	case api.ErrorCodeConflict, api.ErrorCodeCreditsReserved:
		return http.StatusConflict
	case api.ErrorCodePayloadTooLarge:
		return http.StatusRequestEntityTooLarge
	case api.ErrorCodeRateLimited:
		return http.StatusTooManyRequests
	case api.ErrorCodeProviderError, api.ErrorCodeProviderTimeout, api.ErrorCodeProviderRefusal:
		return http.StatusBadGateway
	case api.ErrorCodeUnavailable:
		return http.StatusServiceUnavailable
	case api.ErrorCodeInternalError:
		return http.StatusInternalServerError
	default:
		return http.StatusUnprocessableEntity
	}
}

// Package completion makes one metered model call: its price, timeouts, retries and outcome.
package completion

import (
	"context"
	"errors"
	"log/slog"
	"net/url"
	"slices"
	"strings"
	"time"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/catalog"
	"medley/server/internal/delay"
	"medley/server/internal/metrics"
)

const maxAttempts = 3

var errTimeout = errors.New("provider timeout")

// Timeouts bound a model call.
type Timeouts struct {
	FirstDelta time.Duration `env:"PROVIDER_FIRST_DELTA_TIMEOUT" validate:"gt=0"` // until the first text or reasoning, retries included
	Idle       time.Duration `env:"PROVIDER_IDLE_TIMEOUT" validate:"gt=0"`        // between later deltas
	Total      time.Duration
	RetryDelay time.Duration // before the first retry, when the provider names no delay
}

// DefaultTimeouts suit hosted models, including those that reason silently before they answer.
var DefaultTimeouts = Timeouts{
	FirstDelta: 90 * time.Second,
	Idle:       60 * time.Second,
	Total:      10 * time.Minute,
	RetryDelay: 500 * time.Millisecond,
}

// Client calls chat and search models.
type Client struct {
	timeouts Timeouts
}

// NewClient returns a Client that applies timeouts to every call.
func NewClient(timeouts Timeouts) *Client {
	return &Client{timeouts: timeouts}
}

// Result is the output of a call. Usage is estimated when the provider reported none.
type Result struct {
	catalog.ChatResult
	Text      string
	Reasoning string
}

// CountTokens returns the billed input and output tokens.
func (r Result) CountTokens() int {
	return r.Usage.InputTokens + r.Usage.OutputTokens
}

// Complete calls the model and returns its whole output.
func (c *Client) Complete(ctx context.Context, model catalog.Model, request catalog.ChatRequest) (Result, error) {
	return c.Stream(ctx, model, request, func(catalog.Delta) {})
}

// Stream calls the model and passes each non-empty delta to emit. The Result holds the output so
// far even with an error. The error is the cause of ctx if that was cancelled, and otherwise an
// apperror with code provider_timeout, provider_refusal or provider_error.
func (c *Client) Stream(ctx context.Context, model catalog.Model, request catalog.ChatRequest, emit func(catalog.Delta)) (Result, error) {
	totalCtx, cancelTotal := context.WithTimeoutCause(ctx, c.timeouts.Total, errTimeout)
	defer cancelTotal()
	callCtx, cancelCall := context.WithCancelCause(totalCtx)
	defer cancelCall(nil)
	deltaTimer := time.AfterFunc(c.timeouts.FirstDelta, func() { cancelCall(errTimeout) })
	defer deltaTimer.Stop()

	startedAt := time.Now()
	var text, reasoning strings.Builder
	hasOutput := func() bool { return text.Len()+reasoning.Len() > 0 }
	handleDelta := func(delta catalog.Delta) {
		if delta == (catalog.Delta{}) {
			return
		}
		if !hasOutput() {
			metrics.FirstDeltaSeconds.WithLabelValues(model.ID).Observe(time.Since(startedAt).Seconds())
		}
		deltaTimer.Reset(c.timeouts.Idle)
		delta = catalog.Delta{Text: sanitizeText(delta.Text), Reasoning: sanitizeText(delta.Reasoning)}
		text.WriteString(delta.Text)
		reasoning.WriteString(delta.Reasoning)
		emit(delta)
	}

	var result Result
	var err error
	for attempt := 1; ; attempt++ {
		result.ChatResult, err = model.Adapter.(catalog.ChatAdapter).StreamChat(callCtx, model, request, handleDelta)
		if hasOutput() || attempt == maxAttempts || !c.waitForRetry(callCtx, err, attempt) {
			break
		}
	}

	result.Text, result.Reasoning = text.String(), reasoning.String()
	result.Sources = filterSources(result.Sources)
	if result.Usage.InputTokens == 0 {
		result.Usage.InputTokens = EstimateInputTokens(request)
	}
	if result.Usage.OutputTokens == 0 || err != nil {
		result.Usage.OutputTokens = EstimateTokens(result.Text) + EstimateTokens(result.Reasoning)
	}
	if err == nil && result.Text == "" && !result.IsTruncated {
		err = errors.New("provider finished without text")
	}
	if err == nil {
		return result, nil
	}
	if ctx.Err() != nil {
		return result, context.Cause(ctx)
	}
	err = convertError(callCtx, model, err)
	metrics.ProviderErrors.WithLabelValues(model.ID, string(apperror.From(err).Code)).Inc()
	return result, err
}

// waitForRetry sleeps for the retry delay of err and reports whether to call again.
func (c *Client) waitForRetry(ctx context.Context, err error, attempt int) bool {
	retryDelay := c.timeouts.RetryDelay * time.Duration(attempt)
	retryable, isRetryable := errors.AsType[*catalog.RetryableError](err)
	_, isConnectionError := errors.AsType[*url.Error](err)
	if isRetryable {
		retryDelay = max(retryDelay, retryable.RetryAfter)
	}
	return (isRetryable || isConnectionError) && retryDelay < c.timeouts.FirstDelta && delay.Wait(ctx, retryDelay) == nil
}

func convertError(callCtx context.Context, model catalog.Model, err error) error {
	if refusal, ok := errors.AsType[*catalog.RefusalError](err); ok {
		return apperror.New(api.ErrorCodeProviderRefusal, "%s", sanitizeText(refusal.Reason))
	}
	if errors.Is(context.Cause(callCtx), errTimeout) {
		slog.Warn("model call timed out", "modelId", model.ID)
		return apperror.New(api.ErrorCodeProviderTimeout, "model %q timed out", model.ID)
	}
	slog.Warn("model call failed", "modelId", model.ID, "error", err)
	return apperror.New(api.ErrorCodeProviderError, "model %q failed", model.ID)
}

// filterSources keeps the first source of each http or https URL.
func filterSources(sources []api.Source) []api.Source {
	var kept []api.Source
	for _, source := range sources {
		parsedURL, err := url.Parse(source.URL)
		isWebURL := err == nil && (parsedURL.Scheme == "https" || parsedURL.Scheme == "http")
		if isWebURL && !slices.ContainsFunc(kept, func(other api.Source) bool { return other.URL == source.URL }) {
			kept = append(kept, api.Source{URL: source.URL, Title: sanitizeText(source.Title)})
		}
	}
	return kept
}

// sanitizeText removes what PostgreSQL cannot store in text: U+0000 and invalid UTF-8.
func sanitizeText(text string) string {
	return strings.ToValidUTF8(strings.ReplaceAll(text, "\x00", ""), "\uFFFD")
}

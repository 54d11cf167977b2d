package test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"medley/server/api"
	"medley/server/internal/catalog"
	"medley/server/internal/provider"
)

// cannedResponse is what a provider answers to a first request. Later requests get HTTP 400.
type cannedResponse struct {
	status int
	header map[string]string
	body   string
}

func createEventResponse(body string) cannedResponse {
	return cannedResponse{status: http.StatusOK, header: map[string]string{"Content-Type": "text/event-stream"}, body: body + "\n\n"}
}

func createGeminiQuotaResponse(quotaID string) cannedResponse {
	return cannedResponse{
		status: http.StatusTooManyRequests,
		body:   `{"error":{"code":429,"details":[{"violations":[{"quotaId":"` + quotaID + `"}]},{"retryDelay":"30s"}]}}`,
	}
}

// callChatAdapter makes one call through the adapter of protocol, and counts its HTTP requests.
func callChatAdapter(t *testing.T, protocol string, canned cannedResponse) (result catalog.ChatResult, requestCount int, err error) {
	var counter atomic.Int32
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		if counter.Add(1) > 1 {
			w.WriteHeader(http.StatusBadRequest)
			return
		}
		for name, value := range canned.header {
			w.Header().Set(name, value)
		}
		w.WriteHeader(canned.status)
		_, _ = io.WriteString(w, canned.body)
	}))
	defer server.Close()
	adapter, err := provider.CreateAdapter(catalog.Provider{Protocol: protocol, BaseURL: server.URL})
	require.NoError(t, err)

	request := catalog.ChatRequest{Turns: []catalog.Turn{{Role: api.MessageRoleUser, Text: "hello"}}, MaxOutputTokens: 100}
	result, err = adapter.(catalog.ChatAdapter).StreamChat(t.Context(), catalog.Model{ProviderModel: "model"}, request, func(catalog.Delta) {})
	return result, int(counter.Load()), err
}

func TestAdapter_ReportsTransientFailureAsRetryable(t *testing.T) {
	testCases := map[string]struct {
		protocol string
		response cannedResponse
	}{
		"request timeout":    {"openai", cannedResponse{status: 408}},
		"page of a gateway":  {"openai", cannedResponse{status: 502, body: "<html>Bad Gateway</html>"}},
		"numeric error code": {"openai", cannedResponse{status: 429, body: `{"error":{"code":429}}`}},
		"error as a string":  {"openai", cannedResponse{status: 503, body: `{"error":"loading model"}`}},
		"overloaded event":   {"anthropic", createEventResponse("event: error\n" + `data: {"type":"error","error":{"type":"overloaded_error"}}`)},
		"API error event":    {"anthropic", createEventResponse("event: error\n" + `data: {"type":"error","error":{"type":"api_error"}}`)},
		"quota of a minute":  {"gemini", createGeminiQuotaResponse("GenerateRequestsPerMinutePerProjectPerModel")},
		"bare JSON error":    {"gemini", createEventResponse(`{"error":{"code":503,"status":"UNAVAILABLE"}}`)},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, _, err := callChatAdapter(t, testCase.protocol, testCase.response)

			assert.IsType(t, &catalog.RetryableError{}, err)
		})
	}
}

func TestAdapter_DoesNotReportPermanentFailureAsRetryable(t *testing.T) {
	testCases := map[string]struct {
		protocol string
		response cannedResponse
	}{
		"exhausted balance": {"openai", cannedResponse{status: 429, body: `{"error":{"code":"credit_balance_exhausted"}}`}},
		"quota error type":  {"openai", cannedResponse{status: 429, body: `{"error":{"type":"insufficient_quota"}}`}},
		"quota of a day":    {"gemini", createGeminiQuotaResponse("GenerateRequestsPerDayPerProjectPerModel")},
		"spend limit":       {"anthropic", cannedResponse{status: 429, body: `{"error":{"type":"rate_limit_error"}}`}},
		"X-Should-Retry":    {"anthropic", cannedResponse{status: 500, header: map[string]string{"X-Should-Retry": "false"}}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, _, err := callChatAdapter(t, testCase.protocol, testCase.response)

			require.Error(t, err)
			assert.IsNotType(t, &catalog.RetryableError{}, err)
		})
	}
}

func TestAdapter_PrefersRetryAfterMs(t *testing.T) {
	header := map[string]string{"Retry-After": "2", "Retry-After-Ms": "1500"}

	_, _, err := callChatAdapter(t, "openai", cannedResponse{status: 429, header: header})

	assert.Equal(t, &catalog.RetryableError{StatusCode: 429, RetryAfter: 1500 * time.Millisecond}, err)
}

func TestAdapter_LeavesRetriesToTheCaller(t *testing.T) {
	for _, protocol := range []string{"openai", "anthropic", "gemini"} {
		_, requestCount, _ := callChatAdapter(t, protocol, cannedResponse{status: 503})

		assert.Equal(t, 1, requestCount, protocol)
	}
}

func TestGeminiAdapter_TruncatesInsteadOfContinuing(t *testing.T) {
	response := createEventResponse(
		`data: {"candidates":[{"content":{"parts":[{"text":"Half"}]},"finishReason":"CONTINUATION","continuationToken":"dG9rZW4="}]}`)

	result, requestCount, err := callChatAdapter(t, "gemini", response)

	require.NoError(t, err)
	assert.True(t, result.IsTruncated)
	assert.Equal(t, 1, requestCount)
}

func TestGeminiAdapter_ReportsEscalationAsRefusal(t *testing.T) {
	_, _, err := callChatAdapter(t, "gemini", createEventResponse(`data: {"candidates":[{"finishReason":"ESCALATION"}]}`))

	assert.IsType(t, &catalog.RefusalError{}, err)
}

func TestGeminiAdapter_KeepsMalformedEventOutOfItsError(t *testing.T) {
	_, _, err := callChatAdapter(t, "gemini", createEventResponse(`data: {"candidates":[{"content":{"parts":[{"text":"private`))

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "private")
}

// Package gemini adapts the Gemini API protocol.
package gemini

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"slices"
	"strings"
	"time"

	"google.golang.org/genai"

	"medley/server/internal/catalog"
)

// refusalFinishReasons are the finish reasons of a safety refusal.
var refusalFinishReasons = map[genai.FinishReason]bool{
	genai.FinishReasonSafety: true, genai.FinishReasonProhibitedContent: true, genai.FinishReasonBlocklist: true,
	genai.FinishReasonSPII: true, genai.FinishReasonRecitation: true, genai.FinishReasonEscalation: true,
	genai.FinishReasonImageSafety: true, genai.FinishReasonImageProhibitedContent: true, genai.FinishReasonImageRecitation: true,
}

// newConfig turns off automatic continuation, with which the SDK would send further billed requests.
func newConfig() *genai.GenerateContentConfig {
	return &genai.GenerateContentConfig{AutomaticContinuation: new(false)}
}

// Adapter calls one provider.
type Adapter struct {
	client *genai.Client
}

// NewAdapter returns an Adapter for the server at baseURL.
func NewAdapter(baseURL, apiKey string, httpClient *http.Client) (*Adapter, error) {
	// With an empty key the SDK would read one from the environment.
	if apiKey == "" {
		apiKey = "none"
	}
	client, err := genai.NewClient(context.Background(), &genai.ClientConfig{
		Backend:     genai.BackendGeminiAPI,
		APIKey:      apiKey,
		HTTPClient:  &http.Client{Transport: tailTransport{base: httpClient.Transport}},
		HTTPOptions: genai.HTTPOptions{BaseURL: baseURL, APIVersion: "v1beta"},
	})
	if err != nil {
		return nil, fmt.Errorf("create Gemini client: %w", err)
	}
	return &Adapter{client: client}, nil
}

// convertError removes the provider's message from an SDK error and classifies the failure.
func convertError(err error) error {
	if _, isConnectionError := errors.AsType[net.Error](err); isConnectionError {
		return err
	}
	apiError, ok := errors.AsType[genai.APIError](err)
	if !ok {
		return errors.New("response is incomplete or malformed") // The SDK's error quotes the response.
	}
	if slices.ContainsFunc(apiError.Details, exceedsDailyQuota) {
		return fmt.Errorf("provider answered HTTP %d: the daily quota is exhausted", apiError.Code)
	}
	for _, detail := range apiError.Details {
		retryDelay, _ := detail["retryDelay"].(string)
		if delay, err := time.ParseDuration(retryDelay); err == nil {
			return &catalog.RetryableError{StatusCode: apiError.Code, RetryAfter: delay}
		}
	}
	return catalog.NewHTTPError(apiError.Code, apiError.Status, nil)
}

// exceedsDailyQuota reads a google.rpc.QuotaFailure, whose quotaId names the period of the quota.
func exceedsDailyQuota(detail map[string]any) bool {
	violations, _ := detail["violations"].([]any)
	return slices.ContainsFunc(violations, func(violation any) bool {
		fields, _ := violation.(map[string]any)
		quotaID, _ := fields["quotaId"].(string)
		return strings.Contains(quotaID, "PerDay")
	})
}

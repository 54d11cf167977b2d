// Package openai adapts the OpenAI protocol, which many other servers also speak.
package openai

import (
	"errors"
	"fmt"
	"net/http"
	"slices"

	sdk "github.com/openai/openai-go/v3"
	"github.com/openai/openai-go/v3/option"

	"medley/server/internal/catalog"
)

// quotaErrorCodes come with HTTP 429, but a retry cannot succeed.
var quotaErrorCodes = []string{
	"insufficient_quota", "credit_balance_exhausted", "project_spend_limit_exceeded", "organization_spend_limit_exceeded",
}

// Adapter calls one provider.
type Adapter struct {
	completions sdk.ChatCompletionService
	images      sdk.ImageService
}

// NewAdapter returns an Adapter for the server at baseURL.
func NewAdapter(baseURL, apiKey string, httpClient *http.Client) *Adapter {
	// sdk.NewClient would add the OPENAI_* environment variables, which belong to one vendor,
	// and link every other service of the SDK into the executable.
	options := []option.RequestOption{
		option.WithBaseURL(baseURL),
		option.WithAPIKey(apiKey),
		option.WithHTTPClient(httpClient),
		option.WithMaxRetries(0),
	}
	return &Adapter{completions: sdk.NewChatCompletionService(options...), images: sdk.NewImageService(options...)}
}

// convertError removes the provider's message from an SDK error and classifies the failure.
// response is nil if none arrived.
func convertError(err error, response *http.Response) error {
	if response == nil || response.StatusCode < http.StatusBadRequest {
		return err
	}
	apiError, ok := errors.AsType[*sdk.Error](err)
	if !ok { // The SDK cannot decode the error of a compatible server that sends it as a string.
		return catalog.NewHTTPError(response.StatusCode, "", response.Header)
	}
	switch {
	case apiError.Type == "insufficient_quota" || slices.Contains(quotaErrorCodes, apiError.Code):
		return fmt.Errorf("provider answered HTTP %d with code %q: the quota is exhausted", apiError.StatusCode, apiError.Code)
	case apiError.Code == "content_filter" || apiError.Code == "moderation_blocked":
		return &catalog.RefusalError{Reason: apiError.Message}
	default:
		return catalog.NewHTTPError(apiError.StatusCode, apiError.Code, response.Header)
	}
}

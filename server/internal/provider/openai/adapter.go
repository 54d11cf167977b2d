// Package openai adapts the OpenAI protocol, which many other servers also speak.
package openai

import (
	"errors"
	"fmt"
	"net/http"

	sdk "github.com/openai/openai-go/v3"
	"github.com/openai/openai-go/v3/option"

	"medley/server/internal/catalog"
)

// Adapter calls one provider.
type Adapter struct {
	client sdk.Client
}

// NewAdapter returns an Adapter for the server at baseURL.
func NewAdapter(baseURL, apiKey string, httpClient *http.Client) *Adapter {
	// sdk.NewClient would add the OPENAI_* environment variables, which belong to one vendor.
	return &Adapter{client: sdk.Client{Options: []option.RequestOption{
		option.WithBaseURL(baseURL),
		option.WithAPIKey(apiKey),
		option.WithHTTPClient(httpClient),
		option.WithMaxRetries(0),
	}}}
}

// convertError removes the provider's message from an SDK error and classifies the failure.
func convertError(err error) error {
	apiError, ok := errors.AsType[*sdk.Error](err)
	if !ok {
		return err
	}
	switch apiError.Code {
	case "insufficient_quota":
		return fmt.Errorf("provider answered HTTP %d with code %q", apiError.StatusCode, apiError.Code)
	case "content_filter", "moderation_blocked":
		return &catalog.RefusalError{Reason: apiError.Message}
	default:
		return catalog.NewHTTPError(apiError.StatusCode, apiError.Code, apiError.Response.Header)
	}
}

// Package elevenlabs adapts the ElevenLabs protocol for music and sound effects. It has no Go SDK.
package elevenlabs

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"

	"medley/server/internal/catalog"
)

const maxResponseBytes = 32 << 20

// Adapter calls one provider.
type Adapter struct {
	baseURL    string
	apiKey     string
	httpClient *http.Client
}

// NewAdapter returns an Adapter for the server at baseURL.
func NewAdapter(baseURL, apiKey string, httpClient *http.Client) *Adapter {
	return &Adapter{baseURL: strings.TrimSuffix(baseURL, "/"), apiKey: apiKey, httpClient: httpClient}
}

func (a *Adapter) postJSON(ctx context.Context, path string, body any) ([]byte, error) {
	encoded, err := json.Marshal(body)
	if err != nil {
		return nil, fmt.Errorf("encode request: %w", err)
	}
	return a.postBody(ctx, path, "application/json", encoded)
}

func (a *Adapter) postBody(ctx context.Context, path, contentType string, body []byte) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, a.baseURL+path, bytes.NewReader(body))
	if err != nil {
		return nil, fmt.Errorf("create request: %w", err)
	}
	request.Header.Set("Content-Type", contentType)
	request.Header.Set("xi-api-key", a.apiKey)
	response, err := a.httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(http.MaxBytesReader(nil, response.Body, maxResponseBytes))
	if err != nil {
		return nil, fmt.Errorf("read response of %s: %w", path, err)
	}
	if response.StatusCode != http.StatusOK {
		return nil, convertError(response, content)
	}
	return content, nil
}

// convertError classifies an error response. It keeps the provider's message only for a refusal.
func convertError(response *http.Response, content []byte) error {
	var body struct {
		Detail struct{ Status, Message string }
	}
	_ = json.Unmarshal(content, &body) // detail can also be a string or an array, which has no status.
	switch body.Detail.Status {
	case "bad_prompt", "bad_composition_plan":
		return &catalog.RefusalError{Reason: body.Detail.Message}
	default:
		return catalog.NewHTTPError(response.StatusCode, body.Detail.Status, response.Header)
	}
}

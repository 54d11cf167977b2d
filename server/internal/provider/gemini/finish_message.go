package gemini

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
)

// maxRecordedBytes exceeds the size of a stream's last event.
const maxRecordedBytes = 16 << 10

// streamTail keeps the end of a response. The SDK drops finishMessage, the reason for a refusal,
// when it decodes a Gemini API response.
type streamTail struct {
	content []byte
}

type streamTailContextKey struct{}

// recordStreamTail returns a context whose request is recorded by tailTransport.
func recordStreamTail(ctx context.Context) (context.Context, *streamTail) {
	tail := &streamTail{}
	return context.WithValue(ctx, streamTailContextKey{}, tail), tail
}

func (t *streamTail) Write(chunk []byte) (int, error) {
	t.content = append(t.content, chunk...)
	t.content = t.content[max(len(t.content)-maxRecordedBytes, 0):]
	return len(chunk), nil
}

// getFinishMessage returns the last finishMessage in the response, or an empty string.
func (t *streamTail) getFinishMessage() string {
	key := []byte(`"finishMessage":`)
	keyIndex := bytes.LastIndex(t.content, key)
	var message string
	if keyIndex < 0 || json.NewDecoder(bytes.NewReader(t.content[keyIndex+len(key):])).Decode(&message) != nil {
		return ""
	}
	return message
}

type tailTransport struct {
	base http.RoundTripper
}

func (t tailTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	response, err := t.base.RoundTrip(request)
	if tail, ok := request.Context().Value(streamTailContextKey{}).(*streamTail); ok && err == nil {
		response.Body = struct {
			io.Reader
			io.Closer
		}{io.TeeReader(response.Body, tail), response.Body}
	}
	return response, err
}

package test

import (
	"bufio"
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"medley/server/api"
)

// eventStream reads server-sent events as a test asks for them.
type eventStream struct {
	t        testing.TB
	response *http.Response
	reader   *bufio.Reader
	// text joins the delta events read so far.
	text string
	// dataByName holds the last data of each event read so far.
	dataByName map[string]string
}

func (c *client) openStream(method, path string, body any) *eventStream {
	c.t.Helper()
	httpResponse := c.openJSON(method, path, body)
	if httpResponse.StatusCode != http.StatusOK {
		readResponse(c.t, httpResponse).requireSuccess()
	}
	stream := &eventStream{t: c.t, response: httpResponse, reader: bufio.NewReader(httpResponse.Body), dataByName: map[string]string{}}
	c.t.Cleanup(stream.disconnect)
	return stream
}

func (s *eventStream) disconnect() {
	_ = s.response.Body.Close()
}

// readEvent returns false at the end of the stream.
func (s *eventStream) readEvent() bool {
	var name string
	for {
		line, err := s.reader.ReadString('\n')
		if err != nil {
			return false
		}
		switch field, value, _ := strings.Cut(strings.TrimSuffix(line, "\n"), ": "); field {
		case "event":
			name = value
		case "data":
			s.dataByName[name] = value
			if name == "delta" {
				s.text += readEventData[api.TextEvent](s, name).Text
			}
			return true
		}
	}
}

func (s *eventStream) readUntilText(expectedText string) {
	s.t.Helper()
	for !strings.Contains(s.text, expectedText) {
		require.True(s.t, s.readEvent(), "stream ended before %q: %v", expectedText, s.dataByName)
	}
}

// readEventData reads until an event with name has arrived, and returns its data.
func readEventData[Data any](s *eventStream, name string) Data {
	s.t.Helper()
	for s.dataByName[name] == "" {
		require.True(s.t, s.readEvent(), "stream ended without %s: %v", name, s.dataByName)
	}
	var data Data
	require.NoError(s.t, json.Unmarshal([]byte(s.dataByName[name]), &data))
	return data
}

func (s *eventStream) readError() api.APIError {
	s.t.Helper()
	return readEventData[api.APIError](s, "error")
}

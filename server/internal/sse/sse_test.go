package sse

import (
	"net/http/httptest"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// deadlineRecorder adds the write deadline that httptest.ResponseRecorder lacks.
type deadlineRecorder struct {
	*httptest.ResponseRecorder
	deadline time.Time
}

func (r *deadlineRecorder) SetWriteDeadline(deadline time.Time) error {
	r.deadline = deadline
	return nil
}

func startStream(t *testing.T) (*Stream, *deadlineRecorder) {
	recorder := &deadlineRecorder{ResponseRecorder: httptest.NewRecorder()}
	stream := NewStream(recorder)
	t.Cleanup(stream.Close)
	require.NoError(t, stream.Emit("start", 1))
	return stream, recorder
}

func TestStream_SendsKeepAliveEvery10Seconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		stream, recorder := startStream(t)

		time.Sleep(25 * time.Second)
		stream.Close()

		assert.Equal(t, "event: start\ndata: 1\n\n"+strings.Repeat(": keep-alive\n\n", 2), recorder.Body.String())
	})
}

func TestStream_SendsNoKeepAliveAfterClose(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		stream, recorder := startStream(t)

		stream.Close()
		time.Sleep(time.Minute)

		assert.NotContains(t, recorder.Body.String(), "keep-alive")
	})
}

func TestStream_GivesEachEvent30Seconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		stream, recorder := startStream(t)
		time.Sleep(5 * time.Second)

		require.NoError(t, stream.Emit("delta", 2))

		assert.Equal(t, 30*time.Second, time.Until(recorder.deadline))
	})
}

func TestStream_TurnsOffProxyBuffering(t *testing.T) {
	_, recorder := startStream(t)

	assert.Equal(t, "no", recorder.Header().Get("X-Accel-Buffering"))
}

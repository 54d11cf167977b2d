package test

import (
	"bufio"
	"fmt"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"medley/server/api"
)

// writeRawRequest starts a request and does not wait for its response. remainder follows the common header fields.
func (c *client) writeRawRequest(method, path, remainder string) net.Conn {
	connection, err := net.Dial("tcp", strings.TrimPrefix(c.url, "http://"))
	require.NoError(c.t, err)
	c.t.Cleanup(func() { _ = connection.Close() })
	_, err = fmt.Fprintf(connection, "%s %s HTTP/1.1\r\nHost: medley\r\nAuthorization: Bearer %s\r\n%s", method, path, c.token, remainder)
	require.NoError(c.t, err)
	return connection
}

// sendHeaderOnly announces a body of contentLength bytes and never sends it. It returns the status of
// the first response, which is 100 Continue once a handler waits for the body.
func (c *client) sendHeaderOnly(path string, contentLength int) int {
	connection := c.writeRawRequest("POST", path, fmt.Sprintf(
		"Expect: 100-continue\r\nContent-Type: multipart/form-data; boundary=part\r\nContent-Length: %d\r\n\r\n", contentLength))
	httpResponse, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(c.t, err)
	return httpResponse.StatusCode
}

func (c *client) followQueuedJob() *eventStream {
	return c.openStream("GET", "/jobs/"+c.createJob(api.JobTypeSfx, "rain").ID.String()+"/events", nil)
}

func TestBodyLimit_RefusesBeforeTheBodyIsSent(t *testing.T) {
	guest := newFixture(t).createGuest()

	for path, contentLength := range map[string]int{"/chat": 64<<10 + 1, "/tools/run": 8<<20 + 1, "/uploads": 11 << 20, "/documents": 21 << 20} {
		assert.Equal(t, http.StatusRequestEntityTooLarge, guest.sendHeaderOnly(path, contentLength), path)
	}
}

func TestUserConcurrency_CountsOpenStreams(t *testing.T) {
	guest := newFixture(t, withVariable("USER_CONCURRENT_REQUESTS", "2")).createGuest()
	guest.followQueuedJob()
	guest.followQueuedJob()

	assert.Equal(t, api.ErrorCodeRateLimited, guest.send("GET", "/account", nil).getError().Code)
}

func TestUserConcurrency_DoesNotLimitAnotherUser(t *testing.T) {
	f := newFixture(t, withVariable("USER_CONCURRENT_REQUESTS", "1"))
	f.createGuest().followQueuedJob()

	assert.Equal(t, http.StatusOK, f.createGuest().send("GET", "/account", nil).status)
}

func TestUserConcurrency_ReleasesDisconnectedStream(t *testing.T) {
	f := newFixture(t, withVariable("USER_CONCURRENT_REQUESTS", "1"))
	guest := f.createGuest()

	guest.followQueuedJob().disconnect()

	f.waitUntil(func() bool { return guest.send("GET", "/account", nil).status == http.StatusOK })
}

func TestAddressConcurrency_CountsRequestsWithoutSession(t *testing.T) {
	signedOut := newFixture(t, withVariable("ADDRESS_CONCURRENT_REQUESTS", "1")).createSignedOutClient()
	require.Equal(t, http.StatusContinue, signedOut.sendHeaderOnly("/auth/anonymous", 10))

	assert.Equal(t, http.StatusTooManyRequests, signedOut.sendHeaderOnly("/auth/anonymous", 10))
}

func (c *client) startEightUploads() {
	for range 8 {
		require.Equal(c.t, http.StatusContinue, c.sendHeaderOnly("/uploads", 1<<20))
	}
}

func TestUploadConcurrency_RefusesNinthFileOfUser(t *testing.T) {
	guest := newFixture(t).createGuest()
	guest.startEightUploads()

	assert.Equal(t, http.StatusTooManyRequests, guest.sendHeaderOnly("/documents", 1<<20))
}

func TestUploadConcurrency_Refuses65thFileOfProcess(t *testing.T) {
	f := newFixture(t)
	for range 8 {
		f.createGuest().startEightUploads()
	}

	assert.Equal(t, http.StatusTooManyRequests, f.createGuest().sendHeaderOnly("/uploads", 1<<20))
}

func TestExportConcurrency_RefusesThirdExportOfUser(t *testing.T) {
	f := newFixture(t)
	guest := f.createGuest()
	tx, err := openPool(t, f.Pool.Config().ConnString()).Begin(t.Context())
	require.NoError(t, err)
	defer func() { require.NoError(t, tx.Rollback(t.Context())) }()
	_, err = tx.Exec(t.Context(), `LOCK TABLE scans`) // Blocks every export.
	require.NoError(t, err)
	for range 2 {
		guest.writeRawRequest("GET", "/account/export", "Connection: close\r\n\r\n")
	}
	f.waitUntil(func() bool { return f.countRows(`pg_locks WHERE relation = 'scans'::regclass AND NOT granted`) == 2 })

	assert.Equal(t, api.ErrorCodeRateLimited, guest.send("GET", "/account/export", nil).getError().Code)
}

func TestUploadRate_Allows300AnHour(t *testing.T) {
	guest := newFixture(t).createGuest()
	isLimited := func() bool { return guest.send("POST", "/uploads", nil).status == http.StatusTooManyRequests }
	for range 300 {
		require.False(t, isLimited())
	}

	// The limit regains one request every 12 s, so the loop may have earned a few.
	assert.Eventually(t, isLimited, waitTimeout, waitInterval)
}

func TestSignIn_RevokesLeastRecentlyUsedOf50Sessions(t *testing.T) {
	f := newFixture(t)
	oldestDevice := f.signIn(testEmail)
	f.execSQL(`
		INSERT INTO sessions (user_id, kind, device_name, created_at, last_used_at)
		SELECT $1, 'phone', '', now(), now() FROM generate_series(1, 49)`, oldestDevice.user.ID)

	newestDevice := f.signIn(testEmail)

	assert.Len(t, newestDevice.listSessions(), 50)
	assert.Equal(t, http.StatusUnauthorized, oldestDevice.send("GET", "/account", nil).status)
}

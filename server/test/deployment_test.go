//go:build deployment

package test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"medley/server/api"
	"medley/server/dev/samplefile"
)

func TestDeployment_ResumesAndStopsAReplyThroughAnotherProcess(t *testing.T) {
	d := newDeployment(t)
	d.setPausedScript(createWords(40), 10)
	guest := d.createGuestOn(d.startAPI())
	otherProcess := guest.withURL(d.startAPI().getURL())
	replyID := guest.openChat(createChatRequest("hello")).readReplyID()
	stream := otherProcess.followReply(replyID)
	stream.readUntilText("w10")

	otherProcess.stopReply(replyID)

	reply := stream.readReply()
	assert.Equal(t, api.MessageStatusStopped, reply.Status)
	assert.Equal(t, createWords(10)+" ", reply.Text)
}

func TestDeployment_SIGTERMDrainsAReplyWithoutFollowers(t *testing.T) {
	d := newDeployment(t)
	resume := d.setPausedScript(createWords(40), 10)
	server := d.startAPI()
	stream := d.createGuestOn(server).openChat(createChatRequest("hello"))
	stream.readUntilText("w10")
	stream.disconnect()

	require.NoError(t, server.Process.Signal(syscall.SIGTERM))
	d.waitUntil(func() bool {
		_, err := http.Head(server.getURL() + "/healthz")
		return err != nil
	})
	resume()

	require.NoError(t, server.Wait())
	assert.Equal(t, []string{createWords(40)}, d.queryTexts(`SELECT text FROM messages WHERE role = 'assistant' AND status = 'done'`))
}

func TestDeployment_ReleasesCreditsOfAScanAfterSIGKILL(t *testing.T) {
	d := newDeployment(t)
	d.setPausedScript(`{"text": "Open daily"}`, 1)
	server := d.startAPI()
	d.startWorker()
	guest := d.createGuestOn(server)
	body, err := json.Marshal(guest.createPhotoRequest(samplefile.CreateJPEG(t)))
	require.NoError(t, err)
	guest.writeRawRequest("POST", "/scans", fmt.Sprintf("Content-Length: %d\r\n\r\n%s", len(body), body))
	d.waitUntil(func() bool { return d.countRows("credit_reservations") == 1 })

	require.NoError(t, server.Process.Kill())

	assert.Eventually(t, func() bool { return d.countRows("credit_reservations") == 0 }, recoveryTimeout, time.Second)
}

func TestDeployment_HasNoDevRoute(t *testing.T) {
	d := newDeployment(t)
	guest := d.createGuestOn(d.startAPI())

	for path, method := range map[string]string{"/dev/mail": "GET", "/dev/balance": "PUT", "/dev/receipts": "POST"} {
		assert.Equal(t, http.StatusNotFound, guest.send(method, path, object{}).status, path)
	}
}

func TestDeployment_RefusesTheDevEntrysToken(t *testing.T) {
	d := newDeployment(t)

	result := d.createGuest().withURL(d.startAPI().getURL()).send("GET", "/account", nil)

	assert.Equal(t, http.StatusUnauthorized, result.status)
}

func TestDeployment_RefusesTheDevEntrysReceipt(t *testing.T) {
	d := newDeployment(t)
	guest := d.createGuestOn(d.startAPI("RECEIPT_PUBLIC_KEY=O2onvM62pC1io6jQKm8Nc2UyFXcd4kOmOsBIoYtZ2ik="))

	result := guest.restoreReceipt(d.createGuest().issueReceipt("plus_monthly"))

	assert.Equal(t, api.ErrorCodeInvalidReceipt, result.getError().Code)
}

func TestDeployment_SharesRateLimitsBetweenProcesses(t *testing.T) {
	d := newDeployment(t)
	firstServer, secondServer := d.startAPI("USER_REQUESTS_PER_MINUTE=1"), d.startAPI("USER_REQUESTS_PER_MINUTE=1")
	guest := d.createGuestOn(firstServer)
	guest.getAccount()

	result := guest.withURL(secondServer.getURL()).send("GET", "/account", nil)

	assert.Equal(t, http.StatusTooManyRequests, result.status)
}

func TestDeployment_TrustsForwardedAddressesOnlyFromConfiguredProxies(t *testing.T) {
	expectedStatuses := map[string]int{"": http.StatusTooManyRequests, "127.0.0.1/32": http.StatusOK}
	for trustedProxies, expectedStatus := range expectedStatuses {
		t.Run("TRUSTED_PROXIES="+trustedProxies, func(t *testing.T) {
			server := newDeployment(t).startAPI("AUTH_REQUESTS_PER_MINUTE=1", "TRUSTED_PROXIES="+trustedProxies)
			createGuestFrom := func(forwardedAddress string) int {
				request, err := http.NewRequest("POST", server.getURL()+"/auth/anonymous", nil)
				require.NoError(t, err)
				request.Header.Set("X-Forwarded-For", forwardedAddress)
				httpResponse, err := http.DefaultClient.Do(request)
				require.NoError(t, err)
				return readResponse(t, httpResponse).status
			}
			createGuestFrom("192.0.2.1")

			assert.Equal(t, expectedStatus, createGuestFrom("192.0.2.2"))
		})
	}
}

func TestDeployment_ServesMetricsOnTheirOwnAddress(t *testing.T) {
	d := newDeployment(t)
	server := d.startAPI()
	d.createGuestOn(server).completeChat(createChatRequest("hello"))

	metrics := string(downloadURL(t, "http://"+server.metricsAddress+"/metrics").body)

	for _, sample := range []string{`medley_first_delta_seconds_count{model="swift"} 1`, `medley_credits_total{reason="usage"} 1`, "medley_queued_jobs 0"} {
		assert.Contains(t, metrics, sample)
	}
	assert.Equal(t, http.StatusNotFound, downloadURL(t, server.getURL()+"/metrics").status)
}

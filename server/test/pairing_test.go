package test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"medley/server/api"
)

// unknownUserCode has vowels, which no issued code has.
const unknownUserCode = "AAAAAAAA"

func (f *fixture) startPairing() api.Pairing {
	return decodeBody[api.Pairing](f.createSignedOutClient().send("POST", "/auth/pairings", object{"deviceName": "Round watch"}))
}

func (f *fixture) pollPairing(pairing api.Pairing) response {
	return f.createSignedOutClient().send("POST", "/auth/pairings/token", object{"deviceCode": pairing.DeviceCode})
}

func (c *client) approvePairing(userCode string) response {
	return c.send("POST", "/auth/pairings/approve", object{"userCode": userCode})
}

func (f *fixture) startApprovedPairing(phone *client) api.Pairing {
	pairing := f.startPairing()
	phone.approvePairing(pairing.UserCode).requireSuccess()
	return pairing
}

func (f *fixture) pairWatch(phone *client) *client {
	result := decodeBody[api.PairingResult](f.pollPairing(f.startApprovedPairing(phone)))
	return &client{t: f.t, url: f.url, token: result.Token}
}

func TestPollPairing_HasNoTokenBeforeApproval(t *testing.T) {
	f := newFixture(t)

	assert.Empty(t, decodeBody[api.PairingResult](f.pollPairing(f.startPairing())).Token)
}

func TestPollPairing_ReturnsTheTokenOnce(t *testing.T) {
	f := newFixture(t)
	phone := f.createGuest()
	pairing := f.startApprovedPairing(phone)

	var polls sync.WaitGroup
	for range 5 {
		polls.Go(func() { f.pollPairing(pairing) })
	}
	polls.Wait()

	assert.Len(t, phone.listSessions(), 2)
}

func TestPollPairing_RefusesExpiredPairing(t *testing.T) {
	f := newFixture(t)
	pairing := f.startPairing()

	f.advanceClock(5 * time.Minute)

	assert.Equal(t, api.ErrorCodeInvalidCode, f.pollPairing(pairing).getError().Code)
}

func TestPollPairing_RefusesAfterTheApproverSignedOut(t *testing.T) {
	f := newFixture(t)
	phone := f.createGuest()
	pairing := f.startApprovedPairing(phone)

	phone.send("POST", "/auth/sign-out", nil).requireSuccess()

	assert.Equal(t, api.ErrorCodeInvalidCode, f.pollPairing(pairing).getError().Code)
}

func TestPollPairing_DoesNotCountAgainstTheAuthLimit(t *testing.T) {
	f := newFixture(t, withVariable("AUTH_REQUESTS_PER_MINUTE", "3"))
	phone, pairing := f.createGuest(), f.startPairing()

	for range 5 {
		f.pollPairing(pairing).requireSuccess()
	}

	assert.Equal(t, http.StatusOK, phone.approvePairing(pairing.UserCode).status)
}

func TestApprovePairing_RefusesExpiredCode(t *testing.T) {
	f := newFixture(t)
	pairing := f.startPairing()

	f.advanceClock(5 * time.Minute)

	assert.Equal(t, api.ErrorCodeInvalidCode, f.createGuest().approvePairing(pairing.UserCode).getError().Code)
}

func TestApprovePairing_RefusesCodeThatAnotherUserApproved(t *testing.T) {
	f := newFixture(t)
	pairing := f.startApprovedPairing(f.createGuest())

	assert.Equal(t, api.ErrorCodeInvalidCode, f.createGuest().approvePairing(pairing.UserCode).getError().Code)
}

func TestApprovePairing_RefusesMalformedCode(t *testing.T) {
	assert.Equal(t, api.ErrorCodeInvalidRequest, newFixture(t).createGuest().approvePairing("1234").getError().Code)
}

func TestApprovePairing_RefusesTheRightCodeAfterFiveWrongOnes(t *testing.T) {
	f := newFixture(t)
	phone := f.createGuest()
	for range 5 {
		require.Equal(t, api.ErrorCodeInvalidCode, phone.approvePairing(unknownUserCode).getError().Code)
	}

	assert.Equal(t, api.ErrorCodeRateLimited, phone.approvePairing(f.startPairing().UserCode).getError().Code)
}

func TestApprovePairing_AcceptsAgainAfterTheFailureWindow(t *testing.T) {
	f := newFixture(t)
	phone := f.createGuest()
	for range 5 {
		phone.approvePairing(unknownUserCode)
	}

	f.advanceClock(15 * time.Minute)

	assert.Equal(t, http.StatusOK, phone.approvePairing(f.startPairing().UserCode).status)
}

func TestDeleteExpiredRecords_RemovesExpiredPairings(t *testing.T) {
	f := newFixture(t)
	f.startPairing()
	f.advanceClock(6 * time.Minute)
	f.startPairing()

	require.NoError(t, f.Accounts.DeleteExpiredRecords(t.Context()))

	assert.Equal(t, 1, f.countRows("watch_pairings"))
}

func TestWatchSession_SharesThePhonesHistory(t *testing.T) {
	f := newFixture(t)
	phone, request := f.createGuest(), createChatRequest("From the wrist")

	f.pairWatch(phone).completeChat(request)

	assert.Equal(t, []string{"From the wrist"}, phone.listPromptTexts(request.ConversationID))
}

func TestWatchSession_EndsWhenThePhoneRevokesIt(t *testing.T) {
	f := newFixture(t)
	phone := f.createGuest()
	watch := f.pairWatch(phone)

	phone.send("DELETE", "/sessions/"+phone.listSessions()[1].ID.String(), nil).requireSuccess()

	assert.Equal(t, http.StatusUnauthorized, watch.send("GET", "/models", nil).status)
}

func TestWatchSession_IsForbiddenOutsideTheAllowlist(t *testing.T) {
	f := newFixture(t)
	watch := f.pairWatch(f.createGuest())

	var allowedRoutes []string
	for _, route := range f.listAuthenticatedRoutes() {
		path := pathParameterPattern.ReplaceAllString(route.pattern, uuid.NewString())
		if watch.send(route.method, path, nil).status != http.StatusForbidden {
			allowedRoutes = append(allowedRoutes, route.method+" "+route.pattern)
		}
	}

	assert.ElementsMatch(t, []string{
		"GET /models", "GET /voices", "GET /settings", "GET /conversations", "GET /conversations/{id}/messages",
		"POST /chat", "POST /messages/{id}/replies", "GET /messages/{id}/events", "POST /messages/{id}/stop",
	}, allowedRoutes)
}

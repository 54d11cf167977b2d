package test

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"medley/server/api"
	"medley/server/dev/fakeprovider"
)

// createWords returns "w1 w2 ... wN".
func createWords(wordCount int) string {
	words := make([]string, wordCount)
	for index := range words {
		words[index] = fmt.Sprintf("w%d", index+1)
	}
	return strings.Join(words, " ")
}

func TestChat_StreamsAndStoresTheSameText(t *testing.T) {
	f := newFixture(t)
	f.setScript(fakeprovider.Script{Text: "Tea is 茶🍵 in Chinese."})
	guest, request := f.createGuest(), createChatRequest("hello")

	stream := guest.openChat(request)
	stream.readReply()

	assert.Equal(t, "Tea is 茶🍵 in Chinese.", stream.text)
	assert.Equal(t, stream.text, guest.listMessages(request.ConversationID)[0].Text)
}

func TestChat_ChargesEachStartedThousandTokens(t *testing.T) {
	f := newFixture(t)
	f.setScript(fakeprovider.Script{Text: strings.Repeat("abc ", 1500)})
	guest := f.createGuest()

	reply := guest.completeChat(createModelRequest("iris"))

	assert.Equal(t, 4, reply.CreditsCharged)
	assert.Equal(t, 46, guest.getBalance())
}

func TestChat_RepeatedRequestIsChargedOnce(t *testing.T) {
	f := newFixture(t)
	guest, request := f.createGuest(), createChatRequest("hello")
	firstReply := guest.completeChat(request)

	secondReply := guest.completeChat(request)

	assert.Equal(t, firstReply, secondReply)
	assert.Equal(t, 49, guest.getBalance())
	assert.Len(t, f.listProviderRequests(), 1)
}

func TestChat_RequestRepeatedWhileStreamingFollowsTheSameReply(t *testing.T) {
	f := newFixture(t)
	resume := f.setPausedScript(createWords(5), 1)
	guest, request := f.createGuest(), createChatRequest("hello")
	firstStream := guest.openChat(request)

	secondStream := guest.openChat(request)
	resume()

	assert.Equal(t, firstStream.readReply(), secondStream.readReply())
	assert.Equal(t, 2, f.countRows("messages"))
}

func TestChat_AdmitsOneOfTenConcurrentSendsOnBalanceOne(t *testing.T) {
	f := newFixture(t)
	f.setPausedScript("held", 0)
	guest := f.createGuest()
	guest.setBalance(1)

	var admittedCount atomic.Int32
	var senders sync.WaitGroup
	for range 10 {
		senders.Go(func() {
			httpResponse := guest.openJSON("POST", "/chat", createChatRequest("hello"))
			defer httpResponse.Body.Close()
			if httpResponse.StatusCode == http.StatusOK {
				admittedCount.Add(1)
			}
		})
	}
	senders.Wait()

	assert.EqualValues(t, 1, admittedCount.Load())
}

func TestChat_BalanceHeldByRunningReplyIsCreditsReserved(t *testing.T) {
	f := newFixture(t)
	f.setPausedScript("held", 0)
	guest := f.createGuest()
	guest.setBalance(1)
	guest.openChat(createChatRequest("first"))

	result := guest.send("POST", "/chat", createChatRequest("second"))

	assert.Equal(t, api.ErrorCodeCreditsReserved, result.getError().Code)
}

func TestChat_BalanceZeroIsRefusedAndStoresNothing(t *testing.T) {
	f := newFixture(t)
	guest := f.createGuest()
	guest.setBalance(0)

	result := guest.send("POST", "/chat", createChatRequest("hello"))

	assert.Equal(t, api.ErrorCodeInsufficientCredits, result.getError().Code)
	assert.Empty(t, guest.listConversations())
}

func TestChat_CutsReplyToTheBalance(t *testing.T) {
	f := newFixture(t)
	f.setScript(fakeprovider.Script{Text: strings.Repeat("abc ", 6000)})
	guest := f.createGuest()
	guest.setBalance(2)

	reply := guest.completeChat(createChatRequest("hello"))

	assert.Equal(t, api.MessageCutoffReasonBalance, reply.CutoffReason)
	assert.Equal(t, 0, guest.getBalance())
}

func TestChat_LabelsReplyCutByTheModelLimit(t *testing.T) {
	f := newFixture(t)
	f.setScript(fakeprovider.Script{Text: strings.Repeat("abc ", 4001)})

	reply := f.createGuest().completeChat(createChatRequest("hello"))

	assert.Equal(t, api.MessageCutoffReasonLength, reply.CutoffReason)
}

func TestChat_FailureAfterPartialTextIsFree(t *testing.T) {
	f := newFixture(t)
	f.setScript(fakeprovider.Script{Text: "Half an answer", IsCutOff: true})
	guest := f.createGuest()

	failure := guest.openChat(createChatRequest("hello")).readError()

	assert.Equal(t, api.ErrorCodeProviderError, failure.Code)
	assert.Equal(t, 50, guest.getBalance())
	assert.Zero(t, f.countRows("credit_reservations"))
}

func TestChat_PaidModelRequiresPlan(t *testing.T) {
	f := newFixture(t)

	result := f.createGuest().send("POST", "/chat", createModelRequest("sage"))

	assert.Equal(t, api.ErrorCodePlanRequired, result.getError().Code)
}

func TestChat_AcceptsPromptOf4000CodePoints(t *testing.T) {
	f := newFixture(t)

	reply := f.createGuest().completeChat(createChatRequest(strings.Repeat("🍵", 4000)))

	assert.Equal(t, api.MessageStatusDone, reply.Status)
}

func TestChat_RefusesInvalidText(t *testing.T) {
	for name, text := range map[string]string{"too long": strings.Repeat("a", 4001), "blank": " \n", "NUL": "a\x00b"} {
		t.Run(name, func(t *testing.T) {
			result := newFixture(t).createGuest().send("POST", "/chat", createChatRequest(text))

			assert.Equal(t, api.ErrorCodeInvalidRequest, result.getError().Code)
		})
	}
}

func TestChat_RefusesAnotherUsersConversation(t *testing.T) {
	f := newFixture(t)
	request := createChatRequest("hello")
	f.createGuest().completeChat(request)

	result := f.createGuest().send("POST", "/chat", createFollowUp(request, "intrusion"))

	assert.Equal(t, api.ErrorCodeNotFound, result.getError().Code)
}

func TestChat_ReplySurvivesDisconnect(t *testing.T) {
	f := newFixture(t)
	resume := f.setPausedScript(createWords(40), 10)
	guest := f.createGuest()
	firstStream := guest.openChat(createChatRequest("hello"))
	firstStream.readUntilText("w10")
	firstStream.disconnect()

	secondStream := guest.followReply(firstStream.readReplyID())
	resume()
	secondStream.readReply()

	assert.Equal(t, createWords(40), secondStream.text)
	assert.Len(t, f.listProviderRequests(), 1)
	assert.Equal(t, 49, guest.getBalance())
}

func TestChat_AnotherProcessFollowsCheckpoints(t *testing.T) {
	f := newFixture(t)
	resume := f.setPausedScript(createWords(40), 10)
	guest := f.createGuest()
	replyID := guest.openChat(createChatRequest("hello")).readReplyID()
	_, otherURL := f.startProcess()

	stream := guest.withURL(otherURL).followReply(replyID)
	stream.readUntilText("w10")
	resume()
	stream.readReply()

	assert.Equal(t, createWords(40), stream.text)
}

func TestStop_KeepsAndChargesPartialText(t *testing.T) {
	f := newFixture(t)
	f.setPausedScript(createWords(20), 1)
	guest, request := f.createGuest(), createChatRequest("hello")
	stream := guest.openChat(request)
	stream.readUntilText("w1")

	guest.stopReply(stream.readReplyID())

	reply := guest.listMessages(request.ConversationID)[0]
	assert.Equal(t, api.MessageStatusStopped, reply.Status)
	assert.Equal(t, "w1 ", reply.Text)
	assert.Equal(t, 49, guest.getBalance())
}

func TestStop_CancelsTheProviderRequest(t *testing.T) {
	f := newFixture(t)
	f.setPausedScript(createWords(20), 1)
	guest := f.createGuest()
	stream := guest.openChat(createChatRequest("hello"))
	stream.readUntilText("w1")

	guest.stopReply(stream.readReplyID())

	require.Len(t, f.listProviderRequests(), 1)
	f.waitUntil(func() bool { return f.providerContexts[0].Err() == context.Canceled })
}

func TestStop_IsFreeBeforeTheFirstDelta(t *testing.T) {
	f := newFixture(t)
	f.setPausedScript("held", 0)
	guest := f.createGuest()

	guest.stopReply(guest.openChat(createChatRequest("hello")).readReplyID())

	assert.Equal(t, 50, guest.getBalance())
}

func TestStop_ReachesAnotherProcess(t *testing.T) {
	f := newFixture(t)
	f.setPausedScript(createWords(20), 1)
	guest := f.createGuest()
	stream := guest.openChat(createChatRequest("hello"))
	_, otherURL := f.startProcess()

	guest.withURL(otherURL).stopReply(stream.readReplyID())

	assert.Equal(t, api.MessageStatusStopped, stream.readReply().Status)
}

func TestFailAbandonedReplies_FailsReplyAndReleasesReservation(t *testing.T) {
	f := newFixture(t)
	guest, request := f.createGuest(), createChatRequest("hello")
	replyID := guest.completeChat(request).ID
	f.abandonReply(guest, replyID)

	require.NoError(t, f.Chat.FailAbandonedReplies(t.Context()))

	assert.Equal(t, api.MessageStatusFailed, guest.listMessages(request.ConversationID)[0].Status)
	assert.Zero(t, f.countRows("credit_reservations"))
}

// abandonReply puts a reply in the state that a killed process leaves.
func (f *fixture) abandonReply(owner *client, replyID uuid.UUID) {
	f.execSQL(`UPDATE messages SET status = 'streaming', credits_charged = 0, heartbeat_at = now() - interval '1 minute' WHERE id = $1`, replyID)
	f.execSQL(`INSERT INTO credit_reservations VALUES ($1, $2, 5, now() + interval '1 hour')`, replyID, owner.user.ID)
}

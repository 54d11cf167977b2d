package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"medley/server/api"
)

// tablesDroppedByMerge are those whose guest rows are deleted. Every other table must keep its rows.
var tablesDroppedByMerge = []string{"users", "settings", "sessions", "watch_pairings", "credit_ledger", "merged_guests"}

func TestMergeGuest_MovesTheRowsOfEveryTable(t *testing.T) {
	f := newFixture(t)
	f.signIn(testEmail)
	guest := f.createGuest()
	f.populateAccount(guest)
	expectedRowCounts := f.countUserRows()

	f.convertGuest(guest)

	rowCounts := f.countUserRows()
	for _, table := range tablesDroppedByMerge {
		delete(expectedRowCounts, table)
		delete(rowCounts, table)
	}
	assert.Equal(t, expectedRowCounts, rowCounts, "set isMerged in account.userTables")
}

func TestMergeGuest_SignsInToTheAccountWithBothHistories(t *testing.T) {
	f := newFixture(t)
	owner, guest := f.signIn(testEmail), f.createGuest()
	owner.completeChat(createChatRequest("first"))
	guest.completeChat(createChatRequest("second"))

	merged := f.convertGuest(guest)

	assert.Equal(t, owner.user.ID, merged.user.ID)
	assert.Len(t, merged.listConversations(), 2)
}

func TestMergeGuest_MovesOnlyPaidCredits(t *testing.T) {
	testCases := map[string]struct{ guestBalance, expectedBalance int }{
		"balance above the purchased total": {guestBalance: 250, expectedBalance: 250},
		"balance below the purchased total": {guestBalance: 30, expectedBalance: 80},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.signIn(testEmail)
			guest := f.createGuest()
			guest.buyProduct("credits_200")
			guest.setBalance(testCase.guestBalance)

			assert.Equal(t, testCase.expectedBalance, f.convertGuest(guest).user.CreditBalance)
		})
	}
}

func TestMergeGuest_KeepsTheBetterPlan(t *testing.T) {
	for ownerProductID, guestProductID := range map[string]string{"plus_monthly": "pro_monthly", "pro_monthly": "plus_monthly"} {
		t.Run(ownerProductID, func(t *testing.T) {
			f := newFixture(t)
			f.signIn(testEmail).buyProduct(ownerProductID)
			guest := f.createGuest()
			guest.buyProduct(guestProductID)

			assert.Equal(t, api.PlanPro, f.convertGuest(guest).user.Plan)
		})
	}
}

// createUserWithTwoSubscriptions returns a merged account whose pro plan ends in 20 days and whose plus plan ends in 30.
func (f *fixture) createUserWithTwoSubscriptions() *client {
	f.signIn(testEmail).buyProduct("pro_monthly")
	f.advanceClock(10 * 24 * time.Hour)
	guest := f.createGuest()
	guest.buyProduct("plus_monthly")
	return f.convertGuest(guest)
}

func TestMergeGuest_FallsBackToTheOtherSubscription(t *testing.T) {
	f := newFixture(t)
	user := f.createUserWithTwoSubscriptions()

	f.advanceClock(21 * 24 * time.Hour)

	assert.Equal(t, api.PlanPlus, user.getAccount().Plan)
}

func TestMergeGuest_GrantsDailyCreditsFromTheEndOfTheLastSubscription(t *testing.T) {
	f := newFixture(t)
	user := f.createUserWithTwoSubscriptions()
	user.setBalance(0)

	f.advanceClock(32 * 24 * time.Hour)

	assert.Equal(t, 20, user.getBalance())
}

func TestMergeGuest_KeepsTheSettingsOfTheAccount(t *testing.T) {
	f := newFixture(t)
	f.signIn(testEmail).updateSettings(func(settings *api.Settings) { settings.SystemPrompt = "Be brief." }).requireSuccess()

	merged := f.convertGuest(f.createGuest())

	assert.Equal(t, "Be brief.", decodeBody[api.Settings](merged.send("GET", "/settings", nil)).SystemPrompt)
}

func TestMergeGuest_LetsTheAccountRedeemAnUndeliveredReceipt(t *testing.T) {
	f := newFixture(t)
	f.signIn(testEmail)
	guest := f.createGuest()
	receipt := guest.issueReceipt("credits_200")

	user := decodeBody[api.User](f.convertGuest(guest).redeemReceipt(receipt))

	assert.Equal(t, 250, user.CreditBalance)
}

func TestMergeGuest_KeepsTheCodeValidUntilRunningWorkEnds(t *testing.T) {
	f := newFixture(t)
	f.signIn(testEmail)
	resume := f.setPausedScript("one two", 1)
	guest, proof := f.createGuest(), f.requestCode(testEmail)
	stream := guest.openChat(createChatRequest("hello"))
	require.Equal(t, api.ErrorCodeConflict, guest.send("POST", "/auth/convert", proof).getError().Code)

	resume()
	stream.readReply()

	assert.Equal(t, testEmail, f.createClient(guest.send("POST", "/auth/convert", proof)).user.Email)
}

func TestConvertGuest_RefusesRegisteredCaller(t *testing.T) {
	f := newFixture(t)
	f.signIn(testEmail)

	failure := f.signIn("writer@example.com").send("POST", "/auth/convert", f.requestCode(testEmail)).getError()

	assert.Equal(t, api.ErrorCodeConflict, failure.Code)
}

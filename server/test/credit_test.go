package test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"medley/server/api"
	"medley/server/internal/apperror"
)

const oneDay = 24 * time.Hour

func TestDailyGrant(t *testing.T) {
	testCases := map[string]struct{ balance, dayCount, expectedBalance int }{
		"is not due on the signup day": {balance: 5, dayCount: 0, expectedBalance: 5},
		"adds 10 a day":                {balance: 5, dayCount: 1, expectedBalance: 15},
		"includes missed days":         {balance: 5, dayCount: 3, expectedBalance: 35},
		"stops at 50":                  {balance: 45, dayCount: 1, expectedBalance: 50},
		"never lowers a balance":       {balance: 200, dayCount: 1, expectedBalance: 200},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			guest := f.createGuest()
			guest.setBalance(testCase.balance)

			f.advanceClock(time.Duration(testCase.dayCount) * oneDay)

			assert.Equal(t, testCase.expectedBalance, guest.getBalance())
		})
	}
}

func TestDailyGrant_IsAppliedOncePerDay(t *testing.T) {
	f := newFixture(t)
	guest := f.createGuest()
	guest.setBalance(0)
	f.advanceClock(oneDay)
	guest.getBalance()

	assert.Equal(t, 10, guest.getBalance())
}

func TestReservation_DoesNotChangeTheBalance(t *testing.T) {
	f := newFixture(t)
	f.setPausedScript("held", 0)
	guest := f.createGuest()

	guest.openChat(createChatRequest("hello"))

	assert.Equal(t, 50, guest.getBalance())
}

func TestReserve_ReportsRunningWorkBeforeAvailableCredits(t *testing.T) {
	f := newFixture(t)
	userID, workID := f.createGuest().user.ID, uuid.New()
	reserveBalance := func(tx pgx.Tx) error {
		wallet, err := f.Credits.LockWallet(t.Context(), tx, userID)
		require.NoError(t, err)
		return wallet.Reserve(t.Context(), workID, wallet.Balance)
	}
	require.NoError(t, pgx.BeginFunc(t.Context(), f.Pool, reserveBalance))

	err := pgx.BeginFunc(t.Context(), f.Pool, reserveBalance)

	assert.Equal(t, api.ErrorCodeConflict, apperror.From(err).Code)
}

func TestReleaseExpiredReservations_KeepsUnexpiredOnes(t *testing.T) {
	f := newFixture(t)
	userID := f.createGuest().user.ID
	f.execSQL(`INSERT INTO credit_reservations VALUES ($1, $2, 5, now() - interval '1 second')`, uuid.New(), userID)
	f.execSQL(`INSERT INTO credit_reservations VALUES ($1, $2, 5, now() + interval '1 hour')`, uuid.New(), userID)

	require.NoError(t, f.Credits.ReleaseExpiredReservations(t.Context()))

	assert.Equal(t, 1, f.countRows("credit_reservations"))
}

func TestLedger_NamesWhatAChargeWasFor(t *testing.T) {
	guest := newFixture(t).createGuest()
	reply := guest.completeChat(createChatRequest("hello"))

	entry := guest.listLedger()[0]

	assert.Equal(t, api.CreditLedger{
		ID: entry.ID, UserID: guest.user.ID, CreatedAt: entry.CreatedAt,
		Delta: -1, Reason: api.LedgerReasonUsage, RefID: reply.ID.String(), Feature: api.LedgerFeatureChat, Detail: "Swift",
	}, entry)
}

func TestLedger_SecondPageContinuesTheFirst(t *testing.T) {
	guest := newFixture(t).createGuest()
	for balance := range 50 {
		guest.setBalance(balance)
	}
	firstPage := decodeBody[api.LedgerPage](guest.send("GET", "/credits/ledger", nil))

	secondPage := decodeBody[api.LedgerPage](guest.send("GET", "/credits/ledger?cursor="+firstPage.NextCursor, nil))

	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, api.LedgerReasonSignup, secondPage.Items[0].Reason)
}

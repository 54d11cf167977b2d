package test

import (
	"crypto/ed25519"
	"sync"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"medley/server/api"
	"medley/server/dev/standin"
	"medley/server/internal/billing"
)

const subscriptionPeriod = 30 * oneDay

func TestRedeemReceipt_GrantsTheProduct(t *testing.T) {
	testCases := map[string]struct {
		expectedBalance int
		expectedPlan    api.Plan
	}{
		"credits_200":  {250, api.PlanFree},
		"plus_monthly": {1550, api.PlanPlus},
		"pro_monthly":  {5050, api.PlanPro},
	}
	for productID, testCase := range testCases {
		t.Run(productID, func(t *testing.T) {
			guest := newFixture(t).createGuest()

			user := decodeBody[api.User](guest.redeemReceipt(guest.issueReceipt(productID)))

			assert.Equal(t, testCase.expectedBalance, user.CreditBalance)
			assert.Equal(t, testCase.expectedPlan, user.Plan)
			assert.Equal(t, testCase.expectedPlan == api.PlanFree, user.AdsEnabled)
		})
	}
}

func TestRedeemReceipt_GrantsConcurrentReplaysOnce(t *testing.T) {
	for productID, expectedBalance := range map[string]int{"credits_200": 250, "plus_monthly": 1550} {
		t.Run(productID, func(t *testing.T) {
			guest := newFixture(t).createGuest()
			receipt := guest.issueReceipt(productID)

			var requests sync.WaitGroup
			for range 8 {
				requests.Go(func() { guest.redeemReceipt(receipt).requireSuccess() })
			}
			requests.Wait()

			assert.Equal(t, expectedBalance, guest.getBalance())
		})
	}
}

func TestRedeemReceipt_RefusesInvalidReceipt(t *testing.T) {
	f := newFixture(t)
	guest, otherGuest := f.createGuest(), f.createGuest()
	requireToken := func(token string, err error) string {
		require.NoError(t, err)
		return token
	}
	claims := billing.ReceiptClaims{UserID: guest.user.ID, ProductID: "credits_200", TransactionID: "1"}
	unknownProduct, missingPeriod := claims, claims
	unknownProduct.ProductID, missingPeriod.ProductID = "credits_1000000", "plus_monthly"
	otherKey := ed25519.NewKeyFromSeed(make([]byte, ed25519.SeedSize))
	receipts := map[string]string{
		"malformed":            "not a receipt",
		"other key":            requireToken(jwt.NewWithClaims(jwt.SigningMethodEdDSA, claims).SignedString(otherKey)),
		"unsigned":             requireToken(jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)),
		"unknown product":      requireToken(standin.SignReceipt(unknownProduct)),
		"missing period":       requireToken(standin.SignReceipt(missingPeriod)),
		"foreign pack":         otherGuest.issueReceipt("credits_200"),
		"foreign subscription": otherGuest.issueReceipt("plus_monthly"),
	}

	for name, receipt := range receipts {
		assert.Equal(t, api.ErrorCodeInvalidReceipt, guest.redeemReceipt(receipt).getError().Code, name)
	}
	assert.Equal(t, guest.user, guest.getAccount())
}

func TestRedeemReceipt_IsUnavailableWithoutPublicKey(t *testing.T) {
	guest := newFixture(t, withVariable("RECEIPT_PUBLIC_KEY", "")).createGuest()

	assert.Equal(t, api.ErrorCodeUnavailable, guest.redeemReceipt(guest.issueReceipt("credits_200")).getError().Code)
}

func TestRedeemReceipt_NamesTheProductInTheLedger(t *testing.T) {
	guest := newFixture(t).createGuest()

	guest.buyProduct("plus_monthly")

	entry := guest.listLedger()[0]
	assert.Equal(t, api.LedgerReasonSubscription, entry.Reason)
	assert.Equal(t, "plus_monthly", entry.Detail)
}

func TestSubscription_RenewalExtendsThePlanAndGrantsAgain(t *testing.T) {
	f := newFixture(t)
	guest := f.createGuest()
	guest.buyProduct("plus_monthly")
	f.advanceClock(subscriptionPeriod)

	guest.buyProduct("plus_monthly")

	user := guest.getAccount()
	assert.Equal(t, 3050, user.CreditBalance)
	assert.WithinDuration(t, f.getTime().Add(subscriptionPeriod), user.SubscriptionExpiresAt, time.Minute)
}

func TestSubscription_UpgradeAppliesAtOnce(t *testing.T) {
	f := newFixture(t)
	guest := f.createGuest()
	guest.buyProduct("plus_monthly")
	f.advanceClock(oneDay)

	guest.buyProduct("pro_monthly")

	assert.Equal(t, api.PlanPro, guest.getAccount().Plan)
}

func TestSubscription_LateReceiptDoesNotUndoAnUpgrade(t *testing.T) {
	f := newFixture(t)
	guest := f.createGuest()
	plusReceipt := guest.issueReceipt("plus_monthly")
	f.advanceClock(oneDay)
	guest.buyProduct("pro_monthly")

	guest.restoreReceipt(plusReceipt).requireSuccess()

	assert.Equal(t, api.PlanPro, guest.getAccount().Plan)
}

func TestSubscription_ExpiryEndsThePlanAndKeepsCredits(t *testing.T) {
	f := newFixture(t)
	guest := f.createGuest()
	guest.buyProduct("plus_monthly")

	f.advanceClock(subscriptionPeriod)

	expectedUser := guest.user
	expectedUser.CreditBalance = 1550
	assert.Equal(t, expectedUser, guest.getAccount())
}

func TestRestore_MovesTheSubscriptionWithoutCredits(t *testing.T) {
	f := newFixture(t)
	buyer, restorer := f.createGuest(), f.createGuest()
	receipt := buyer.buyProduct("plus_monthly")

	user := decodeBody[api.User](restorer.restoreReceipt(receipt))

	assert.Equal(t, api.PlanPlus, user.Plan)
	assert.Equal(t, 50, user.CreditBalance)
	assert.Equal(t, api.PlanFree, buyer.getAccount().Plan)
}

func TestRestore_GivesLaterRenewalsToTheHolder(t *testing.T) {
	f := newFixture(t)
	buyer, restorer := f.createGuest(), f.createGuest()
	restorer.restoreReceipt(buyer.buyProduct("plus_monthly")).requireSuccess()
	f.advanceClock(subscriptionPeriod)

	user := decodeBody[api.User](restorer.redeemReceipt(buyer.issueReceipt("plus_monthly")))

	assert.Equal(t, 1550, user.CreditBalance)
}

func TestRestore_RefusesForeignPack(t *testing.T) {
	f := newFixture(t)

	failure := f.createGuest().restoreReceipt(f.createGuest().issueReceipt("credits_200")).getError()

	assert.Equal(t, api.ErrorCodeInvalidReceipt, failure.Code)
}

func TestRestore_RefusesExpiredForeignSubscription(t *testing.T) {
	f := newFixture(t)
	receipt := f.createGuest().buyProduct("plus_monthly")
	f.advanceClock(subscriptionPeriod)

	assert.Equal(t, api.ErrorCodeInvalidReceipt, f.createGuest().restoreReceipt(receipt).getError().Code)
}

func TestRestore_GrantsNothingAgainAfterAccountDeletion(t *testing.T) {
	f := newFixture(t)
	buyer, restorer := f.createGuest(), f.createGuest()
	plusReceipt, proReceipt := buyer.buyProduct("plus_monthly"), buyer.buyProduct("pro_monthly")
	buyer.deleteAccount()
	require.NoError(t, f.Accounts.DeleteRequestedAccounts(t.Context()))

	restorer.restoreReceipt(plusReceipt).requireSuccess()
	restorer.restoreReceipt(proReceipt).requireSuccess()

	assert.Equal(t, 50, restorer.getBalance())
}

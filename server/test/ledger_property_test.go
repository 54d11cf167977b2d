package test

import (
	"context"
	"fmt"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/billing"
	"medley/server/internal/credit"
)

const (
	ledgerSeedCount = 8
	ledgerStepCount = 150
)

// ledgerSimulation applies random operations to one user's credits.
type ledgerSimulation struct {
	f        *fixture
	owner    *client
	random   *rand.Rand
	workIDs  []uuid.UUID
	receipts []string
	// refundableDebits are the prices of media jobs that can still fail.
	refundableDebits []int
}

func TestLedger_HoldsItsInvariantUnderRandomOperations(t *testing.T) {
	for seed := range uint64(ledgerSeedCount) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			f := newFixture(t)
			s := &ledgerSimulation{f: f, owner: f.createGuest(), random: rand.New(rand.NewPCG(seed, 0))}
			operations := []func(){s.advanceClock, s.reserve, s.reserve, s.settle, s.settle, s.debitJob, s.debitJob, s.refundJob, s.purchase, s.replayReceipt}

			for step := range ledgerStepCount {
				operations[s.random.IntN(len(operations))]()
				s.requireInvariant(step)
			}
		})
	}
}

func (s *ledgerSimulation) requireInvariant(step int) {
	t := s.f.t
	var balance, ledgerSum, reservedCredits, grantedCredits, purchasedCredits int
	require.NoError(t, s.f.Pool.QueryRow(t.Context(), `
		SELECT credit_balance,
		       (SELECT sum(delta) FROM credit_ledger),
		       (SELECT coalesce(sum(amount), 0) FROM credit_reservations),
		       (SELECT coalesce(sum(delta), 0) FROM credit_ledger WHERE reason IN ('purchase', 'subscription')),
		       (SELECT coalesce(sum(credits), 0) FROM purchases)
		FROM users`).Scan(&balance, &ledgerSum, &reservedCredits, &grantedCredits, &purchasedCredits))
	require.Equal(t, ledgerSum, balance, "balance at step %d", step)
	require.GreaterOrEqual(t, balance, reservedCredits, "reservations at step %d", step)
	require.Equal(t, purchasedCredits, grantedCredits, "purchased credits at step %d", step)
	require.Equal(t, len(s.receipts), s.f.countRows("purchases"), "purchase count at step %d", step)
}

// changeWallet runs change in a transaction. The only errors allowed are refusals for lack of credits.
func (s *ledgerSimulation) changeWallet(change func(context.Context, *credit.Wallet) error) {
	ctx := s.f.t.Context()
	err := pgx.BeginFunc(ctx, s.f.Pool, func(tx pgx.Tx) error {
		wallet, err := s.f.Credits.LockWallet(ctx, tx, s.owner.user.ID)
		if err != nil {
			return err
		}
		return change(ctx, wallet)
	})
	if err != nil {
		refusals := []api.ErrorCode{api.ErrorCodeInsufficientCredits, api.ErrorCodeCreditsReserved}
		require.Contains(s.f.t, refusals, apperror.From(err).Code, err)
	}
}

// drawAmount sometimes exceeds the balance.
func (s *ledgerSimulation) drawAmount(wallet *credit.Wallet) int {
	return 1 + s.random.IntN(wallet.Balance+20)
}

func (s *ledgerSimulation) advanceClock() {
	s.f.advanceClock(time.Duration(s.random.IntN(40)) * oneDay)
	s.owner.getAccount()
}

func (s *ledgerSimulation) reserve() {
	workID := uuid.New()
	s.workIDs = append(s.workIDs, workID)
	s.changeWallet(func(ctx context.Context, wallet *credit.Wallet) error {
		return wallet.Reserve(ctx, workID, s.drawAmount(wallet))
	})
}

// settle may pick work that was refused or is already settled.
func (s *ledgerSimulation) settle() {
	if len(s.workIDs) == 0 {
		return
	}
	s.changeWallet(func(ctx context.Context, wallet *credit.Wallet) error {
		_, err := wallet.Settle(ctx, s.workIDs[s.random.IntN(len(s.workIDs))], credit.Charge{Credits: s.drawAmount(wallet)})
		return err
	})
}

func (s *ledgerSimulation) debitJob() {
	s.changeWallet(func(ctx context.Context, wallet *credit.Wallet) error {
		price := s.drawAmount(wallet)
		if err := wallet.CheckAvailable(price); err != nil {
			return err
		}
		s.refundableDebits = append(s.refundableDebits, price)
		return wallet.Apply(ctx, credit.Entry{Delta: -price, Reason: api.LedgerReasonUsage})
	})
}

func (s *ledgerSimulation) refundJob() {
	if len(s.refundableDebits) == 0 {
		return
	}
	price := s.refundableDebits[0]
	s.refundableDebits = s.refundableDebits[1:]
	s.changeWallet(func(ctx context.Context, wallet *credit.Wallet) error {
		return wallet.Apply(ctx, credit.Entry{Delta: price, Reason: api.LedgerReasonRefund})
	})
}

func (s *ledgerSimulation) purchase() {
	products := billing.ListProducts()
	s.receipts = append(s.receipts, s.owner.buyProduct(products[s.random.IntN(len(products))].ID))
}

func (s *ledgerSimulation) replayReceipt() {
	if len(s.receipts) > 0 {
		s.owner.restoreReceipt(s.receipts[s.random.IntN(len(s.receipts))]).requireSuccess()
	}
}

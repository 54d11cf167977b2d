// Package billing turns verified store receipts into credits and plans.
package billing

import (
	"context"
	"crypto/ed25519"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"medley/server/api"
	"medley/server/internal/credit"
	"medley/server/internal/postgres"
)

var errForeignReceipt = newInvalidReceipt("belongs to another user")

// Service redeems receipts.
type Service struct {
	pool       *pgxpool.Pool
	credits    *credit.Service
	receiptKey ed25519.PublicKey
	now        func() time.Time
}

// NewService returns a Service. With an empty receiptKey it refuses every receipt.
func NewService(pool *pgxpool.Pool, credits *credit.Service, receiptKey ed25519.PublicKey, now func() time.Time) *Service {
	return &Service{pool: pool, credits: credits, receiptKey: receiptKey, now: now}
}

// RedeemReceipt delivers the receipt's transaction to userID. Repeating it changes nothing.
func (s *Service) RedeemReceipt(ctx context.Context, userID uuid.UUID, request api.PurchaseRequest) error {
	receipt, err := s.verifyReceipt(request.Receipt)
	if err != nil {
		return err
	}
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		isBuyer, err := postgres.QueryOne(ctx, tx, pgx.RowTo[bool],
			`SELECT $1::uuid = $2 OR EXISTS (SELECT FROM merged_guests WHERE user_id = $1 AND guest_id = $2)`, userID, receipt.UserID)
		if err != nil {
			return fmt.Errorf("identify buyer: %w", err)
		}
		if receipt.product.Kind == api.ProductKindSubscription {
			return s.redeemSubscription(ctx, tx, subscriptionClaim{receipt: receipt, userID: userID, isBuyer: isBuyer, isRestore: request.IsRestore})
		}
		if !isBuyer {
			return errForeignReceipt
		}
		_, err = s.grantCredits(ctx, tx, userID, receipt)
		return err
	})
}

// grantCredits records the purchase and adds its credits, unless the transaction was redeemed before.
func (s *Service) grantCredits(ctx context.Context, tx pgx.Tx, userID uuid.UUID, receipt receipt) (isGranted bool, err error) {
	wallet, err := s.credits.LockWallet(ctx, tx, userID)
	if err != nil {
		return false, err
	}
	transactionHash := sha256.Sum256([]byte(receipt.TransactionID))
	result, err := tx.Exec(ctx, `INSERT INTO redeemed_transactions VALUES ($1) ON CONFLICT DO NOTHING`, transactionHash[:])
	if err != nil {
		return false, fmt.Errorf("mark transaction redeemed: %w", err)
	}
	if result.RowsAffected() == 0 {
		return false, nil
	}

	product, purchaseID := receipt.product, uuid.New()
	entry := credit.Entry{Delta: product.Credits, Reason: api.LedgerReasonPurchase, RefID: purchaseID.String(), Detail: product.ID}
	var periodEndsAt *time.Time
	if product.Kind == api.ProductKindSubscription {
		entry.Reason, periodEndsAt = api.LedgerReasonSubscription, &receipt.PeriodEndsAt
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO purchases (id, user_id, product_id, kind, store_transaction_id, credits, period_ends_at, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
		purchaseID, userID, product.ID, product.Kind, receipt.TransactionID, product.Credits, periodEndsAt, s.now())
	if err != nil {
		return false, fmt.Errorf("insert purchase: %w", err)
	}
	return true, wallet.Apply(ctx, entry)
}

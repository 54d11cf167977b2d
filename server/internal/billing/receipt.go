package billing

import (
	"crypto/ed25519"
	"encoding/base64"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"medley/server/api"
	"medley/server/internal/apperror"
)

// Config names the issuer of receipts.
type Config struct {
	// ReceiptPublicKey is a base64 Ed25519 public key. Without it, purchases are refused.
	ReceiptPublicKey string `env:"RECEIPT_PUBLIC_KEY"`
}

// ReceiptClaims are the claims of a receipt, a JWT signed with EdDSA.
type ReceiptClaims struct {
	jwt.RegisteredClaims
	UserID        uuid.UUID `json:"userId"`
	ProductID     string    `json:"productId"`
	TransactionID string    `json:"transactionId"`
	// SubscriptionID stays the same across renewals and plan changes.
	SubscriptionID string    `json:"subscriptionId,omitzero"`
	PeriodEndsAt   time.Time `json:"periodEndsAt,omitzero"`
}

// receipt is a verified ReceiptClaims and its product.
type receipt struct {
	ReceiptClaims
	product api.Product
}

// ParsePublicKey decodes RECEIPT_PUBLIC_KEY. An empty value gives an empty key.
func ParsePublicKey(encodedKey string) (ed25519.PublicKey, error) {
	key, err := base64.StdEncoding.DecodeString(encodedKey)
	if err != nil || (encodedKey != "" && len(key) != ed25519.PublicKeySize) {
		return nil, fmt.Errorf("RECEIPT_PUBLIC_KEY must be %d bytes in base64", ed25519.PublicKeySize)
	}
	return key, nil
}

func (s *Service) verifyReceipt(token string) (receipt, error) {
	if len(s.receiptKey) == 0 {
		return receipt{}, apperror.New(api.ErrorCodeUnavailable, "purchases are disabled because RECEIPT_PUBLIC_KEY is not set")
	}
	var claims ReceiptClaims
	getKey := func(*jwt.Token) (any, error) { return s.receiptKey, nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{"EdDSA"}), jwt.WithTimeFunc(s.now)); err != nil {
		return receipt{}, newInvalidReceipt("is not a valid JWT of the receipt issuer")
	}
	product, ok := FindProduct(claims.ProductID)
	if !ok || claims.TransactionID == "" {
		return receipt{}, newInvalidReceipt("must have a known productId and a transactionId")
	}
	if product.Kind == api.ProductKindSubscription && (claims.SubscriptionID == "" || claims.PeriodEndsAt.IsZero()) {
		return receipt{}, newInvalidReceipt("of a subscription must have subscriptionId and periodEndsAt")
	}
	// PostgreSQL stores microseconds, and the stored value is compared with this one.
	claims.PeriodEndsAt = claims.PeriodEndsAt.Truncate(time.Microsecond)
	return receipt{ReceiptClaims: claims, product: product}, nil
}

func newInvalidReceipt(problem string) error {
	return apperror.New(api.ErrorCodeInvalidReceipt, "receipt %s", problem)
}

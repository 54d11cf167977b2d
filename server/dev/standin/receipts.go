package standin

import (
	"crypto/ed25519"
	"crypto/sha256"
	"encoding/base64"

	"github.com/golang-jwt/jwt/v5"
)

// The seed is fixed so that a receipt stays valid when the dev server restarts.
var (
	receiptSeed = sha256.Sum256([]byte("development receipt issuer"))
	receiptKey  = ed25519.NewKeyFromSeed(receiptSeed[:])
)

// GetReceiptPublicKey returns the RECEIPT_PUBLIC_KEY that verifies SignReceipt.
func GetReceiptPublicKey() string {
	return base64.StdEncoding.EncodeToString(receiptKey.Public().(ed25519.PublicKey))
}

// SignReceipt returns a receipt with claims.
func SignReceipt(claims jwt.Claims) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodEdDSA, claims).SignedString(receiptKey)
}

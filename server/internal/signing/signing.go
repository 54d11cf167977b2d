// Package signing derives one key per purpose from the server's secret.
package signing

import (
	"crypto/hmac"
	"crypto/sha256"
)

// Key is an HMAC-SHA256 key.
type Key []byte

// DeriveKey returns the key for purpose, so that a signature of one kind is never valid as another.
func DeriveKey(secret, purpose string) Key {
	return Key(secret).Sign(purpose)
}

// Sign returns the HMAC of text.
func (k Key) Sign(text string) []byte {
	mac := hmac.New(sha256.New, k)
	mac.Write([]byte(text))
	return mac.Sum(nil)
}

// Verify reports, in constant time, whether signature is the HMAC of text.
func (k Key) Verify(text string, signature []byte) bool {
	return hmac.Equal(k.Sign(text), signature)
}

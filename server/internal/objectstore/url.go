package objectstore

import (
	"encoding/base64"
	"fmt"
	"time"

	"medley/server/internal/apperror"
	"medley/server/internal/signing"
)

// urlPeriod is how long the URL of a key stays the same. It is valid for one more period.
const urlPeriod = time.Hour

// URLSigner creates and checks the expiring URLs of GET /files/{key}.
type URLSigner struct {
	key       signing.Key
	publicURL string
	now       func() time.Time
}

// NewURLSigner returns a URLSigner for the server at publicURL.
func NewURLSigner(secret, publicURL string, now func() time.Time) *URLSigner {
	return &URLSigner{key: signing.DeriveKey(secret, "file URL"), publicURL: publicURL, now: now}
}

// SignURL returns an absolute URL for key that is valid for one to two hours.
// An empty key gives an empty URL.
func (s *URLSigner) SignURL(key string) string {
	if key == "" {
		return ""
	}
	expires := int(s.now().Truncate(urlPeriod).Add(2 * urlPeriod).Unix())
	signature := base64.RawURLEncoding.EncodeToString(s.key.Sign(formatSignedText(key, expires)))
	return fmt.Sprintf("%s/files/%s?expires=%d&signature=%s", s.publicURL, key, expires, signature)
}

// VerifyURL returns not_found unless the parts are those of an unexpired URL from SignURL.
func (s *URLSigner) VerifyURL(key string, expires int, signature string) error {
	decoded, err := base64.RawURLEncoding.DecodeString(signature)
	if err != nil || !s.key.Verify(formatSignedText(key, expires), decoded) || s.now().Unix() > int64(expires) {
		return apperror.NewNotFound("file", key)
	}
	return nil
}

func formatSignedText(key string, expires int) string {
	return fmt.Sprintf("%d:%s", expires, key)
}

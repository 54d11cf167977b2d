package account

import (
	"context"
	"crypto/sha256"
	"encoding/base64"
	"errors"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/postgres"
)

const (
	maxFailuresPerCode = 5
	maxFailuresPerDay  = 20
)

var (
	errInvalidCode = apperror.New(api.ErrorCodeInvalidCode, "code is wrong, expired or already used")
	errInvalidLink = apperror.New(api.ErrorCodeInvalidCode, "linkToken is unknown, expired, already used or does not match codeVerifier")
)

// signInFunc signs in the owner of a proven email address.
type signInFunc func(tx pgx.Tx, email string) (api.SignInResult, error)

// redeemProof consumes proof and calls signIn in the same transaction,
// so the code stays valid if signIn fails.
func (s *Service) redeemProof(ctx context.Context, proof api.EmailProof, signIn signInFunc) (api.SignInResult, error) {
	consumeProof := s.consumeCode
	if proof.LinkToken != "" {
		consumeProof = s.consumeLink
	}
	isWrongCode := false
	result, err := postgres.Transact(ctx, s.Pool, func(tx pgx.Tx) (api.SignInResult, error) {
		email, err := consumeProof(ctx, tx, proof)
		if errors.Is(err, errInvalidCode) {
			isWrongCode = true
			return api.SignInResult{}, nil // Commits the incremented failure_count.
		}
		if err != nil {
			return api.SignInResult{}, err
		}
		return signIn(tx, email)
	})
	if err == nil && isWrongCode {
		return result, errInvalidCode
	}
	return result, err
}

// consumeCode checks proof.Code against the newest code that was sent to proof.Email.
func (s *Service) consumeCode(ctx context.Context, tx pgx.Tx, proof api.EmailProof) (string, error) {
	email, err := normalizeEmail(proof.Email)
	if err != nil {
		return "", err
	}
	if err := lockEmail(ctx, tx, email); err != nil {
		return "", err
	}
	now := s.Now()
	dailyFailureCount, err := postgres.QueryOne(ctx, tx, pgx.RowTo[int],
		`SELECT coalesce(sum(failure_count), 0) FROM sign_in_requests WHERE email = $1 AND created_at > $2`,
		email, now.Add(-emailLimitWindow))
	if err != nil {
		return "", fmt.Errorf("count failed attempts: %w", err)
	}
	if dailyFailureCount >= maxFailuresPerDay {
		return "", apperror.NewRateLimited(emailLimitWindow, "wrong codes per address per day")
	}

	isMatch, err := postgres.QueryOne(ctx, tx, pgx.RowTo[bool], `
		UPDATE sign_in_requests
		SET is_consumed = (code_hmac = $2), failure_count = failure_count + (code_hmac <> $2)::int
		WHERE id = (SELECT max(id) FROM sign_in_requests WHERE email = $1)
		  AND NOT is_consumed AND failure_count < $3 AND created_at > $4
		RETURNING is_consumed`,
		email, s.codeKey.Sign(email+strings.TrimSpace(proof.Code)), maxFailuresPerCode, now.Add(-codeLifetime))
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return "", fmt.Errorf("check code: %w", err)
	}
	if !isMatch {
		return "", errInvalidCode
	}
	return email, nil
}

// consumeLink accepts proof.LinkToken only with the verifier of its challenge, as in PKCE.
func (s *Service) consumeLink(ctx context.Context, tx pgx.Tx, proof api.EmailProof) (string, error) {
	verifierHash := sha256.Sum256([]byte(proof.CodeVerifier))
	email, err := postgres.QueryOne(ctx, tx, pgx.RowTo[string], `
		UPDATE sign_in_requests SET is_consumed = true
		WHERE link_token_hmac = $1 AND code_challenge = $2 AND NOT is_consumed AND created_at > $3
		RETURNING email`,
		s.codeKey.Sign(proof.LinkToken), base64.RawURLEncoding.EncodeToString(verifierHash[:]), s.Now().Add(-codeLifetime))
	if errors.Is(err, pgx.ErrNoRows) {
		return "", errInvalidLink
	}
	if err != nil {
		return "", fmt.Errorf("check link token: %w", err)
	}
	return email, lockEmail(ctx, tx, email)
}

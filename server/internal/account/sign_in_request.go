package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"math/big"
	"strings"
	"time"

	"github.com/go-playground/validator/v10"
	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/postgres"
)

const (
	codeLifetime     = 15 * time.Minute
	emailLimitWindow = 24 * time.Hour
)

var emailValidator = validator.New()

// SendSignInEmail emails a code and, if the request has a challenge, a link.
// It behaves the same whether or not the address is registered.
func (s *Service) SendSignInEmail(ctx context.Context, request api.SignInEmailRequest) (api.SignInEmailResult, error) {
	email, err := normalizeEmail(request.Email)
	if err != nil {
		return api.SignInEmailResult{}, err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return api.SignInEmailResult{}, fmt.Errorf("generate code: %w", err)
	}
	code, linkToken := fmt.Sprintf("%06d", number), rand.Text()
	content := newSignInEmail(request.Language, code)
	if request.CodeChallenge != "" {
		content.Link = s.PublicURL + "/auth/link?token=" + linkToken
	}
	message, err := content.render(email)
	if err != nil {
		return api.SignInEmailResult{}, err
	}

	requestID, err := postgres.Transact(ctx, s.Pool, func(tx pgx.Tx) (int64, error) {
		if err := s.checkEmailLimits(ctx, tx, email); err != nil {
			return 0, err
		}
		return postgres.QueryOne(ctx, tx, pgx.RowTo[int64], `
			INSERT INTO sign_in_requests (email, code_hmac, link_token_hmac, code_challenge, created_at)
			VALUES ($1, $2, $3, $4, $5) RETURNING id`,
			email, s.codeKey.Sign(email+code), s.codeKey.Sign(linkToken), request.CodeChallenge, s.Now())
	})
	if err != nil {
		return api.SignInEmailResult{}, fmt.Errorf("create sign-in request: %w", err)
	}

	if err := s.Mail.Send(ctx, message); err != nil {
		// An undelivered code must neither replace the previous one nor delay the next attempt.
		_, deleteErr := s.Pool.Exec(context.WithoutCancel(ctx), `DELETE FROM sign_in_requests WHERE id = $1`, requestID)
		slog.Error("sign-in email not sent", "error", strings.ReplaceAll(errors.Join(err, deleteErr).Error(), email, "<recipient>"))
		return api.SignInEmailResult{}, apperror.New(api.ErrorCodeUnavailable, "the mail server did not accept the sign-in email")
	}
	return api.SignInEmailResult{ResendDelaySeconds: int(s.Limits.ResendDelay.Seconds())}, nil
}

func (s *Service) checkEmailLimits(ctx context.Context, tx pgx.Tx, email string) error {
	if err := lockEmail(ctx, tx, email); err != nil {
		return err
	}
	now := s.Now()
	sentTimes, err := postgres.QueryAll(ctx, tx, pgx.RowTo[time.Time],
		`SELECT created_at FROM sign_in_requests WHERE email = $1 AND created_at > $2 ORDER BY id`,
		email, now.Add(-emailLimitWindow))
	if err != nil || len(sentTimes) == 0 {
		return err
	}
	if len(sentTimes) >= s.Limits.SignInEmailsPerDay {
		return apperror.NewRateLimited(sentTimes[0].Add(emailLimitWindow).Sub(now), "sign-in emails per address per day")
	}
	if remainingDelay := sentTimes[len(sentTimes)-1].Add(s.Limits.ResendDelay).Sub(now); remainingDelay > 0 {
		return apperror.NewRateLimited(remainingDelay, "resend delay")
	}
	return nil
}

// lockEmail serializes the transactions that concern email, whether or not a user has it.
func lockEmail(ctx context.Context, tx pgx.Tx, email string) error {
	if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtextextended($1, 0))`, email); err != nil {
		return fmt.Errorf("lock email: %w", err)
	}
	return nil
}

func normalizeEmail(email string) (string, error) {
	email = strings.ToLower(strings.TrimSpace(email))
	if emailValidator.Var(email, "email,max=254") != nil {
		return "", apperror.NewInvalidRequest("email must be a valid address of at most 254 characters")
	}
	return email, nil
}

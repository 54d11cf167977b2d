// Package account manages users from sign-up to deletion: sign-in, sessions, merging and export.
package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"medley/server/api"
	"medley/server/internal/credit"
	"medley/server/internal/mail"
	"medley/server/internal/objectstore"
	"medley/server/internal/postgres"
	"medley/server/internal/signing"
)

// Limits protect sign-up and sign-in from abuse.
type Limits struct {
	SignupGrantsPerAddress int           `env:"SIGNUP_GRANTS_PER_ADDRESS" envDefault:"10"`
	SignupGrantsPerDay     int           `env:"SIGNUP_GRANTS_PER_DAY" envDefault:"10000"`
	SignInEmailsPerDay     int           `env:"SIGN_IN_EMAILS_PER_DAY" envDefault:"20"`
	ResendDelay            time.Duration `env:"SIGN_IN_RESEND_DELAY" envDefault:"30s"`
}

// Dependencies are what a Service needs.
type Dependencies struct {
	Pool      *pgxpool.Pool
	Credits   *credit.Service
	Mail      *mail.Sender
	Objects   *objectstore.Store
	URLs      *objectstore.URLSigner
	Tasks     *asynq.Client
	Now       func() time.Time
	Secret    string
	PublicURL string
	Limits    Limits
}

// Service manages accounts.
type Service struct {
	Dependencies
	sessionKey signing.Key
	codeKey    signing.Key
	addressKey signing.Key
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		Dependencies: dependencies,
		sessionKey:   signing.DeriveKey(dependencies.Secret, "session"),
		codeKey:      signing.DeriveKey(dependencies.Secret, "sign-in code"),
		addressKey:   signing.DeriveKey(dependencies.Secret, "client address"),
	}
}

// GetUser returns the user after applying any daily grant that is due.
func (s *Service) GetUser(ctx context.Context, userID uuid.UUID) (api.User, error) {
	return postgres.Transact(ctx, s.Pool, func(tx pgx.Tx) (api.User, error) {
		return s.readUser(ctx, tx, userID)
	})
}

// CreateGuest creates a user without an email address and signs it in.
func (s *Service) CreateGuest(ctx context.Context, clientAddress, deviceName string) (api.SignInResult, error) {
	return postgres.Transact(ctx, s.Pool, func(tx pgx.Tx) (api.SignInResult, error) {
		userID, err := s.createUser(ctx, tx, "", clientAddress)
		if err != nil {
			return api.SignInResult{}, err
		}
		return s.startSession(ctx, tx, userID, SessionKindPhone, deviceName)
	})
}

func (s *Service) readUser(ctx context.Context, tx pgx.Tx, userID uuid.UUID) (api.User, error) {
	wallet, err := s.Credits.LockWallet(ctx, tx, userID)
	if err != nil {
		return api.User{}, err
	}
	user := api.User{ID: userID, Plan: wallet.Plan, CreditBalance: wallet.Balance, AdsEnabled: wallet.Plan == api.PlanFree}
	var subscriptionExpiresAt *time.Time
	err = tx.QueryRow(ctx, `SELECT coalesce(email, ''), created_at, subscription_expires_at FROM users WHERE id = $1`, userID).
		Scan(&user.Email, &user.CreatedAt, &subscriptionExpiresAt)
	if err != nil {
		return api.User{}, fmt.Errorf("read user: %w", err)
	}
	user.IsAnonymous = user.Email == ""
	if user.Plan != api.PlanFree {
		user.SubscriptionExpiresAt = *subscriptionExpiresAt
	}
	return user, nil
}

// createUser inserts a user and its settings. An empty email creates a guest.
func (s *Service) createUser(ctx context.Context, tx pgx.Tx, email, clientAddress string) (uuid.UUID, error) {
	userID, now := uuid.New(), s.Now().UTC()
	_, err := tx.Exec(ctx, `
		WITH new_user AS (
			INSERT INTO users (id, email, last_grant_date, created_at) VALUES ($1, nullif($2, ''), $3, $4)
		)
		INSERT INTO settings (user_id) VALUES ($1)`, userID, email, now, now)
	if err != nil {
		return uuid.Nil, fmt.Errorf("insert user: %w", err)
	}
	isGranted, err := s.claimSignupGrant(ctx, tx, clientAddress)
	if err != nil || !isGranted {
		return userID, err
	}
	wallet, err := s.Credits.LockWallet(ctx, tx, userID)
	if err != nil {
		return uuid.Nil, err
	}
	return userID, wallet.Apply(ctx, credit.Entry{Delta: credit.SignupCredits, Reason: api.LedgerReasonSignup})
}

// claimSignupGrant counts a sign-up and reports whether it is within both daily limits.
// The overall count includes only sign-ups within the limit of their address.
func (s *Service) claimSignupGrant(ctx context.Context, tx pgx.Tx, clientAddress string) (bool, error) {
	addressCount, err := s.incrementSignupCount(ctx, tx, s.addressKey.Sign(clientAddress))
	if err != nil || addressCount > s.Limits.SignupGrantsPerAddress {
		return false, err
	}
	overallCount, err := s.incrementSignupCount(ctx, tx, []byte{})
	return overallCount <= s.Limits.SignupGrantsPerDay, err
}

func (s *Service) incrementSignupCount(ctx context.Context, tx pgx.Tx, scope []byte) (int, error) {
	var signupCount int
	err := tx.QueryRow(ctx, `
		INSERT INTO signup_counts (day, scope, signup_count) VALUES ($1, $2, 1)
		ON CONFLICT (day, scope) DO UPDATE SET signup_count = signup_counts.signup_count + 1
		RETURNING signup_count`, s.Now().UTC(), scope).Scan(&signupCount)
	if err != nil {
		return 0, fmt.Errorf("count sign-up: %w", err)
	}
	return signupCount, nil
}

// DeleteExpiredRecords removes sign-in requests, pairings and counters that no limit reads any more.
func (s *Service) DeleteExpiredRecords(ctx context.Context) error {
	cutoff := s.Now().UTC().Add(-emailLimitWindow)
	_, err := s.Pool.Exec(ctx, `
		WITH requests AS (DELETE FROM sign_in_requests WHERE created_at < $1),
		     pairings AS (DELETE FROM watch_pairings WHERE expires_at < $3),
		     failures AS (DELETE FROM watch_pairing_failures WHERE created_at < $1)
		DELETE FROM signup_counts WHERE day < $2`, cutoff, cutoff, s.Now())
	if err != nil {
		return fmt.Errorf("delete expired sign-in records: %w", err)
	}
	return nil
}

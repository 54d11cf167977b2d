package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/postgres"
)

const (
	// lastUsedPrecision bounds how often a request writes last_used_at.
	lastUsedPrecision = time.Hour
	// maxSessionsPerKind bounds a user's sessions. One more revokes the least recently used of its kind.
	maxSessionsPerKind = 50
)

// SessionKind is the kind of device that holds a session.
type SessionKind string

const (
	// SessionKindPhone is the kind of a session that began with a sign-in.
	SessionKindPhone SessionKind = "phone"
	// SessionKindWatch is the kind of a session that began with a pairing.
	SessionKindWatch SessionKind = "watch"
)

// Session identifies the caller of a request.
type Session struct {
	ID     uuid.UUID
	UserID uuid.UUID
	Kind   SessionKind
}

var errInvalidSession = apperror.New(api.ErrorCodeUnauthorized, "bearer token is missing, invalid or revoked")

// Authenticate returns the session that token names. Tokens do not expire; sessions are revoked.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return []byte(s.sessionKey), nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{"HS256"})); err != nil {
		return Session{}, errInvalidSession
	}

	var session Session
	var lastUsedAt time.Time
	err := s.Pool.QueryRow(ctx, `SELECT id, user_id, kind, last_used_at FROM sessions WHERE id = $1`, claims.ID).
		Scan(&session.ID, &session.UserID, &session.Kind, &lastUsedAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return Session{}, errInvalidSession
	}
	if err != nil {
		return Session{}, fmt.Errorf("read session: %w", err)
	}
	if now := s.Now(); now.Sub(lastUsedAt) > lastUsedPrecision {
		if _, err := s.Pool.Exec(ctx, `UPDATE sessions SET last_used_at = $2 WHERE id = $1`, session.ID, now); err != nil {
			return Session{}, fmt.Errorf("update last_used_at: %w", err)
		}
	}
	return session, nil
}

// ListSessions returns the sessions of the caller's user: the caller's own, then the most recently used.
func (s *Service) ListSessions(ctx context.Context, caller Session) (api.SessionList, error) {
	sessions, err := postgres.QueryAll(ctx, s.Pool, pgx.RowToStructByName[api.DeviceSession], `
		SELECT id, kind, device_name, id = $2 AS is_current, created_at, last_used_at
		FROM sessions WHERE user_id = $1 ORDER BY is_current DESC, last_used_at DESC`, caller.UserID, caller.ID)
	if err != nil {
		return api.SessionList{}, fmt.Errorf("list sessions: %w", err)
	}
	return api.SessionList{Items: sessions}, nil
}

// RevokeSession ends one of the user's sessions.
func (s *Service) RevokeSession(ctx context.Context, userID, sessionID uuid.UUID) error {
	result, err := s.Pool.Exec(ctx, `DELETE FROM sessions WHERE id = $1 AND user_id = $2`, sessionID, userID)
	if err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	if result.RowsAffected() == 0 {
		return apperror.NewNotFound("session", sessionID)
	}
	return nil
}

func (s *Service) startSession(ctx context.Context, tx pgx.Tx, userID uuid.UUID, kind SessionKind, deviceName string) (api.SignInResult, error) {
	user, err := s.readUser(ctx, tx, userID)
	if err != nil {
		return api.SignInResult{}, err
	}
	sessionID, now := uuid.New(), s.Now()
	_, err = tx.Exec(ctx, `
		WITH revoked AS (
			DELETE FROM sessions WHERE id IN (
				SELECT id FROM sessions WHERE user_id = $2 AND kind = $3 ORDER BY last_used_at DESC OFFSET $6)
		)
		INSERT INTO sessions (id, user_id, kind, device_name, created_at, last_used_at)
		VALUES ($1, $2, $3, $4, $5, $5)`, sessionID, userID, kind, deviceName, now, maxSessionsPerKind-1)
	if err != nil {
		return api.SignInResult{}, fmt.Errorf("insert session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: sessionID.String(), Subject: userID.String(), IssuedAt: jwt.NewNumericDate(now)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(s.sessionKey))
	if err != nil {
		return api.SignInResult{}, fmt.Errorf("sign session token: %w", err)
	}
	return api.SignInResult{Token: token, User: user}, nil
}

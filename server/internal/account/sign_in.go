package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/postgres"
)

// SignIn starts a session for the owner of the proven address, and creates the user if needed.
func (s *Service) SignIn(ctx context.Context, proof api.EmailProof, clientAddress string) (api.SignInResult, error) {
	return s.redeemProof(ctx, proof, func(tx pgx.Tx, email string) (api.SignInResult, error) {
		userID, err := findUserID(ctx, tx, email)
		if errors.Is(err, pgx.ErrNoRows) {
			userID, err = s.createUser(ctx, tx, email, clientAddress)
		}
		if err != nil {
			return api.SignInResult{}, err
		}
		return s.startSession(ctx, tx, userID, SessionKindPhone, proof.DeviceName)
	})
}

// ConvertGuest gives the guest of session the proven address, or merges the guest into the account
// that has it. Either way it replaces the session.
func (s *Service) ConvertGuest(ctx context.Context, session Session, proof api.EmailProof) (api.SignInResult, error) {
	return s.redeemProof(ctx, proof, func(tx pgx.Tx, email string) (api.SignInResult, error) {
		userID, err := findUserID(ctx, tx, email)
		switch {
		case errors.Is(err, pgx.ErrNoRows):
			userID, err = session.UserID, setGuestEmail(ctx, tx, session.UserID, email)
		case err == nil:
			err = s.mergeGuest(ctx, tx, session.UserID, userID)
		}
		if err != nil {
			return api.SignInResult{}, err
		}
		if _, err := tx.Exec(ctx, `DELETE FROM sessions WHERE id = $1`, session.ID); err != nil {
			return api.SignInResult{}, fmt.Errorf("delete guest session: %w", err)
		}
		return s.startSession(ctx, tx, userID, SessionKindPhone, proof.DeviceName)
	})
}

func setGuestEmail(ctx context.Context, tx pgx.Tx, guestID uuid.UUID, email string) error {
	if err := lockGuest(ctx, tx, guestID); err != nil {
		return err
	}
	if _, err := tx.Exec(ctx, `UPDATE users SET email = $2 WHERE id = $1`, guestID, email); err != nil {
		return fmt.Errorf("set email: %w", err)
	}
	return nil
}

// lockGuest locks the row of guestID, or returns conflict if that user is not a guest.
func lockGuest(ctx context.Context, tx pgx.Tx, guestID uuid.UUID) error {
	result, err := tx.Exec(ctx,
		`SELECT FROM users WHERE id = $1 AND email IS NULL AND deletion_requested_at IS NULL FOR UPDATE`, guestID)
	if err != nil {
		return fmt.Errorf("lock guest: %w", err)
	}
	if result.RowsAffected() == 0 {
		return apperror.New(api.ErrorCodeConflict, "user %s is not a guest", guestID)
	}
	return nil
}

func findUserID(ctx context.Context, tx pgx.Tx, email string) (uuid.UUID, error) {
	userID, err := postgres.QueryOne(ctx, tx, pgx.RowTo[uuid.UUID], `SELECT id FROM users WHERE email = $1`, email)
	if err != nil {
		return uuid.Nil, fmt.Errorf("find user by email: %w", err)
	}
	return userID, nil
}

package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/postgres"
)

const (
	// userCodeAlphabet has no vowels, so a code spells no word (RFC 8628, section 6.1).
	userCodeAlphabet = "BCDFGHJKLMNPQRSTVWXZ"
	userCodeLength   = 8

	pairingLifetime      = 5 * time.Minute
	pairingPollInterval  = 2 * time.Second
	maxPairingFailures   = 5
	pairingFailureWindow = 15 * time.Minute
	// redemptionTimeout is the least time that a watch has to collect its token after the approval.
	redemptionTimeout = time.Minute
)

var errInvalidPairing = apperror.New(api.ErrorCodeInvalidCode, "pairing code is unknown, expired or already used")

// StartPairing returns the code that a watch shows and the secret with which it polls.
func (s *Service) StartPairing(ctx context.Context, deviceName string) (api.Pairing, error) {
	userCode, err := generateUserCode()
	if err != nil {
		return api.Pairing{}, err
	}
	deviceCode := rand.Text()
	_, err = s.Pool.Exec(ctx, `
		INSERT INTO watch_pairings (user_code_hmac, device_code_hmac, device_name, expires_at) VALUES ($1, $2, $3, $4)`,
		s.codeKey.Sign(userCode), s.codeKey.Sign(deviceCode), deviceName, s.Now().Add(pairingLifetime))
	if err != nil {
		return api.Pairing{}, fmt.Errorf("insert pairing: %w", err)
	}
	return api.Pairing{
		UserCode:            userCode,
		DeviceCode:          deviceCode,
		ExpiresInSeconds:    int(pairingLifetime.Seconds()),
		PollIntervalSeconds: int(pairingPollInterval.Seconds()),
	}, nil
}

// ApprovePairing lets the watch that shows userCode sign in as the approver's user.
// The same session may repeat the request until the watch has its token.
func (s *Service) ApprovePairing(ctx context.Context, approver Session, userCode string) (api.ApprovedPairing, error) {
	var approved api.ApprovedPairing
	isFound, err := postgres.Transact(ctx, s.Pool, func(tx pgx.Tx) (bool, error) {
		if err := s.checkPairingFailures(ctx, tx, approver.UserID); err != nil {
			return false, err
		}
		now := s.Now()
		err := tx.QueryRow(ctx, `
			UPDATE watch_pairings SET approver_session_id = $2, expires_at = greatest(expires_at, $4)
			WHERE user_code_hmac = $1 AND expires_at > $3 AND coalesce(approver_session_id, $2) = $2
			RETURNING device_name`,
			s.codeKey.Sign(strings.ToUpper(userCode)), approver.ID, now, now.Add(redemptionTimeout)).Scan(&approved.DeviceName)
		if !errors.Is(err, pgx.ErrNoRows) {
			return true, err
		}
		// The transaction must commit for the failure to count.
		_, err = tx.Exec(ctx, `INSERT INTO watch_pairing_failures (user_id, created_at) VALUES ($1, $2)`, approver.UserID, now)
		return false, err
	})
	if err != nil {
		return api.ApprovedPairing{}, fmt.Errorf("approve pairing: %w", err)
	}
	if !isFound {
		return api.ApprovedPairing{}, errInvalidPairing
	}
	return approved, nil
}

// PollPairing returns no token while the pairing waits. After the approval it starts the watch's
// session and deletes the pairing.
func (s *Service) PollPairing(ctx context.Context, deviceCode string) (api.PairingResult, error) {
	deviceCodeHMAC := s.codeKey.Sign(deviceCode)
	result, err := postgres.Transact(ctx, s.Pool, func(tx pgx.Tx) (api.PairingResult, error) {
		var userID uuid.NullUUID
		var deviceName string
		err := tx.QueryRow(ctx, `
			SELECT sessions.user_id, watch_pairings.device_name
			FROM watch_pairings LEFT JOIN sessions ON sessions.id = approver_session_id
			WHERE device_code_hmac = $1 AND expires_at > $2`, deviceCodeHMAC, s.Now()).Scan(&userID, &deviceName)
		if err != nil || !userID.Valid {
			return api.PairingResult{}, err
		}
		// startSession locks the user first, as account deletion does. If that or a concurrent poll has
		// removed the pairing since, the DELETE finds no row and the session is rolled back.
		signIn, err := s.startSession(ctx, tx, userID.UUID, SessionKindWatch, deviceName)
		if err != nil {
			return api.PairingResult{}, err
		}
		err = tx.QueryRow(ctx, `DELETE FROM watch_pairings WHERE device_code_hmac = $1 RETURNING device_name`, deviceCodeHMAC).Scan(nil)
		return api.PairingResult{Token: signIn.Token}, err
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.PairingResult{}, errInvalidPairing
	}
	if err != nil {
		return api.PairingResult{}, fmt.Errorf("poll pairing: %w", err)
	}
	return result, nil
}

// checkPairingFailures locks the user's row, so that concurrent guesses are counted one at a time.
func (s *Service) checkPairingFailures(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE`, userID); err != nil {
		return fmt.Errorf("lock user: %w", err)
	}
	now := s.Now()
	failureTimes, err := postgres.QueryAll(ctx, tx, pgx.RowTo[time.Time],
		`SELECT created_at FROM watch_pairing_failures WHERE user_id = $1 AND created_at > $2 ORDER BY created_at`,
		userID, now.Add(-pairingFailureWindow))
	if err != nil || len(failureTimes) < maxPairingFailures {
		return err
	}
	return apperror.NewRateLimited(failureTimes[0].Add(pairingFailureWindow).Sub(now), "wrong pairing codes per user")
}

func generateUserCode() (string, error) {
	code := make([]byte, userCodeLength)
	for position := range code {
		index, err := rand.Int(rand.Reader, big.NewInt(int64(len(userCodeAlphabet))))
		if err != nil {
			return "", fmt.Errorf("generate user code: %w", err)
		}
		code[position] = userCodeAlphabet[index.Int64()]
	}
	return string(code), nil
}

package media

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/credit"
	"medley/server/internal/postgres"
)

// lockedJob is a job whose row and whose owner's wallet are locked in tx.
type lockedJob struct {
	jobRow
	tx     pgx.Tx
	wallet *credit.Wallet
}

// CancelJob cancels and refunds a queued job. Repeating it returns the cancelled job.
func (s *Service) CancelJob(ctx context.Context, userID, id uuid.UUID) (api.MediaJob, error) {
	err := s.changeUserJob(ctx, userID, id, func(job lockedJob) error {
		switch job.Status {
		case api.JobStatusQueued:
			return s.refundJob(ctx, job, api.JobStatusCancelled, apperror.Error{})
		case api.JobStatusCancelled:
			return nil
		default:
			return apperror.New(api.ErrorCodeConflict, "only a queued job can be cancelled; status is %s", job.Status)
		}
	})
	if err != nil {
		return api.MediaJob{}, err
	}
	return s.GetJob(ctx, userID, id)
}

// DeleteJob deletes a job that is not running, and queues its files for deletion.
func (s *Service) DeleteJob(ctx context.Context, userID, id uuid.UUID) error {
	return s.changeUserJob(ctx, userID, id, func(job lockedJob) error {
		if job.Status == api.JobStatusRunning {
			return apperror.New(api.ErrorCodeConflict, "a running job cannot be deleted")
		}
		if job.Status == api.JobStatusQueued {
			if err := s.refundJob(ctx, job, api.JobStatusCancelled, apperror.Error{}); err != nil {
				return err
			}
		}
		if _, err := job.tx.Exec(ctx, `DELETE FROM media_jobs WHERE id = $1`, id); err != nil {
			return fmt.Errorf("delete job: %w", err)
		}
		return nil
	})
}

// failJob fails and refunds the job, unless it has ended or is gone.
func (s *Service) failJob(ctx context.Context, id uuid.UUID, failure apperror.Error) error {
	return s.changeJob(ctx, id, func(job lockedJob) error {
		if !job.isUnfinished() {
			return nil
		}
		return s.refundJob(ctx, job, api.JobStatusFailed, failure)
	})
}

// refundJob ends an unfinished job with status, and discards whatever it had stored.
func (s *Service) refundJob(ctx context.Context, job lockedJob, status api.JobStatus, failure apperror.Error) error {
	_, err := job.tx.Exec(ctx, `UPDATE media_jobs SET status = $2, error_code = $3, error_message = $4, finished_at = $5 WHERE id = $1`,
		job.ID, status, failure.Code, failure.Message, s.Now())
	if err != nil {
		return fmt.Errorf("set job status to %s: %w", status, err)
	}
	if err := discardFiles(ctx, job.tx, job.jobRow); err != nil {
		return err
	}
	return job.wallet.Apply(ctx, createLedgerEntry(job.jobRow, api.LedgerReasonRefund, job.CreditsReserved))
}

// changeUserJob calls change in a transaction that has locked the user's wallet and then the job.
func (s *Service) changeUserJob(ctx context.Context, userID, id uuid.UUID, change func(lockedJob) error) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		wallet, err := s.Credits.LockWallet(ctx, tx, userID)
		if err != nil {
			return err
		}
		job, err := queryJob(ctx, tx, `SELECT `+jobColumns+` FROM media_jobs WHERE id = $1 AND user_id = $2 FOR UPDATE`, id, userID)
		if err != nil {
			return err
		}
		return change(lockedJob{jobRow: job, tx: tx, wallet: wallet})
	})
}

// changeJob is changeUserJob for the job's current owner, who differs from its creator once a guest
// has joined an account. It does nothing if the job is gone.
func (s *Service) changeJob(ctx context.Context, id uuid.UUID, change func(lockedJob) error) error {
	var attemptedOwnerID uuid.UUID
	var changeErr error
	for {
		ownerID, err := postgres.QueryOne(ctx, s.Pool, pgx.RowTo[uuid.UUID], `SELECT user_id FROM media_jobs WHERE id = $1`, id)
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("read job owner: %w", err)
		}
		// A failed attempt is repeated only if the owner changed before the lock was granted.
		if ownerID == attemptedOwnerID {
			return changeErr
		}
		attemptedOwnerID = ownerID
		if changeErr = s.changeUserJob(ctx, ownerID, id, change); changeErr == nil {
			return nil
		}
	}
}

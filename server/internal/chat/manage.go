package chat

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/postgres"
)

// UpdateConversation renames, pins or unpins a conversation.
func (s *Service) UpdateConversation(ctx context.Context, userID, id uuid.UUID, update api.ConversationUpdate) (api.Conversation, error) {
	if update.Title != nil {
		if *update.Title = strings.Join(strings.Fields(*update.Title), " "); *update.Title == "" {
			return api.Conversation{}, apperror.NewInvalidRequest("title must not be blank")
		}
	}
	_, err := s.Pool.Exec(ctx, `
		UPDATE conversations SET title = coalesce($3, title), is_pinned = coalesce($4, is_pinned)
		WHERE id = $1 AND user_id = $2`, id, userID, update.Title, update.IsPinned)
	if err != nil {
		return api.Conversation{}, fmt.Errorf("update conversation: %w", err)
	}
	return s.getConversation(ctx, userID, id)
}

// DeleteConversation stops and charges the conversation's running replies, then deletes it.
func (s *Service) DeleteConversation(ctx context.Context, userID, id uuid.UUID) error {
	if _, err := s.getConversation(ctx, userID, id); err != nil {
		return err
	}
	replyIDs, err := postgres.QueryAll(ctx, s.Pool, pgx.RowTo[uuid.UUID],
		`SELECT id FROM messages WHERE conversation_id = $1 AND status = 'streaming'`, id)
	if err != nil {
		return fmt.Errorf("list running replies: %w", err)
	}
	for _, replyID := range replyIDs {
		if err := s.StopReply(ctx, userID, replyID); err != nil {
			return err
		}
	}

	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		// The wallet lock keeps a new reply from being admitted between the check and the deletion.
		if _, err := s.Credits.LockWallet(ctx, tx, userID); err != nil {
			return err
		}
		result, err := tx.Exec(ctx, `
			DELETE FROM conversations WHERE id = $1 AND user_id = $2
			AND NOT EXISTS (SELECT FROM messages WHERE conversation_id = $1 AND status = 'streaming')`, id, userID)
		if err != nil {
			return fmt.Errorf("delete conversation: %w", err)
		}
		if result.RowsAffected() == 0 {
			return apperror.New(api.ErrorCodeConflict, "conversation %s changed while it was being deleted", id)
		}
		return nil
	})
}

// SelectMessage selects the branch through messageID that has the newest message, and returns its first page.
func (s *Service) SelectMessage(ctx context.Context, userID, messageID uuid.UUID) (api.MessagePage, error) {
	message, err := s.getMessage(ctx, s.Pool, userID, messageID)
	if err != nil {
		return api.MessagePage{}, err
	}
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if _, err := s.Credits.LockWallet(ctx, tx, userID); err != nil {
			return err
		}
		var batch pgx.Batch
		batch.Queue(endComparisonSQL, message.ConversationID)
		batch.Queue(`
			WITH RECURSIVE subtree AS (
				SELECT id, model_id, created_at FROM messages WHERE id = $2
				UNION ALL
				SELECT m.id, m.model_id, m.created_at FROM subtree s JOIN messages m ON m.parent_id = s.id
			)
			UPDATE conversations
			SET (selected_leaf_id, model_id) = (SELECT id, model_id FROM subtree ORDER BY created_at DESC LIMIT 1)
			WHERE id = $1`, message.ConversationID, messageID)
		return tx.SendBatch(ctx, &batch).Close()
	})
	if err != nil {
		return api.MessagePage{}, fmt.Errorf("select message: %w", err)
	}
	return s.ListMessages(ctx, userID, message.ConversationID, "")
}

// ReportReply records that the user objects to a reply. A later report replaces the reason.
func (s *Service) ReportReply(ctx context.Context, userID, replyID uuid.UUID, report api.ReplyReport) error {
	if _, err := s.getReply(ctx, userID, replyID); err != nil {
		return err
	}
	_, err := s.Pool.Exec(ctx, `
		INSERT INTO reply_reports (message_id, reason) VALUES ($1, $2)
		ON CONFLICT (message_id) DO UPDATE SET reason = excluded.reason`, replyID, report.Reason)
	if err != nil {
		return fmt.Errorf("insert report: %w", err)
	}
	return nil
}

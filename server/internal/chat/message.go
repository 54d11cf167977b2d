package chat

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/cursor"
	"medley/server/internal/postgres"
)

const messagePageSize = 40

// messageColumns selects an api.Message from the row m. An attachment's url is its object key
// until scanMessage signs it.
const messageColumns = `
	m.id, m.conversation_id, m.parent_id, m.role, m.text, m.reasoning, m.model_id, m.status, m.sources,
	m.cutoff_reason, m.error_code, m.refusal_reason, m.credits_charged, m.input_tokens, m.output_tokens,
	m.reasoning_ms, m.duration_ms, m.history_start_id, m.is_comparing, m.created_at,
	CASE WHEN m.parent_id IS NULL
		THEN ARRAY(SELECT id FROM messages WHERE conversation_id = m.conversation_id AND parent_id IS NULL ORDER BY created_at)
		ELSE ARRAY(SELECT id FROM messages WHERE parent_id = m.parent_id ORDER BY created_at)
	END AS version_ids,
	(SELECT jsonb_agg(jsonb_build_object(
			'id', coalesce(u.id, d.id), 'kind', CASE WHEN u.id IS NULL THEN 'document' ELSE 'image' END,
			'url', u.object_key, 'width', u.width, 'height', u.height, 'fileName', d.file_name) ORDER BY a.position)
		FROM message_attachments a
		LEFT JOIN uploads u ON u.id = a.upload_id
		LEFT JOIN documents d ON d.id = a.document_id
		WHERE a.message_id = m.id) AS attachments`

func (s *Service) scanMessage(row pgx.CollectableRow) (api.Message, error) {
	message, err := pgx.RowToStructByName[api.Message](row)
	for index, attachment := range message.Attachments {
		message.Attachments[index].URL = s.URLs.SignURL(attachment.URL)
	}
	return message, err
}

func (s *Service) getMessage(ctx context.Context, db postgres.Querier, userID, id uuid.UUID) (api.Message, error) {
	message, err := postgres.QueryOne(ctx, db, s.scanMessage, `
		SELECT `+messageColumns+` FROM messages m JOIN conversations c ON c.id = m.conversation_id
		WHERE m.id = $1 AND c.user_id = $2`, id, userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return message, apperror.NewNotFound("message", id)
	}
	if err != nil {
		return message, fmt.Errorf("read message: %w", err)
	}
	return message, nil
}

// ListMessages returns one page of the conversation's selected branch, newest first.
// Both replies of an undecided comparison are in the first page.
func (s *Service) ListMessages(ctx context.Context, userID, conversationID uuid.UUID, pageCursor string) (api.MessagePage, error) {
	conversation, err := s.getConversation(ctx, userID, conversationID)
	if err != nil {
		return api.MessagePage{}, err
	}
	startID, err := cursor.Decode[*uuid.UUID](pageCursor, nil)
	if err != nil {
		return api.MessagePage{}, err
	}
	messages, err := postgres.QueryAll(ctx, s.Pool, s.scanMessage, `
		WITH RECURSIVE branch AS (
			SELECT id, parent_id, is_comparing, 1 AS depth FROM messages
			WHERE conversation_id = $1 AND id = coalesce($2, (SELECT selected_leaf_id FROM conversations WHERE id = $1))
			UNION ALL
			SELECT p.id, p.parent_id, p.is_comparing, b.depth + 1 FROM branch b JOIN messages p ON p.id = b.parent_id
			WHERE b.depth <= $3
		), page AS (
			SELECT id, depth FROM branch
			UNION
			SELECT s.id, b.depth FROM branch b JOIN messages s ON s.parent_id = b.parent_id
			WHERE b.is_comparing AND s.is_comparing
		)
		SELECT `+messageColumns+` FROM page JOIN messages m USING (id)
		ORDER BY page.depth, m.created_at DESC`, conversationID, startID, messagePageSize)
	if err != nil {
		return api.MessagePage{}, fmt.Errorf("list messages: %w", err)
	}
	messages, nextCursor := cursor.CutPage(messages, messagePageSize, func(message api.Message) *uuid.UUID { return message.ParentID })
	return api.MessagePage{Items: messages, NextCursor: nextCursor, Conversation: conversation}, nil
}

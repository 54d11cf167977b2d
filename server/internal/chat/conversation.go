package chat

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/cursor"
	"medley/server/internal/postgres"
)

const conversationPageSize = 30

// previewExpression selects the start of the last reply in the conversation c or, while that has
// no text, of its prompt.
const previewExpression = `
	coalesce((SELECT left(coalesce(nullif(leaf.text, ''), prompt.text), 160)
		FROM messages leaf JOIN messages prompt ON prompt.id = leaf.parent_id
		WHERE leaf.id = c.selected_leaf_id), '')`

// conversationColumns selects an api.Conversation, without its system prompt, from the row c.
const conversationColumns = `c.id, c.title, c.model_id, c.is_pinned, c.created_at, c.updated_at,` + previewExpression + ` AS preview`

// conversationKey is the sort key of the conversation list.
type conversationKey struct {
	IsPinned  bool
	UpdatedAt time.Time
	ID        uuid.UUID
}

var firstConversationKey = conversationKey{IsPinned: true, UpdatedAt: time.Date(9999, 1, 1, 0, 0, 0, 0, time.UTC)}

func getConversationKey(conversation api.Conversation) conversationKey {
	return conversationKey{IsPinned: conversation.IsPinned, UpdatedAt: conversation.UpdatedAt, ID: conversation.ID}
}

// ListConversations returns one page of the user's conversations, pinned first, then newest first.
// With params.Query, it returns only those that contain that text.
func (s *Service) ListConversations(ctx context.Context, userID uuid.UUID, params api.ListConversationsParams) (api.ConversationPage, error) {
	before, err := cursor.Decode(params.Cursor, firstConversationKey)
	if err != nil {
		return api.ConversationPage{}, err
	}
	var conversations []api.Conversation
	if query := strings.TrimSpace(params.Query); query != "" {
		conversations, err = s.searchConversations(ctx, userID, query, before)
	} else {
		conversations, err = postgres.QueryAll(ctx, s.Pool, pgx.RowToStructByNameLax[api.Conversation], `
			SELECT `+conversationColumns+` FROM conversations c
			WHERE c.user_id = $1 AND (c.is_pinned, c.updated_at, c.id) < ($2, $3, $4)
			ORDER BY c.is_pinned DESC, c.updated_at DESC, c.id DESC LIMIT $5`,
			userID, before.IsPinned, before.UpdatedAt, before.ID, conversationPageSize+1)
	}
	if err != nil {
		return api.ConversationPage{}, fmt.Errorf("list conversations: %w", err)
	}
	conversations, nextCursor := cursor.CutPage(conversations, conversationPageSize, getConversationKey)
	return api.ConversationPage{Items: conversations, NextCursor: nextCursor}, nil
}

func (s *Service) getConversation(ctx context.Context, userID, id uuid.UUID) (api.Conversation, error) {
	conversation, err := postgres.QueryOne(ctx, s.Pool, pgx.RowToStructByName[api.Conversation], `
		SELECT `+conversationColumns+`, c.system_prompt_snapshot FROM conversations c
		WHERE c.id = $1 AND c.user_id = $2`, id, userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return conversation, apperror.NewNotFound("conversation", id)
	}
	if err != nil {
		return conversation, fmt.Errorf("read conversation: %w", err)
	}
	return conversation, nil
}

package chat

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/catalog"
	"medley/server/internal/credit"
	"medley/server/internal/postgres"
	"medley/server/internal/sse"
)

// SendPrompt stores a prompt, starts its reply and streams that reply to emit.
// A repeated request streams the reply of the first one.
func (s *Service) SendPrompt(ctx context.Context, userID uuid.UUID, request api.ChatRequest, emit sse.EmitFunc) error {
	if strings.TrimSpace(request.Text) == "" && len(request.AttachmentIds) == 0 {
		return apperror.NewInvalidRequest("text must not be empty without attachmentIds")
	}
	replies, err := s.listRequestedReplies(request)
	if err != nil {
		return err
	}
	return s.admitAndFollow(ctx, userID, emit, func(ctx context.Context, tx pgx.Tx, wallet *credit.Wallet) (admission, error) {
		isNew, err := insertPrompt(ctx, tx, userID, request)
		if err != nil {
			return admission{}, err
		}
		if !isNew {
			return s.readFirstAdmission(ctx, tx, request)
		}
		return s.admitReplies(ctx, tx, wallet, request.MessageID, replies)
	})
}

// CreateReply adds a reply to an existing prompt, selects it and streams it to emit.
// A repeated request streams the same reply.
func (s *Service) CreateReply(ctx context.Context, userID, promptID uuid.UUID, request api.ReplyRequest, emit sse.EmitFunc) error {
	model, err := s.Catalog.GetChatModel(request.ModelID)
	if err != nil {
		return err
	}
	return s.admitAndFollow(ctx, userID, emit, func(ctx context.Context, tx pgx.Tx, wallet *credit.Wallet) (admission, error) {
		prompt, err := s.getMessage(ctx, tx, userID, promptID)
		if err != nil {
			return admission{}, err
		}
		if prompt.Role != api.MessageRoleUser {
			return admission{}, apperror.NewInvalidRequest("message %s is a reply, expected a prompt", promptID)
		}
		isRepeated, err := postgres.QueryOne(ctx, tx, pgx.RowTo[bool],
			`SELECT EXISTS (SELECT FROM messages WHERE id = $1 AND parent_id = $2)`, request.ReplyID, promptID)
		if err != nil {
			return admission{}, fmt.Errorf("find reply: %w", err)
		}
		if isRepeated {
			return s.readAdmission(ctx, tx, promptID, []uuid.UUID{request.ReplyID})
		}
		return s.admitReplies(ctx, tx, wallet, promptID, []requestedReply{{id: request.ReplyID, model: model, isSpoken: request.IsSpoken}})
	})
}

type requestedReply struct {
	id       uuid.UUID
	model    catalog.Model
	isSpoken bool
}

func (s *Service) listRequestedReplies(request api.ChatRequest) ([]requestedReply, error) {
	modelIDs := []string{request.ModelID}
	if request.CompareModelID != "" {
		modelIDs = append(modelIDs, request.CompareModelID)
	}
	var replies []requestedReply
	for _, modelID := range modelIDs {
		model, err := s.Catalog.GetChatModel(modelID)
		if err != nil {
			return nil, err
		}
		replies = append(replies, requestedReply{id: uuid.New(), model: model, isSpoken: request.IsSpoken})
	}
	return replies, nil
}

// readFirstAdmission returns the replies that an earlier request with the same messageId started.
func (s *Service) readFirstAdmission(ctx context.Context, tx pgx.Tx, request api.ChatRequest) (admission, error) {
	replyIDs, err := postgres.QueryAll(ctx, tx, pgx.RowTo[uuid.UUID], `
		SELECT id FROM messages WHERE parent_id = $1 AND conversation_id = $2 AND role = 'assistant'
		ORDER BY created_at LIMIT CASE WHEN $3 THEN 2 ELSE 1 END`,
		request.MessageID, request.ConversationID, request.CompareModelID != "")
	if err != nil {
		return admission{}, fmt.Errorf("list replies: %w", err)
	}
	if len(replyIDs) == 0 {
		return admission{}, apperror.New(api.ErrorCodeConflict, "messageId %s is already in use", request.MessageID)
	}
	return s.readAdmission(ctx, tx, request.MessageID, replyIDs)
}

// insertPrompt stores the prompt, and its conversation if that is new.
// It returns false if a message with the same id exists.
func insertPrompt(ctx context.Context, tx pgx.Tx, userID uuid.UUID, request api.ChatRequest) (bool, error) {
	parentID, err := postgres.QueryOne(ctx, tx, pgx.RowTo[*uuid.UUID], `
		INSERT INTO conversations (id, user_id, title, model_id, system_prompt_snapshot)
		SELECT $1, $2, $3, $4, system_prompt FROM settings WHERE user_id = $2
		ON CONFLICT (id) DO UPDATE SET title = conversations.title WHERE conversations.user_id = $2
		RETURNING selected_leaf_id`, request.ConversationID, userID, createTitle(request.Text), request.ModelID)
	if errors.Is(err, pgx.ErrNoRows) {
		return false, apperror.NewNotFound("conversation", request.ConversationID)
	}
	if err != nil {
		return false, fmt.Errorf("insert conversation: %w", err)
	}
	if request.ParentID.IsNull() {
		parentID = nil
	} else if request.ParentID.IsSpecified() {
		parentID = new(request.ParentID.MustGet())
	} else if parentID, err = getDefaultParentID(ctx, tx, parentID); err != nil {
		return false, err
	}
	parentStatus, err := getParentStatus(ctx, tx, request.ConversationID, parentID)
	if err != nil {
		return false, err
	}

	result, err := tx.Exec(ctx, `
		INSERT INTO messages (id, conversation_id, parent_id, role, text, model_id, status)
		VALUES ($1, $2, $3, 'user', $4, $5, 'done') ON CONFLICT (id) DO NOTHING`,
		request.MessageID, request.ConversationID, parentID, request.Text, request.ModelID)
	if err != nil {
		return false, fmt.Errorf("insert prompt: %w", err)
	}
	if result.RowsAffected() == 0 {
		return false, nil
	}
	if parentStatus == api.MessageStatusStreaming {
		return false, apperror.New(api.ErrorCodeConflict, "reply %s is still streaming", parentID)
	}
	return true, insertAttachments(ctx, tx, userID, request.MessageID, request.AttachmentIds)
}

// getDefaultParentID returns leafID, or the other reply of its comparison if only leafID failed.
func getDefaultParentID(ctx context.Context, tx pgx.Tx, leafID *uuid.UUID) (*uuid.UUID, error) {
	parentID, err := postgres.QueryOne(ctx, tx, pgx.RowTo[*uuid.UUID], `
		SELECT coalesce((
			SELECT sibling.id FROM messages leaf JOIN messages sibling ON sibling.parent_id = leaf.parent_id
			WHERE leaf.id = $1 AND leaf.is_comparing AND leaf.status = 'failed'
			AND sibling.is_comparing AND sibling.status <> 'failed'
		), $1)`, leafID)
	if err != nil {
		return nil, fmt.Errorf("find default parent: %w", err)
	}
	return parentID, nil
}

func getParentStatus(ctx context.Context, tx pgx.Tx, conversationID uuid.UUID, parentID *uuid.UUID) (api.MessageStatus, error) {
	if parentID == nil {
		return api.MessageStatusDone, nil
	}
	status, err := postgres.QueryOne(ctx, tx, pgx.RowTo[api.MessageStatus],
		`SELECT status FROM messages WHERE id = $1 AND conversation_id = $2 AND role = 'assistant'`, parentID, conversationID)
	if errors.Is(err, pgx.ErrNoRows) {
		return "", apperror.NewNotFound("parent reply", parentID)
	}
	if err != nil {
		return "", fmt.Errorf("read parent: %w", err)
	}
	return status, nil
}

func insertAttachments(ctx context.Context, tx pgx.Tx, userID, messageID uuid.UUID, attachmentIDs []uuid.UUID) error {
	for position, attachmentID := range attachmentIDs {
		result, err := tx.Exec(ctx, `
			INSERT INTO message_attachments (message_id, position, upload_id, document_id)
			SELECT $1::uuid, $2::int, id, NULL FROM uploads WHERE id = $3 AND user_id = $4 AND kind = 'image'
			UNION ALL
			SELECT $1, $2, NULL, id FROM documents WHERE id = $3 AND user_id = $4`,
			messageID, position, attachmentID, userID)
		if err != nil {
			return fmt.Errorf("insert attachment: %w", err)
		}
		if result.RowsAffected() == 0 {
			return apperror.NewNotFound("attachment", attachmentID)
		}
	}
	return nil
}

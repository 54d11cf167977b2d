package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/postgres"
)

const (
	// historyTokenBudget bounds the earlier text and images that a call pays for,
	// so that the cost of a turn stops growing with the conversation.
	historyTokenBudget = 6000
	// maxBytesPerToken is the most that completion.EstimateTokens counts as one token.
	maxBytesPerToken   = 4
	maxHistoryMessages = 400
)

// history is a prompt with as many ancestors as could fit the budget.
type history struct {
	conversationID uuid.UUID
	systemPrompt   string
	temperature    float64
	messages       []historyMessage // newest first; the first is the prompt
}

type historyMessage struct {
	ID        uuid.UUID
	IsRoot    bool
	Role      api.MessageRole
	Text      string // empty for a failed reply
	ImageKeys []string
	Documents []historyDocument
}

type historyDocument struct {
	FileName string
	Text     string
}

func readHistory(ctx context.Context, tx pgx.Tx, promptID uuid.UUID) (history, error) {
	var result history
	err := tx.QueryRow(ctx, `
		SELECT c.id, c.system_prompt_snapshot, s.temperature
		FROM messages m JOIN conversations c ON c.id = m.conversation_id JOIN settings s USING (user_id)
		WHERE m.id = $1`, promptID).Scan(&result.conversationID, &result.systemPrompt, &result.temperature)
	if err != nil {
		return history{}, fmt.Errorf("read conversation settings: %w", err)
	}
	result.messages, err = postgres.QueryAll(ctx, tx, pgx.RowToStructByName[historyMessage], `
		WITH RECURSIVE branch AS (
			SELECT id, parent_id, role, text, 1 AS depth, 0 AS byte_count FROM messages WHERE id = $1
			UNION ALL
			SELECT p.id, p.parent_id, p.role, sent.text, b.depth + 1, b.byte_count + octet_length(sent.text)
			FROM branch b JOIN messages p ON p.id = b.parent_id,
			     LATERAL (SELECT CASE WHEN p.status = 'failed' THEN '' ELSE p.text END AS text) sent
			WHERE b.depth < $2 AND b.byte_count <= $3
		)
		SELECT b.id, b.parent_id IS NULL AS is_root, b.role, b.text,
			ARRAY(SELECT u.object_key FROM message_attachments a JOIN uploads u ON u.id = a.upload_id
			      WHERE a.message_id = b.id ORDER BY a.position) AS image_keys,
			(SELECT jsonb_agg(jsonb_build_object('fileName', d.file_name, 'text', d.text) ORDER BY a.position)
			 FROM message_attachments a JOIN documents d ON d.id = a.document_id WHERE a.message_id = b.id) AS documents
		FROM branch b ORDER BY b.depth`, promptID, maxHistoryMessages, historyTokenBudget*maxBytesPerToken)
	if err != nil {
		return history{}, fmt.Errorf("read history: %w", err)
	}
	return result, nil
}

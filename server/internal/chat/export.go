package chat

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"medley/server/api"
	"medley/server/internal/postgres"
)

type exportedMessage struct {
	Role    api.MessageRole
	Text    string
	ModelID string
	Sources []api.Source
	// AttachmentNames has an empty name for a photo.
	AttachmentNames []string
}

// ExportConversation returns the selected branch, without its failed replies, as a Markdown document.
func (s *Service) ExportConversation(ctx context.Context, userID, id uuid.UUID) (api.ConversationExport, error) {
	conversation, err := s.getConversation(ctx, userID, id)
	if err != nil {
		return api.ConversationExport{}, err
	}
	messages, err := postgres.QueryAll(ctx, s.Pool, pgx.RowToStructByName[exportedMessage], `
		WITH RECURSIVE branch AS (
			SELECT id, parent_id, status, role, text, model_id, sources, 1 AS depth FROM messages
			WHERE id = (SELECT selected_leaf_id FROM conversations WHERE id = $1)
			UNION ALL
			SELECT p.id, p.parent_id, p.status, p.role, p.text, p.model_id, p.sources, b.depth + 1
			FROM branch b JOIN messages p ON p.id = b.parent_id
		)
		SELECT role, text, model_id, sources, ARRAY(
			SELECT coalesce((SELECT file_name FROM documents WHERE id = a.document_id), '')
			FROM message_attachments a WHERE a.message_id = branch.id ORDER BY a.position) AS attachment_names
		FROM branch WHERE status <> 'failed' ORDER BY depth DESC`, id)
	if err != nil {
		return api.ConversationExport{}, fmt.Errorf("read branch: %w", err)
	}

	var markdown strings.Builder
	fmt.Fprintf(&markdown, "# %s\n", cmp.Or(conversation.Title, "Medley"))
	for _, message := range messages {
		s.writeMessage(&markdown, message)
	}
	return api.ConversationExport{Markdown: markdown.String()}, nil
}

func (s *Service) writeMessage(markdown *strings.Builder, message exportedMessage) {
	author := "You"
	if message.Role == api.MessageRoleAssistant {
		model, _ := s.Catalog.GetChatModel(message.ModelID) // A removed model is named by its id.
		author = cmp.Or(model.DisplayName, message.ModelID)
	}
	fmt.Fprintf(markdown, "\n## %s\n\n", author)
	for _, name := range message.AttachmentNames {
		fmt.Fprintf(markdown, "*Attached: %s*\n\n", cmp.Or(name, "photo"))
	}
	markdown.WriteString(message.Text + "\n")
	if len(message.Sources) > 0 {
		markdown.WriteString("\n")
	}
	for index, source := range message.Sources {
		fmt.Fprintf(markdown, "%d. %s <%s>\n", index+1, source.Title, source.URL)
	}
}

package chat

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"slices"
	"strings"

	"github.com/google/uuid"

	"medley/server/api"
)

// ExportConversation returns the selected branch as a Markdown document.
func (s *Service) ExportConversation(ctx context.Context, userID, id uuid.UUID) (api.ConversationExport, error) {
	page, err := s.readBranch(ctx, userID, id, "", math.MaxInt32)
	if err != nil {
		return api.ConversationExport{}, err
	}

	var markdown strings.Builder
	fmt.Fprintf(&markdown, "# %s\n", cmp.Or(page.Conversation.Title, "Medley"))
	for _, message := range slices.Backward(page.Items) {
		if message.Status != api.MessageStatusFailed {
			s.writeMessage(&markdown, message)
		}
	}
	return api.ConversationExport{Markdown: markdown.String()}, nil
}

func (s *Service) writeMessage(markdown *strings.Builder, message api.Message) {
	author := "You"
	if message.Role == api.MessageRoleAssistant {
		model, _ := s.Catalog.GetChatModel(message.ModelID) // A removed model is named by its id.
		author = cmp.Or(model.DisplayName, message.ModelID)
	}
	fmt.Fprintf(markdown, "\n## %s\n\n", author)
	for _, attachment := range message.Attachments {
		fmt.Fprintf(markdown, "*Attached: %s*\n\n", cmp.Or(attachment.FileName, "photo"))
	}
	markdown.WriteString(message.Text + "\n")
	if len(message.Sources) > 0 {
		markdown.WriteString("\n")
	}
	for index, source := range message.Sources {
		fmt.Fprintf(markdown, "%d. %s <%s>\n", index+1, source.Title, source.URL)
	}
}

package chat

import (
	"context"
	"fmt"
	"log/slog"
	"strings"
	"time"

	"medley/server/api"
	"medley/server/internal/catalog"
)

const (
	maxGeneratedTitleLength = 60
	titleTimeout            = 20 * time.Second
	// titleOutputTokens leaves room for a model that reasons before it answers.
	titleOutputTokens = 500
	titleInstruction  = "Write a title of at most six words for this conversation, in its language. Answer with the title only."
)

// improveTitle lets the catalog's title model, if any, name a conversation that still has the
// title from its first prompt. The call is free, and a failure keeps that title.
func (s *Service) improveTitle(call modelCall, replyText string) {
	model, err := s.Catalog.GetChatModel(s.Catalog.TitleModelID)
	if err != nil {
		return
	}
	ctx, cancel := context.WithTimeout(context.Background(), titleTimeout)
	defer cancel()
	conversation, err := s.getConversation(ctx, call.userID, call.conversationID)
	if err != nil || conversation.Title != createTitle(call.promptText) {
		return
	}

	result, err := s.Completions.Complete(ctx, model, catalog.ChatRequest{
		SystemPrompt:    titleInstruction,
		Turns:           []catalog.Turn{{Role: api.MessageRoleUser, Text: fmt.Sprintf("User: %.500s\n\nAssistant: %.500s", call.promptText, replyText)}},
		MaxOutputTokens: min(titleOutputTokens, model.MaxOutputTokens),
	})
	title := createTitle(strings.Trim(result.Text, " \n\"“”*#."))
	if err != nil || title == "" {
		return
	}
	_, err = s.Pool.Exec(ctx, `UPDATE conversations SET title = $3 WHERE id = $1 AND title = $2`, conversation.ID, conversation.Title, title)
	if err != nil {
		slog.Warn("title not stored", "conversationId", conversation.ID, "error", err)
	}
}

// createTitle returns the start of text on one line, cut at a word boundary where there is one.
func createTitle(text string) string {
	characters := []rune(strings.Join(strings.Fields(text), " "))
	if len(characters) <= maxGeneratedTitleLength {
		return string(characters)
	}
	title := string(characters[:maxGeneratedTitleLength])
	if spaceIndex := strings.LastIndexByte(title, ' '); spaceIndex > len(title)/2 {
		title = title[:spaceIndex]
	}
	return title + "…"
}

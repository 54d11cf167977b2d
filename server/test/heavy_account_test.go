package test

import (
	"context"
	"math/rand/v2"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"
)

const (
	heavyConversationCount = 10_000
	heavyMessageCount      = 200_000
	longThreadLength       = 2000
	vocabularySize         = 30_000
)

// textGenerator writes reproducible text whose word and letter frequencies resemble English.
type textGenerator struct {
	words []string
	ranks *rand.Zipf
}

func newTextGenerator() textGenerator {
	const letters = "eeeeeeeeeeeetttttttttaaaaaaaaooooooooiiiiiiinnnnnnnsssssshhhhhhrrrrrrddddllllcccuuummwwffggyyppbvk"
	random := rand.New(rand.NewPCG(1, 2))
	words := make([]string, vocabularySize)
	for rank := range words {
		word := make([]byte, min(2+rank/20, 4+random.IntN(6)))
		for index := range word {
			word[index] = letters[random.IntN(len(letters))]
		}
		words[rank] = string(word)
	}
	return textGenerator{words: words, ranks: rand.NewZipf(random, 1.1, 2, vocabularySize-1)}
}

func (g textGenerator) createText(wordCount int) string {
	words := make([]string, wordCount)
	for index := range words {
		words[index] = g.words[g.ranks.Uint64()]
	}
	return strings.Join(words, " ")
}

// seedConversations gives the user the heavy account's chats, and returns the id of the longest.
func seedConversations(tb testing.TB, pool *pgxpool.Pool, userID uuid.UUID, generator textGenerator) uuid.UUID {
	var conversations, messages [][]any
	for index := range heavyConversationCount {
		length := heavyMessageCount / heavyConversationCount
		if index == 0 {
			length = longThreadLength
		}
		conversationID := uuid.New()
		var parentID *uuid.UUID
		for range length / 2 {
			promptID, replyID := uuid.New(), uuid.New()
			messages = append(messages,
				[]any{promptID, conversationID, parentID, "user", generator.createText(12), "swift", "done"},
				[]any{replyID, conversationID, promptID, "assistant", generator.createText(80), "swift", "done"})
			parentID = &replyID
		}
		updatedAt := time.Now().Add(-time.Duration(index+1) * time.Hour)
		conversations = append(conversations, []any{conversationID, userID, generator.createText(5), "swift", "", parentID, updatedAt})
	}
	copyRows(tb, pool, "conversations", "id user_id title model_id system_prompt_snapshot selected_leaf_id updated_at", conversations)
	copyRows(tb, pool, "messages", "id conversation_id parent_id role text model_id status", messages)
	return conversations[0][0].(uuid.UUID)
}

func copyRows(tb testing.TB, pool *pgxpool.Pool, table, columns string, rows [][]any) {
	_, err := pool.CopyFrom(context.Background(), pgx.Identifier{table}, strings.Fields(columns), pgx.CopyFromRows(rows))
	require.NoError(tb, err)
}

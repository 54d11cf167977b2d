package test

import (
	"context"
	"math/rand/v2"
	"runtime"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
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

// seedHistory gives the user conversationCount conversations, and messages, library items and ledger
// rows in the heavy account's proportions. It returns the id of the longest conversation.
func (f *fixture) seedHistory(userID uuid.UUID, conversationCount int) uuid.UUID {
	longThreadID := seedConversations(f.t, f.Pool, userID, conversationCount)
	f.execSQL(insertLibraryJobsSQL, userID, "image", "Mountains at dusk", "succeeded", conversationCount*4/10)
	f.execSQL(`UPDATE media_jobs SET finished_at = created_at WHERE user_id = $1`, userID)
	f.execSQL(`
		INSERT INTO tool_runs (id, user_id, operation, model_id, input_text, status, output_text)
		SELECT gen_random_uuid(), $1, 'summarize', 'model', 'input', 'done', repeat('A sentence. ', 200) FROM generate_series(1, $2)`,
		userID, conversationCount/10)
	f.execSQL(`
		INSERT INTO credit_ledger (user_id, delta, reason, ref_id, feature, detail, created_at)
		SELECT $1, 1 - number % 2 * 2, 'adjustment', '', '', '', now() FROM generate_series(1, $2) AS number`,
		userID, conversationCount*10)
	f.execSQL(`ANALYZE conversations, messages, media_jobs, tool_runs, credit_ledger`)
	return longThreadID
}

func (f *fixture) buildSearchIndex() {
	var indexers errgroup.Group
	for range runtime.GOMAXPROCS(0) {
		indexers.Go(func() error { return f.Chat.IndexConversations(f.t.Context()) })
	}
	require.NoError(f.t, indexers.Wait())
	f.execSQL(`VACUUM ANALYZE conversations, conversation_ngrams`)
}

// seedConversations returns the id of the longest conversation.
func seedConversations(tb testing.TB, pool *pgxpool.Pool, userID uuid.UUID, conversationCount int) uuid.UUID {
	generator := newTextGenerator()
	var conversations, messages [][]any
	for index := range conversationCount {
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

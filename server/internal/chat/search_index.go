package chat

import (
	"context"
	"errors"
	"fmt"
	"hash/crc32"
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// The index holds a hash of every substring of up to maxNgramLength characters in a conversation.
// That finds any literal text in any script, which neither full-text search (words only) nor
// pg_trgm (three characters or more) does.
const (
	maxNgramLength = 4
	// phraseRadius is the number of characters on each side of a space that are hashed with it.
	// Without these hashes, a phrase would match most conversations that have each of its words.
	phraseRadius = 3
	// indexDelay keeps an active conversation from being indexed after every turn.
	indexDelay = 5 * time.Minute
)

// hashNgrams returns the distinct hashes of the n-grams of texts from minLength to maxNgramLength
// characters, of the phraseRadius characters around each space, and of userID, which limits an
// index lookup to that user's rows.
func hashNgrams(userID uuid.UUID, minLength int, texts ...string) []int32 {
	hashes := map[int32]struct{}{int32(crc32.ChecksumIEEE(userID[:])): {}}
	for _, text := range texts {
		lowercaseText := strings.ToLower(text)
		var offsets []int
		for offset := range lowercaseText {
			offsets = append(offsets, offset)
		}
		offsets = append(offsets, len(lowercaseText))

		content := []byte(lowercaseText)
		addNgram := func(start, length int) {
			hashes[int32(crc32.ChecksumIEEE(content[offsets[start]:offsets[start+length]]))] = struct{}{}
		}
		for length := minLength; length <= maxNgramLength; length++ {
			for start := range len(offsets) - length {
				addNgram(start, length)
			}
		}
		const phraseLength = 2*phraseRadius + 1
		for start := range len(offsets) - phraseLength {
			if content[offsets[start+phraseRadius]] == ' ' {
				addNgram(start, phraseLength)
			}
		}
	}
	return slices.Sorted(maps.Keys(hashes))
}

// IndexConversations indexes every conversation that has changed and then been idle for indexDelay.
func (s *Service) IndexConversations(ctx context.Context) error {
	for {
		err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error { return indexNextConversation(ctx, tx) })
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("index conversation: %w", err)
		}
	}
}

// indexNextConversation returns pgx.ErrNoRows when none is due. Its row lock holds back a new prompt.
func indexNextConversation(ctx context.Context, tx pgx.Tx) error {
	var id, userID uuid.UUID
	var texts []string
	err := tx.QueryRow(ctx, `
		UPDATE conversations SET is_indexed = true
		WHERE id = (
			SELECT id FROM conversations c
			WHERE NOT is_indexed AND updated_at < now() - $1::interval
			  AND NOT EXISTS (SELECT FROM messages WHERE conversation_id = c.id AND status = 'streaming')
			ORDER BY updated_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED)
		RETURNING id, user_id, title || ARRAY(SELECT text FROM messages WHERE conversation_id = conversations.id)`,
		indexDelay).Scan(&id, &userID, &texts)
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO conversation_ngrams (conversation_id, hashes) VALUES ($1, $2)
		ON CONFLICT (conversation_id) DO UPDATE SET hashes = excluded.hashes`, id, hashNgrams(userID, 1, texts...))
	return err
}

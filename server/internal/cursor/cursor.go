// Package cursor implements keyset pagination with opaque cursors.
package cursor

import (
	"encoding/base64"
	"encoding/json"

	"medley/server/internal/apperror"
)

// Decode returns the sort key in text, or firstKey when text is empty.
func Decode[Key any](text string, firstKey Key) (Key, error) {
	if text == "" {
		return firstKey, nil
	}
	var key Key
	encoded, err := base64.RawURLEncoding.DecodeString(text)
	if err != nil || json.Unmarshal(encoded, &key) != nil {
		return key, apperror.NewInvalidRequest("cursor is not the nextCursor of this list")
	}
	return key, nil
}

// CutPage takes up to pageSize+1 rows and returns one page with the cursor of the next, if any.
func CutPage[Row, Key any](rows []Row, pageSize int, getKey func(Row) Key) ([]Row, string) {
	if len(rows) <= pageSize {
		return rows, ""
	}
	encoded, err := json.Marshal(getKey(rows[pageSize-1]))
	if err != nil {
		panic(err) // Key types are plain structs, so this is a programming error.
	}
	return rows[:pageSize], base64.RawURLEncoding.EncodeToString(encoded)
}

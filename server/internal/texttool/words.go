package texttool

import (
	"iter"
	"strings"
	"unicode"
)

// findWordOffsets yields the byte offset of each word: a run of characters between spaces, or one
// CJK character. Punctuation belongs to the word before it.
func findWordOffsets(text string) iter.Seq[int] {
	return func(yield func(int) bool) {
		isAfterSpace, isAfterCJK := true, false
		for offset, character := range text {
			if unicode.IsSpace(character) {
				isAfterSpace = true
				continue
			}
			if !isAfterSpace && unicode.IsPunct(character) {
				continue
			}
			isCJK := unicode.In(character, unicode.Han, unicode.Hiragana, unicode.Katakana, unicode.Hangul)
			if (isAfterSpace || isAfterCJK || isCJK) && !yield(offset) {
				return
			}
			isAfterSpace, isAfterCJK = false, isCJK
		}
	}
}

func countWords(text string) int {
	wordCount := 0
	for range findWordOffsets(text) {
		wordCount++
	}
	return wordCount
}

// cutToWordLimit returns text if it has at most wordLimit words or wordLimit is 0. Otherwise it
// cuts at the last sentence boundary within the limit, or at the limit if there is none.
func cutToWordLimit(text string, wordLimit int) string {
	wordCount := 0
	for offset := range findWordOffsets(text) {
		if wordCount++; wordLimit > 0 && wordCount > wordLimit {
			return cutAtLastSentence(text[:offset])
		}
	}
	return text
}

func cutAtLastSentence(text string) string {
	if matches := sentenceEndPattern.FindAllStringIndex(text, -1); len(matches) > 0 {
		text = text[:matches[len(matches)-1][1]]
	}
	return strings.TrimSpace(text)
}

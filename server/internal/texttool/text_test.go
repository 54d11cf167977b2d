package texttool

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"medley/server/internal/completion"
	"medley/server/internal/document"
)

func TestCountWords(t *testing.T) {
	for text, expected := range map[string]int{
		"": 0, " one  two\nthree ": 3, "don’t re-enter, e.g.": 3, "你好，世界。": 4, "用 Go 写code": 4,
	} {
		assert.Equal(t, expected, countWords(text), "text: %q", text)
	}
}

func TestCutToWordLimit(t *testing.T) {
	for name, test := range map[string]struct{ text, expected string }{
		"within the limit":      {"One two. Three four", "One two. Three four"},
		"at a sentence":         {"One two. Three four five.", "One two."},
		"at the exact sentence": {"One two three four. Five.", "One two three four."},
		"without a sentence":    {"One 2.5 three four five", "One 2.5 three four"},
		"CJK":                   {"你好。世界很大。", "你好。"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, cutToWordLimit(test.text, 4))
		})
	}
}

func TestSplitChunks_CutsAtParagraphs(t *testing.T) {
	paragraph := "First sentence. Second sentence.\n\n"

	assert.Equal(t, []string{paragraph, paragraph}, splitChunks(paragraph+paragraph, 15))
}

func TestSplitChunks_PrefersSentenceEndToLineEnd(t *testing.T) {
	assert.Equal(t, []string{"A line that\nwraps. ", "Another that\nwraps."}, splitChunks("A line that\nwraps. Another that\nwraps.", 9))
}

func TestLocateQuotes_IgnoresWhitespaceCaseAndTypography(t *testing.T) {
	text := "Give two months’\nnotice at the ofﬁce."

	spans := locateQuotes(text, []string{"TWO months' notice at the office"})

	require.Len(t, spans, 1)
	assert.Equal(t, "two months’\nnotice at the ofﬁce", text[spans[0].start:spans[0].end])
}

func TestLocateQuotes_DropsAlteredEmptyAndRepeatedQuotes(t *testing.T) {
	assert.Equal(t, []span{{start: 5, end: 8}}, locateQuotes("Give two months.", []string{"three months", "", ".", "two", "two"}))
}

func FuzzSplitChunks(f *testing.F) {
	f.Add(strings.Repeat("Sentence. ", 100))
	f.Add(strings.Repeat("字", 300))
	f.Fuzz(func(t *testing.T, text string) {
		chunks := splitChunks(text, minChunkTokens)

		assert.Equal(t, text, strings.Join(chunks, ""))
		for _, chunk := range chunks {
			assert.LessOrEqual(t, completion.EstimateTokens(chunk), minChunkTokens)
		}
	})
}

func FuzzCutToWordLimit(f *testing.F) {
	f.Add("One two. Three 你好，世界 four — five six")
	f.Fuzz(func(t *testing.T, text string) {
		assert.LessOrEqual(t, len(strings.Fields(cutToWordLimit(text, 3))), 3)
	})
}

func FuzzLocateQuotes(f *testing.F) {
	f.Add(strings.Repeat("字", 100)+"café"+strings.Repeat("字", 100), "CAFÉ")
	f.Fuzz(func(t *testing.T, text, claimedQuote string) {
		text = strings.ToValidUTF8(text, "")
		for _, located := range locateQuotes(text, []string{claimedQuote}) {
			quote := buildQuote(document.Document{Text: text}, located)
			assert.True(t, utf8.ValidString(quote.Before+quote.Text+quote.After))
		}
	})
}

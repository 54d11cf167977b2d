package texttool

import (
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"medley/server/api"
	"medley/server/internal/document"
)

// contextBytes is the most text that is shown on each side of a quote.
const contextBytes = 90

var whitespacePattern = regexp.MustCompile(`\s+`)

// typographicVariants maps the characters that models retype in ASCII.
var typographicVariants = map[rune]rune{'‘': '\'', '’': '\'', '“': '"', '”': '"', '‐': '-', '–': '-', '—': '-', '−': '-'}

// span is a range of bytes.
type span struct{ start, end int }

// locateQuotes returns where each of quotes occurs in text, in the order of text and without
// overlaps. It ignores whitespace, letter case and typographic variants, and drops any other quote.
func locateQuotes(text string, quotes []string) []span {
	foldedText, sourceSpans := foldText(text)
	var spans []span
	for _, quote := range quotes {
		foldedQuote, _ := foldText(quote)
		index := strings.Index(foldedText, foldedQuote)
		if index < 0 || !strings.ContainsFunc(foldedQuote, isAlphanumeric) {
			continue
		}
		located := span{start: sourceSpans[index].start, end: sourceSpans[index+len(foldedQuote)-1].end}
		if !slices.ContainsFunc(spans, func(other span) bool { return located.start < other.end && other.start < located.end }) {
			spans = append(spans, located)
		}
	}
	slices.SortFunc(spans, func(left, right span) int { return left.start - right.start })
	return spans
}

// foldText returns the form of text that is compared, and the span in text of each of its bytes.
func foldText(text string) (string, []span) {
	var folded []byte
	var sourceSpans []span
	for offset, character := range text {
		_, size := utf8.DecodeRuneInString(text[offset:])
		for _, part := range norm.NFKD.String(string(character)) {
			if variant, ok := typographicVariants[part]; ok {
				part = variant
			}
			if !unicode.IsSpace(part) {
				folded = utf8.AppendRune(folded, unicode.ToLower(part))
			}
		}
		for len(sourceSpans) < len(folded) {
			sourceSpans = append(sourceSpans, span{start: offset, end: offset + size})
		}
	}
	return string(folded), sourceSpans
}

func isAlphanumeric(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsNumber(character)
}

// buildQuote returns the source's own text at located, on one line, between whole words of context.
func buildQuote(source document.Document, located span) api.Quote {
	before, after := source.Text[:located.start], source.Text[located.end:]
	if len(before) > contextBytes {
		before = strings.ToValidUTF8(before[len(before)-contextBytes:], "")
		before = "…" + strings.TrimLeft(before[strings.IndexAny(before, " \n")+1:], " \n")
	}
	if len(after) > contextBytes {
		after = strings.ToValidUTF8(after[:contextBytes], "")
		if index := strings.LastIndexAny(after, " \n"); index > 0 {
			after = after[:index]
		}
		after += "…"
	}
	return api.Quote{
		Text:   whitespacePattern.ReplaceAllString(source.Text[located.start:located.end], " "),
		Before: whitespacePattern.ReplaceAllString(before, " "),
		After:  whitespacePattern.ReplaceAllString(after, " "),
		Page:   source.FindPage(located.start),
	}
}

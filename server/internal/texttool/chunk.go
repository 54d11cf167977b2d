package texttool

import (
	"regexp"
	"strings"

	"medley/server/internal/completion"
)

var sentenceEndPattern = regexp.MustCompile(`[.!?…؟।]["'”’»)\]]*\s+|[。！？][”’」』）]*\s*`)

// boundaryPatterns match the end of a paragraph, of a line that ends a sentence, of a sentence, of
// a line, of a word and of a character. PDF lines end inside sentences, hence the order.
var boundaryPatterns = []*regexp.Regexp{
	regexp.MustCompile(`\n[ \t\r]*\n\s*`),
	regexp.MustCompile(`[.!?。！？]["'”’」]*[ \t\r]*\n\s*`),
	sentenceEndPattern,
	regexp.MustCompile(`\n\s*`),
	regexp.MustCompile(`\s+`),
	regexp.MustCompile(`(?s).{1,20}`),
}

// splitChunks splits text into chunks of at most maxTokens that concatenate to text. It cuts at
// paragraph boundaries, and at a finer boundary only inside a paragraph that does not fit.
func splitChunks(text string, maxTokens int) []string {
	var chunks []string
	startOffset, endOffset, tokenCount := 0, 0, 0
	for _, segment := range splitSegments(text, maxTokens, boundaryPatterns) {
		segmentTokens := completion.EstimateTokens(segment)
		if tokenCount > 0 && tokenCount+segmentTokens > maxTokens {
			chunks = append(chunks, text[startOffset:endOffset])
			startOffset, tokenCount = endOffset, 0
		}
		endOffset += len(segment)
		tokenCount += segmentTokens
	}
	return append(chunks, text[startOffset:])
}

func splitSegments(text string, maxTokens int, patterns []*regexp.Regexp) []string {
	if len(patterns) == 0 || completion.EstimateTokens(text) <= maxTokens {
		return []string{text}
	}
	var segments []string
	startOffset := 0
	for _, match := range append(patterns[0].FindAllStringIndex(text, -1), []int{len(text), len(text)}) {
		if match[1] > startOffset {
			segments = append(segments, splitSegments(text[startOffset:match[1]], maxTokens, patterns[1:])...)
			startOffset = match[1]
		}
	}
	return segments
}

// replaceContent returns content with the leading and trailing whitespace of chunk, so that
// transformed chunks join as their inputs did.
func replaceContent(chunk, content string) string {
	return strings.Replace(chunk, strings.TrimSpace(chunk), content, 1)
}

package chat

import "strings"

const maxGeneratedTitleLength = 60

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

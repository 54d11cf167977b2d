package fakeprovider

import (
	"cmp"
	"context"
	"encoding/json"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"
)

const (
	taskWordDelay     = 2 * time.Millisecond
	maxQuotes         = 3
	keywordStemLength = 5
)

// These patterns read the system prompts of text tools, scans and photo analysis.
var (
	taskPattern      = regexp.MustCompile(`^Task: (\w+)\.`)
	wordLimitPattern = regexp.MustCompile(`at most (\d+) words`)
	languagePattern  = regexp.MustCompile(`Output language: "(.*)"`)
	questionPattern  = regexp.MustCompile(`Question: "(.*)"`)
)

var (
	sentencePattern  = regexp.MustCompile(`[^.!?。！？]+[.!?。！？]*`)
	paragraphPattern = regexp.MustCompile(`(?m)^.+(\n.+)*`)
	keywordPattern   = regexp.MustCompile(`\p{Han}{2}|[\p{Latin}\p{Cyrillic}\p{N}]{3,}`)
	stopWords        = strings.Fields("the and are can for how was who why does did what when where which with much many this that about")
)

type replacement struct {
	pattern *regexp.Regexp
	text    string
}

var grammarRules = []replacement{
	{regexp.MustCompile(`\b([Ss]he|[Hh]e|[Ii]t) (go|do)\b`), "$1 ${2}es"},
	{regexp.MustCompile(`\b([Ss]he|[Hh]e|[Ii]t) (want|like|need|work|say|make)\b`), "$1 ${2}s"},
	{regexp.MustCompile(`\b((?:[Ss]he|[Hh]e) \w+s [^.]*\band) (buy|eat|read|take|make)\b`), "$1 ${2}s"},
	{regexp.MustCompile(`\b(two|three|four|five|many) (apple|book|day|week|year|friend)\b`), "$1 ${2}s"},
	{regexp.MustCompile(`\b([Ww]e|[Tt]hey|[Yy]ou) was\b`), "$1 were"},
	{regexp.MustCompile(`\ba ([aei]\w+)`), "an $1"},
	{regexp.MustCompile(`\b(do|does|did|ca|is)nt\b`), "${1}n’t"},
	{regexp.MustCompile(`\bi\b`), "I"},
}

var plainWording = strings.NewReplacer(
	"in order to", "to", "due to the fact that", "because", "at this point in time", "now", "prior to", "before",
	"utilize", "use", "purchase", "buy", "approximately", "about", "a lot of", "many", " very ", " ", " really ", " ", " shall ", " will ",
)

// findTask returns the task that the system prompt names, or "" for a chat.
func findTask(request ChatRequest) string {
	return findSubmatch(taskPattern, request.SystemPrompt)
}

// composeTaskOutput derives the output of task from the document or image in request.
func composeTaskOutput(ctx context.Context, task string, request ChatRequest) Script {
	prompt := request.GetPrompt()
	text := strings.TrimSuffix(strings.TrimPrefix(prompt.Text, "<document>\n"), "\n</document>")
	question := findSubmatch(questionPattern, request.SystemPrompt)
	switch task {
	case "transcribe":
		return transcribeImage(ctx, prompt.JPEGImages[0])
	case "analyze":
		return analyzeImage(prompt.JPEGImages[0])
	case "find":
		quotes := findSentences(text, question)
		return createJSONScript(object{"answer": strings.Join(quotes[:min(len(quotes), 1)], ""), "quotes": quotes})
	case "answer":
		quotes := findSentences(text, question)
		text = cmp.Or(strings.Join(quotes[:min(len(quotes), 1)], ""), text)
	case "translate":
		// There is no dictionary: each paragraph is marked with the language instead.
		label := "[" + findSubmatch(languagePattern, request.SystemPrompt) + "] "
		text = paragraphPattern.ReplaceAllStringFunc(text, func(paragraph string) string { return label + paragraph })
	case "grammar":
		text = correctGrammar(text)
	case "rewrite":
		text = plainWording.Replace(correctGrammar(text))
	case "summarize", "shorten":
		wordLimit, _ := strconv.Atoi(findSubmatch(wordLimitPattern, request.SystemPrompt))
		text = sampleSentences(text, wordLimit)
	}
	return Script{Text: text, DeltaDelay: taskWordDelay}
}

func correctGrammar(text string) string {
	for _, rule := range grammarRules {
		text = rule.pattern.ReplaceAllString(text, rule.text)
	}
	return text
}

// sampleSentences returns evenly spaced sentences with about wordLimit words, and at most half of text.
func sampleSentences(text string, wordLimit int) string {
	step := max(len(strings.Fields(text))/max(wordLimit, 1), 2)
	var sampled []string
	for sentences := range slices.Chunk(splitSentences(text), step) {
		sampled = append(sampled, sentences[0])
	}
	return cmp.Or(strings.Join(sampled, " "), text)
}

// findSentences returns the sentences that share the most keywords with question, best first.
func findSentences(text, question string) []string {
	keywords := slices.DeleteFunc(keywordPattern.FindAllString(strings.ToLower(question), -1),
		func(word string) bool { return slices.Contains(stopWords, word) })
	scores := make(map[string]int)
	matches := []string{}
	for _, sentence := range splitSentences(text) {
		if _, isRepeated := scores[sentence]; isRepeated {
			continue
		}
		for _, keyword := range keywords {
			letters := []rune(keyword)
			if strings.Contains(strings.ToLower(sentence), string(letters[:min(len(letters), keywordStemLength)])) {
				scores[sentence]++
			}
		}
		if scores[sentence] > 0 {
			matches = append(matches, sentence)
		}
	}
	slices.SortStableFunc(matches, func(left, right string) int { return scores[right] - scores[left] })
	return matches[:min(len(matches), maxQuotes)]
}

func splitSentences(text string) []string {
	sentences := sentencePattern.FindAllString(text, -1)
	for index, sentence := range sentences {
		sentences[index] = strings.Join(strings.Fields(sentence), " ")
	}
	return sentences
}

func findSubmatch(pattern *regexp.Regexp, text string) string {
	if match := pattern.FindStringSubmatch(text); match != nil {
		return match[1]
	}
	return ""
}

func createJSONScript(value object) Script {
	encoded, _ := json.Marshal(value)
	return Script{Text: string(encoded), DeltaDelay: taskWordDelay}
}

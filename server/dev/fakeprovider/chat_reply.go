package fakeprovider

import (
	"bytes"
	"embed"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the JPEG decoder.
	"math/rand/v2"
	"regexp"
	"strings"

	"medley/server/api"
)

// replyFiles holds model-written sample replies. A line of `===` separates the variants in a file.
//
//go:embed replies
var replyFiles embed.FS

// topics are tried in order against the prompt.
var topics = []struct {
	pattern  *regexp.Regexp
	fileName string
}{
	{regexp.MustCompile(`(?i)^\W*(hello|hi|hey|hola|good (morning|evening))\b`), "greeting"},
	{regexp.MustCompile(`(?i)\b(code|typescript|javascript|react|debounce|function|python)\b`), "code"},
	{regexp.MustCompile(`(?i)\b(math|equation|formula|circle|area|solve)\b`), "math"},
	{regexp.MustCompile(`(?i)\b(compare|table|versus|vs)\b`), "table"},
	{regexp.MustCompile(`(?i)\b(dinner|recipe|cook|roast)\b`), "recipe"},
	{regexp.MustCompile(`(?i)\b(name|names|ideas?)\b`), "ideas"},
	{regexp.MustCompile(`(?i)\b(quiz|trivia)\b`), "quiz"},
	{regexp.MustCompile(`(?i)\b(write|note|letter|toast)\b`), "writing"},
	{regexp.MustCompile(``), "general"},
}

var sampleSources = []api.Source{
	{URL: "https://rail.example/night-trains", Title: "Night train routes and timetables"},
	{URL: "https://science.example/heat-pumps", Title: "Heat pump sales reach a record"},
	{URL: "https://culture.example/late-opening", Title: "Museums extend their winter hours"},
}

func composeChatReply(request ChatRequest) Script {
	script := Script{DeltaDelay: wordDelay}
	switch images := request.GetPrompt().JPEGImages; {
	case len(images) > 0:
		script.Text = describeImage(images[0])
	case strings.Contains(request.Model, "search"):
		script.Text, script.Sources = readReply("search"), sampleSources
	case strings.Contains(getNewestText(request), "Count to 200"):
		for number := range 200 {
			script.Text += fmt.Sprintf("Line %d of 200\n\n", number+1)
		}
	case strings.Contains(request.SystemPrompt, "read aloud"):
		script.Text = readReply("spoken")
	default:
		script.Text = readReply(findTopic(getNewestText(request)))
	}
	if strings.Contains(request.Model, "reasoning") {
		script.Reasoning = readReply("reasoning")
	}
	return script
}

func findTopic(prompt string) string {
	for _, topic := range topics {
		if topic.pattern.MatchString(prompt) {
			return topic.fileName
		}
	}
	panic("the last topic must match every prompt")
}

func readReply(fileName string) string {
	content, err := replyFiles.ReadFile("replies/" + fileName + ".md")
	if err != nil {
		panic(err)
	}
	variants := strings.Split(string(content), "\n===\n")
	return strings.TrimSpace(variants[rand.IntN(len(variants))])
}

func describeImage(content []byte) string {
	header, _, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil {
		return "I couldn’t open that image."
	}
	return fmt.Sprintf("I received your photo, **%d × %d** pixels. %s", header.Width, header.Height, readReply("photo"))
}

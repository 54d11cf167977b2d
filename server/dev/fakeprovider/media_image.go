package fakeprovider

import (
	"bytes"
	"image"
	"image/jpeg"
	"io"
	"net/http"
	"strings"

	"google.golang.org/genai"
)

// imageSizes maps OpenAI's sizes and Gemini's aspect ratios to pixels.
var imageSizes = map[string]image.Point{
	"1024x1024": {1024, 1024}, "1024x1536": {1024, 1536}, "1536x1024": {1536, 1024},
	"1:1": {1024, 1024}, "2:3": {832, 1248}, "3:2": {1248, 832},
}

// renderImage returns a JPEG for prompt: an edit of source, or a landscape if source is nil.
// It returns nil for an unknown sizeName or a source that is no JPEG.
func renderImage(prompt, sizeName string, source []byte) []byte {
	size, ok := imageSizes[sizeName]
	if !ok {
		return nil
	}
	var picture image.Image
	if source == nil {
		picture = paintLandscape(prompt, size)
	} else {
		decoded, err := jpeg.Decode(bytes.NewReader(source))
		if err != nil {
			return nil
		}
		picture = recolorImage(decoded, prompt, size)
	}
	var encoded bytes.Buffer
	_ = jpeg.Encode(&encoded, picture, &jpeg.Options{Quality: 92}) // A buffer accepts every write.
	return encoded.Bytes()
}

func generateOpenAIImage(w http.ResponseWriter, r *http.Request) {
	var body struct{ Prompt, Size string }
	if readJSONBody(w, r, &body) {
		writeOpenAIImage(w, r, body.Prompt, renderImage(body.Prompt, body.Size, nil))
	}
}

func editOpenAIImage(w http.ResponseWriter, r *http.Request) {
	file, _, err := r.FormFile("image")
	if err != nil {
		writeHTTPError(w, http.StatusBadRequest)
		return
	}
	defer file.Close()
	source, _ := io.ReadAll(file) // renderImage refuses a partial file.
	writeOpenAIImage(w, r, r.FormValue("prompt"), renderImage(r.FormValue("prompt"), r.FormValue("size"), source))
}

func writeOpenAIImage(w http.ResponseWriter, r *http.Request, prompt string, content []byte) {
	switch outcome := waitForOutcome(r.Context(), prompt); {
	case outcome == outcomeRefusal:
		writeJSONBody(w, http.StatusBadRequest, object{"error": object{"code": "moderation_blocked", "message": mediaRefusal}})
	case outcome == outcomeFailure || content == nil:
		writeHTTPError(w, http.StatusBadRequest)
	default:
		writeJSONBody(w, http.StatusOK, object{"data": []object{{"b64_json": content}}})
	}
}

// routeGeminiCall passes streaming calls to chat. The only call that does not stream is for an image.
func routeGeminiCall(chat http.HandlerFunc) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		if strings.HasSuffix(r.PathValue("call"), ":generateContent") {
			generateGeminiImage(w, r)
		} else {
			chat(w, r)
		}
	}
}

func generateGeminiImage(w http.ResponseWriter, r *http.Request) {
	var body struct {
		Contents         [1]genai.Content
		GenerationConfig struct{ ImageConfig genai.ImageConfig }
	}
	if !readJSONBody(w, r, &body) {
		return
	}
	turn := parseGeminiContent(body.Contents[0])
	var source []byte
	if len(turn.JPEGImages) > 0 {
		source = turn.JPEGImages[0]
	}
	content := renderImage(turn.Text, body.GenerationConfig.ImageConfig.AspectRatio, source)

	part := object{"inlineData": object{"mimeType": "image/jpeg", "data": content}}
	candidate := object{"finishReason": "STOP", "content": object{"role": "model", "parts": []object{part}}}
	switch outcome := waitForOutcome(r.Context(), turn.Text); {
	case outcome == outcomeRefusal:
		candidate = object{"finishReason": "IMAGE_SAFETY", "finishMessage": mediaRefusal}
	case outcome == outcomeFailure || content == nil:
		candidate = object{"finishReason": "NO_IMAGE"}
	}
	writeJSONBody(w, http.StatusOK, object{"candidates": []object{candidate}})
}

package extract

import (
	"unicode/utf8"

	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"medley/server/api"
	"medley/server/internal/apperror"
)

// minMisdecodedCount keeps a few accented words from counting as misdecoded text.
const minMisdecodedCount = 8

// readPlainText decodes UTF-8, UTF-16 with a byte order mark, or Windows-1252. It does not use
// mimetype's charset, which is absent for text that resembles CSV or JSON.
func readPlainText(file []byte) (Content, error) {
	encoding := unicode.UTF8
	if !utf8.Valid(file) {
		encoding = charmap.Windows1252
	}
	text, _, err := transform.Bytes(unicode.BOMOverride(encoding.NewDecoder()), file)
	if err != nil {
		return Content{}, newCorruptError("TXT", err)
	}
	if encoding != unicode.UTF8 && isMisdecoded(string(text)) {
		return Content{}, apperror.New(api.ErrorCodeUnsupportedFormat, "TXT file has an unknown encoding, expected UTF-8, UTF-16 or Windows-1252")
	}
	return Content{Format: api.DocumentFormatTxt, Pages: []string{string(text)}}, nil
}

// isMisdecoded reports whether over a quarter of text is in U+0080 to U+00FF. No language is, but
// GBK, Shift JIS and Windows-1251 are when they are decoded as Windows-1252.
func isMisdecoded(text string) bool {
	latin1Count := 0
	for _, character := range text {
		if character >= 0x80 && character <= 0xFF {
			latin1Count++
		}
	}
	return latin1Count >= minMisdecodedCount && latin1Count*4 > utf8.RuneCountInString(text)
}

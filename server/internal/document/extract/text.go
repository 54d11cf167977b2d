package extract

import (
	"unicode/utf8"

	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"medley/server/api"
)

// readPlainText decodes UTF-8, UTF-16 with a byte order mark, or Windows-1252. It does not use
// mimetype's charset, which covers only the first 1,024 bytes.
func readPlainText(file []byte) (Content, error) {
	encoding := unicode.UTF8
	if !utf8.Valid(file) {
		encoding = charmap.Windows1252
	}
	text, _, err := transform.Bytes(unicode.BOMOverride(encoding.NewDecoder()), file)
	if err != nil {
		return Content{}, newCorruptError("TXT", err)
	}
	return Content{Format: api.DocumentFormatTxt, Pages: []string{string(text)}}, nil
}

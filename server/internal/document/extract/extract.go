// Package extract reads the text of untrusted PDF, Office and plain-text files.
package extract

import (
	"bytes"
	"context"
	"errors"
	"strings"
	"sync/atomic"
	"unicode"
	"unicode/utf8"

	"github.com/gabriel-vasile/mimetype"
	"github.com/richardlehane/mscfb"

	"medley/server/api"
	"medley/server/internal/apperror"
)

// MaxCharacters is the limit of a document's text, in code points.
const MaxCharacters = 2_000_000

// ErrTooLong is the refusal of a text above MaxCharacters.
var ErrTooLong = apperror.New(api.ErrorCodeCharacterLimitExceeded, "document must have at most %d characters", MaxCharacters)

func init() {
	mimetype.SetLimit(0) // Detects over the whole file instead of its first 4 KB.
}

// Content is the text of a file.
type Content struct {
	Format api.DocumentFormat
	// Pages holds each page, slide or sheet. DOCX and TXT have no pages, and one element.
	Pages []string
	// ScannedPages are the numbers, from 1, of the PDF pages without a text layer.
	ScannedPages []int
}

// ReadContent identifies file by its bytes and returns its text. A refusal is an apperror.
func ReadContent(ctx context.Context, file []byte) (Content, error) {
	content, err := readByType(ctx, file)
	if err != nil {
		return Content{}, err
	}
	characterCount := 0
	for index, page := range content.Pages {
		content.Pages[index] = CleanText(page)
		characterCount += utf8.RuneCountInString(content.Pages[index])
	}
	if characterCount > MaxCharacters {
		return Content{}, ErrTooLong
	}
	if characterCount == 0 && len(content.ScannedPages) == 0 {
		return Content{}, apperror.New(api.ErrorCodeEmptyDocument, "%s file is empty: it contains no text", content.Format)
	}
	return content, nil
}

func readByType(ctx context.Context, file []byte) (Content, error) {
	fileType := mimetype.Detect(file)
	switch {
	case fileType.Is("application/pdf"):
		response, err := callPDFProcess(ctx, pdfRequest{File: file})
		return response.Content, err
	case hasAncestor(fileType, "application/zip"):
		return runInSlot(ctx, parserSlots, func(ctx context.Context) (Content, error) { return readOfficeFile(ctx, file) })
	case hasAncestor(fileType, "application/x-ole-storage"):
		return Content{}, explainCompoundFile(file)
	case hasAncestor(fileType, "text/plain") && !fileType.Is("text/rtf"):
		return runInSlot(ctx, parserSlots, func(context.Context) (Content, error) { return readPlainText(file) })
	default:
		return Content{}, newUnsupportedError(fileType.String())
	}
}

func hasAncestor(fileType *mimetype.MIME, ancestor string) bool {
	return fileType != nil && (fileType.Is(ancestor) || hasAncestor(fileType.Parent(), ancestor))
}

// explainCompoundFile refuses the container of both legacy and encrypted Office files.
func explainCompoundFile(file []byte) error {
	container, err := mscfb.New(bytes.NewReader(file))
	if err != nil {
		return newCorruptError("Office", err)
	}
	for _, entry := range container.File {
		if entry.Name == "EncryptedPackage" {
			return apperror.New(api.ErrorCodePasswordProtected, "Office file is protected by a password")
		}
	}
	return apperror.New(api.ErrorCodeUnsupportedFormat, "file has a legacy Office format (DOC, XLS or PPT), expected DOCX, XLSX or PPTX")
}

func newUnsupportedError(fileType string) error {
	return apperror.New(api.ErrorCodeUnsupportedFormat, "file has type %s, expected PDF, DOCX, XLSX, PPTX or TXT", fileType)
}

// newCorruptError describes a parser's error, unless that is already a refusal.
func newCorruptError(formatName string, err error) error {
	if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return err
	}
	return apperror.New(api.ErrorCodeUnsupportedFormat, "%s file is corrupt: %v", formatName, err)
}

// CleanText returns valid, trimmed UTF-8 whose only control characters are tab and line feed.
func CleanText(text string) string {
	return strings.TrimSpace(strings.Map(func(character rune) rune {
		switch character {
		case '\t', '\n':
			return character
		case '\r', '\v', '\f':
			return '\n'
		case '\u00AD', '\uFEFF', '\uFFFE': // PDFium marks a hyphen at a line break with U+FFFE.
			return -1
		}
		if unicode.IsControl(character) {
			return -1
		}
		return character
	}, strings.ReplaceAll(text, "\r\n", "\n")))
}

// characterBudget stops a parser as soon as the text of its file exceeds MaxCharacters.
type characterBudget struct{ usedCount atomic.Int64 }

func (b *characterBudget) addText(text string) error {
	if b.usedCount.Add(int64(utf8.RuneCountInString(text))) > MaxCharacters {
		return ErrTooLong
	}
	return nil
}

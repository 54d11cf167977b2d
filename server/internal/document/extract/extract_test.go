package extract

import (
	"archive/zip"
	"bytes"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"medley/server/api"
	"medley/server/dev/samplefile"
	"medley/server/internal/apperror"
)

func readPages(t *testing.T, file []byte) []string {
	t.Helper()
	content, err := ReadContent(t.Context(), file)
	require.NoError(t, err)
	return content.Pages
}

func formatParagraph(text string) string {
	return "<w:p><w:r><w:t>" + text + "</w:t></w:r></w:p>"
}

// createPPTX returns a presentation that lists its second slide part first.
func createPPTX(t testing.TB, firstSlide string) []byte {
	return samplefile.CreateZIP(t, map[string]string{
		"_rels/.rels":                      samplefile.FormatRelationships([2]string{"officeDocument", "/ppt/presentation.xml"}),
		"ppt/presentation.xml":             `<presentation><sldIdLst><sldId r:id="r1" id="256"/><sldId id="257" r:id="r0"/></sldIdLst></presentation>`,
		"ppt/_rels/presentation.xml.rels":  samplefile.FormatRelationships([2]string{"slide", "slides/slide1.xml"}, [2]string{"slide", "slides/slide2.xml"}),
		"ppt/slides/_rels/slide2.xml.rels": samplefile.FormatRelationships([2]string{"notesSlide", "../notes.xml"}),
		"ppt/slides/slide1.xml":            "<sld>" + formatParagraph("Closing") + "</sld>",
		"ppt/slides/slide2.xml":            "<sld>" + firstSlide + "</sld>",
		"ppt/notes.xml":                    "<notes>" + formatParagraph("Smile") + `<p><fld type="slidenum"><t>1</t></fld></p></notes>`,
	})
}

func createXLSX(t testing.TB, firstCell string) []byte {
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetSheetRow("Sheet1", "A3", &[]any{firstCell, 0.125, time.Date(2024, 3, 15, 0, 0, 0, 0, time.UTC)}))
	for cell, numberFormat := range map[string]int{"B3": 10, "C3": 14} {
		style, err := workbook.NewStyle(&excelize.Style{NumFmt: numberFormat})
		require.NoError(t, err)
		require.NoError(t, workbook.SetCellStyle("Sheet1", cell, cell, style))
	}
	file, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return file.Bytes()
}

func createExpandingZIP(t *testing.T) []byte {
	var file bytes.Buffer
	archive := zip.NewWriter(&file)
	_, err := archive.CreateRaw(&zip.FileHeader{Name: "word/document.xml", Method: zip.Deflate, UncompressedSize64: 3 << 30})
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	return file.Bytes()
}

func TestReadContent_ReadsDOCX(t *testing.T) {
	textBox := "<w:txbxContent>" + formatParagraph("Box") + "</w:txbxContent>"
	for name, test := range map[string]struct{ body, footnotes, expected string }{
		"word split over two runs in a table cell": {
			body:     "<w:tbl><w:tr><w:tc><w:p><w:r><w:t>Lea</w:t></w:r><w:r><w:t>se</w:t></w:r></w:p></w:tc></w:tr></w:tbl>",
			expected: "Lease",
		},
		"table row with an empty cell": {
			body:     "<w:tbl><w:tr><w:tc>" + formatParagraph("A") + "</w:tc><w:tc><w:p/></w:tc><w:tc>" + formatParagraph("C") + "</w:tc></w:tr></w:tbl>",
			expected: "A\t\tC",
		},
		"deleted and moved revisions": {
			body:     "<w:p><w:del><w:t>old</w:t></w:del><w:moveFrom><w:t>moved</w:t></w:moveFrom><w:ins><w:t>new</w:t></w:ins></w:p>",
			expected: "new",
		},
		"text box with a fallback": {
			body:     "<w:p><w:t>Be</w:t><mc:Choice>" + textBox + "</mc:Choice><mc:Fallback>" + textBox + "</mc:Fallback><w:t>fore</w:t></w:p>",
			expected: "Before\n\nBox",
		},
		"footnote": {body: formatParagraph("Body"), footnotes: formatParagraph("Note"), expected: "Body\n\nNote"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []string{test.expected}, readPages(t, samplefile.CreateDOCX(t, test.body, test.footnotes)))
		})
	}
}

func TestReadContent_ReadsSlidesInPresentationOrderWithNotes(t *testing.T) {
	assert.Equal(t, []string{"Opening\n\nSmile", "Closing"}, readPages(t, createPPTX(t, formatParagraph("Opening"))))
}

func TestReadContent_FormatsCellValues(t *testing.T) {
	assert.Equal(t, []string{"Sheet1\nTart\t12.50%\t2024-03-15"}, readPages(t, createXLSX(t, "Tart")))
}

func TestReadContent_KeepsCellWithLineBreakInItsRow(t *testing.T) {
	assert.Equal(t, []string{"Sheet1\nPlum tart slice\t12.50%\t2024-03-15"}, readPages(t, createXLSX(t, "Plum\ntart\tslice")))
}

func TestReadContent_DecodesText(t *testing.T) {
	asciiPages, asciiRows := strings.Repeat("plain text ", 2000), strings.Repeat("one,two\n", 2000)
	for name, test := range map[string]struct{ file, expected string }{
		"UTF-8 with late accents":   {asciiPages + "café", asciiPages + "café"},
		"UTF-8 that resembles CSV":  {asciiRows + "café,thé", asciiRows + "café,thé"},
		"UTF-8 with a BOM":          {"\xEF\xBB\xBFcafé\r\nbar", "café\nbar"},
		"UTF-16LE":                  {"\xFF\xFEh\x00\xE9\x00", "hé"},
		"Windows-1252 in Icelandic": {"\xDEa\xF0 er f\xE1tt sem \xE9g \xFEr\xE1i meira en a\xF0 b\xFAa \xE1 landinu bl\xE1a", "Það er fátt sem ég þrái meira en að búa á landinu bláa"},
		"Windows-1252 with a rule":  {"Menu\n" + strings.Repeat("\xB7", 40), "Menu\n" + strings.Repeat("·", 40)},
		"UTF-16BE":                  {"\xFE\xFF\x00h\x00\xE9", "hé"},
		"Windows-1252":              {"\x93caf\xE9\x94 \x806", "“café” €6"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, []string{test.expected}, readPages(t, []byte(test.file)))
		})
	}
}

func TestReadContent_ListsScannedButNotBlankPages(t *testing.T) {
	content, err := ReadContent(t.Context(), samplefile.CreatePDF(t, "First", samplefile.ScannedPage, ""))

	require.NoError(t, err)
	assert.Equal(t, []int{2}, content.ScannedPages)
}

func TestReadContent_KeepsPageOrderAcrossInstances(t *testing.T) {
	pages := make([]string, 3*minPagesPerInstance)
	for index := range pages {
		pages[index] = fmt.Sprintf("Page %d", index+1)
	}

	assert.Equal(t, pages, readPages(t, samplefile.CreatePDF(t, pages...)))
}

func TestReadContent_JoinsWrappedLinesOfPDF(t *testing.T) {
	text := "Terms\n" + strings.Repeat("the rent is due ", 20) + "monthly.\na) by transfer"

	assert.Equal(t, []string{text}, readPages(t, samplefile.CreatePDF(t, text)))
}

func TestReadContent_NamesCauseOfRefusal(t *testing.T) {
	docx := samplefile.CreateDOCX(t, formatParagraph("Text"), "")
	for name, test := range map[string]struct {
		file          []byte
		expectedCode  api.ErrorCode
		expectedCause string
	}{
		"empty file":    {nil, api.ErrorCodeEmptyDocument, "empty"},
		"empty DOCX":    {samplefile.CreateDOCX(t, "<w:p/>", ""), api.ErrorCodeEmptyDocument, "empty"},
		"renamed ZIP":   {samplefile.CreateZIP(t, map[string]string{"a.txt": "a"}), api.ErrorCodeUnsupportedFormat, "zip"},
		"expanding ZIP": {createExpandingZIP(t), api.ErrorCodePayloadTooLarge, "expand"},
		"truncated ZIP": {docx[:len(docx)/2], api.ErrorCodeUnsupportedFormat, "corrupt"},
		"corrupt PDF":   {[]byte("%PDF-1.7\nnothing"), api.ErrorCodeUnsupportedFormat, "corrupt"},
		"encrypted PDF": {samplefile.CreateEncryptedPDF(t), api.ErrorCodePasswordProtected, "password"},
		"image":         {samplefile.CreateJPEG(t), api.ErrorCodeUnsupportedFormat, "image/jpeg"},
		"long text":     {bytes.Repeat([]byte("a"), MaxCharacters+1), api.ErrorCodeCharacterLimitExceeded, "characters"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := ReadContent(t.Context(), test.file)

			require.ErrorContains(t, err, test.expectedCause)
			assert.Equal(t, test.expectedCode, apperror.From(err).Code)
		})
	}
}

// checkTextOrRefusal asserts that file gives storable text or an error that a client may see.
func checkTextOrRefusal(t *testing.T, file []byte) {
	content, err := ReadContent(t.Context(), file)
	if err != nil {
		assert.NotEqual(t, api.ErrorCodeInternalError, apperror.From(err).Code, "error: %v", err)
	}
	for _, page := range content.Pages {
		assert.Equal(t, strings.ToValidUTF8(strings.ReplaceAll(page, "\x00", ""), ""), page)
	}
}

func FuzzReadContent(f *testing.F) {
	f.Add([]byte("\xFF\xFEh\x00\x00\x00"))
	f.Add(samplefile.CreateDOCX(f, formatParagraph("Text"), ""))
	f.Add(createPPTX(f, formatParagraph("Text")))
	f.Add(createXLSX(f, "Text"))
	f.Fuzz(checkTextOrRefusal)
}

func FuzzReadMarkup(f *testing.F) {
	f.Add("<w:tbl><w:tr><w:tc>" + formatParagraph("Text") + "</w:tc></w:tr></w:tbl><w:p><w:tab/><w:del/></w:p>")
	f.Add(strings.Repeat("<w:p>", 2*maxMarkupDepth))
	f.Fuzz(func(t *testing.T, markup string) {
		checkTextOrRefusal(t, samplefile.CreateDOCX(t, markup, markup))
		checkTextOrRefusal(t, createPPTX(t, markup))
	})
}

func FuzzReadRelationships(f *testing.F) {
	f.Add(samplefile.FormatRelationships([2]string{"officeDocument", "main.xml"}), `<presentation><sldIdLst><sldId r:id="r0"/></sldIdLst></presentation>`)
	f.Fuzz(func(t *testing.T, relationships, mainPart string) {
		checkTextOrRefusal(t, samplefile.CreateZIP(t, map[string]string{
			"_rels/.rels": relationships, "_rels/main.xml.rels": relationships, "main.xml": mainPart,
		}))
	})
}

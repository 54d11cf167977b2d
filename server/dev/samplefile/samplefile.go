// Package samplefile generates the documents that tests and benchmarks import.
package samplefile

import (
	"archive/zip"
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"testing"

	"codeberg.org/go-pdf/fpdf"
	"github.com/stretchr/testify/require"
)

// ScannedPage is the page text for which CreatePDF draws a full-page image.
const ScannedPage = "<image>"

// CreatePDF returns a PDF with one page for each of pages.
func CreatePDF(t testing.TB, pages ...string) []byte {
	return writePDF(t, fpdf.New("P", "mm", "A4", ""), pages)
}

// CreateEncryptedPDF returns a PDF that opens only with a password.
func CreateEncryptedPDF(t testing.TB) []byte {
	pdf := fpdf.New("P", "mm", "A4", "")
	pdf.SetProtection(0, "user", "owner")
	return writePDF(t, pdf, []string{"Secret"})
}

func writePDF(t testing.TB, pdf *fpdf.Fpdf, pages []string) []byte {
	pdf.SetFont("Helvetica", "", 11)
	for _, text := range pages {
		pdf.AddPage()
		if text == ScannedPage {
			options := fpdf.ImageOptions{ImageType: "jpg"}
			pdf.RegisterImageOptionsReader("scan", options, bytes.NewReader(CreateJPEG(t)))
			pdf.ImageOptions("scan", 0, 0, 210, 297, false, options, 0, "")
		} else {
			pdf.MultiCell(0, 5, text, "", "L", false)
		}
	}
	var file bytes.Buffer
	require.NoError(t, pdf.Output(&file))
	return file.Bytes()
}

// CreateJPEG returns a black image of 40 x 30 pixels.
func CreateJPEG(t testing.TB) []byte {
	var file bytes.Buffer
	require.NoError(t, jpeg.Encode(&file, image.NewGray(image.Rect(0, 0, 40, 30)), nil))
	return file.Bytes()
}

// CreateZIP returns an archive of the given names and contents.
func CreateZIP(t testing.TB, parts map[string]string) []byte {
	var file bytes.Buffer
	archive := zip.NewWriter(&file)
	for name, content := range parts {
		part, err := archive.Create(name)
		require.NoError(t, err)
		_, err = part.Write([]byte(content))
		require.NoError(t, err)
	}
	require.NoError(t, archive.Close())
	return file.Bytes()
}

// FormatRelationships returns a .rels part. Each link is a type and a target, and has the id r<index>.
func FormatRelationships(links ...[2]string) string {
	list := "<Relationships>"
	for index, link := range links {
		list += fmt.Sprintf(`<Relationship Id="r%d" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/%s" Target="%s"/>`,
			index, link[0], link[1])
	}
	return list + "</Relationships>"
}

// CreateDOCX returns a document with the given WordprocessingML in its body and its footnotes.
func CreateDOCX(t testing.TB, body, footnotes string) []byte {
	return CreateZIP(t, map[string]string{
		"_rels/.rels":                  FormatRelationships([2]string{"officeDocument", "word/document.xml"}),
		"word/_rels/document.xml.rels": FormatRelationships([2]string{"footnotes", "footnotes.xml"}),
		"word/document.xml":            "<w:document><w:body>" + body + "</w:body></w:document>",
		"word/footnotes.xml":           "<w:footnotes>" + footnotes + "</w:footnotes>",
	})
}

package extract

import (
	"bytes"
	"testing"

	"codeberg.org/go-pdf/fpdf"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// createTextLinePDF returns a page that shows textArray, the operand of TJ, in Windows-1252.
func createTextLinePDF(t *testing.T, textArray string) []byte {
	pdf := fpdf.New("P", "pt", "A4", "")
	pdf.AddPage()
	pdf.SetFont("Helvetica", "", 11)
	pdf.RawWriteStr("BT 50 700 Td " + textArray + " TJ ET")
	var file bytes.Buffer
	require.NoError(t, pdf.Output(&file))
	return file.Bytes()
}

func TestReadContent_ComposesAccentDrawnOnLetter(t *testing.T) {
	assert.Equal(t, []string{"Möller"}, readPages(t, createTextLinePDF(t, "[(M) -111 (\xA8) 444 (oller)]")))
}

func TestReadContent_KeepsAccentBesideLetter(t *testing.T) {
	assert.Equal(t, []string{"it´s"}, readPages(t, createTextLinePDF(t, "[(it\xB4s)]")))
}

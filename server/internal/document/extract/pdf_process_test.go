package extract

import (
	"bytes"
	"compress/zlib"
	"context"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"medley/server/dev/samplefile"
)

const (
	waitTimeout  = 30 * time.Second
	waitInterval = 10 * time.Millisecond
)

func TestMain(m *testing.M) {
	ServeIfPDFProcess()
	m.Run()
}

// formatOnePagePDF returns a page with the stream content, which can draw formContent as /Form.
func formatOnePagePDF(streamEntries, content, formContent string) []byte {
	return fmt.Appendf(nil, `%%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /Contents 4 0 R /Resources <</XObject <</Form 5 0 R>>>>>> endobj
4 0 obj <<%s>> stream
%s
endstream endobj
5 0 obj <</Subtype /Form /BBox [0 0 1 1]>> stream
%s
endstream endobj
trailer <</Root 1 0 R>>`, streamEntries, content, formContent)
}

// createSlowPDF returns one page whose form is parsed 100,000 times, which takes hours.
func createSlowPDF() []byte {
	return formatOnePagePDF("", strings.Repeat("/Form Do ", 100_000), strings.Repeat("q Q ", 100_000))
}

// createExpandingPDF returns one page whose content stream expands to more than maxInstanceBytes.
func createExpandingPDF(t *testing.T) []byte {
	var content bytes.Buffer
	compressor, err := zlib.NewWriterLevel(&content, zlib.BestSpeed)
	require.NoError(t, err)
	spaces := bytes.Repeat([]byte(" "), 1<<20)
	for range maxInstanceBytes/len(spaces) + 1 {
		_, err = compressor.Write(spaces)
		require.NoError(t, err)
	}
	require.NoError(t, compressor.Close())
	return formatOnePagePDF("/Filter /FlateDecode", content.String(), "")
}

func readSlowPDFUntilTimeout(t *testing.T) error {
	ctx, cancel := context.WithTimeout(t.Context(), 500*time.Millisecond)
	defer cancel()
	_, err := ReadContent(ctx, createSlowPDF())
	return err
}

func TestReadContent_InterruptsPDFiumAtTimeout(t *testing.T) {
	readPages(t, samplefile.CreatePDF(t, "Compiles PDFium"))

	assert.ErrorContains(t, readSlowPDFUntilTimeout(t), "takes more than")
}

func TestReadContent_NamesMemoryLimitOfPDF(t *testing.T) {
	_, err := ReadContent(t.Context(), createExpandingPDF(t))

	assert.EqualError(t, err, "payload_too_large: PDF file needs more than 512 MB of memory to read")
}

func TestReadContent_ReplacesKilledPDFProcesses(t *testing.T) {
	for range maxPDFProcessCount {
		require.Error(t, readSlowPDFUntilTimeout(t))
	}

	assert.Equal(t, []string{"First"}, readPages(t, samplefile.CreatePDF(t, "First")))
}

func TestStartPDFProcess_PassesNoEnvironmentVariableOfParent(t *testing.T) {
	t.Setenv("SECRET_KEY", "secret")

	process, err := startPDFProcess()

	require.NoError(t, err)
	defer process.kill()
	assert.NotContains(t, process.command.Environ(), "SECRET_KEY=secret")
}

func TestReadContent_ReplacesPDFProcessThatExitedWhileIdle(t *testing.T) {
	process, err := takePDFProcess()
	require.NoError(t, err)
	process.kill()
	idlePDFProcesses <- process

	for range maxPDFProcessCount {
		assert.Equal(t, []string{"First"}, readPages(t, samplefile.CreatePDF(t, "First")))
	}
}

func TestReadContent_ReadsTextWhilePDFSlotsAreOccupied(t *testing.T) {
	require.True(t, pdfSlots.TryAcquire(maxPDFProcessCount))
	defer pdfSlots.Release(maxPDFProcessCount)

	assert.Equal(t, []string{"Notes"}, readPages(t, []byte("Notes")))
}

func TestPDFProcess_ExitsDuringRequestWhenParentClosesInput(t *testing.T) {
	process, err := startPDFProcess()
	require.NoError(t, err)
	defer process.kill()
	require.NoError(t, process.requests.Encode(pdfRequest{File: createSlowPDF()}))

	require.NoError(t, process.stdin.Close())

	assert.Eventually(t, process.hasExited, waitTimeout, waitInterval)
}

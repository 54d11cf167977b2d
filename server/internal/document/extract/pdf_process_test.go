package extract

import (
	"context"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"medley/server/dev/samplefile"
)

func TestMain(m *testing.M) {
	ServeIfPDFProcess()
	m.Run()
}

// createSlowPDF returns one page whose content stream is parsed 100,000 times, which takes hours.
func createSlowPDF() []byte {
	content := strings.Repeat("q Q ", 100_000)
	return fmt.Appendf(nil, `%%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /Contents 4 0 R /Resources <</XObject <</Form 5 0 R>>>>>> endobj
4 0 obj <<>> stream
%s
endstream endobj
5 0 obj <</Subtype /Form /BBox [0 0 1 1]>> stream
%s
endstream endobj
trailer <</Root 1 0 R>>`, strings.Repeat("/Form Do ", 100_000), content)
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

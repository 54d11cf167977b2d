package extract

import (
	"context"
	"errors"
	"fmt"
	"io"
	"runtime"
	"strings"
	"sync"

	"github.com/klippa-app/go-pdfium"
	pdfiumerrors "github.com/klippa-app/go-pdfium/errors"
	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"
	"github.com/klippa-app/go-pdfium/webassembly"
	"github.com/tetratelabs/wazero"
	wazeroapi "github.com/tetratelabs/wazero/api"
	"github.com/tetratelabs/wazero/experimental"

	"medley/server/api"
	"medley/server/internal/apperror"
)

const (
	maxInstanceBytes = 512 << 20
	wasmPageBytes    = 64 << 10
	// abortMessage is the trap with which PDFium ends after a failed allocation. wazero exports no error for it.
	abortMessage = "wasm error: unreachable"
)

// getPDFiumPool compiles PDFium on first use, which takes a few seconds.
var getPDFiumPool = sync.OnceValues(func() (pdfium.Pool, error) {
	return webassembly.Init(webassembly.Config{
		Context:  experimental.WithCompilationWorkers(context.Background(), runtime.GOMAXPROCS(0)),
		MaxTotal: runtime.GOMAXPROCS(0),
		FSConfig: wazero.NewFSConfig(), // The default mounts the host's root directory.
		Stdout:   io.Discard,
		Stderr:   io.Discard,
		RuntimeConfig: wazero.NewRuntimeConfig().
			WithCoreFeatures(wazeroapi.CoreFeaturesV2 | experimental.CoreFeaturesExceptionHandling).
			WithMemoryLimitPages(maxInstanceBytes / wasmPageBytes),
	})
})

// pdfFile is a PDF that is open in its own WebAssembly instance.
type pdfFile struct {
	instance pdfium.Pdfium
	document references.FPDF_DOCUMENT
}

// withPDF opens file, calls read and discards the instance.
func withPDF(file []byte, read func(pdfFile) error) error {
	pool, err := getPDFiumPool()
	if err != nil {
		return fmt.Errorf("compile PDFium: %w", err)
	}
	instance, err := pool.GetInstanceWithContext(context.Background())
	if err != nil {
		return fmt.Errorf("start PDFium: %w", err)
	}
	defer instance.Close()

	opened, err := instance.OpenDocument(&requests.OpenDocument{File: &file})
	if errors.Is(err, pdfiumerrors.ErrPassword) || errors.Is(err, pdfiumerrors.ErrSecurity) {
		return apperror.New(api.ErrorCodePasswordProtected, "PDF file is protected by a password")
	}
	if err == nil {
		err = read(pdfFile{instance: instance, document: opened.Document})
	}
	if err != nil && strings.Contains(err.Error(), abortMessage) {
		return apperror.New(api.ErrorCodePayloadTooLarge, "PDF file needs more than %d MB of memory to read", maxInstanceBytes>>20)
	}
	if err != nil {
		return newCorruptError("PDF", err)
	}
	return nil
}

func (f pdfFile) getPage(index int) requests.Page {
	return requests.Page{ByIndex: &requests.PageByIndex{Document: f.document, Index: index}}
}

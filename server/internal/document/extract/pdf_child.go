package extract

import (
	"encoding/gob"
	"log/slog"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"
	"time"

	"medley/server/api"
	"medley/server/internal/apperror"
)

// memoryReleaseDelay lets consecutive requests reuse the memory of a child process.
const memoryReleaseDelay = 2 * time.Second

// ServeIfPDFProcess must be the first call in every main function that leads to reading a PDF.
// In a child process it answers the parent's requests, and exits when the parent does.
func ServeIfPDFProcess() {
	if os.Getenv(pdfProcessVariable) == "" {
		canStartPDFProcess = true
		return
	}
	signal.Ignore(os.Interrupt, syscall.SIGTERM) // A parent that drains its requests still needs this process.
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, nil)))

	// The parent's exit closes standard input. Reading it during a request detects that at once.
	requests := make(chan pdfRequest)
	go answerPDFRequests(requests)
	for decoder := gob.NewDecoder(os.Stdin); ; {
		var request pdfRequest
		if decoder.Decode(&request) != nil {
			os.Exit(0)
		}
		requests <- request
	}
}

func answerPDFRequests(requests <-chan pdfRequest) {
	encoder := gob.NewEncoder(os.Stdout)
	// An idle process allocates nothing, so for minutes no garbage collection would free its instances.
	releaseTimer := time.AfterFunc(memoryReleaseDelay, debug.FreeOSMemory)
	for request := range requests {
		releaseTimer.Stop()
		if encoder.Encode(handlePDFRequest(request)) != nil {
			os.Exit(0)
		}
		releaseTimer.Reset(memoryReleaseDelay)
	}
}

func handlePDFRequest(request pdfRequest) (response pdfResponse) {
	var err error
	if request.RenderedPageNumbers == nil {
		response.Content, err = readPDF(request.File)
	} else {
		response.Images, err = renderPages(request.File, request.RenderedPageNumbers)
	}
	if err == nil {
		return response
	}
	failure := apperror.From(err)
	if failure.Code == api.ErrorCodeInternalError {
		slog.Error("PDF request failed", "error", err)
	}
	return pdfResponse{Failure: failure}
}

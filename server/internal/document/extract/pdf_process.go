package extract

import (
	"context"
	"encoding/gob"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"os/signal"
	"syscall"

	"golang.org/x/sync/semaphore"

	"medley/server/internal/apperror"
)

// PDFium runs in child processes of this executable, so that a timeout can kill it. Making its
// WebAssembly interruptible instead would cost up to three times the CPU time.
const (
	pdfProcessVariable = "MEDLEY_PDF_PROCESS"
	maxPDFProcessCount = 2
)

var (
	canStartPDFProcess bool
	pdfProcessSlots    = semaphore.NewWeighted(maxPDFProcessCount)
	idlePDFProcesses   = make(chan *pdfProcess, maxPDFProcessCount)
)

// pdfRequest asks for the text of File or, if RenderedPageNumbers is set, for images of those pages.
type pdfRequest struct {
	File                []byte
	RenderedPageNumbers []int
}

type pdfResponse struct {
	Content Content
	Images  [][]byte
	Failure *apperror.Error
}

// ServeIfPDFProcess must be the first call in every main function that leads to reading a PDF.
// In a child process it answers the parent's requests, and exits when the parent does.
func ServeIfPDFProcess() {
	if os.Getenv(pdfProcessVariable) == "" {
		canStartPDFProcess = true
		return
	}
	signal.Ignore(os.Interrupt, syscall.SIGTERM) // A parent that drains its requests still needs this process.
	requests, responses := gob.NewDecoder(os.Stdin), gob.NewEncoder(os.Stdout)
	for {
		var request pdfRequest
		if requests.Decode(&request) != nil || responses.Encode(handlePDFRequest(request)) != nil {
			os.Exit(0)
		}
	}
}

func handlePDFRequest(request pdfRequest) (response pdfResponse) {
	var err error
	if request.RenderedPageNumbers == nil {
		response.Content, err = readPDF(request.File)
	} else {
		response.Images, err = renderPages(request.File, request.RenderedPageNumbers)
	}
	if err != nil {
		return pdfResponse{Failure: apperror.From(err)}
	}
	return response
}

// RenderPages returns a JPEG of each of pageNumbers, which count from 1.
func RenderPages(ctx context.Context, file []byte, pageNumbers []int) ([][]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, extractionTimeout)
	defer cancel()
	response, err := callPDFProcess(ctx, pdfRequest{File: file, RenderedPageNumbers: pageNumbers})
	return response.Images, err
}

// callPDFProcess sends request to an idle or new child process. The end of ctx kills that process.
func callPDFProcess(ctx context.Context, request pdfRequest) (pdfResponse, error) {
	if err := pdfProcessSlots.Acquire(ctx, 1); err != nil {
		return pdfResponse{}, fmt.Errorf("wait for PDF process: %w", err)
	}
	defer pdfProcessSlots.Release(1)
	process, err := takePDFProcess()
	if err != nil {
		return pdfResponse{}, fmt.Errorf("start PDF process: %w", err)
	}

	cancelKill := context.AfterFunc(ctx, process.kill)
	response, err := process.sendRequest(request)
	if !cancelKill() {
		return pdfResponse{}, ctx.Err()
	}
	if err != nil {
		process.kill()
		return pdfResponse{}, fmt.Errorf("call PDF process: %w", err)
	}
	idlePDFProcesses <- process
	if response.Failure != nil {
		return pdfResponse{}, response.Failure
	}
	return response, nil
}

type pdfProcess struct {
	command   *exec.Cmd
	requests  *gob.Encoder
	responses *gob.Decoder
}

func takePDFProcess() (*pdfProcess, error) {
	select {
	case process := <-idlePDFProcesses:
		return process, nil
	default:
		return startPDFProcess()
	}
}

func startPDFProcess() (*pdfProcess, error) {
	if !canStartPDFProcess {
		return nil, errors.New("main did not call extract.ServeIfPDFProcess")
	}
	executablePath, err := os.Executable()
	if err != nil {
		return nil, err
	}
	command := exec.Command(executablePath)
	command.Env = []string{pdfProcessVariable + "=1"} // The parent's variables hold secrets.
	command.Stderr = os.Stderr
	stdin, err := command.StdinPipe()
	if err != nil {
		return nil, err
	}
	stdout, err := command.StdoutPipe()
	if err != nil {
		return nil, err
	}
	return &pdfProcess{command: command, requests: gob.NewEncoder(stdin), responses: gob.NewDecoder(stdout)}, command.Start()
}

func (p *pdfProcess) sendRequest(request pdfRequest) (response pdfResponse, err error) {
	if err := p.requests.Encode(request); err != nil {
		return response, err
	}
	err = p.responses.Decode(&response)
	return response, err
}

func (p *pdfProcess) kill() {
	_ = p.command.Process.Kill() // The process may have exited.
	_ = p.command.Wait()         // Reports the kill.
}

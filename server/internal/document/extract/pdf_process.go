package extract

import (
	"context"
	"encoding/gob"
	"errors"
	"fmt"
	"io"
	"os"
	"os/exec"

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

// RenderPages returns a JPEG of each of pageNumbers, which count from 1.
func RenderPages(ctx context.Context, file []byte, pageNumbers []int) ([][]byte, error) {
	response, err := callPDFProcess(ctx, pdfRequest{File: file, RenderedPageNumbers: pageNumbers})
	return response.Images, err
}

func callPDFProcess(ctx context.Context, request pdfRequest) (pdfResponse, error) {
	return runInSlot(ctx, pdfSlots, func(ctx context.Context) (pdfResponse, error) { return sendToIdleProcess(ctx, request) })
}

// sendToIdleProcess sends request to an idle or new child process. The end of ctx kills that process.
func sendToIdleProcess(ctx context.Context, request pdfRequest) (pdfResponse, error) {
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
	stdin     io.WriteCloser
	requests  *gob.Encoder
	responses *gob.Decoder
	// exited is closed once the process has ended.
	exited chan struct{}
}

// takePDFProcess skips a process that ended while it was idle, as when the system is out of memory.
func takePDFProcess() (*pdfProcess, error) {
	for {
		select {
		case process := <-idlePDFProcesses:
			if !process.hasExited() {
				return process, nil
			}
		default:
			return startPDFProcess()
		}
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
	if err := command.Start(); err != nil {
		return nil, err
	}
	process := &pdfProcess{
		command: command, stdin: stdin, requests: gob.NewEncoder(stdin), responses: gob.NewDecoder(stdout), exited: make(chan struct{}),
	}
	go func() {
		_ = command.Wait() // A pending or later request reports the exit.
		close(process.exited)
	}()
	return process, nil
}

func (p *pdfProcess) hasExited() bool {
	select {
	case <-p.exited:
		return true
	default:
		return false
	}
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
	<-p.exited
}

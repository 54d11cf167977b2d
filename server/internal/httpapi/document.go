package httpapi

import (
	"net/http"
	"time"

	"medley/server/api"
	"medley/server/internal/document"
	"medley/server/internal/ratelimit"
)

// documentRule limits the requests that store a document, which cost no credits.
var documentRule = ratelimit.Rule{Name: "documents per user", Count: 120, Period: time.Hour}

// checkDocumentRate counts a request against documentRule. If ok is false it has sent the error.
func (s *Server) checkDocumentRate(w http.ResponseWriter, r *http.Request) (ok bool) {
	err := s.Limiter.Check(r.Context(), documentRule, GetUserID(r).String())
	if err != nil {
		WriteError(w, r, err)
	}
	return err == nil
}

// ImportDocument implements api.ServerInterface.
func (s *Server) ImportDocument(w http.ResponseWriter, r *http.Request) {
	if !s.checkDocumentRate(w, r) {
		return
	}
	if file, ok := readFile(w, r, document.MaxBytes); ok {
		result, err := s.Documents.ImportFile(r.Context(), GetUserID(r), file.name, file.content)
		WriteResult(w, r, result, err)
	}
}

// RecognizeDocument implements api.ServerInterface.
func (s *Server) RecognizeDocument(w http.ResponseWriter, r *http.Request, id api.ID) {
	result, err := s.Documents.RecognizePages(r.Context(), GetUserID(r), id)
	WriteResult(w, r, result, err)
}

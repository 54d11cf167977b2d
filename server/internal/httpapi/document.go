package httpapi

import (
	"net/http"

	"medley/server/api"
	"medley/server/internal/document"
)

// ImportDocument implements api.ServerInterface.
func (s *Server) ImportDocument(w http.ResponseWriter, r *http.Request) {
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

package httpapi

import (
	"fmt"
	"net/http"
	"os"
	"time"

	"medley/server/api"
)

// GetAccount implements api.ServerInterface.
func (s *Server) GetAccount(w http.ResponseWriter, r *http.Request) {
	user, err := s.Accounts.GetUser(r.Context(), GetUserID(r))
	WriteResult(w, r, user, err)
}

// DeleteAccount implements api.ServerInterface.
func (s *Server) DeleteAccount(w http.ResponseWriter, r *http.Request) {
	writeNoContent(w, r, s.Accounts.RequestDeletion(r.Context(), GetUserID(r)))
}

// ExportAccount implements api.ServerInterface. The export goes through a temporary file, so that
// it occupies no memory and a slow client holds no database connection.
func (s *Server) ExportAccount(w http.ResponseWriter, r *http.Request) {
	file, err := os.CreateTemp("", "medley-export-")
	if err != nil {
		WriteError(w, r, fmt.Errorf("create export file: %w", err))
		return
	}
	defer file.Close()
	_ = os.Remove(file.Name()) // The open file stays usable, and a crash leaves no user data behind.

	if err := s.Accounts.WriteExport(r.Context(), GetUserID(r), file); err != nil {
		WriteError(w, r, err)
		return
	}
	w.Header().Set("Content-Type", "application/json")
	setWriteTimeout(w, fileWriteTimeout)
	http.ServeContent(w, r, "", time.Time{}, file)
}

// ListSessions implements api.ServerInterface.
func (s *Server) ListSessions(w http.ResponseWriter, r *http.Request) {
	sessions, err := s.Accounts.ListSessions(r.Context(), getSession(r))
	WriteResult(w, r, sessions, err)
}

// RevokeSession implements api.ServerInterface.
func (s *Server) RevokeSession(w http.ResponseWriter, r *http.Request, id api.ID) {
	writeNoContent(w, r, s.Accounts.RevokeSession(r.Context(), GetUserID(r), id))
}

// GetSettings implements api.ServerInterface.
func (s *Server) GetSettings(w http.ResponseWriter, r *http.Request) {
	settings, err := s.Settings.GetSettings(r.Context(), GetUserID(r))
	WriteResult(w, r, settings, err)
}

// UpdateSettings implements api.ServerInterface.
func (s *Server) UpdateSettings(w http.ResponseWriter, r *http.Request) {
	if request, ok := ReadJSON[api.Settings](w, r); ok {
		settings, err := s.Settings.UpdateSettings(r.Context(), GetUserID(r), request)
		WriteResult(w, r, settings, err)
	}
}

// ListLedgerEntries implements api.ServerInterface.
func (s *Server) ListLedgerEntries(w http.ResponseWriter, r *http.Request, params api.ListLedgerEntriesParams) {
	page, err := s.Credits.ListEntries(r.Context(), GetUserID(r), params.Cursor)
	WriteResult(w, r, page, err)
}

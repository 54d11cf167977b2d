package httpapi

import (
	"net/http"

	"medley/server/api"
)

// GetAccount implements api.ServerInterface.
func (s *Server) GetAccount(w http.ResponseWriter, r *http.Request) {
	user, err := s.Accounts.GetUser(r.Context(), GetUserID(r))
	WriteResult(w, r, user, err)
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

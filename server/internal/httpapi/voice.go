package httpapi

import (
	"net/http"

	"medley/server/api"
	"medley/server/internal/settings"
)

// ListVoices implements api.ServerInterface.
func (s *Server) ListVoices(w http.ResponseWriter, r *http.Request) {
	WriteResult(w, r, api.VoiceList{Items: settings.ListVoices()}, nil)
}

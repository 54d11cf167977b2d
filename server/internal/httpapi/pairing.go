package httpapi

import (
	"net/http"

	"medley/server/api"
)

// StartPairing implements api.ServerInterface.
func (s *Server) StartPairing(w http.ResponseWriter, r *http.Request) {
	if request, ok := ReadJSON[api.PairingRequest](w, r); ok {
		pairing, err := s.Accounts.StartPairing(r.Context(), request.DeviceName)
		WriteResult(w, r, pairing, err)
	}
}

// ApprovePairing implements api.ServerInterface.
func (s *Server) ApprovePairing(w http.ResponseWriter, r *http.Request) {
	if request, ok := ReadJSON[api.PairingApproval](w, r); ok {
		approved, err := s.Accounts.ApprovePairing(r.Context(), getSession(r), request.UserCode)
		WriteResult(w, r, approved, err)
	}
}

// PollPairing implements api.ServerInterface.
func (s *Server) PollPairing(w http.ResponseWriter, r *http.Request) {
	if request, ok := ReadJSON[api.PairingPoll](w, r); ok {
		result, err := s.Accounts.PollPairing(r.Context(), request.DeviceCode)
		WriteResult(w, r, result, err)
	}
}

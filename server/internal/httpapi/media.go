package httpapi

import (
	"net/http"

	"medley/server/api"
	"medley/server/internal/sse"
)

// CreateJob implements api.ServerInterface.
func (s *Server) CreateJob(w http.ResponseWriter, r *http.Request) {
	if request, ok := ReadJSON[api.JobRequest](w, r); ok {
		job, err := s.Media.CreateJob(r.Context(), GetUserID(r), request)
		WriteResult(w, r, job, err)
	}
}

// ListJobs implements api.ServerInterface.
func (s *Server) ListJobs(w http.ResponseWriter, r *http.Request) {
	jobs, err := s.Media.ListJobs(r.Context(), GetUserID(r))
	WriteResult(w, r, jobs, err)
}

// GetJob implements api.ServerInterface.
func (s *Server) GetJob(w http.ResponseWriter, r *http.Request, id api.ID) {
	job, err := s.Media.GetJob(r.Context(), GetUserID(r), id)
	WriteResult(w, r, job, err)
}

// FollowJob implements api.ServerInterface.
func (s *Server) FollowJob(w http.ResponseWriter, r *http.Request, id api.ID) {
	writeEvents(w, r, func(emit sse.EmitFunc) error {
		return s.Media.FollowJob(r.Context(), GetUserID(r), id, emit)
	})
}

// CancelJob implements api.ServerInterface.
func (s *Server) CancelJob(w http.ResponseWriter, r *http.Request, id api.ID) {
	job, err := s.Media.CancelJob(r.Context(), GetUserID(r), id)
	WriteResult(w, r, job, err)
}

// DeleteJob implements api.ServerInterface.
func (s *Server) DeleteJob(w http.ResponseWriter, r *http.Request, id api.ID) {
	writeNoContent(w, r, s.Media.DeleteJob(r.Context(), GetUserID(r), id))
}

// ListLibraryItems implements api.ServerInterface.
func (s *Server) ListLibraryItems(w http.ResponseWriter, r *http.Request, params api.ListLibraryItemsParams) {
	page, err := s.Library.ListItems(r.Context(), GetUserID(r), params)
	WriteResult(w, r, page, err)
}

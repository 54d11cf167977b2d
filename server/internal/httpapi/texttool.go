package httpapi

import (
	"net/http"

	"medley/server/api"
	"medley/server/internal/sse"
)

// maxToolJSONBytes holds 2,000,000 characters of four bytes each, and the options.
const maxToolJSONBytes = 8 << 20

// EstimateToolRun implements api.ServerInterface.
func (s *Server) EstimateToolRun(w http.ResponseWriter, r *http.Request) {
	if request, ok := readJSONWithLimit[api.ToolRequest](w, r, maxToolJSONBytes); ok {
		estimate, err := s.Tools.EstimateRun(r.Context(), GetUserID(r), request)
		WriteResult(w, r, estimate, err)
	}
}

// RunTool implements api.ServerInterface.
func (s *Server) RunTool(w http.ResponseWriter, r *http.Request) {
	if request, ok := readJSONWithLimit[api.ToolRequest](w, r, maxToolJSONBytes); ok {
		writeEvents(w, r, func(emit sse.EmitFunc) error {
			return s.Tools.RunTool(r.Context(), GetUserID(r), request, emit)
		})
	}
}

// FollowToolRun implements api.ServerInterface.
func (s *Server) FollowToolRun(w http.ResponseWriter, r *http.Request, id api.ID) {
	writeEvents(w, r, func(emit sse.EmitFunc) error {
		return s.Tools.FollowRun(r.Context(), GetUserID(r), id, emit)
	})
}

// GetToolRun implements api.ServerInterface.
func (s *Server) GetToolRun(w http.ResponseWriter, r *http.Request, id api.ID) {
	run, err := s.Tools.GetRun(r.Context(), GetUserID(r), id)
	WriteResult(w, r, run, err)
}

// CancelToolRun implements api.ServerInterface.
func (s *Server) CancelToolRun(w http.ResponseWriter, r *http.Request, id api.ID) {
	run, err := s.Tools.CancelRun(r.Context(), GetUserID(r), id)
	WriteResult(w, r, run, err)
}

// DeleteToolRun implements api.ServerInterface.
func (s *Server) DeleteToolRun(w http.ResponseWriter, r *http.Request, id api.ID) {
	writeNoContent(w, r, s.Tools.DeleteRun(r.Context(), GetUserID(r), id))
}

// CreateToolAttachments implements api.ServerInterface.
func (s *Server) CreateToolAttachments(w http.ResponseWriter, r *http.Request, id api.ID) {
	if request, ok := readJSONWithLimit[api.ToolAttachmentsRequest](w, r, maxToolJSONBytes); ok {
		attachments, err := s.Tools.CreateAttachments(r.Context(), GetUserID(r), id, request)
		WriteResult(w, r, attachments, err)
	}
}

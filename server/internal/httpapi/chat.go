package httpapi

import (
	"net/http"

	"medley/server/api"
	"medley/server/internal/sse"
)

// SendPrompt implements api.ServerInterface.
func (s *Server) SendPrompt(w http.ResponseWriter, r *http.Request) {
	if request, ok := ReadJSON[api.ChatRequest](w, r); ok {
		writeEvents(w, r, func(emit sse.EmitFunc) error {
			return s.Chat.SendPrompt(r.Context(), GetUserID(r), request, emit)
		})
	}
}

// CreateReply implements api.ServerInterface.
func (s *Server) CreateReply(w http.ResponseWriter, r *http.Request, id api.ID) {
	if request, ok := ReadJSON[api.ReplyRequest](w, r); ok {
		writeEvents(w, r, func(emit sse.EmitFunc) error {
			return s.Chat.CreateReply(r.Context(), GetUserID(r), id, request, emit)
		})
	}
}

// FollowReply implements api.ServerInterface.
func (s *Server) FollowReply(w http.ResponseWriter, r *http.Request, id api.ID) {
	writeEvents(w, r, func(emit sse.EmitFunc) error {
		return s.Chat.FollowReply(r.Context(), GetUserID(r), id, emit)
	})
}

// StopReply implements api.ServerInterface.
func (s *Server) StopReply(w http.ResponseWriter, r *http.Request, id api.ID) {
	writeNoContent(w, r, s.Chat.StopReply(r.Context(), GetUserID(r), id))
}

// ListConversations implements api.ServerInterface.
func (s *Server) ListConversations(w http.ResponseWriter, r *http.Request, params api.ListConversationsParams) {
	page, err := s.Chat.ListConversations(r.Context(), GetUserID(r), params)
	WriteResult(w, r, page, err)
}

// ListMessages implements api.ServerInterface.
func (s *Server) ListMessages(w http.ResponseWriter, r *http.Request, id api.ID, params api.ListMessagesParams) {
	page, err := s.Chat.ListMessages(r.Context(), GetUserID(r), id, params.Cursor)
	WriteResult(w, r, page, err)
}

// UpdateConversation implements api.ServerInterface.
func (s *Server) UpdateConversation(w http.ResponseWriter, r *http.Request, id api.ID) {
	if update, ok := ReadJSON[api.ConversationUpdate](w, r); ok {
		conversation, err := s.Chat.UpdateConversation(r.Context(), GetUserID(r), id, update)
		WriteResult(w, r, conversation, err)
	}
}

// DeleteConversation implements api.ServerInterface.
func (s *Server) DeleteConversation(w http.ResponseWriter, r *http.Request, id api.ID) {
	writeNoContent(w, r, s.Chat.DeleteConversation(r.Context(), GetUserID(r), id))
}

// ExportConversation implements api.ServerInterface.
func (s *Server) ExportConversation(w http.ResponseWriter, r *http.Request, id api.ID) {
	export, err := s.Chat.ExportConversation(r.Context(), GetUserID(r), id)
	WriteResult(w, r, export, err)
}

// SelectMessage implements api.ServerInterface.
func (s *Server) SelectMessage(w http.ResponseWriter, r *http.Request, id api.ID) {
	page, err := s.Chat.SelectMessage(r.Context(), GetUserID(r), id)
	WriteResult(w, r, page, err)
}

// ReportReply implements api.ServerInterface.
func (s *Server) ReportReply(w http.ResponseWriter, r *http.Request, id api.ID) {
	if report, ok := ReadJSON[api.ReplyReport](w, r); ok {
		writeNoContent(w, r, s.Chat.ReportReply(r.Context(), GetUserID(r), id, report))
	}
}

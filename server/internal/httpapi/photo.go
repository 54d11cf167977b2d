package httpapi

import (
	"net/http"

	"medley/server/api"
)

// EstimatePhotoPrices implements api.ServerInterface.
func (s *Server) EstimatePhotoPrices(w http.ResponseWriter, r *http.Request) {
	prices, err := s.Photos.EstimatePrices()
	WriteResult(w, r, prices, err)
}

// ScanPhoto implements api.ServerInterface.
func (s *Server) ScanPhoto(w http.ResponseWriter, r *http.Request) {
	if request, ok := ReadJSON[api.PhotoRequest](w, r); ok {
		scan, err := s.Photos.ScanPhoto(r.Context(), GetUserID(r), request)
		WriteResult(w, r, scan, err)
	}
}

// AnalyzePhoto implements api.ServerInterface.
func (s *Server) AnalyzePhoto(w http.ResponseWriter, r *http.Request) {
	if request, ok := ReadJSON[api.PhotoRequest](w, r); ok {
		analysis, err := s.Photos.AnalyzePhoto(r.Context(), GetUserID(r), request)
		WriteResult(w, r, analysis, err)
	}
}

// GetPhotoAnalysis implements api.ServerInterface.
func (s *Server) GetPhotoAnalysis(w http.ResponseWriter, r *http.Request, id api.ID) {
	analysis, err := s.Photos.GetAnalysis(r.Context(), GetUserID(r), id)
	WriteResult(w, r, analysis, err)
}

// DeletePhotoAnalysis implements api.ServerInterface.
func (s *Server) DeletePhotoAnalysis(w http.ResponseWriter, r *http.Request, id api.ID) {
	writeNoContent(w, r, s.Photos.DeleteAnalysis(r.Context(), GetUserID(r), id))
}

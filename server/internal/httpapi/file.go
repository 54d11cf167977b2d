package httpapi

import (
	"context"
	"errors"
	"io"
	"net/http"
	"strconv"

	"medley/server/api"
	"medley/server/internal/objectstore"
	"medley/server/internal/upload"
)

// CreateUpload implements api.ServerInterface.
func (s *Server) CreateUpload(w http.ResponseWriter, r *http.Request) {
	if file, ok := readFile(w, r, upload.MaxBytes); ok {
		result, err := s.Uploads.CreateUpload(r.Context(), GetUserID(r), file.content)
		WriteResult(w, r, result, err)
	}
}

// GetFile implements api.ServerInterface.
func (s *Server) GetFile(w http.ResponseWriter, r *http.Request, key string, params api.GetFileParams) {
	if err := s.URLs.VerifyURL(key, params.Expires, params.Signature); err != nil {
		WriteError(w, r, err)
		return
	}
	ctx, cancel := context.WithTimeout(r.Context(), fileWriteTimeout)
	defer cancel()
	object, err := s.Objects.OpenObject(ctx, key, r.Header.Get("Range"))
	if errors.Is(err, objectstore.ErrRangeNotSatisfiable) {
		w.WriteHeader(http.StatusRequestedRangeNotSatisfiable)
		return
	}
	if err != nil {
		WriteError(w, r, err)
		return
	}
	defer object.Body.Close()

	w.Header().Set("Content-Type", object.ContentType)
	w.Header().Set("Content-Length", strconv.FormatInt(object.ContentLength, 10))
	w.Header().Set("Accept-Ranges", "bytes")
	w.Header().Set("Cache-Control", "private, max-age=3600, immutable")
	if object.ContentRange != "" {
		w.Header().Set("Content-Range", object.ContentRange)
		w.WriteHeader(http.StatusPartialContent)
	}
	// After the header, a failure can only shorten the body, which Content-Length reveals.
	setWriteTimeout(w, fileWriteTimeout)
	_, _ = io.Copy(w, object.Body)
}

// Package document stores the text of imported files, for text tools and chat attachments.
package document

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"sort"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/document/extract"
	"medley/server/internal/objectstore"
	"medley/server/internal/photo"
	"medley/server/internal/postgres"
)

// MaxBytes is the size limit of an imported file.
const MaxBytes = 20 << 20

const (
	maxFileNameLength = 255
	// unusedLifetime is how long a document that no message attaches outlives its last use.
	unusedLifetime = 7 * 24 * time.Hour
	pageSeparator  = "\n\n"
)

// Document is a stored text.
type Document struct {
	ID       uuid.UUID
	FileName string
	Format   api.DocumentFormat
	Text     string
	// PageOffsets holds the byte offset in Text of each page. It is empty for DOCX and TXT.
	PageOffsets  []int
	ScannedPages []int
	ObjectKey    string
}

// FindPage returns the number, from 1, of the page that contains byteOffset, or 0 without pages.
func (d Document) FindPage(byteOffset int) int {
	return sort.SearchInts(d.PageOffsets, byteOffset+1)
}

func (d *Document) setPages(pages []string) {
	var text strings.Builder
	d.PageOffsets = make([]int, len(pages))
	for index, page := range pages {
		if text.Len() > 0 && page != "" {
			text.WriteString(pageSeparator)
		}
		d.PageOffsets[index] = text.Len()
		text.WriteString(page)
	}
	d.Text = text.String()
}

func (d Document) listPages() []string {
	pages := make([]string, len(d.PageOffsets))
	endOffset := len(d.Text)
	for index := len(pages) - 1; index >= 0; index-- {
		pages[index] = strings.TrimSpace(d.Text[d.PageOffsets[index]:endOffset])
		endOffset = d.PageOffsets[index]
	}
	return pages
}

// Service imports documents.
type Service struct {
	pool    *pgxpool.Pool
	objects *objectstore.Store
	photos  *photo.Service
}

// NewService returns a Service that transcribes scanned pages through photos.
func NewService(pool *pgxpool.Pool, objects *objectstore.Store, photos *photo.Service) *Service {
	return &Service{pool: pool, objects: objects, photos: photos}
}

// ImportFile extracts and stores the text of file. fileName is only a label.
func (s *Service) ImportFile(ctx context.Context, userID uuid.UUID, fileName string, file []byte) (api.Document, error) {
	if length := utf8.RuneCountInString(fileName); length > maxFileNameLength {
		return api.Document{}, apperror.NewInvalidRequest("file name must have at most %d characters, got %d", maxFileNameLength, length)
	}
	content, err := extract.ReadContent(ctx, file)
	if err != nil {
		return api.Document{}, err
	}
	document := Document{
		ID:           uuid.New(),
		FileName:     cmp.Or(extract.CleanText(fileName), "document."+string(content.Format)),
		Format:       content.Format,
		ScannedPages: content.ScannedPages,
	}
	document.setPages(content.Pages)
	if utf8.RuneCountInString(document.Text) > extract.MaxCharacters {
		return api.Document{}, extract.ErrTooLong
	}
	if content.Format == api.DocumentFormatDocx || content.Format == api.DocumentFormatTxt {
		document.PageOffsets = nil
	}
	if len(document.ScannedPages) > 0 {
		document.ObjectKey = document.ID.String() + ".pdf"
	}

	// The row comes first, so that every stored file has a row whose deletion removes it.
	if err := InsertDocument(ctx, s.pool, userID, document); err != nil {
		return api.Document{}, err
	}
	if document.ObjectKey != "" {
		if err := s.objects.PutObject(ctx, document.ObjectKey, "application/pdf", file); err != nil {
			return api.Document{}, err
		}
	}
	return s.describeDocument(document), nil
}

func (s *Service) describeDocument(document Document) api.Document {
	return api.Document{
		ID:           document.ID,
		FileName:     document.FileName,
		Format:       document.Format,
		Text:         document.Text,
		PageCount:    len(document.PageOffsets),
		ScannedPages: append([]int{}, document.ScannedPages...),
		Recognition:  s.offerRecognition(document),
	}
}

// InsertDocument stores document for the user.
func InsertDocument(ctx context.Context, db postgres.Querier, userID uuid.UUID, document Document) error {
	_, err := db.Exec(ctx, `
		INSERT INTO documents (id, user_id, file_name, format, text, page_offsets, scanned_pages, object_key)
		VALUES ($1, $2, $3, $4, $5, coalesce($6::int[], '{}'), coalesce($7::int[], '{}'), $8)`,
		document.ID, userID, document.FileName, document.Format, document.Text,
		document.PageOffsets, document.ScannedPages, document.ObjectKey)
	if err != nil {
		return fmt.Errorf("insert document: %w", err)
	}
	return nil
}

// UseDocument returns the user's document with id, and postpones its expiry.
func UseDocument(ctx context.Context, db postgres.Querier, userID, id uuid.UUID) (Document, error) {
	document, err := postgres.QueryOne(ctx, db, pgx.RowToStructByName[Document], `
		UPDATE documents SET last_used_at = now() WHERE id = $1 AND user_id = $2
		RETURNING id, file_name, format, text, page_offsets, scanned_pages, object_key`, id, userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return Document{}, apperror.NewNotFound("document", id)
	}
	if err != nil {
		return Document{}, fmt.Errorf("read document: %w", err)
	}
	return document, nil
}

// DeleteExpiredDocuments deletes the documents that no message attaches, after unusedLifetime.
func (s *Service) DeleteExpiredDocuments(ctx context.Context) error {
	_, err := s.pool.Exec(ctx, `
		DELETE FROM documents d
		WHERE last_used_at < now() - $1::interval
		  AND NOT EXISTS (SELECT FROM message_attachments WHERE document_id = d.id)`, unusedLifetime)
	if err != nil {
		return fmt.Errorf("delete expired documents: %w", err)
	}
	return nil
}

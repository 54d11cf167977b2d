// Package library lists a user's generated media, tool results and photo analyses together.
package library

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"medley/server/api"
	"medley/server/internal/apperror"
	"medley/server/internal/cursor"
	"medley/server/internal/objectstore"
	"medley/server/internal/postgres"
)

const (
	pageSize        = 30
	maxSearchLength = 200
)

// listItemsSQL takes one page from each table by its index, and then the newest of those.
// The flags 'iq' match @search literally in any letter case.
const listItemsSQL = `
	(SELECT id, type, left(prompt, 120) AS title, '' AS excerpt, created_at, thumbnail_key,
	        CASE type WHEN 'video' THEN output_key ELSE '' END AS video_key,
	        coalesce((params->'durationSeconds')::int, 0) AS duration_seconds
	 FROM media_jobs
	 WHERE user_id = @userID AND (created_at, id) < (@createdAt, @id) AND status = 'succeeded' AND type = ANY (@jobTypes)
	   AND (@search = '' OR regexp_like(prompt, @search, 'iq'))
	 ORDER BY created_at DESC, id DESC LIMIT @limit)
	UNION ALL
	(SELECT id, operation, left(coalesce(nullif(source_file_name, ''), nullif(query, ''), output_text), 120),
	        left(output_text, 240), created_at, '', '', 0
	 FROM tool_runs
	 WHERE user_id = @userID AND (created_at, id) < (@createdAt, @id) AND @includesText
	   AND (status = 'done' OR (status = 'cancelled' AND completed_count > 0))
	   AND (@search = '' OR regexp_like(concat_ws(E'\n', source_file_name, query, output_text), @search, 'iq'))
	 ORDER BY created_at DESC, id DESC LIMIT @limit)
	UNION ALL
	(SELECT id, 'analysis', left(summary, 120), '', created_at, (SELECT object_key FROM uploads WHERE uploads.id = upload_id), '', 0
	 FROM photo_analyses
	 WHERE user_id = @userID AND (created_at, id) < (@createdAt, @id) AND @includesText
	   AND (@search = '' OR regexp_like(summary, @search, 'iq') OR EXISTS (
	       SELECT FROM jsonb_array_elements(labels) label WHERE regexp_like(label->>'description', @search, 'iq')))
	 ORDER BY created_at DESC, id DESC LIMIT @limit)
	ORDER BY created_at DESC, id DESC LIMIT @limit`

var jobTypesByFilter = map[api.LibraryFilter][]api.JobType{
	api.LibraryFilterAll:   {api.JobTypeImage, api.JobTypeImageEdit, api.JobTypeVideo, api.JobTypeMusic, api.JobTypeSfx},
	api.LibraryFilterImage: {api.JobTypeImage, api.JobTypeImageEdit},
	api.LibraryFilterVideo: {api.JobTypeVideo},
	api.LibraryFilterAudio: {api.JobTypeMusic, api.JobTypeSfx},
	api.LibraryFilterText:  {},
}

type itemRow struct {
	api.LibraryItem
	ThumbnailKey string
	VideoKey     string
}

// itemKey is the sort key of the library.
type itemKey struct {
	CreatedAt time.Time
	ID        uuid.UUID
}

var firstItemKey = itemKey{CreatedAt: time.Date(9999, 1, 1, 0, 0, 0, 0, time.UTC)}

// Service lists the library.
type Service struct {
	pool *pgxpool.Pool
	urls *objectstore.URLSigner
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, urls *objectstore.URLSigner) *Service {
	return &Service{pool: pool, urls: urls}
}

// ListItems returns one page of the user's library, newest first.
func (s *Service) ListItems(ctx context.Context, userID uuid.UUID, params api.ListLibraryItemsParams) (api.LibraryPage, error) {
	filter := cmp.Or(params.Filter, api.LibraryFilterAll)
	jobTypes, ok := jobTypesByFilter[filter]
	if !ok {
		return api.LibraryPage{}, apperror.NewInvalidRequest("filter must be all, image, video, audio or text, got %q", filter)
	}
	if length := utf8.RuneCountInString(params.Query); length > maxSearchLength {
		return api.LibraryPage{}, apperror.NewInvalidRequest("query must have at most %d characters, got %d", maxSearchLength, length)
	}
	before, err := cursor.Decode(params.Cursor, firstItemKey)
	if err != nil {
		return api.LibraryPage{}, err
	}

	rows, err := postgres.QueryAll(ctx, s.pool, pgx.RowToStructByNameLax[itemRow], listItemsSQL, pgx.NamedArgs{
		"userID":       userID,
		"createdAt":    before.CreatedAt,
		"id":           before.ID,
		"jobTypes":     jobTypes,
		"includesText": filter == api.LibraryFilterAll || filter == api.LibraryFilterText,
		"search":       strings.TrimSpace(params.Query),
		"limit":        pageSize + 1,
	})
	if err != nil {
		return api.LibraryPage{}, fmt.Errorf("list library items: %w", err)
	}
	rows, nextCursor := cursor.CutPage(rows, pageSize, func(row itemRow) itemKey { return itemKey{CreatedAt: row.CreatedAt, ID: row.ID} })
	items := make([]api.LibraryItem, len(rows))
	for index, row := range rows {
		row.ThumbnailURL, row.VideoURL = s.urls.SignURL(row.ThumbnailKey), s.urls.SignURL(row.VideoKey)
		items[index] = row.LibraryItem
	}
	return api.LibraryPage{Items: items, NextCursor: nextCursor}, nil
}

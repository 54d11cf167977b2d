package objectstore

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"medley/server/internal/postgres"
)

const deletionBatchSize = 100

// DeleteQueuedObjects deletes the files listed in deleted_objects. A trigger lists a file there
// when its row is deleted, so no cascade can leave a file behind.
func (s *Store) DeleteQueuedObjects(ctx context.Context, db postgres.Querier) error {
	for {
		keys, err := postgres.QueryAll(ctx, db, pgx.RowTo[string], `SELECT object_key FROM deleted_objects LIMIT $1`, deletionBatchSize)
		if err != nil {
			return fmt.Errorf("list deleted objects: %w", err)
		}
		if len(keys) == 0 {
			return nil
		}
		for _, key := range keys {
			if err := s.deleteObject(ctx, key); err != nil {
				return err
			}
		}
		if _, err := db.Exec(ctx, `DELETE FROM deleted_objects WHERE object_key = ANY ($1)`, keys); err != nil {
			return fmt.Errorf("dequeue deleted objects: %w", err)
		}
	}
}

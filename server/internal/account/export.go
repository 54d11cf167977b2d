package account

import (
	"bufio"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

// WriteExport writes an api.AccountExport to output: every row of the user from one snapshot, with
// a signed URL for each file. It holds one row in memory at a time.
func (s *Service) WriteExport(ctx context.Context, userID uuid.UUID, output io.Writer) error {
	// A bufio.Writer keeps its first error, which Flush returns.
	writer := bufio.NewWriter(output)
	snapshot := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	return pgx.BeginTxFunc(ctx, s.Pool, snapshot, func(tx pgx.Tx) error {
		_, _ = fmt.Fprintf(writer, `{"exportedAt":%q,"tables":{`, s.Now().UTC().Format(time.RFC3339))
		separator := ""
		for _, table := range userTables {
			_, _ = fmt.Fprintf(writer, "%s%q:[", separator, table.name)
			if err := s.writeRows(ctx, tx, table, userID, writer); err != nil {
				return fmt.Errorf("export %s: %w", table.name, err)
			}
			separator = "],"
		}
		_, _ = writer.WriteString("]}}")
		return writer.Flush()
	})
}

// writeRows writes the user's rows of table as JSON objects, separated by commas.
func (s *Service) writeRows(ctx context.Context, tx pgx.Tx, table userTable, userID uuid.UUID, writer io.Writer) error {
	sql := `SELECT row_to_json(record) FROM ` + table.name + ` AS record WHERE ` + table.ownerCondition
	if table.sortColumn != "" {
		sql += ` ORDER BY ` + table.sortColumn
	}
	rows, err := tx.Query(ctx, sql, userID)
	if err != nil {
		return err
	}
	var row []byte
	separator := ""
	_, err = pgx.ForEachRow(rows, []any{&row}, func() error {
		signedRow, err := s.signFileColumns(row, table.fileColumns)
		if err != nil {
			return err
		}
		_, err = fmt.Fprintf(writer, "%s%s", separator, signedRow)
		separator = ","
		return err
	})
	return err
}

// signFileColumns replaces the object key in each of fileColumns with its URL.
func (s *Service) signFileColumns(row []byte, fileColumns []string) ([]byte, error) {
	if len(fileColumns) == 0 {
		return row, nil
	}
	var fields map[string]any
	if err := json.Unmarshal(row, &fields); err != nil {
		return nil, err
	}
	for _, column := range fileColumns {
		if objectKey, ok := fields[column].(string); ok {
			fields[column] = s.URLs.SignURL(objectKey)
		}
	}
	return json.Marshal(fields)
}

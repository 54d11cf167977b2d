package extract

import (
	"bytes"
	"context"
	"fmt"
	"strings"

	"github.com/xuri/excelize/v2"
)

// cellSeparatorReplacer keeps a cell's own line breaks and tabs from starting a row or a column.
var cellSeparatorReplacer = strings.NewReplacer("\r\n", " ", "\r", " ", "\n", " ", "\t", " ")

// readSheets returns each sheet as its name and its rows of formatted, tab-separated values.
func readSheets(ctx context.Context, file []byte) (sheets []string, err error) {
	// excelize indexes its tables with numbers from the file, and panics on some invalid ones.
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("invalid workbook: %v", value)
		}
	}()
	workbook, err := excelize.OpenReader(bytes.NewReader(file), excelize.Options{
		UnzipSizeLimit:    maxExpandedBytes,
		UnzipXMLSizeLimit: maxExpandedBytes, // A lower limit would write parts to temporary files.
		ShortDatePattern:  "yyyy-mm-dd",     // The locale's date format is not stored in the file.
	})
	if err != nil {
		return nil, err
	}
	defer workbook.Close()

	var budget characterBudget
	for _, name := range workbook.GetSheetList() {
		text, err := readRows(ctx, workbook, name, &budget)
		if err != nil {
			return nil, err
		}
		if text != "" {
			text = name + "\n" + text
		}
		sheets = append(sheets, text)
	}
	return sheets, nil
}

func readRows(ctx context.Context, workbook *excelize.File, sheetName string, budget *characterBudget) (string, error) {
	rows, err := workbook.Rows(sheetName)
	if err != nil {
		return "", err
	}
	defer rows.Close()
	var lines []string
	for rows.Next() {
		if err := ctx.Err(); err != nil {
			return "", err
		}
		cells, err := rows.Columns()
		if err != nil {
			return "", err
		}
		for index, cell := range cells {
			cells[index] = cellSeparatorReplacer.Replace(cell)
		}
		line := strings.TrimRight(strings.Join(cells, "\t"), "\t ")
		if err := budget.addText(line); err != nil {
			return "", err
		}
		if line != "" {
			lines = append(lines, line)
		}
	}
	return strings.Join(lines, "\n"), rows.Error()
}

package spreadsheet

import (
	"encoding/csv"
	"io"
	"regexp"
	"time"

	"daymark/backend/internal/platform/page"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\uFEFF"

var formulaPattern = regexp.MustCompile(`^(\s*[=+\-@]|[\t\r])`)

func writeCSV(output io.Writer, table Table) error {
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return err
	}
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	if err := writer.Write(page.Map(table.Header, escapeFormula)); err != nil {
		return err
	}
	for row, err := range table.Rows {
		if err != nil {
			return err
		}
		if err := writer.Write(page.Map(row, formatCSVCell)); err != nil {
			return err
		}
	}
	writer.Flush()
	return writer.Error()
}

func formatCSVCell(cell Cell) string {
	switch cell.cellType {
	case typeNumber:
		return cell.formatNumber()
	case typeDate:
		return cell.date.Format(time.DateOnly)
	default:
		return escapeFormula(cell.text)
	}
}

// escapeFormula puts an apostrophe before text that a spreadsheet would evaluate.
func escapeFormula(text string) string {
	if formulaPattern.MatchString(text) {
		return "'" + text
	}
	return text
}

package spreadsheet

import (
	"errors"
	"io"
	"math"
	"strconv"
	"strings"

	"github.com/xuri/excelize/v2"

	"daymark/backend/internal/platform/apperror"
)

const (
	columnWidth = 18
	dateFormat  = "yyyy-mm-dd"
)

var errTooManyRows = apperror.NewInvalid("too_many_rows", "An Excel sheet holds at most 1,048,576 rows. Export a shorter period, or choose CSV.")

type sheetWriter struct {
	workbook         *excelize.File
	stream           *excelize.StreamWriter
	styleIDsByFormat map[string]int
	rowCount         int
}

func writeXLSX(output io.Writer, table Table) (err error) {
	workbook := excelize.NewFile()
	defer func() { err = errors.Join(err, workbook.Close()) }()
	stream, err := workbook.NewStreamWriter(workbook.GetSheetName(0))
	if err != nil {
		return err
	}
	sheet := &sheetWriter{workbook: workbook, stream: stream, styleIDsByFormat: map[string]int{}}
	if err := sheet.writeHeader(table.Header); err != nil {
		return err
	}
	for row, err := range table.Rows {
		if err != nil {
			return err
		}
		if err := sheet.writeRow(row); err != nil {
			return err
		}
	}
	if err := stream.Flush(); err != nil {
		return err
	}
	return workbook.Write(output)
}

func (w *sheetWriter) writeHeader(header []string) error {
	boldStyleID, styleErr := w.workbook.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}})
	widthErr := w.stream.SetColWidth(1, len(header), columnWidth)
	paneErr := w.stream.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"})
	if err := errors.Join(styleErr, widthErr, paneErr); err != nil {
		return err
	}
	values := make([]any, len(header))
	for index, title := range header {
		values[index] = excelize.Cell{StyleID: boldStyleID, Value: title}
	}
	return w.appendValues(values)
}

func (w *sheetWriter) writeRow(row []Cell) error {
	values := make([]any, len(row))
	for index, cell := range row {
		if cell.cellType == typeEmpty {
			continue
		}
		value, numberFormat := toXLSXValue(cell)
		styleID, err := w.getStyleID(numberFormat)
		if err != nil {
			return err
		}
		values[index] = excelize.Cell{StyleID: styleID, Value: value}
	}
	return w.appendValues(values)
}

func (w *sheetWriter) appendValues(values []any) error {
	if w.rowCount == excelize.TotalRows {
		return errTooManyRows
	}
	w.rowCount++
	return w.stream.SetRow("A"+strconv.Itoa(w.rowCount), values)
}

func (w *sheetWriter) getStyleID(numberFormat string) (int, error) {
	if styleID, ok := w.styleIDsByFormat[numberFormat]; ok {
		return styleID, nil
	}
	styleID, err := w.workbook.NewStyle(&excelize.Style{CustomNumFmt: &numberFormat})
	w.styleIDsByFormat[numberFormat] = styleID
	return styleID, err
}

func toXLSXValue(cell Cell) (value any, numberFormat string) {
	switch {
	case cell.cellType == typeDate:
		return cell.date, dateFormat
	case cell.cellType == typeNumber && cell.decimals > 0:
		return float64(cell.units) / math.Pow10(cell.decimals), "0." + strings.Repeat("0", cell.decimals)
	case cell.cellType == typeNumber:
		return cell.units, "0"
	default:
		return cell.text, "@" // With the text format, editing the cell does not turn it into a formula.
	}
}

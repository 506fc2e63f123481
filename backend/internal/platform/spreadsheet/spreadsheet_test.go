package spreadsheet

import (
	"bytes"
	"errors"
	"io"
	"mime"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"daymark/backend/internal/api"
)

var lateEvening = time.Date(2027, time.April, 3, 23, 30, 0, 0, time.FixedZone("UTC-5", -5*60*60))

func buildTable(row ...Cell) Table {
	return Table{FileName: "claims", Header: []string{"Value"}, Rows: func(yield func([]Cell, error) bool) { yield(row, nil) }}
}

func exportBytes(t *testing.T, format api.ExportFormat, table Table) []byte {
	download, err := Export(format, table)
	require.NoError(t, err)
	content, err := io.ReadAll(download.Body)
	require.NoError(t, err)
	require.Len(t, content, int(download.ContentLength))
	return content
}

func TestCSVFormatsEachCell(t *testing.T) {
	for expected, cell := range map[string]Cell{
		`"Zoë, ""Z"""`: Text(`Zoë, "Z"`),
		"'=1+1":        Text("=1+1"),
		"'+44":         Text("+44"),
		"'-1":          Text("-1"),
		"'@ana":        Text("@ana"),
		"' =1":         Text(" =1"),
		"-12":          Integer(-12),
		"1234.50":      Decimal(123450, 2),
		"-0.005":       Decimal(-5, 3),
		"2027-04-03":   Date(lateEvening),
		"":             {},
	} {
		require.Equal(t, "\uFEFFValue\r\n"+expected+"\r\n", string(exportBytes(t, api.ExportFormatCsv, buildTable(cell))))
	}
}

func TestXLSXCellsAreTyped(t *testing.T) {
	content := exportBytes(t, api.ExportFormatXlsx, buildTable(Text("=1+1"), Decimal(-123450, 2), Cell{}, Date(lateEvening), Integer(7)))
	workbook, err := excelize.OpenReader(bytes.NewReader(content))
	require.NoError(t, err)

	displayed, displayErr := workbook.GetRows("Sheet1")
	raw, rawErr := workbook.GetRows("Sheet1", excelize.Options{RawCellValue: true})
	formula, formulaErr := workbook.GetCellFormula("Sheet1", "A2")

	require.NoError(t, errors.Join(displayErr, rawErr, formulaErr))
	require.Equal(t, [][]string{{"Value"}, {"=1+1", "-1234.50", "", "2027-04-03", "7"}}, displayed)
	require.Equal(t, []string{"=1+1", "-1234.5", "", "46480", "7"}, raw[1])
	require.Empty(t, formula)
}

func TestErrorAfterSomeRowsReturnsNoFile(t *testing.T) {
	errQuery := errors.New("query failed")
	table := Table{Header: []string{"Value"}, Rows: func(yield func([]Cell, error) bool) {
		if yield([]Cell{Integer(1)}, nil) {
			yield(nil, errQuery)
		}
	}}

	for _, format := range []api.ExportFormat{api.ExportFormatCsv, api.ExportFormatXlsx} {
		download, err := Export(format, table)

		require.ErrorIs(t, err, errQuery)
		require.Nil(t, download.Body)
	}
}

func TestXLSXRefusesMoreRowsThanASheetHolds(t *testing.T) {
	require.ErrorIs(t, (&sheetWriter{rowCount: excelize.TotalRows}).appendValues(nil), errTooManyRows)
}

func TestFileNameIsEncodedInTheHeader(t *testing.T) {
	table := buildTable()
	table.FileName = "März\"\r\n2027"

	download, err := Export(api.ExportFormatCsv, table)

	require.NoError(t, err)
	require.NotContains(t, download.Headers.ContentDisposition, "\n")
	_, parameters, err := mime.ParseMediaType(download.Headers.ContentDisposition)
	require.NoError(t, err)
	require.Equal(t, table.FileName+".csv", parameters["filename"])
}

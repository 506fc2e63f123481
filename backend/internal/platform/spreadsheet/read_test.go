package spreadsheet_test

import (
	"errors"
	"fmt"
	"strings"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"daymark/backend/internal/platform/spreadsheet"
)

var readOptions = spreadsheet.ReadOptions{IsHeader: func(cells []string) bool { return cells[0] == "Name" }, MaxRows: 10_000}

// FuzzRead checks that any content gives ordered rows of storable text, or one of the documented errors.
func FuzzRead(f *testing.F) {
	f.Add([]byte("Title\nName;Email\r\n\"A\nB\";a@a.test\n;;\n"))
	f.Add([]byte("\xFF\xFEN\x00a\x00m\x00e\x00\n\x00A\x00"))
	f.Add([]byte("Name\nAl \"Ace\",\"open"))
	f.Add([]byte("PK\x03\x04"))
	f.Fuzz(func(t *testing.T, content []byte) {
		sheet, err := spreadsheet.Read(content, readOptions)
		if _, isReadError := errors.AsType[*spreadsheet.ReadError](err); isReadError || errors.Is(err, spreadsheet.ErrNoHeader) || errors.Is(err, spreadsheet.ErrRowLimit) {
			return
		}
		require.NoError(t, err)
		previousNumber := sheet.Header.Number
		for _, row := range sheet.Rows {
			require.Greater(t, row.Number, previousNumber)
			previousNumber = row.Number
			text := strings.Join(row.Cells, "")
			require.True(t, text != "" && utf8.ValidString(text) && !strings.ContainsRune(text, 0), "row %q", row.Cells)
		}
	})
}

// FuzzDateParser checks that a parsed date is a midnight in UTC, and that its ISO form parses to the same date.
func FuzzDateParser(f *testing.F) {
	for _, value := range []string{"45355", "25/03/2027", "4-Mar-24", "March 4th, 2024 9:00 PM", "2024年3月4日"} {
		f.Add(value)
	}
	f.Fuzz(func(t *testing.T, value string) {
		parser := spreadsheet.NewDateParser([]string{value}, false)
		date, err := parser.Parse(value)
		if err != nil {
			return
		}
		require.Equal(t, date.UTC().Truncate(24*time.Hour), date)
		reparsed, err := parser.Parse(date.Format(time.DateOnly))
		require.NoError(t, err)
		require.Equal(t, date, reparsed)
	})
}

func TestUnclosedQuoteInALargeFileNamesItsRow(t *testing.T) {
	_, err := spreadsheet.Read([]byte("Name\nAl\n\"Bo\n"+strings.Repeat("Cy\n", 50_000)), readOptions)

	readErr, _ := errors.AsType[*spreadsheet.ReadError](err)
	require.Equal(t, 3, readErr.RowNumber)
}

func TestWorkbookWithStreamedPartsIsRead(t *testing.T) {
	workbook, name := excelize.NewFile(), strings.Repeat("a", 30_000)
	require.NoError(t, workbook.SetCellStr("Sheet1", "A1", "Name"))
	for rowNumber := 2; rowNumber <= 100; rowNumber++ {
		require.NoError(t, workbook.SetCellStr("Sheet1", fmt.Sprintf("A%d", rowNumber), fmt.Sprint(name, rowNumber)))
	}
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)

	sheet, err := spreadsheet.Read(content.Bytes(), readOptions)

	require.NoError(t, err)
	require.Equal(t, []string{name + "100"}, sheet.Rows[98].Cells)
}

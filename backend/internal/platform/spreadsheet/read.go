package spreadsheet

import (
	"bytes"
	"errors"
	"fmt"
	"slices"
	"strings"

	"golang.org/x/text/unicode/norm"

	"daymark/backend/internal/platform/page"
)

const (
	// maxTitleRows is how many non-empty rows may precede the header.
	maxTitleRows = 20
	maxColumns   = 200
)

// ReadError is a file that cannot be read as a table.
type ReadError struct {
	// RowNumber is 0 when the cause concerns the whole file.
	RowNumber int
	// Message is shown to the user.
	Message string
}

func (e *ReadError) Error() string {
	return fmt.Sprintf("read spreadsheet: row_number=%d message=%q", e.RowNumber, e.Message)
}

// Errors of Read, beside *ReadError.
var (
	ErrNoHeader = fmt.Errorf("none of the first %d rows satisfies IsHeader", maxTitleRows+1)
	ErrRowLimit = errors.New("row count exceeds MaxRows")
)

// ReadOptions describe the table that Read looks for.
type ReadOptions struct {
	IsHeader func(cells []string) bool
	MaxRows  int
}

// Row is a non-empty row. Its cells have passed through CleanText, and trailing empty ones are dropped.
type Row struct {
	// Number is the row number that a spreadsheet shows.
	Number int
	Cells  []string
}

// Sheet is a header and the rows below it. An XLSX date is its serial number.
type Sheet struct {
	Header Row
	Rows   []Row
	// Uses1904 is true for a workbook whose serial numbers count from 1904.
	Uses1904 bool
}

// Read parses content as XLSX or delimited text, whichever its bytes are.
func Read(content []byte, options ReadOptions) (Sheet, error) {
	switch {
	case bytes.HasPrefix(content, []byte("PK\x03\x04")):
		return readXLSX(content, options)
	case bytes.HasPrefix(content, []byte("\xD0\xCF\x11\xE0")):
		return Sheet{}, &ReadError{Message: "This is an old or password-protected Excel file. Save it as .xlsx without a password, or as CSV UTF-8."}
	default:
		return readCSV(content, options)
	}
}

var invisibleCharacters = strings.NewReplacer("\u200B", "", byteOrderMark, "")

// CleanText collapses white space, composes accents and undoes the formula escape of an export.
func CleanText(text string) string {
	text = norm.NFC.String(strings.Join(strings.Fields(invisibleCharacters.Replace(text)), " "))
	if unescaped, ok := strings.CutPrefix(text, "'"); ok && formulaPattern.MatchString(unescaped) {
		return strings.TrimSpace(unescaped)
	}
	return text
}

// sheetBuilder receives every row of a file in order.
type sheetBuilder struct {
	options       ReadOptions
	sheet         Sheet
	titleRowCount int
}

func (b *sheetBuilder) hasHeader() bool {
	return b.sheet.Header.Number > 0
}

func (b *sheetBuilder) addRow(number int, rawCells []string) error {
	row := Row{Number: number, Cells: page.Map(rawCells[:min(len(rawCells), maxColumns)], CleanText)}
	for len(row.Cells) > 0 && row.Cells[len(row.Cells)-1] == "" {
		row.Cells = row.Cells[:len(row.Cells)-1]
	}
	switch {
	case len(row.Cells) == 0, slices.Equal(row.Cells, b.sheet.Header.Cells): // Joined files repeat their header.
	case b.hasHeader() && len(b.sheet.Rows) == b.options.MaxRows:
		return ErrRowLimit
	case b.hasHeader():
		b.sheet.Rows = append(b.sheet.Rows, row)
	case b.options.IsHeader(row.Cells):
		b.sheet.Header = row
	case b.titleRowCount == maxTitleRows:
		return ErrNoHeader
	default:
		b.titleRowCount++
	}
	return nil
}

func (b *sheetBuilder) getSheet() (Sheet, error) {
	if !b.hasHeader() {
		return Sheet{}, ErrNoHeader
	}
	return b.sheet, nil
}

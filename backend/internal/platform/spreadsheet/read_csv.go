package spreadsheet

import (
	"encoding/csv"
	"errors"
	"io"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// maxRowBytes bounds the memory of one record, which grows by about 40 bytes for each delimiter.
const maxRowBytes = 64 << 10

var errLongRow = &ReadError{Message: "A row is longer than 64 KiB. Remove the columns that you don’t need."}

var delimiters = []rune{',', ';', '\t', '|'}

var lineEndings = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// readCSV takes the first delimiter that yields a header.
func readCSV(content []byte, options ReadOptions) (Sheet, error) {
	text, err := decodeText(content)
	if err != nil {
		return Sheet{}, err
	}
	for _, delimiter := range delimiters {
		sheet, err := parseDelimited(text, delimiter, false, options)
		if errors.Is(err, csv.ErrBareQuote) {
			sheet, err = parseDelimited(text, delimiter, true, options)
		}
		if !errors.Is(err, ErrNoHeader) {
			return sheet, err
		}
	}
	return Sheet{}, ErrNoHeader
}

// decodeText reads UTF-8, or UTF-16 with a byte-order mark. It guesses no other encoding.
func decodeText(content []byte) (string, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(transform.Nop), content)
	text, isValidUTF8 := lineEndings.Replace(string(decoded)), utf8.Valid(content)
	index := strings.IndexFunc(text, func(character rune) bool {
		return character == 0 || (character == utf8.RuneError && !isValidUTF8)
	})
	if err != nil || index >= 0 {
		return "", &ReadError{
			RowNumber: strings.Count(text[:max(index, 0)], "\n") + 1,
			Message:   "This text isn’t valid Unicode, so its letters could be misread. Save the file as CSV UTF-8 or as .xlsx.",
		}
	}
	return text, nil
}

// parseDelimited allows bare quotes only on request, because that mode also hides an unclosed quote.
func parseDelimited(text string, delimiter rune, allowsBareQuotes bool, options ReadOptions) (Sheet, error) {
	source := &io.LimitedReader{R: strings.NewReader(text)}
	reader := csv.NewReader(source)
	reader.Comma, reader.FieldsPerRecord, reader.LazyQuotes, reader.TrimLeadingSpace = delimiter, -1, allowsBareQuotes, delimiter != '\t'
	builder := sheetBuilder{options: options}
	// A line break inside a cell starts a line, but not a row.
	innerLineBreakCount := 0
	for {
		source.N = maxRowBytes
		cells, err := reader.Read()
		if source.N == 0 && !errors.Is(err, csv.ErrQuote) {
			return Sheet{}, errLongRow
		}
		if errors.Is(err, io.EOF) {
			return builder.getSheet()
		}
		if parseErr, ok := errors.AsType[*csv.ParseError](err); ok {
			switch {
			case errors.Is(err, csv.ErrBareQuote):
				return Sheet{}, err
			case builder.hasHeader():
				return Sheet{}, newQuoteError(parseErr.StartLine - innerLineBreakCount)
			}
			continue // A title row, or another delimiter.
		}
		line, _ := reader.FieldPos(0)
		rowNumber, lineBreakCount := line-innerLineBreakCount, strings.Count(strings.Join(cells, ""), "\n")
		if allowsBareQuotes && lineBreakCount > 0 && builder.hasHeader() {
			return Sheet{}, newQuoteError(rowNumber)
		}
		if err := builder.addRow(rowNumber, cells); err != nil {
			return Sheet{}, err
		}
		innerLineBreakCount += lineBreakCount
	}
}

func newQuoteError(rowNumber int) error {
	return &ReadError{RowNumber: rowNumber, Message: "A quotation mark in this row isn’t closed, or has text after it."}
}

package spreadsheet

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"regexp"

	"github.com/xuri/excelize/v2"

	"daymark/backend/internal/platform/optional"
)

const (
	maxUnzippedBytes = 64 << 20
	// maxLoadedPartBytes bounds each XML part that excelize loads whole, which takes up to 100 times its size in memory.
	maxLoadedPartBytes = 2 << 20
)

// streamablePartPattern matches the parts that excelize streams from a temporary file past UnzipXMLSizeLimit, and images.
var streamablePartPattern = regexp.MustCompile(`(?i)^xl/(worksheets/sheet|sharedStrings\.xml$|media/)`)

var (
	errUnreadableWorkbook = &ReadError{
		Message: "This workbook is damaged, isn’t an Excel file, or unpacks to more than 64 MiB. Save it again as .xlsx or CSV UTF-8.",
	}
	errComplexWorkbook = &ReadError{Message: "This workbook has too much formatting or other content beside its cells. Save the sheet as CSV UTF-8."}
)

// readXLSX takes the first visible worksheet that has a header.
func readXLSX(content []byte, options ReadOptions) (sheet Sheet, err error) {
	defer func() {
		if recover() != nil { // excelize indexes by values from the file.
			err = errUnreadableWorkbook
		}
	}()
	if err := checkPartSizes(content); err != nil {
		return Sheet{}, err
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content),
		excelize.Options{UnzipSizeLimit: maxUnzippedBytes, UnzipXMLSizeLimit: maxLoadedPartBytes, RawCellValue: true})
	if err != nil {
		return Sheet{}, errUnreadableWorkbook
	}
	defer workbook.Close()
	properties, err := workbook.GetWorkbookProps()
	if err != nil || workbook.SheetCount == 0 {
		return Sheet{}, errUnreadableWorkbook
	}
	for _, name := range workbook.GetSheetList() {
		if isVisible, _ := workbook.GetSheetVisible(name); !isVisible {
			continue
		}
		if sheet, err := readWorksheet(workbook, name, options); !errors.Is(err, ErrNoHeader) {
			sheet.Uses1904 = optional.Get(properties.Date1904, false)
			return sheet, err
		}
	}
	return Sheet{}, ErrNoHeader
}

// checkPartSizes can trust the declared sizes, because archive/zip fails when a part exceeds its own.
func checkPartSizes(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return errUnreadableWorkbook
	}
	for _, part := range archive.File {
		if part.UncompressedSize64 > maxLoadedPartBytes && !streamablePartPattern.MatchString(part.Name) {
			return errComplexWorkbook
		}
	}
	return nil
}

func readWorksheet(workbook *excelize.File, name string, options ReadOptions) (Sheet, error) {
	rows, err := workbook.Rows(name)
	if err != nil {
		return Sheet{}, errUnreadableWorkbook
	}
	defer rows.Close()
	builder := sheetBuilder{options: options}
	for rowNumber := 1; rows.Next(); rowNumber++ {
		cells, err := rows.Columns(excelize.Options{RawCellValue: true})
		if err != nil || rowNumber > excelize.TotalRows {
			return Sheet{}, errUnreadableWorkbook
		}
		// excelize allocates every empty cell before the last value of a row.
		if len(cells) > maxColumns {
			return Sheet{}, &ReadError{RowNumber: rowNumber, Message: fmt.Sprintf("The sheet “%s” has more than %d columns. Remove the ones that you don’t need.", name, maxColumns)}
		}
		if err := builder.addRow(rowNumber, cells); err != nil {
			return Sheet{}, err
		}
	}
	if rows.Error() != nil {
		return Sheet{}, errUnreadableWorkbook
	}
	return builder.getSheet()
}

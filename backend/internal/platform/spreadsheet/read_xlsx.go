package spreadsheet

import (
	"bytes"
	"errors"

	"github.com/xuri/excelize/v2"

	"daymark/backend/internal/platform/optional"
)

const maxUnzippedBytes = 64 << 20

var errUnreadableWorkbook = &ReadError{
	Message: "This workbook is damaged, isn’t an Excel file, or unpacks to more than 64 MiB. Save it again as .xlsx or CSV UTF-8.",
}

// readXLSX takes the first visible worksheet that has a header.
func readXLSX(content []byte, options ReadOptions) (sheet Sheet, err error) {
	defer func() {
		if recover() != nil { // excelize indexes by values from the file.
			err = errUnreadableWorkbook
		}
	}()
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxUnzippedBytes, RawCellValue: true})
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
		if err := builder.addRow(rowNumber, cells); err != nil {
			return Sheet{}, err
		}
	}
	if rows.Error() != nil {
		return Sheet{}, errUnreadableWorkbook
	}
	return builder.getSheet()
}

// Package spreadsheet reads and exports tables as CSV or XLSX.
package spreadsheet

import (
	"errors"
	"io"
	"iter"
	"mime"

	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/tempfile"
)

// Table is the content of an export.
type Table struct {
	// FileName has no extension.
	FileName string
	Header   []string
	// Rows is read once. An error ends the export.
	Rows iter.Seq2[[]Cell, error]
}

// Export streams table to a temporary file, and returns that file as a download.
// An error in Rows therefore precedes the response, and a slow client holds no database connection.
func Export(format api.ExportFormat, table Table) (api.DownloadAsteriskResponse, error) {
	writeTable, extension, contentType := writeCSV, ".csv", "text/csv; charset=utf-8"
	if format == api.ExportFormatXlsx {
		writeTable, extension, contentType = writeXLSX, ".xlsx", "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
	}
	file, err := tempfile.Create()
	if err != nil {
		return api.DownloadAsteriskResponse{}, err
	}
	writeErr := writeTable(file, table)
	size, sizeErr := file.Seek(0, io.SeekEnd)
	_, rewindErr := file.Seek(0, io.SeekStart)
	if err := errors.Join(writeErr, sizeErr, rewindErr); err != nil {
		return api.DownloadAsteriskResponse{}, errors.Join(err, file.Close())
	}
	disposition := mime.FormatMediaType("attachment", map[string]string{"filename": table.FileName + extension})
	return api.DownloadAsteriskResponse{
		Body: file, ContentType: contentType, ContentLength: size, Headers: api.DownloadResponseHeaders{ContentDisposition: disposition},
	}, nil
}

package files

import (
	"context"
	"errors"
	"io"
	"slices"

	"github.com/gabriel-vasile/mimetype"

	"daymark/backend/internal/platform/apperror"
)

var errUnsupportedType = apperror.NewInvalidField("file", "Choose a JPEG, PNG or WebP photo, a PDF or an office document.")

// documentTypes are stored unchanged.
var documentTypes = []string{
	"application/pdf",
	"application/msword",
	"application/vnd.ms-excel",
	"application/vnd.ms-powerpoint",
	"application/vnd.openxmlformats-officedocument.wordprocessingml.document",
	"application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
	"application/vnd.openxmlformats-officedocument.presentationml.presentation",
	"application/vnd.oasis.opendocument.text",
	"application/vnd.oasis.opendocument.spreadsheet",
	"application/vnd.oasis.opendocument.presentation",
}

// content is an upload as it is stored.
type content struct {
	body        io.Reader
	sizeBytes   int
	contentType string
	extension   string
	// The remaining fields are nil for a document.
	width, height *int
	thumbnail     []byte
}

// prepareContent takes the type from the bytes of source, and never from the client.
func (s *Service) prepareContent(ctx context.Context, source *io.SectionReader) (content, error) {
	detected, err := mimetype.DetectReader(readFromStart(source))
	if err != nil {
		return content{}, errors.Join(errStorageUnavailable, err)
	}
	if format, ok := photoFormatsByType[detected.String()]; ok {
		return s.preparePhoto(ctx, source, format)
	}
	if !slices.Contains(documentTypes, detected.String()) {
		return content{}, errUnsupportedType
	}
	return content{body: readFromStart(source), sizeBytes: int(source.Size()), contentType: detected.String(), extension: detected.Extension()}, nil
}

func readFromStart(source *io.SectionReader) *io.SectionReader {
	return io.NewSectionReader(source, 0, source.Size())
}

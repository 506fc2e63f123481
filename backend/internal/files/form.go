package files

import (
	"errors"
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"
	"path"
	"strings"
	"unicode"

	"github.com/google/uuid"

	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
)

// MaxFileBytes is the size limit of an upload.
const MaxFileBytes = 10 << 20

const (
	maxIDBytes    = 64
	maxNameLength = 200
)

var (
	errInvalidID    = apperror.NewInvalidField("id", "This isn’t valid.")
	errNoFile       = apperror.NewInvalidField("file", "Choose a file that isn’t empty.")
	errSeveralFiles = apperror.NewInvalidField("file", "Add one file at a time.")
)

type uploadForm struct {
	id        uuid.UUID
	fileName  string
	sizeBytes int64
}

// readUploadForm copies the file part to spool. The parts may come in any order.
func readUploadForm(reader *multipart.Reader, spool io.Writer) (uploadForm, error) {
	form := uploadForm{id: uuid.New()}
	for {
		part, err := reader.NextPart()
		if err == io.EOF { //nolint:errorlint // A wrapped io.EOF is a truncated body.
			break
		}
		if err == nil {
			err = form.readPart(part, spool)
		}
		if err != nil {
			return uploadForm{}, classifyReadError(err)
		}
	}
	if form.sizeBytes == 0 {
		return uploadForm{}, errNoFile
	}
	return form, nil
}

func (f *uploadForm) readPart(part *multipart.Part, spool io.Writer) error {
	switch part.FormName() {
	case "id":
		text, err := io.ReadAll(io.LimitReader(part, maxIDBytes))
		if err != nil {
			return err
		}
		id, err := uuid.ParseBytes(text)
		if err != nil {
			return errInvalidID
		}
		f.id = optional.GetID(&id)
	case "file":
		if f.sizeBytes > 0 {
			return errSeveralFiles
		}
		sizeBytes, err := io.Copy(spool, http.MaxBytesReader(nil, part, MaxFileBytes))
		f.fileName, f.sizeBytes = part.FileName(), sizeBytes
		return err
	}
	return nil
}

func classifyReadError(err error) error {
	_, isRefusal := errors.AsType[*apperror.Error](err)
	_, isTooLarge := errors.AsType[*http.MaxBytesError](err)
	_, isSpoolError := errors.AsType[*fs.PathError](err)
	switch {
	case isRefusal || isTooLarge:
		return err
	case isSpoolError:
		return errors.Join(errStorageUnavailable, err)
	default:
		return apperror.ErrMalformedUpload
	}
}

// sanitiseName returns the client's file name without directories or control characters, and with extension,
// which comes from the content.
func sanitiseName(fileName, extension string) string {
	stem := path.Base("/" + strings.ReplaceAll(fileName, `\`, "/"))
	stem = strings.Map(func(character rune) rune {
		if unicode.IsControl(character) || unicode.Is(unicode.Bidi_Control, character) {
			return -1
		}
		return character
	}, strings.TrimSuffix(stem, path.Ext(stem)))
	characters := []rune(strings.Trim(stem, "/. "))
	if len(characters) == 0 {
		return "file" + extension
	}
	return string(characters[:min(len(characters), maxNameLength-len(extension))]) + extension
}

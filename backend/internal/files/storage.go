package files

import (
	"bytes"
	"errors"
	"io"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"

	"github.com/google/uuid"

	"daymark/backend/internal/platform/apperror"
)

const thumbnailSuffix = ".thumbnail"

var errStorageUnavailable = apperror.New(http.StatusServiceUnavailable, "storage_unavailable",
	"File storage is unavailable right now. Try again later, or tell your admin.")

// storage keeps content at <directory>/<org id>/<storage id>. No part of a path comes from a client.
type storage struct {
	directory string
}

func (s storage) getDirectory(orgID uuid.UUID) string {
	return filepath.Join(s.directory, orgID.String())
}

func (s storage) getPath(orgID, storageID uuid.UUID) string {
	return filepath.Join(s.getDirectory(orgID), storageID.String())
}

// write returns once the content, its thumbnail and their directory entries are on disk.
func (s storage) write(orgID, storageID uuid.UUID, upload content) error {
	path := s.getPath(orgID, storageID)
	if err := os.MkdirAll(filepath.Dir(path), 0o750); err != nil {
		return err
	}
	err := writeDurably(path, upload.body)
	if err == nil && upload.thumbnail != nil {
		err = writeDurably(path+thumbnailSuffix, bytes.NewReader(upload.thumbnail))
	}
	if err == nil {
		err = errors.Join(syncDirectory(filepath.Dir(path)), syncDirectory(s.directory))
	}
	if err != nil {
		return errors.Join(err, s.remove(orgID, storageID))
	}
	return nil
}

func (s storage) remove(orgID, storageID uuid.UUID) error {
	path := s.getPath(orgID, storageID)
	return errors.Join(removeIfPresent(path), removeIfPresent(path+thumbnailSuffix))
}

func writeDurably(path string, body io.Reader) error {
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o640)
	if err != nil {
		return err
	}
	_, err = io.Copy(file, body)
	return errors.Join(err, file.Sync(), file.Close())
}

func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

func removeIfPresent(path string) error {
	if err := os.Remove(path); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}

func openContent(path string) (*os.File, int64, error) {
	info, err := os.Stat(path)
	if err != nil {
		return nil, 0, err
	}
	file, err := os.Open(path)
	return file, info.Size(), err
}

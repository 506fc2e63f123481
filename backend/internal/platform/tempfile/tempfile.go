// Package tempfile keeps the body of an upload or an export out of memory.
package tempfile

import (
	"errors"
	"os"
)

// Create opens a file in the system's temporary directory and unlinks it, so it is gone after Close or a crash.
func Create() (*os.File, error) {
	file, err := os.CreateTemp("", "daymark-")
	if err != nil {
		return nil, err
	}
	if err := os.Remove(file.Name()); err != nil {
		return nil, errors.Join(err, file.Close())
	}
	return file, nil
}

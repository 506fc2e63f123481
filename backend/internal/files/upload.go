package files

import (
	"context"
	"errors"
	"io"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/tempfile"
)

// UploadFile is open to every member.
func (s *Service) UploadFile(ctx context.Context, request api.UploadFileRequestObject) (api.UploadFileResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	spool, err := tempfile.Create()
	if err != nil {
		return nil, errors.Join(errStorageUnavailable, err)
	}
	defer spool.Close()
	form, err := readUploadForm(request.Body, spool)
	if err != nil {
		return nil, err
	}
	upload, err := s.prepareContent(ctx, io.NewSectionReader(spool, 0, form.sizeBytes))
	if err != nil {
		return nil, err
	}
	file, err := s.storeFile(ctx, caller, form, upload)
	if err == nil && file.CreatedBy != caller.MemberID {
		return nil, apperror.ErrIDConflict
	}
	return api.UploadFile201JSONResponse(toStoredFile(file)), err
}

// storeFile writes the content before the row. It returns the earlier row when form.id is taken.
func (s *Service) storeFile(ctx context.Context, caller organisation.Caller, form uploadForm, upload content) (db.File, error) {
	storageID := uuid.New()
	if err := s.scheduleOrphanCheck(ctx, caller.OrgID, form.id, storageID); err != nil {
		return db.File{}, err
	}
	if err := s.storage.write(caller.OrgID, storageID, upload); err != nil {
		return db.File{}, errors.Join(errStorageUnavailable, err)
	}
	file, err := s.database.CreateFile(ctx, db.CreateFileParams{
		OrgID: caller.OrgID, ID: form.id, StorageID: storageID, Name: sanitiseName(form.fileName, upload.extension),
		ContentType: upload.contentType, SizeBytes: upload.sizeBytes, Width: upload.width, Height: upload.height,
		CreatedBy: caller.MemberID, CreatedAt: s.now(),
	})
	if err != nil {
		return db.File{}, err // The insert may have committed, so the orphan check decides.
	}
	if file.StorageID != storageID {
		if err := s.storage.remove(caller.OrgID, storageID); err != nil {
			return db.File{}, errors.Join(errStorageUnavailable, err)
		}
	}
	return file, nil
}

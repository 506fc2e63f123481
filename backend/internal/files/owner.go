package files

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

// Owner is the record that a file belongs to. Type is a name given to RegisterOwner.
type Owner struct {
	Type string
	ID   uuid.UUID
}

// AccessCheck reports whether caller may see the record with ownerID.
type AccessCheck func(ctx context.Context, caller organisation.Caller, ownerID uuid.UUID) (bool, error)

// RegisterOwner sets who may download the files of ownerType. The server calls it before the first request.
func (s *Service) RegisterOwner(ownerType string, canSee AccessCheck) {
	s.checksByOwnerType[ownerType] = canSee
}

// RefusedError is a file that Attach refuses. Returned as it is, it becomes a 422 without a field.
type RefusedError struct {
	FileID uuid.UUID
	// Message is shown to the user.
	Message string
}

func (e *RefusedError) Error() string {
	return fmt.Sprintf("file %s cannot be attached", e.FileID)
}

func (e *RefusedError) Unwrap() error {
	return apperror.NewInvalid("invalid_file", e.Message)
}

// ToFieldError returns the refusal as a 422 for the field at path.
func (e *RefusedError) ToFieldError(path string) error {
	return apperror.NewInvalidField(path, e.Message)
}

// Attach makes fileIDs the complete set of owner's files, and releases the others that it had.
// Each must already be owner's, or be an upload of the caller that has no owner.
// photoIDs are those of fileIDs that must be photos. A refusal is a *RefusedError, and tx must then roll back.
func Attach(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, owner Owner, fileIDs []uuid.UUID, photoIDs ...uuid.UUID) error {
	err := tx.ReleaseOtherFiles(ctx, db.ReleaseOtherFilesParams{OrgID: caller.OrgID, OwnerType: owner.Type, OwnerID: owner.ID, KeptIds: fileIDs})
	if err != nil || len(fileIDs) == 0 {
		return err
	}
	claimed, err := tx.ClaimFiles(ctx, db.ClaimFilesParams{
		OrgID: caller.OrgID, MemberID: caller.MemberID, OwnerType: owner.Type, OwnerID: owner.ID, Ids: fileIDs,
	})
	if err != nil {
		return err
	}
	for _, fileID := range fileIDs {
		index := slices.IndexFunc(claimed, func(file db.File) bool { return file.ID == fileID })
		if index < 0 {
			return &RefusedError{FileID: fileID, Message: "This file is no longer available. Add it again."}
		}
		if slices.Contains(photoIDs, fileID) && !isPhoto(claimed[index]) {
			return &RefusedError{FileID: fileID, Message: "Add a photo here, not a document."}
		}
	}
	return nil
}

// AttachPhoto makes photoID the only file of owner, or releases its file when photoID is nil. A refusal is a 422 for fieldPath.
func AttachPhoto(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, owner Owner, photoID *uuid.UUID, fieldPath string) error {
	var fileIDs []uuid.UUID
	if photoID != nil {
		fileIDs = append(fileIDs, *photoID)
	}
	err := Attach(ctx, tx, caller, owner, fileIDs, fileIDs...)
	if refusal, ok := errors.AsType[*RefusedError](err); ok {
		return refusal.ToFieldError(fieldPath)
	}
	return err
}

// ListByID returns the descriptions of fileIDs, in no order. It checks no access: pass the ids of a record that the caller may see.
func ListByID(ctx context.Context, queries *db.Queries, orgID uuid.UUID, fileIDs []uuid.UUID) ([]api.StoredFile, error) {
	rows, err := queries.ListFiles(ctx, orgID, fileIDs)
	return page.Map(rows, toStoredFile), err
}

func isPhoto(file db.File) bool {
	return file.Width != nil
}

func toStoredFile(file db.File) api.StoredFile {
	return api.StoredFile{
		ID: file.ID, Name: file.Name, ContentType: file.ContentType, SizeBytes: file.SizeBytes, Width: file.Width, Height: file.Height,
	}
}

package hr

import (
	"context"

	"github.com/google/uuid"

	"daymark/backend/internal/files"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/postgres"
)

// PhotoOwnerType is the owner type of profile photos.
const PhotoOwnerType = "member"

// CanSeePhoto opens a profile photo to the whole organisation.
func CanSeePhoto(context.Context, organisation.Caller, uuid.UUID) (bool, error) {
	return true, nil
}

// AttachPhoto makes fileID the caller's only photo, or releases their photo when it is nil.
func AttachPhoto(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, fileID *uuid.UUID) error {
	return files.AttachPhoto(ctx, tx, caller, files.Owner{Type: PhotoOwnerType, ID: caller.MemberID}, fileID, "photo_file_id")
}

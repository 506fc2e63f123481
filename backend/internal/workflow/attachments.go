package workflow

import (
	"context"
	"errors"
	"maps"
	"slices"

	"github.com/google/uuid"

	"daymark/backend/internal/files"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/postgres"
)

// FileOwnerType is the owner type of the files that requests hold.
const FileOwnerType = "request"

// CanSeeRequest is the files.AccessCheck of FileOwnerType: attachments follow their request.
func (s *Service) CanSeeRequest(ctx context.Context, caller organisation.Caller, requestID uuid.UUID) (bool, error) {
	_, err := s.loadVisibleRecord(ctx, s.database.Queries, caller, requestID)
	if _, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return false, nil
	}
	return err == nil, err
}

// attachFiles makes the files of result the request's only ones. A request that replaces no stored one has none to release.
func attachFiles(ctx context.Context, tx *postgres.Tx, result evaluated, isReplacement bool) error {
	fileIDsByPath := maps.Clone(result.photoIDsByPath)
	maps.Copy(fileIDsByPath, result.FileIDsByPath)
	if len(fileIDsByPath) == 0 && !isReplacement {
		return nil
	}
	owner, fileIDs := files.Owner{Type: FileOwnerType, ID: result.RequestID}, slices.Collect(maps.Values(fileIDsByPath))
	err := files.Attach(ctx, tx, result.Submitter, owner, fileIDs, slices.Collect(maps.Values(result.photoIDsByPath))...)
	if refusal, ok := errors.AsType[*files.RefusedError](err); ok {
		for path, fileID := range fileIDsByPath {
			if fileID == refusal.FileID {
				return refusal.ToFieldError(path)
			}
		}
	}
	return err
}

package files

import (
	"context"
	"io"
	"os"
	"path/filepath"

	"github.com/google/uuid"

	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/postgres"
)

type removeContentArgs struct {
	OrgID      uuid.UUID   `json:"org_id"`
	StorageIDs []uuid.UUID `json:"storage_ids"`
}

func (removeContentArgs) Kind() string { return "remove_file_content" }

// DeletePersonalFiles deletes the files that a member owns, and their uploads that have no owner. A job removes the content.
func (s *Service) DeletePersonalFiles(ctx context.Context, tx *postgres.Tx, orgID, memberID uuid.UUID) error {
	storageIDs, err := tx.DeletePersonalFiles(ctx, orgID, memberID)
	if err != nil {
		return err
	}
	return s.enqueueRemoval(ctx, tx, orgID, storageIDs)
}

// DeleteOwnedFiles deletes the files of owner. A job removes the content.
func (s *Service) DeleteOwnedFiles(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, owner Owner) error {
	storageIDs, err := tx.DeleteOwnedFiles(ctx, orgID, owner.Type, owner.ID)
	if err != nil {
		return err
	}
	return s.enqueueRemoval(ctx, tx, orgID, storageIDs)
}

func (s *Service) enqueueRemoval(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, storageIDs []uuid.UUID) error {
	if len(storageIDs) == 0 {
		return nil
	}
	return s.queue.Enqueue(ctx, tx, removeContentArgs{OrgID: orgID, StorageIDs: storageIDs})
}

// RemoveOrganisationContent removes every upload of an organisation from the disk.
func (s *Service) RemoveOrganisationContent(orgID uuid.UUID) error {
	return os.RemoveAll(filepath.Join(s.storage.directory, orgID.String()))
}

// OpenContent opens the content of file. It checks no access.
func (s *Service) OpenContent(file db.File) (io.ReadCloser, error) {
	return os.Open(s.storage.getPath(file.OrgID, file.StorageID))
}

func (s *Service) removeContent(_ context.Context, args removeContentArgs) error {
	for _, storageID := range args.StorageIDs {
		if err := s.storage.remove(args.OrgID, storageID); err != nil {
			return err
		}
	}
	return nil
}

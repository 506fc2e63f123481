package files

import (
	"context"
	"os"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

const (
	// unownedRetention is how long after its upload a file without an owner is kept, for a draft on a phone.
	unownedRetention  = 30 * 24 * time.Hour
	deletionBatchSize = 500
	// orphanCheckDelay is longer than any upload request.
	orphanCheckDelay = time.Hour
)

// removeContentArgs is the job that removes content from the disk, unless the row of FileID refers to it.
type removeContentArgs struct {
	OrgID     uuid.UUID `json:"org_id"`
	FileID    uuid.UUID `json:"file_id"`
	StorageID uuid.UUID `json:"storage_id"`

	delay time.Duration
}

func (removeContentArgs) Kind() string { return "remove_file_content" }

func (args removeContentArgs) InsertOpts() river.InsertOpts {
	if args.delay == 0 {
		return river.InsertOpts{}
	}
	return river.InsertOpts{ScheduledAt: time.Now().Add(args.delay)} // River schedules by the real clock.
}

func (s *Service) removeContent(ctx context.Context, args removeContentArgs) error {
	file, err := s.database.GetFile(ctx, args.OrgID, args.FileID)
	if err != nil && !postgres.IsNoRows(err) {
		return err
	}
	if file.StorageID == args.StorageID {
		return nil
	}
	return s.storage.remove(args.OrgID, args.StorageID)
}

// scheduleOrphanCheck precedes the write of content, so that a failure or a crash before its row is inserted leaves no orphan.
func (s *Service) scheduleOrphanCheck(ctx context.Context, orgID, fileID, storageID uuid.UUID) error {
	return s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		return s.queue.Enqueue(ctx, tx, removeContentArgs{OrgID: orgID, FileID: fileID, StorageID: storageID, delay: orphanCheckDelay})
	})
}

// DeletePersonalFiles deletes the files that a member owns, and their uploads that have no owner. A job removes the content.
func (s *Service) DeletePersonalFiles(ctx context.Context, tx *postgres.Tx, orgID, memberID uuid.UUID) error {
	deleted, err := tx.DeletePersonalFiles(ctx, orgID, memberID)
	if err != nil {
		return err
	}
	return s.enqueueRemovals(ctx, tx, deleted)
}

// DeleteOwnedFiles deletes the files of owner. A job removes the content.
func (s *Service) DeleteOwnedFiles(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, owner Owner) error {
	deleted, err := tx.DeleteOwnedFiles(ctx, orgID, owner.Type, owner.ID)
	if err != nil {
		return err
	}
	return s.enqueueRemovals(ctx, tx, deleted)
}

func (s *Service) deleteUnownedFiles(ctx context.Context) error {
	for {
		deletedCount, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (int, error) {
			deleted, err := tx.DeleteUnownedFiles(ctx, s.now().Add(-unownedRetention), deletionBatchSize)
			if err != nil {
				return 0, err
			}
			return len(deleted), s.enqueueRemovals(ctx, tx, deleted)
		})
		if err != nil || deletedCount < deletionBatchSize {
			return err
		}
	}
}

func (s *Service) enqueueRemovals(ctx context.Context, tx *postgres.Tx, deleted []db.File) error {
	return s.queue.EnqueueMany(ctx, tx, page.Map(deleted, func(file db.File) river.JobArgs {
		return removeContentArgs{OrgID: file.OrgID, FileID: file.ID, StorageID: file.StorageID}
	}))
}

// RemoveOrganisationContent removes every upload of an organisation from the disk.
func (s *Service) RemoveOrganisationContent(orgID uuid.UUID) error {
	return os.RemoveAll(s.storage.getDirectory(orgID))
}

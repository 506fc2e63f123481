package account

import (
	"archive/zip"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"maps"
	"net/http"
	"path"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"daymark/backend/internal/api"
	"daymark/backend/internal/audit"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/tracking"
)

const exportReadme = `Daymark export

records/  One file for each kind of record, with one JSON object on each line. Times carry their UTC offset.
          Amounts are in minor units: currency_exponent in organisations.jsonl gives the decimal places.
uploads/  Photos and documents, each in a folder named after its id in records/files.jsonl.
          An upload that the server no longer has is an empty file whose name ends in ".missing".

Passwords, codes, other people’s notifications and chats that you are not in are left out.
This export holds personal data, including locations. Keep it safe.
`

// exportResponse writes the archive straight to the client.
type exportResponse func(output io.Writer) error

func (write exportResponse) VisitExportOrganisationResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "application/zip")
	w.Header().Set("Content-Disposition", "attachment; filename=daymark-export.zip")
	return write(w)
}

// ExportOrganisation is for admins.
func (s *Service) ExportOrganisation(ctx context.Context, _ api.ExportOrganisationRequestObject) (api.ExportOrganisationResponseObject, error) {
	caller, err := organisation.RequireAdmin(ctx)
	if err != nil {
		return nil, err
	}
	if err := audit.Record(ctx, s.database.Queries, audit.NewEntry(caller, s.now(), api.AuditCategoryExports, "Exported all of the organisation’s data")); err != nil {
		return nil, err
	}
	return exportResponse(func(output io.Writer) error { return s.writeArchive(ctx, zip.NewWriter(output), caller) }), nil
}

// writeArchive reads the records from one snapshot, and releases its connection before the uploads.
func (s *Service) writeArchive(ctx context.Context, archive *zip.Writer, caller organisation.Caller) error {
	entry, err := s.createEntry(archive, "README.txt", zip.Deflate)
	if err != nil {
		return err
	}
	if _, err := io.WriteString(entry, exportReadme); err != nil {
		return err
	}
	var uploads []db.File
	snapshot := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	err = pgx.BeginTxFunc(ctx, s.database.Pool, snapshot, func(tx pgx.Tx) (err error) {
		if uploads, err = s.database.WithTx(tx).ListExportedFiles(ctx, caller.OrgID, caller.MemberID); err != nil {
			return err
		}
		return s.writeRecords(ctx, archive, tx, pgx.NamedArgs{
			"org_id": caller.OrgID, "member_id": caller.MemberID, "location_cutoff": tracking.GetRetentionCutoff(s.now()),
			"file_ids": page.Map(uploads, func(file db.File) uuid.UUID { return file.ID }),
		})
	})
	if err != nil {
		return err
	}
	for _, file := range uploads {
		if err := s.writeUpload(archive, file); err != nil {
			return fmt.Errorf("export file %s: %w", file.ID, err)
		}
	}
	return archive.Close()
}

func (s *Service) writeRecords(ctx context.Context, archive *zip.Writer, tx pgx.Tx, args pgx.NamedArgs) error {
	queries := listExportQueries()
	for _, table := range slices.Sorted(maps.Keys(queries)) {
		entry, err := s.createEntry(archive, "records/"+table+".jsonl", zip.Deflate)
		if err != nil {
			return err
		}
		rows, _ := tx.Query(ctx, queries[table], args) // ForEachRow returns the error.
		var record []byte
		_, err = pgx.ForEachRow(rows, []any{&record}, func() error {
			_, err := entry.Write(append(record, '\n'))
			return err
		})
		if err != nil {
			return fmt.Errorf("export table %s: %w", table, err)
		}
	}
	return nil
}

func (s *Service) writeUpload(archive *zip.Writer, file db.File) error {
	name := path.Join("uploads", file.ID.String(), file.Name)
	content, err := s.dependencies.Files.OpenContent(file)
	if errors.Is(err, fs.ErrNotExist) {
		_, err = s.createEntry(archive, name+".missing", zip.Store)
		return err
	}
	if err != nil {
		return err
	}
	defer content.Close()
	entry, err := s.createEntry(archive, name, zip.Store) // Photos and documents are already compressed.
	if err != nil {
		return err
	}
	_, err = io.Copy(entry, content)
	return err
}

func (s *Service) createEntry(archive *zip.Writer, name string, method uint16) (io.Writer, error) {
	return archive.CreateHeader(&zip.FileHeader{Name: name, Method: method, Modified: s.now()})
}

package office

import (
	"context"
	"errors"
	"strings"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/files"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

// FileOwnerType is the owner type of a policy document's file.
const FileOwnerType = "document"

var errFileUnavailable = apperror.NewInvalidField("file_id", "This file is no longer available. Add it again.")

// CanSeeDocument is the files.AccessCheck of documents, which every member of the organisation may read.
func CanSeeDocument(context.Context, organisation.Caller, uuid.UUID) (bool, error) {
	return true, nil
}

// ListDocuments is open to every member.
func (s *Service) ListDocuments(ctx context.Context, request api.ListDocumentsRequestObject) (api.ListDocumentsResponseObject, error) {
	orgID, params := organisation.GetCaller(ctx).OrgID, request.Params
	after, err := page.Parse(params.Cursor, params.Limit, "")
	if err != nil {
		return nil, err
	}
	rows, err := s.database.ListDocuments(ctx, db.ListDocumentsParams{
		OrgID: orgID, Search: optional.Trim(params.Q), AfterTitle: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := page.Cut(rows, after, func(row db.Document) (string, uuid.UUID) { return row.Title, row.ID })
	documents, err := buildDocuments(ctx, s.database.Queries, orgID, rows...)
	return api.ListDocuments200JSONResponse{Items: documents, NextCursor: nextCursor}, err
}

// CreateDocument is for hr and admins.
func (s *Service) CreateDocument(ctx context.Context, request api.CreateDocumentRequestObject) (api.CreateDocumentResponseObject, error) {
	input := request.Body
	document, err := s.saveDocument(ctx, func(tx *postgres.Tx, caller organisation.Caller) (db.Document, error) {
		row, err := tx.CreateDocument(ctx, db.CreateDocumentParams{
			OrgID: caller.OrgID, ID: optional.GetID(input.ID), CreatedBy: caller.MemberID,
			Title: strings.TrimSpace(input.Title), FileID: input.FileID, UpdatedAt: s.now(),
		})
		return row, postgres.ReplaceNoRows(err, apperror.ErrIDConflict)
	})
	return api.CreateDocument201JSONResponse(document), err
}

// UpdateDocument is for hr and admins.
func (s *Service) UpdateDocument(ctx context.Context, request api.UpdateDocumentRequestObject) (api.UpdateDocumentResponseObject, error) {
	input := request.Body
	document, err := s.saveDocument(ctx, func(tx *postgres.Tx, caller organisation.Caller) (db.Document, error) {
		return tx.UpdateDocument(ctx, db.UpdateDocumentParams{
			OrgID: caller.OrgID, ID: request.ID, Title: strings.TrimSpace(input.Title), FileID: input.FileID, UpdatedAt: s.now(),
		})
	})
	return api.UpdateDocument200JSONResponse(document), err
}

// DeleteDocument is for hr and admins.
func (s *Service) DeleteDocument(ctx context.Context, request api.DeleteDocumentRequestObject) (api.DeleteDocumentResponseObject, error) {
	caller, err := organisation.RequirePermission(ctx, api.PermissionHr)
	if err != nil {
		return nil, err
	}
	err = s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		if _, err := tx.DeleteDocument(ctx, caller.OrgID, request.ID); err != nil {
			return err
		}
		return files.Attach(ctx, tx, caller, files.Owner{Type: FileOwnerType, ID: request.ID}, nil)
	})
	return api.DeleteDocument204Response{}, err
}

// saveDocument runs write for hr and admins, and attaches the file of the row that it returns.
func (s *Service) saveDocument(ctx context.Context, write func(*postgres.Tx, organisation.Caller) (db.Document, error)) (api.Document, error) {
	caller, err := organisation.RequirePermission(ctx, api.PermissionHr)
	if err != nil {
		return api.Document{}, err
	}
	row, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (db.Document, error) {
		row, err := write(tx, caller)
		if err != nil {
			return row, err
		}
		return row, files.Attach(ctx, tx, caller, files.Owner{Type: FileOwnerType, ID: row.ID}, []uuid.UUID{row.FileID})
	})
	if _, isRefused := errors.AsType[*files.RefusedError](err); isRefused || postgres.IsViolation(err, "documents_org_id_file_id_fkey") {
		return api.Document{}, errFileUnavailable
	}
	if err != nil {
		return api.Document{}, err
	}
	documents, err := buildDocuments(ctx, s.database.Queries, caller.OrgID, row)
	return documents[0], err
}

func buildDocuments(ctx context.Context, queries *db.Queries, orgID uuid.UUID, rows ...db.Document) ([]api.Document, error) {
	storedFiles, err := files.ListByID(ctx, queries, orgID, page.Map(rows, func(row db.Document) uuid.UUID { return row.FileID }))
	filesByID := map[uuid.UUID]api.StoredFile{}
	for _, file := range storedFiles {
		filesByID[file.ID] = file
	}
	return page.Map(rows, func(row db.Document) api.Document {
		return api.Document{ID: row.ID, Title: row.Title, File: filesByID[row.FileID], UpdatedAt: row.UpdatedAt}
	}), err
}

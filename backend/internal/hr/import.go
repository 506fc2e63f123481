package hr

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"slices"

	"daymark/backend/internal/api"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/platform/spreadsheet"
)

const (
	maxImportBytes = 5 << 20
	maxImportRows  = 10_000
	maxListedCount = 200
)

var (
	errNoFile      = apperror.NewInvalidField("file", "Choose a CSV or Excel file.")
	errTooManyRows = apperror.NewInvalid("too_many_rows", "The limit is 10,000 rows. Split the file and import each part.")
	errRollBack    = errors.New("import is a dry run or has problems")
)

// ImportMembers is for hr and admins. Only an admin's file may set a role or a manager.
// A dry run makes every write and rolls back, so a preview finds whatever the import would.
func (s *Service) ImportMembers(ctx context.Context, request api.ImportMembersRequestObject) (api.ImportMembersResponseObject, error) {
	caller, err := organisation.RequirePermission(ctx, api.PermissionHr)
	if err != nil {
		return nil, err
	}
	content, err := readFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	var problems problemList
	rows, ignoredHeaders, err := parseFile(content, &problems)
	if err != nil {
		return nil, err
	}
	var imported []*rosterEntry
	err = s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		members, err := lockRoster(ctx, tx, caller.OrgID)
		if err != nil {
			return err
		}
		if imported = planImport(members, rows, caller.IsAdmin(), &problems); len(problems) > 0 {
			return errRollBack
		}
		if err := s.storeImport(ctx, tx, caller, members, &problems); err != nil {
			return err
		}
		if len(problems) > 0 || optional.Get(request.Params.DryRun, false) {
			return errRollBack
		}
		return nil
	})
	if err != nil && !errors.Is(err, errRollBack) {
		return nil, err
	}
	result := summariseImport(imported, problems)
	result.IsApplied, result.IgnoredColumns = err == nil, append([]string{}, ignoredHeaders...)
	return api.ImportMembers200JSONResponse(result), nil
}

func readFilePart(reader *multipart.Reader) ([]byte, error) {
	for {
		part, err := reader.NextPart()
		if err == io.EOF { //nolint:errorlint // A wrapped io.EOF is a truncated body.
			return nil, errNoFile
		}
		if err != nil {
			return nil, apperror.ErrMalformedUpload
		}
		if part.FormName() != "file" {
			continue
		}
		content, err := io.ReadAll(http.MaxBytesReader(nil, part, maxImportBytes))
		if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); err != nil && !isTooLarge {
			return nil, apperror.ErrMalformedUpload
		}
		return content, err
	}
}

// parseFile returns an error only for a limit. Whatever else is wrong with content becomes a problem.
func parseFile(content []byte, problems *problemList) (rows []importRow, ignoredHeaders []string, err error) {
	sheet, err := spreadsheet.Read(content, spreadsheet.ReadOptions{IsHeader: isHeader, MaxRows: maxImportRows})
	readErr, isUnreadable := errors.AsType[*spreadsheet.ReadError](err)
	switch {
	case isUnreadable:
		problems.add(readErr.RowNumber, "", "%s", readErr.Message)
	case errors.Is(err, spreadsheet.ErrNoHeader):
		problems.add(0, "", "This file has no header row with the columns Name and Email. Start from the template.")
	case errors.Is(err, spreadsheet.ErrRowLimit):
		return nil, nil, errTooManyRows
	case err != nil:
		return nil, nil, fmt.Errorf("read import file: %w", err)
	case len(sheet.Rows) == 0:
		problems.add(0, "", "This file has a header but no people. Add a row for each person.")
	default:
		columns := parseLayout(sheet.Header, problems)
		return parseRows(sheet, columns, problems), columns.ignoredHeaders, nil
	}
	return nil, nil, nil
}

func summariseImport(imported []*rosterEntry, problems problemList) api.MemberImport {
	slices.SortStableFunc(problems, func(first, second api.ImportProblem) int {
		return cmp.Compare(optional.Get(first.RowNumber, 0), optional.Get(second.RowNumber, 0))
	})
	result := api.MemberImport{
		Rows: []api.ImportRow{}, ProblemCount: len(problems), Problems: append(problemList{}, problems[:min(len(problems), maxListedCount)]...),
	}
	for _, entry := range imported {
		row := api.ImportRow{RowNumber: entry.row.number, Name: entry.after.Name, Email: entry.email, ChangedColumns: []string{}}
		switch {
		case entry.isNew:
			row.Action = api.ImportActionCreate
			result.CreatedCount++
		case len(entry.changedColumns) > 0:
			row.Action, row.ChangedColumns = api.ImportActionUpdate, entry.changedColumns
			result.UpdatedCount++
		default:
			row.Action = api.ImportActionUnchanged
			result.UnchangedCount++
		}
		if len(result.Rows) < maxListedCount {
			result.Rows = append(result.Rows, row)
		}
	}
	return result
}

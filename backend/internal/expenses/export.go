package expenses

import (
	"context"
	"fmt"
	"iter"
	"strings"
	"time"

	"daymark/backend/internal/api"
	"daymark/backend/internal/audit"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/spreadsheet"
)

const exportBatchSize = 500

var exportHeader = []string{
	"Claim ID", "Claim", "Member", "Email", "Submitted", "Date", "Category", "Amount", "Currency", "Note", "Receipt", "Paid on", "Reference",
	"Project", "Customer",
}

// ExportClaims is for finance and admins.
func (s *Service) ExportClaims(ctx context.Context, request api.ExportClaimsRequestObject) (api.ExportClaimsResponseObject, error) {
	caller, err := organisation.RequirePermission(ctx, api.PermissionFinance)
	if err != nil {
		return nil, err
	}
	params := request.Params
	from, to := optional.Get(params.From, api.Date{}).Time, optional.Get(params.To, api.Date{Time: page.MaxTime}).Time
	if params.From != nil && params.To != nil {
		if _, err := calendar.NewRange(from, to); err != nil {
			return nil, err
		}
	}
	org, err := s.database.GetOrganisation(ctx, caller.OrgID)
	if err != nil {
		return nil, err
	}
	summary := fmt.Sprintf("Exported claims (%s)", strings.ReplaceAll(string(params.Status), "_", " "))
	if err := audit.Record(ctx, s.database.Queries, audit.NewEntry(caller, s.now(), api.AuditCategoryExports, summary)); err != nil {
		return nil, err
	}
	rows := s.iterateRows(ctx, db.ListClaimLinesForExportParams{
		OrgID: caller.OrgID, Status: string(params.Status), FromDate: from, ToDate: to, RowLimit: exportBatchSize,
		FromAt: calendar.ResolveLocalTime(from, 0, caller.Location), UntilAt: calendar.ResolveLocalTime(calendar.AddDays(to, 1), 0, caller.Location),
	}, func(line db.ListClaimLinesForExportRow) []spreadsheet.Cell {
		return toCells(line, org, caller.Location)
	})
	fileName := fmt.Sprintf("claims-%s-%s", strings.ReplaceAll(string(params.Status), "_", "-"), s.now().In(caller.Location).Format(time.DateOnly))
	download, err := spreadsheet.Export(params.Format, spreadsheet.Table{FileName: fileName, Header: exportHeader, Rows: rows})
	return api.ExportClaims200AsteriskResponse{DownloadAsteriskResponse: download}, err
}

// iterateRows reads exportBatchSize claims at a time, so memory does not grow with the export.
func (s *Service) iterateRows(ctx context.Context, params db.ListClaimLinesForExportParams, convert func(db.ListClaimLinesForExportRow) []spreadsheet.Cell) iter.Seq2[[]spreadsheet.Cell, error] {
	return func(yield func([]spreadsheet.Cell, error) bool) {
		for {
			lines, err := s.database.ListClaimLinesForExport(ctx, params)
			if err != nil {
				yield(nil, err)
			}
			if len(lines) == 0 {
				return
			}
			for _, line := range lines {
				if !yield(convert(line), nil) {
					return
				}
				params.AfterAt, params.AfterID = line.UpdatedAt, line.ID
			}
		}
	}
}

func toCells(line db.ListClaimLinesForExportRow, org db.Organisation, location *time.Location) []spreadsheet.Cell {
	var paidOn spreadsheet.Cell
	if line.PaidOn != nil {
		paidOn = spreadsheet.Date(*line.PaidOn)
	}
	receipt := "No"
	if line.ReceiptFileID != nil {
		receipt = "Yes"
	}
	return []spreadsheet.Cell{
		spreadsheet.Text(line.ID.String()), spreadsheet.Text(line.Title), spreadsheet.Text(line.MemberName), spreadsheet.Text(line.Email),
		spreadsheet.Date(line.SubmittedAt.In(location)), spreadsheet.Date(line.Date), spreadsheet.Text(line.Category),
		spreadsheet.Decimal(line.AmountMinor, org.CurrencyExponent), spreadsheet.Text(org.Currency),
		spreadsheet.Text(optional.Get(line.Note, "")), spreadsheet.Text(receipt), paidOn, spreadsheet.Text(optional.Get(line.Reference, "")),
		spreadsheet.Text(optional.Get(line.ProjectName, "")), spreadsheet.Text(optional.Get(line.CustomerName, "")),
	}
}

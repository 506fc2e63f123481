package hr

import (
	"context"

	"daymark/backend/internal/api"
	"daymark/backend/internal/audit"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/spreadsheet"
)

// ExportMembers is for hr and admins.
func (s *Service) ExportMembers(ctx context.Context, request api.ExportMembersRequestObject) (api.ExportMembersResponseObject, error) {
	caller, err := organisation.RequirePermission(ctx, api.PermissionHr)
	if err != nil {
		return nil, err
	}
	members, fileName := newRoster(caller.OrgID), "members-template"
	if !optional.Get(request.Params.TemplateOnly, false) {
		fileName = "members"
		if members, err = loadRoster(ctx, s.database.Queries, caller.OrgID); err != nil {
			return nil, err
		}
		if err := audit.Record(ctx, s.database.Queries, audit.NewEntry(caller, s.now(), api.AuditCategoryExports, "Exported the member list")); err != nil {
			return nil, err
		}
	}
	download, err := spreadsheet.Export(request.Params.Format, spreadsheet.Table{
		FileName: fileName,
		Header:   page.Map(templateColumns, func(title column) string { return string(title) }),
		Rows: func(yield func([]spreadsheet.Cell, error) bool) {
			for _, entry := range members.entries {
				if entry.after.Active && !yield(members.toCells(entry), nil) {
					return
				}
			}
		},
	})
	return api.ExportMembers200AsteriskResponse{DownloadAsteriskResponse: download}, err
}

func (r *roster) toCells(entry *rosterEntry) []spreadsheet.Cell {
	member := entry.after
	cells := map[column]spreadsheet.Cell{
		columnName: spreadsheet.Text(member.Name), columnEmail: spreadsheet.Text(entry.email), columnRole: spreadsheet.Text(string(member.Role)),
		columnDepartment: spreadsheet.Text(r.getDepartmentName(member)), columnIsField: spreadsheet.Text("no"),
		columnTitle: spreadsheet.Text(member.Title), columnPhone: spreadsheet.Text(member.Phone),
		columnEmployeeNumber: spreadsheet.Text(member.EmployeeNumber),
	}
	if manager := r.getManager(entry); manager != nil {
		cells[columnManager] = spreadsheet.Text(manager.email)
	}
	if member.IsField {
		cells[columnIsField] = spreadsheet.Text("yes")
	}
	if member.HireDate != nil {
		cells[columnHireDate] = spreadsheet.Date(*member.HireDate)
	}
	if member.OpeningLeaveDays != nil {
		cells[columnOpeningBalance] = spreadsheet.Decimal(int(*member.OpeningLeaveDays*10), 1)
	}
	return page.Map(templateColumns, func(title column) spreadsheet.Cell { return cells[title] })
}

package timesheets

import (
	"context"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
)

// ListTimesheets is for managers, for their team and themselves, and for hr and admins.
func (s *Service) ListTimesheets(ctx context.Context, request api.ListTimesheetsRequestObject) (api.ListTimesheetsResponseObject, error) {
	params := request.Params
	period, err := s.loadReviewPeriod(ctx, params.From, params.To)
	if err != nil {
		return nil, err
	}
	after, err := page.Parse(params.Cursor, params.Limit, "")
	if err != nil {
		return nil, err
	}
	filter := memberFilter{firstName: after.Key, firstID: after.ID, skipsFirst: true, search: optional.Trim(params.Q)}
	members, err := period.listMembers(ctx, filter, after.RowLimit())
	if err != nil {
		return nil, err
	}
	members, nextCursor := page.Cut(members, after, func(row member) (string, uuid.UUID) { return row.Name, row.ID })
	sheets, err := period.loadSheets(ctx, members)
	return api.ListTimesheets200JSONResponse{Items: page.Map(sheets, toTimesheet), NextCursor: nextCursor}, err
}

// GetTimesheet is for the member, their manager chain, hr and admins.
func (s *Service) GetTimesheet(ctx context.Context, request api.GetTimesheetRequestObject) (api.GetTimesheetResponseObject, error) {
	caller, queries := organisation.GetCaller(ctx), s.database.Queries
	if err := organisation.RequireInScopeWith(ctx, queries, caller, api.PermissionHr, request.ID); err != nil {
		return nil, err
	}
	row, err := queries.GetMember(ctx, caller.OrgID, request.ID)
	if err != nil {
		return nil, err
	}
	period, err := loadPeriod(ctx, queries, caller, request.Params.From.Time, request.Params.To.Time, s.now())
	if err != nil {
		return nil, err
	}
	sheets, err := period.loadSheets(ctx, []member{{ID: row.ID, Name: row.Name}})
	if err != nil {
		return nil, err
	}
	return api.GetTimesheet200JSONResponse{Timesheet: toTimesheet(sheets[0]), Days: sheets[0].days}, nil
}

func toTimesheet(source sheet) api.Timesheet {
	return api.Timesheet{
		MemberID: source.member.ID, Name: source.member.Name, Figures: sumFigures(source.days), ExceptionCount: len(listExceptions(source)),
	}
}

package scheduling

import (
	"context"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
)

type gridMember = db.ListScheduleMembersRow

// GetSchedule is open to every member. Admins and `hr` see everyone, a manager their team,
// and an employee their manager's team, or the other members without a manager if they have none.
func (s *Service) GetSchedule(ctx context.Context, request api.GetScheduleRequestObject) (api.GetScheduleResponseObject, error) {
	caller, params, queries := organisation.GetCaller(ctx), request.Params, s.database.Queries
	week, err := parseWeek(params.WeekStart)
	if err != nil {
		return nil, err
	}
	after, err := page.Parse(params.Cursor, params.Limit, "")
	if err != nil {
		return nil, err
	}
	query := db.ListScheduleMembersParams{
		OrgID: caller.OrgID, CallerScopeID: caller.ScopeID(),
		ManagerID: params.ManagerID, MemberID: params.MemberID, SiteID: params.SiteID, Search: optional.Trim(params.Q),
		FromDate: week.From, ToDate: week.To, AfterName: after.Key, AfterID: after.ID,
	}
	// The first page reads every match, because its coverage counts them all.
	hasCoverage := optional.Get(params.Cursor, "") == ""
	if !hasCoverage {
		query.RowLimit = new(after.RowLimit())
	}
	members, err := listGridMembers(ctx, queries, caller, query)
	if err != nil {
		return nil, err
	}
	pageMembers, nextCursor := page.Cut(members, after, func(member gridMember) (string, uuid.UUID) { return member.Name, member.ID })
	schedule := api.ScheduleWeek{Coverage: []api.DayCoverage{}, NextCursor: nextCursor}
	if schedule.Items, err = loadGridRows(ctx, queries, caller, pageMembers, week); err != nil {
		return nil, err
	}
	templates, err := queries.ListActiveShiftTemplates(ctx, caller.OrgID)
	if err != nil {
		return nil, err
	}
	schedule.Templates = page.Map(templates, toActiveTemplate)
	if hasCoverage {
		filter := shiftFilter{memberIDs: listGridMemberIDs(members), siteID: params.SiteID}
		schedule.Coverage, err = loadCoverage(ctx, queries, caller.OrgID, week, filter, schedule.Templates)
	}
	return api.GetSchedule200JSONResponse(schedule), err
}

// listGridMembers runs query within the scope that caller's grid shows.
func listGridMembers(ctx context.Context, queries *db.Queries, caller organisation.Caller, query db.ListScheduleMembersParams) ([]gridMember, error) {
	query.ScopeID = caller.ScopeIDWith(api.PermissionHr)
	if !caller.HasPermission(api.PermissionHr) {
		member, err := queries.GetMember(ctx, caller.OrgID, caller.MemberID)
		if err != nil {
			return nil, err
		}
		// A manager sees their own manager's team only by asking for it, to choose a colleague for a swap.
		asksForPeers := query.ManagerID != nil && optional.IsEqual(query.ManagerID, member.ManagerID)
		if !caller.IsManager() || asksForPeers {
			query.ScopeID, query.IncludesUnmanaged = optional.Get(member.ManagerID, member.ID), member.ManagerID == nil
		}
	}
	return queries.ListScheduleMembers(ctx, query)
}

func loadGridRows(ctx context.Context, queries *db.Queries, caller organisation.Caller, members []gridMember, week calendar.Range) ([]api.ScheduleRow, error) {
	memberIDs := listGridMemberIDs(members)
	shifts, leaveDates, err := loadShiftsAndLeave(ctx, queries, caller.OrgID, memberIDs, week, week)
	if err != nil {
		return nil, err
	}
	rows := page.Map(members, func(member gridMember) api.ScheduleRow {
		return api.ScheduleRow{
			MemberID: member.ID, Name: member.Name, CanEdit: caller.IsManager() && member.IsInCallerScope,
			Shifts: []api.Shift{}, LeaveDates: []api.Date{},
		}
	})
	indexesByID := indexIDs(memberIDs)
	for _, shift := range shifts {
		row := &rows[indexesByID[shift.MemberID]]
		row.Shifts = append(row.Shifts, shift)
	}
	for _, leave := range leaveDates {
		row := &rows[indexesByID[leave.MemberID]]
		row.LeaveDates = append(row.LeaveDates, api.Date{Time: leave.Date})
	}
	return rows, nil
}

func listGridMemberIDs(members []gridMember) []uuid.UUID {
	return page.Map(members, func(member gridMember) uuid.UUID { return member.ID })
}

func toActiveTemplate(row db.ListActiveShiftTemplatesRow) api.ShiftTemplate {
	return toShiftTemplate(row.ShiftTemplate, row.SiteName)
}

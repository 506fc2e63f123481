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
	"daymark/backend/internal/platform/postgres"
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
	if err := setGridScope(ctx, queries, caller, &query); err != nil {
		return nil, err
	}
	// The first page's coverage counts every match, so it reads them all, unless they are the whole organisation.
	hasCoverage := optional.Get(params.Cursor, "") == ""
	if !hasCoverage || selectsEveryone(query) {
		query.RowLimit = new(after.RowLimit())
	}
	members, templates, err := loadMembersAndTemplates(ctx, queries, query)
	if err != nil {
		return nil, err
	}
	pageMembers, nextCursor := page.Cut(members, after, func(member gridMember) (string, uuid.UUID) { return member.Name, member.ID })
	schedule := api.ScheduleWeek{Templates: templates, Coverage: []api.DayCoverage{}, NextCursor: nextCursor}
	steps := []postgres.Step{func(queries *db.Queries) (err error) {
		schedule.Items, err = loadGridRows(ctx, queries, caller, pageMembers, week)
		return err
	}}
	if hasCoverage {
		steps = append(steps, func(queries *db.Queries) (err error) {
			schedule.Coverage, err = loadCoverage(ctx, queries, caller.OrgID, week, newCoverageFilter(query, members), templates)
			return err
		})
	}
	err = postgres.RunPipelined(ctx, queries, steps...)
	return api.GetSchedule200JSONResponse(schedule), err
}

// setGridScope limits query to the scope that caller's grid shows.
func setGridScope(ctx context.Context, queries *db.Queries, caller organisation.Caller, query *db.ListScheduleMembersParams) error {
	query.ScopeID = caller.ScopeIDWith(api.PermissionHr)
	if caller.HasPermission(api.PermissionHr) {
		return nil
	}
	member, err := queries.GetMember(ctx, caller.OrgID, caller.MemberID)
	if err != nil {
		return err
	}
	// A manager sees their own manager's team only by asking for it, to choose a colleague for a swap.
	asksForPeers := query.ManagerID != nil && optional.IsEqual(query.ManagerID, member.ManagerID)
	if !caller.IsManager() || asksForPeers {
		query.ScopeID, query.IncludesUnmanaged = optional.Get(member.ManagerID, member.ID), member.ManagerID == nil
	}
	return nil
}

// selectsEveryone reports whether query has no filter on members. Its site is a filter on shifts.
func selectsEveryone(query db.ListScheduleMembersParams) bool {
	return query.ScopeID == query.OrgID && query.ManagerID == nil && query.MemberID == nil && query.Search == ""
}

// newCoverageFilter selects the shifts of every member that query matches.
func newCoverageFilter(query db.ListScheduleMembersParams, members []gridMember) shiftFilter {
	if selectsEveryone(query) {
		return shiftFilter{isActiveOnly: true, siteID: query.SiteID}
	}
	return shiftFilter{memberIDs: listGridMemberIDs(members), siteID: query.SiteID}
}

func loadMembersAndTemplates(
	ctx context.Context, queries *db.Queries, query db.ListScheduleMembersParams,
) (members []gridMember, templates []api.ShiftTemplate, err error) {
	err = postgres.RunPipelined(ctx, queries,
		func(queries *db.Queries) (err error) {
			members, err = queries.ListScheduleMembers(ctx, query)
			return err
		},
		func(queries *db.Queries) error {
			rows, err := queries.ListActiveShiftTemplates(ctx, query.OrgID)
			templates = page.Map(rows, toActiveTemplate)
			return err
		},
	)
	return members, templates, err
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

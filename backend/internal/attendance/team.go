package attendance

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/page"
)

const maxLeaveNameCount = 3

// summaryBatchSize bounds the timelines that SummariseTeam holds in memory at once.
const summaryBatchSize = 500

// ListTeamAttendance is for managers and admins. hr gets everyone, with coordinates only for their own team.
func (s *Service) ListTeamAttendance(ctx context.Context, request api.ListTeamAttendanceRequestObject) (api.ListTeamAttendanceResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	if !caller.IsManager() && !caller.HasPermission(api.PermissionHr) {
		return nil, apperror.ErrForbidden
	}
	after, err := page.Parse(request.Params.Cursor, request.Params.Limit, "")
	if err != nil {
		return nil, err
	}
	members, err := s.database.ListTeamMembers(ctx, db.ListTeamMembersParams{
		OrgID: caller.OrgID, ScopeID: caller.ScopeIDWith(api.PermissionHr), LocationScopeID: caller.ScopeID(), CallerID: caller.MemberID,
		AfterName: after.Key, AfterID: after.ID, RowLimit: new(after.RowLimit()),
	})
	if err != nil {
		return nil, err
	}
	members, nextCursor := page.Cut(members, after, func(row db.ListTeamMembersRow) (string, uuid.UUID) { return row.Name, row.ID })
	items, err := loadTeamAttendance(ctx, s.database.Queries, caller, members, request.Params.Date, s.now())
	return api.ListTeamAttendance200JSONResponse{Items: items, NextCursor: nextCursor}, err
}

// SummariseTeam counts the current days of the caller's team. It returns nil when the caller has no team.
func SummariseTeam(ctx context.Context, queries *db.Queries, caller organisation.Caller, now time.Time) (*api.TeamSummary, error) {
	members, err := queries.ListTeamMembers(ctx, db.ListTeamMembersParams{
		OrgID: caller.OrgID, ScopeID: caller.ScopeID(), CallerID: caller.MemberID,
	})
	if err != nil || len(members) == 0 {
		return nil, err
	}
	summary := &api.TeamSummary{MemberCount: len(members), LeaveNames: []string{}}
	for batch := range slices.Chunk(members, summaryBatchSize) {
		items, err := loadTeamAttendance(ctx, queries, caller, batch, nil, now)
		if err != nil {
			return nil, err
		}
		for _, item := range items {
			addToSummary(summary, item)
		}
	}
	return summary, nil
}

func addToSummary(summary *api.TeamSummary, item api.TeamAttendance) {
	if item.Presence == api.PresenceIn {
		summary.InCount++
	}
	if item.Presence == api.PresenceMissing || item.Presence == api.PresenceAbsent {
		summary.AbsentCount++
	}
	if item.Presence == api.PresenceLeave {
		summary.LeaveCount++
		if len(summary.LeaveNames) < maxLeaveNameCount {
			summary.LeaveNames = append(summary.LeaveNames, item.Name)
		}
	}
	if item.Day.LateMin > 0 {
		summary.LateCount++
	}
}

// loadTeamAttendance returns the day of each member on date. Without a date it returns each member's
// current day, so that a night shift stays listed after midnight.
func loadTeamAttendance(
	ctx context.Context, queries *db.Queries, caller organisation.Caller, members []db.ListTeamMembersRow, date *api.Date, now time.Time,
) ([]api.TeamAttendance, error) {
	dates, computeDay := GetCurrentDates(now, caller.Location), Timeline.ComputeCurrentDay
	if date != nil {
		dates = calendar.NewDayRange(date.Time)
		computeDay = func(timeline Timeline) api.AttendanceDay { return timeline.ComputeDay(date.Time) }
	}
	memberIDs := page.Map(members, func(member db.ListTeamMembersRow) uuid.UUID { return member.ID })
	timelines, err := LoadTimelines(ctx, queries, caller, memberIDs, dates, now)
	if err != nil {
		return nil, err
	}
	return page.Map(members, func(member db.ListTeamMembersRow) api.TeamAttendance {
		timeline := *timelines[member.ID]
		if !member.IsLocationVisible {
			timeline.removeCoordinates()
		}
		day := computeDay(timeline)
		return api.TeamAttendance{MemberID: member.ID, Name: member.Name, Presence: timeline.ComputePresence(day), Day: day}
	}), nil
}

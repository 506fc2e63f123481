package scheduling

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

// ListShifts is open to every member, for their own shifts and their team's.
func (s *Service) ListShifts(ctx context.Context, request api.ListShiftsRequestObject) (api.ListShiftsResponseObject, error) {
	caller, params := organisation.GetCaller(ctx), request.Params
	dates, err := calendar.NewRange(params.From.Time, params.To.Time)
	if err != nil {
		return nil, err
	}
	after, err := page.Parse(params.Cursor, params.Limit, calendar.AddDays(dates.From, -1))
	if err != nil {
		return nil, err
	}
	var rows []db.ShiftDetail
	switch {
	case params.MemberID != nil:
		rows, err = s.listMemberShiftsAfter(ctx, caller, *params.MemberID, dates, after.Key)
	case caller.IsAdmin():
		rows, err = s.database.ListOrganisationShifts(ctx, db.ListOrganisationShiftsParams{
			OrgID: caller.OrgID, FromDate: dates.From, ToDate: dates.To,
			AfterDate: after.Key, AfterMemberID: after.ID, RowLimit: after.RowLimit(),
		})
	default:
		rows, err = s.database.ListTeamShifts(ctx, db.ListTeamShiftsParams{
			OrgID: caller.OrgID, ScopeID: caller.ScopeID(), FromDate: dates.From, ToDate: dates.To,
			AfterDate: after.Key, AfterMemberID: after.ID, RowLimit: after.RowLimit(),
		})
	}
	if err != nil {
		return nil, err
	}
	rows, nextCursor := page.Cut(rows, after, func(row db.ShiftDetail) (time.Time, uuid.UUID) { return row.Date, row.MemberID })
	return api.ListShifts200JSONResponse{Items: page.Map(rows, toShift), NextCursor: nextCursor}, nil
}

// LoadShifts returns the shifts of memberIDs on dates, by member and then by date. It checks no permission.
func LoadShifts(ctx context.Context, queries *db.Queries, orgID uuid.UUID, memberIDs []uuid.UUID, dates calendar.Range) ([]api.Shift, error) {
	rows, err := queries.ListMemberShifts(ctx, db.ListMemberShiftsParams{
		OrgID: orgID, MemberIDs: memberIDs, FromDate: dates.From, ToDate: dates.To,
	})
	return page.Map(rows, toShift), err
}

// listMemberShiftsAfter needs no row limit, because a member has at most one shift on each of dates.
func (s *Service) listMemberShiftsAfter(
	ctx context.Context, caller organisation.Caller, memberID uuid.UUID, dates calendar.Range, afterDate time.Time,
) ([]db.ShiftDetail, error) {
	if err := organisation.RequireInScope(ctx, s.database.Queries, caller, memberID); err != nil {
		return nil, err
	}
	rows, err := s.database.ListMemberShifts(ctx, db.ListMemberShiftsParams{
		OrgID: caller.OrgID, MemberIDs: []uuid.UUID{memberID}, FromDate: dates.From, ToDate: dates.To,
	})
	return slices.DeleteFunc(rows, func(row db.ShiftDetail) bool { return !row.Date.After(afterDate) }), err
}

func toShift(row db.ShiftDetail) api.Shift {
	return api.Shift{
		ID: row.ID, MemberID: row.MemberID, Date: api.Date{Time: row.Date}, TemplateID: row.TemplateID, Name: row.Name,
		StartsAt: row.StartsAt, EndsAt: row.EndsAt, SiteID: row.SiteID, SiteName: row.SiteName,
		LateGraceMin: row.LateGraceMin, EarlyGraceMin: row.EarlyGraceMin,
	}
}

// loadShiftsAndLeave returns the shifts of memberIDs on shiftDates, and their dates of approved leave in week.
func loadShiftsAndLeave(
	ctx context.Context, queries *db.Queries, orgID uuid.UUID, memberIDs []uuid.UUID, shiftDates, week calendar.Range,
) (shifts []api.Shift, leaveDates []db.ListApprovedLeaveDatesRow, err error) {
	err = postgres.RunPipelined(ctx, queries,
		func(queries *db.Queries) (err error) {
			shifts, err = LoadShifts(ctx, queries, orgID, memberIDs, shiftDates)
			return err
		},
		func(queries *db.Queries) (err error) {
			leaveDates, err = queries.ListApprovedLeaveDates(ctx, db.ListApprovedLeaveDatesParams{
				OrgID: orgID, MemberIDs: memberIDs, FromDate: week.From, ToDate: week.To,
			})
			return err
		},
	)
	return shifts, leaveDates, err
}

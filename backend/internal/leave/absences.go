package leave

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
)

// ListAbsences is open to every member, for their scope and for colleagues with the same manager.
func (s *Service) ListAbsences(ctx context.Context, request api.ListAbsencesRequestObject) (api.ListAbsencesResponseObject, error) {
	caller, params := organisation.GetCaller(ctx), request.Params
	dates, err := calendar.NewRange(params.From.Time, params.To.Time)
	if err != nil {
		return nil, err
	}
	after, err := page.Parse(params.Cursor, params.Limit, time.Time{})
	if err != nil {
		return nil, err
	}
	scopeID := caller.ScopeIDWith(api.PermissionHr)
	var rows []db.Absence
	if scopeID == caller.OrgID {
		rows, err = s.database.ListOrganisationAbsences(ctx, db.ListOrganisationAbsencesParams{
			OrgID: caller.OrgID, MaxDayCount: calendar.MaxRangeDays, FromDate: dates.From, ToDate: dates.To,
			AfterDate: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
		})
	} else {
		rows, err = s.database.ListTeamAbsences(ctx, db.ListTeamAbsencesParams{
			OrgID: caller.OrgID, ScopeID: scopeID, CallerID: caller.MemberID, FromDate: dates.From, ToDate: dates.To,
			AfterDate: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
		})
	}
	if err != nil {
		return nil, err
	}
	rows, nextCursor := page.Cut(rows, after, func(row db.Absence) (time.Time, uuid.UUID) { return row.StartDate, row.RequestID })
	items := page.Map(rows, func(row db.Absence) api.Absence { return toAbsence(row, scopeID) })
	return api.ListAbsences200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// toAbsence hides the type of leave, which can be medical, outside scopeID.
func toAbsence(row db.Absence, scopeID uuid.UUID) api.Absence {
	absence := api.Absence{
		MemberID: row.MemberID, MemberName: row.MemberName, IsPending: row.IsPending,
		StartDate: api.Date{Time: row.StartDate}, EndDate: api.Date{Time: row.EndDate},
	}
	if row.HalfDayPeriod != "" {
		absence.HalfDayPeriod = new(api.HalfDayPeriod(row.HalfDayPeriod))
	}
	if slices.Contains(row.ScopeIDs, scopeID) {
		absence.RequestID, absence.LeaveTypeName = &row.RequestID, &row.LeaveTypeName
	}
	return absence
}

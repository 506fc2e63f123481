package leave

import (
	"context"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/scheduling"
	"daymark/backend/internal/workflow"
)

const maxOthersAwayCount = 50

// addDetail adds what an approver needs to decide. A draft that names no known type gets nothing.
func (s *Service) addDetail(
	ctx context.Context, queries *db.Queries, caller organisation.Caller, request workflow.Request, detail *api.RequestDetail,
) error {
	leaveTypeID := request.Data.GetID(leaveTypeKey)
	if leaveTypeID == nil {
		return nil
	}
	row, err := queries.GetLeaveAccount(ctx, request.OrgID, request.MemberID, *leaveTypeID)
	if err != nil {
		return postgres.ReplaceNoRows(err, nil)
	}
	account, err := decodeAccount(row, caller.Location)
	if err != nil {
		return err
	}
	detail.Labels[leaveTypeID.String()] = row.Name
	detail.Leave, err = s.loadContext(ctx, queries, caller, request.MemberID, account, request.Dates)
	return err
}

// loadContext returns the balances, shifts and colleagues' absences on dates. With nil dates it returns this year's balance.
func (s *Service) loadContext(
	ctx context.Context, queries *db.Queries, caller organisation.Caller, memberID uuid.UUID, account account, dates *calendar.Range,
) (*api.LeaveContext, error) {
	if dates == nil {
		balances := []api.LeaveBalance{account.computeBalance(s.getCurrentYear(caller))}
		return &api.LeaveContext{Balances: balances, Shifts: []api.Shift{}, OthersAway: []api.Absence{}}, nil
	}
	shifts, err := scheduling.LoadShifts(ctx, queries, caller.OrgID, []uuid.UUID{memberID}, *dates)
	if err != nil {
		return nil, err
	}
	scopeID := caller.ScopeIDWith(api.PermissionHr)
	absences, err := queries.ListColleagueAbsences(ctx, db.ListColleagueAbsencesParams{
		OrgID: caller.OrgID, MemberID: memberID, ScopeID: scopeID, FromDate: dates.From, ToDate: dates.To, RowLimit: maxOthersAwayCount,
	})
	result := &api.LeaveContext{
		Shifts: shifts, OthersAway: page.Map(absences, func(row db.Absence) api.Absence { return toAbsence(row, scopeID) }),
	}
	for year := dates.From.Year(); year <= dates.To.Year(); year++ {
		result.Balances = append(result.Balances, account.computeBalance(year))
	}
	return result, err
}

package leave

import (
	"context"
	"math"
	"slices"
	"strings"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

var (
	errUnknownMember = apperror.NewInvalidField("member_id", "Choose a member of your organisation.")
	errUnknownType   = apperror.NewInvalidField("leave_type_id", unknownTypeMessage)
	errUnlimitedType = apperror.NewInvalidField("leave_type_id", "That leave type has no limit, so there is no balance to adjust.")
)

// GetLeaveBalances is for the member, their manager chain, hr and admins. An archived type shows in the years that used it.
func (s *Service) GetLeaveBalances(ctx context.Context, request api.GetLeaveBalancesRequestObject) (api.GetLeaveBalancesResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	memberID, year := optional.Get(request.Params.MemberID, caller.MemberID), optional.Get(request.Params.Year, s.getCurrentYear(caller))
	if err := organisation.RequireInScopeWith(ctx, s.database.Queries, caller, api.PermissionHr, memberID); err != nil {
		return nil, err
	}
	rows, err := s.database.ListLeaveAccounts(ctx, caller.OrgID, memberID)
	if err != nil {
		return nil, err
	}
	balances := []api.LeaveBalance{}
	for _, row := range rows {
		account, err := decodeAccount(row, caller.Location)
		if err != nil {
			return nil, err
		}
		if !row.Archived || slices.ContainsFunc(account.Totals, func(total yearTotal) bool { return total.Year == year }) {
			balances = append(balances, account.computeBalance(year))
		}
	}
	return api.GetLeaveBalances200JSONResponse{Balances: balances}, nil
}

// ListLeaveEntries is for the member, their manager chain, hr and admins.
func (s *Service) ListLeaveEntries(ctx context.Context, request api.ListLeaveEntriesRequestObject) (api.ListLeaveEntriesResponseObject, error) {
	caller, params := organisation.GetCaller(ctx), request.Params
	memberID := optional.Get(params.MemberID, caller.MemberID)
	if err := organisation.RequireInScopeWith(ctx, s.database.Queries, caller, api.PermissionHr, memberID); err != nil {
		return nil, err
	}
	before, err := page.Parse(params.Cursor, params.Limit, math.MaxInt)
	if err != nil {
		return nil, err
	}
	rows, err := s.database.ListLeaveEntries(ctx, db.ListLeaveEntriesParams{
		OrgID: caller.OrgID, MemberID: memberID, LeaveTypeID: params.LeaveTypeID, Year: params.Year,
		BeforeSequenceNumber: before.Key, RowLimit: before.RowLimit(),
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := page.Cut(rows, before, func(row db.ListLeaveEntriesRow) (int, uuid.UUID) {
		return row.LeaveEntry.SequenceNumber, row.LeaveEntry.ID
	})
	items := page.Map(rows, func(row db.ListLeaveEntriesRow) api.LeaveEntry { return toEntry(row.LeaveEntry, row.ActorName) })
	return api.ListLeaveEntries200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// CreateLeaveAdjustment is for hr and admins.
func (s *Service) CreateLeaveAdjustment(ctx context.Context, request api.CreateLeaveAdjustmentRequestObject) (api.CreateLeaveAdjustmentResponseObject, error) {
	caller, err := organisation.RequirePermission(ctx, api.PermissionHr)
	if err != nil {
		return nil, err
	}
	id := optional.GetID(request.Body.ID)
	row, insertErr := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (db.LeaveEntry, error) {
		return s.insertAdjustment(ctx, tx, caller, id, *request.Body)
	})
	if insertErr != nil {
		// A stored row outranks insertErr, because a repeated request must succeed.
		if row, err = s.database.GetLeaveAdjustment(ctx, caller.OrgID, id); err != nil {
			if postgres.IsViolation(insertErr, "leave_entries_pkey") {
				return nil, apperror.ErrIDConflict
			}
			return nil, postgres.ReplaceNoRows(err, insertErr)
		}
	}
	if row.CreatedBy != caller.MemberID {
		return nil, apperror.ErrIDConflict
	}
	return api.CreateLeaveAdjustment201JSONResponse(toEntry(row, caller.Name)), nil
}

func (s *Service) insertAdjustment(
	ctx context.Context, tx *postgres.Tx, caller organisation.Caller, id uuid.UUID, input api.LeaveAdjustmentInput,
) (db.LeaveEntry, error) {
	if _, err := tx.LockLeaveMember(ctx, caller.OrgID, input.MemberID); err != nil {
		return db.LeaveEntry{}, postgres.ReplaceNoRows(err, errUnknownMember)
	}
	row, err := tx.GetLeaveAccount(ctx, caller.OrgID, input.MemberID, input.LeaveTypeID)
	if err != nil {
		return db.LeaveEntry{}, postgres.ReplaceNoRows(err, errUnknownType)
	}
	account, err := decodeAccount(row, caller.Location)
	if err != nil {
		return db.LeaveEntry{}, err
	}
	if err := checkAdjustment(account, input); err != nil {
		return db.LeaveEntry{}, err
	}
	entry, err := tx.InsertLeaveAdjustment(ctx, db.InsertLeaveAdjustmentParams{
		OrgID: caller.OrgID, MemberID: input.MemberID, ID: id, LeaveTypeID: input.LeaveTypeID, Year: input.Year, Days: input.Days,
		Note: new(strings.TrimSpace(input.Note)), CreatedBy: caller.MemberID, At: s.now(),
	})
	if err != nil {
		return entry, err
	}
	return entry, s.auditAdjustment(ctx, tx, caller, account, entry)
}

func checkAdjustment(account account, input api.LeaveAdjustmentInput) error {
	if !isHalfDayMultiple(input.Days) {
		return apperror.NewInvalidField("days", halfDaysMessage)
	}
	if account.findPolicy(input.Year).AllowanceDays == nil {
		return errUnlimitedType
	}
	if message := account.describeOverdraft([]yearTotal{{Year: input.Year, AdjustedDays: input.Days}}); message != "" {
		return apperror.NewInvalidField("days", message)
	}
	return nil
}

func toEntry(row db.LeaveEntry, actorName string) api.LeaveEntry {
	entry := api.LeaveEntry{ID: row.ID, Type: row.Type, Days: row.Days, RequestID: row.RequestID, Note: row.Note, ActorName: actorName, At: row.At}
	if row.RequestID != nil {
		entry.StartDate, entry.EndDate = &api.Date{Time: *row.StartDate}, &api.Date{Time: *row.EndDate}
	}
	return entry
}

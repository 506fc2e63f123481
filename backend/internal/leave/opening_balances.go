package leave

import (
	"context"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/postgres"
)

// OpeningBalance is an imported balance of the default leave type.
type OpeningBalance struct {
	Days float64
	// PreviousDays is the value of an earlier import, or nil.
	PreviousDays *float64
}

// ApplyOpeningBalances adjusts this year's balances. A first value becomes the remaining days, and a later one corrects
// them by its difference from the previous one. It returns a message for the user by refused member; tx must then roll back.
func ApplyOpeningBalances(
	ctx context.Context, tx *postgres.Tx, caller organisation.Caller, now time.Time, balancesByMember map[uuid.UUID]OpeningBalance,
) (map[uuid.UUID]string, error) {
	memberIDs := slices.Collect(maps.Keys(balancesByMember))
	if err := tx.LockOpeningBalanceMembers(ctx, caller.OrgID, memberIDs); err != nil {
		return nil, err
	}
	rows, err := tx.ListDefaultLeaveAccounts(ctx, caller.OrgID, memberIDs)
	if err != nil {
		return nil, err
	}
	params := db.InsertOpeningAdjustmentsParams{
		OrgID: caller.OrgID, Year: now.In(caller.Location).Year(), Note: new("Opening balance"), CreatedBy: caller.MemberID, At: now,
	}
	refusals := map[uuid.UUID]string{}
	for _, row := range rows {
		account, err := decodeAccount(row, caller.Location)
		if err != nil {
			return nil, err
		}
		remainingDays, balance := account.computeBalance(params.Year).RemainingDays, balancesByMember[row.MemberID]
		if remainingDays == nil {
			refusals[row.MemberID] = row.Name + " leave has no limit, so it has no balance. Leave this column empty."
			continue
		}
		days := balance.Days - optional.Get(balance.PreviousDays, *remainingDays)
		if message := account.describeOverdraft([]yearTotal{{Year: params.Year, AdjustedDays: days}}); message != "" {
			refusals[row.MemberID] = message
		} else if days != 0 {
			params.LeaveTypeID, params.MemberIDs, params.Days = row.LeaveTypeID, append(params.MemberIDs, row.MemberID), append(params.Days, days)
		}
	}
	return refusals, tx.InsertOpeningAdjustments(ctx, params)
}

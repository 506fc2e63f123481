package scheduling

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/scheduling/planner"
	"daymark/backend/internal/workflow"
)

// transfer is one shift of a swap and the member who takes it.
type transfer struct {
	shift      api.Shift
	receiverID uuid.UUID
	// releasedID is the shift that the receiver gives up in return, or uuid.Nil.
	releasedID uuid.UUID
	// shiftKey is the field that names shift, and conflictKey the field to change when the receiver cannot work it.
	shiftKey, conflictKey string
}

// swapProblem is a reason to refuse a swap.
type swapProblem struct{ key, message string }

func listTransfers(swap *api.SwapContext) []transfer {
	offered := transfer{shift: swap.Shift, receiverID: swap.Colleague.ID, shiftKey: shiftKey, conflictKey: colleagueKey}
	if swap.ColleagueShift == nil {
		return []transfer{offered}
	}
	offered.releasedID = swap.ColleagueShift.ID
	return []transfer{offered, {
		shift: *swap.ColleagueShift, receiverID: swap.Shift.MemberID, releasedID: swap.Shift.ID,
		shiftKey: colleagueShiftKey, conflictKey: colleagueShiftKey,
	}}
}

// readSwap resolves the ids in data and reports invalid ones. It returns nil without a valid shift and colleague.
func readSwap(ctx context.Context, queries *db.Queries, submitter organisation.Caller, data workflow.Values) (*api.SwapContext, error) {
	data.Require(shiftKey, colleagueKey)
	shift, err := readShift(ctx, queries, submitter.OrgID, submitter.MemberID, data, shiftKey, "Choose one of your own shifts.")
	if err != nil {
		return nil, err
	}
	colleague, err := readColleague(ctx, queries, submitter, data)
	if err != nil || shift == nil || colleague == nil {
		return nil, err
	}
	colleagueShift, err := readShift(ctx, queries, submitter.OrgID, colleague.ID, data, colleagueShiftKey, "Choose one of your colleague’s shifts.")
	return &api.SwapContext{Shift: *shift, Colleague: *colleague, ColleagueShift: colleagueShift}, err
}

// readShift reports message unless the value of key is empty or a shift of memberID.
func readShift(ctx context.Context, queries *db.Queries, orgID, memberID uuid.UUID, data workflow.Values, key, message string) (*api.Shift, error) {
	id := data.GetID(key)
	if id == nil {
		return nil, nil
	}
	row, err := queries.GetShift(ctx, orgID, *id)
	if err != nil || row.MemberID != memberID {
		data.AddError(key, message)
		return nil, postgres.ReplaceNoRows(err, nil)
	}
	return new(toShift(row)), nil
}

func readColleague(ctx context.Context, queries *db.Queries, submitter organisation.Caller, data workflow.Values) (*api.MemberRef, error) {
	id := data.GetID(colleagueKey)
	if id == nil {
		return nil, nil
	}
	member, err := queries.GetMember(ctx, submitter.OrgID, submitter.MemberID)
	if err != nil {
		return nil, err
	}
	colleague, err := queries.GetMember(ctx, submitter.OrgID, *id)
	if err != nil || !canSwapWith(submitter, member.ManagerID, colleague) {
		data.AddError(colleagueKey, "Choose a colleague from your team.")
		return nil, postgres.ReplaceNoRows(err, nil)
	}
	return &api.MemberRef{ID: colleague.ID, Name: colleague.Name}, nil
}

// canSwapWith limits swaps to the submitter's grid and their manager's team, because a preview reveals leave and shifts.
func canSwapWith(submitter organisation.Caller, managerID *uuid.UUID, colleague db.Member) bool {
	switch {
	case !colleague.Active || colleague.ID == submitter.MemberID:
		return false
	case slices.Contains(colleague.ScopeIDs, submitter.ScopeIDWith(api.PermissionHr)):
		return true
	case managerID == nil:
		return colleague.ManagerID == nil
	default:
		return slices.Contains(colleague.ScopeIDs, *managerID)
	}
}

// checkSwap returns the reasons to refuse swap at now, and sets its warnings.
func checkSwap(ctx context.Context, queries *db.Queries, caller organisation.Caller, swap *api.SwapContext, now time.Time) ([]swapProblem, error) {
	var problems []swapProblem
	for _, transfer := range listTransfers(swap) {
		if !transfer.shift.StartsAt.After(now) {
			problems = append(problems, swapProblem{transfer.shiftKey, "That shift has already started."})
		}
	}
	transferProblems, err := checkTransfers(ctx, queries, caller, swap)
	return append(problems, transferProblems...), err
}

// checkTransfers returns why a receiver cannot work their new shift, and sets the swap's warnings.
// A seventh shift is only a warning, as it is for a manager's own edit.
func checkTransfers(ctx context.Context, queries *db.Queries, caller organisation.Caller, swap *api.SwapContext) ([]swapProblem, error) {
	minRest, err := loadMinRest(ctx, queries, caller.OrgID)
	if err != nil {
		return nil, err
	}
	var problems []swapProblem
	var allConflicts []planner.Conflicts
	for _, transfer := range listTransfers(swap) {
		receiver, err := queries.GetMember(ctx, caller.OrgID, transfer.receiverID)
		if err != nil {
			return nil, err
		}
		week := GetWeek(transfer.shift.Date.Time)
		members, err := loadPlannerMembers(ctx, queries, caller, []uuid.UUID{receiver.ID}, week, transfer.releasedID)
		if err != nil {
			return nil, err
		}
		conflicts := members[0].FindConflicts(toPlannerShift(transfer.shift, week, caller.Location), minRest)
		allConflicts = append(allConflicts, conflicts)
		if message := describeProblem(receiver, conflicts, transfer.shift, minRest); message != "" {
			problems = append(problems, swapProblem{transfer.conflictKey, message})
		}
	}
	swap.Warnings = listWarnings(allConflicts...)
	return problems, nil
}

// describeProblem returns "" when receiver can work shift.
func describeProblem(receiver db.Member, conflicts planner.Conflicts, shift api.Shift, minRest time.Duration) string {
	date := shift.Date.Format(dateLayout)
	switch {
	case !receiver.Active:
		return receiver.Name + " is no longer an active member."
	case conflicts.IsOnLeave:
		return fmt.Sprintf("%s is on leave on %s.", receiver.Name, date)
	case conflicts.IsAlreadyScheduled:
		return fmt.Sprintf("%s already has a shift on %s.", receiver.Name, date)
	case conflicts.HasShortRest:
		return fmt.Sprintf("%s needs %.0f hours’ rest before and after the shift on %s.", receiver.Name, minRest.Hours(), date)
	default:
		return ""
	}
}

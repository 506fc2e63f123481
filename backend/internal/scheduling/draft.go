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
	"daymark/backend/internal/scheduling/planner"
)

// draft is a batch that is being planned, with the stored state that the plan depends on.
type draft struct {
	caller    organisation.Caller
	week      calendar.Range
	now       time.Time
	minRest   time.Duration
	grace     db.LockShiftGraceRow
	templates []db.ListActiveShiftTemplatesRow
	// members, memberIDs and plannerMembers share their indexes.
	members        []db.ListSchedulableMembersRow
	memberIDs      []uuid.UUID
	plannerMembers []planner.Member
	batch          api.ScheduleBatch
}

// loadDraft requires the lock on the schedule.
func loadDraft(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, week calendar.Range, input batchInput, now time.Time) (*draft, error) {
	d := &draft{caller: caller, week: week, now: now, batch: newBatch(input.id)}
	var err error
	if d.members, err = listChosenMembers(ctx, tx, caller, input.memberIDs); err != nil {
		return nil, err
	}
	d.memberIDs = page.Map(d.members, func(member db.ListSchedulableMembersRow) uuid.UUID { return member.ID })
	if d.plannerMembers, err = loadPlannerMembers(ctx, tx.Queries, caller, d.memberIDs, week); err != nil {
		return nil, err
	}
	if d.minRest, err = loadMinRest(ctx, tx.Queries, caller.OrgID); err != nil {
		return nil, err
	}
	if d.grace, err = tx.LockShiftGrace(ctx, caller.OrgID); err != nil {
		return nil, err
	}
	d.templates, err = tx.ListActiveShiftTemplates(ctx, caller.OrgID)
	return d, err
}

// listChosenMembers returns the active members of chosenIDs by name, or all that the caller may schedule if it is nil.
func listChosenMembers(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, chosenIDs *[]uuid.UUID) ([]db.ListSchedulableMembersRow, error) {
	members, err := tx.ListSchedulableMembers(ctx, caller.OrgID, caller.ScopeID())
	if err != nil || chosenIDs == nil {
		return members, err
	}
	unmatchedIDs := indexIDs(*chosenIDs)
	members = slices.DeleteFunc(members, func(member db.ListSchedulableMembersRow) bool {
		_, isChosen := unmatchedIDs[member.ID]
		delete(unmatchedIDs, member.ID)
		return !isChosen
	})
	// An unmatched member who is in scope has been deactivated, and is skipped.
	for _, id := range *chosenIDs {
		if _, isUnmatched := unmatchedIDs[id]; isUnmatched {
			if err := organisation.RequireInScope(ctx, tx.Queries, caller, id); err != nil {
				return nil, err
			}
		}
	}
	return members, nil
}

// isClosed reports whether shift is of the current week and has started, so that adding it would make its member late or absent.
// A week that has ended stays open, because filling one is deliberate.
func (d *draft) isClosed(shift api.Shift) bool {
	_, isCurrentWeek := d.week.FindIndex(calendar.GetDate(d.now, d.caller.Location))
	return isCurrentWeek && !shift.StartsAt.After(d.now)
}

// addShift gives shift to a member. Calls are in order of memberIndex.
func (d *draft) addShift(memberIndex int, shift api.Shift) {
	member := d.members[memberIndex]
	// The id is derived, so a preview and its application agree on it.
	shift.ID = uuid.NewSHA1(d.batch.ID, shift.Date.AppendFormat(member.ID[:], time.DateOnly))
	shift.MemberID, shift.LateGraceMin, shift.EarlyGraceMin = member.ID, d.grace.LateGraceMin, d.grace.EarlyGraceMin
	appendShift(&d.batch, shift, member.Name)
}

func (d *draft) addUnfilledPosition(shift api.Shift, reason api.UnfilledReason, message string) {
	d.batch.UnfilledPositions = append(d.batch.UnfilledPositions, api.UnfilledPosition{
		Date: shift.Date, TemplateID: shift.TemplateID, TemplateName: shift.Name, Reason: reason, Message: message,
	})
}

func (d *draft) findTemplateIndex(id uuid.UUID) int {
	return slices.IndexFunc(d.templates, func(row db.ListActiveShiftTemplatesRow) bool { return row.ShiftTemplate.ID == id })
}

func newBatch(id uuid.UUID) api.ScheduleBatch {
	return api.ScheduleBatch{ID: id, Shifts: []api.Shift{}, Members: []api.MemberRef{}, UnfilledPositions: []api.UnfilledPosition{}}
}

// appendShift requires that a member's shifts are appended consecutively.
func appendShift(batch *api.ScheduleBatch, shift api.Shift, memberName string) {
	if memberCount := len(batch.Members); memberCount == 0 || batch.Members[memberCount-1].ID != shift.MemberID {
		batch.Members = append(batch.Members, api.MemberRef{ID: shift.MemberID, Name: memberName})
	}
	batch.Shifts = append(batch.Shifts, shift)
}

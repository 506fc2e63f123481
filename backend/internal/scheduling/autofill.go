package scheduling

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/scheduling/planner"
)

// maxWeeklyPositions bounds the response, which lists each open position.
const maxWeeklyPositions = 70_000

var (
	errNoTemplates      = apperror.NewInvalidField("template_ids", "Add a shift template first.")
	errRemovedTemplate  = apperror.NewInvalidField("template_ids", "One of those shift templates has been removed. Choose again.")
	errTooManyPositions = apperror.NewInvalidField("template_ids", "Auto-fill handles up to 70,000 positions at a time. Choose fewer shifts.")
)

var unfilledReasons = map[planner.Reason]struct {
	code    api.UnfilledReason
	message string
}{
	planner.ReasonWeeklyLimit:      {api.UnfilledReasonWeeklyLimitReached, "Weekly limit reached"},
	planner.ReasonShortRest:        {api.UnfilledReasonShortRest, "Too little rest between shifts"},
	planner.ReasonOnLeave:          {api.UnfilledReasonOnLeave, "People are on leave"},
	planner.ReasonAlreadyScheduled: {api.UnfilledReasonAlreadyScheduled, "Everyone already has a shift that day"},
	planner.ReasonNoMembers:        {api.UnfilledReasonNoMembers, "Nobody to schedule"},
}

// AutofillSchedule is for managers, for their team and themselves, and for admins.
func (s *Service) AutofillSchedule(ctx context.Context, request api.AutofillScheduleRequestObject) (api.AutofillScheduleResponseObject, error) {
	body := request.Body
	input := batchInput{id: optional.GetID(body.ID), weekStart: body.WeekStart, memberIDs: body.MemberIds, isDryRun: optional.Get(body.DryRun, false)}
	batch, err := s.runBatch(ctx, input, func(tx *postgres.Tx, d *draft) error {
		if err := d.chooseTemplates(body.TemplateIds); err != nil {
			return err
		}
		staffedCounts, err := countStaffedShifts(ctx, tx.Queries, d.caller.OrgID, d.week, shiftFilter{})
		if err != nil {
			return err
		}
		return d.autofill(staffedCounts)
	})
	return api.AutofillSchedule200JSONResponse(batch), err
}

// chooseTemplates narrows the draft's templates to chosenIDs, unless it is nil.
func (d *draft) chooseTemplates(chosenIDs *[]uuid.UUID) error {
	if chosenIDs != nil {
		d.templates = slices.DeleteFunc(d.templates, func(row db.ListActiveShiftTemplatesRow) bool {
			return !slices.Contains(*chosenIDs, row.ShiftTemplate.ID)
		})
		if len(d.templates) < len(*chosenIDs) {
			return errRemovedTemplate
		}
	}
	if len(d.templates) == 0 {
		return errNoTemplates
	}
	return nil
}

// autofill fills to headcount if any of the draft's templates has one, and by round-robin otherwise.
func (d *draft) autofill(staffedCounts map[slotKey]int) error {
	slots, slotShifts := d.buildSlots(staffedCounts)
	week := planner.Week{Members: d.plannerMembers, Slots: slots, MinRest: d.minRest}
	positionCount := 0
	for _, slot := range slots {
		positionCount += slot.RequiredCount
	}

	var assignments []planner.Assignment
	var shortages []planner.Shortage
	switch {
	case positionCount > maxWeeklyPositions:
		return errTooManyPositions
	case positionCount > 0:
		assignments, shortages = planner.FillHeadcount(week)
	default:
		assignments = planner.FillRoundRobin(week)
	}

	for _, assignment := range assignments {
		d.addShift(assignment.MemberIndex, slotShifts[assignment.SlotIndex])
	}
	for _, shortage := range shortages {
		reason := unfilledReasons[shortage.Reason]
		for range shortage.OpenCount {
			d.addUnfilledPosition(slotShifts[shortage.SlotIndex], reason.code, reason.message)
		}
	}
	return nil
}

// buildSlots returns the week's slots and, at the same indexes, the shift that each one gives.
func (d *draft) buildSlots(staffedCounts map[slotKey]int) (slots []planner.Slot, slotShifts []api.Shift) {
	for day := range planner.DayCount {
		for _, template := range d.templates {
			shift := buildShift(template, calendar.AddDays(d.week.From, day), d.caller.Location)
			slotShifts = append(slotShifts, shift)
			slots = append(slots, planner.Slot{
				Shift:         toPlannerShift(shift, d.week, d.caller.Location),
				IsClosed:      d.isClosed(shift),
				RequiredCount: template.ShiftTemplate.RequiredHeadcount[day], StaffedCount: staffedCounts[slotKey{day, shift.TemplateID}],
			})
		}
	}
	return slots, slotShifts
}

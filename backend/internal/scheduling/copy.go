package scheduling

import (
	"context"

	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/scheduling/planner"
)

// CopyPreviousWeek has the permissions of AutofillSchedule.
func (s *Service) CopyPreviousWeek(ctx context.Context, request api.CopyPreviousWeekRequestObject) (api.CopyPreviousWeekResponseObject, error) {
	body := request.Body
	input := batchInput{id: optional.GetID(body.ID), weekStart: body.WeekStart, memberIDs: body.MemberIds, isDryRun: optional.Get(body.DryRun, false)}
	batch, err := s.runBatch(ctx, input, func(tx *postgres.Tx, d *draft) error {
		sources, err := LoadShifts(ctx, tx.Queries, d.caller.OrgID, d.memberIDs, GetWeek(calendar.AddDays(d.week.From, -1)))
		if err != nil {
			return err
		}
		sourcesByMember, indexesByID := make([][]api.Shift, len(d.members)), indexIDs(d.memberIDs)
		for _, source := range sources {
			memberIndex := indexesByID[source.MemberID]
			sourcesByMember[memberIndex] = append(sourcesByMember[memberIndex], source)
		}
		for memberIndex, memberSources := range sourcesByMember {
			for _, source := range memberSources {
				d.copyShift(memberIndex, source)
			}
		}
		return nil
	})
	return api.CopyPreviousWeek200JSONResponse(batch), err
}

// copyShift assigns the template of source a week later, or reports the rule that prevents it.
// It skips an archived template, a cell that has a shift, and a closed shift.
func (d *draft) copyShift(memberIndex int, source api.Shift) {
	templateIndex := d.findTemplateIndex(source.TemplateID)
	if templateIndex < 0 {
		return
	}
	member, name := &d.plannerMembers[memberIndex], d.members[memberIndex].Name
	shift := buildShift(d.templates[templateIndex], calendar.AddDays(source.Date.Time, planner.DayCount), d.caller.Location)
	candidate := toPlannerShift(shift, d.week, d.caller.Location)
	switch conflicts := member.FindConflicts(candidate, d.minRest); {
	case conflicts.IsAlreadyScheduled, d.isClosed(shift):
		return
	case conflicts.IsOnLeave:
		d.addUnfilledPosition(shift, api.UnfilledReasonOnLeave, name+" is on leave")
	case conflicts.IsAtWeeklyLimit:
		d.addUnfilledPosition(shift, api.UnfilledReasonWeeklyLimitReached, name+" has reached the weekly limit")
	case conflicts.HasShortRest:
		d.addUnfilledPosition(shift, api.UnfilledReasonShortRest, name+" would have too little rest")
	default:
		member.Shifts = append(member.Shifts, candidate)
		d.addShift(memberIndex, shift)
	}
}

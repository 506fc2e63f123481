package scheduling

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/notifications"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/postgres"
)

// debounceDuration is how long a member's shifts must stay unchanged before they are told, so quick edits share one notification.
const debounceDuration = time.Minute

// recordChanges must run before cells are written: it stores their current shifts for SendScheduleChanges to compare.
// Nobody is told about their own edit, or about a date before yesterday, whose shift has ended.
func (s *Service) recordChanges(ctx context.Context, tx *postgres.Tx, actor organisation.Caller, cells ...cell) error {
	s.publishChange(tx, actor.OrgID)
	now := s.now()
	yesterday := calendar.AddDays(calendar.GetDate(now, actor.Location), -1)
	memberIDs, dates := splitCells(slices.DeleteFunc(slices.Clone(cells), func(changed cell) bool {
		return changed.memberID == actor.MemberID || changed.date.Before(yesterday)
	}))
	if len(memberIDs) == 0 {
		return nil
	}
	return tx.RecordScheduleChanges(ctx, db.RecordScheduleChangesParams{OrgID: actor.OrgID, MemberIDs: memberIDs, Dates: dates, ChangedAt: now})
}

// publishChange reaches the whole organisation, because any shift can change anyone's coverage.
func (s *Service) publishChange(tx *postgres.Tx, orgID uuid.UUID) {
	s.hub.PublishToOrganisation(tx, orgID, api.LiveEvent{Topic: api.LiveTopicSchedule})
}

// SendScheduleChanges sends each member one notification with the net change to their shifts.
func (s *Service) SendScheduleChanges(ctx context.Context) error {
	changedUntil := s.now().Add(-debounceDuration)
	organisations, err := s.database.ListOrganisationsWithScheduleChanges(ctx, changedUntil)
	for _, org := range organisations {
		err = errors.Join(err, s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
			return s.sendOrganisationChanges(ctx, tx, org.ID, org.Timezone, changedUntil)
		}))
	}
	return err
}

func (s *Service) sendOrganisationChanges(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, timezone string, changedUntil time.Time) error {
	location, err := organisation.LoadLocation(timezone)
	if err != nil {
		return err
	}
	changes, err := takeChanges(ctx, tx, orgID, changedUntil)
	if err != nil {
		return err
	}
	changesByMember := map[uuid.UUID][]shiftChange{}
	for changed, change := range changes {
		if change.isNoteworthy(s.now()) {
			changesByMember[changed.memberID] = append(changesByMember[changed.memberID], change)
		}
	}
	messages := make(map[uuid.UUID]notifications.Message, len(changesByMember))
	for memberID, memberChanges := range changesByMember {
		messages[memberID] = summariseChanges(memberChanges, location)
	}
	return s.notifier.NotifyEach(ctx, tx, orgID, messages)
}

// takeChanges deletes the recorded changes that are due, and returns each cell's shift before and after them.
func takeChanges(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, changedUntil time.Time) (map[cell]shiftChange, error) {
	rows, err := tx.TakeScheduleChanges(ctx, orgID, changedUntil)
	if err != nil {
		return nil, err
	}
	changes := map[cell]shiftChange{}
	var cells []cell
	for _, row := range rows {
		var previousShifts map[string]*api.Shift
		if err := json.Unmarshal(row.PreviousShifts, &previousShifts); err != nil {
			return nil, fmt.Errorf("decode previous_shifts of member %s: %w", row.MemberID, err)
		}
		for dateText, previous := range previousShifts {
			date, err := time.Parse(time.DateOnly, dateText)
			if err != nil {
				return nil, fmt.Errorf("parse a key of previous_shifts of member %s: %w", row.MemberID, err)
			}
			cells = append(cells, cell{row.MemberID, date})
			changes[cell{row.MemberID, date}] = shiftChange{date: date, before: previous}
		}
	}
	memberIDs, dates := splitCells(cells)
	shifts, err := tx.ListCellShifts(ctx, memberIDs, dates, orgID)
	for _, shift := range shifts {
		key := cell{shift.MemberID, shift.Date}
		changes[key] = shiftChange{date: shift.Date, before: changes[key].before, after: new(toShift(shift))}
	}
	return changes, err
}

package attendance

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/calendar"
)

// annotations are the facts about dates that come from neither shifts nor clock records.
type annotations struct {
	Holidays []api.Holiday
	Leave    []approvedLeave
	Overtime []approvedOvertime
}

type approvedLeave struct {
	api.DayLeave
	MemberID uuid.UUID `json:"member_id"`
	Date     api.Date
}

type approvedOvertime struct {
	MemberID uuid.UUID `json:"member_id"`
	Date     api.Date
	Minutes  int
}

// replacedRecord is an original that a correction of workDate has replaced.
type replacedRecord struct {
	api.ClockRecord
	workDate time.Time
}

func (l *timelineLoader) loadAnnotations(ctx context.Context, queries *db.Queries) error {
	encoded, err := queries.GetDayAnnotations(ctx, db.GetDayAnnotationsParams{
		OrgID: l.orgID, MemberIDs: l.memberIDs, FromDate: l.dates.From, ToDate: l.dates.To,
	})
	if err != nil {
		return err
	}
	var stored annotations
	if err := json.Unmarshal(encoded, &stored); err != nil {
		return fmt.Errorf("decode annotations column: %w", err)
	}
	for _, timeline := range l.timelines {
		timeline.annotations.Holidays = stored.Holidays
	}
	for _, leave := range stored.Leave {
		own := &l.timelines[leave.MemberID].annotations
		own.Leave = append(own.Leave, leave)
	}
	for _, overtime := range stored.Overtime {
		own := &l.timelines[overtime.MemberID].annotations
		own.Overtime = append(own.Overtime, overtime)
	}
	return nil
}

// annotateDays adds holidays, leave, overtime and replaced records to days, which has one element for each date of dates.
func (t Timeline) annotateDays(days []api.AttendanceDay, dates calendar.Range) {
	for _, holiday := range t.annotations.Holidays {
		if index, ok := dates.FindIndex(holiday.Date.Time); ok {
			days[index].HolidayName = &holiday.Name
			addFlags(&days[index], api.AttendanceFlagHoliday)
		}
	}
	for _, leave := range t.annotations.Leave {
		if index, ok := dates.FindIndex(leave.Date.Time); ok {
			days[index].Leave = appendOptional(days[index].Leave, leave.DayLeave)
		}
	}
	for _, overtime := range t.annotations.Overtime {
		if index, ok := dates.FindIndex(overtime.Date.Time); ok {
			days[index].OvertimeMin = &overtime.Minutes
		}
	}
	for _, replaced := range t.replacedRecords {
		if index, ok := dates.FindIndex(replaced.workDate); ok {
			days[index].ReplacedRecords = appendOptional(days[index].ReplacedRecords, replaced.ClockRecord)
		}
	}
}

func appendOptional[Item any](list *[]Item, item Item) *[]Item {
	if list == nil {
		return &[]Item{item}
	}
	return new(append(*list, item))
}

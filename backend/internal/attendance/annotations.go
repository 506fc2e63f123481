package attendance

import (
	"context"
	"time"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/calendar"
)

// annotation is a fact about a date that comes from neither shifts nor clock records.
type annotation = db.ListDayAnnotationsRow

// The values of annotation.Kind.
const (
	holidayKind  = "holiday"
	leaveKind    = "leave"
	overtimeKind = "overtime"
)

// replacedRecord is an original that a correction of workDate has replaced.
type replacedRecord struct {
	api.ClockRecord
	workDate time.Time
}

func (l *timelineLoader) loadAnnotations(ctx context.Context, queries *db.Queries) error {
	rows, err := queries.ListDayAnnotations(ctx, db.ListDayAnnotationsParams{
		OrgID: l.orgID, MemberIDs: l.memberIDs, FromDate: l.dates.From, ToDate: l.dates.To,
	})
	var holidays []annotation
	for _, row := range rows {
		if row.Kind == holidayKind {
			holidays = append(holidays, row)
		} else {
			timeline := l.timelines[row.MemberID]
			timeline.annotations = append(timeline.annotations, row)
		}
	}
	for _, timeline := range l.timelines {
		timeline.holidays = holidays
	}
	return err
}

// annotateDays adds holidays, leave, overtime and replaced records to days, which has one element for each date of dates.
func (t Timeline) annotateDays(days []api.AttendanceDay, dates calendar.Range) {
	for _, holiday := range t.holidays {
		if index, ok := dates.FindIndex(holiday.Date); ok {
			days[index].HolidayName = &holiday.Name
			addFlags(&days[index], api.AttendanceFlagHoliday)
		}
	}
	for _, row := range t.annotations {
		switch index, ok := dates.FindIndex(row.Date); {
		case ok && row.Kind == leaveKind:
			days[index].Leave = appendOptional(days[index].Leave, toDayLeave(row))
		case ok && row.Kind == overtimeKind:
			days[index].OvertimeMin = &row.OvertimeMin
		}
	}
	for _, replaced := range t.replacedRecords {
		if index, ok := dates.FindIndex(replaced.workDate); ok {
			days[index].ReplacedRecords = appendOptional(days[index].ReplacedRecords, replaced.ClockRecord)
		}
	}
}

func toDayLeave(row annotation) api.DayLeave {
	leave := api.DayLeave{RequestID: row.RequestID, LeaveTypeID: row.LeaveTypeID, LeaveTypeName: row.Name, DayCount: row.ChargedDays}
	if row.FirstPeriod == row.LastPeriod {
		leave.HalfDayPeriod = &row.FirstPeriod
	}
	return leave
}

func appendOptional[Item any](list *[]Item, item Item) *[]Item {
	if list == nil {
		return &[]Item{item}
	}
	return new(append(*list, item))
}

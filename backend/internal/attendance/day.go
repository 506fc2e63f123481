package attendance

import (
	"slices"
	"time"

	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/calendar"
)

// Timeline is everything that one member's attendance is derived from.
type Timeline struct {
	Location *time.Location
	Now      time.Time
	// Shifts are in date order.
	Shifts []api.DayShift
	// Records are in the order of compareRecords, without the replaced ones.
	Records []api.ClockRecord

	replacedRecords []replacedRecord
	holidays        []annotation
	// annotations are the member's leave and overtime.
	annotations []annotation
}

// ComputeDays returns one day for each date of dates. It is the only source of day status and worked time.
func (t Timeline) ComputeDays(dates calendar.Range) []api.AttendanceDay {
	days := make([]api.AttendanceDay, dates.CountDays())
	for index := range days {
		days[index] = api.AttendanceDay{
			Date:    api.Date{Time: calendar.AddDays(dates.From, index)},
			Flags:   []api.AttendanceFlag{},
			Records: []api.ClockRecord{},
		}
	}
	for shiftIndex, shift := range t.Shifts {
		if index, ok := dates.FindIndex(shift.Date.Time); ok {
			days[index].Shift = &t.Shifts[shiftIndex]
		}
	}
	t.annotateDays(days, dates)

	workedDurations := make([]time.Duration, len(days))
	for remaining := t.Records; len(remaining) > 0; {
		group := remaining[:1]
		if len(remaining) > 1 && isPair(remaining[0], remaining[1]) {
			group = remaining[:2]
		}
		remaining = remaining[len(group):]

		if index, ok := dates.FindIndex(findWorkDate(group[0], t.Shifts, t.Location)); ok {
			t.addRecords(&days[index], group)
			workedDurations[index] += group[len(group)-1].At.Sub(group[0].At)
		}
	}

	for index := range days {
		day := &days[index]
		day.WorkedMin = int(workedDurations[index] / time.Minute)
		day.LateMin, day.EarlyMin = countLateMinutes(day), countEarlyMinutes(day)
		day.Status = computeStatus(day, t.Now)
		addLeaveFlags(day)
	}
	return days
}

// ComputeDay returns the day of one work date.
func (t Timeline) ComputeDay(date time.Time) api.AttendanceDay {
	return t.ComputeDays(calendar.NewDayRange(date))[0]
}

// ComputeCurrentDay returns the day of the clock-in that is on duty, or else the day that a clock-in made now belongs to.
func (t Timeline) ComputeCurrentDay() api.AttendanceDay {
	clockIn := api.ClockRecord{Type: api.ClockTypeIn, At: t.Now}
	if last := t.FindLastRecord(); last != nil && t.isOnDuty(*last) {
		clockIn = *last
	}
	return t.ComputeDay(findWorkDate(clockIn, t.Shifts, t.Location))
}

// FindLastRecord returns the latest record if it is at most 24 hours old, or nil.
func (t Timeline) FindLastRecord() *api.ClockRecord {
	if len(t.Records) == 0 {
		return nil
	}
	last := &t.Records[len(t.Records)-1]
	if t.Now.Sub(last.At) > maxPairDuration {
		return nil
	}
	return last
}

// removeCoordinates prepares the timeline for a caller who may not see the member's location.
func (t Timeline) removeCoordinates() {
	remove := func(record *api.ClockRecord) { record.Lat, record.Lng, record.AccuracyM = nil, nil, nil }
	for index := range t.Records {
		remove(&t.Records[index])
	}
	for index := range t.replacedRecords {
		remove(&t.replacedRecords[index].ClockRecord)
	}
}

// isOnDuty reports whether record is a recent clock-in that no record follows.
func (t Timeline) isOnDuty(record api.ClockRecord) bool {
	isLast := record.ID == t.Records[len(t.Records)-1].ID
	return isLast && record.Type == api.ClockTypeIn && t.Now.Sub(record.At) <= MaxDutyDuration
}

// addRecords adds a pair or one unpaired record to day, with its flags.
func (t Timeline) addRecords(day *api.AttendanceDay, group []api.ClockRecord) {
	day.Records = append(day.Records, group...)
	for _, record := range group {
		addFlags(day, record.Flags...)
	}
	switch first := group[0]; {
	case first.Type == api.ClockTypeOut:
		addFlags(day, api.AttendanceFlagMissingClockIn)
	case len(group) == 1 && !t.isOnDuty(first):
		addFlags(day, api.AttendanceFlagMissingClockOut)
	}
}

func addFlags(day *api.AttendanceDay, flags ...api.AttendanceFlag) {
	for _, flag := range flags {
		if !slices.Contains(day.Flags, flag) {
			day.Flags = append(day.Flags, flag)
		}
	}
}

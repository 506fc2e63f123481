package attendance

import (
	"cmp"
	"slices"
	"sort"
	"time"

	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/calendar"
)

const (
	// MaxDutyDuration is how long an open clock-in counts as on duty. After it the clock-out is presumed missing.
	MaxDutyDuration = 16 * time.Hour
	// maxPairDuration is how long an open clock-in can still pair with a clock-out.
	maxPairDuration = 24 * time.Hour
	// shiftMargin extends a shift's window before its start for a clock-in, and past its end for a clock-out.
	shiftMargin = 4 * time.Hour
)

// compareRecords orders records by time, a clock-out before a clock-in at the same instant.
func compareRecords(a, b api.ClockRecord) int {
	if order := a.At.Compare(b.At); order != 0 {
		return order
	}
	return cmp.Or(cmp.Compare(b.Type, a.Type), slices.Compare(a.ID[:], b.ID[:]))
}

// isPair reports whether two consecutive records are a clock-in and its clock-out.
// Only consecutive records pair, so pairs never overlap and no minute counts twice.
func isPair(first, second api.ClockRecord) bool {
	return first.Type == api.ClockTypeIn && second.Type == api.ClockTypeOut && second.At.Sub(first.At) <= maxPairDuration
}

// findWorkDate returns the work date of a clock-in or of an unpaired clock-out: the date of the
// nearest shift whose window contains it, or else its calendar date. shifts are in date order.
func findWorkDate(record api.ClockRecord, shifts []api.DayShift, location *time.Location) time.Time {
	workDate := calendar.GetDate(record.At, location)
	nearestDistance := time.Duration(-1)
	for _, shift := range selectNearbyShifts(shifts, workDate) {
		windowStart, windowEnd, target := shift.StartsAt.Add(-shiftMargin), shift.EndsAt, shift.StartsAt
		if record.Type == api.ClockTypeOut {
			windowStart, windowEnd, target = shift.StartsAt, shift.EndsAt.Add(shiftMargin), shift.EndsAt
		}
		if record.At.Before(windowStart) || record.At.After(windowEnd) {
			continue
		}
		if distance := record.At.Sub(target).Abs(); nearestDistance < 0 || distance < nearestDistance {
			workDate, nearestDistance = shift.Date.Time, distance
		}
	}
	return workDate
}

// selectNearbyShifts returns the shifts that are at most shiftMarginDays from date. shifts are in date order.
func selectNearbyShifts(shifts []api.DayShift, date time.Time) []api.DayShift {
	findIndex := func(dayCount int) int {
		target := calendar.AddDays(date, dayCount)
		return sort.Search(len(shifts), func(index int) bool { return !shifts[index].Date.Before(target) })
	}
	return shifts[findIndex(-shiftMarginDays):findIndex(shiftMarginDays+1)]
}

// adjacentRecords are the stored records on either side of a new one, in the order of compareRecords.
type adjacentRecords struct {
	Previous *api.ClockRecord
	// Following holds at most two records.
	Following []api.ClockRecord
}

// findOpenClockIn returns the clock-in that is open at instant, or nil.
func (a adjacentRecords) findOpenClockIn(instant time.Time) *api.ClockRecord {
	if a.Previous == nil || a.Previous.Type != api.ClockTypeIn || instant.Sub(a.Previous.At) > maxPairDuration {
		return nil
	}
	return a.Previous
}

// isAlreadyClockedIn reports whether clockIn is adjacent to an open clock-in of the same work date.
func isAlreadyClockedIn(clockIn api.ClockRecord, adjacent adjacentRecords, shifts []api.DayShift, location *time.Location) bool {
	workDate := findWorkDate(clockIn, shifts, location)
	if open := adjacent.findOpenClockIn(clockIn.At); open != nil && findWorkDate(*open, shifts, location).Equal(workDate) {
		return true
	}

	following := adjacent.Following
	if len(following) == 0 || following[0].Type != api.ClockTypeIn {
		return false
	}
	isClosed := len(following) > 1 && isPair(following[0], following[1])
	return !isClosed && findWorkDate(following[0], shifts, location).Equal(workDate)
}

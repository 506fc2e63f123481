// Package planner decides which member works which shift of one week.
// It reads no database, clock or random source, so equal input gives equal output.
package planner

import "time"

const (
	// DayCount is the number of days in a week. Day 0 is Monday.
	DayCount = 7
	// MaxWeeklyShifts is the number of shifts that a member may have in one week.
	MaxWeeklyShifts = 6

	firstWeekendDay = 5
)

// Shift is a period of work.
type Shift struct {
	// Day is the day on which the shift starts. It is outside 0..6 for a shift of an adjacent week.
	Day int
	// StartsAt and EndsAt are Unix times in seconds.
	StartsAt, EndsAt int64
	IsNight          bool
}

// Member is someone who can be given shifts.
type Member struct {
	// Shifts are already stored and never change. They include those near the week's boundaries.
	Shifts    []Shift
	IsOnLeave [DayCount]bool
}

// Slot is one template on one day.
type Slot struct {
	Shift
	// RequiredCount is the slot's headcount, and StaffedCount the part of it that stored shifts fill.
	RequiredCount, StaffedCount int
	// IsClosed keeps the slot from taking a member and from having open positions.
	IsClosed bool
}

// Week is the input of the planner.
type Week struct {
	Members []Member
	// Slots has one entry for each day and template, ordered by day and then by start time.
	Slots   []Slot
	MinRest time.Duration
}

// Assignment is a new shift. Its fields index Week.Members and Week.Slots.
type Assignment struct {
	MemberIndex, SlotIndex int
}

// Conflicts are the rules that one more shift would break. The zero value means none.
type Conflicts struct {
	IsOnLeave, IsAlreadyScheduled, IsAtWeeklyLimit, HasShortRest bool
}

// FindConflicts returns the rules that adding candidate to the member's shifts would break.
func (m Member) FindConflicts(candidate Shift, minRest time.Duration) Conflicts {
	conflicts := Conflicts{IsOnLeave: m.IsOnLeave[candidate.Day]}
	weeklyCount := 0
	for _, shift := range m.Shifts {
		if shift.isInWeek() {
			weeklyCount++
		}
		if shift.Day == candidate.Day {
			conflicts.IsAlreadyScheduled = true
		} else if !hasRestBetween(shift, candidate, minRest) {
			conflicts.HasShortRest = true
		}
	}
	conflicts.IsAtWeeklyLimit = weeklyCount >= MaxWeeklyShifts
	return conflicts
}

func (s Shift) isInWeek() bool {
	return s.Day >= 0 && s.Day < DayCount
}

func hasRestBetween(a, b Shift, minRest time.Duration) bool {
	restSeconds := int64(minRest / time.Second)
	return a.EndsAt+restSeconds <= b.StartsAt || b.EndsAt+restSeconds <= a.StartsAt
}

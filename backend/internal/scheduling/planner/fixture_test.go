package planner

import (
	"cmp"
	"math/rand/v2"
	"slices"
	"time"
)

const hourSeconds = 3600

// template is a shift's start hour and length.
type template struct{ startHour, hourCount int }

var (
	earlyTemplate = template{6, 8}
	dayTemplate   = template{9, 9}
	lateTemplate  = template{14, 8}
	nightTemplate = template{22, 8}
	allTemplates  = []template{earlyTemplate, {7, 24}, dayTemplate, lateTemplate, {18, 4}, {20, 12}, nightTemplate}
)

func (t template) buildShift(day int) Shift {
	startsAt := int64(day*24+t.startHour) * hourSeconds
	return Shift{Day: day, StartsAt: startsAt, EndsAt: startsAt + int64(t.hourCount)*hourSeconds, IsNight: t.startHour+t.hourCount > 24}
}

// buildWeek returns an empty week in which each of templates needs requiredCount members a day.
func buildWeek(memberCount, requiredCount int, templates ...template) Week {
	week := Week{Members: make([]Member, memberCount), MinRest: 11 * time.Hour}
	for day := range DayCount {
		for _, template := range templates {
			week.Slots = append(week.Slots, Slot{Shift: template.buildShift(day), RequiredCount: requiredCount})
		}
	}
	return week
}

// drawWeek returns a random week with leave, and with stored shifts in it and in the adjacent weeks.
func drawWeek(seed uint64, maxMemberCount, maxTemplateCount int) Week {
	random := rand.New(rand.NewPCG(seed, 0))
	var templates []template
	for _, index := range random.Perm(len(allTemplates))[:1+random.IntN(maxTemplateCount)] {
		templates = append(templates, allTemplates[index])
	}
	slices.SortFunc(templates, func(a, b template) int { return cmp.Compare(a.startHour, b.startHour) })
	week := buildWeek(1+random.IntN(maxMemberCount), 0, templates...)
	week.MinRest = []time.Duration{0, 11, 11, 11, 16, 24}[random.IntN(6)] * time.Hour
	for slotIndex := range week.Slots {
		week.Slots[slotIndex].RequiredCount = random.IntN(2 + 2*len(week.Members)/len(templates))
	}
	for memberIndex := range week.Members {
		member := &week.Members[memberIndex]
		for day := -2; day < DayCount+2; day++ {
			templateIndex := random.IntN(len(templates))
			shift := templates[templateIndex].buildShift(day)
			if !shift.isInWeek() && random.IntN(2) == 0 {
				member.Shifts = append(member.Shifts, shift)
			} else if shift.isInWeek() && random.IntN(10) == 0 {
				member.Shifts = append(member.Shifts, shift)
				week.Slots[day*len(templates)+templateIndex].StaffedCount++
			} else if shift.isInWeek() {
				member.IsOnLeave[day] = random.IntN(10) == 0
			}
		}
	}
	return week
}

// storeAssignments returns week as it is once assignments are stored.
func storeAssignments(week Week, assignments []Assignment) Week {
	week.Members, week.Slots = slices.Clone(week.Members), slices.Clone(week.Slots)
	for _, assignment := range assignments {
		member, slot := &week.Members[assignment.MemberIndex], &week.Slots[assignment.SlotIndex]
		member.Shifts = append(slices.Clone(member.Shifts), slot.Shift)
		slot.StaffedCount++
	}
	return week
}

// findBrokenRule states the rules without the planner's code. It returns "" if member can add candidate.
func findBrokenRule(member Member, candidate Shift, minRest time.Duration) string {
	weeklyCount, hasShortRest := 0, false
	if member.IsOnLeave[candidate.Day] {
		return "leave"
	}
	for _, shift := range member.Shifts {
		if shift.Day == candidate.Day {
			return "overwrite"
		}
		if shift.Day >= 0 && shift.Day <= 6 {
			weeklyCount++
		}
		gapSeconds := max(shift.StartsAt, candidate.StartsAt) - min(shift.EndsAt, candidate.EndsAt)
		hasShortRest = hasShortRest || float64(gapSeconds) < minRest.Seconds()
	}
	switch {
	case weeklyCount >= 6:
		return "limit"
	case hasShortRest:
		return "rest"
	default:
		return ""
	}
}

// countWeeklyShifts returns, for each member, the stored shifts of the week for which matches is true.
func countWeeklyShifts(week Week, matches func(Shift) bool) []int {
	counts := make([]int, len(week.Members))
	for memberIndex, member := range week.Members {
		for _, shift := range member.Shifts {
			if shift.isInWeek() && matches(shift) {
				counts[memberIndex]++
			}
		}
	}
	return counts
}

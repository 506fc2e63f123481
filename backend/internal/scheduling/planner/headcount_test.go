package planner

import (
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestWeeklyLimitLeavesOnePositionOpenOnTwoDays(t *testing.T) {
	assignments, shortages := FillHeadcount(buildWeek(2, 2, dayTemplate))

	require.Len(t, assignments, 12)
	require.Len(t, shortages, 2)
	for _, shortage := range shortages {
		require.Equal(t, Shortage{SlotIndex: shortage.SlotIndex, OpenCount: 1, Reason: ReasonWeeklyLimit}, shortage)
	}
}

func TestShortageWithoutMembersSaysSo(t *testing.T) {
	_, shortages := FillHeadcount(buildWeek(0, 1, dayTemplate))

	require.Equal(t, Shortage{OpenCount: 1, Reason: ReasonNoMembers}, shortages[0])
}

func TestHeadcountSharesShiftsNightsAndWeekendsEvenly(t *testing.T) {
	for _, size := range []struct{ memberCount, requiredCount int }{{5, 1}, {7, 1}, {9, 2}, {20, 4}, {100, 20}, {1000, 200}} {
		week := buildWeek(size.memberCount, size.requiredCount, earlyTemplate, lateTemplate, nightTemplate)
		assignments, shortages := FillHeadcount(week)

		require.Empty(t, shortages)
		for name, matches := range map[string]func(Shift) bool{
			"shifts":   func(Shift) bool { return true },
			"nights":   func(shift Shift) bool { return shift.IsNight },
			"weekends": func(shift Shift) bool { return shift.Day >= 5 },
		} {
			counts := countWeeklyShifts(storeAssignments(week, assignments), matches)
			require.LessOrEqual(t, slices.Max(counts)-slices.Min(counts), 1, "%s of %d members: %v", name, size.memberCount, counts)
		}
	}
}

func TestRoundRobinGivesSixShiftsAndSpreadsTheDaysOff(t *testing.T) {
	week := buildWeek(7, 0, dayTemplate)

	for _, slot := range storeAssignments(week, FillRoundRobin(week)).Slots {
		require.Equal(t, 6, slot.StaffedCount)
	}
}

func TestRoundRobinRotatesTheTemplates(t *testing.T) {
	week := buildWeek(1, 0, earlyTemplate, dayTemplate)

	var templateIndexes []int
	for _, assignment := range FillRoundRobin(week) {
		templateIndexes = append(templateIndexes, assignment.SlotIndex%2)
	}

	require.Equal(t, []int{0, 1, 0, 1, 0, 1}, templateIndexes)
}

// BenchmarkFillHeadcount plans three shifts a day for 1,000 members, who have leave and a shift on the Sunday before.
func BenchmarkFillHeadcount(b *testing.B) {
	templates := []template{earlyTemplate, lateTemplate, nightTemplate}
	for _, demand := range []struct {
		name          string
		requiredCount int
	}{{"loose", 150}, {"tight", 275}, {"excessive", 400}} {
		week, random := buildWeek(1000, demand.requiredCount, templates...), rand.New(rand.NewPCG(1, 0))
		for memberIndex := range week.Members {
			member := &week.Members[memberIndex]
			member.Shifts = []Shift{templates[random.IntN(len(templates))].buildShift(-1)}
			for day := range DayCount {
				member.IsOnLeave[day] = random.IntN(20) == 0
			}
		}
		b.Run(demand.name, func(b *testing.B) {
			var assignments []Assignment
			for b.Loop() {
				assignments, _ = FillHeadcount(week)
			}
			b.ReportMetric(float64(len(assignments)), "filled")
			b.ReportMetric(float64(demand.requiredCount*len(week.Slots)), "positions")
		})
	}
}

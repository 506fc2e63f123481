package planner

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestHeadcountFillsAsManyAsAnExhaustiveSearch(t *testing.T) {
	for seed := range uint64(400) {
		week := drawWeek(seed, 3, 3)
		if seed%4 == 0 {
			week = drawWeek(seed, 4, 2)
		}

		assignments, _ := FillHeadcount(week)

		require.Len(t, assignments, searchExhaustively(week), "seed %d", seed)
	}
}

func TestExactSearchFinishesOnSmallWeeks(t *testing.T) {
	for seed := range uint64(1000) {
		p := newPlan(drawWeek(seed, 5, 3))
		p.fillGreedily()
		p.fillByReassigning()

		require.True(t, p.fillByExactSearch(), "seed %d", seed)
	}
}

// exhaustiveState is everything that the days from day on depend on.
type exhaustiveState struct {
	day     int
	members [4]struct {
		plannedCount int
		recentEndsAt int64 // 0 once the rest after the last planned shift is over
	}
}

// searchExhaustively tries every slot, and none, for every member on every day, and returns the most positions filled.
// It prunes nothing and shares no code with the planner. It only caches the result for each state between two days.
func searchExhaustively(week Week) int {
	members, slots, cache := slices.Clone(week.Members), slices.Clone(week.Slots), map[exhaustiveState]int{}
	var fillFrom func(day, memberIndex int) int
	fillDay := func(day int) int {
		if day == DayCount {
			return 0
		}
		state := exhaustiveState{day: day}
		for memberIndex, member := range members {
			planned := member.Shifts[len(week.Members[memberIndex].Shifts):]
			state.members[memberIndex].plannedCount = len(planned)
			for _, shift := range planned {
				if shift.EndsAt+int64(week.MinRest.Seconds()) > int64(day*24*hourSeconds) {
					state.members[memberIndex].recentEndsAt = shift.EndsAt
				}
			}
		}
		if _, isCached := cache[state]; !isCached {
			cache[state] = fillFrom(day, 0)
		}
		return cache[state]
	}
	fillFrom = func(day, memberIndex int) int {
		if memberIndex == len(members) {
			return fillDay(day + 1)
		}
		bestCount, member := fillFrom(day, memberIndex+1), members[memberIndex]
		for slotIndex, slot := range slots {
			if slot.Day == day && slot.StaffedCount < slot.RequiredCount && findBrokenRule(member, slot.Shift, week.MinRest) == "" {
				members[memberIndex].Shifts = append(member.Shifts, slot.Shift)
				slots[slotIndex].StaffedCount++
				bestCount = max(bestCount, 1+fillFrom(day, memberIndex+1))
				members[memberIndex], slots[slotIndex] = member, slot
			}
		}
		return bestCount
	}
	return fillDay(0)
}

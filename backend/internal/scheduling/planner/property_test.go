package planner

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

const seedCount = 150

var fillersByName = map[string]func(Week) []Assignment{
	"round-robin": FillRoundRobin,
	"headcount": func(week Week) []Assignment {
		assignments, _ := FillHeadcount(week)
		return assignments
	},
}

// drawMixedWeek alternates between weeks that the exact search handles and larger ones.
func drawMixedWeek(seed uint64) Week {
	return drawWeek(seed, []int{5, 60}[seed%2], 4)
}

type filledWeek struct {
	name        string
	seed        uint64
	week        Week
	assignments []Assignment
}

func TestRandomWeeks(t *testing.T) {
	var results []filledWeek
	for name, fill := range fillersByName {
		for seed := range uint64(seedCount) {
			week := drawMixedWeek(seed)
			results = append(results, filledWeek{name, seed, week, fill(week)})
		}
	}

	for title, rule := range map[string]string{
		"never overwrite": "overwrite", "never pass six shifts": "limit", "never assign on leave": "leave", "never break the rest rule": "rest",
	} {
		t.Run(title, func(t *testing.T) {
			for _, result := range results {
				require.NotContains(t, listBrokenRules(result.week, result.assignments), rule, "%s, seed %d", result.name, result.seed)
			}
		})
	}
	t.Run("gain nothing from a second run", func(t *testing.T) {
		for _, result := range results {
			require.Empty(t, fillersByName[result.name](storeAssignments(result.week, result.assignments)), "%s, seed %d", result.name, result.seed)
		}
	})
	t.Run("give the same plan again", func(t *testing.T) {
		for _, result := range results {
			require.Equal(t, result.assignments, fillersByName[result.name](result.week), "%s, seed %d", result.name, result.seed)
		}
	})
}

func listBrokenRules(week Week, assignments []Assignment) []string {
	var rules []string
	for _, assignment := range assignments {
		rules = append(rules, findBrokenRule(week.Members[assignment.MemberIndex], week.Slots[assignment.SlotIndex].Shift, week.MinRest))
		week = storeAssignments(week, []Assignment{assignment})
	}
	return rules
}

func TestAssignmentsAndShortagesAddUpToTheDemand(t *testing.T) {
	for seed := range uint64(seedCount) {
		week := drawMixedWeek(seed)
		assignments, shortages := FillHeadcount(week)

		slots := storeAssignments(week, assignments).Slots
		for _, shortage := range shortages {
			slots[shortage.SlotIndex].StaffedCount += shortage.OpenCount
		}
		for slotIndex, before := range week.Slots {
			require.Equal(t, max(before.RequiredCount, before.StaffedCount), slots[slotIndex].StaffedCount, "seed %d", seed)
		}
	}
}

func TestEachShortageHasATrueReason(t *testing.T) {
	rulesByReason := map[Reason]string{ReasonWeeklyLimit: "limit", ReasonShortRest: "rest", ReasonOnLeave: "leave", ReasonAlreadyScheduled: "overwrite"}
	for seed := range uint64(seedCount) {
		week := drawMixedWeek(seed)
		assignments, shortages := FillHeadcount(week)

		stored := storeAssignments(week, assignments)
		for _, shortage := range shortages {
			var rules []string
			for _, member := range stored.Members {
				rules = append(rules, findBrokenRule(member, week.Slots[shortage.SlotIndex].Shift, week.MinRest))
			}
			require.Contains(t, rules, rulesByReason[shortage.Reason], "seed %d", seed)
			if shortage.Reason == ReasonAlreadyScheduled {
				require.Equal(t, []string{"overwrite"}, slices.Compact(rules), "seed %d", seed)
			}
		}
	}
}

func TestClosedSlotsGetNoMemberAndNoShortage(t *testing.T) {
	for seed := range uint64(seedCount) {
		week := drawMixedWeek(seed)
		closedCount := int(seed) % len(week.Slots)
		for slotIndex := range closedCount {
			week.Slots[slotIndex].IsClosed = true
		}

		assignments, shortages := FillHeadcount(week)

		for _, assignment := range slices.Concat(assignments, FillRoundRobin(week)) {
			require.GreaterOrEqual(t, assignment.SlotIndex, closedCount, "seed %d", seed)
		}
		for _, shortage := range shortages {
			require.GreaterOrEqual(t, shortage.SlotIndex, closedCount, "seed %d", seed)
		}
	}
}

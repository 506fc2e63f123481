package planner

import (
	"cmp"
	"slices"
)

// Reason says why a slot has open positions.
type Reason int

// The first three are in order of precedence.
const (
	ReasonWeeklyLimit Reason = iota
	ReasonShortRest
	ReasonOnLeave
	ReasonAlreadyScheduled
	ReasonNoMembers
)

// Shortage is a slot whose headcount is not met.
type Shortage struct {
	SlotIndex, OpenCount int
	Reason               Reason
}

// FillHeadcount fills as many open positions as it can, and no others, and shares them evenly.
// No member can take a position of a returned Shortage, so a second run adds nothing.
func FillHeadcount(week Week) ([]Assignment, []Shortage) {
	p := newPlan(week)

	// These steps raise the number of filled positions.
	p.fillGreedily()
	p.fillByReassigning()
	p.fillByExactSearch()

	// These steps keep that number.
	p.spreadShortages()
	p.balanceLoads()

	// In a week too large for the exact search, the moves above can free a member for an open position.
	p.fillGreedily()
	return p.listAssignments(), p.listShortages()
}

// fillGreedily gives each slot, in time order, to the eligible members whose cost it raises least.
func (p *plan) fillGreedily() {
	type candidate struct{ memberIndex, addedCost int }
	for slotIndex, slot := range p.Slots {
		openCount := p.countOpen(slotIndex)
		if openCount == 0 {
			continue
		}
		var candidates []candidate
		for memberIndex := range p.rosters {
			if r := &p.rosters[memberIndex]; p.canAdd(r, slotIndex) {
				addedCost := r.load.add(getLoad(slot.Shift)).computeCost() - r.load.computeCost()
				candidates = append(candidates, candidate{memberIndex, addedCost})
			}
		}
		slices.SortFunc(candidates, func(a, b candidate) int {
			return cmp.Or(a.addedCost-b.addedCost, a.memberIndex-b.memberIndex)
		})
		for _, chosen := range candidates[:min(openCount, len(candidates))] {
			p.assign(chosen.memberIndex, slotIndex)
		}
	}
}

func (p *plan) listShortages() []Shortage {
	var shortages []Shortage
	for slotIndex := range p.Slots {
		if openCount := p.countOpen(slotIndex); openCount > 0 {
			shortages = append(shortages, Shortage{SlotIndex: slotIndex, OpenCount: openCount, Reason: p.findReason(slotIndex)})
		}
	}
	return shortages
}

// findReason returns what keeps most of the members who are not working that day from an open slot.
func (p *plan) findReason(slotIndex int) Reason {
	if len(p.Members) == 0 {
		return ReasonNoMembers
	}
	slot := p.Slots[slotIndex]
	memberCounts := make([]int, ReasonAlreadyScheduled)
	for memberIndex, member := range p.Members {
		r, stored := &p.rosters[memberIndex], member.FindConflicts(slot.Shift, p.MinRest)
		switch {
		case stored.IsOnLeave:
			memberCounts[ReasonOnLeave]++
		case stored.IsAlreadyScheduled || r.slotIndexes[slot.Day] != noSlot:
			continue
		case r.load.shiftCount >= MaxWeeklyShifts:
			memberCounts[ReasonWeeklyLimit]++
		default: // The member cannot take the slot, and only this rule is left.
			memberCounts[ReasonShortRest]++
		}
	}
	if highestCount := slices.Max(memberCounts); highestCount > 0 {
		return Reason(slices.Index(memberCounts, highestCount))
	}
	return ReasonAlreadyScheduled
}

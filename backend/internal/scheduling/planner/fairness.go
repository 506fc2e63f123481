package planner

const (
	// maxBalanceAttempts bounds balanceLoads. One attempt tries every exchange between two members.
	maxBalanceAttempts = 10_000
	// shiftCostWeight makes even shift counts outrank even nights and weekends.
	shiftCostWeight = 100
)

// load counts a member's shifts in the week.
type load struct {
	shiftCount, nightCount, weekendCount int
}

func getLoad(shift Shift) load {
	result := load{shiftCount: 1}
	if shift.IsNight {
		result.nightCount = 1
	}
	if shift.Day >= firstWeekendDay {
		result.weekendCount = 1
	}
	return result
}

func (l load) add(other load) load {
	return load{l.shiftCount + other.shiftCount, l.nightCount + other.nightCount, l.weekendCount + other.weekendCount}
}

func (l load) subtract(other load) load {
	return load{l.shiftCount - other.shiftCount, l.nightCount - other.nightCount, l.weekendCount - other.weekendCount}
}

// computeCost squares each count, so the total over all members is lowest when the counts are even.
func (l load) computeCost() int {
	return shiftCostWeight*l.shiftCount*l.shiftCount + l.nightCount*l.nightCount + l.weekendCount*l.weekendCount
}

// isEvenWith reports whether each count is within 1 of other's. No exchange can then lower the cost.
func (l load) isEvenWith(other load) bool {
	difference := l.subtract(other)
	return max(difference.shiftCount, difference.nightCount, difference.weekendCount) <= 1 &&
		min(difference.shiftCount, difference.nightCount, difference.weekendCount) >= -1
}

// balanceLoads exchanges planned shifts between pairs of members until no exchange lowers the cost.
func (p *plan) balanceLoads() {
	memberCount, attemptCount := len(p.rosters), 0
	for hasImproved := true; hasImproved; {
		hasImproved = false
		// Pairs are ordered by distance, so every member gets a share of the attempts.
		for distance := 1; distance <= memberCount/2; distance++ {
			for memberIndex := range memberCount {
				first, second := &p.rosters[memberIndex], &p.rosters[(memberIndex+distance)%memberCount]
				if first.load.isEvenWith(second.load) {
					continue
				}
				if attemptCount++; attemptCount > maxBalanceAttempts {
					return
				}
				hasImproved = p.balancePair(first, second) || hasImproved
			}
		}
	}
}

// balancePair tries each subset of the days, and exchanges the one that lowers the two members' cost most.
func (p *plan) balancePair(first, second *roster) (hasImproved bool) {
	originalFirst, originalSecond := *first, *second
	for dayMask, transferred := range p.listTransferredLoads(first, second) {
		cost := originalFirst.load.subtract(transferred).computeCost() + originalSecond.load.add(transferred).computeCost()
		if cost >= first.load.computeCost()+second.load.computeCost() {
			continue
		}
		newFirst, isFirstValid := p.takeDays(originalFirst, &originalSecond, dayMask)
		newSecond, isSecondValid := p.takeDays(originalSecond, &originalFirst, dayMask)
		if isFirstValid && isSecondValid {
			*first, *second, hasImproved = newFirst, newSecond, true
		}
	}
	return hasImproved
}

// listTransferredLoads returns, for each set of days as a bit mask, the load that exchanging them moves from first to second.
func (p *plan) listTransferredLoads(first, second *roster) (loads [1 << DayCount]load) {
	for day := range DayCount {
		dayLoad := p.getPlannedLoad(first, day).subtract(p.getPlannedLoad(second, day))
		for earlierDayMask := range 1 << day {
			loads[earlierDayMask|1<<day] = loads[earlierDayMask].add(dayLoad)
		}
	}
	return loads
}

func (p *plan) getPlannedLoad(r *roster, day int) load {
	if r.slotIndexes[day] == noSlot {
		return load{}
	}
	return getLoad(p.Slots[r.slotIndexes[day]].Shift)
}

// takeDays returns r with the planned shifts of source on the days in dayMask, and whether that breaks no rule.
func (p *plan) takeDays(r roster, source *roster, dayMask int) (roster, bool) {
	for day, slotIndex := range r.slotIndexes {
		if dayMask&(1<<day) != 0 && slotIndex != noSlot {
			r.remove(p.Slots[slotIndex].Shift)
		}
	}
	for day, slotIndex := range source.slotIndexes {
		if dayMask&(1<<day) == 0 || slotIndex == noSlot {
			continue
		}
		if !p.canAdd(&r, slotIndex) {
			return r, false
		}
		r.add(p.Slots[slotIndex].Shift, slotIndex)
	}
	return r, true
}

// spreadShortages moves members from better to worse staffed slots. Filling in time order would otherwise
// leave the end of the week empty once everyone has reached the weekly limit.
func (p *plan) spreadShortages() {
	for hasMoved := true; hasMoved; {
		hasMoved = false
		for memberIndex := range p.rosters {
			hasMoved = p.moveToShortage(memberIndex) || hasMoved
		}
	}
}

// moveToShortage moves at most one planned shift of the member, and reports whether it did.
func (p *plan) moveToShortage(memberIndex int) bool {
	for targetIndex, target := range p.Slots {
		if p.countOpen(targetIndex) == 0 {
			continue
		}
		for _, sourceIndex := range p.rosters[memberIndex].slotIndexes {
			if sourceIndex == noSlot {
				continue
			}
			// After the move, the source's staffed share must still be at least the target's, so moves cannot cycle.
			sourceShare := (p.staffedCounts[sourceIndex] - 1) * target.RequiredCount
			targetShare := (p.staffedCounts[targetIndex] + 1) * p.Slots[sourceIndex].RequiredCount
			if sourceShare >= targetShare && p.canReplace(p.rosters[memberIndex], sourceIndex, targetIndex) {
				p.unassign(memberIndex, sourceIndex)
				p.assign(memberIndex, targetIndex)
				return true
			}
		}
	}
	return false
}

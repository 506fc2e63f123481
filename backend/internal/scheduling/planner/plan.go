package planner

// noSlot marks a day without a planned shift.
const noSlot = -1

// roster is one member's share of a plan. It is a value, so a copy can be changed to try a move.
type roster struct {
	// isAllowed says, by slot index, whether the member's stored shifts and leave permit the slot. It never changes.
	isAllowed []bool
	// slotIndexes holds the planned slot of each day, or noSlot.
	slotIndexes [DayCount]int
	// load counts stored and planned shifts.
	load load
}

// plan is a valid set of assignments: a shift enters a roster only after canAdd has accepted it.
type plan struct {
	Week
	rosters []roster
	// staffedCounts holds, by slot index, the number of stored and planned shifts.
	staffedCounts []int
}

func newPlan(week Week) *plan {
	p := &plan{Week: week, rosters: make([]roster, len(week.Members)), staffedCounts: make([]int, len(week.Slots))}
	for slotIndex, slot := range week.Slots {
		p.staffedCounts[slotIndex] = slot.StaffedCount
	}
	for memberIndex, member := range week.Members {
		r := &p.rosters[memberIndex]
		r.isAllowed = make([]bool, len(week.Slots))
		for slotIndex, slot := range week.Slots {
			r.isAllowed[slotIndex] = !slot.IsClosed && member.FindConflicts(slot.Shift, week.MinRest) == Conflicts{}
		}
		for day := range DayCount {
			r.slotIndexes[day] = noSlot
		}
		for _, shift := range member.Shifts {
			if shift.isInWeek() {
				r.load = r.load.add(getLoad(shift))
			}
		}
	}
	return p
}

// canAdd reports whether r can take the slot without breaking a rule. It ignores the slot's headcount.
func (p *plan) canAdd(r *roster, slotIndex int) bool {
	if r.load.shiftCount >= MaxWeeklyShifts || !r.isAllowed[slotIndex] {
		return false
	}
	for _, plannedIndex := range r.slotIndexes {
		if plannedIndex != noSlot && !p.areCompatible(plannedIndex, slotIndex) {
			return false
		}
	}
	return true
}

// areCompatible reports whether one member can work both slots.
func (p *plan) areCompatible(firstIndex, secondIndex int) bool {
	first, second := p.Slots[firstIndex].Shift, p.Slots[secondIndex].Shift
	return first.Day != second.Day && hasRestBetween(first, second, p.MinRest)
}

// canReplace reports whether r can take the slot addedIndex after giving up the slot removedIndex.
func (p *plan) canReplace(r roster, removedIndex, addedIndex int) bool {
	r.remove(p.Slots[removedIndex].Shift)
	return p.canAdd(&r, addedIndex)
}

func (r *roster) add(shift Shift, slotIndex int) {
	r.slotIndexes[shift.Day], r.load = slotIndex, r.load.add(getLoad(shift))
}

func (r *roster) remove(shift Shift) {
	r.slotIndexes[shift.Day], r.load = noSlot, r.load.subtract(getLoad(shift))
}

func (p *plan) assign(memberIndex, slotIndex int) {
	p.rosters[memberIndex].add(p.Slots[slotIndex].Shift, slotIndex)
	p.staffedCounts[slotIndex]++
}

func (p *plan) unassign(memberIndex, slotIndex int) {
	p.rosters[memberIndex].remove(p.Slots[slotIndex].Shift)
	p.staffedCounts[slotIndex]--
}

// countOpen returns the number of open positions in a slot.
func (p *plan) countOpen(slotIndex int) int {
	if p.Slots[slotIndex].IsClosed {
		return 0
	}
	return max(0, p.Slots[slotIndex].RequiredCount-p.staffedCounts[slotIndex])
}

// listAssignments returns the planned shifts by member and then by day.
func (p *plan) listAssignments() []Assignment {
	var assignments []Assignment
	for memberIndex, r := range p.rosters {
		for _, slotIndex := range r.slotIndexes {
			if slotIndex != noSlot {
				assignments = append(assignments, Assignment{MemberIndex: memberIndex, SlotIndex: slotIndex})
			}
		}
	}
	return assignments
}

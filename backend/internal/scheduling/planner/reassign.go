package planner

// maxReassignSteps bounds fillByReassigning. One step considers one member for one slot.
const maxReassignSteps = 3_000_000

// vacancy is a node of the search: a slot that needs a member.
type vacancy struct {
	slotIndex int
	// parent is nil for an open position. Otherwise the slot is vacant because memberIndex leaves it for parent's slot.
	parent      *vacancy
	memberIndex int
}

// fillByReassigning fills open positions through augmenting paths, as in bipartite matching: one member moves
// to the open position, a second to the slot that the first left, and so on, until a member adds a shift.
func (p *plan) fillByReassigning() {
	remainingSteps := maxReassignSteps
	for {
		last, memberIndex := p.findAugmentingPath(&remainingSteps)
		if last == nil {
			return
		}
		p.assign(memberIndex, last.slotIndex)
		for node := last; node.parent != nil; node = node.parent {
			p.unassign(node.memberIndex, node.slotIndex)
			p.assign(node.memberIndex, node.parent.slotIndex)
		}
	}
}

// findAugmentingPath searches breadth first from every open slot. It returns the last vacancy of a path
// and the member who can add that slot, or nil.
func (p *plan) findAugmentingPath(remainingSteps *int) (last *vacancy, memberIndex int) {
	var queue []*vacancy
	isQueued := make([]bool, len(p.Slots))
	for slotIndex := range p.Slots {
		if p.countOpen(slotIndex) > 0 {
			queue, isQueued[slotIndex] = append(queue, &vacancy{slotIndex: slotIndex}), true
		}
	}
	for ; len(queue) > 0 && *remainingSteps > 0; queue = queue[1:] {
		node := queue[0]
		for memberIndex := range p.rosters {
			*remainingSteps--
			r := &p.rosters[memberIndex]
			// Each move is checked against the current roster, so a member may move only once in a path.
			if !r.isAllowed[node.slotIndex] || node.hasMoved(memberIndex) {
				continue
			}
			if p.canAdd(r, node.slotIndex) {
				return node, memberIndex
			}
			for _, plannedIndex := range r.slotIndexes {
				if plannedIndex != noSlot && !isQueued[plannedIndex] && p.canReplace(*r, plannedIndex, node.slotIndex) {
					queue = append(queue, &vacancy{slotIndex: plannedIndex, parent: node, memberIndex: memberIndex})
					isQueued[plannedIndex] = true
				}
			}
		}
	}
	return nil, 0
}

func (v *vacancy) hasMoved(memberIndex int) bool {
	for node := v; node.parent != nil; node = node.parent {
		if node.memberIndex == memberIndex {
			return true
		}
	}
	return false
}

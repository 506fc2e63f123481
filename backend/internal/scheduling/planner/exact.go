package planner

import (
	"cmp"
	"encoding/binary"
	"math/bits"
	"slices"
)

// The bounds of the exact search. Beyond the first two it does not run; at the third it keeps its best plan so far.
const (
	maxExactMembers = 12
	maxExactSlots   = 64 // the width of slotSet
	maxExactNodes   = 200_000
)

// slotSet has bit i set when it contains the slot with index i.
type slotSet uint64

// option is what one member can still be given.
type option struct {
	slots slotSet
	// capacity is the number of shifts that the member can still take.
	capacity int
}

// options is indexed by member. It is an array, so each branch of the search has its own copy.
type options [maxExactMembers]option

// exactSearch is a depth-first branch and bound. Each node takes the earliest slot that someone can work
// and one such member, and tries both answers to "does this member work this slot?".
type exactSearch struct {
	compatibleSlots []slotSet // by slot index: the slots that one member can work as well
	daySlots        [DayCount]slotSet
	openCounts      []int // by slot index
	path, bestPath  []Assignment
	// visitedCounts maps each subproblem that was searched to the most positions filled on the way to it.
	visitedCounts map[string]int
	nodeCount     int
}

// fillByExactSearch replaces the plan if another one fills more positions.
// It reports whether the search finished, which proves that no plan fills more.
func (p *plan) fillByExactSearch() (isOptimal bool) {
	if len(p.Members) > maxExactMembers || len(p.Slots) > maxExactSlots {
		return false
	}
	search, root := newExactSearch(newPlan(p.Week))
	initialPath := p.listAssignments()
	search.bestPath = initialPath
	search.visit(root)

	for _, assignment := range initialPath {
		p.unassign(assignment.MemberIndex, assignment.SlotIndex)
	}
	for _, assignment := range search.bestPath {
		p.assign(assignment.MemberIndex, assignment.SlotIndex)
	}
	return search.nodeCount < maxExactNodes
}

// newExactSearch returns the search and its root node for a plan without assignments.
func newExactSearch(empty *plan) (*exactSearch, options) {
	slotCount := len(empty.Slots)
	search := &exactSearch{
		compatibleSlots: make([]slotSet, slotCount), openCounts: make([]int, slotCount), visitedCounts: map[string]int{},
	}
	var root options
	for slotIndex, slot := range empty.Slots {
		search.daySlots[slot.Day] |= 1 << slotIndex
		search.openCounts[slotIndex] = empty.countOpen(slotIndex)
		for otherIndex := range slotCount {
			if empty.areCompatible(slotIndex, otherIndex) {
				search.compatibleSlots[slotIndex] |= 1 << otherIndex
			}
		}
		for memberIndex, r := range empty.rosters {
			if r.isAllowed[slotIndex] && search.openCounts[slotIndex] > 0 {
				root[memberIndex].slots |= 1 << slotIndex
				root[memberIndex].capacity = MaxWeeklyShifts - r.load.shiftCount
			}
		}
	}
	return search, root
}

func (s *exactSearch) visit(node options) {
	if s.nodeCount >= maxExactNodes {
		return
	}
	s.nodeCount++
	if len(s.path) > len(s.bestPath) {
		s.bestPath = slices.Clone(s.path)
	}
	s.normalise(&node)
	if len(s.path)+s.computeUpperBound(&node) <= len(s.bestPath) {
		return
	}
	choice := chooseBranch(&node)
	if !s.markVisited(node, choice.SlotIndex) {
		return
	}
	s.visitWith(node, choice)
	s.visitWithout(node, choice)
}

func (s *exactSearch) visitWith(node options, choice Assignment) {
	node[choice.MemberIndex].slots &= s.compatibleSlots[choice.SlotIndex]
	node[choice.MemberIndex].capacity--
	s.openCounts[choice.SlotIndex]--
	if s.openCounts[choice.SlotIndex] == 0 {
		for memberIndex := range node {
			node[memberIndex].slots &^= 1 << choice.SlotIndex
		}
	}
	s.path = append(s.path, choice)
	s.visit(node)
	s.path = s.path[:len(s.path)-1]
	s.openCounts[choice.SlotIndex]++
}

// visitWithout also withholds the slot from members with an equal option: visitWith has covered them, by symmetry.
func (s *exactSearch) visitWithout(node options, choice Assignment) {
	excluded := node[choice.MemberIndex]
	for memberIndex := range node {
		if node[memberIndex] == excluded {
			node[memberIndex].slots &^= 1 << choice.SlotIndex
		}
	}
	s.visit(node)
}

// normalise lowers each capacity to the number of days that the member can work, so that equal subproblems look equal.
func (s *exactSearch) normalise(node *options) {
	for memberIndex, current := range node {
		dayCount := 0
		for _, daySlots := range s.daySlots {
			if current.slots&daySlots != 0 {
				dayCount++
			}
		}
		if node[memberIndex].capacity = min(current.capacity, dayCount); node[memberIndex].capacity == 0 {
			node[memberIndex].slots = 0
		}
	}
}

// computeUpperBound returns a number of further positions that no descendant of node exceeds.
// Those are limited by the members' capacities, and on each day by the available members and the open positions.
func (s *exactSearch) computeUpperBound(node *options) int {
	memberBound, dayBound := 0, 0
	for _, current := range node {
		memberBound += current.capacity
	}
	for _, daySlots := range s.daySlots {
		positionCount := 0
		for remaining := daySlots; remaining != 0; remaining &= remaining - 1 {
			slotIndex := remaining.getFirstIndex()
			positionCount += min(s.openCounts[slotIndex], node.countMembers(1<<slotIndex))
		}
		dayBound += min(positionCount, node.countMembers(daySlots))
	}
	return min(memberBound, dayBound)
}

// chooseBranch returns the earliest slot that someone can work, with the member of highest capacity for it.
func chooseBranch(node *options) Assignment {
	var allSlots slotSet
	for _, current := range node {
		allSlots |= current.slots
	}
	choice, highestCapacity := Assignment{SlotIndex: allSlots.getFirstIndex()}, 0
	for memberIndex, current := range node {
		if current.slots&(1<<choice.SlotIndex) != 0 && current.capacity > highestCapacity {
			choice.MemberIndex, highestCapacity = memberIndex, current.capacity
		}
	}
	return choice
}

// markVisited reports whether the search reaches this subproblem with more filled positions than ever before.
// Slots after slotIndex are untouched, so the open count of slotIndex and the options, in any order, identify it.
func (s *exactSearch) markVisited(node options, slotIndex int) bool {
	slices.SortFunc(node[:], func(a, b option) int { return cmp.Or(cmp.Compare(a.slots, b.slots), a.capacity-b.capacity) })
	key := binary.AppendUvarint(nil, uint64(s.openCounts[slotIndex]))
	for _, current := range node {
		key = append(binary.AppendUvarint(key, uint64(current.slots)), byte(current.capacity))
	}
	if filledCount, isVisited := s.visitedCounts[string(key)]; isVisited && filledCount >= len(s.path) {
		return false
	}
	s.visitedCounts[string(key)] = len(s.path)
	return true
}

// countMembers returns the number of members who can work any of slots.
func (o *options) countMembers(slots slotSet) int {
	memberCount := 0
	for _, current := range o {
		if current.slots&slots != 0 {
			memberCount++
		}
	}
	return memberCount
}

func (s slotSet) getFirstIndex() int {
	return bits.TrailingZeros64(uint64(s))
}

package planner

// FillRoundRobin gives each member shifts until they have MaxWeeklyShifts or no eligible empty day.
// Each shift uses the next template in the rotation that leaves the minimum rest.
func FillRoundRobin(week Week) []Assignment {
	p := newPlan(week)
	templateCount := len(week.Slots) / DayCount
	nextTemplateIndex := 0
	fillDay := func(memberIndex, day int) {
		for offset := range templateCount {
			templateIndex := (nextTemplateIndex + offset) % templateCount
			if slotIndex := day*templateCount + templateIndex; p.canAdd(&p.rosters[memberIndex], slotIndex) {
				p.assign(memberIndex, slotIndex)
				nextTemplateIndex = templateIndex + 1
				return
			}
		}
	}

	for day := range DayCount {
		for memberIndex := range week.Members {
			if day != getPreferredDayOff(memberIndex) {
				fillDay(memberIndex, day)
			}
		}
	}
	// A member who could not work one of the other days is still below the limit.
	for memberIndex := range week.Members {
		fillDay(memberIndex, getPreferredDayOff(memberIndex))
	}
	return p.listAssignments()
}

// getPreferredDayOff spreads the days off over the week, from Sunday backwards.
func getPreferredDayOff(memberIndex int) int {
	return DayCount - 1 - memberIndex%DayCount
}

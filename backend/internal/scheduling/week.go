package scheduling

import (
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/scheduling/planner"
)

var errInvalidWeekStart = apperror.NewInvalidField("week_start", "Choose a Monday.")

// cell is one member's date in the grid.
type cell struct {
	memberID uuid.UUID
	date     time.Time
}

func splitCells(cells []cell) (memberIDs []uuid.UUID, dates []time.Time) {
	for _, current := range cells {
		memberIDs, dates = append(memberIDs, current.memberID), append(dates, current.date)
	}
	return memberIDs, dates
}

// parseWeek returns the week that starts on weekStart, or a 422.
func parseWeek(weekStart api.Date) (calendar.Range, error) {
	if weekStart.Weekday() != time.Monday || !calendar.IsSupportedDate(weekStart.Time) {
		return calendar.Range{}, errInvalidWeekStart
	}
	return GetWeek(weekStart.Time), nil
}

// GetWeek returns the week, Monday to Sunday, that contains date.
func GetWeek(date time.Time) calendar.Range {
	monday := calendar.AddDays(date, -(int(date.Weekday())+planner.DayCount-1)%planner.DayCount)
	return calendar.Range{From: monday, To: calendar.AddDays(monday, planner.DayCount-1)}
}

func indexIDs(ids []uuid.UUID) map[uuid.UUID]int {
	indexesByID := make(map[uuid.UUID]int, len(ids))
	for index, id := range ids {
		indexesByID[id] = index
	}
	return indexesByID
}

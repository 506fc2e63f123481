package timesheets

import (
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/attendance"
	"daymark/backend/internal/platform/optional"
)

func newFigures() api.TimesheetFigures {
	return api.TimesheetFigures{Leave: []api.LeaveTotal{}}
}

func toTimesheetDay(day api.AttendanceDay) api.TimesheetDay {
	figures := newFigures()
	figures.WorkedOnLeaveMin = attendance.CountWorkedOnLeaveMinutes(day)
	figures.WorkedMin = day.WorkedMin - figures.WorkedOnLeaveMin
	figures.LateMin, figures.EarlyMin, figures.OvertimeMin = day.LateMin, day.EarlyMin, optional.Get(day.OvertimeMin, 0)
	if day.Shift != nil {
		figures.ScheduledMin = int(day.Shift.EndsAt.Sub(day.Shift.StartsAt) / time.Minute)
	}
	if day.HolidayName != nil {
		figures.HolidayMin = figures.WorkedMin
	}
	if optional.Get(day.Status, "") == api.AttendanceStatusAbsent {
		figures.AbsentDayCount = 1
		if slices.Contains(day.Flags, api.AttendanceFlagHalfDayLeave) {
			figures.AbsentDayCount = 0.5
		}
	}
	for _, leave := range optional.Get(day.Leave, nil) {
		if leave.DayCount > 0 {
			addLeave(&figures, api.LeaveTotal{LeaveTypeID: leave.LeaveTypeID, LeaveTypeName: leave.LeaveTypeName, DayCount: leave.DayCount})
		}
	}
	return api.TimesheetDay{Date: day.Date, Status: day.Status, Flags: day.Flags, Figures: figures}
}

func sumFigures(days []api.TimesheetDay) api.TimesheetFigures {
	total := newFigures()
	for _, day := range days {
		total.ScheduledMin += day.Figures.ScheduledMin
		total.WorkedMin += day.Figures.WorkedMin
		total.OvertimeMin += day.Figures.OvertimeMin
		total.LateMin += day.Figures.LateMin
		total.EarlyMin += day.Figures.EarlyMin
		total.AbsentDayCount += day.Figures.AbsentDayCount
		total.HolidayMin += day.Figures.HolidayMin
		total.WorkedOnLeaveMin += day.Figures.WorkedOnLeaveMin
		for _, leave := range day.Figures.Leave {
			addLeave(&total, leave)
		}
	}
	return total
}

func addLeave(figures *api.TimesheetFigures, leave api.LeaveTotal) {
	for index := range figures.Leave {
		if figures.Leave[index].LeaveTypeID == leave.LeaveTypeID {
			figures.Leave[index].DayCount += leave.DayCount
			return
		}
	}
	figures.Leave = append(figures.Leave, leave)
}

// listMinutes returns every figure that is counted in minutes, in the order of minuteTitles.
func listMinutes(figures api.TimesheetFigures) [7]int {
	return [...]int{
		figures.ScheduledMin, figures.WorkedMin, figures.OvertimeMin, figures.LateMin, figures.EarlyMin,
		figures.HolidayMin, figures.WorkedOnLeaveMin,
	}
}

func mapLeaveDaysByType(figures api.TimesheetFigures) map[uuid.UUID]float64 {
	daysByType := map[uuid.UUID]float64{}
	for _, leave := range figures.Leave {
		daysByType[leave.LeaveTypeID] = leave.DayCount
	}
	return daysByType
}

// areFiguresEqual ignores the names of leave types, so that renaming one is no adjustment.
func areFiguresEqual(a, b api.TimesheetFigures) bool {
	return listMinutes(a) == listMinutes(b) && a.AbsentDayCount == b.AbsentDayCount && maps.Equal(mapLeaveDaysByType(a), mapLeaveDaysByType(b))
}

func isEmptyDay(day api.TimesheetDay) bool {
	return day.Status == nil && len(day.Flags) == 0 && areFiguresEqual(day.Figures, newFigures())
}

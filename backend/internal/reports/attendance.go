package reports

import (
	"context"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/timesheets"
)

var statusLabels = map[api.AttendanceStatus]string{
	api.AttendanceStatusNormal: "On time", api.AttendanceStatusLate: "Late", api.AttendanceStatusEarly: "Left early",
	api.AttendanceStatusAbsent: "Absent", api.AttendanceStatusLeave: "Leave",
}

var attendanceReport = definition{
	permission: api.PermissionHr,
	columns: []api.ReportColumn{
		{Label: "Worked", Unit: api.ReportUnitMinutes},
		{Label: "Overtime", Unit: api.ReportUnitMinutes},
		{Label: "Present", Unit: api.ReportUnitDays},
		{Label: "Late", Unit: api.ReportUnitDays},
		{Label: "Absent", Unit: api.ReportUnitDays},
	},
	trendTitle: "Time worked", breakdownTitle: "Days by status", breakdownUnit: api.ReportUnitDays,
	breakdownOrder: []string{"On time", "Late", "Left early", "Absent", "Leave"},
	listMetrics:    listAttendanceMetrics, collect: collectAttendance,
}

func listAttendanceMetrics(sums []float64) []api.ReportMetric {
	workedMin, overtimeMin, presentDays, lateDays, absentDays := sums[0], sums[1], sums[2], sums[3], sums[4]
	return appendPercent([]api.ReportMetric{
		{Label: "Worked", Unit: api.ReportUnitMinutes, Value: workedMin},
		{Label: "Overtime", Unit: api.ReportUnitMinutes, Value: overtimeMin},
		{Label: "Absent", Unit: api.ReportUnitDays, Value: absentDays},
	}, "Arrived on time", presentDays-lateDays, presentDays)
}

func collectAttendance(ctx context.Context, queries *db.Queries, selected selection, result *totals) error {
	addMember := func(member api.MemberRef, days []api.TimesheetDay) {
		result.namesByMember[member.ID] = member.Name
		for _, day := range days {
			status, figures := optional.Get(day.Status, ""), day.Figures
			isPresent := status == api.AttendanceStatusNormal || status == api.AttendanceStatusLate || status == api.AttendanceStatusEarly
			result.addValues(member.ID, day.Date.Time,
				float64(figures.WorkedMin), float64(figures.OvertimeMin), countIf(isPresent), countIf(status == api.AttendanceStatusLate), figures.AbsentDayCount)
			result.addToBreakdown(statusLabels[status], countIf(isPresent))
			result.addToBreakdown(statusLabels[api.AttendanceStatusAbsent], figures.AbsentDayCount)
			for _, leave := range figures.Leave {
				result.addToBreakdown(statusLabels[api.AttendanceStatusLeave], leave.DayCount)
			}
		}
	}
	return timesheets.VisitMemberDays(ctx, queries, selected.caller, selected.dates, selected.managerID, selected.now, addMember)
}

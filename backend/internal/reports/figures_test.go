package reports_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestAttendanceReportKeepsTheFiguresOfALockedPeriod(t *testing.T) {
	team := apitest.New(t).NewTeam()
	template := team.Admin.AddTemplate("09:00", "17:00", nil)
	team.Admin.AddShift(team.Worker, "2027-03-01", template)
	team.Admin.AddShift(team.Worker, "2027-03-02", template)
	team.Worker.ClockAt("in", getTime(1, 9, 30))
	team.Worker.ClockAt("out", getTime(1, 17, 0))
	team.Admin.Env.Clock.Set(getTime(3, 8, 0))
	team.Admin.Post("/timesheets/locks", JSON{"from": "2027-03-01", "to": "2027-03-02"}).RequireSuccess()
	team.Worker.PostClock("in", getTime(2, 9, 0)).RequireSuccess()
	team.Worker.PostClock("out", getTime(2, 17, 0)).RequireSuccess()

	report := getReport(team.Manager, "attendance")

	require.Equal(t, api.ReportRow{
		MemberID: team.Worker.ID, Name: "Wen Worker", Values: []float64{450, 0, 1, 1, 1}, LastDate: &api.Date{Time: getTime(2, 0, 0)},
	}, report.Rows[0])
	require.Equal(t, map[string]float64{"Late": 1, "Absent": 1}, mapBreakdown(report))
}

func TestLeaveReportCountsChargedDaysInsideThePeriod(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Manager.GrantLeave(team.Worker, "2027-03-04", "2027-03-09")
	team.Worker.SubmitLeave("2027-03-02", "2027-03-02", JSON{"half_day_period": "am"}).RequireSuccess()

	report := getReport(team.Manager, "leave")

	require.Equal(t, map[string][]float64{"Wen Worker": {2, 0.5}}, mapRows(report))
	require.Equal(t, map[string]float64{"Annual": 2}, mapBreakdown(report))
}

func TestTrendOfALongPeriodIsWeekly(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Manager.GrantLeave(team.Worker, "2027-03-04", "2027-03-09")

	points := apitest.Decode[api.Report](team.Manager.Get("/reports?type=leave&from=2027-03-01&to=2027-05-31")).Charts[0].Points

	require.Len(t, points, 14)
	require.Equal(t, api.ReportPoint{Date: &api.Date{Time: getTime(8, 0, 0)}, Value: 2}, points[1])
}

func TestExpensesExportHasMajorUnitsAndOmitsRejectedClaims(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Manager.Approve(submitClaim(team.Worker, 19_99))
	submitClaim(team.Worker, 29)
	team.Manager.Act(submitClaim(team.Worker, 500_00), api.ApprovalActionTypeReject).RequireSuccess()

	rows := getExportRows(t, team.Manager, "expenses")

	require.Equal(t, [][]string{
		{"Name", "Approved (USD)", "Paid (USD)", "To pay (USD)", "Awaiting approval (USD)"},
		{"Wen Worker", "19.99", "0", "19.99", "0.29"},
	}, rows)
}

func TestFieldReportTotalsDistanceAndVisits(t *testing.T) {
	team := apitest.New(t).NewTeam()
	recordRoute(team)

	require.Equal(t, map[string][]float64{"Wen Worker": {1001, 1, 10, 1}}, mapRows(getReport(team.Manager, "field")))
}

func TestFieldExportUsesTheOrganisationsDistanceUnit(t *testing.T) {
	team := apitest.New(t).NewTeam()
	recordRoute(team)
	team.Admin.Put("/mileage/settings", JSON{"unit": "mi", "rate_minor": 45}).RequireSuccess()

	rows := getExportRows(t, team.Manager, "field")

	require.Equal(t, []string{"Distance (mi)", "0.622"}, []string{rows[0][1], rows[1][1]})
}

func getExportRows(t *testing.T, client *apitest.Client, reportType string) [][]string {
	workbook, err := excelize.OpenReader(bytes.NewReader(client.Get("/reports/export?type=" + reportType + "&" + firstWeek).Body))
	require.NoError(t, err)
	rows, err := workbook.GetRows(workbook.GetSheetName(0), excelize.Options{RawCellValue: true})
	require.NoError(t, err)
	return rows
}

func TestTasksReportSeparatesDoneOpenAndOverdue(t *testing.T) {
	team := apitest.New(t).NewTeam()
	project := apitest.Decode[api.Project](team.Worker.Post("/projects", JSON{"name": "Refit"}))
	addTask := func(due string) api.Task {
		return apitest.Decode[api.Task](team.Worker.Post("/tasks", JSON{"project_id": project.ID, "title": "Paint", "assignee_id": team.Worker.ID, "due": due}))
	}
	addTask("2027-02-28")
	addTask("2027-03-01")
	team.Worker.Patch("/tasks/"+addTask("2027-03-01").ID.String(), JSON{"state": "done"}).RequireSuccess()

	require.Equal(t, map[string][]float64{"Wen Worker": {1, 0, 2, 1}}, mapRows(getReport(team.Manager, "tasks")))
}

func TestPipelineReportTotalsTheTeamsOpportunities(t *testing.T) {
	team := apitest.New(t).NewTeam()
	customer := apitest.Decode[api.Customer](team.Worker.Post("/customers", JSON{"name": "Harbour Hotel"}))
	for stage, amountMinor := range map[string]int{"lead": 100, "won": 20, "lost": 3} {
		team.Worker.Post("/opportunities", JSON{
			"customer_id": customer.ID, "title": "Boiler", "stage": stage, "amount_minor": amountMinor, "lost_reason": "Price",
		}).RequireSuccess()
	}

	report := getReport(team.Manager, "pipeline")

	require.Equal(t, map[string][]float64{"Wen Worker": {20, 100, 1, 1}}, mapRows(report))
	require.Contains(t, report.Metrics, api.ReportMetric{Label: "Win rate", Unit: api.ReportUnitPercent, Value: 50})
	require.Empty(t, getReport(team.OtherManager, "pipeline").Rows)
}

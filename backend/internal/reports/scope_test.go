package reports_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/apitest"
)

func TestEmployeeGetsOnlyTheReportsThatTheirPermissionOpens(t *testing.T) {
	team := apitest.New(t).NewTeam()
	hr := team.Admin.AddHRMember()
	team.Admin.PatchMember(team.Colleague, JSON{"permissions": []string{"finance"}}).RequireSuccess()
	allowedByType := map[string]*apitest.Client{"attendance": hr, "leave": hr, "expenses": team.Colleague, "field": nil, "tasks": nil, "pipeline": nil}

	for reportType, allowed := range allowedByType {
		for _, client := range []*apitest.Client{hr, team.Colleague, team.Worker} {
			expectedStatus := http.StatusForbidden
			if client == allowed {
				expectedStatus = http.StatusOK
			}
			client.Get("/reports?" + firstWeek + "&type=" + reportType).RequireStatus(expectedStatus)
			client.Get("/reports/export?" + firstWeek + "&type=" + reportType).RequireStatus(expectedStatus)
		}
	}
}

func TestPermissionsAndTheTeamFilterNeverWidenTheFieldReport(t *testing.T) {
	team := apitest.New(t).NewTeam()
	recordRoute(team)
	team.Admin.PatchMember(team.OtherManager, JSON{"permissions": []string{"hr", "finance"}}).RequireSuccess()

	require.Empty(t, getReport(team.OtherManager, "field").Rows)
	require.Empty(t, getReport(team.OtherManager, "field&manager_id="+team.Manager.ID.String()).Rows)
	require.Empty(t, getReport(team.Outsider, "field&manager_id="+team.Manager.ID.String()).Rows)
}

func TestTeamFilterNarrowsTheRows(t *testing.T) {
	team := apitest.New(t).NewTeam()

	require.Equal(t, 6, getReport(team.Admin, "attendance").RowCount)
	require.Equal(t, 3, getReport(team.Admin, "attendance&manager_id="+team.Manager.ID.String()).RowCount)
	require.Equal(t, 1, getReport(team.OtherManager, "attendance").RowCount)
}

func TestTasksReportOmitsTasksThatTheCallerCannotOpen(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Worker.Post("/tasks", JSON{"title": "Personal", "assignee_id": team.Worker.ID}).RequireSuccess()

	require.Empty(t, getReport(team.Manager, "tasks").Rows)
}

func TestInvalidTypeOrPeriodIsRefused(t *testing.T) {
	admin := apitest.New(t).Register()

	admin.Get("/reports?type=weather&" + firstWeek).RequireStatus(http.StatusUnprocessableEntity)
	admin.Get("/reports?type=leave&from=2027-03-07&to=2027-03-01").RequireStatus(http.StatusUnprocessableEntity)
}

package timesheets_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestTimesheetsFollowTheCallersScope(t *testing.T) {
	team := apitest.New(t).NewTeam()

	require.Equal(t, []string{"Cal Colleague", "Max Manager", "Wen Worker"}, listNames(team.Manager, firstWeek))
	require.Len(t, listNames(team.Admin.AddHRMember(), firstWeek), 7)
	require.Len(t, listNames(team.Outsider, firstWeek), 1)
	require.Len(t, readExport(t, team.OtherManager, firstWeek, "csv"), 2)
	for _, path := range []string{"", "/exceptions", "/adjustments", "/export", "/locks"} {
		team.Worker.Get("/timesheets" + path + firstWeek + "&format=csv").RequireStatus(http.StatusForbidden)
	}
}

func TestOneTimesheetIsForTheMemberTheirManagersAndHR(t *testing.T) {
	team := apitest.New(t).NewTeam()
	for client, expectedStatus := range map[*apitest.Client]int{
		team.Worker: 200, team.Director: 200, team.Admin.AddHRMember(): 200, team.Colleague: 403, team.OtherManager: 403, team.Outsider: 404,
	} {
		client.Get("/timesheets/members/" + team.Worker.ID.String() + firstWeek).RequireStatus(expectedStatus)
	}
}

func TestTimesheetsArePagedByName(t *testing.T) {
	manager := apitest.New(t).NewTeam().Manager

	first := apitest.Decode[api.TimesheetPage](manager.Get("/timesheets" + firstWeek + "&limit=2"))

	require.Equal(t, []string{"Wen Worker"}, listNames(manager, firstWeek+"&cursor="+*first.NextCursor))
}

func TestTimesheetsAreSearchedByName(t *testing.T) {
	manager := apitest.New(t).NewTeam().Manager

	require.Equal(t, []string{"Cal Colleague"}, listNames(manager, firstWeek+"&q=colle"))
	require.Empty(t, listNames(manager, firstWeek+"&q=@"))
}

func TestDeactivatedMemberIsListedOnlyWithTimeInThePeriod(t *testing.T) {
	team := apitest.New(t).NewTeam()
	workDay(team.Worker, 1)

	team.Admin.PatchMember(team.Worker, JSON{"active": false}).RequireSuccess()
	team.Admin.PatchMember(team.Colleague, JSON{"active": false}).RequireSuccess()

	require.Equal(t, []string{"Max Manager", "Wen Worker"}, listNames(team.Manager, firstWeek))
	require.Equal(t, []string{"Max Manager"}, listNames(team.Manager, "?from=2027-03-02&to=2027-03-07"))
}

func TestMissedHalfOfAShiftIsHalfAnAbsentDay(t *testing.T) {
	env := apitest.New(t)
	team := env.NewTeam()
	team.Admin.AddShift(team.Worker, "2027-03-01", team.Admin.AddTemplate("09:00", "17:00", nil))
	team.Manager.GrantLeave(team.Worker, "2027-03-01", "2027-03-01", JSON{"half_day_period": "am"})
	env.Clock.Set(getTime(2, 8, 0))

	require.Equal(t, 0.5, getFirstWeek(team.Worker, team.Worker).Timesheet.Figures.AbsentDayCount)
}

func TestExceptionsArePagedByMemberAndDate(t *testing.T) {
	env := apitest.New(t)
	team := env.NewTeam()
	team.Admin.AddShift(team.Worker, "2027-03-04", team.Admin.AddTemplate("09:00", "17:00", nil))
	team.Worker.ClockAt("in", getTime(1, 9, 0), apitest.BuildFix(0), JSON{"is_mock": true})
	team.Colleague.ClockAt("out", getTime(3, 17, 0))
	team.Colleague.SubmitLeave("2027-02-26", "2027-03-02").RequireSuccess()
	env.Clock.Set(getTime(6, 8, 0))

	var actual []string
	for cursor := new(""); cursor != nil; {
		result := apitest.Decode[api.TimesheetExceptionPage](team.Manager.Get("/timesheets/exceptions" + firstWeek + "&limit=1&cursor=" + *cursor))
		item := result.Items[0]
		actual, cursor = append(actual, fmt.Sprintf("%s %d %s", item.Name, item.Date.Day(), item.Type)), result.NextCursor
	}

	require.Equal(t, []string{
		"Cal Colleague 1 pending_request", "Cal Colleague 3 missing_clock_in",
		"Wen Worker 1 missing_clock_out", "Wen Worker 1 mock_location", "Wen Worker 4 absent",
	}, actual)
	require.Equal(t, 3, getFirstWeek(team.Manager, team.Worker).Timesheet.ExceptionCount)
}

func TestExceptionPageReadsPastABatchWithoutExceptions(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Worker.ClockAt("out", getTime(1, 17, 0))

	// A year is read in batches of 4 members, and the worker is the last of 6 by name.
	result := apitest.Decode[api.TimesheetExceptionPage](team.Admin.Get("/timesheets/exceptions?from=2027-01-01&to=2027-12-31"))

	require.Len(t, result.Items, 1)
	require.Equal(t, team.Worker.ID, result.Items[0].MemberID)
}

package leave_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

// moveTo2028 returns the admin and the worker, signed in again in the next year.
func moveTo2028(team apitest.Team) (admin, worker *apitest.Client) {
	team.Admin.Env.Clock.Set(apitest.ParseTime("2028-01-10T08:00:00Z"))
	return team.Admin.Login(), team.Worker.Login()
}

func buildAdjustment(member *apitest.Client, days float64) JSON {
	return JSON{"id": uuid.New(), "member_id": member.ID, "leave_type_id": member.FindLeaveType("Annual").ID, "year": 2027, "days": days, "note": "Agreed"}
}

func getEntriesPath(member *apitest.Client, leaveType api.LeaveType, year int) string {
	return fmt.Sprintf("/leave/entries?member_id=%s&leave_type_id=%s&year=%d", member.ID, leaveType.ID, year)
}

func TestCarryOverIsCapped(t *testing.T) {
	team := apitest.New(t).NewTeam()
	setAnnualPolicy(team.Admin, 20, 5)

	require.Zero(t, team.Worker.GetLeaveBalance("Annual", 2027).CarriedOverDays)
	require.Equal(t, 25.0, getRemainingDays(team.Worker, 2028))
	require.Equal(t, 25.0, getRemainingDays(team.Worker, 2029))
}

func TestBackdatedLeaveReducesTheCarryOver(t *testing.T) {
	team := apitest.New(t).NewTeam()
	setAnnualPolicy(team.Admin, 5, 5)
	_, worker := moveTo2028(team)

	submitLeave(worker, "2027-12-06", "2027-12-07")

	require.Equal(t, 3.0, worker.GetLeaveBalance("Annual", 2028).CarriedOverDays)
}

func TestCarriedOverDaysCannotBeSpentTwice(t *testing.T) {
	team := apitest.New(t).NewTeam()
	setAnnualPolicy(team.Admin, 5, 5)
	admin, worker := moveTo2028(team)
	submitLeave(worker, "2028-02-07", "2028-02-18")

	require.Contains(t, worker.SubmitLeave("2027-12-06", "2027-12-06").RequireFieldError("data.end_date"), "already booked in 2028")
	admin.Post("/leave/adjustments", buildAdjustment(worker, -1)).RequireFieldError("days")
}

func TestChangedPolicyLeavesPastYearsAlone(t *testing.T) {
	team := apitest.New(t).NewTeam()
	setAnnualPolicy(team.Admin, 22, 5)
	admin, worker := moveTo2028(team)

	setAnnualPolicy(admin, 30, 1)
	setAnnualPolicy(admin, 25, 0)

	for year, expectedDays := range map[int]float64{2026: 20, 2027: 22, 2028: 30, 2029: 25} {
		require.Equal(t, expectedDays, getRemainingDays(worker, year), "year %d", year)
	}
}

func TestLedgerListsEveryChangeNewestFirst(t *testing.T) {
	team := apitest.New(t).NewTeam()
	request := submitLeave(team.Worker, "2027-03-08", "2027-03-09")
	team.Manager.Act(request, api.ApprovalActionTypeReject).RequireSuccess()
	team.Admin.Post("/leave/adjustments", buildAdjustment(team.Worker, 1.5)).RequireSuccess()
	path := getEntriesPath(team.Worker, team.Worker.FindLeaveType("Annual"), 2027) + "&limit=2"

	first := apitest.Decode[api.LeaveEntryPage](team.Worker.Get(path))
	second := apitest.Decode[api.LeaveEntryPage](team.Worker.Get(path + "&cursor=" + *first.NextCursor))

	var actual []string
	for _, entry := range append(first.Items, second.Items...) {
		actual = append(actual, fmt.Sprint(entry.Type, " ", entry.Days, " ", entry.ActorName))
	}
	require.Equal(t, []string{"adjustment 1.5 Ana Admin", "release 2 Max Manager", "reserve -2 Wen Worker"}, actual)
}

func TestRepeatedAdjustmentCountsOnce(t *testing.T) {
	team := apitest.New(t).NewTeam()
	body := buildAdjustment(team.Worker, -15)

	team.Admin.Post("/leave/adjustments", body).RequireSuccess()
	team.Admin.Post("/leave/adjustments", body).RequireSuccess()
	team.Admin.AddHRMember().Post("/leave/adjustments", body).RequireError(http.StatusConflict, "id_conflict")

	require.Equal(t, 5.0, getRemainingDays(team.Worker, 2027))
}

func TestInvalidAdjustmentGetsAFieldError(t *testing.T) {
	team := apitest.New(t).NewTeam()
	for path, values := range map[string][]any{
		"days":          {0, 0.3, -20.5},
		"member_id":     {team.Outsider.ID},
		"leave_type_id": {uuid.New(), team.Worker.FindLeaveType("Sick").ID},
	} {
		for _, value := range values {
			body := buildAdjustment(team.Worker, 1)
			body[path] = value
			team.Admin.Post("/leave/adjustments", body).RequireFieldError(path)
		}
	}
}

func TestBalancesAreForTheMemberTheirManagersAndHR(t *testing.T) {
	team := apitest.New(t).NewTeam()
	statusesByClient := map[*apitest.Client]int{
		team.Director: 200, team.Admin.AddHRMember(): 200, team.Colleague: 403, team.OtherManager: 403, team.Outsider: 404,
	}
	for client, expectedStatus := range statusesByClient {
		client.Get("/leave/balances?member_id=" + team.Worker.ID.String()).RequireStatus(expectedStatus)
		client.Get(getEntriesPath(team.Worker, team.Worker.FindLeaveType("Annual"), 2027)).RequireStatus(expectedStatus)
	}
}

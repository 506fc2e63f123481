package leave_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
	"daymark/backend/internal/platform/page"
)

func deleteHoliday(admin *apitest.Client, holiday api.Holiday) {
	admin.Delete("/holidays/" + holiday.ID.String()).RequireSuccess()
}

func listAnnualEntries(member *apitest.Client) []api.LeaveEntry {
	return apitest.Decode[api.LeaveEntryPage](member.Get(getEntriesPath(member, member.FindLeaveType("Annual"), 2027))).Items
}

func TestNewHolidayReturnsItsDayToApprovedAndPendingLeave(t *testing.T) {
	team := apitest.New(t).NewTeam()
	approved := team.Manager.GrantLeave(team.Worker, "2027-03-05", "2027-03-09")
	pending := submitLeave(team.Colleague, "2027-03-08", "2027-03-08", JSON{"half_day_period": "am"})

	team.Admin.AddHoliday("2027-03-08")

	require.Equal(t, 18.0, getRemainingDays(team.Worker, 2027))
	require.Equal(t, 2.0, *team.Worker.LoadRequest(approved).DayCount)
	require.Equal(t, 20.0, getRemainingDays(team.Colleague, 2027))
	require.Equal(t, 0.0, *team.Colleague.LoadRequest(pending).DayCount)
	entry := listAnnualEntries(team.Worker)[0]
	require.Equal(t, 1.0, entry.Days)
	require.Equal(t, "Founders’ Day on 8 Mar 2027 became a holiday", *entry.Note)
}

func TestDeletedHolidayIsChargedAndCancellingReturnsEveryDay(t *testing.T) {
	team := apitest.New(t).NewTeam()
	holiday := team.Admin.AddHoliday("2027-03-08")
	request := team.Manager.GrantLeave(team.Worker, "2027-03-05", "2027-03-09")

	deleteHoliday(team.Admin, holiday)

	require.Equal(t, 17.0, getRemainingDays(team.Worker, 2027))
	require.Equal(t, 3.0, *team.Worker.LoadRequest(request).DayCount)
	team.Worker.PostToRequest(request, "cancel", JSON{}).RequireSuccess()
	require.Equal(t, []float64{3, -1, -2}, page.Map(listAnnualEntries(team.Worker), func(entry api.LeaveEntry) float64 { return entry.Days }))
}

func TestHolidayChangesNoChargeOnAWeekendOrInAWeekWithShifts(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Admin.AddShift(team.Worker, "2027-03-08", team.Admin.AddTemplate("09:00", "17:00", nil))
	team.Manager.GrantLeave(team.Worker, "2027-03-05", "2027-03-09")

	for _, date := range []string{"2027-03-06", "2027-03-08", "2027-03-09"} {
		deleteHoliday(team.Admin, team.Admin.AddHoliday(date))
	}

	require.Equal(t, 18.0, getRemainingDays(team.Worker, 2027))
	require.Len(t, listAnnualEntries(team.Worker), 1)
}

func TestHolidayLeavesAnotherOrganisationsLeaveAlone(t *testing.T) {
	team := apitest.New(t).NewTeam()
	submitLeave(team.Worker, "2027-03-08", "2027-03-08")

	team.Outsider.AddHoliday("2027-03-08")

	require.Equal(t, 19.0, getRemainingDays(team.Worker, 2027))
}

func TestLeaveSubmittedWhileAHolidayIsAddedIsNotChargedForIt(t *testing.T) {
	team := apitest.New(t).NewTeam()
	form := team.Worker.FindForm(api.RequestKindLeave)

	for _, date := range []string{"2027-03-08", "2027-03-09", "2027-03-10", "2027-03-11", "2027-03-12"} {
		for _, response := range apitest.SendConcurrently(
			func() *apitest.Response {
				return team.Worker.SubmitForm(form, JSON{"start_date": date, "end_date": date})
			},
			func() *apitest.Response { return team.Admin.Post("/holidays", JSON{"date": date, "name": "Festival"}) },
		) {
			response.RequireSuccess()
		}
	}

	require.Equal(t, 20.0, getRemainingDays(team.Worker, 2027))
}

package leave_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestNewOrganisationHasLeavePresets(t *testing.T) {
	admin := apitest.New(t).Register()

	types := apitest.Decode[api.LeaveTypePage](admin.Get("/leave/types")).Items

	require.Equal(t, []api.LeaveType{
		{ID: types[0].ID, Name: "Annual", AllowanceDays: new(20.0), IsDefault: true}, {ID: types[1].ID, Name: "Sick"}, {ID: types[2].ID, Name: "Unpaid"},
	}, types)
	require.Equal(t, []int{1, 2, 3, 4, 5}, apitest.Decode[api.WorkingDays](admin.Get("/leave/working-days")).Weekdays)
}

func TestNewDefaultTypeReplacesThePreviousOne(t *testing.T) {
	team := apitest.New(t).NewTeam()
	hr, body := team.Admin.AddHRMember(), JSON{"id": uuid.New(), "name": "Study", "is_default": true}

	hr.Post("/leave/types", body).RequireSuccess()
	hr.Post("/leave/types", body).RequireSuccess()

	require.False(t, hr.FindLeaveType("Annual").IsDefault)
	require.Equal(t, "Study leave", submitLeave(team.Worker, "2027-03-02", "2027-03-02").Title)
	team.Admin.Post("/leave/types", body).RequireError(http.StatusConflict, "id_conflict")
}

func TestOrganisationKeepsADefaultType(t *testing.T) {
	admin := apitest.New(t).Register()
	path := "/leave/types/" + admin.FindLeaveType("Annual").ID.String()

	admin.Delete(path).RequireError(http.StatusConflict, "default_leave_type")
	admin.Put(path, JSON{"name": "Annual", "is_default": false}).RequireFieldError("is_default")
}

func TestInvalidTypeGetsAFieldError(t *testing.T) {
	admin := apitest.New(t).Register()

	admin.Post("/leave/types", JSON{"name": " sick "}).RequireFieldError("name")
	admin.Post("/leave/types", JSON{"name": "Study", "allowance_days": 1.2}).RequireFieldError("allowance_days")
	admin.Post("/leave/types", JSON{"name": "Study", "carry_over_cap_days": 0.1}).RequireFieldError("carry_over_cap_days")
}

func TestArchivedTypeKeepsItsHistoryAndTakesNoNewLeave(t *testing.T) {
	team := apitest.New(t).NewTeam()
	sickID := team.Worker.FindLeaveType("Sick").ID
	team.Manager.GrantLeave(team.Worker, "2027-03-02", "2027-03-02", JSON{"leave_type_id": sickID})

	team.Admin.Delete("/leave/types/" + sickID.String()).RequireSuccess()

	require.Equal(t, 1.0, team.Worker.GetLeaveBalance("Sick", 2027).TakenDays)
	require.Len(t, apitest.Decode[api.LeaveBalances](team.Colleague.Get("/leave/balances")).Balances, 2)
	team.Worker.SubmitLeave("2027-03-03", "2027-03-03", JSON{"leave_type_id": sickID}).RequireFieldError("data.leave_type_id")
}

func TestHolidaysAreListedByDateUntilDeleted(t *testing.T) {
	admin := apitest.New(t).Register()
	last, deleted, first := admin.AddHoliday("2027-12-25"), admin.AddHoliday("2027-05-01"), admin.AddHoliday("2027-01-01")

	admin.Delete("/holidays/" + deleted.ID.String()).RequireSuccess()

	require.Equal(t, []api.Holiday{first, last}, apitest.Decode[api.HolidayPage](admin.Get("/holidays?from=2027-01-01&to=2027-12-31")).Items)
}

func TestDateHasOneHoliday(t *testing.T) {
	admin := apitest.New(t).Register()
	admin.AddHoliday("2027-12-25")

	admin.Post("/holidays", JSON{"date": "2027-12-25", "name": "Again"}).RequireFieldError("date")
}

func TestLeaveSettingsAreChangedOnlyByTheOrganisationsHR(t *testing.T) {
	team := apitest.New(t).NewTeam()
	typePath, holidayPath := "/leave/types/"+team.Admin.FindLeaveType("Sick").ID.String(), "/holidays/"+team.Admin.AddHoliday("2027-12-25").ID.String()

	for client, expectedStatus := range map[*apitest.Client]int{team.Manager: http.StatusForbidden, team.Outsider: http.StatusNotFound} {
		client.Put(typePath, JSON{"name": "Ill"}).RequireStatus(expectedStatus)
		client.Delete(typePath).RequireStatus(expectedStatus)
		client.Delete(holidayPath).RequireStatus(expectedStatus)
	}
	team.Manager.Post("/leave/types", JSON{"name": "Study"}).RequireStatus(http.StatusForbidden)
	team.Manager.Post("/holidays", JSON{"date": "2027-12-26", "name": "Extra"}).RequireStatus(http.StatusForbidden)
	team.Manager.Put("/leave/working-days", JSON{"weekdays": []int{1}}).RequireStatus(http.StatusForbidden)
	team.Manager.Post("/leave/adjustments", buildAdjustment(team.Worker, 1)).RequireStatus(http.StatusForbidden)
}

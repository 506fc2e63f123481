package attendance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestOnlyAnAdminChangesTheirOrganisationsPresetRule(t *testing.T) {
	team := apitest.New(t).NewTeam()

	team.Manager.PutRule(JSON{"late_grace_min": 60}).RequireStatus(http.StatusForbidden)
	team.Outsider.PutRule(JSON{"late_grace_min": 60}).RequireSuccess()

	require.Equal(t, api.AttendanceRule{LateGraceMin: 5, EarlyGraceMin: 5}, apitest.Decode[api.AttendanceRule](team.Worker.Get("/attendance/rule")))
}

func TestInvalidRuleFields(t *testing.T) {
	admin := apitest.New(t).Register()

	for field, value := range (JSON{"late_grace_min": -1, "early_grace_min": 241, "require_geofence": nil}) {
		admin.PutRule(JSON{field: value}).RequireFieldError(field)
	}
}

func TestAbsentExemptionKeepsItsValue(t *testing.T) {
	admin := apitest.New(t).Register()
	admin.PutRule(JSON{"exempt_field_members": true}).RequireSuccess()

	require.True(t, apitest.Decode[api.AttendanceRule](admin.PutRule(nil)).ExemptFieldMembers)
}

func TestRequiredGeofenceAlwaysHasASite(t *testing.T) {
	admin := apitest.New(t).Register()
	admin.PutRule(JSON{"require_geofence": true}).RequireFieldError("require_geofence")

	first, last := admin.AddSite(0), admin.AddSite(1)
	admin.PutRule(JSON{"require_geofence": true}).RequireSuccess()

	admin.Delete("/sites/" + first.ID.String()).RequireSuccess()
	admin.Delete("/sites/"+last.ID.String()).RequireError(http.StatusConflict, "site_in_use")
}

func TestGraceEditChangesOnlyShiftsThatHaveNotStarted(t *testing.T) {
	admin := apitest.New(t).Register()
	template := admin.AddTemplate("09:00", "18:00", nil)
	admin.AddShift(admin, "2027-03-01", template)
	admin.AddShift(admin, "2027-03-02", template)
	admin.ClockAt("in", getTime(1, 9, 7))

	admin.PutRule(JSON{"late_grace_min": 15}).RequireSuccess()
	admin.ClockAt("in", getTime(2, 9, 7))

	require.Equal(t, api.AttendanceStatusLate, *admin.GetDay("2027-03-01").Status)
	require.Equal(t, api.AttendanceStatusNormal, *admin.GetDay("2027-03-02").Status)
}

func TestTimezoneIsFixedOnceARecordExists(t *testing.T) {
	admin := apitest.New(t).Register()
	admin.ClockAt("in", apitest.StartTime)

	admin.Patch("/organisation", JSON{"timezone": "Asia/Dubai"}).RequireFieldError("timezone")
}

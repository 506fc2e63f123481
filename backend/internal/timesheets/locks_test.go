package timesheets_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
	"daymark/backend/internal/platform/postgres"
)

func lockFirstWeek(client *apitest.Client) api.TimesheetLock {
	client.Env.Clock.Set(getTime(8, 8, 0))
	return apitest.Decode[api.TimesheetLock](client.Post("/timesheets/locks", JSON{"from": "2027-03-01", "to": "2027-03-07"}))
}

func unlockPeriod(client *apitest.Client, lock api.TimesheetLock, reason string) *apitest.Response {
	return client.Post("/timesheets/locks/"+lock.ID.String()+"/unlock", JSON{"reason": reason})
}

func listAdjustments(client *apitest.Client) []api.TimesheetAdjustment {
	return apitest.Decode[api.TimesheetAdjustmentPage](client.Get("/timesheets/adjustments" + firstWeek)).Items
}

func uploadDay(member *apitest.Client, dayOfMonth int) {
	member.PostClock("in", getTime(dayOfMonth, 9, 0)).RequireSuccess()
	member.PostClock("out", getTime(dayOfMonth, 17, 0)).RequireSuccess()
}

func TestLaterChangesAreAdjustmentsAndLeaveLockedFiguresAlone(t *testing.T) {
	team := apitest.New(t).NewTeam()
	workDay(team.Worker, 1)
	leave := team.Manager.GrantLeave(team.Worker, "2027-03-02", "2027-03-02")
	lockFirstWeek(team.Admin)
	locked, lockedExport := getFirstWeek(team.Admin, team.Worker), readExport(t, team.Admin, firstWeek+"&per_day=true", "csv")

	team.Admin.AddHoliday("2027-03-01")
	team.Admin.PostToRequest(leave, "cancel", JSON{}).RequireSuccess()
	team.Manager.GrantRequest(team.Worker, api.RequestKindOvertime, JSON{"date": "2027-03-03", "minutes": 60})
	team.Admin.AddShift(team.Worker, "2027-03-04", team.Admin.AddTemplate("09:00", "17:00", nil))
	uploadDay(team.Colleague, 5)

	require.Equal(t, locked, getFirstWeek(team.Admin, team.Worker))
	require.Equal(t, lockedExport, readExport(t, team.Admin, firstWeek+"&per_day=true", "csv"))
	var actual []string
	for _, item := range listAdjustments(team.Manager) {
		actual = append(actual, fmt.Sprintf("%s %d: %d to %d", item.Name, item.Date.Day(), item.Locked.WorkedMin, item.Current.WorkedMin))
	}
	require.Equal(t, []string{
		"Cal Colleague 5: 0 to 480", "Wen Worker 1: 480 to 480", "Wen Worker 2: 0 to 0", "Wen Worker 3: 0 to 0", "Wen Worker 4: 0 to 0",
	}, actual)
}

func TestRenamingALeaveTypeIsNoAdjustment(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Manager.GrantLeave(team.Worker, "2027-03-02", "2027-03-02")
	lockFirstWeek(team.Admin)

	team.Admin.Put("/leave/types/"+team.Admin.FindLeaveType("Annual").ID.String(), JSON{"name": "Vacation"}).RequireSuccess()

	require.Empty(t, listAdjustments(team.Admin))
}

func TestPeriodCanSpanLockedAndOpenDates(t *testing.T) {
	team := apitest.New(t).NewTeam()
	workDay(team.Worker, 1)
	workDay(team.Worker, 7)
	lockFirstWeek(team.Admin)
	workDay(team.Worker, 8)

	detail := apitest.Decode[api.TimesheetDetail](team.Admin.Get("/timesheets/members/" + team.Worker.ID.String() + "?from=2027-03-07&to=2027-03-08"))

	require.Equal(t, 960, detail.Timesheet.Figures.WorkedMin)
	require.True(t, detail.Days[0].IsLocked)
	require.False(t, detail.Days[1].IsLocked)
}

func TestUnlockingRecordsItsReasonAndRestoresLiveFigures(t *testing.T) {
	team := apitest.New(t).NewTeam()
	lock := lockFirstWeek(team.Admin)
	uploadDay(team.Worker, 1)
	unlockPeriod(team.Admin, lock, " ").RequireFieldError("reason")

	released := apitest.Decode[api.TimesheetLock](unlockPeriod(team.Admin.AddHRMember(), lock, "Late upload"))

	require.Equal(t, "Hana HR", *released.UnlockedByName)
	require.Equal(t, "Late upload", *released.UnlockReason)
	require.Equal(t, 480, getFirstWeek(team.Admin, team.Worker).Timesheet.Figures.WorkedMin)
	unlockPeriod(team.Admin, lock, "Again").RequireError(http.StatusConflict, "already_unlocked")
	require.ElementsMatch(t, []api.TimesheetLock{lockFirstWeek(team.Admin), released},
		apitest.Decode[api.TimesheetLockPage](team.Manager.Get("/timesheets/locks")).Items)
}

func TestRepeatedLockIDReturnsTheStoredOneToItsCreatorOnly(t *testing.T) {
	admin := apitest.New(t).Register()
	body := JSON{"id": uuid.New(), "from": "2027-02-01", "to": "2027-02-14"}
	lock := apitest.Decode[api.TimesheetLock](admin.Post("/timesheets/locks", body))

	require.Equal(t, lock, apitest.Decode[api.TimesheetLock](admin.Post("/timesheets/locks", body)))
	admin.AddHRMember().Post("/timesheets/locks", body).RequireError(http.StatusConflict, "id_conflict")
}

func TestLocksCannotOverlap(t *testing.T) {
	admin := apitest.New(t).Register()
	admin.Post("/timesheets/locks", JSON{"from": "2027-02-01", "to": "2027-02-14"}).RequireSuccess()

	admin.Post("/timesheets/locks", JSON{"from": "2027-02-14", "to": "2027-02-28"}).RequireError(http.StatusConflict, "period_locked")
}

func TestPeriodIsLockedOnlyAfterItsLastShiftEnds(t *testing.T) {
	env := apitest.New(t)
	admin, body := env.Register(), JSON{"from": "2027-03-01", "to": "2027-03-01"}
	admin.AddShift(admin, "2027-03-01", admin.AddTemplate("22:00", "06:00", nil))

	admin.Post("/timesheets/locks", body).RequireFieldError("to")
	env.Clock.Set(getTime(2, 5, 0))
	admin.Post("/timesheets/locks", body).RequireFieldError("to")
	env.Clock.Set(getTime(2, 6, 0))
	admin.Post("/timesheets/locks", body).RequireSuccess()
}

func TestLocksAreChangedOnlyByTheOrganisationsHR(t *testing.T) {
	team := apitest.New(t).NewTeam()
	lock := lockFirstWeek(team.Admin)

	team.Manager.Post("/timesheets/locks", JSON{"from": "2027-02-01", "to": "2027-02-28"}).RequireStatus(http.StatusForbidden)
	unlockPeriod(team.Manager, lock, "Because").RequireStatus(http.StatusForbidden)
	unlockPeriod(team.Outsider, lock, "Because").RequireStatus(http.StatusNotFound)
}

// Locking many members takes seconds, so it must not hold the row that member and settings changes wait for.
func TestLockingNeedsNoLockOnTheOrganisation(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()

	err := env.Database.RunInTx(t.Context(), func(tx *postgres.Tx) error {
		_, err := tx.LockOrganisation(t.Context(), admin.GetCaller().OrgID)
		require.Equal(t, "2027-03-07", lockFirstWeek(admin).To.String())
		return err
	})

	require.NoError(t, err)
}

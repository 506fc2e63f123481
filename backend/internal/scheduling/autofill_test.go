package scheduling_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestAutofillSkipsApprovedLeave(t *testing.T) {
	admin := apitest.New(t).Register()
	worker := admin.AddMember("Wen", nil)
	admin.AddMember("Cal", nil)
	takeLeave(worker, admin, "2027-03-09")

	batch := runAutofill(admin, nil)

	require.Len(t, batch.Shifts, 18)
	require.NotContains(t, listShiftDates(batch.Shifts, worker), "2027-03-09")
}

func TestAutofillAppliesWhatThePreviewShowed(t *testing.T) {
	team := apitest.New(t).NewTeam()
	site, id := team.Admin.AddSite(0), uuid.New()
	team.Admin.AddTemplate("22:00", "06:00", &site.ID)
	preview := runAutofill(team.Admin, JSON{"id": id, "dry_run": true})
	require.Empty(t, listShifts(team.Admin, "").Items)

	require.Equal(t, preview, runAutofill(team.Admin, JSON{"id": id}))
	require.ElementsMatch(t, preview.Shifts, listShifts(team.Admin, "").Items)
}

func TestAutofillExplainsOpenPositions(t *testing.T) {
	admin := apitest.New(t).Register()
	admin.AddMember("Wen", nil)
	setHeadcount(admin, getDayTemplate(admin), 2, 2, 2, 2, 2, 2, 2)

	batch := runAutofill(admin, nil)

	require.Len(t, batch.Shifts, 12)
	require.Len(t, batch.UnfilledPositions, 2)
	for _, position := range batch.UnfilledPositions {
		require.Equal(t, api.UnfilledReasonWeeklyLimitReached, position.Reason)
	}
}

func TestAutofillCountsOtherTeamsButNotShiftsOnLeave(t *testing.T) {
	team := apitest.New(t).NewTeam()
	template := getDayTemplate(team.Admin)
	setHeadcount(team.Admin, template, 2, 0, 0, 0, 0, 0, 0)
	team.Admin.AddShift(team.OtherManager, weekStart, template)
	team.Admin.AddShift(team.Worker, weekStart, template)
	takeLeave(team.Worker, team.Manager, weekStart)

	require.Len(t, runAutofill(team.Manager, nil).Shifts, 1)
}

func TestAutofillKeepsTheRestAcrossWeekBoundaries(t *testing.T) {
	admin := apitest.New(t).Register()
	night, early := admin.AddTemplate("22:00", "06:00", nil), admin.AddTemplate("06:00", "14:00", nil)
	setHeadcount(admin, early, 1, 0, 0, 0, 0, 0, 0)
	setHeadcount(admin, night, 0, 0, 0, 0, 0, 0, 1)
	admin.AddShift(admin, "2027-03-07", night)
	admin.AddShift(admin, "2027-03-15", early)

	batch := runAutofill(admin, nil)

	require.Empty(t, batch.Shifts)
	require.Equal(t, api.UnfilledReasonShortRest, batch.UnfilledPositions[1].Reason)
	admin.Put("/schedule/settings", JSON{"min_rest_hours": 0}).RequireSuccess()
	require.Len(t, runAutofill(admin, nil).Shifts, 2)
}

func TestConcurrentAutofillsFillTheDemandOnce(t *testing.T) {
	team := apitest.New(t).NewTeam()
	setHeadcount(team.Admin, getDayTemplate(team.Admin), 1, 1, 1, 1, 1, 1, 1)
	sendAs := func(client *apitest.Client) func() *apitest.Response {
		return func() *apitest.Response { return postBatch(client, "/schedule/autofill", nil) }
	}

	responses := apitest.SendConcurrently(sendAs(team.Admin), sendAs(team.Manager), sendAs(team.OtherManager), sendAs(team.Admin))

	require.Equal(t, []int{200, 200, 200, 200}, apitest.ListStatuses(responses))
	require.Len(t, listShifts(team.Admin, "").Items, 7)
}

func TestRepeatedBatchIDReturnsTheStoredBatchToItsAuthorOnly(t *testing.T) {
	team := apitest.New(t).NewTeam()
	setHeadcount(team.Admin, getDayTemplate(team.Admin), 4, 0, 0, 0, 0, 0, 0)
	batch := runAutofill(team.Manager, nil)

	require.Equal(t, batch, runAutofill(team.Manager, JSON{"id": batch.ID}))
	postBatch(team.Admin, "/schedule/autofill", JSON{"id": batch.ID}).RequireError(http.StatusConflict, "id_conflict")
}

func TestBatchesStayWithinTheManagersTeam(t *testing.T) {
	team := apitest.New(t).NewTeam()

	for _, path := range []string{"/schedule/autofill", "/schedule/copy"} {
		postBatch(team.Worker, path, nil).RequireStatus(http.StatusForbidden)
		postBatch(team.OtherManager, path, JSON{"member_ids": []any{team.Worker.ID}}).RequireStatus(http.StatusForbidden)
		postBatch(team.Outsider, path, JSON{"member_ids": []any{team.Worker.ID}}).RequireStatus(http.StatusNotFound)
	}
	require.Len(t, runAutofill(team.Manager, nil).Members, 3)
}

func TestInvalidAutofillInput(t *testing.T) {
	admin := apitest.New(t).Register()

	postBatch(admin, "/schedule/autofill", JSON{"week_start": "2027-03-09"}).RequireFieldError("week_start")
	postBatch(admin, "/schedule/autofill", JSON{"template_ids": []any{uuid.New()}}).RequireFieldError("template_ids")
	admin.Delete("/shift-templates/" + getDayTemplate(admin).ID.String()).RequireSuccess()
	postBatch(admin, "/schedule/autofill", nil).RequireFieldError("template_ids")
}

func TestUndoKeepsChangedAndWorkedShifts(t *testing.T) {
	admin := apitest.New(t).Register()
	batch := runAutofill(admin, nil)
	admin.Patch("/shifts/"+batch.Shifts[1].ID.String(), JSON{"template_id": admin.AddTemplate("10:00", "16:00", nil).ID}).RequireSuccess()
	admin.ClockAt("in", batch.Shifts[0].StartsAt)

	for range 2 {
		require.Equal(t, api.UndoResult{RemovedCount: 4, KeptCount: 2}, apitest.Decode[api.UndoResult](undoBatch(admin, batch)))
	}
	require.Equal(t, []string{"2027-03-08", "2027-03-09"}, listShiftDates(listShifts(admin, "").Items, admin))
}

func TestUndoIsForTheAuthorAndAdmins(t *testing.T) {
	team := apitest.New(t).NewTeam()
	batch := runAutofill(team.Manager, nil)

	undoBatch(team.Director, batch).RequireStatus(http.StatusForbidden)
	undoBatch(team.Outsider, batch).RequireStatus(http.StatusNotFound)
	undoBatch(team.Admin, batch).RequireSuccess()
	require.Empty(t, listShifts(team.Admin, "").Items)
}

func TestCopyFillsEmptyCellsAndReportsLeave(t *testing.T) {
	admin := apitest.New(t).Register()
	worker, template := admin.AddMember("Wen", nil), getDayTemplate(admin)
	takeLeave(worker, admin, "2027-03-09")
	for _, date := range []string{"2027-03-01", "2027-03-02", "2027-03-03", "2027-03-08"} {
		admin.AddShift(worker, date, template)
	}

	batch := apitest.Decode[api.ScheduleBatch](postBatch(admin, "/schedule/copy", nil))

	require.Equal(t, []string{"2027-03-10"}, listShiftDates(batch.Shifts, worker))
	require.Len(t, batch.UnfilledPositions, 1)
	require.Equal(t, "Wen is on leave", batch.UnfilledPositions[0].Message)
}

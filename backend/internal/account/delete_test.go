package account_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/dev/demo"
	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func deleteAccount(client *apitest.Client) *apitest.Response {
	return client.Post("/me/delete", JSON{"password": apitest.Password})
}

func TestDeletingAnOrganisationRemovesEveryRowAndUpload(t *testing.T) {
	env := apitest.NewIsolated(t)
	admin := seedDemo(t, env)
	admin.Patch("/me", JSON{"photo_file_id": admin.UploadPhoto().ID}).RequireSuccess()
	other := env.Register()
	otherPhoto := other.UploadPhoto()

	admin.Post("/organisation/delete", JSON{"password": demo.Password, "name": "Northwind Facilities"}).RequireSuccess()

	require.Empty(t, listTablesContaining(t, env, admin.OrgID, ""))
	require.NoDirExists(t, filepath.Join(env.UploadDir, admin.OrgID.String()))
	var counts []int
	query := "SELECT ARRAY[(SELECT count(*) FROM users), (SELECT count(*) FROM organisations)]"
	require.NoError(t, env.Database.Pool.QueryRow(t.Context(), query).Scan(&counts))
	require.Equal(t, []int{1, 1}, counts)
	admin.Get("/me").RequireStatus(http.StatusUnauthorized)
	other.Download(otherPhoto.ID).RequireSuccess()
}

func TestDeletingAnOrganisationNeedsThePassword(t *testing.T) {
	apitest.New(t).Register().Post("/organisation/delete", JSON{"password": "wrong", "name": "Acme"}).RequireFieldError("password")
}

func TestDeletingAnOrganisationNeedsItsName(t *testing.T) {
	apitest.New(t).Register().Post("/organisation/delete", JSON{"password": apitest.Password, "name": "Other"}).RequireFieldError("name")
}

func TestDeletedAccountLeavesPayrollRecordsAndNothingPersonal(t *testing.T) {
	env := apitest.NewIsolated(t)
	team := env.NewTeam()
	worker, template := team.Worker, team.Admin.AddTemplate("09:00", "17:00", nil)
	worker.Patch("/me", JSON{"phone": "+44 7700 900123", "photo_file_id": worker.UploadPhoto().ID}).RequireSuccess()
	recordRoute(worker)
	worker.ClockAt("out", apitest.GetMarchTime(1, 17, 0), apitest.BuildFix(routeLat))
	leave := apitest.Decode[api.Request](team.Colleague.SubmitLeave("2027-03-10", "2027-03-10"))
	team.Admin.PostToRequest(leave, "reassign", JSON{"member_id": worker.ID, "step": 0}).RequireSuccess()
	shift := team.Admin.AddShift(team.Colleague, "2027-03-20", template)
	team.Colleague.Submit(api.RequestKindSwap, JSON{"shift_id": shift.ID, "colleague_id": worker.ID}).RequireSuccess()

	deleteAccount(worker).RequireSuccess()

	for _, text := range []string{worker.Name, worker.Email, "7700 900123", "51.507"} {
		require.Empty(t, listTablesContaining(t, env, worker.OrgID, text), text)
	}
	month := apitest.Decode[api.AttendanceMonth](team.Admin.Get("/attendance?month=2027-03&member_id=" + worker.ID.String()))
	require.Equal(t, 480, month.Days[0].WorkedMin)
	worker.Post("/auth/login", JSON{"email": worker.Email, "password": apitest.Password}).RequireError(http.StatusUnauthorized, "wrong_credentials")
	team.Admin.PatchMember(worker, JSON{"active": true}).RequireError(http.StatusConflict, "account_deleted")
	env.StartJobs()
	env.WaitUntil(func() bool {
		uploads, err := os.ReadDir(filepath.Join(env.UploadDir, worker.OrgID.String()))
		return err == nil && len(uploads) == 0
	})
}

func TestDeletedAccountCannotBlankTextInTheAuditLog(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Admin.PatchMember(team.Manager, JSON{"role": "admin"}).RequireSuccess()
	team.Worker.Patch("/me", JSON{"name": "to admin"}).RequireSuccess()

	deleteAccount(team.Worker).RequireSuccess()

	require.Contains(t, team.Admin.ListAuditSummaries(api.AuditCategoryAccess), "Changed the role of Max Manager from manager to admin")
}

func TestDeletedAccountLeavesAuditEntriesThatOnlyResembleItsName(t *testing.T) {
	admin := apitest.New(t).Register()
	member := admin.AddMember("Locked", nil)
	admin.Post("/timesheets/locks", JSON{"from": "2027-01-01", "to": "2027-01-31"}).RequireSuccess()

	deleteAccount(member).RequireSuccess()

	require.Equal(t, []string{"Locked 1 Jan – 31 Jan 2027"}, admin.ListAuditSummaries(api.AuditCategoryLocks))
}

func TestDeletedAccountLeavesAMonthThatEqualsItsName(t *testing.T) {
	admin := apitest.New(t).Register()
	member := admin.AddMember("Mar", nil)
	colleague := admin.AddMember("Cal", nil)
	room := apitest.Decode[api.Resource](admin.Post("/resources", JSON{"name": "Loft", "type": "room"}))
	booking := JSON{"resource_id": room.ID, "title": "Review", "starts_at": "2027-03-02T09:00:00Z", "ends_at": "2027-03-02T10:00:00Z"}
	admin.Delete("/bookings/" + apitest.Decode[api.Booking](colleague.Post("/bookings", booking)).ID.String()).RequireSuccess()

	deleteAccount(member).RequireSuccess()

	require.Contains(t, colleague.ListNotifications()[0].Body, "Tue 2 Mar 09:00")
}

func TestDeletingAnAccountNeedsThePassword(t *testing.T) {
	apitest.New(t).Register().Post("/me/delete", JSON{"password": "wrong"}).RequireFieldError("password")
}

func TestLastAdminCannotDeleteTheirAccount(t *testing.T) {
	deleteAccount(apitest.New(t).Register()).RequireError(http.StatusUnprocessableEntity, "last_admin")
}

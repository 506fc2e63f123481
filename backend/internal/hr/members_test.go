package hr_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func offboard(client, leaver, successor *apitest.Client) *apitest.Response {
	return client.Post("/members/"+leaver.ID.String()+"/offboard", JSON{"successor_id": successor.ID})
}

func getHoldings(client, member *apitest.Client) api.Holdings {
	return apitest.Decode[api.Holdings](client.Get("/members/" + member.ID.String() + "/holdings"))
}

func TestOffboardingHandsReportsAndApprovalsToTheSuccessor(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Worker.SubmitLeave("2027-03-10", "2027-03-10").RequireSuccess()
	team.Admin.AddShift(team.Manager, "2027-03-05", team.Admin.AddTemplate("09:00", "17:00", nil))
	require.Equal(t, api.Holdings{ReportCount: 2, ApprovalCount: 1, ShiftCount: 1}, getHoldings(team.Admin, team.Manager))

	offboard(team.Admin, team.Manager, team.OtherManager).RequireSuccess()

	require.Equal(t, api.Holdings{}, getHoldings(team.Admin, team.Manager))
	require.Equal(t, api.Holdings{ReportCount: 2, ApprovalCount: 1}, getHoldings(team.Admin, team.OtherManager))
	team.Manager.Get("/me").RequireStatus(http.StatusUnauthorized)
	team.Director.Get("/route?date=2027-03-01&member_id=" + team.Worker.ID.String()).RequireStatus(http.StatusForbidden)
}

func TestSuccessorFromTheLeaversTeamMovesUp(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Admin.PatchMember(team.Colleague, JSON{"role": "manager"}).RequireSuccess()

	offboard(team.Admin, team.Manager, team.Colleague).RequireSuccess()

	require.Equal(t, &team.Director.ID, team.Admin.FindMember("Cal").ManagerID)
	require.Equal(t, &team.Colleague.ID, team.Admin.FindMember("Wen").ManagerID)
}

func TestUnsuitableSuccessorIsRefused(t *testing.T) {
	team := apitest.New(t).NewTeam()

	for _, successor := range []*apitest.Client{team.Manager, team.Worker, team.Outsider} {
		offboard(team.Admin, team.Manager, successor).RequireFieldError("successor_id")
	}
}

func TestHRChangesProfilesButNoAccess(t *testing.T) {
	team := apitest.New(t).NewTeam()
	hr := team.Admin.AddHRMember()

	member := apitest.Decode[api.Member](hr.PatchMember(team.Worker, JSON{"title": " Engineer ", "hire_date": "2024-03-04"}))

	require.Equal(t, []string{"Engineer", "2024-03-04"}, []string{member.Title, member.HireDate.String()})
	for _, patch := range []JSON{{"role": "admin"}, {"permissions": []string{"finance"}}, {"manager_id": nil}, {"active": false}} {
		hr.PatchMember(team.Worker, patch).RequireStatus(http.StatusForbidden)
	}
	offboard(hr, team.Worker, team.Manager).RequireStatus(http.StatusForbidden)
	hr.Post("/members/"+team.Worker.ID.String()+"/reset-code", nil).RequireStatus(http.StatusForbidden)
}

func TestMemberListFilters(t *testing.T) {
	team := apitest.New(t).NewTeam()
	department := apitest.Decode[api.Department](team.Admin.Post("/departments", JSON{"name": "Depot"}))
	team.Admin.PatchMember(team.Worker, JSON{"department_id": department.ID}).RequireSuccess()

	for query, expectedCount := range map[string]int{
		"department_id=" + department.ID.String(): 1, "q=depot": 1, "manager_id=" + team.Manager.ID.String(): 2, "top_level_only=true": 3,
	} {
		require.Len(t, apitest.Decode[api.MemberPage](team.Worker.Get("/members?"+query)).Items, expectedCount, query)
	}
}

func TestDepartmentNamesAreUnique(t *testing.T) {
	admin := apitest.New(t).Register()
	admin.Post("/departments", JSON{"name": "Depot"}).RequireSuccess()

	admin.Post("/departments", JSON{"name": " depot"}).RequireFieldError("name")
}

func TestArchivedDepartmentHasNoMembers(t *testing.T) {
	admin := apitest.New(t).Register()
	department := apitest.Decode[api.Department](admin.Post("/departments", JSON{"name": "Depot"}))
	admin.PatchMember(admin, JSON{"department_id": department.ID}).RequireSuccess()

	admin.Delete("/departments/" + department.ID.String()).RequireSuccess()

	require.Nil(t, admin.FindMember("Ana").DepartmentID)
	admin.PatchMember(admin, JSON{"department_id": department.ID}).RequireFieldError("department_id")
}

func TestProfilePhotoIsOpenToColleaguesUntilRemoved(t *testing.T) {
	team := apitest.New(t).NewTeam()
	photo := team.Worker.UploadPhoto()

	team.Worker.Patch("/me", JSON{"photo_file_id": photo.ID}).RequireSuccess()
	team.Colleague.Download(photo.ID).RequireSuccess()
	team.Colleague.Patch("/me", JSON{"photo_file_id": photo.ID}).RequireFieldError("photo_file_id")

	team.Worker.Patch("/me", JSON{"photo_file_id": nil}).RequireSuccess()
	team.Colleague.Download(photo.ID).RequireStatus(http.StatusForbidden)
}

func TestAccessChangesAreAudited(t *testing.T) {
	team := apitest.New(t).NewTeam()

	team.Admin.PatchMember(team.Worker, JSON{"role": "manager", "permissions": []string{"hr"}, "manager_id": team.Director.ID}).RequireSuccess()
	offboard(team.Admin, team.Worker, team.Manager).RequireSuccess()

	summaries := team.Admin.ListAuditSummaries(api.AuditCategoryAccess)
	require.Subset(t, summaries, []string{
		"Changed the role of Wen Worker from employee to manager", "Gave Wen Worker HR access",
		"Made Dina Director the manager of Wen Worker", "Offboarded Wen Worker and handed over to Max Manager",
	})
}

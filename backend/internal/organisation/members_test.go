package organisation_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func listNames(client *apitest.Client, query string) []string {
	names := []string{}
	for _, member := range apitest.Decode[api.MemberPage](client.Get("/members?" + query)).Items {
		names = append(names, member.Name)
	}
	return names
}

// createChain returns an admin and the manager chain Dee > Mia > Ben.
func createChain(t *testing.T) (admin, dee, mia, ben *apitest.Client) {
	admin = apitest.New(t).Register()
	dee = admin.AddMember("Dee", JSON{"role": "manager"})
	mia = admin.AddMember("Mia", JSON{"role": "manager", "manager_id": dee.ID})
	return admin, dee, mia, admin.AddMember("Ben", JSON{"manager_id": mia.ID})
}

func TestTeamIsEveryoneBelowTheManager(t *testing.T) {
	_, dee, _, _ := createChain(t)

	require.Equal(t, []string{"Ben", "Dee", "Mia"}, listNames(dee, "team_only=true"))
}

func TestMovingAManagerMovesTheirTeam(t *testing.T) {
	admin, dee, mia, _ := createChain(t)
	zed := admin.AddMember("Zed", JSON{"role": "manager"})

	admin.PatchMember(mia, JSON{"manager_id": zed.ID}).RequireSuccess()

	require.Equal(t, []string{"Ben", "Mia", "Zed"}, listNames(zed, "team_only=true"))
	require.Equal(t, []string{"Dee"}, listNames(dee, "team_only=true"))
}

func TestNullClearsTheManager(t *testing.T) {
	admin, _, _, ben := createChain(t)

	require.Nil(t, apitest.Decode[api.Member](admin.PatchMember(ben, JSON{"manager_id": nil})).ManagerID)
}

func TestAbsentFieldKeepsTheManager(t *testing.T) {
	admin, _, mia, ben := createChain(t)

	require.Equal(t, &mia.ID, apitest.Decode[api.Member](admin.PatchMember(ben, JSON{"is_field": true})).ManagerID)
}

func TestManagerCycleIsRefused(t *testing.T) {
	admin, dee, mia, _ := createChain(t)

	admin.PatchMember(dee, JSON{"manager_id": mia.ID}).RequireFieldError("manager_id")
	admin.PatchMember(dee, JSON{"manager_id": dee.ID}).RequireFieldError("manager_id")
}

func TestEmployeeCannotBeAManager(t *testing.T) {
	admin, _, _, ben := createChain(t)

	admin.PatchMember(admin, JSON{"manager_id": ben.ID}).RequireFieldError("manager_id")
}

func TestDeactivatedManagersReportsMoveUp(t *testing.T) {
	admin, dee, mia, ben := createChain(t)

	admin.PatchMember(mia, JSON{"active": false}).RequireSuccess()

	require.Equal(t, &dee.ID, apitest.Decode[api.Me](ben.Get("/me")).Member.ManagerID)
}

func TestDemotedManagerLosesTheirTeamAtOnce(t *testing.T) {
	admin, _, mia, _ := createChain(t)

	admin.PatchMember(mia, JSON{"role": "employee"}).RequireSuccess()

	require.Equal(t, []string{"Mia"}, listNames(mia, "team_only=true"))
}

func TestLastAdminCannotBeRemoved(t *testing.T) {
	admin := apitest.New(t).Register()

	admin.PatchMember(admin, JSON{"role": "manager"}).RequireError(422, "last_admin")
	admin.PatchMember(admin, JSON{"active": false}).RequireError(422, "last_admin")
}

func TestTwoAdminsCannotBothResignAtOnce(t *testing.T) {
	ana := apitest.New(t).Register()
	eve := ana.AddMember("Eve", JSON{"role": "admin"})

	responses := apitest.SendConcurrently(
		func() *apitest.Response { return ana.PatchMember(ana, JSON{"role": "employee"}) },
		func() *apitest.Response { return eve.PatchMember(eve, JSON{"role": "employee"}) },
	)

	require.ElementsMatch(t, []int{200, 422}, apitest.ListStatuses(responses))
}

func TestManagerCannotChangeMembers(t *testing.T) {
	_, _, mia, ben := createChain(t)

	mia.PatchMember(ben, JSON{"role": "admin"}).RequireStatus(http.StatusForbidden)
}

func TestAnotherOrganisationsMemberIsNotFound(t *testing.T) {
	env := apitest.New(t)
	admin, outsider := env.Register(), env.Register()

	admin.Get("/members/" + outsider.ID.String()).RequireStatus(http.StatusNotFound)
	admin.PatchMember(outsider, JSON{"is_field": true}).RequireStatus(http.StatusNotFound)
}

func TestOnlyAdminsListDeactivatedMembers(t *testing.T) {
	admin, _, mia, ben := createChain(t)
	admin.PatchMember(ben, JSON{"active": false}).RequireSuccess()

	require.Equal(t, []string{"Ben"}, listNames(admin, "active=false"))
	mia.Get("/members?active=false").RequireStatus(http.StatusForbidden)
}

func TestSearchIgnoresCaseAndAccents(t *testing.T) {
	admin := apitest.New(t).Register()
	admin.AddMember("Zoë Müller", nil)

	require.Equal(t, []string{"Zoë Müller"}, listNames(admin, "q=MULLER"))
}

func TestSearchFollowsAProfileChange(t *testing.T) {
	admin := apitest.New(t).Register()
	ben := admin.AddMember("Ben", nil)

	admin.PatchMember(ben, JSON{"name": "Benedict", "title": "Fitter", "employee_number": "N-17"}).RequireSuccess()

	for _, term := range []string{"benedict", "fitter", "n-17", ben.Email} {
		require.Equal(t, []string{"Benedict"}, listNames(admin, "q="+term), term)
	}
}

func TestSearchFollowsADepartmentsName(t *testing.T) {
	admin := apitest.New(t).Register()
	department := apitest.Decode[api.Department](admin.Post("/departments", JSON{"name": "Depot"}))
	admin.PatchMember(admin.AddMember("Ben", nil), JSON{"department_id": department.ID}).RequireSuccess()

	admin.Put("/departments/"+department.ID.String(), JSON{"name": "Stores"}).RequireSuccess()

	require.Equal(t, []string{"Ben"}, listNames(admin, "q=stores"))
	require.Empty(t, listNames(admin, "q=depot"))
}

func TestSearchTreatsWildcardsAsText(t *testing.T) {
	require.Empty(t, listNames(apitest.New(t).Register(), "q=%25"))
}

func TestPagesSplitMembersWithEqualNames(t *testing.T) {
	admin := apitest.New(t).Register()
	expectedIDs := []uuid.UUID{admin.ID, admin.AddMember("Ben", nil).ID, admin.AddMember("Ben", nil).ID}

	first := apitest.Decode[api.MemberPage](admin.Get("/members?limit=2"))
	second := apitest.Decode[api.MemberPage](admin.Get("/members?limit=2&cursor=" + *first.NextCursor))

	require.ElementsMatch(t, expectedIDs, []uuid.UUID{first.Items[0].ID, first.Items[1].ID, second.Items[0].ID})
	require.Nil(t, second.NextCursor)
}

func TestNameLimitCountsCodePoints(t *testing.T) {
	admin := apitest.New(t).Register()

	admin.Patch("/me", JSON{"name": strings.Repeat("王", 200)}).RequireSuccess()
	admin.Patch("/me", JSON{"name": strings.Repeat("王", 201)}).RequireFieldError("name")
}

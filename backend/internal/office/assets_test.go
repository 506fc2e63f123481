package office_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func issueLaptop(admin, holder *apitest.Client) (path string) {
	path = "/assets/" + apitest.Decode[api.Asset](admin.Post("/assets", JSON{"name": "Laptop", "tag": "IT-1"})).ID.String()
	admin.Post(path+"/issue", JSON{"member_id": holder.ID}).RequireSuccess()
	return path
}

func listAssets(client *apitest.Client, query string) []api.Asset {
	return apitest.Decode[api.AssetPage](client.Get("/assets" + query)).Items
}

func TestIssuedAssetMustBeReturnedBeforeItMovesOn(t *testing.T) {
	team := apitest.New(t).NewTeam()
	path := issueLaptop(team.Admin, team.Worker)

	team.Admin.Post(path+"/issue", JSON{"member_id": team.Colleague.ID}).RequireError(http.StatusConflict, "asset_issued")
	team.Admin.Delete(path).RequireError(http.StatusConflict, "asset_issued")
	team.Admin.Post(path+"/return", JSON{"comment": "Scratched"}).RequireSuccess()
	history := *apitest.Decode[api.Asset](team.Admin.Post(path+"/issue", JSON{"member_id": team.Colleague.ID})).History

	require.Equal(t, team.Colleague.ID, history[0].Member.ID)
	require.Equal(t, "Scratched", *history[1].ReturnNote)
}

func TestMemberSeesOnlyTheAssetsThatTheyHold(t *testing.T) {
	team := apitest.New(t).NewTeam()
	path := issueLaptop(team.Admin, team.Worker)

	require.Len(t, listAssets(team.Worker, ""), 1)
	require.Empty(t, listAssets(team.Manager, ""))
	team.Worker.Get(path).RequireSuccess()
	team.Manager.Get(path).RequireStatus(http.StatusForbidden)
	team.Manager.Get("/assets?holder_id=" + team.Worker.ID.String()).RequireStatus(http.StatusForbidden)
	team.Worker.Post(path+"/return", JSON{}).RequireStatus(http.StatusForbidden)
	team.Outsider.Post(path+"/return", JSON{}).RequireStatus(http.StatusNotFound)
}

func TestAssetsAreFilteredByAvailability(t *testing.T) {
	admin := apitest.New(t).Register()
	issueLaptop(admin, admin)
	drill := apitest.Decode[api.Asset](admin.Post("/assets", JSON{"name": "Drill"}))

	require.Equal(t, []api.Asset{{ID: drill.ID, Name: "Drill"}}, listAssets(admin, "?is_issued=false"))
}

func TestAssetsAreFoundByTag(t *testing.T) {
	admin := apitest.New(t).Register()
	issueLaptop(admin, admin)
	admin.Post("/assets", JSON{"name": "Drill"}).RequireSuccess()

	require.Len(t, listAssets(admin, "?q=it-1"), 1)
}

func TestAssetsAreFoundByTheirHoldersNameAlone(t *testing.T) {
	admin := apitest.New(t).Register()
	holder := admin.AddMember("Zoë", nil)
	issueLaptop(admin, holder)

	require.Len(t, listAssets(admin, "?q=zoe"), 1)
	require.Empty(t, listAssets(admin, "?q="+holder.Email))
}

func TestDuplicateAssetTagIsAFieldError(t *testing.T) {
	admin := apitest.New(t).Register()
	issueLaptop(admin, admin)

	admin.Post("/assets", JSON{"name": "Phone", "tag": "it-1"}).RequireFieldError("tag")
}

func TestOffboardingIssuesAssetsToTheSuccessor(t *testing.T) {
	team := apitest.New(t).NewTeam()
	path := issueLaptop(team.Admin, team.Worker)

	offboard(team.Admin, team.Worker, team.Colleague)

	require.Len(t, *apitest.Decode[api.Asset](team.Colleague.Get(path)).History, 2)
}

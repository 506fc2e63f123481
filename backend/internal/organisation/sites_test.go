package organisation_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func buildSite() JSON {
	return JSON{"id": uuid.New(), "name": "Riverside", "lat": 51.5, "lng": -0.1, "radius_m": 100}
}

func listSites(client *apitest.Client) []api.Site {
	return apitest.Decode[api.SitePage](client.Get("/sites")).Items
}

func TestRepeatedCreateReturnsTheStoredSite(t *testing.T) {
	admin, input := apitest.New(t).Register(), buildSite()
	stored := apitest.Decode[api.Site](admin.Post("/sites", input))
	input["name"] = "Harbour"

	require.Equal(t, stored, apitest.Decode[api.Site](admin.Post("/sites", input)))
}

func TestAnotherMembersSiteIDConflicts(t *testing.T) {
	admin, input := apitest.New(t).Register(), buildSite()
	admin.Post("/sites", input).RequireSuccess()

	admin.AddMember("Eve", JSON{"role": "admin"}).Post("/sites", input).RequireStatus(http.StatusConflict)
}

func TestZeroIsAValidCoordinate(t *testing.T) {
	apitest.New(t).Register().Post("/sites", JSON{"name": "Buoy", "lat": 0, "lng": 0, "radius_m": 50}).RequireSuccess()
}

func TestSiteValuesAreRangeChecked(t *testing.T) {
	response := apitest.New(t).Register().Post("/sites", JSON{"name": "Riverside", "lng": 181, "radius_m": 49})

	for _, path := range []string{"lat", "lng", "radius_m"} {
		response.RequireFieldError(path)
	}
}

func TestUpdatedSiteIsListed(t *testing.T) {
	admin, input := apitest.New(t).Register(), buildSite()
	site := apitest.Decode[api.Site](admin.Post("/sites", input))
	input["radius_m"] = 300

	admin.Put("/sites/"+site.ID.String(), input).RequireSuccess()

	require.Equal(t, 300, listSites(admin)[0].RadiusM)
}

func TestArchivedSiteIsNotListed(t *testing.T) {
	admin := apitest.New(t).Register()
	site := apitest.Decode[api.Site](admin.Post("/sites", buildSite()))

	admin.Delete("/sites/" + site.ID.String()).RequireSuccess()

	require.Empty(t, listSites(admin))
}

func TestOnlyItsAdminsChangeASite(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	path := "/sites/" + apitest.Decode[api.Site](admin.Post("/sites", buildSite())).ID.String()

	for client, status := range map[*apitest.Client]int{admin.AddMember("Mia", JSON{"role": "manager"}): 403, env.Register(): 404} {
		client.Put(path, buildSite()).RequireStatus(status)
		client.Delete(path).RequireStatus(status)
	}
}

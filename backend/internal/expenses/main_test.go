package expenses_test

import (
	"maps"
	"testing"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
	"daymark/backend/internal/platform/page"
)

type JSON = apitest.JSON

func TestMain(m *testing.M) { apitest.RunMain(m) }

// newTeam returns a team whose Colleague has the finance permission.
func newTeam(t *testing.T) apitest.Team {
	team := apitest.New(t).NewTeam()
	team.Admin.PatchMember(team.Colleague, JSON{"permissions": []string{"finance"}}).RequireSuccess()
	return team
}

func buildItem(amountMinor int, overrides ...JSON) JSON {
	item := JSON{"category": "Meals", "amount_minor": amountMinor, "date": "2027-02-26"}
	for _, override := range overrides {
		maps.Copy(item, override)
	}
	return item
}

func buildClaim(claimant *apitest.Client, items ...JSON) JSON {
	return JSON{"template_id": claimant.FindForm(api.RequestKindExpense).ID, "items": items}
}

func postClaim(claimant *apitest.Client, items ...JSON) *apitest.Response {
	return claimant.Post("/requests", buildClaim(claimant, items...))
}

func submitClaim(claimant *apitest.Client, items ...JSON) api.Request {
	return apitest.Decode[api.Request](postClaim(claimant, items...))
}

func approveClaim(team apitest.Team, amountMinor int) api.Request {
	return team.Manager.Approve(submitClaim(team.Worker, buildItem(amountMinor)))
}

func buildPayment(paidOn string, claims ...api.Request) JSON {
	requestIDs := page.Map(claims, func(claim api.Request) uuid.UUID { return claim.ID })
	return JSON{"id": uuid.New(), "request_ids": requestIDs, "paid_on": paidOn, "reference": "BACS 17"}
}

func listAmounts(client *apitest.Client, query string) []int {
	return page.Map(apitest.Decode[api.RequestPage](client.Get("/claims?"+query)).Items, func(claim api.Request) int { return claim.TotalMinor })
}

package sales_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

// requireStoredTotalsMatch compares an admin's pipeline, which is stored, with one that is summed on read.
// The team's Director must see every opportunity.
func requireStoredTotalsMatch(t *testing.T, team apitest.Team) {
	t.Helper()
	require.Equal(t, apitest.Decode[api.Pipeline](team.Director.Get("/pipeline")), apitest.Decode[api.Pipeline](team.Admin.Get("/pipeline")))
}

func TestStoredTotalsFollowEachChangeOfAnOpportunity(t *testing.T) {
	team := apitest.New(t).NewTeam()
	customer := addCustomer(team.Worker, "Alder")
	addOpportunity(team.Worker, customer, JSON{"amount_minor": 0})
	path := getOpportunityPath(addOpportunity(team.Worker, customer))
	requireStoredTotalsMatch(t, team)

	for _, patch := range []JSON{{"amount_minor": 700}, {"title": "Other"}, {"stage": "won"}, {"stage": "proposal", "amount_minor": 900}} {
		team.Worker.Patch(path, patch).RequireSuccess()
		requireStoredTotalsMatch(t, team)
	}
}

func TestStoredTotalsLeaveOutAnArchivedCustomer(t *testing.T) {
	team := apitest.New(t).NewTeam()
	archived := addCustomer(team.Worker, "Alder")
	addOpportunity(team.Worker, archived)
	addOpportunity(team.Worker, archived, JSON{"stage": "won"})
	addOpportunity(team.Worker, addCustomer(team.Worker, "Birch"))

	team.Worker.Delete(getCustomerPath(archived)).RequireSuccess()

	requireStoredTotalsMatch(t, team)
}

func TestStoredTotalsCountConcurrentOppositeStageChanges(t *testing.T) {
	team := apitest.New(t).NewTeam()
	var group sync.WaitGroup
	for _, stages := range [][]string{{"lead", "won"}, {"won", "lead"}} {
		path := getOpportunityPath(addOpportunity(team.Worker, addCustomer(team.Worker, "Alder")))
		group.Go(func() {
			for index := range 20 {
				team.Worker.Patch(path, JSON{"stage": stages[index%2]}).RequireSuccess()
			}
		})
	}
	group.Wait()

	requireStoredTotalsMatch(t, team)
}

func TestAdminsPipelineIsFilteredByOwner(t *testing.T) {
	team := apitest.New(t).NewTeam()
	addOpportunity(team.Worker, addCustomer(team.Worker, "Alder"), JSON{"amount_minor": 700})
	addOpportunity(team.Manager, addCustomer(team.Manager, "Birch"))

	require.Equal(t, 700, getLeadTotal(team.Admin, "member_id="+team.Worker.ID.String()).TotalMinor)
}

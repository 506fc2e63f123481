package sales_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestLostOpportunityNeedsAReason(t *testing.T) {
	worker := apitest.New(t).NewTeam().Worker
	path := getOpportunityPath(addOpportunity(worker, addCustomer(worker, "Alder")))

	worker.Patch(path, JSON{"stage": "lost", "lost_reason": " "}).RequireFieldError("lost_reason")
}

func TestClosingAnOpportunityClearsItsFollowUp(t *testing.T) {
	worker := apitest.New(t).NewTeam().Worker
	path := getOpportunityPath(addOpportunity(worker, addCustomer(worker, "Alder"), JSON{"follow_up_date": "2027-03-05"}))

	lost := apitest.Decode[api.Opportunity](worker.Patch(path, JSON{"stage": "lost", "lost_reason": "Price"}))

	require.Nil(t, lost.FollowUpDate)
}

func TestStageChangeIsLoggedWithItsReason(t *testing.T) {
	worker := apitest.New(t).NewTeam().Worker
	customer := addCustomer(worker, "Alder")

	worker.Patch(getOpportunityPath(addOpportunity(worker, customer)), JSON{"stage": "lost", "lost_reason": "Price"}).RequireSuccess()

	activities := listActivities(worker, customer)
	require.Len(t, activities, 1)
	require.Equal(t, []any{api.OpportunityStageLost, "Price"}, []any{*activities[0].Stage, activities[0].Body})
}

func TestPipelineSumsOnlyVisibleOpportunities(t *testing.T) {
	team := apitest.New(t).NewTeam()
	addOpportunity(team.Worker, addCustomer(team.Worker, "Alder"))
	addOpportunity(team.Manager, addCustomer(team.Manager, "Birch"), JSON{"amount_minor": 700})
	addOpportunity(team.OtherManager, addCustomer(team.OtherManager, "Cedar"))

	require.Equal(t, api.StageTotal{Stage: api.OpportunityStageLead, OpportunityCount: 2, TotalMinor: 5700}, getLeadTotal(team.Manager, ""))
	require.Equal(t, 700, getLeadTotal(team.Manager, "mine_only=true").TotalMinor)
}

func TestOpportunityOfAnotherTeamIsNeitherListedNorEditable(t *testing.T) {
	team := apitest.New(t).NewTeam()
	visible := addOpportunity(team.Worker, addCustomer(team.Worker, "Alder"))
	hidden := addOpportunity(team.OtherManager, addCustomer(team.OtherManager, "Cedar"))

	require.Equal(t, []api.Opportunity{visible}, listOpportunities(team.Manager, ""))
	team.Manager.Patch(getOpportunityPath(hidden), JSON{"title": "Other"}).RequireStatus(http.StatusForbidden)
}

func TestOwnerListsAnOpportunityOfACustomerThatTheyCannotOpen(t *testing.T) {
	team := apitest.New(t).NewTeam()
	expected := addOpportunity(team.OtherManager, addCustomer(team.OtherManager, "Cedar"), JSON{"owner_id": team.Worker.ID})

	require.Equal(t, []api.Opportunity{expected}, listOpportunities(team.Worker, ""))
}

func TestOpportunityOfAnArchivedCustomerIsListedOnlyUnderThatCustomer(t *testing.T) {
	worker := apitest.New(t).NewTeam().Worker
	customer := addCustomer(worker, "Alder")
	addOpportunity(worker, customer)

	worker.Delete(getCustomerPath(customer)).RequireSuccess()

	require.Empty(t, listOpportunities(worker, ""))
	require.Zero(t, getLeadTotal(worker, "").OpportunityCount)
	require.Len(t, listOpportunities(worker, "customer_id="+customer.ID.String()), 1)
}

func TestActivityMustNameAnOpportunityOfItsCustomer(t *testing.T) {
	worker := apitest.New(t).NewTeam().Worker
	customer, other := addCustomer(worker, "Alder"), addCustomer(worker, "Birch")
	body := JSON{"type": "call", "body": "Asked for a quote", "opportunity_id": addOpportunity(worker, customer).ID}
	worker.Post(getCustomerPath(other)+"/activities", body).RequireFieldError("opportunity_id")
	created := apitest.Decode[api.Activity](worker.Post(getCustomerPath(customer)+"/activities", body))
	require.Equal(t, []api.Activity{created}, listActivities(worker, customer))
}

func TestOpportunityListsOnlyItsOwnActivities(t *testing.T) {
	worker := apitest.New(t).NewTeam().Worker
	customer := addCustomer(worker, "Alder")
	opportunity := addOpportunity(worker, customer)
	path := getCustomerPath(customer) + "/activities"
	worker.Post(path, JSON{"type": "note", "body": "Closed on Mondays"}).RequireSuccess()
	expected := apitest.Decode[api.Activity](worker.Post(path, JSON{"type": "call", "body": "Asked for a quote", "opportunity_id": opportunity.ID}))

	activities := apitest.Decode[api.ActivityPage](worker.Get(getOpportunityPath(opportunity) + "/activities"))

	require.Equal(t, []api.Activity{expected}, activities.Items)
}

func TestFollowUpRemindsOnceFromNineLocalTime(t *testing.T) {
	env := apitest.NewIsolated(t)
	admin := env.RegisterIn("Asia/Dubai", "AED")
	addOpportunity(admin, addCustomer(admin, "Alder"), JSON{"follow_up_date": "2027-03-02"})
	for _, step := range []struct{ hour, expectedCount int }{{4, 0}, {5, 1}, {6, 1}} {
		env.Clock.Set(getTime(2, step.hour, 0))
		env.RunScheduledJob("remind_follow_ups")
		require.Len(t, admin.ListNotifications(), step.expectedCount)
	}
}

func TestCurrencyIsFixedOnceAnOpportunityExists(t *testing.T) {
	admin := apitest.New(t).Register()
	addOpportunity(admin, addCustomer(admin, "Alder"))
	admin.Patch("/organisation", JSON{"currency": "EUR"}).RequireFieldError("currency")
}

func TestWonOpportunityCreatesOneLinkedProject(t *testing.T) {
	worker := apitest.New(t).NewTeam().Worker
	opportunity := addOpportunity(worker, addCustomer(worker, "Alder"))
	path := getOpportunityPath(opportunity)
	worker.Post(path+"/project", nil).RequireError(http.StatusConflict, "not_won")
	worker.Patch(path, JSON{"stage": "won"}).RequireSuccess()

	createProject := func() *apitest.Response { return worker.Post(path+"/project", nil) }
	responses := apitest.SendConcurrently(createProject, createProject)
	project := apitest.Decode[api.Project](responses[0])
	require.Equal(t, project, apitest.Decode[api.Project](responses[1]))
	require.Equal(t, &opportunity.ID, project.OpportunityID)
	require.NotNil(t, project.ThreadID)
	require.Equal(t, &project.ID, apitest.Decode[api.Opportunity](worker.Get(path)).ProjectID)
}

func TestApprovedClaimIsACostOfItsProject(t *testing.T) {
	team := apitest.New(t).NewTeam()
	project := apitest.Decode[api.Project](team.Worker.Post("/projects", JSON{"name": "Refit"}))
	items, data := []JSON{{"category": "Meals", "amount_minor": 1250, "date": "2027-03-01"}}, JSON{"project_id": project.ID}
	postClaim(team.Colleague, data, items).RequireFieldError("data.project_id")
	team.Manager.Approve(apitest.Decode[api.Request](postClaim(team.Worker, data, items)))

	path := "/projects/" + project.ID.String() + "/costs"
	require.Equal(t, 1250, apitest.Decode[api.CostPage](team.Worker.Get(path)).TotalMinor)
	team.Colleague.Get(path).RequireStatus(http.StatusForbidden)
}

func TestUnapprovedClaimIsNoCost(t *testing.T) {
	team := apitest.New(t).NewTeam()
	project := team.Worker.CreateProject()
	items, data := []JSON{{"category": "Meals", "amount_minor": 1250, "date": "2027-03-01"}}, JSON{"project_id": project.ID}
	postClaim(team.Worker, data, items).RequireSuccess()
	team.Manager.Act(apitest.Decode[api.Request](postClaim(team.Worker, data, items)), api.ApprovalActionTypeReject).RequireSuccess()

	costs := apitest.Decode[api.CostPage](team.Worker.Get("/projects/" + project.ID.String() + "/costs"))

	require.Equal(t, api.CostPage{Items: []api.Cost{}}, costs)
}

func TestOpportunitiesAreFilteredByOwner(t *testing.T) {
	team := apitest.New(t).NewTeam()
	expected := addOpportunity(team.Worker, addCustomer(team.Worker, "Harbour"))
	addOpportunity(team.Colleague, addCustomer(team.Colleague, "Orchard"))

	items := listOpportunities(team.Manager, "member_id="+team.Worker.ID.String())

	require.Equal(t, []api.Opportunity{expected}, items)
}

func TestOpportunityIsListedForTheMembersOfItsCustomer(t *testing.T) {
	team := apitest.New(t).NewTeam()
	sharedBefore := addCustomer(team.OtherManager, "Alder", JSON{"member_ids": []uuid.UUID{team.Worker.ID}})
	sharedAfter := addCustomer(team.OtherManager, "Birch")
	expected := []api.Opportunity{addOpportunity(team.OtherManager, sharedBefore), addOpportunity(team.OtherManager, sharedAfter)}
	team.OtherManager.Put(getCustomerPath(sharedAfter), JSON{"name": "Birch", "member_ids": []uuid.UUID{team.Worker.ID}}).RequireSuccess()

	require.ElementsMatch(t, expected, listOpportunities(team.Worker, ""))
	require.ElementsMatch(t, expected, listOpportunities(team.Manager, ""))
	require.Empty(t, listOpportunities(team.Colleague, ""))
}

func TestOpportunityIsFoundByTheNewNameOfItsCustomer(t *testing.T) {
	worker := apitest.New(t).NewTeam().Worker
	customer := addCustomer(worker, "Alder")
	addOpportunity(worker, customer)

	worker.Put(getCustomerPath(customer), JSON{"name": "Birch"}).RequireSuccess()

	require.Len(t, listOpportunities(worker, "q=birch"), 1)
	require.Empty(t, listOpportunities(worker, "q=alder"))
}

func TestOpportunitiesAreFilteredByStages(t *testing.T) {
	worker := apitest.New(t).NewTeam().Worker
	customer := addCustomer(worker, "Alder")
	lead, won := addOpportunity(worker, customer), addOpportunity(worker, customer, JSON{"stage": "won"})
	addOpportunity(worker, customer, JSON{"stage": "proposal"})

	require.Equal(t, []api.Opportunity{won}, listOpportunities(worker, "stages=won"))
	require.ElementsMatch(t, []api.Opportunity{lead, won}, listOpportunities(worker, "stages=lead&stages=won"))
}

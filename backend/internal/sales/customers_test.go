package sales_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestMemberSeesOwnCustomersManagerTheTeamsAndAdminAll(t *testing.T) {
	team := apitest.New(t).NewTeam()
	addCustomer(team.Worker, "Alder")
	addCustomer(team.Colleague, "Birch", JSON{"member_ids": []uuid.UUID{team.Worker.ID}})
	addCustomer(team.OtherManager, "Cedar")

	require.Equal(t, []string{"Alder", "Birch"}, listCustomerNames(team.Worker, ""))
	require.Equal(t, []string{"Birch"}, listCustomerNames(team.Colleague, ""))
	require.Equal(t, []string{"Alder", "Birch"}, listCustomerNames(team.Director, ""))
	require.Equal(t, []string{"Alder", "Birch", "Cedar"}, listCustomerNames(team.Admin, ""))
	require.Empty(t, listCustomerNames(team.Admin, "mine_only=true"))
}

func TestCustomerIsClosedToAColleagueAndUnknownToAnOutsider(t *testing.T) {
	team := apitest.New(t).NewTeam()
	own := addCustomer(team.Worker, "Alder")

	for _, suffix := range []string{"", "/activities", "/costs"} {
		team.Colleague.Get(getCustomerPath(own) + suffix).RequireStatus(http.StatusForbidden)
		team.Outsider.Get(getCustomerPath(own) + suffix).RequireStatus(http.StatusNotFound)
	}
}

func TestCustomerListPagesInNameOrderAfterRename(t *testing.T) {
	team := apitest.New(t).NewTeam()
	renamed := addCustomer(team.Worker, "Alder")
	addCustomer(team.Worker, "Birch")
	team.Worker.Put(getCustomerPath(renamed), JSON{"name": "Cedar"}).RequireSuccess()
	for _, client := range []*apitest.Client{team.Worker, team.Manager, team.Admin} {
		first := apitest.Decode[api.CustomerPage](client.Get("/customers?limit=1"))
		require.Equal(t, []string{"Cedar"}, listCustomerNames(client, "cursor="+url.QueryEscape(*first.NextCursor)))
	}
}

func TestSearchIgnoresCaseAndAccentsAndFindsChinese(t *testing.T) {
	team := apitest.New(t).NewTeam()
	addCustomer(team.Worker, "Café Zoë")
	addCustomer(team.Worker, "北京建设公司")
	addCustomer(team.Colleague, "Cafe Nero")
	require.Equal(t, []string{"Café Zoë"}, listCustomerNames(team.Worker, "q=CAFE"))
	require.Equal(t, []string{"北京建设公司"}, listCustomerNames(team.Worker, "q="+url.QueryEscape("建设")))
	require.Empty(t, listCustomerNames(team.Worker, "q=%25"))
}

func TestSharedMemberEditsCustomerButNotItsSharing(t *testing.T) {
	team := apitest.New(t).NewTeam()
	memberIDs := []uuid.UUID{team.Worker.ID}
	path := getCustomerPath(addCustomer(team.Colleague, "Alder", JSON{"member_ids": memberIDs}))
	team.Worker.Put(path, JSON{"name": "Alder Ltd", "member_ids": memberIDs}).RequireSuccess()
	team.Worker.Put(path, JSON{"name": "Alder", "owner_id": team.Worker.ID}).RequireStatus(http.StatusForbidden)
	team.Worker.Delete(path).RequireStatus(http.StatusForbidden)

	team.Manager.Put(path, JSON{"name": "Alder", "member_ids": []uuid.UUID{team.Outsider.ID}}).RequireFieldError("member_ids")
	team.Manager.Put(path, JSON{"name": "Alder", "member_ids": []uuid.UUID{}}).RequireSuccess()
	team.Worker.Get(path).RequireStatus(http.StatusForbidden)
}

func TestRepeatedCustomerIDIsStoredOnce(t *testing.T) {
	team := apitest.New(t).NewTeam()
	customer := addCustomer(team.Worker, "Alder")
	require.Equal(t, customer, addCustomer(team.Worker, "Birch", JSON{"id": customer.ID}))
	team.Colleague.Post("/customers", JSON{"id": customer.ID, "name": "Birch"}).RequireError(http.StatusConflict, "id_conflict")
}

func TestArchivedCustomerLeavesLists(t *testing.T) {
	team := apitest.New(t).NewTeam()
	customer := addCustomer(team.Worker, "Alder")
	team.Worker.Delete(getCustomerPath(customer)).RequireSuccess()
	for _, client := range []*apitest.Client{team.Worker, team.Manager, team.Admin} {
		require.Empty(t, listCustomerNames(client, ""))
	}
}

func TestArchivedCustomerIsReadOnly(t *testing.T) {
	team := apitest.New(t).NewTeam()
	customer := addCustomer(team.Worker, "Alder")
	team.Worker.Delete(getCustomerPath(customer)).RequireSuccess()

	team.Worker.Get(getCustomerPath(customer)).RequireSuccess()
	team.Worker.Put(getCustomerPath(customer), JSON{"name": "Birch"}).RequireError(http.StatusConflict, "customer_archived")
}

func TestArchivedCustomerAndItsOpportunitySaySo(t *testing.T) {
	admin := apitest.New(t).Register()
	customer := addCustomer(admin, "Alder")
	opportunity := addOpportunity(admin, customer)

	admin.Delete(getCustomerPath(customer)).RequireSuccess()

	require.True(t, apitest.Decode[api.Customer](admin.Get(getCustomerPath(customer))).IsArchived)
	require.True(t, apitest.Decode[api.Opportunity](admin.Get(getOpportunityPath(opportunity))).IsArchived)
}

func TestDeactivationHandsCustomersAndOpportunitiesToManager(t *testing.T) {
	team := apitest.New(t).NewTeam()
	opportunity := addOpportunity(team.Worker, addCustomer(team.Worker, "Alder"))
	team.Admin.PatchMember(team.Worker, JSON{"active": false}).RequireSuccess()
	require.Equal(t, []string{"Alder"}, listCustomerNames(team.Manager, "mine_only=true"))
	require.Equal(t, team.Manager.ID, apitest.Decode[api.Opportunity](team.Manager.Get(getOpportunityPath(opportunity))).OwnerID)
}

func TestCustomerChangeReachesManagersSocket(t *testing.T) {
	team := apitest.New(t).NewTeam()
	socket := team.Manager.OpenSocket()
	addCustomer(team.Worker, "Alder")
	require.Equal(t, api.LiveTopicSales, socket.ReadEvent().Topic)
}

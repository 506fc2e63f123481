package portal_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

// matchCounts is the number of search results of each kind.
type matchCounts struct{ members, requests, tasks, customers, messages int }

func countMatches(client *apitest.Client, term string) matchCounts {
	results := apitest.Decode[api.SearchResults](client.Get("/search?q=" + url.QueryEscape(term)))
	return matchCounts{len(results.Members), len(results.Requests), len(results.Tasks), len(results.Customers), len(results.Messages)}
}

// createRecords creates one record of each kind that contains text, all but the member as team.Worker.
func createRecords(team apitest.Team, text string) {
	team.Admin.AddMember(text, nil)
	team.Worker.SubmitForm(team.Worker.FindFormByName("General request"), JSON{"subject": text, "details": "None"}).RequireSuccess()
	team.Worker.CreateTask(JSON{"title": text, "project_id": team.Worker.CreateProject().ID})
	team.Worker.Post("/customers", JSON{"name": text}).RequireSuccess()
	team.Worker.SendText(team.Worker.OpenDirectThread(team.Colleague), text)
}

func TestSearchFindsChineseAndAccentedText(t *testing.T) {
	team := apitest.New(t).NewTeam()
	createRecords(team, "Café Müller 明天拜访北京客户")

	for _, term := range []string{"cafe muller", " CAFÉ ", "北京", "访", "拜访北京"} {
		require.Equal(t, matchCounts{1, 1, 1, 1, 1}, countMatches(team.Worker, term), term)
	}
}

func TestSearchReturnsOnlyWhatTheCallerMayOpen(t *testing.T) {
	team := apitest.New(t).NewTeam()
	createRecords(team, "Harbour")

	require.Equal(t, matchCounts{members: 1, requests: 1, tasks: 1, customers: 1}, countMatches(team.Admin, "harbour"))
	require.Equal(t, matchCounts{members: 1, requests: 1, tasks: 1, customers: 1}, countMatches(team.Manager, "harbour"))
	require.Equal(t, matchCounts{members: 1, messages: 1}, countMatches(team.Colleague, "harbour"))
	require.Equal(t, matchCounts{members: 1}, countMatches(team.OtherManager, "harbour"))
	require.Zero(t, countMatches(team.Outsider, "harbour"))
}

func TestSearchOpensLeaveToHRAndNotToFinance(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Worker.Submit(api.RequestKindLeave, JSON{"start_date": "2027-03-08", "end_date": "2027-03-08"}).RequireSuccess()
	team.Admin.PatchMember(team.Colleague, JSON{"permissions": []string{"hr"}}).RequireSuccess()
	team.Admin.PatchMember(team.OtherManager, JSON{"permissions": []string{"finance"}}).RequireSuccess()

	require.Equal(t, 1, countMatches(team.Colleague, "leave").requests)
	require.Equal(t, 0, countMatches(team.OtherManager, "leave").requests)
}

func TestSearchTreatsWildcardsAsText(t *testing.T) {
	team := apitest.New(t).NewTeam()
	createRecords(team, "Harbour")

	for _, term := range []string{"%", "_", `\`} {
		require.Zero(t, countMatches(team.Worker, term), term)
	}
}

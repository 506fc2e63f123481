package portal_test

import (
	"net/url"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/workflow"
)

// matchCounts is the number of search results of each kind.
type matchCounts struct{ members, requests, tasks, customers, messages int }

func fetchResults(client *apitest.Client, term string) api.SearchResults {
	return apitest.Decode[api.SearchResults](client.Get("/search?q=" + url.QueryEscape(term)))
}

func submitGeneralRequest(member *apitest.Client, subject string) api.Request {
	return apitest.Decode[api.Request](member.SubmitForm(member.FindFormByName("General request"), JSON{"subject": subject, "details": "None"}))
}

func countMatches(client *apitest.Client, term string) matchCounts {
	results := fetchResults(client, term)
	return matchCounts{len(results.Members), len(results.Requests), len(results.Tasks), len(results.Customers), len(results.Messages)}
}

// createRecords creates one record of each kind that contains text, all but the member as team.Worker.
func createRecords(team apitest.Team, text string) {
	team.Admin.AddMember(text, nil)
	submitGeneralRequest(team.Worker, text)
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

func TestSearchFindsAShortWordInScriptsWithoutSpaces(t *testing.T) {
	team := apitest.New(t).NewTeam()
	createRecords(team, "新しいガス管 서울보일러 วันนี้ไปทำงาน 北京HQ")

	for _, term := range []string{"ガス", "보일", "ไป", "hq", "京hq"} {
		require.Equal(t, matchCounts{1, 1, 1, 1, 1}, countMatches(team.Worker, term), term)
	}
}

func TestSearchMatchesOneOrTwoLettersOnlyAtTheStartOfAWord(t *testing.T) {
	team := apitest.New(t).NewTeam()
	createRecords(team, "Žuk Jaxzy-Qvist")

	for _, term := range []string{"z", "zu", "ja", "qv", "axz", "y-q"} {
		require.Equal(t, matchCounts{1, 1, 1, 1, 1}, countMatches(team.Worker, term), term)
	}
	require.Zero(t, countMatches(team.Worker, "xz"))
}

func TestSearchFindsAPendingRequestWithTheLongestTitle(t *testing.T) {
	team := apitest.New(t).NewTeam()
	title := make([]rune, workflow.MaxNameLength)
	for index := range title {
		title[index] = 0x20000 + rune(index*211)
	}
	submitGeneralRequest(team.Worker, string(title))

	require.Equal(t, 1, countMatches(team.Worker, string(title)).requests)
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
	team.Manager.Approve(apitest.Decode[api.Request](team.Worker.Submit(api.RequestKindLeave, JSON{"start_date": "2027-03-09", "end_date": "2027-03-09"})))
	team.Admin.PatchMember(team.Colleague, JSON{"permissions": []string{"hr"}}).RequireSuccess()
	team.Admin.PatchMember(team.OtherManager, JSON{"permissions": []string{"finance"}}).RequireSuccess()

	require.Equal(t, 2, countMatches(team.Colleague, "leave").requests)
	require.Equal(t, 0, countMatches(team.OtherManager, "leave").requests)
}

func TestSearchFindsTheRequestsOfAnotherTeamForTheirApprover(t *testing.T) {
	team := apitest.New(t).NewTeam()
	request := submitGeneralRequest(team.Worker, "Harbour")

	team.Admin.PostToRequest(request, "reassign", JSON{"member_id": team.OtherManager.ID, "step": 0}).RequireSuccess()
	require.Equal(t, 1, countMatches(team.OtherManager, "harbour").requests, "current approver")

	team.Worker.PostToRequest(request, "withdraw", nil).RequireSuccess()
	require.Equal(t, 1, countMatches(team.OtherManager, "harbour").requests, "past approver")
}

func TestSearchFindsADraftForItsAuthorAlone(t *testing.T) {
	team := apitest.New(t).NewTeam()
	for _, author := range []*apitest.Client{team.Worker, team.Admin} {
		body := JSON{"template_id": author.FindFormByName("General request").ID, "data": JSON{"subject": "Harbour"}}
		author.Put("/requests/"+uuid.NewString()+"/draft", body).RequireSuccess()
	}

	for client, expectedCount := range map[*apitest.Client]int{team.Worker: 1, team.Admin: 1, team.Manager: 0} {
		require.Equal(t, expectedCount, countMatches(client, "harbour").requests, client.Name)
	}
}

func TestSearchReturnsTheLatestTenRequestsWhetherPendingOrDecided(t *testing.T) {
	env := apitest.New(t)
	team := env.NewTeam()
	var latestIDs []uuid.UUID
	for index := range 12 {
		env.Clock.Advance(time.Minute)
		request := submitGeneralRequest(team.Worker, "Harbour")
		if index%2 == 0 {
			team.Manager.Approve(request)
		}
		latestIDs = slices.Insert(latestIDs, 0, request.ID)
	}

	for _, client := range []*apitest.Client{team.Manager, team.Admin} {
		actualIDs := page.Map(fetchResults(client, "harbour").Requests, func(request api.Request) uuid.UUID { return request.ID })
		require.Equal(t, latestIDs[:10], actualIDs, client.Name)
	}
}

func TestSearchFindsARequestBehindHundredsOfLaterOnes(t *testing.T) {
	env := apitest.New(t)
	team := env.NewTeam()
	request := submitGeneralRequest(team.Worker, "Harbour")
	team.Manager.Approve(request)
	_, err := env.Database.Pool.Exec(t.Context(), `
		INSERT INTO requests (org_id, id, member_id, template_id, template_name, kind, title, fields, steps, data, state, step, revision, total_minor, updated_at)
		SELECT org_id, gen_random_uuid(), member_id, template_id, template_name, kind, CASE number WHEN 300 THEN title ELSE 'Other' END,
		       fields, steps, data, state, step, revision, total_minor, updated_at + number * interval '1 second'
		FROM requests, generate_series(1, 300) number WHERE id = $1`, request.ID)
	require.NoError(t, err)

	require.Equal(t, 2, countMatches(team.Admin, "harbour").requests)
}

func TestSearchReturnsTheLatestTenMessagesOfAllThreads(t *testing.T) {
	env := apitest.New(t)
	team := env.NewTeam()
	first, second := team.Worker.OpenDirectThread(team.Colleague), team.Worker.OpenDirectThread(team.Manager)
	var latestIDs []uuid.UUID
	for _, thread := range append(slices.Repeat([]api.Thread{first}, 11), second, first) {
		env.Clock.Advance(time.Minute)
		latestIDs = slices.Insert(latestIDs, 0, team.Worker.SendText(thread, "Harbour").ID)
	}

	actualIDs := page.Map(fetchResults(team.Worker, "harbour").Messages, func(match api.MessageMatch) uuid.UUID { return match.Message.ID })

	require.Equal(t, latestIDs[:10], actualIDs)
}

func TestSearchTreatsWildcardsAsText(t *testing.T) {
	team := apitest.New(t).NewTeam()
	createRecords(team, "Harbour")

	for _, term := range []string{"%", "_", `\`} {
		require.Zero(t, countMatches(team.Worker, term), term)
	}
}

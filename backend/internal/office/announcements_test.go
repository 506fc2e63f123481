package office_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
	"daymark/backend/internal/platform/page"
)

func postAnnouncement(author *apitest.Client, title string, fields JSON) *apitest.Response {
	body := JSON{"title": title, "body": "Details follow."}
	maps.Copy(body, fields)
	return author.Post("/announcements", body)
}

func announce(author *apitest.Client, title string, fields JSON) (path string) {
	return "/announcements/" + apitest.Decode[api.Announcement](postAnnouncement(author, title, fields)).ID.String()
}

func listTitles(client *apitest.Client, query string) ([]string, *string) {
	result := apitest.Decode[api.AnnouncementPage](client.Get("/announcements" + query))
	return page.Map(result.Items, func(item api.Announcement) string { return item.Title }), result.NextCursor
}

func TestAnnouncementsArePinnedFirstThenNewestAcrossPages(t *testing.T) {
	admin := apitest.New(t).Register()
	for index, title := range []string{"Pinned", "Older", "Newer"} {
		admin.Env.Clock.Set(apitest.StartTime.Add(time.Duration(index) * time.Minute))
		announce(admin, title, JSON{"is_pinned": index == 0})
	}

	first, cursor := listTitles(admin, "?limit=1")
	rest, _ := listTitles(admin, "?cursor="+*cursor)

	require.Equal(t, []string{"Pinned", "Newer", "Older"}, append(first, rest...))
}

func TestAnnouncementsAreFoundByTitle(t *testing.T) {
	admin := apitest.New(t).Register()
	announce(admin, "Van checks", nil)
	announce(admin, "Fire drill", nil)

	titles, _ := listTitles(admin, "?q=DRILL")

	require.Equal(t, []string{"Fire drill"}, titles)
}

func TestTeamAnnouncementReachesOnlyThatTeam(t *testing.T) {
	team := apitest.New(t).NewTeam()
	path := announce(team.Director, "Van checks", JSON{"manager_id": team.Manager.ID})

	require.Equal(t, "Max Manager’s team", *apitest.Decode[api.Announcement](team.Worker.Get(path)).AudienceName)
	require.Equal(t, "Van checks", team.Worker.ListNotifications()[0].Title)
	titles, _ := listTitles(team.OtherManager, "")
	require.Empty(t, titles)
	require.Empty(t, team.OtherManager.ListNotifications())
	team.OtherManager.Get(path).RequireStatus(http.StatusForbidden)
	team.OtherManager.Post(path+"/acknowledge", nil).RequireStatus(http.StatusForbidden)
	team.Outsider.Get(path).RequireStatus(http.StatusNotFound)
}

func TestDepartmentAnnouncementReachesOnlyThatDepartment(t *testing.T) {
	team := apitest.New(t).NewTeam()
	department := apitest.Decode[api.Department](team.Admin.Post("/departments", JSON{"name": "Depot"}))
	team.Admin.PatchMember(team.Worker, JSON{"department_id": department.ID}).RequireSuccess()

	path := announce(team.Admin, "Stocktake", JSON{"department_id": department.ID})

	team.Worker.Get(path).RequireSuccess()
	team.Colleague.Get(path).RequireStatus(http.StatusForbidden)
}

func TestManagerAddressesOnlyTheirOwnTeam(t *testing.T) {
	team := apitest.New(t).NewTeam()

	postAnnouncement(team.Manager, "All", nil).RequireStatus(http.StatusForbidden)
	postAnnouncement(team.Manager, "Above", JSON{"manager_id": team.Director.ID}).RequireStatus(http.StatusForbidden)
	postAnnouncement(team.Worker, "Team", JSON{"manager_id": team.Manager.ID}).RequireStatus(http.StatusForbidden)
	path := announce(team.Manager, "Team", JSON{"manager_id": team.Manager.ID})
	team.Manager.Put(path, JSON{"title": "All", "body": "Text"}).RequireStatus(http.StatusForbidden)
}

func TestInvalidAudienceIsAFieldError(t *testing.T) {
	team := apitest.New(t).NewTeam()

	postAnnouncement(team.Admin, "A", JSON{"department_id": uuid.New()}).RequireFieldError("department_id")
	postAnnouncement(team.Admin, "A", JSON{"manager_id": team.Outsider.ID}).RequireFieldError("manager_id")
	postAnnouncement(team.Admin, "A", JSON{"manager_id": team.Manager.ID, "department_id": uuid.New()}).RequireFieldError("department_id")
}

func TestCountsForEveryoneLeaveOutTheAuthorAndDeactivatedMembers(t *testing.T) {
	admin := apitest.New(t).Register()
	reader, leaver := admin.AddMember("Wen", nil), admin.AddMember("Lee", nil)
	admin.AddMember("Cal", nil)
	path := announce(admin, "Van checks", JSON{})
	for _, client := range []*apitest.Client{admin, reader, leaver} {
		client.Post(path+"/acknowledge", nil).RequireSuccess()
	}
	admin.PatchMember(leaver, JSON{"active": false}).RequireSuccess()

	announcement := apitest.Decode[api.Announcement](admin.Get(path))

	require.Equal(t, []int{2, 1}, []int{*announcement.AudienceCount, *announcement.AcknowledgedCount})
}

func TestAuthorSeesWhoHasNotAcknowledged(t *testing.T) {
	team := apitest.New(t).NewTeam()
	path := announce(team.Manager, "Van checks", JSON{"manager_id": team.Manager.ID})
	team.Worker.Post(path+"/acknowledge", nil).RequireSuccess()

	acknowledged := apitest.Decode[api.Announcement](team.Worker.Post(path+"/acknowledge", nil))

	require.True(t, acknowledged.IsAcknowledged)
	require.Nil(t, acknowledged.AudienceCount)
	own := apitest.Decode[api.Announcement](team.Manager.Get(path))
	require.Equal(t, []int{2, 1}, []int{*own.AudienceCount, *own.AcknowledgedCount})
	unread := apitest.Decode[api.MemberRefPage](team.Manager.Get(path + "/unread-members")).Items
	require.Equal(t, []api.MemberRef{{ID: team.Colleague.ID, Name: team.Colleague.Name}}, unread)
	team.Worker.Get(path + "/unread-members").RequireStatus(http.StatusForbidden)
}

func TestEachMemberIsNotifiedOnceThroughRepeatsAndEdits(t *testing.T) {
	team := apitest.New(t).NewTeam()
	fields := JSON{"id": uuid.New(), "manager_id": team.Manager.ID}
	announce(team.Admin, "Fire drill", fields)
	path := announce(team.Admin, "Fire drill", fields)

	team.Admin.Put(path, JSON{"title": "Fire drill", "body": "Now for everyone."}).RequireSuccess()

	require.Len(t, team.Worker.ListNotifications(), 1)
	require.Len(t, team.OtherManager.ListNotifications(), 1)
}

func TestOnlyAnEditorDeletesAnAnnouncement(t *testing.T) {
	team := apitest.New(t).NewTeam()
	path := announce(team.Manager, "Van checks", JSON{"manager_id": team.Manager.ID})

	team.Worker.Delete(path).RequireStatus(http.StatusForbidden)
	team.Admin.AddHRMember().Delete(path).RequireSuccess()

	team.Manager.Get(path).RequireStatus(http.StatusNotFound)
}

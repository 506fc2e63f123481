package chat_test

import (
	"math"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestConcurrentCreatesGiveAPairOneDirectThread(t *testing.T) {
	f := newFixture(apitest.New(t))
	createAsBen := func() *apitest.Response {
		return f.ben.Post("/threads", JSON{"member_ids": apitest.ListMemberIDs(f.cal)})
	}
	createAsCal := func() *apitest.Response {
		return f.cal.Post("/threads", JSON{"member_ids": apitest.ListMemberIDs(f.ben, f.cal)})
	}

	responses := apitest.SendConcurrently(createAsBen, createAsCal, createAsBen, createAsCal)

	expectedID := f.ben.OpenDirectThread(f.cal).ID
	for _, response := range responses {
		require.Equal(t, expectedID, apitest.Decode[api.Thread](response).ID)
	}
}

func TestDirectThreadIsNamedAfterTheOtherMember(t *testing.T) {
	f := newFixture(apitest.New(t))

	require.Equal(t, "Cal", f.ben.OpenDirectThread(f.cal).Name)
	require.Equal(t, "Ben", f.cal.OpenDirectThread(f.ben).Name)
}

func TestDirectThreadIsListedForTheOtherMemberFromItsFirstMessage(t *testing.T) {
	f := newFixture(apitest.New(t))
	thread := f.ben.OpenDirectThread(f.admin)
	require.Empty(t, apitest.Decode[api.ThreadPage](f.admin.Get("/threads")).Items)

	f.ben.SendText(thread, "Hello")

	require.Len(t, apitest.Decode[api.ThreadPage](f.admin.Get("/threads")).Items, 1)
}

func TestDirectThreadTakesNoThirdMember(t *testing.T) {
	f := newFixture(apitest.New(t))
	path := "/threads/" + f.ben.OpenDirectThread(f.cal).ID.String()

	f.ben.Post(path+"/members", JSON{"member_ids": apitest.ListMemberIDs(f.admin)}).RequireError(http.StatusConflict, "direct_thread")
}

func TestThreadNeedsColleaguesOfTheOrganisation(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()

	admin.Post("/threads", JSON{"member_ids": apitest.ListMemberIDs(admin)}).RequireFieldError("member_ids")
	admin.Post("/threads", JSON{"member_ids": apitest.ListMemberIDs(env.Register())}).RequireFieldError("member_ids")
}

func TestRepeatedThreadIDIsForItsCreatorAlone(t *testing.T) {
	f := newFixture(apitest.New(t))
	body := JSON{"id": f.group.ID, "title": "Other", "member_ids": apitest.ListMemberIDs(f.admin)}

	require.Equal(t, f.group, apitest.Decode[api.Thread](f.ben.Post("/threads", body)))
	f.cal.Post("/threads", body).RequireError(http.StatusConflict, "id_conflict")
}

func TestEveryOperationIsNotFoundOutsideTheThread(t *testing.T) {
	f := newFixture(apitest.New(t))
	message := f.cal.SendText(f.group, "Hello")
	f.removeMember(f.ben, f.cal).RequireSuccess()

	for _, client := range []*apitest.Client{f.admin, f.cal} {
		for _, response := range []*apitest.Response{
			client.Get(f.path), client.Get(f.path + "/messages"), client.Get(f.path + "/changes?after_version=0"),
			client.PostMessage(f.group, JSON{"body": "Hi"}), f.deleteMessage(client, message), f.removeMember(client, f.ben),
			client.Patch(f.path, JSON{"title": "Mine"}), client.Post(f.path+"/members", JSON{"member_ids": apitest.ListMemberIDs(client)}),
			client.Put(f.path+"/mute", JSON{"is_muted": true}), client.Put(f.path+"/read", JSON{"sequence": 1}),
		} {
			response.RequireStatus(http.StatusNotFound)
		}
		require.Empty(t, apitest.Decode[api.ThreadPage](client.Get("/threads")).Items)
	}
}

func TestAnyMemberRenamesAGroup(t *testing.T) {
	f := newFixture(apitest.New(t))

	f.cal.Patch(f.path, JSON{"title": " Nights "}).RequireSuccess()

	require.Equal(t, "Nights", f.getThread(f.ben).Name)
}

func TestOnlyTheOwnerRemovesOthers(t *testing.T) {
	f := newFixture(apitest.New(t))

	f.removeMember(f.cal, f.ben).RequireStatus(http.StatusForbidden)
}

func TestOwnershipPassesOnWhenTheOwnerLeaves(t *testing.T) {
	f := newFixture(apitest.New(t))

	f.removeMember(f.ben, f.ben).RequireSuccess()

	require.Equal(t, f.cal.ID, f.getThread(f.cal).OwnerID)
}

func TestOwnershipPassesOnWhenTheOwnerIsDeactivated(t *testing.T) {
	f := newFixture(apitest.New(t))

	f.admin.PatchMember(f.ben, JSON{"active": false}).RequireSuccess()

	require.Equal(t, f.cal.ID, f.getThread(f.cal).OwnerID)
}

func TestAddedMemberSeesHistoryAsRead(t *testing.T) {
	f := newFixture(apitest.New(t))
	f.ben.SendText(f.group, "Earlier")

	f.cal.Post(f.path+"/members", JSON{"member_ids": apitest.ListMemberIDs(f.admin, f.admin, f.ben)}).RequireSuccess()

	require.Equal(t, []string{"Earlier"}, listBodies(f.listMessages(f.admin)))
	require.Zero(t, f.getThread(f.admin).UnreadCount)
}

func TestThreadsAreListedByLatestMessage(t *testing.T) {
	env := apitest.New(t)
	f := newFixture(env)
	f.ben.SendText(f.ben.OpenDirectThread(f.cal), "First")
	env.Clock.Set(apitest.StartTime.Add(time.Minute))
	f.ben.SendText(f.group, "Second")

	firstPage := apitest.Decode[api.ThreadPage](f.cal.Get("/threads?limit=1"))
	secondPage := apitest.Decode[api.ThreadPage](f.cal.Get("/threads?limit=1&cursor=" + *firstPage.NextCursor))

	require.Equal(t, "Second", firstPage.Items[0].LastMessage.Body)
	require.Equal(t, "First", secondPage.Items[0].LastMessage.Body)
}

func TestUnreadCountLeavesOutOwnAndDeletedMessages(t *testing.T) {
	f := newFixture(apitest.New(t))
	f.ben.SendText(f.group, "One")
	f.deleteMessage(f.ben, f.ben.SendText(f.group, "Two")).RequireSuccess()
	f.ben.SendText(f.group, "Three")

	require.Equal(t, 2, f.getThread(f.cal).UnreadCount)
	require.Zero(t, f.getThread(f.ben).UnreadCount)
}

func TestReadSequenceIsSharedByDevicesAndNeverMovesBack(t *testing.T) {
	f := newFixture(apitest.New(t))
	f.ben.SendText(f.group, "One")
	f.ben.SendText(f.group, "Two")
	secondDevice := f.cal.Login()

	f.cal.Put(f.path+"/read", JSON{"sequence": 2}).RequireSuccess()
	secondDevice.Put(f.path+"/read", JSON{"sequence": 1}).RequireSuccess()

	require.Zero(t, f.getThread(secondDevice).UnreadCount)
}

func TestReadSequenceStopsAtTheLastMessage(t *testing.T) {
	f := newFixture(apitest.New(t))
	f.ben.SendText(f.group, "One")

	f.cal.Put(f.path+"/read", JSON{"sequence": math.MaxInt}).RequireSuccess()
	f.ben.SendText(f.group, "Two")

	require.Equal(t, 1, f.getThread(f.cal).UnreadCount)
}

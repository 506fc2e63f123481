package chat_test

import (
	"net/http"
	"slices"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

// sendNumberedMessages sends the bodies "1" to messageCount.
func (f fixture) sendNumberedMessages(messageCount int) []api.Message {
	messages := make([]api.Message, messageCount)
	for index := range messages {
		messages[index] = f.ben.SendText(f.group, strconv.Itoa(index+1))
	}
	return messages
}

func (f fixture) getPage(query string) api.MessagePage {
	return apitest.Decode[api.MessagePage](f.cal.Get(f.path + "/messages?" + query))
}

func TestHistoryPagesUpwardWhileMessagesArrive(t *testing.T) {
	f := newFixture(apitest.New(t))
	f.sendNumberedMessages(4)

	firstPage := f.getPage("limit=2")
	f.ben.SendText(f.group, "5")
	secondPage := f.getPage("limit=2&cursor=" + *firstPage.NextCursor)

	require.Equal(t, []string{"4", "3", "2", "1"}, listBodies(append(firstPage.Items, secondPage.Items...)))
	require.Nil(t, secondPage.NextCursor)
}

func TestHistorySelectsAPage(t *testing.T) {
	f := newFixture(apitest.New(t))
	messages := f.sendNumberedMessages(7)

	for query, expected := range map[string]struct {
		bodies             []string
		hasOlder, hasNewer bool
	}{
		"around_id=" + messages[0].ID.String(): {[]string{"2", "1"}, false, true},
		"around_id=" + messages[3].ID.String(): {[]string{"5", "4", "3"}, true, true},
		"around_id=" + messages[6].ID.String(): {[]string{"7", "6", "5"}, true, false},
		"after_sequence=0":                     {[]string{"3", "2", "1"}, false, true},
		"after_sequence=5":                     {[]string{"7", "6"}, true, false},
		"after_sequence=9223372036854775807":   {[]string{}, true, false},
	} {
		actual := f.getPage("limit=3&" + query)

		require.Equal(t, expected.bodies, listBodies(actual.Items), query)
		require.Equal(t, expected.hasOlder, actual.NextCursor != nil, query)
		require.Equal(t, expected.hasNewer, actual.HasNewer, query)
	}
}

func TestOlderPageHasTheThreadsVersion(t *testing.T) {
	f := newFixture(apitest.New(t))
	messages := f.sendNumberedMessages(2)

	require.Equal(t, messages[1].Version, f.getPage("limit=1&around_id="+messages[0].ID.String()).Version)
}

func TestHistoryDoesNotOpenAroundAnotherThreadsMessage(t *testing.T) {
	f := newFixture(apitest.New(t))
	private := f.ben.SendText(f.ben.OpenDirectThread(f.admin), "Private")

	f.cal.Get(f.path + "/messages?around_id=" + private.ID.String()).RequireStatus(http.StatusNotFound)
}

func TestChangesMissAndRepeatNothingAcrossPages(t *testing.T) {
	f := newFixture(apitest.New(t))
	knownVersion := f.ben.SendText(f.group, "Known").Version
	send := func() *apitest.Response { return f.ben.PostMessage(f.group, JSON{"body": "New"}) }
	apitest.SendConcurrently(slices.Repeat([]func() *apitest.Response{send}, 201)...)

	firstPage := f.listChanges(f.cal, knownVersion)
	secondPage := f.listChanges(f.cal, firstPage.Items[199].Version)

	require.True(t, firstPage.HasMore)
	require.False(t, secondPage.HasMore)
	require.Len(t, secondPage.Items, 1)
	for index, message := range append(firstPage.Items, secondPage.Items...) {
		require.Equal(t, index+2, message.Sequence)
	}
}

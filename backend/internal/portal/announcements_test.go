package portal_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestPortalHasThreeAnnouncementsWithThePinnedOneFirst(t *testing.T) {
	team := apitest.New(t).NewTeam()
	for index := range 4 {
		team.Admin.Post("/announcements", apitest.JSON{"title": "News", "body": "Text", "is_pinned": index == 0}).RequireSuccess()
	}

	announcements := apitest.Decode[api.Portal](team.Worker.Get("/portal")).Announcements

	require.Len(t, announcements, 3)
	require.True(t, announcements[0].IsPinned)
}

package auth_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestRoleChangeMakesTheMembersAppRefetch(t *testing.T) {
	team := apitest.New(t).NewTeam()
	socket := team.Worker.OpenSocket()

	team.Admin.Patch("/members/"+team.Worker.ID.String(), apitest.JSON{"role": "manager"}).RequireSuccess()

	require.Equal(t, api.LiveTopicReady, socket.ReadEvent().Topic)
}

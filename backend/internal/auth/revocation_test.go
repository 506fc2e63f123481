package auth_test

import (
	"testing"

	"daymark/backend/internal/apitest"
	"daymark/backend/internal/platform/realtime"
)

// A stopped hub publishes nothing after a commit, like a replica that is killed at that point.
func TestRevocationNeedsNothingFromItsReplicaAfterTheCommit(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	ben := admin.AddMember("Ben", nil)
	socket := ben.On(env.NewReplica()).OpenSocket()
	env.Server.Hub.Stop()

	admin.PatchMember(ben, JSON{"active": false}).RequireSuccess()

	socket.RequireClose(realtime.CloseUnauthenticated)
}

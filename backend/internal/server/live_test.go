package server_test

import (
	"errors"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/platform/realtime"
)

// publishEvent sends a new event from the sender's replica: to memberIDs, or without any to the organisation.
func publishEvent(sender *apitest.Client, memberIDs ...uuid.UUID) api.LiveEvent {
	env, orgID := sender.Env, sender.GetCaller().OrgID
	event := api.LiveEvent{Topic: api.LiveTopicRequests, ID: new(uuid.New())}
	require.NoError(env.T, env.Database.RunInTx(env.T.Context(), func(tx *postgres.Tx) error {
		if len(memberIDs) == 0 {
			env.Server.Hub.PublishToOrganisation(tx, orgID, event)
		}
		env.Server.Hub.Publish(tx, orgID, memberIDs, event)
		return nil
	}))
	return event
}

func TestEventCrossesReplicas(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	socket := admin.On(env.NewReplica()).OpenSocket()

	require.Equal(t, publishEvent(admin, admin.ID), socket.ReadEvent())
}

func TestEventReachesOnlyItsRecipients(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	socket := admin.AddMember("Ben", nil).OpenSocket()

	publishEvent(admin, admin.ID)
	publishEvent(env.Register())

	require.Equal(t, publishEvent(admin), socket.ReadEvent())
}

func TestRolledBackEventIsNotSent(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	socket, orgID := admin.OpenSocket(), admin.GetCaller().OrgID

	require.Error(t, env.Database.RunInTx(t.Context(), func(tx *postgres.Tx) error {
		env.Server.Hub.PublishToOrganisation(tx, orgID, api.LiveEvent{Topic: api.LiveTopicSchedule})
		return errors.New("refused")
	}))

	require.Equal(t, publishEvent(admin), socket.ReadEvent())
}

func TestEventForMoreMembersThanOnePayloadHoldsArrives(t *testing.T) {
	admin := apitest.New(t).Register()
	socket := admin.OpenSocket()
	var memberIDs []uuid.UUID
	for range 1000 {
		memberIDs = append(memberIDs, uuid.New())
	}

	require.Equal(t, publishEvent(admin, append(memberIDs, admin.ID)...), socket.ReadEvent())
}

func TestSocketWithAnInvalidTokenIsClosed(t *testing.T) {
	socket := apitest.New(t).DialSocket()

	require.NoError(t, socket.Conn.WriteJSON(JSON{"token": "invalid"}))

	socket.RequireClose(realtime.CloseUnauthenticated)
}

func TestRevocationClosesTheSocketOnAnotherReplica(t *testing.T) {
	for name, revoke := range map[string]func(admin, member *apitest.Client) *apitest.Response{
		"sign-out": func(_, member *apitest.Client) *apitest.Response { return member.Post("/auth/logout", nil) },
		"deactivation": func(admin, member *apitest.Client) *apitest.Response {
			return admin.PatchMember(member, JSON{"active": false})
		},
		"password change": func(_, member *apitest.Client) *apitest.Response {
			return member.Login().Put("/auth/password", JSON{"current_password": apitest.Password, "new_password": "another password"})
		},
		"password reset": func(admin, member *apitest.Client) *apitest.Response {
			code := apitest.Decode[api.ResetCode](admin.Post("/members/"+member.ID.String()+"/reset-code", nil)).Code
			return member.Post("/auth/password-reset/confirm", JSON{"email": member.Email, "code": code, "password": "another password"})
		},
	} {
		t.Run(name, func(t *testing.T) {
			env := apitest.New(t)
			admin := env.Register()
			ben := admin.AddMember("Ben", nil)
			socket := ben.On(env.NewReplica()).OpenSocket()

			revoke(admin, ben).RequireSuccess()

			socket.RequireClose(realtime.CloseUnauthenticated)
		})
	}
}

func TestSignOutKeepsTheSocketOfAnotherSignIn(t *testing.T) {
	admin := apitest.New(t).Register()
	socket, other := admin.OpenSocket(), admin.Login()
	otherSocket := other.OpenSocket()

	other.Post("/auth/logout", nil).RequireSuccess()

	otherSocket.RequireClose(realtime.CloseUnauthenticated)
	require.Equal(t, publishEvent(admin), socket.ReadEvent())
}

func TestLostListenConnectionSendsReadyAndClosesRevokedSockets(t *testing.T) {
	env := apitest.NewIsolated(t)
	admin := env.Register()
	ben := admin.AddMember("Ben", nil)
	socket, revokedSocket := admin.OpenSocket(), ben.OpenSocket()
	_, err := env.Database.Pool.Exec(t.Context(), "DELETE FROM auth_sessions WHERE member_id = $1", ben.ID)
	require.NoError(t, err)

	_, err = env.Database.Pool.Exec(t.Context(),
		"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'listen %'")

	require.NoError(t, err)
	require.Equal(t, api.LiveTopicReady, socket.ReadEvent().Topic)
	revokedSocket.RequireClose(realtime.CloseUnauthenticated)
	require.Equal(t, publishEvent(admin), socket.ReadEvent())
}

func TestShutdownClosesSockets(t *testing.T) {
	env := apitest.New(t)
	socket := env.Register().OpenSocket()

	env.Server.Hub.Stop()

	socket.RequireClose(websocket.CloseGoingAway)
}

func TestSocketRefusesAnotherOrigin(t *testing.T) {
	_, response, err := websocket.DefaultDialer.Dial(apitest.New(t).GetSocketURL(), http.Header{"Origin": {"https://other.test"}})

	require.ErrorIs(t, err, websocket.ErrBadHandshake)
	defer response.Body.Close()
	require.Equal(t, http.StatusForbidden, response.StatusCode)
}

func TestPlainRequestToTheSocketUsesTheErrorFormat(t *testing.T) {
	apitest.New(t).NewAnonymousClient().Get("/live").RequireError(400, "upgrade_refused")
}

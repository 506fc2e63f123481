package realtime

import (
	"context"
	"errors"
	"log/slog"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
)

var testIdentity = Identity{OrgID: uuid.New(), MemberID: uuid.New()}

func newTestHub() *Hub {
	return NewHub(nil, slog.New(slog.DiscardHandler))
}

func authenticateTestToken(_ context.Context, token string) (Identity, error) {
	if token != "valid" {
		return Identity{}, errors.New("database is unavailable")
	}
	return testIdentity, nil
}

func dialHub(t *testing.T, hub *Hub) *websocket.Conn {
	server := httptest.NewServer(hub.NewHandler(HandlerOptions{Authenticate: authenticateTestToken}))
	t.Cleanup(server.Close)
	t.Cleanup(hub.registry.closeAll)
	conn, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(server.URL, "http"), nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = conn.Close() })
	require.NoError(t, conn.SetReadDeadline(time.Now().Add(time.Minute)))
	return conn
}

func openConnection(t *testing.T, hub *Hub) *websocket.Conn {
	conn := dialHub(t, hub)
	require.NoError(t, conn.WriteJSON(map[string]string{"token": "valid"}))
	require.Equal(t, api.LiveTopicReady, readEvent(t, conn).Topic)
	return conn
}

func readEvent(t *testing.T, conn *websocket.Conn) api.LiveEvent {
	var event api.LiveEvent
	require.NoError(t, conn.ReadJSON(&event))
	return event
}

func requireClose(t *testing.T, conn *websocket.Conn, code int) {
	_, _, err := conn.ReadMessage()
	require.True(t, websocket.IsCloseError(err, code), "error: %v", err)
}

func TestConnectionWithoutATokenTimesOut(t *testing.T) {
	hub := newTestHub()
	hub.timeouts.token = time.Millisecond

	requireClose(t, dialHub(t, hub), websocket.ClosePolicyViolation)
}

func TestOversizedMessageClosesTheConnection(t *testing.T) {
	conn := dialHub(t, newTestHub())

	require.NoError(t, conn.WriteJSON(map[string]string{"token": strings.Repeat("a", maxIncomingBytes)}))

	requireClose(t, conn, websocket.CloseMessageTooBig)
}

func TestDatabaseFailureDoesNotSignTheMemberOut(t *testing.T) {
	conn := dialHub(t, newTestHub())

	require.NoError(t, conn.WriteJSON(map[string]string{"token": "unverifiable"}))

	requireClose(t, conn, websocket.CloseTryAgainLater)
}

func TestClientThatAnswersNoPingIsRemoved(t *testing.T) {
	hub := newTestHub()
	hub.timeouts.pong = time.Millisecond

	requireClose(t, openConnection(t, hub), websocket.CloseTryAgainLater)

	hub.registry.closeAll()
	require.Empty(t, hub.registry.subscriptions)
}

func TestServerSendsPings(t *testing.T) {
	hub := newTestHub()
	hub.timeouts.pingInterval = time.Millisecond
	conn, errPinged := openConnection(t, hub), errors.New("ping received")
	conn.SetPingHandler(func(string) error { return errPinged })

	_, _, err := conn.ReadMessage()

	require.ErrorIs(t, err, errPinged)
}

package apitest

import (
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
)

// Socket is a client's connection to /live.
type Socket struct {
	t    testing.TB
	Conn *websocket.Conn
}

// startLiveUpdates runs on demand, because the hub holds a database connection.
func (e *Env) startLiveUpdates() {
	if e.socketURL != "" {
		return
	}
	require.NoError(e.T, e.Server.Hub.Start(e.T.Context()))
	e.T.Cleanup(e.Server.Hub.Stop)
	httpServer := httptest.NewServer(e.Server.Handler)
	e.T.Cleanup(httpServer.Close)
	e.socketURL = "ws" + strings.TrimPrefix(httpServer.URL, "http") + "/live"
}

// GetSocketURL starts live updates and returns the address of /live.
func (e *Env) GetSocketURL() string {
	e.startLiveUpdates()
	return e.socketURL
}

// DialSocket connects to /live and sends nothing.
func (e *Env) DialSocket() *Socket {
	e.T.Helper()
	conn, response, err := websocket.DefaultDialer.Dial(e.GetSocketURL(), nil)
	require.NoError(e.T, err)
	require.NoError(e.T, response.Body.Close())
	e.T.Cleanup(func() { _ = conn.Close() })
	return &Socket{t: e.T, Conn: conn}
}

// OpenSocket connects to /live, authenticates and reads `ready`.
func (c *Client) OpenSocket() *Socket {
	c.Env.T.Helper()
	socket := c.Env.DialSocket()
	require.NoError(c.Env.T, socket.Conn.WriteJSON(JSON{"token": c.Token}))
	require.Equal(c.Env.T, api.LiveTopicReady, socket.ReadEvent().Topic)
	return socket
}

// ReadEvent returns the next event.
func (s *Socket) ReadEvent() api.LiveEvent {
	s.t.Helper()
	event, err := s.read()
	require.NoError(s.t, err)
	return event
}

// WaitForEvent returns the next event of topic, and skips the others.
func (s *Socket) WaitForEvent(topic api.LiveTopic) api.LiveEvent {
	s.t.Helper()
	for {
		if event := s.ReadEvent(); event.Topic == topic {
			return event
		}
	}
}

// RequireClose skips events until the server closes the connection, and requires the given close code.
func (s *Socket) RequireClose(code int) {
	s.t.Helper()
	var err error
	for err == nil {
		_, err = s.read()
	}
	require.True(s.t, websocket.IsCloseError(err, code), "expected close code %d, got: %v", code, err)
}

func (s *Socket) read() (api.LiveEvent, error) {
	require.NoError(s.t, s.Conn.SetReadDeadline(time.Now().Add(time.Minute)))
	var event api.LiveEvent
	err := s.Conn.ReadJSON(&event)
	return event, err
}

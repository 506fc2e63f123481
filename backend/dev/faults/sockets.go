package main

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/gorilla/websocket"

	"daymark/backend/internal/api"
)

// socket is an authenticated WebSocket with a goroutine that reads it and answers pings.
type socket struct {
	// events signals an unread event. It is closed when the connection ends.
	events  chan struct{}
	readErr error
}

// openSockets returns a socket for each token, spread over the replicas. They close when ctx ends.
func (e *environment) openSockets(ctx context.Context, tokens []string) ([]*socket, error) {
	sockets := make([]*socket, len(tokens))
	return sockets, runConcurrently(ctx, len(tokens), func(_ context.Context, index int) (err error) {
		sockets[index], err = openSocket(ctx, e.selectReplica().URL, tokens[index])
		return err
	})
}

func openSocket(ctx context.Context, baseURL, token string) (*socket, error) {
	dialer := websocket.Dialer{HandshakeTimeout: requestTimeout}
	conn, response, err := dialer.DialContext(ctx, "ws"+strings.TrimPrefix(baseURL, "http")+"/live", nil)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	context.AfterFunc(ctx, func() { _ = conn.Close() })
	if err := conn.WriteJSON(map[string]string{"token": token}); err != nil {
		return nil, err
	}
	s := &socket{events: make(chan struct{}, 1)}
	go s.readEvents(conn)
	return s, s.waitForEvent()
}

func (s *socket) readEvents(conn *websocket.Conn) {
	defer close(s.events)
	for {
		var event api.LiveEvent
		if s.readErr = conn.ReadJSON(&event); s.readErr != nil {
			return
		}
		select {
		case s.events <- struct{}{}:
		default:
		}
	}
}

func (s *socket) waitForEvent() error {
	select {
	case _, isOpen := <-s.events:
		if !isOpen {
			return fmt.Errorf("read WebSocket: %w", s.readErr)
		}
		return nil
	case <-time.After(requestTimeout):
		return fmt.Errorf("WebSocket received no event within %s", requestTimeout)
	}
}

// checkLiveUpdates posts an announcement and requires an event on every socket. Any topic passes:
// a replica whose LISTEN connection returns after the announcement sends `ready` in its place.
func (e *environment) checkLiveUpdates(ctx context.Context, sockets []*socket) error {
	for _, socket := range sockets {
		select {
		case <-socket.events: // An earlier event must not satisfy the check.
		default:
		}
	}
	input := api.AnnouncementInput{Title: "Fire drill", Body: "At noon."}
	if _, err := e.postJSON(ctx, e.adminToken, "/announcements", input); err != nil {
		return err
	}
	for index, socket := range sockets {
		if err := socket.waitForEvent(); err != nil {
			return fmt.Errorf("socket %d: %w", index, err)
		}
	}
	return nil
}

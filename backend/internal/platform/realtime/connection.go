package realtime

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/apperror"
)

// CloseUnauthenticated is the close code for a token that is not, or is no longer, valid.
const CloseUnauthenticated = 4401

const (
	socketBufferBytes = 512
	maxIncomingBytes  = 2048
)

var (
	errShuttingDown = errors.New("server is shutting down")
	errNoToken      = errors.New("first message is late or has no token")
)

type timeouts struct {
	token, authentication, write, pingInterval, pong time.Duration
}

var defaultTimeouts = timeouts{
	token: 10 * time.Second, authentication: 20 * time.Second, write: 10 * time.Second, pingInterval: 30 * time.Second, pong: 75 * time.Second,
}

// Identity is the member that a connection belongs to.
type Identity struct{ OrgID, MemberID uuid.UUID }

// Authenticator returns the member of token, or apperror.ErrUnauthenticated.
type Authenticator func(ctx context.Context, token string) (Identity, error)

// HandlerOptions configure the WebSocket endpoint.
type HandlerOptions struct {
	Authenticate Authenticator
	// CheckOrigin may be nil, which refuses other origins.
	CheckOrigin func(*http.Request) bool
	// WriteError answers a request that cannot be upgraded.
	WriteError func(http.ResponseWriter, *http.Request, error)
}

// NewHandler returns the WebSocket endpoint.
func (h *Hub) NewHandler(options HandlerOptions) http.HandlerFunc {
	upgrader := websocket.Upgrader{
		ReadBufferSize: socketBufferBytes, WriteBufferSize: socketBufferBytes, CheckOrigin: options.CheckOrigin,
		Error: func(w http.ResponseWriter, r *http.Request, status int, _ error) {
			options.WriteError(w, r, apperror.New(status, "upgrade_refused", "Live updates couldn’t be started."))
		},
	}
	return func(w http.ResponseWriter, r *http.Request) {
		socket, err := upgrader.Upgrade(w, r, nil)
		if err != nil {
			return // Upgrade has written the response.
		}
		client := &connection{socket: socket, registry: h.registry, timeouts: h.timeouts, authenticator: options.Authenticate}
		// Returning from the handler frees the request and the HTTP server's buffers.
		if !h.registry.startConnection(func() { client.close(client.serve()) }) {
			client.close(errShuttingDown)
		}
	}
}

// connection has one goroutine that reads, and one that writes.
type connection struct {
	socket        *websocket.Conn
	registry      *registry
	timeouts      timeouts
	authenticator Authenticator
	token         string
}

// serve is the writer. It returns the reason to close the connection.
func (c *connection) serve() error {
	tokens, readErrors := make(chan string, 1), make(chan error, 1)
	go func() { readErrors <- c.readMessages(tokens) }()
	select {
	case c.token = <-tokens:
	case err := <-readErrors:
		return err
	case <-c.registry.closing:
		return errShuttingDown
	}

	identity, err := c.authenticate()
	if err != nil {
		return err
	}
	queue := newSubscription(identity)
	c.registry.add(queue)
	defer c.registry.remove(queue)

	pings := time.NewTicker(c.timeouts.pingInterval)
	defer pings.Stop()
	// This checks the token a second time, because a revocation before add reached no subscription.
	err = c.resync()
	for err == nil {
		select {
		case event := <-queue.events:
			err = c.writeEvent(event)
		case <-queue.resync:
			err = c.resync()
		case <-queue.reauthenticate:
			_, err = c.authenticate()
		case <-pings.C:
			err = c.socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(c.timeouts.write))
		case err = <-readErrors:
		case <-c.registry.closing:
			err = errShuttingDown
		}
	}
	return err
}

// readMessages sends the token of the first message to tokens, and then reads only to process pongs and the close.
func (c *connection) readMessages(tokens chan<- string) error {
	c.socket.SetReadLimit(maxIncomingBytes)
	var first struct {
		Token string `json:"token"`
	}
	if c.socket.SetReadDeadline(time.Now().Add(c.timeouts.token)) != nil || c.socket.ReadJSON(&first) != nil {
		return errNoToken
	}
	tokens <- first.Token

	extendDeadline := func(string) error { return c.socket.SetReadDeadline(time.Now().Add(c.timeouts.pong)) }
	c.socket.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = c.socket.NextReader()
	}
	return err
}

func (c *connection) authenticate() (Identity, error) {
	ctx, cancel := context.WithTimeout(context.Background(), c.timeouts.authentication)
	defer cancel()
	return c.authenticator(ctx, c.token)
}

// resync makes up for lost messages, which may have been revocations as well as events.
func (c *connection) resync() error {
	if _, err := c.authenticate(); err != nil {
		return err
	}
	return c.writeEvent(api.LiveEvent{Topic: api.LiveTopicReady})
}

func (c *connection) writeEvent(event api.LiveEvent) error {
	if err := c.socket.SetWriteDeadline(time.Now().Add(c.timeouts.write)); err != nil {
		return err
	}
	return c.socket.WriteJSON(event)
}

// close uses CloseUnauthenticated only for a refused token, because that code signs the member out.
func (c *connection) close(reason error) {
	code := websocket.CloseTryAgainLater
	switch {
	case errors.Is(reason, apperror.ErrUnauthenticated):
		code = CloseUnauthenticated
	case errors.Is(reason, errShuttingDown):
		code = websocket.CloseGoingAway
	case errors.Is(reason, errNoToken):
		code = websocket.ClosePolicyViolation
	}
	// The peer may be gone, in which case both calls fail.
	_ = c.socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(time.Second))
	_ = c.socket.Close()
}

package realtime

import (
	"context"
	"sync"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"
)

// listener passes the messages of every replica, its own included, to the connections of this one.
type listener struct {
	hub *Hub
	// listening is closed after the first LISTEN.
	listening chan struct{}
	closeOnce sync.Once
}

func newListener(hub *Hub) *listener {
	return &listener{hub: hub, listening: make(chan struct{})}
}

// run reconnects until ctx ends.
func (l *listener) run(ctx context.Context) {
	loop := pgxlisten.Listener{
		Connect: func(ctx context.Context) (*pgx.Conn, error) {
			return pgx.ConnectConfig(ctx, l.hub.database.Pool.Config().ConnConfig)
		},
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				l.hub.logger.Warn("listen for live events", "error", err)
			}
		},
		ReconnectDelay: retryDelay,
	}
	loop.Handle(channelName, l)
	_ = loop.Listen(ctx) // It returns only the error of ctx.
}

// HandleBacklog runs after each LISTEN. Messages that were sent while the connection was down are lost.
func (l *listener) HandleBacklog(context.Context, string, *pgx.Conn) error {
	l.hub.registry.dispatch(message{Type: typeResync})
	l.closeOnce.Do(func() { close(l.listening) })
	return nil
}

// HandleNotification dispatches the messages of one payload.
func (l *listener) HandleNotification(_ context.Context, notification *pgconn.Notification, _ *pgx.Conn) error {
	messages, err := decodePayload(notification.Payload)
	for _, incoming := range messages {
		l.hub.registry.dispatch(incoming)
	}
	return err
}

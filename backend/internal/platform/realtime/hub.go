// Package realtime sends live events to WebSocket clients on every replica, through LISTEN and NOTIFY.
// An event is a hint to refetch. Wherever one may have been lost, the client gets `ready` in its place.
package realtime

import (
	"context"
	"log/slog"
	"sync"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/postgres"
)

// Hub holds the connections of one replica. It drops events before Start and after Stop.
type Hub struct {
	database *postgres.Database
	logger   *slog.Logger
	outbox   *outbox
	registry *registry
	timeouts timeouts

	cancel     context.CancelFunc
	goroutines sync.WaitGroup
}

// NewHub returns a hub that has not started.
func NewHub(database *postgres.Database, logger *slog.Logger) *Hub {
	return &Hub{database: database, logger: logger, outbox: newOutbox(), registry: newRegistry(), timeouts: defaultTimeouts}
}

// Publish sends event to the connections of memberIDs once tx has committed. It never blocks or fails.
func (h *Hub) Publish(tx *postgres.Tx, orgID uuid.UUID, memberIDs []uuid.UUID, event api.LiveEvent) {
	h.sendAfterCommit(tx, splitByMembers(message{Type: typeEvent, OrgID: orgID, Event: event}, memberIDs)...)
}

// PublishToOrganisation is Publish for every member of an organisation.
func (h *Hub) PublishToOrganisation(tx *postgres.Tx, orgID uuid.UUID, event api.LiveEvent) {
	h.sendAfterCommit(tx, message{Type: typeEvent, OrgID: orgID, Event: event})
}

// Reauthenticate closes the connections of memberIDs whose token is no longer valid once tx has committed.
// Its NOTIFY is part of tx, so it is delivered even if this replica stops just after the commit.
func (h *Hub) Reauthenticate(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, memberIDs ...uuid.UUID) error {
	_, err := tx.GetConn().Exec(ctx, notifySQL, channelName, encodePayloads(splitByMembers(message{Type: typeReauthenticate, OrgID: orgID}, memberIDs)))
	return err
}

func (h *Hub) sendAfterCommit(tx *postgres.Tx, messages ...message) {
	tx.AfterCommit(func() { h.outbox.add(messages...) })
}

// Start returns once the hub listens, or when ctx ends. The hub then runs until Stop.
func (h *Hub) Start(ctx context.Context) error {
	runCtx, cancel := context.WithCancel(context.WithoutCancel(ctx))
	h.cancel = cancel
	listener := newListener(h)
	h.outbox.setOpen(true)
	h.goroutines.Go(func() { listener.run(runCtx) })
	h.goroutines.Go(func() { h.runPublisher(runCtx) })
	select {
	case <-listener.listening:
		return nil
	case <-ctx.Done():
		h.Stop()
		return ctx.Err()
	}
}

// Stop publishes the remaining events and closes every connection. It requires an earlier Start.
func (h *Hub) Stop() {
	h.outbox.setOpen(false)
	h.cancel()
	h.registry.closeAll()
	h.goroutines.Wait()
}

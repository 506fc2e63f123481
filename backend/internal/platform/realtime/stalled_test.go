package realtime

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
)

// maxStallEventCount is several times what the kernel's buffers for one loopback socket hold.
const maxStallEventCount = 1_000_000

func listSubscriptions(hub *Hub) []*subscription {
	hub.registry.mutex.RLock()
	defer hub.registry.mutex.RUnlock()
	return slices.Clone(hub.registry.subscriptions[testIdentity.OrgID][testIdentity.MemberID])
}

func dispatchEvent(hub *Hub) api.LiveEvent {
	event := api.LiveEvent{Topic: api.LiveTopicRequests, ID: new(uuid.New())}
	hub.registry.dispatch(message{Type: typeEvent, OrgID: testIdentity.OrgID, Event: event})
	return event
}

// fillSocket queues events until the writer of queue takes none for a second, because its TCP socket is full.
func fillSocket(t *testing.T, queue *subscription) {
	event := api.LiveEvent{Topic: api.LiveTopicRequests, ID: new(uuid.New())}
	for range maxStallEventCount {
		select {
		case queue.events <- event:
		case <-time.After(time.Second):
			return
		}
	}
	t.Fatalf("the writer accepted %d events for a client that reads none", maxStallEventCount)
}

func TestClientThatStopsReadingBlocksNobodyAndHoldsABoundedQueue(t *testing.T) {
	t.Parallel()
	hub := newTestHub()
	hub.timeouts.write = time.Hour // The test cannot pass by waiting for the stalled write to end.
	stalledConn := openConnection(t, hub)
	defer stalledConn.Close() // The cleanups wait for the stalled writer.
	stalled := listSubscriptions(hub)[0]
	fillSocket(t, stalled)
	conn := openConnection(t, hub)

	for range 10 * maxQueuedEvents {
		require.Equal(t, dispatchEvent(hub), readEvent(t, conn))
	}

	require.Len(t, stalled.events, maxQueuedEvents)
	require.Len(t, stalled.resync, 1)
}

func TestClientThatStopsReadingIsDisconnected(t *testing.T) {
	t.Parallel()
	hub := newTestHub()
	hub.timeouts.write, hub.timeouts.pong = 2*time.Second, time.Hour
	openConnection(t, hub)

	fillSocket(t, listSubscriptions(hub)[0])

	require.Eventually(t, func() bool { return len(listSubscriptions(hub)) == 0 }, time.Minute, 20*time.Millisecond)
}

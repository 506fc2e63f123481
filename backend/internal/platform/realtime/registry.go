package realtime

import (
	"slices"
	"sync"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
)

const maxQueuedEvents = 32

// signal is a flag that a goroutine can wait for. Raising it never blocks.
type signal chan struct{}

func newSignal() signal { return make(signal, 1) }

func (s signal) raise() {
	select {
	case s <- struct{}{}:
	default:
	}
}

// subscription is the bounded queue of one connection.
type subscription struct {
	Identity
	events         chan api.LiveEvent
	reauthenticate signal
	resync         signal
}

func newSubscription(identity Identity) *subscription {
	return &subscription{
		Identity: identity, events: make(chan api.LiveEvent, maxQueuedEvents), reauthenticate: newSignal(), resync: newSignal(),
	}
}

// deliver never blocks: a full queue turns the event into a resync.
func (s *subscription) deliver(incoming message) {
	switch incoming.Type {
	case typeEvent:
		select {
		case s.events <- incoming.Event:
		default:
			s.resync.raise()
		}
	case typeReauthenticate:
		s.reauthenticate.raise()
	case typeResync:
		s.resync.raise()
	}
}

// registry tracks the connections of one replica.
type registry struct {
	// closing is closed at shutdown.
	closing     chan struct{}
	connections sync.WaitGroup

	mutex    sync.RWMutex
	isClosed bool
	// subscriptions is indexed by organisation and then by member.
	subscriptions map[uuid.UUID]map[uuid.UUID][]*subscription
}

func newRegistry() *registry {
	return &registry{closing: make(chan struct{}), subscriptions: map[uuid.UUID]map[uuid.UUID][]*subscription{}}
}

// startConnection runs serve in a goroutine that closeAll waits for. It returns false after closeAll.
func (r *registry) startConnection(serve func()) bool {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	if !r.isClosed {
		r.connections.Go(serve)
	}
	return !r.isClosed
}

func (r *registry) closeAll() {
	r.mutex.Lock()
	if !r.isClosed {
		r.isClosed = true
		close(r.closing)
	}
	r.mutex.Unlock()
	r.connections.Wait()
}

func (r *registry) add(added *subscription) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.subscriptions[added.OrgID] == nil {
		r.subscriptions[added.OrgID] = map[uuid.UUID][]*subscription{}
	}
	byMember := r.subscriptions[added.OrgID]
	byMember[added.MemberID] = append(byMember[added.MemberID], added)
}

func (r *registry) remove(removed *subscription) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	byMember := r.subscriptions[removed.OrgID]
	byMember[removed.MemberID] = slices.DeleteFunc(byMember[removed.MemberID], func(s *subscription) bool { return s == removed })
	if len(byMember[removed.MemberID]) == 0 {
		delete(byMember, removed.MemberID)
	}
	if len(byMember) == 0 {
		delete(r.subscriptions, removed.OrgID)
	}
}

func (r *registry) dispatch(incoming message) {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	switch {
	case incoming.Type == typeResync:
		for _, byMember := range r.subscriptions {
			deliverToMembers(byMember, incoming)
		}
	case len(incoming.MemberIDs) == 0:
		deliverToMembers(r.subscriptions[incoming.OrgID], incoming)
	default:
		for _, memberID := range incoming.MemberIDs {
			deliverToAll(r.subscriptions[incoming.OrgID][memberID], incoming)
		}
	}
}

func deliverToMembers(byMember map[uuid.UUID][]*subscription, incoming message) {
	for _, subscriptions := range byMember {
		deliverToAll(subscriptions, incoming)
	}
}

func deliverToAll(subscriptions []*subscription, incoming message) {
	for _, recipient := range subscriptions {
		recipient.deliver(incoming)
	}
}

package realtime

import (
	"context"
	"sync"
	"time"
)

const (
	maxOutboxMessages = 20_000
	// flushInterval bounds the rate of NOTIFY, whose commits PostgreSQL serialises.
	flushInterval = 25 * time.Millisecond
	flushTimeout  = 5 * time.Second
	retryDelay    = time.Second
)

// outbox holds committed messages until the publisher takes them.
type outbox struct {
	hasMessages signal

	mutex    sync.Mutex
	isOpen   bool
	messages []message
}

func newOutbox() *outbox {
	return &outbox{hasMessages: newSignal()}
}

func (o *outbox) setOpen(isOpen bool) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.isOpen = isOpen
}

// add replaces the content of a full outbox with one resync.
func (o *outbox) add(messages ...message) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	if !o.isOpen {
		return
	}
	o.messages = append(o.messages, messages...)
	if len(o.messages) > maxOutboxMessages {
		o.messages = []message{{Type: typeResync}}
	}
	o.hasMessages.raise()
}

func (o *outbox) takeAll() []message {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	messages := o.messages
	o.messages = nil
	return messages
}

// runPublisher flushes the outbox until ctx ends, and once more after that.
func (h *Hub) runPublisher(ctx context.Context) {
	for ctx.Err() == nil {
		select {
		case <-h.outbox.hasMessages:
		case <-ctx.Done():
		}
		delay := flushInterval
		if err := h.flushOutbox(); err != nil {
			h.logger.Warn("publish live events", "error", err)
			delay = retryDelay
		}
		select {
		case <-time.After(delay):
		case <-ctx.Done():
		}
	}
	if err := h.flushOutbox(); err != nil {
		h.logger.Warn("publish live events at shutdown", "error", err)
	}
}

// flushOutbox returns the messages to the outbox when it fails.
func (h *Hub) flushOutbox() error {
	messages := h.outbox.takeAll()
	if len(messages) == 0 {
		return nil
	}
	ctx, cancel := context.WithTimeout(context.Background(), flushTimeout)
	defer cancel()
	_, err := h.database.Pool.Exec(ctx, notifySQL, channelName, encodePayloads(messages))
	if err != nil {
		h.outbox.add(messages...)
	}
	return err
}

package standin

import (
	"context"
	"sync"
)

// Recorder stores outgoing messages in place of delivering them.
type Recorder[Message any] struct {
	mutex    sync.Mutex
	messages []Message
}

// Send records message.
func (r *Recorder[Message]) Send(_ context.Context, message Message) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.messages = append(r.messages, message)
	return nil
}

// ListMessages returns the recorded messages, oldest first.
func (r *Recorder[Message]) ListMessages() []Message {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return append([]Message{}, r.messages...)
}

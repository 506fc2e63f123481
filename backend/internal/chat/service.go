// Package chat owns threads and messages.
package chat

// Service implements the operations tagged `chat`.
type Service struct{}

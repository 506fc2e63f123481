// Package realtime sends live events to WebSocket clients on every replica.
package realtime

// Hub holds the connections of one replica.
type Hub struct{}

// Package notifications owns the inbox and push delivery.
package notifications

// Service implements the operations tagged `notifications`.
type Service struct{}

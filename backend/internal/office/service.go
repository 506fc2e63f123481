// Package office owns announcements, bookings, assets and documents.
package office

// Service implements the operations tagged `office`.
type Service struct{}

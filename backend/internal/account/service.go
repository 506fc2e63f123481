// Package account owns subscriptions, and exporting and deleting accounts.
package account

// Service implements the operations tagged `account`.
type Service struct{}

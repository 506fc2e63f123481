// Package audit records who changed what.
package audit

// Service implements the operations tagged `audit`.
type Service struct{}

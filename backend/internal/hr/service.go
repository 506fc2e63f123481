// Package hr imports, exports and offboards members.
package hr

// Service implements the operations tagged `hr`.
type Service struct{}

// Package leave owns leave types, balances and holidays.
package leave

// Service implements the operations tagged `leave`.
type Service struct{}

// Package expenses owns claims and their payment.
package expenses

// Service implements the operations tagged `expenses`.
type Service struct{}

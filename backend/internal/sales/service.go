// Package sales owns customers and opportunities.
package sales

// Service implements the operations tagged `sales`.
type Service struct{}

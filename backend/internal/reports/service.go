// Package reports totals the other domains' records.
package reports

// Service implements the operations tagged `reports`.
type Service struct{}

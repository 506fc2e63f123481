// Package projects owns projects and tasks.
package projects

// Service implements the operations tagged `projects`.
type Service struct{}

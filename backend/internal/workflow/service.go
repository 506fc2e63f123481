// Package workflow is the approval engine for every kind of request.
package workflow

// Service implements the operations tagged `workflow`.
type Service struct{}

// Package workflow is the approval engine for every kind of request.
package workflow

import "daymark/backend/internal/api"

// Service implements the operations tagged `workflow`.
type Service struct {
	kinds   map[api.RequestKind]Kind
	lookups map[api.FieldType]Lookup
}

// NewService returns the service.
func NewService() *Service {
	return &Service{kinds: map[api.RequestKind]Kind{}, lookups: map[api.FieldType]Lookup{}}
}

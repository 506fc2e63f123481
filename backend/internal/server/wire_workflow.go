package server

import "daymark/backend/internal/workflow"

func (s *services) wireWorkflow() {
	s.workflowService = workflow.NewService()
}

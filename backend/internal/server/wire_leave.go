package server

import "daymark/backend/internal/leave"

func (s *services) wireLeave() {
	s.leaveService = leave.NewService(s.options.Database, s.options.Now)
	s.RegisterKind(s.NewLeaveKind())

	hooks := &s.Hooks
	hooks.OnCreate = append(hooks.OnCreate, s.CreateLeavePresets)
}

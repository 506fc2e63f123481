package server

func (s *services) wireWorkflow() {}

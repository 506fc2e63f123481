package server

func (s *services) wireCollaboration() {}

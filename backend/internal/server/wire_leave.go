package server

func (s *services) wireLeave() {}

package server

func (s *services) wireOffice() {}

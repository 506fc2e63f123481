package server

func (s *services) wirePeople() {}

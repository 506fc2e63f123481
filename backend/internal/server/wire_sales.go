package server

func (s *services) wireSales() {}

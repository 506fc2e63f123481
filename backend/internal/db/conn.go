package db

// GetConn returns what q sends its statements to. This is the only file of the package that is not generated.
func (q *Queries) GetConn() DBTX {
	return q.db
}

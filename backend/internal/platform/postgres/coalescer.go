package postgres

import (
	"context"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
)

// coalescedQueryTimeout bounds how long one broken connection can delay the lookups behind it.
const coalescedQueryTimeout = 10 * time.Second

// Coalescer answers concurrent lookups with one query. It caches nothing:
// a lookup joins the next query, never the one in flight, so it sees every commit that preceded it.
type Coalescer[Key comparable, Row any] struct {
	query func(ctx context.Context, keys []Key) (map[Key]Row, error)

	mutex      sync.Mutex
	isQuerying bool
	waiting    *lookupGroup[Key, Row]
}

type lookupGroup[Key comparable, Row any] struct {
	keys      []Key
	done      chan struct{}
	rowsByKey map[Key]Row
	err       error
}

// NewCoalescer returns a coalescer that runs one query at a time. keys may hold duplicates.
func NewCoalescer[Key comparable, Row any](query func(ctx context.Context, keys []Key) (map[Key]Row, error)) *Coalescer[Key, Row] {
	return &Coalescer[Key, Row]{query: query}
}

// GetRow returns the row of key, or pgx.ErrNoRows.
func (c *Coalescer[Key, Row]) GetRow(ctx context.Context, key Key) (row Row, err error) {
	group := c.joinGroup(key)
	select {
	case <-group.done:
	case <-ctx.Done():
		return row, ctx.Err()
	}
	row, isFound := group.rowsByKey[key]
	if group.err == nil && !isFound {
		return row, pgx.ErrNoRows
	}
	return row, group.err
}

func (c *Coalescer[Key, Row]) joinGroup(key Key) *lookupGroup[Key, Row] {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.waiting == nil {
		c.waiting = &lookupGroup[Key, Row]{done: make(chan struct{})}
	}
	c.waiting.keys = append(c.waiting.keys, key)
	if !c.isQuerying {
		c.isQuerying = true
		go c.runQueries()
	}
	return c.waiting
}

// runQueries ends when no lookup is waiting.
func (c *Coalescer[Key, Row]) runQueries() {
	for group := c.takeGroup(); group != nil; group = c.takeGroup() {
		ctx, cancel := context.WithTimeout(context.Background(), coalescedQueryTimeout)
		group.rowsByKey, group.err = c.query(ctx, group.keys)
		cancel()
		close(group.done)
	}
}

func (c *Coalescer[Key, Row]) takeGroup() *lookupGroup[Key, Row] {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	group := c.waiting
	c.waiting, c.isQuerying = nil, group != nil
	return group
}

// Package standin holds the replacements that the dev entry and the tests pass to the server.
package standin

import (
	"sync/atomic"
	"time"
)

// Clock follows the system clock until Set stops it at an instant.
type Clock struct {
	fixed atomic.Pointer[time.Time]
}

// Now returns the current time.
func (c *Clock) Now() time.Time {
	if fixed := c.fixed.Load(); fixed != nil {
		return *fixed
	}
	return time.Now()
}

// Set stops the clock at instant.
func (c *Clock) Set(instant time.Time) {
	c.fixed.Store(&instant)
}

// Advance stops the clock at duration after its current time.
func (c *Clock) Advance(duration time.Duration) {
	c.Set(c.Now().Add(duration))
}

// Reset makes the clock follow the system clock again.
func (c *Clock) Reset() {
	c.fixed.Store(nil)
}

package demo

import (
	"fmt"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"

	"daymark/backend/dev/standin"
)

// stepDuration is how far the clock moves at once. Within a step, one member's events run in order and different
// members' events run concurrently, so an event that depends on another member's must be more than a step later.
const stepDuration = 10 * time.Minute

type event struct {
	at     time.Time
	member *member
	run    func() error
}

type timeline struct {
	events []event
	// ignoreRefusals skips an event that gets a 4xx response.
	ignoreRefusals bool
}

// addEvent plans run for the instant at. An event that is still in the future waits for a later run of Seed.
func (t *timeline) addEvent(at time.Time, member *member, run func() error) {
	t.events = append(t.events, event{at: at, member: member, run: run})
}

// runEvents runs the events in the interval (after, until].
func (t *timeline) runEvents(clock *standin.Clock, after, until time.Time) error {
	pending := slices.DeleteFunc(t.events, func(e event) bool { return !e.at.After(after) || e.at.After(until) })
	slices.SortStableFunc(pending, func(a, b event) int { return a.at.Compare(b.at) })
	for len(pending) > 0 {
		stepEnd := pending[0].at.Add(stepDuration)
		eventCount := slices.IndexFunc(pending, func(e event) bool { return e.at.After(stepEnd) })
		if eventCount < 0 {
			eventCount = len(pending)
		}
		clock.Set(pending[eventCount-1].at)
		if err := t.runStep(pending[:eventCount]); err != nil {
			return err
		}
		pending = pending[eventCount:]
	}
	return nil
}

func (t *timeline) runStep(events []event) error {
	eventsByMember := map[*member][]event{}
	for _, e := range events {
		eventsByMember[e.member] = append(eventsByMember[e.member], e)
	}
	var group errgroup.Group
	for member, memberEvents := range eventsByMember {
		group.Go(func() error {
			for _, e := range memberEvents {
				if err := e.run(); err != nil && (!t.ignoreRefusals || !isRefusal(err)) {
					return fmt.Errorf("event of %s at %s: %w", member.name, e.at.Format(time.RFC3339), err)
				}
			}
			return nil
		})
	}
	return group.Wait()
}

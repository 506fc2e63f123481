package scheduling

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/notifications"
	"daymark/backend/internal/platform/optional"
)

const (
	dateLayout = "Mon 2 Jan"
	timeLayout = "15:04"
)

// shiftChange is a cell's shift before and after any number of edits. nil is an empty cell.
type shiftChange struct {
	date          time.Time
	before, after *api.Shift
}

// isNoteworthy reports whether the edits made a difference to work that has not ended at now.
func (c shiftChange) isNoteworthy(now time.Time) bool {
	if c.before != nil && c.after != nil && isSameWork(*c.before, *c.after) {
		return false
	}
	return (c.before != nil && c.before.EndsAt.After(now)) || (c.after != nil && c.after.EndsAt.After(now))
}

// isSameWork reports whether two shifts have the same times and site.
func isSameWork(a, b api.Shift) bool {
	return a.StartsAt.Equal(b.StartsAt) && a.EndsAt.Equal(b.EndsAt) && optional.Get(a.SiteID, uuid.Nil) == optional.Get(b.SiteID, uuid.Nil)
}

// summariseChanges spells out a single change, and counts several.
func summariseChanges(changes []shiftChange, location *time.Location) notifications.Message {
	slices.SortFunc(changes, func(a, b shiftChange) int { return a.date.Compare(b.date) })
	first, last := changes[0], changes[len(changes)-1]
	message := notifications.Message{
		Kind: api.NotificationKindSchedule, Link: &api.Link{Type: api.LinkTypeSchedule, Date: &api.Date{Time: first.date}},
	}
	switch {
	case len(changes) > 1:
		message.Title = "Your schedule has changed"
		message.Body = fmt.Sprintf("%s to %s: %s", first.date.Format(dateLayout), last.date.Format(dateLayout), describeCounts(changes))
	case first.before == nil:
		message.Title, message.Body = "New shift", describeShift(first.date, *first.after, location)
	case first.after == nil:
		message.Title, message.Body = "Shift removed", describeShift(first.date, *first.before, location)
	default:
		message.Title, message.Body = "Shift changed", describeShift(first.date, *first.after, location)
	}
	return message
}

// describeCounts returns text such as "3 shifts added, 1 removed".
func describeCounts(changes []shiftChange) string {
	counts := map[string]int{}
	for _, change := range changes {
		switch {
		case change.before == nil:
			counts["added"]++
		case change.after == nil:
			counts["removed"]++
		default:
			counts["changed"]++
		}
	}
	var parts []string
	for _, verb := range []string{"added", "changed", "removed"} {
		switch count := counts[verb]; {
		case count == 0:
			continue
		case len(parts) > 0:
			parts = append(parts, fmt.Sprintf("%d %s", count, verb))
		case count == 1:
			parts = append(parts, "1 shift "+verb)
		default:
			parts = append(parts, fmt.Sprintf("%d shifts %s", count, verb))
		}
	}
	return strings.Join(parts, ", ")
}

// describeShift returns text such as "Tue 2 Mar: Day, 09:00–18:00 at Depot".
func describeShift(date time.Time, shift api.Shift, location *time.Location) string {
	return date.Format(dateLayout) + ": " + describeWork(shift, location)
}

// describeWork returns text such as "Day, 09:00–18:00 at Depot".
func describeWork(shift api.Shift, location *time.Location) string {
	text := fmt.Sprintf("%s, %s–%s", shift.Name, shift.StartsAt.In(location).Format(timeLayout), shift.EndsAt.In(location).Format(timeLayout))
	if shift.SiteName != nil {
		text += " at " + *shift.SiteName
	}
	return text
}

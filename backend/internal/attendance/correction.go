package attendance

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/workflow"
)

// The built-in keys of the correction and overtime forms.
const (
	dateKey        = "date"
	clockInKey     = "clock_in_at"
	clockOutKey    = "clock_out_at"
	replacedIDsKey = "replaced_record_ids"
	memberIDKey    = "member_id"
	reasonKey      = "reason"
	minutesKey     = "minutes"
)

// correction is the change that a request makes to one work date.
type correction struct {
	date time.Time
	// addedRecords are a clock-in, a clock-out, or both in that order.
	addedRecords []api.ClockRecord
	replacedIDs  []uuid.UUID
}

// readCorrection reports invalid values through values, and returns nil without a valid date.
func readCorrection(values workflow.Values) *correction {
	values.Require(dateKey, reasonKey)
	values.GetText(reasonKey, workflow.MaxNoteLength)
	if !values.Has(clockInKey) && !values.Has(clockOutKey) {
		values.AddError(clockInKey, "Enter a clock-in time, a clock-out time or both.")
	}
	change := correction{replacedIDs: values.GetIDs(replacedIDsKey)}
	for _, clockType := range []api.ClockType{api.ClockTypeIn, api.ClockTypeOut} {
		if at := values.GetInstant(getTimeKey(clockType)); at != nil {
			change.addedRecords = append(change.addedRecords, api.ClockRecord{ID: uuid.New(), Type: clockType, At: at.Truncate(time.Microsecond)})
		}
	}
	if added := change.addedRecords; len(added) == 2 && !added[1].At.After(added[0].At) {
		values.AddError(clockOutKey, "The clock-out must be after the clock-in.")
	}
	date := values.GetDate(dateKey)
	if date == nil {
		return nil
	}
	change.date = *date
	return &change
}

func getTimeKey(clockType api.ClockType) string {
	if clockType == api.ClockTypeIn {
		return clockInKey
	}
	return clockOutKey
}

// check applies the correction to a copy of timeline, and reports through values whatever would not count on its date.
func (c correction) check(timeline Timeline, values workflow.Values) {
	recordsBefore := timeline.ComputeDay(c.date).Records
	for _, id := range c.replacedIDs {
		if findRecordIndex(recordsBefore, id) < 0 {
			values.AddError(replacedIDsKey, "Choose a record of that day that hasn’t been replaced.")
		}
	}

	timeline.Records = slices.DeleteFunc(slices.Concat(timeline.Records, c.addedRecords), c.isReplaced)
	slices.SortFunc(timeline.Records, compareRecords)
	records := timeline.ComputeDay(c.date).Records
	for _, added := range c.addedRecords {
		key := getTimeKey(added.Type)
		switch index := findRecordIndex(records, added.ID); {
		case added.At.After(timeline.Now):
			values.AddError(key, "That time is in the future.")
		case index < 0 || added.At.Year() < minRecordYear:
			values.AddError(key, "That time belongs to another working day.")
		case index > 0 && records[index-1].Type == added.Type, index+1 < len(records) && records[index+1].Type == added.Type:
			values.AddError(key, "That day already has this clock-"+string(added.Type)+". Choose the record to replace.")
		}
	}
}

func (c correction) isReplaced(record api.ClockRecord) bool {
	return slices.Contains(c.replacedIDs, record.ID)
}

// listTrackingEnds returns the latest instant to which each affected clock-in of timeline may stay tracked.
// No later record pairs with those clock-ins, so nothing else would end their sessions.
func (c correction) listTrackingEnds(timeline Timeline) map[uuid.UUID]time.Time {
	endsByClockInID := map[uuid.UUID]time.Time{}
	originals := page.Map(timeline.replacedRecords, func(replaced replacedRecord) api.ClockRecord { return replaced.ClockRecord })
	for _, record := range slices.Concat(timeline.Records, originals) {
		if record.Type != api.ClockTypeIn {
			continue
		}
		isReplaced := c.isReplaced(record) || findRecordIndex(originals, record.ID) >= 0
		if isReplaced {
			endsByClockInID[record.ID] = timeline.Now
		}
		for _, added := range c.addedRecords {
			// The clock-in that takes the place of record does not end the duty that record began.
			isSubstitute := isReplaced && added.Type == api.ClockTypeIn
			if elapsed := added.At.Sub(record.At); elapsed > 0 && elapsed <= maxPairDuration && !isSubstitute {
				endsByClockInID[record.ID] = added.At
				break
			}
		}
	}
	return endsByClockInID
}

func findRecordIndex(records []api.ClockRecord, id uuid.UUID) int {
	return slices.IndexFunc(records, func(record api.ClockRecord) bool { return record.ID == id })
}

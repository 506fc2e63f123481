package workflow

import (
	"cmp"
	"context"
	"errors"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/optional"
)

const (
	// A form that has date fields with these keys gets a day count.
	startDateKey, endDateKey = "start_date", "end_date"
	// maxFieldAmountMinor keeps the sum of 50 money fields exact in a JSON number.
	maxFieldAmountMinor = 1_000_000_000_000
	timeOfDayLayout     = "15:04"
)

// fieldCheckers holds the field types that need no Lookup. Each checker reports an invalid value.
var fieldCheckers = map[api.FieldType]func(Values, api.FormField){
	api.FieldTypeText:      func(values Values, field api.FormField) { values.GetText(field.Key, MaxNameLength) },
	api.FieldTypeMultiline: func(values Values, field api.FormField) { values.GetText(field.Key, MaxNoteLength) },
	api.FieldTypeDate:      func(values Values, field api.FormField) { values.GetDate(field.Key) },
	api.FieldTypePhoto:     func(values Values, field api.FormField) { values.GetID(field.Key) },
	api.FieldTypeMoney:     func(values Values, field api.FormField) { getAmount(values, field.Key) },
	api.FieldTypeNumber: func(values Values, field api.FormField) {
		getValue(values, field.Key, "Enter a number.", acceptAny[float64])
	},
	api.FieldTypeYesNo: func(values Values, field api.FormField) {
		getValue(values, field.Key, "Choose yes or no.", acceptAny[bool])
	},
	api.FieldTypeTime: func(values Values, field api.FormField) {
		getValue(values, field.Key, "Enter a time such as 09:00.", parseTimeOfDay)
	},
	api.FieldTypeChoice: func(values Values, field api.FormField) {
		getValue(values, field.Key, choiceMessage, newOptionParser(field))
	},
	api.FieldTypeMultipleChoice: func(values Values, field api.FormField) {
		getList(values, field.Key, newOptionParser(field))
	},
}

func acceptAny[Value any](value Value) (Value, bool) {
	return value, true
}

func parseTimeOfDay(text string) (time.Time, bool) {
	parsed, err := time.Parse(timeOfDayLayout, text)
	return parsed, err == nil && parsed.Format(timeOfDayLayout) == text
}

func newOptionParser(field api.FormField) func(string) (string, bool) {
	return func(text string) (string, bool) { return text, slices.Contains(optional.Get(field.Options, nil), text) }
}

func getAmount(values Values, key string) *int {
	return getValue(values, key, "Enter a valid amount above zero.", func(number float64) (int, bool) {
		return int(number), isIntegerInRange(number, 1, maxFieldAmountMinor)
	})
}

// fieldSummary is what the valid values of a form's custom fields add up to.
type fieldSummary struct {
	firstText      string
	totalMinor     int
	dates          *calendar.Range
	photoIDsByPath map[string]uuid.UUID
}

// checkFields reports each missing or invalid value of fields, except for the ids that a Lookup checks.
func checkFields(fields []api.FormField, values Values) fieldSummary {
	summary := fieldSummary{photoIDsByPath: map[string]uuid.UUID{}}
	datesByKey := map[string]*time.Time{}
	for _, field := range fields {
		if field.Required {
			values.Require(field.Key)
		}
		if check, ok := fieldCheckers[field.Type]; ok {
			check(values, field)
		}
		switch field.Type {
		case api.FieldTypeText:
			summary.firstText = cmp.Or(summary.firstText, optional.Get(values.GetText(field.Key, MaxNameLength), ""))
		case api.FieldTypeMoney:
			summary.totalMinor += optional.Get(getAmount(values, field.Key), 0)
		case api.FieldTypeDate:
			datesByKey[field.Key] = values.GetDate(field.Key)
		case api.FieldTypePhoto:
			if id := values.GetID(field.Key); id != nil {
				summary.photoIDsByPath["data."+field.Key] = *id
			}
		default:
		}
	}
	summary.dates = checkDateRange(values, datesByKey[startDateKey], datesByKey[endDateKey])
	return summary
}

func checkDateRange(values Values, startDate, endDate *time.Time) *calendar.Range {
	if startDate == nil || endDate == nil {
		return nil
	}
	dates, err := calendar.NewRange(*startDate, *endDate)
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		values.AddError(endDateKey, refusal.Message)
		return nil
	}
	return &dates
}

// lookUpLabels returns the name of each id that fields hold, and reports the ids that the submitter may not choose.
func (s *Service) lookUpLabels(ctx context.Context, queries *db.Queries, fields []api.FormField, content Content) (map[string]string, error) {
	labels := map[string]string{}
	for fieldType, lookUp := range s.lookups {
		idsByKey := map[string]uuid.UUID{}
		for _, field := range fields {
			if field.Type == fieldType && content.Data.Has(field.Key) {
				idsByKey[field.Key] = optional.Get(content.Data.GetID(field.Key), uuid.Nil)
			}
		}
		if len(idsByKey) == 0 {
			continue
		}
		names, err := lookUp(ctx, queries, content.Submitter, slices.Collect(maps.Values(idsByKey)))
		if err != nil {
			return nil, err
		}
		for key, id := range idsByKey {
			if name, ok := names[id]; ok {
				labels[id.String()] = name
			} else {
				content.Data.AddError(key, choiceMessage)
			}
		}
	}
	return labels, nil
}

// lookUpMembers offers the active members of the organisation, whom every member may list.
func lookUpMembers(ctx context.Context, queries *db.Queries, submitter organisation.Caller, ids []uuid.UUID) (map[uuid.UUID]string, error) {
	members, err := queries.ListMembersByID(ctx, submitter.OrgID, ids)
	names := make(map[uuid.UUID]string, len(members))
	for _, member := range members {
		if member.Active {
			names[member.ID] = member.Name
		}
	}
	return names, err
}

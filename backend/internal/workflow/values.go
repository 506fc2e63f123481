package workflow

import (
	"fmt"
	"maps"
	"math"
	"strings"
	"time"
	"unicode/utf8"

	"daymark/backend/internal/platform/calendar"

	"github.com/google/uuid"
)

// The limits of text values, in Unicode code points.
const (
	MaxNameLength = 200
	MaxNoteLength = 4000
)

const (
	requiredMessage = "This is required."
	choiceMessage   = "Choose one of the options."
)

// Values reads the `data` of a request and collects its field errors.
// A getter returns nil for an empty value, and also for an invalid one, which it reports.
type Values struct {
	data map[string]any
	// Errors maps a field path, such as "data.reason" or "items.0.date", to its message.
	Errors map[string]string
}

// NewValues copies decoded JSON without its empty values: null, whitespace and the empty list.
func NewValues(data map[string]any) Values {
	values := Values{data: make(map[string]any, len(data)), Errors: map[string]string{}}
	maps.Copy(values.data, data)
	maps.DeleteFunc(values.data, func(_ string, value any) bool { return isEmpty(value) })
	return values
}

func isEmpty(value any) bool {
	switch typed := value.(type) {
	case string:
		return strings.TrimSpace(typed) == ""
	case []any:
		return len(typed) == 0
	default:
		return value == nil
	}
}

// Has reports whether key has a value, valid or not.
func (v Values) Has(key string) bool {
	return v.data[key] != nil
}

// SetText stores a default for a built-in key, so that the request keeps it.
func (v Values) SetText(key, text string) {
	v.data[key] = text
}

// AddError reports an invalid value. The first message for a key stays.
func (v Values) AddError(key, message string) {
	if path := "data." + key; v.Errors[path] == "" {
		v.Errors[path] = message
	}
}

// Require reports each of keys that has no value.
func (v Values) Require(keys ...string) {
	for _, key := range keys {
		if !v.Has(key) {
			v.AddError(key, requiredMessage)
		}
	}
}

// GetText returns trimmed text of at most maxLength code points.
func (v Values) GetText(key string, maxLength int) *string {
	return getValue(v, key, fmt.Sprintf("Enter text of at most %d characters.", maxLength), func(text string) (string, bool) {
		text = strings.TrimSpace(text)
		return text, utf8.RuneCountInString(text) <= maxLength
	})
}

// GetInteger returns a whole number from minValue to maxValue.
func (v Values) GetInteger(key string, minValue, maxValue int) *int {
	return getValue(v, key, fmt.Sprintf("Enter a whole number from %d to %d.", minValue, maxValue), func(number float64) (int, bool) {
		return int(number), isIntegerInRange(number, minValue, maxValue)
	})
}

// GetDate returns a YYYY-MM-DD value as midnight UTC.
func (v Values) GetDate(key string) *time.Time {
	return getValue(v, key, "Enter a valid date.", func(text string) (time.Time, bool) {
		date, err := time.Parse(time.DateOnly, text)
		return date, err == nil && calendar.IsSupportedDate(date)
	})
}

// GetInstant returns an RFC 3339 value in UTC.
func (v Values) GetInstant(key string) *time.Time {
	return getValue(v, key, "Enter a valid time.", func(text string) (time.Time, bool) {
		instant, err := time.Parse(time.RFC3339, text)
		return instant.UTC(), err == nil && calendar.IsSupportedDate(instant)
	})
}

// GetID returns a UUID value.
func (v Values) GetID(key string) *uuid.UUID {
	return getValue(v, key, choiceMessage, parseID)
}

// GetIDs returns a list of UUID values.
func (v Values) GetIDs(key string) []uuid.UUID {
	return getList(v, key, parseID)
}

func isIntegerInRange(number float64, minValue, maxValue int) bool {
	return number == math.Trunc(number) && number >= float64(minValue) && number <= float64(maxValue)
}

// parseID accepts only the canonical form, so that a stored id equals its key in `labels`.
func parseID(text string) (uuid.UUID, bool) {
	id, err := uuid.Parse(text)
	return id, err == nil && id.String() == text
}

// getValue reports message unless the value has the JSON type Raw and parse accepts it.
func getValue[Raw, Parsed any](values Values, key, message string, parse func(Raw) (Parsed, bool)) *Parsed {
	if !values.Has(key) {
		return nil
	}
	if raw, ok := values.data[key].(Raw); ok {
		if parsed, ok := parse(raw); ok {
			return &parsed
		}
	}
	values.AddError(key, message)
	return nil
}

// getList reads a list of distinct strings that parse accepts.
func getList[Item any](values Values, key string, parse func(string) (Item, bool)) []Item {
	list := getValue(values, key, choiceMessage, func(elements []any) ([]Item, bool) {
		items, isSeen := make([]Item, len(elements)), map[string]bool{}
		for index, element := range elements {
			text, _ := element.(string)
			item, ok := parse(text)
			if !ok || isSeen[text] {
				return nil, false
			}
			items[index], isSeen[text] = item, true
		}
		return items, true
	})
	if list == nil {
		return nil
	}
	return *list
}

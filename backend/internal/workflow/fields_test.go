package workflow

import (
	"encoding/json"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
)

var fieldCases = []struct {
	fieldType      api.FieldType
	valid, invalid []string
}{
	{api.FieldTypeText, []string{`"0"`, `"` + strings.Repeat("字", 200) + `"`}, []string{`" \n"`, `null`, `1`, `"` + strings.Repeat("a", 201) + `"`}},
	{api.FieldTypeMultiline, []string{`"a\nb"`}, []string{`{}`, `"` + strings.Repeat("a", 4001) + `"`}},
	{api.FieldTypeNumber, []string{`0`, `-1.5`}, []string{`"1"`, `true`}},
	{api.FieldTypeMoney, []string{`1`, `1235`}, []string{`0`, `-1`, `12.5`, `1e300`, `"12"`}},
	{api.FieldTypeDate, []string{`"2028-02-29"`}, []string{`"2027-02-29"`, `"0001-01-01"`, `"03/04/2027"`}},
	{api.FieldTypeTime, []string{`"00:00"`, `"23:59"`}, []string{`"24:00"`, `"9:00"`}},
	{api.FieldTypeChoice, []string{`"S"`}, []string{`"s"`, `["S"]`}},
	{api.FieldTypeMultipleChoice, []string{`["M","S"]`}, []string{`[]`, `["S","S"]`, `["L"]`, `[1]`, `"S"`}},
	{api.FieldTypeYesNo, []string{`false`, `true`}, []string{`"no"`, `0`}},
	{api.FieldTypePhoto, []string{`"6f1d0c1e-8a52-4c0b-9d47-0c3f6f1b2a90"`}, []string{`"receipt.jpg"`}},
}

func checkRequiredValue(fieldType api.FieldType, value any) (fieldSummary, map[string]string) {
	values := NewValues(map[string]any{"key": value})
	return checkFields([]api.FormField{{Key: "key", Type: fieldType, Required: true, Options: &[]string{"S", "M"}}}, values), values.Errors
}

func TestEachFieldTypeAcceptsOnlyItsValues(t *testing.T) {
	for _, fieldCase := range fieldCases {
		for _, encoded := range slices.Concat(fieldCase.valid, fieldCase.invalid) {
			var value any
			require.NoError(t, json.Unmarshal([]byte(encoded), &value))
			_, fieldErrors := checkRequiredValue(fieldCase.fieldType, value)
			require.Equal(t, slices.Contains(fieldCase.valid, encoded), len(fieldErrors) == 0, "%s %s", fieldCase.fieldType, encoded)
		}
	}
}

// FuzzFieldValues checks that an invalid value is reported at its path and never reaches the title, total or attachments.
func FuzzFieldValues(f *testing.F) {
	for _, fieldCase := range fieldCases {
		for _, encoded := range slices.Concat(fieldCase.valid, fieldCase.invalid) {
			f.Add([]byte(encoded))
		}
	}
	f.Fuzz(func(t *testing.T, encoded []byte) {
		var value any
		if json.Unmarshal(encoded, &value) != nil {
			value = string(encoded)
		}
		for fieldType := range fieldCheckers {
			summary, fieldErrors := checkRequiredValue(fieldType, value)
			if len(fieldErrors) > 0 {
				require.NotEmpty(t, fieldErrors["data.key"])
				require.Equal(t, fieldSummary{photoIDsByPath: map[string]uuid.UUID{}}, summary)
			} else if fieldType == api.FieldTypeMoney {
				require.Equal(t, value, any(float64(summary.totalMinor)))
			}
		}
	})
}

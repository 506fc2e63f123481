package workflow

import (
	"strconv"
	"strings"

	"daymark/backend/internal/api"
	"daymark/backend/internal/audit"
	"daymark/backend/internal/platform/optional"
)

// DescribeAnswer returns the value of field as text. It is empty for no value, and for amounts, photos and ids.
func (v Values) DescribeAnswer(field api.FormField) string {
	switch field.Type {
	case api.FieldTypeText, api.FieldTypeMultiline, api.FieldTypeChoice, api.FieldTypeTime:
		return optional.Get(v.GetText(field.Key, MaxNoteLength), "")
	case api.FieldTypeMultipleChoice:
		return strings.Join(getList(v, field.Key, acceptAny[string]), ", ")
	case api.FieldTypeDate:
		if date := v.GetDate(field.Key); date != nil {
			return audit.DescribeDate(*date)
		}
	case api.FieldTypeNumber:
		if number, isSet := v.data[field.Key].(float64); isSet {
			return strconv.FormatFloat(number, 'f', -1, 64)
		}
	case api.FieldTypeYesNo:
		if isYes, isSet := v.data[field.Key].(bool); isSet {
			return map[bool]string{true: "Yes", false: "No"}[isYes]
		}
	default:
	}
	return ""
}

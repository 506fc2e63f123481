package validation

import (
	"fmt"
	"reflect"

	"github.com/go-playground/validator/v10"
)

var messagesByTag = map[string]string{
	"required":      "This is required.",
	"required_with": "This is required.",
	"notblank":      "This is required.",
	"enum":          "Choose one of the options.",
	"unique":        "Each one can appear only once.",
	"padded_email":  "Enter a valid email address.",
	"bcrypt_length": "This password is too long. The limit is 72 bytes, or 72 plain letters.",
	"time_of_day":   "Enter a time such as 09:00.",
	"calendar_date": "Enter a valid date.",
	"datetime":      "Enter a valid date.",
	"timezone":      "Choose a timezone from the list.",
	"currency":      "Choose a currency from the list.",
}

func getMessage(fieldError validator.FieldError) string {
	switch fieldError.Tag() {
	case "min":
		return formatBound("at least", fieldError)
	case "max":
		return formatBound("at most", fieldError)
	}
	if message, ok := messagesByTag[fieldError.Tag()]; ok {
		return message
	}
	return "This isn’t valid."
}

func formatBound(comparison string, fieldError validator.FieldError) string {
	switch fieldError.Kind() {
	case reflect.String:
		return fmt.Sprintf("Use %s %s characters.", comparison, fieldError.Param())
	case reflect.Slice, reflect.Map:
		return fmt.Sprintf("Include %s %s.", comparison, fieldError.Param())
	default:
		return fmt.Sprintf("This must be %s %s.", comparison, fieldError.Param())
	}
}

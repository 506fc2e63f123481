// Package validation enforces the `validate` tags that the OpenAPI file puts on request types.
package validation

import (
	"errors"
	"reflect"
	"regexp"
	"strings"

	"github.com/bojanz/currency"
	"github.com/go-playground/validator/v10"
	"github.com/go-playground/validator/v10/non-standard/validators"
	"github.com/oapi-codegen/runtime/types"

	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/calendar"
)

// MaxPasswordBytes is the longest input that bcrypt hashes.
const MaxPasswordBytes = 72

var (
	validate         = newValidator()
	timeOfDayPattern = regexp.MustCompile(`^([01]\d|2[0-3]):[0-5]\d$`)
	pathPrefix       = regexp.MustCompile(`^\w+\.(Body|Params)\.`)
	indexBrackets    = strings.NewReplacer("[", ".", "]", "")
)

// ValidateRequest checks the body and parameters of a generated request object. It returns a 422 or nil.
func ValidateRequest(request any) error {
	err := validate.Struct(request)
	fieldErrors, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	fields := make(map[string]string, len(fieldErrors))
	for _, fieldError := range fieldErrors {
		path := indexBrackets.Replace(pathPrefix.ReplaceAllString(fieldError.Namespace(), ""))
		fields[path] = getMessage(fieldError)
	}
	return apperror.NewInvalidFields(fields)
}

func newValidator() *validator.Validate {
	result := validator.New(validator.WithRequiredStructEnabled())
	result.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	rules := map[string]validator.Func{
		"notblank": validators.NotBlank,
		"enum": func(level validator.FieldLevel) bool {
			return level.Field().Interface().(interface{ Valid() bool }).Valid()
		},
		"padded_email": func(level validator.FieldLevel) bool {
			return result.Var(strings.TrimSpace(level.Field().String()), "email") == nil
		},
		"bcrypt_length": func(level validator.FieldLevel) bool {
			return level.Field().Len() <= MaxPasswordBytes
		},
		"time_of_day": func(level validator.FieldLevel) bool {
			return timeOfDayPattern.MatchString(level.Field().String())
		},
		"calendar_date": func(level validator.FieldLevel) bool {
			return calendar.IsSupportedDate(level.Field().Interface().(types.Date).Time)
		},
		"currency": func(level validator.FieldLevel) bool {
			_, ok := currency.GetDigits(level.Field().String())
			return ok
		},
	}
	for tag, rule := range rules {
		if err := result.RegisterValidation(tag, rule); err != nil {
			panic(err)
		}
	}
	return result
}

package apitest

import (
	"encoding/json"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
)

// Response is a recorded HTTP response.
type Response struct {
	t      testing.TB
	Status int
	Header http.Header
	Body   []byte
}

// Decode requires a 2xx status and returns the decoded body.
func Decode[T any](response *Response) T {
	response.t.Helper()
	response.RequireSuccess()
	var result T
	require.NoError(response.t, json.Unmarshal(response.Body, &result))
	return result
}

// RequireSuccess requires a 2xx status.
func (r *Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "body: %s", r.Body)
}

// RequireStatus requires the given status.
func (r *Response) RequireStatus(status int) {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "body: %s", r.Body)
}

// RequireError requires the given status and error code, and returns the error body.
func (r *Response) RequireError(status int, code string) api.ErrorBody {
	r.t.Helper()
	r.RequireStatus(status)
	var body api.ErrorBody
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, code, body.Code, "body: %s", r.Body)
	return body
}

// RequireFieldError requires a 422 with a message for path, and returns that message.
func (r *Response) RequireFieldError(path string) string {
	r.t.Helper()
	fields := r.RequireError(http.StatusUnprocessableEntity, "invalid").Fields
	require.Contains(r.t, fields, path)
	return fields[path]
}

// ListStatuses returns the status of each response.
func ListStatuses(responses []*Response) []int {
	statuses := make([]int, len(responses))
	for index, response := range responses {
		statuses[index] = response.Status
	}
	return statuses
}

var loadSpecRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := api.GetSpec()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(spec)
})

// checkContract uses assert and not require, because SendConcurrently calls it outside the test's goroutine.
func (r *Response) checkContract(request *http.Request) {
	assert.NotEqual(r.t, http.StatusInternalServerError, r.Status, "%s %s", request.Method, request.URL)
	router, err := loadSpecRouter()
	if !assert.NoError(r.t, err) {
		return
	}
	route, _, err := router.FindRoute(request)
	if err != nil || r.Header.Get("Content-Encoding") != "" {
		return // An unknown route has no contract, and the validator does not decompress.
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
	}
	assert.NoError(r.t, openapi3filter.ValidateResponse(r.t.Context(), input.SetBodyBytes(r.Body)), "%s %s", request.Method, request.URL)
}

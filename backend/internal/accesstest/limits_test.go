package accesstest_test

import (
	"math"
	"net/http"
	"os"
	"regexp"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
	"daymark/backend/internal/platform/page"
)

var placeholderPattern = regexp.MustCompile(`\$\w+`)

func TestInputPastALimitIsRefusedAndNamesIt(t *testing.T) {
	name, note := `"`+strings.Repeat("é", 201)+`"`, `"`+strings.Repeat("é", 4001)+`"`
	longPeriod := "from=2027-01-01&to=2028-01-02"
	point, field := `{"at":"2027-03-01T07:05:00Z","lat":1,"lng":1,"accuracy_m":5}`, `{"key":"a","label":"A","type":"text","required":false}`
	item := `{"category":"Meals","amount_minor":1,"date":"2027-03-01"}`
	tests := []struct{ request, body, expectedLimit string }{
		{"PATCH /me", `{"name":"` + strings.Repeat("a", 1<<20) + `"}`, "1 MiB"},
		{"POST /track/batch", `{"session_id":"$new_id","points":` + repeatElement(point, 2001) + `}`, "2000"},
		{"POST /form-templates", `{"name":"A","kind":"general","flow_id":"$flow","fields":` + repeatElement(field, 51) + `}`, "50"},
		{"POST /approval-flows", `{"name":"A","steps":` + repeatElement(`{"type":"manager"}`, 11) + `}`, "10"},
		{"POST /requests", `{"template_id":"$claim_form","items":` + repeatElement(item, 51) + `}`, "50"},
		{"POST /requests", `{"template_id":"$claim_form","items":[{"category":"Meals","amount_minor":10000001,"date":"2027-03-01"}]}`, "100000"},
		{"POST /projects", `{"name":` + name + `}`, "200"},
		{"POST /tasks", `{"title":` + name + `}`, "200"},
		{"POST /customers", `{"name":` + name + `}`, "200"},
		{"POST /requests", `{"template_id":"$claim_form","data":{"title":` + name + `},"items":[` + item + `]}`, "200"},
		{"POST /threads/$thread/messages", `{"body":` + note + `}`, "4000"},
		{"POST /tasks/$task/comments", `{"body":` + note + `}`, "4000"},
		{"POST /requests/$request/comments", `{"comment":` + note + `}`, "4000"},
		{"POST /clock", `{"type":"in","at":"2027-03-01T08:00:00Z","note":` + note + `}`, "4000"},
		{"POST /announcements", `{"title":"A","body":` + note + `}`, "4000"},
		{"POST /timesheets/locks", `{"from":"2025-01-01","to":"2026-01-02"}`, "366"},
		{"GET /shifts?" + longPeriod, "", "366"},
		{"GET /holidays?" + longPeriod, "", "366"},
		{"GET /leave/absences?" + longPeriod, "", "366"},
		{"GET /timesheets?" + longPeriod, "", "366"},
		{"GET /timesheets/members/$owner?" + longPeriod, "", "366"},
		{"GET /timesheets/exceptions?" + longPeriod, "", "366"},
		{"GET /timesheets/adjustments?" + longPeriod, "", "366"},
		{"GET /timesheets/export?format=csv&" + longPeriod, "", "366"},
		{"GET /claims/export?format=csv&status=paid&" + longPeriod, "", "366"},
		{"GET /reports?type=field&" + longPeriod, "", "366"},
		{"GET /reports/export?type=field&" + longPeriod, "", "366"},
	}
	own := newFixture(t, apitest.NewSerial(t))

	for _, test := range tests {
		os.Expand(test.request+test.body, own.shared.resolve) // It creates the records outside the measurement.

		response := checkRefusal(t, test.request, test.expectedLimit, maxRefusalBytes, func() *apitest.Response {
			return own.clients[admin].send(test.request, test.body, own.shared.resolve)
		})

		assert.Contains(t, []int{http.StatusRequestEntityTooLarge, http.StatusUnprocessableEntity}, response.Status, test.request)
	}
}

func TestEveryListRefusesAPageOver200(t *testing.T) {
	own := newFixture(t, apitest.New(t))

	for _, request := range listRequestsWithParameter(t, "limit") {
		response := own.clients[admin].send(request+"&limit=201", "", own.shared.resolve)

		assert.Contains(t, response.RequireFieldError("limit"), "200", request)
	}
}

// The fuzz tests of the page package cover the cursor's syntax. These keys are well formed, and reach the queries.
func TestNoCursorKeyCausesAServerError(t *testing.T) {
	own := newFixture(t, apitest.New(t))
	keys := []any{"\x00", math.MaxInt, math.MinInt, "0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"}

	for _, request := range listRequestsWithParameter(t, "cursor") {
		for _, key := range keys {
			response := own.clients[admin].send(request+"&cursor="+*page.EncodeCursor(key, uuid.Max), "", own.shared.resolve)

			assert.Less(t, response.Status, http.StatusInternalServerError, "%s with the key %v", request, key)
		}
	}
}

// listRequestsWithParameter returns the read requests whose operation has the query parameter. Each has a query to append to.
func listRequestsWithParameter(t *testing.T, parameterName string) []string {
	spec, err := api.GetSpec()
	require.NoError(t, err)
	var requests []string
	for _, row := range listRows() {
		path, query, _ := strings.Cut(strings.TrimPrefix(row.request, "GET "), "?")
		pathItem := spec.Paths.Find(placeholderPattern.ReplaceAllString(path, "{id}"))
		if row.isRead() && pathItem.Get.Parameters.GetByInAndName(openapi3.ParameterInQuery, parameterName) != nil {
			requests = append(requests, "GET "+path+"?"+query)
		}
	}
	return requests
}

// repeatElement returns a JSON array of elementCount copies of element.
func repeatElement(element string, elementCount int) string {
	return "[" + strings.Repeat(element+",", elementCount-1) + element + "]"
}

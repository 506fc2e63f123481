// Package accesstest_test calls every operation of the OpenAPI file as every kind of caller.
package accesstest_test

import (
	"maps"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

// access is a set of callers, and the options of a row.
type access uint

const (
	anonymous access = 1 << iota
	// owner is a field employee. The records under test are theirs.
	owner
	// colleague is an employee with the same manager as owner.
	colleague
	// manager is the manager of owner.
	manager
	// otherManager is outside the manager chain of owner.
	otherManager
	hr
	finance
	admin
	// outsider is the admin of another organisation.
	outsider

	// notFound accepts 404 beside 403 for a member who is refused.
	notFound
	// invalid accepts 422 beside 403 for a member who is refused, because the body names a record that is not theirs.
	invalid
	// ignoresForeignIDs expects success for an id of another organisation, as a filter that matches nothing.
	ignoresForeignIDs
	// endsSession gives the row its own organisations, because it signs its callers out or deletes them.
	endsSession

	chain    = owner | manager | admin
	managers = manager | otherManager | admin
	members  = owner | colleague | managers | hr | finance
	public   = anonymous | members
)

var callerNames = map[access]string{
	anonymous: "anonymous", owner: "owner", colleague: "colleague", manager: "manager", otherManager: "other manager",
	hr: "hr", finance: "finance", admin: "admin", outsider: "outsider",
}

func (a access) has(other access) bool { return a&other != 0 }

// row is one request and who may make it. A $name in request or body is a key of listPlaceholders.
type row struct {
	request string
	allowed access
	body    string
}

var rowsByDomain = map[string][]row{
	"accounts": accountRows, "people": peopleRows, "scheduling": schedulingRows, "attendance": attendanceRows, "requests": requestRows,
	"leave": leaveRows, "expenses": expenseRows, "chat": chatRows, "projects": projectRows, "sales": salesRows, "office": officeRows,
	"portal": portalRows,
}

func TestMain(m *testing.M) { apitest.RunMain(m) }

func TestEveryOperationHasARow(t *testing.T) {
	spec, err := api.GetSpec()
	require.NoError(t, err)
	parameterOrQuery := regexp.MustCompile(`\{\w+\}|\$\w+|\?.*`)
	hasRow := map[string]bool{}
	for _, row := range listRows() {
		hasRow[parameterOrQuery.ReplaceAllString(row.request, "")] = true
	}

	for path, pathItem := range spec.Paths.Map() {
		for method := range pathItem.Operations() {
			assert.True(t, hasRow[method+" "+parameterOrQuery.ReplaceAllString(path, "")], "%s %s has no row", method, path)
		}
	}
}

// Every kind of record exists first, so that each list has something to leak.
func TestReadAccess(t *testing.T) {
	own, foreign := newFixtures(t)
	for _, name := range slices.Sorted(maps.Keys(own.placeholders)) {
		own.shared.resolve(name)
	}
	for _, row := range listRows() {
		if row.isRead() {
			checkRow(t, row, own, foreign)
		}
	}
}

func TestWriteAccess(t *testing.T) {
	for domain, rows := range rowsByDomain {
		t.Run(domain, func(t *testing.T) {
			own, foreign := newFixtures(t)
			for _, row := range rows {
				if !row.isRead() && !row.allowed.has(endsSession) {
					checkRow(t, row, own, foreign)
				}
			}
		})
	}
}

func TestSessionEndingAccess(t *testing.T) {
	for _, row := range listRows() {
		if row.allowed.has(endsSession) {
			t.Run(row.request, func(t *testing.T) {
				own, foreign := newFixtures(t)
				checkRow(t, row, own, foreign)
			})
		}
	}
}

func listRows() []row {
	return slices.Concat(slices.Collect(maps.Values(rowsByDomain))...)
}

func (r row) isRead() bool { return strings.HasPrefix(r.request, http.MethodGet) }

// checkRow sends r as each caller, and then as an allowed caller with each id in turn taken from foreign.
func checkRow(t *testing.T, r row, own, foreign *fixture) {
	recordNames := own.listRecordNames(r)
	var allowedCaller access
	for _, caller := range slices.Sorted(maps.Keys(callerNames)) {
		records := own.shared
		if r.allowed.has(caller) {
			allowedCaller, records = caller, own.selectRecords(r)
		} else if caller == outsider && len(recordNames) == 0 {
			records = foreign.newRecordSet()
		}
		response := own.clients[caller].send(r.request, r.body, records.resolve)
		label := r.request + " as " + callerNames[caller]
		assert.Contains(t, r.listExpectedStatuses(caller, len(recordNames) > 0), response.Status, "%s: %s", label, response.Body)
		assert.Empty(t, own.findLeaks(caller, response), "%s: %s", label, response.Body)
	}
	for _, foreignName := range recordNames {
		records := own.selectRecords(r)
		response := own.clients[allowedCaller].send(r.request, r.body, func(name string) string {
			if name == foreignName {
				return foreign.shared.resolve(name)
			}
			return records.resolve(name)
		})
		label := r.request + " with a foreign $" + foreignName
		assert.Contains(t, r.listExpectedStatuses(outsider, true), response.Status, "%s: %s", label, response.Body)
		assert.Empty(t, foreign.findLeaks(outsider, response), "%s: %s", label, response.Body)
	}
}

// listExpectedStatuses treats an outsider as an admin of their own organisation when the request has no id.
func (r row) listExpectedStatuses(caller access, hasRecordIDs bool) []int {
	if caller == outsider && (!hasRecordIDs || r.allowed.has(ignoresForeignIDs)) {
		caller = admin
	}
	switch {
	case r.allowed.has(caller):
		return []int{http.StatusOK, http.StatusCreated, http.StatusNoContent}
	case caller == anonymous:
		return []int{http.StatusUnauthorized}
	case caller == outsider:
		return []int{http.StatusNotFound, http.StatusUnprocessableEntity}
	case r.allowed.has(notFound):
		return []int{http.StatusForbidden, http.StatusNotFound}
	case r.allowed.has(invalid):
		return []int{http.StatusForbidden, http.StatusUnprocessableEntity}
	default:
		return []int{http.StatusForbidden}
	}
}

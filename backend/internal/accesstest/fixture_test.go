package accesstest_test

import (
	"bytes"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

// The bodies that stand for a multipart upload.
const (
	documentUpload = "document upload"
	importUpload   = "import upload"
)

// ownerLatitude is where owner clocks in and stops, and ownerLatitudeText is how it starts in a response.
const (
	ownerLatitude     = 51.50731
	ownerLatitudeText = "51.507"
)

type client struct{ *apitest.Client }

// send replaces each $name of request and body with the result of resolve.
func (c client) send(request, body string, resolve func(name string) string) *apitest.Response {
	switch body {
	case documentUpload:
		return c.Upload(uuid.New(), "policy.pdf", []byte(apitest.PDF))
	case importUpload:
		return c.ImportFile([]byte("Name,Email\nIda,"+apitest.GenerateEmail()), false)
	}
	method, path, _ := strings.Cut(os.Expand(request, resolve), " ")
	return c.Send(method, path, []byte(os.Expand(body, resolve)))
}

// fixture is one organisation with a member for each caller.
type fixture struct {
	t            *testing.T
	clients      map[access]client
	placeholders map[string]placeholder
	// shared holds the records that no request is expected to change.
	shared *recordSet
	// viewersBySecret maps an id or a text to the callers whose responses may contain it.
	viewersBySecret map[string]access
	weekCount       int
}

// newFixtures returns two organisations on one server. The admin of foreign is the outsider of own.
func newFixtures(t *testing.T) (own, foreign *fixture) {
	env := apitest.New(t)
	own, foreign = newFixture(t, env), newFixture(t, env)
	own.clients[outsider] = foreign.clients[admin]
	return own, foreign
}

func newFixture(t *testing.T, env *apitest.Env) *fixture {
	founder := env.Register()
	lead := founder.AddMember("Max Manager", apitest.JSON{"role": "manager"})
	accountant := founder.AddMember("Fay Finance", nil)
	founder.PatchMember(accountant, apitest.JSON{"permissions": []string{"finance"}}).RequireSuccess()
	// A second admin lets the first delete their account.
	founder.AddMember("Sam Second", apitest.JSON{"role": "admin"})
	f := &fixture{
		t: t, placeholders: listPlaceholders(),
		viewersBySecret: map[string]access{ownerLatitudeText: chain, messageText: threadMembers},
		clients: map[access]client{
			anonymous: {env.NewAnonymousClient()}, admin: {founder}, manager: {lead}, hr: {founder.AddHRMember()}, finance: {accountant},
			owner:        {founder.AddMember("Wen Owner", apitest.JSON{"is_field": true, "manager_id": lead.ID})},
			colleague:    {founder.AddMember("Cal Colleague", apitest.JSON{"manager_id": lead.ID})},
			otherManager: {founder.AddMember("Oli Other", apitest.JSON{"role": "manager"})},
		},
	}
	f.shared = f.newRecordSet()
	return f
}

// listRecordNames returns the placeholders of r that stand for the id of a record.
func (f *fixture) listRecordNames(r row) []string {
	var names []string
	os.Expand(r.request+" "+r.body, func(name string) string {
		if f.placeholders[name].viewers != 0 && !slices.Contains(names, name) {
			names = append(names, name)
		}
		return ""
	})
	return names
}

// selectRecords gives a write new records, so that no call depends on an earlier one.
func (f *fixture) selectRecords(r row) *recordSet {
	if r.isRead() {
		return f.shared
	}
	return f.newRecordSet()
}

// findLeaks returns the secrets in response that caller may not see.
func (f *fixture) findLeaks(caller access, response *apitest.Response) []string {
	var leaks []string
	for secret, viewers := range f.viewersBySecret {
		if !viewers.has(caller) && bytes.Contains(response.Body, []byte(secret)) {
			leaks = append(leaks, secret)
		}
	}
	return leaks
}

// recordSet creates the value of each placeholder once, on first use.
type recordSet struct {
	*fixture
	valuesByName map[string]string
}

func (f *fixture) newRecordSet() *recordSet {
	return &recordSet{fixture: f, valuesByName: map[string]string{}}
}

func (s *recordSet) resolve(name string) string {
	if value, ok := s.valuesByName[name]; ok {
		return value
	}
	definition, ok := s.placeholders[name]
	require.True(s.t, ok, "placeholder $%s is not defined", name)
	value := definition.create(s)
	s.valuesByName[name] = value
	if definition.viewers != 0 {
		s.viewersBySecret[value] = definition.viewers
	}
	return value
}

// recordRoute stores a finished session of owner with one stop, and returns its id. An organisation has one.
func recordRoute(s *recordSet) string {
	if s != s.shared {
		return s.shared.resolve("session")
	}
	worker, fix := s.clients[owner], apitest.BuildFix(ownerLatitude)
	clockIn := apitest.Decode[api.ClockRecord](worker.PostClock("in", apitest.GetMarchTime(1, 7, 0), fix, apitest.JSON{"tracking_enabled": true}))
	worker.PostClock("out", apitest.GetMarchTime(1, 7, 15), fix).RequireSuccess()
	return clockIn.ID.String()
}

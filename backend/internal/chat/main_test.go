package chat_test

import (
	"fmt"
	"testing"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
	"daymark/backend/internal/platform/page"
)

type JSON = apitest.JSON

func TestMain(m *testing.M) { apitest.RunMain(m) }

// fixture is a group that ben owns and cal is in. admin is outside it.
type fixture struct {
	admin, ben, cal *apitest.Client
	group           api.Thread
	path            string
}

func newFixture(env *apitest.Env) fixture {
	admin := env.Register()
	f := fixture{admin: admin, ben: admin.AddMember("Ben", nil), cal: admin.AddMember("Cal", nil)}
	f.group = f.ben.CreateGroup(f.cal)
	f.path = "/threads/" + f.group.ID.String()
	return f
}

func (f fixture) getThread(client *apitest.Client) api.Thread {
	return apitest.Decode[api.Thread](client.Get(f.path))
}

func (f fixture) listMessages(client *apitest.Client) []api.Message {
	return apitest.Decode[api.MessagePage](client.Get(f.path + "/messages")).Items
}

func (f fixture) listChanges(client *apitest.Client, afterVersion int) api.MessageChanges {
	return apitest.Decode[api.MessageChanges](client.Get(fmt.Sprintf("%s/changes?after_version=%d", f.path, afterVersion)))
}

func (f fixture) deleteMessage(client *apitest.Client, message api.Message) *apitest.Response {
	return client.Delete(f.path + "/messages/" + message.ID.String())
}

func (f fixture) removeMember(client, member *apitest.Client) *apitest.Response {
	return client.Delete(f.path + "/members/" + member.ID.String())
}

func listBodies(messages []api.Message) []string {
	return page.Map(messages, func(message api.Message) string { return message.Body })
}

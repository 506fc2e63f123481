package auth_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func createInvite(admin *apitest.Client) api.Invite {
	return apitest.Decode[api.Invite](admin.Post("/invites", JSON{"role": "employee"}))
}

func acceptInvite(env *apitest.Env, code, email string) *apitest.Response {
	return env.NewAnonymousClient().Post("/invites/accept", JSON{"code": code, "email": email, "password": apitest.Password, "name": "Ben"})
}

func TestInviteSetsRoleManagerAndFieldFlag(t *testing.T) {
	admin := apitest.New(t).Register()

	ben := admin.AddMember("Ben", JSON{"role": "manager", "is_field": true, "manager_id": admin.ID})

	require.Equal(t, []any{admin.OrgID, api.RoleManager, true, &admin.ID}, []any{ben.OrgID, ben.Role, ben.IsField, ben.ManagerID})
}

func TestInviteCodeHasNoLookAlikeCharacters(t *testing.T) {
	admin := apitest.New(t).Register()
	for range 30 {
		require.Regexp(t, `^[2-9A-HJ-NP-Z]{8}$`, createInvite(admin).Code)
	}
}

func TestInviteCodeIgnoresCaseAndSpaces(t *testing.T) {
	env := apitest.New(t)
	code := strings.ToLower(createInvite(env.Register()).Code)

	acceptInvite(env, " "+code[:4]+" "+code[4:]+"\n", apitest.GenerateEmail()).RequireSuccess()
}

func TestInviteAcceptedTwiceAtOnceAdmitsOneMember(t *testing.T) {
	env := apitest.New(t)
	invite := createInvite(env.Register())
	accept := func() *apitest.Response { return acceptInvite(env, invite.Code, apitest.GenerateEmail()) }

	responses := apitest.SendConcurrently(accept, accept, accept)

	require.ElementsMatch(t, []int{201, 422, 422}, apitest.ListStatuses(responses))
}

func TestInviteExpiresAfterSevenDays(t *testing.T) {
	env := apitest.New(t)
	invite := createInvite(env.Register())
	env.Clock.Advance(7 * 24 * time.Hour)

	acceptInvite(env, invite.Code, apitest.GenerateEmail()).RequireFieldError("code")
}

func TestBadInviteCodeCreatesNoAccount(t *testing.T) {
	env := apitest.New(t)
	email := apitest.GenerateEmail()
	acceptInvite(env, "ABCDEFGH", email).RequireFieldError("code")

	register(env, email, "another password").RequireSuccess()
}

func TestTakenEmailLeavesTheInviteUsable(t *testing.T) {
	env := apitest.New(t)
	invite := createInvite(env.Register())
	acceptInvite(env, invite.Code, env.Register().Email).RequireFieldError("email")

	acceptInvite(env, invite.Code, apitest.GenerateEmail()).RequireSuccess()
}

func TestRevokedInviteIsRefused(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	invite := createInvite(admin)
	admin.Delete("/invites/" + invite.ID.String()).RequireSuccess()

	acceptInvite(env, invite.Code, apitest.GenerateEmail()).RequireFieldError("code")
}

func TestDemotedAdminsInvitesAreRevoked(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	formerAdmin := admin.AddMember("Eve", JSON{"role": "admin"})
	invite := createInvite(formerAdmin)
	admin.PatchMember(formerAdmin, JSON{"role": "employee"}).RequireSuccess()

	acceptInvite(env, invite.Code, apitest.GenerateEmail()).RequireFieldError("code")
}

func TestInviteListOmitsUsedInvites(t *testing.T) {
	admin := apitest.New(t).Register()
	admin.AddMember("Ben", nil)
	unused := createInvite(admin)

	require.Equal(t, []api.Invite{unused}, apitest.Decode[api.InvitePage](admin.Get("/invites")).Items)
}

func TestLookupDescribesAnOpenInviteWithoutUsingIt(t *testing.T) {
	env := apitest.New(t)
	invite := apitest.Decode[api.Invite](env.Register().Post("/invites", JSON{"role": "manager", "email": "ben@acme.test"}))

	actual := apitest.Decode[api.InviteLookup](env.LookUpInvite(strings.ToLower(invite.Code)))

	require.Equal(t, api.InviteLookup{OrganisationName: "Acme", Role: api.RoleManager}, actual)
	acceptInvite(env, invite.Code, apitest.GenerateEmail()).RequireSuccess()
}

func TestLookupRefusesUsedAndExpiredCodes(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	used, expired := createInvite(admin), createInvite(admin)

	acceptInvite(env, used.Code, apitest.GenerateEmail()).RequireSuccess()
	env.LookUpInvite(used.Code).RequireFieldError("code")

	env.Clock.Advance(7 * 24 * time.Hour)
	env.LookUpInvite(expired.Code).RequireFieldError("code")
}

func TestInviteRefusesUnknownRole(t *testing.T) {
	apitest.New(t).Register().Post("/invites", JSON{"role": "king"}).RequireFieldError("role")
}

func TestInviteRefusesAnotherOrganisationsManager(t *testing.T) {
	env := apitest.New(t)

	env.Register().Post("/invites", JSON{"role": "employee", "manager_id": env.Register().ID}).RequireFieldError("manager_id")
}

func TestInviteWithEmailIsMailed(t *testing.T) {
	env := apitest.NewIsolated(t)
	invite := apitest.Decode[api.Invite](env.Register().Post("/invites", JSON{"role": "employee", "email": " Ben@Acme.test"}))

	message := waitForMail(env)

	require.Equal(t, "ben@acme.test", message.To)
	require.Contains(t, message.Body, "daymark://join/"+invite.Code)
}

package hr_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

// importMember returns a client without a token for a member who has not joined.
func importMember(importer *apitest.Client, role string) *apitest.Client {
	email := apitest.GenerateEmail()
	require.True(importer.Env.T, importer.Import("Name,Email,Role", "Ivy Imported,"+email+","+role).IsApplied)
	return &apitest.Client{Member: importer.FindMember(email), Env: importer.Env}
}

func renewInvite(client, member *apitest.Client) *apitest.Response {
	return client.Post("/members/"+member.ID.String()+"/invite", nil)
}

func acceptInvite(env *apitest.Env, code, email string) *apitest.Response {
	return env.NewAnonymousClient().Post("/invites/accept", JSON{"code": code, "email": email, "password": apitest.Password, "name": "Ivy"})
}

func TestMailedCodeJoinsAsTheImportedMemberWithTheirShifts(t *testing.T) {
	env := apitest.NewIsolated(t)
	admin := env.Register()
	imported := importMember(admin, "employee")
	shift := admin.AddShift(imported, "2027-03-02", admin.AddTemplate("09:00", "17:00", nil))
	invite := apitest.Decode[api.InvitePage](admin.Get("/invites")).Items[0]
	env.StartJobs()
	env.WaitUntil(func() bool { return len(env.Mail.ListMessages()) == 1 })
	require.Contains(t, env.Mail.ListMessages()[0].Body, invite.Code)
	require.Contains(t, env.Mail.ListMessages()[0].Body, imported.Email)

	joined := env.NewClient(acceptInvite(env, invite.Code, imported.Email))

	require.Equal(t, imported.ID, joined.ID)
	require.Contains(t, string(joined.Get("/shifts?from=2027-03-01&to=2027-03-07").Body), shift.ID.String())
	renewInvite(admin, joined).RequireError(http.StatusConflict, "member_joined")
}

func TestBoundCodeRequiresTheImportedEmail(t *testing.T) {
	admin := apitest.New(t).Register()
	invite := apitest.Decode[api.Invite](renewInvite(admin, importMember(admin, "employee")))

	acceptInvite(admin.Env, invite.Code, apitest.GenerateEmail()).RequireFieldError("email")
}

func TestOpenCodeCannotClaimAnImportedEmail(t *testing.T) {
	admin := apitest.New(t).Register()
	imported := importMember(admin, "admin")
	invite := apitest.Decode[api.Invite](admin.Post("/invites", JSON{"role": "employee"}))

	acceptInvite(admin.Env, invite.Code, imported.Email).RequireFieldError("email")
}

func TestHRCannotGetTheCodeOfAPrivilegedMember(t *testing.T) {
	admin := apitest.New(t).Register()

	renewInvite(admin.AddHRMember(), importMember(admin, "manager")).RequireStatus(http.StatusForbidden)
}

func TestPromotionEndsTheCodeThatHRKnows(t *testing.T) {
	admin := apitest.New(t).Register()
	hr := admin.AddHRMember()
	imported := importMember(hr, "employee")
	invite := apitest.Decode[api.Invite](renewInvite(hr, imported))

	admin.PatchMember(imported, JSON{"role": "admin"}).RequireSuccess()

	acceptInvite(admin.Env, invite.Code, imported.Email).RequireFieldError("code")
	require.Len(t, apitest.Decode[api.InvitePage](admin.Get("/invites")).Items, 1)
}

func TestLookupOfABoundCodeNamesTheMemberAndTheirCurrentRole(t *testing.T) {
	admin := apitest.New(t).Register()
	imported := importMember(admin, "employee")
	invite := apitest.Decode[api.Invite](renewInvite(admin, imported))
	admin.PatchMember(imported, JSON{"role": "manager"}).RequireSuccess()

	actual := apitest.Decode[api.InviteLookup](admin.Env.LookUpInvite(invite.Code))

	require.Equal(t, api.InviteLookup{OrganisationName: "Acme", Role: api.RoleManager, Name: &imported.Name, Email: &imported.Email}, actual)
}

func TestHRListsOnlyTheirOwnCodesOfUnprivilegedMembers(t *testing.T) {
	admin := apitest.New(t).Register()
	hr := admin.AddHRMember()
	admin.Post("/invites", JSON{"role": "admin"}).RequireSuccess()
	importMember(admin, "employee")
	admin.PatchMember(importMember(hr, "employee"), JSON{"permissions": []string{"finance"}}).RequireSuccess()
	expected := importMember(hr, "employee")

	invites := apitest.Decode[api.InvitePage](hr.Get("/invites")).Items

	require.Len(t, invites, 1)
	require.Equal(t, &expected.Email, invites[0].Email)
}

func TestInvitesAreFoundByNameOrEmail(t *testing.T) {
	admin := apitest.New(t).Register()
	imported := importMember(admin, "employee")
	admin.Post("/invites", JSON{"role": "employee"}).RequireSuccess()

	for _, term := range []string{"ivy", imported.Email} {
		require.Len(t, apitest.Decode[api.InvitePage](admin.Get("/invites?q="+term)).Items, 1, term)
	}
}

func TestHRRevokesTheirOwnCode(t *testing.T) {
	hr := apitest.New(t).Register().AddHRMember()
	invite := apitest.Decode[api.Invite](renewInvite(hr, importMember(hr, "employee")))

	hr.Delete("/invites/" + invite.ID.String()).RequireSuccess()

	hr.Env.LookUpInvite(invite.Code).RequireFieldError("code")
}

func TestDeactivationEndsABoundCode(t *testing.T) {
	admin := apitest.New(t).Register()
	imported := importMember(admin, "employee")
	invite := apitest.Decode[api.Invite](renewInvite(admin, imported))

	admin.PatchMember(imported, JSON{"active": false}).RequireSuccess()

	acceptInvite(admin.Env, invite.Code, imported.Email).RequireFieldError("code")
}

func TestAdminWhoHasNotJoinedIsNoReplacementForTheLastAdmin(t *testing.T) {
	admin := apitest.New(t).Register()
	importMember(admin, "admin")

	admin.PatchMember(admin, JSON{"role": "manager"}).RequireError(http.StatusUnprocessableEntity, "last_admin")
}

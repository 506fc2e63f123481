package auth_test

import (
	"net/http"
	"regexp"
	"testing"
	"time"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
	"daymark/backend/internal/platform/mail"
	"daymark/backend/internal/server"
)

const newPassword = "a new password"

func waitForMail(env *apitest.Env) mail.Message {
	env.StartJobs()
	env.WaitUntil(func() bool { return len(env.Mail.ListMessages()) > 0 })
	return env.Mail.ListMessages()[0]
}

func issueResetCode(admin, member *apitest.Client) string {
	return apitest.Decode[api.ResetCode](admin.Post("/members/"+member.ID.String()+"/reset-code", nil)).Code
}

func resetPassword(env *apitest.Env, email, code string) *apitest.Response {
	return env.NewAnonymousClient().Post("/auth/password-reset/confirm", JSON{"email": email, "code": code, "password": newPassword})
}

func TestPasswordChangeEndsTheOtherTokens(t *testing.T) {
	phone := apitest.New(t).Register()
	tablet := phone.Login()

	phone.Put("/auth/password", JSON{"current_password": apitest.Password, "new_password": newPassword}).RequireSuccess()

	phone.Get("/me").RequireSuccess()
	tablet.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestWrongCurrentPasswordIsAFieldError(t *testing.T) {
	admin := apitest.New(t).Register()

	admin.Put("/auth/password", JSON{"current_password": "wrong", "new_password": newPassword}).RequireFieldError("current_password")
}

func TestMailedCodeResetsThePassword(t *testing.T) {
	env := apitest.NewIsolated(t)
	admin := env.Register()
	env.NewAnonymousClient().Post("/auth/password-reset", JSON{"email": admin.Email}).RequireSuccess()
	code := regexp.MustCompile(`[2-9A-Z]{8}`).FindString(waitForMail(env).Body)

	resetPassword(env, admin.Email, code).RequireSuccess()

	login(env, admin.Email, newPassword).RequireSuccess()
}

func TestResetRequestHidesUnknownEmail(t *testing.T) {
	apitest.New(t).NewAnonymousClient().Post("/auth/password-reset", JSON{"email": apitest.GenerateEmail()}).RequireStatus(http.StatusNoContent)
}

func TestResetRequestIsRefusedWithoutMailServer(t *testing.T) {
	env := apitest.New(t, func(options *server.Options) { options.SendMail = nil })

	env.NewAnonymousClient().Post("/auth/password-reset", JSON{"email": env.Register().Email}).RequireError(422, "email_disabled")
}

func TestResetEndsEveryEarlierToken(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	ben := admin.AddMember("Ben", nil)

	resetPassword(env, ben.Email, issueResetCode(admin, ben)).RequireSuccess()

	ben.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestResetCodeWorksOnce(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	code := issueResetCode(admin, admin)
	resetPassword(env, admin.Email, code).RequireSuccess()

	resetPassword(env, admin.Email, code).RequireFieldError("code")
}

func TestResetCodeExpiresAfterAnHour(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	code := issueResetCode(admin, admin)
	env.Clock.Advance(time.Hour)

	resetPassword(env, admin.Email, code).RequireFieldError("code")
}

func TestResetCodeIsBoundToItsMember(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()

	resetPassword(env, admin.Email, issueResetCode(admin, admin.AddMember("Ben", nil))).RequireFieldError("code")
}

func TestFormerEmployersCodeCannotResetTheUser(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	ben := admin.AddMember("Ben", nil)
	code := issueResetCode(admin, ben)
	admin.PatchMember(ben, JSON{"active": false}).RequireSuccess()
	register(env, ben.Email, apitest.Password).RequireSuccess()

	resetPassword(env, ben.Email, code).RequireFieldError("code")
}

func TestOnlyTheMembersAdminIssuesResetCodes(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	path := "/members/" + admin.ID.String() + "/reset-code"

	admin.AddMember("Mia", JSON{"role": "manager"}).Post(path, nil).RequireStatus(http.StatusForbidden)
	env.Register().Post(path, nil).RequireStatus(http.StatusNotFound)
}

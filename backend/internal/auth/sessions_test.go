package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/apitest"
)

func login(env *apitest.Env, email, password string) *apitest.Response {
	return env.NewAnonymousClient().Post("/auth/login", JSON{"email": email, "password": password})
}

func TestLoginIgnoresEmailCaseAndSpaces(t *testing.T) {
	env := apitest.New(t)

	login(env, " "+strings.ToUpper(env.Register().Email)+" ", apitest.Password).RequireSuccess()
}

func TestWrongPasswordAndUnknownEmailGetTheSameAnswer(t *testing.T) {
	env := apitest.New(t)

	wrongPassword := login(env, env.Register().Email, "wrong password")

	wrongPassword.RequireStatus(http.StatusUnauthorized)
	require.Equal(t, wrongPassword.Body, login(env, apitest.GenerateEmail(), "wrong password").Body)
}

func TestLoginComparesBeyondSeventyTwoBytes(t *testing.T) {
	env := apitest.New(t)
	email, password := apitest.GenerateEmail(), strings.Repeat("a", 72)
	register(env, email, password).RequireSuccess()

	login(env, email, password+"b").RequireStatus(http.StatusUnauthorized)
}

func TestLogoutEndsOnlyThatToken(t *testing.T) {
	phone := apitest.New(t).Register()
	tablet := phone.Login()

	phone.Post("/auth/logout", nil).RequireSuccess()

	phone.Get("/me").RequireStatus(http.StatusUnauthorized)
	tablet.Get("/me").RequireSuccess()
}

func TestDeactivatedMemberCannotSignIn(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	ben := admin.AddMember("Ben", nil)
	admin.PatchMember(ben, JSON{"active": false}).RequireSuccess()

	login(env, ben.Email, apitest.Password).RequireError(http.StatusUnauthorized, "deactivated")
}

func TestDeactivationEndsTokensPermanently(t *testing.T) {
	admin := apitest.New(t).Register()
	ben := admin.AddMember("Ben", nil)

	admin.PatchMember(ben, JSON{"active": false}).RequireSuccess()
	admin.PatchMember(ben, JSON{"active": true}).RequireSuccess()

	ben.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestTokenUsedWeeklyNeverExpires(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	for range 60 {
		env.Clock.Advance(7 * 24 * time.Hour)

		admin.Get("/me").RequireSuccess()
	}
}

func TestTokenUnusedForThirtyDaysExpires(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	env.Clock.Advance(30 * 24 * time.Hour)

	admin.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestTokenSignedWithAnotherSecretIsRefused(t *testing.T) {
	admin := apitest.New(t).Register()
	token, _, err := jwt.NewParser().ParseUnverified(admin.Token, jwt.MapClaims{})
	require.NoError(t, err)
	admin.Token, err = token.SignedString([]byte(strings.Repeat("x", 32)))
	require.NoError(t, err)

	admin.Get("/me").RequireStatus(http.StatusUnauthorized)
}

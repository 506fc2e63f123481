package auth_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func register(env *apitest.Env, email, password string) *apitest.Response {
	return env.NewAnonymousClient().Post("/auth/register", JSON{
		"email": email, "password": password, "name": "Ana",
		"organisation": JSON{"name": "Acme Test", "timezone": "Asia/Dubai", "currency": "KWD"},
	})
}

func TestRegisteringMakesTheUserAnAdmin(t *testing.T) {
	env := apitest.New(t)

	admin := env.NewClient(register(env, apitest.GenerateEmail(), apitest.Password))

	require.Equal(t, api.RoleAdmin, admin.Role)
}

func TestOrganisationCarriesTheCurrencyExponent(t *testing.T) {
	env := apitest.New(t)
	for currency, expected := range map[string]int{"USD": 2, "JPY": 0, "KWD": 3, "IDR": 2, "IQD": 3} {
		me := apitest.Decode[api.Me](env.RegisterIn("UTC", currency).Get("/me"))

		require.Equal(t, expected, me.Organisation.CurrencyExponent, currency)
	}
}

func TestEmailCannotRegisterTwice(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()

	for _, password := range []string{apitest.Password, "another password"} {
		register(env, " "+strings.ToUpper(admin.Email), password).RequireFieldError("email")
	}
}

func TestPasswordIsEightCharactersToSeventyTwoBytes(t *testing.T) {
	env := apitest.New(t)

	register(env, apitest.GenerateEmail(), strings.Repeat("a", 7)).RequireFieldError("password")
	register(env, apitest.GenerateEmail(), strings.Repeat("a", 8)).RequireSuccess()
	register(env, apitest.GenerateEmail(), strings.Repeat("é", 36)).RequireSuccess()
	register(env, apitest.GenerateEmail(), strings.Repeat("é", 37)).RequireFieldError("password")
}

func TestRegistrationNamesEveryInvalidField(t *testing.T) {
	response := apitest.New(t).NewAnonymousClient().Post("/auth/register", JSON{
		"email": "ana", "password": "", "name": "  ", "organisation": JSON{"timezone": "Local", "currency": "ZZZ"},
	})

	for _, path := range []string{"email", "password", "name", "organisation.name", "organisation.timezone", "organisation.currency"} {
		response.RequireFieldError(path)
	}
}

func TestDeactivatedUserCanStartAnotherMembership(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	ben := admin.AddMember("Ben", nil)
	admin.PatchMember(ben, JSON{"active": false}).RequireSuccess()

	founder := env.NewClient(register(env, ben.Email, apitest.Password))

	require.Equal(t, ben.UserID, founder.UserID)
}

func TestDeactivatedUsersEmailNeedsTheirPassword(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	ben := admin.AddMember("Ben", nil)
	admin.PatchMember(ben, JSON{"active": false}).RequireSuccess()

	register(env, ben.Email, "another password").RequireFieldError("email")
}

func TestMemberWhoJoinedElsewhereCannotBeReactivated(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	ben := admin.AddMember("Ben", nil)
	admin.PatchMember(ben, JSON{"active": false}).RequireSuccess()
	register(env, ben.Email, apitest.Password).RequireSuccess()

	admin.PatchMember(ben, JSON{"active": true}).RequireFieldError("active")
}

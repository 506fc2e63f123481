package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestOrganisationWithoutAPlanHasNoLimit(t *testing.T) {
	team := apitest.New(t).NewTeam()

	require.Equal(t, api.Subscription{UsedSeatCount: 6}, apitest.Decode[api.Subscription](team.Admin.Get("/subscription")))
	team.Manager.Get("/subscription").RequireStatus(http.StatusForbidden)
}

func TestConcurrentInvitesTakeTheLastSeatOnce(t *testing.T) {
	admin := apitest.New(t).Register()
	admin.SetSubscription(2, "2027-12-31")
	invite := func() *apitest.Response { return admin.Post("/invites", JSON{"role": "employee"}) }

	require.ElementsMatch(t, []int{201, 422, 422}, apitest.ListStatuses(apitest.SendConcurrently(invite, invite, invite)))
}

func TestSeatLimitRefusesImportsAcceptingAndReactivating(t *testing.T) {
	admin := apitest.New(t).Register()
	former := admin.AddMember("Ben", nil)
	admin.PatchMember(former, JSON{"active": false}).RequireSuccess()
	invite := apitest.Decode[api.Invite](admin.Post("/invites", JSON{"role": "employee"}))

	admin.SetSubscription(1, "2027-12-31")

	require.Contains(t, admin.Import("Name,Email", "Al,al@acme.test").Problems[0].Message, "seat limit is 1")
	admin.PatchMember(former, JSON{"active": true}).RequireError(http.StatusUnprocessableEntity, "seat_limit")
	admin.Post("/invites/accept", JSON{"code": invite.Code, "email": apitest.GenerateEmail(), "password": apitest.Password, "name": "Al"}).
		RequireError(http.StatusUnprocessableEntity, "seat_limit")
}

func TestWritesEndAfterTheLastPaidDayInTheOrganisationsTimezone(t *testing.T) {
	env := apitest.New(t)
	admin := env.RegisterIn("Asia/Dubai", "AED")
	admin.SetSubscription(10, "2027-03-01")

	env.Clock.Set(apitest.ParseTime("2027-03-01T19:59:59Z"))
	admin.Post("/departments", JSON{"name": "Depot"}).RequireSuccess()
	env.Clock.Set(apitest.ParseTime("2027-03-01T20:00:00Z"))
	admin.Post("/departments", JSON{"name": "Field"}).RequireError(http.StatusForbidden, "subscription_expired")
	require.True(t, apitest.Decode[api.Subscription](admin.Get("/subscription")).IsExpired)
}

func TestClockingUploadsExportsAndLeavingWorkAfterExpiry(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Admin.SetSubscription(10, "2027-01-31")

	recordRoute(team.Worker.Login())
	team.Admin.Get("/organisation/export").RequireSuccess()
	team.Worker.Post("/me/delete", JSON{"password": apitest.Password}).RequireSuccess()
}

package office_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

var getTime = apitest.GetMarchTime

func addRoom(admin *apitest.Client) api.Resource {
	return apitest.Decode[api.Resource](admin.Post("/resources", JSON{"name": "Boardroom", "type": "room"}))
}

func book(member *apitest.Client, room api.Resource, startsAt, endsAt time.Time) *apitest.Response {
	return member.Post("/bookings", JSON{"resource_id": room.ID, "title": "Review", "starts_at": startsAt, "ends_at": endsAt})
}

func listBookings(member *apitest.Client, date string) []api.Booking {
	return apitest.Decode[api.BookingPage](member.Get("/bookings?date=" + date)).Items
}

func TestTwentySimultaneousBookingsOfOneSlotStoreOne(t *testing.T) {
	team := apitest.New(t).NewTeam()
	room, members := addRoom(team.Admin), []*apitest.Client{team.Worker, team.Colleague, team.Manager, team.Director}
	senders := make([]func() *apitest.Response, 20)
	for index := range senders {
		senders[index] = func() *apitest.Response { return book(members[index%4], room, getTime(2, 9, 0), getTime(2, 10, 0)) }
	}

	statuses := apitest.ListStatuses(apitest.SendConcurrently(senders...))

	require.ElementsMatch(t, append(slices.Repeat([]int{http.StatusConflict}, 19), http.StatusCreated), statuses)
	require.Len(t, listBookings(team.Worker, "2027-03-02"), 1)
}

func TestBookingsMayTouchButNotOverlap(t *testing.T) {
	admin := apitest.New(t).Register()
	room := addRoom(admin)
	book(admin, room, getTime(2, 9, 0), getTime(2, 10, 0)).RequireSuccess()

	book(admin, room, getTime(2, 9, 59), getTime(2, 11, 0)).RequireError(http.StatusConflict, "slot_taken")
	book(admin, room, getTime(2, 10, 0), getTime(2, 11, 0)).RequireSuccess()
}

func TestRepeatedBookingIDReturnsTheStoredBookingOnlyToItsHolder(t *testing.T) {
	team := apitest.New(t).NewTeam()
	body := JSON{"id": uuid.New(), "resource_id": addRoom(team.Admin).ID, "title": "Review", "starts_at": getTime(2, 9, 0), "ends_at": getTime(2, 10, 0)}
	team.Worker.Post("/bookings", body).RequireSuccess()

	team.Worker.Post("/bookings", body).RequireStatus(http.StatusCreated)
	team.Colleague.Post("/bookings", body).RequireError(http.StatusConflict, "id_conflict")
}

func TestBookingOutsideTheLimitsIsAFieldError(t *testing.T) {
	team := apitest.New(t).NewTeam()
	room := addRoom(team.Admin)

	book(team.Worker, room, getTime(2, 10, 0), getTime(2, 9, 0)).RequireFieldError("ends_at")
	book(team.Worker, room, getTime(2, 9, 0), getTime(17, 9, 0)).RequireFieldError("ends_at")
	book(team.Worker, room, getTime(1, 6, 0), getTime(1, 9, 0)).RequireFieldError("starts_at")
	book(team.Worker, room, getTime(400, 9, 0), getTime(400, 10, 0)).RequireFieldError("starts_at")
	book(team.Outsider, room, getTime(2, 9, 0), getTime(2, 10, 0)).RequireFieldError("resource_id")
}

func TestBookingIsListedOnEachLocalDateThatItOverlaps(t *testing.T) {
	admin := apitest.New(t).RegisterIn("Asia/Dubai", "AED")
	book(admin, addRoom(admin), getTime(2, 19, 0), getTime(3, 20, 0)).RequireSuccess()

	require.Len(t, listBookings(admin, "2027-03-02"), 1)
	require.Len(t, listBookings(admin, "2027-03-03"), 1)
	require.Empty(t, listBookings(admin, "2027-03-04"))
}

func TestOnlyTheHolderOrAnAdminCancelsABooking(t *testing.T) {
	team := apitest.New(t).NewTeam()
	path := "/bookings/" + apitest.Decode[api.Booking](book(team.Worker, addRoom(team.Admin), getTime(2, 9, 0), getTime(2, 10, 0))).ID.String()

	team.Manager.Delete(path).RequireStatus(http.StatusForbidden)
	team.Admin.Delete(path).RequireSuccess()

	require.Equal(t, "Review, Tue 2 Mar 09:00. Cancelled by Ana Admin.", team.Worker.ListNotifications()[0].Body)
}

func TestArchivingAResourceCancelsItsFutureBookings(t *testing.T) {
	team := apitest.New(t).NewTeam()
	room := addRoom(team.Admin)
	book(team.Worker, room, getTime(2, 9, 0), getTime(2, 10, 0)).RequireSuccess()

	team.Manager.Delete("/resources/" + room.ID.String()).RequireStatus(http.StatusForbidden)
	team.Admin.Delete("/resources/" + room.ID.String()).RequireSuccess()

	require.Empty(t, listBookings(team.Worker, "2027-03-02"))
	require.Equal(t, "Booking cancelled", team.Worker.ListNotifications()[0].Title)
	require.Empty(t, apitest.Decode[api.ResourcePage](team.Worker.Get("/resources")).Items)
}

func TestDeactivationReleasesOnlyFutureBookings(t *testing.T) {
	team := apitest.New(t).NewTeam()
	room := addRoom(team.Admin)
	book(team.Worker, room, getTime(1, 9, 0), getTime(1, 10, 0)).RequireSuccess()
	book(team.Worker, room, getTime(2, 9, 0), getTime(2, 10, 0)).RequireSuccess()
	team.Admin.Env.Clock.Set(getTime(1, 12, 0))

	team.Admin.PatchMember(team.Worker, JSON{"active": false}).RequireSuccess()

	require.Len(t, listBookings(team.Admin, "2027-03-01"), 1)
	require.Empty(t, listBookings(team.Admin, "2027-03-02"))
}

package sales_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

// customerLat is 10,008 m north of where a trip starts.
const customerLat = 0.09

// trip is a team whose Worker clocked in at latitude 0 on 1 March at 09:00, and stayed at customerLat from 10:00 to 11:00.
type trip struct {
	apitest.Team
	sessionID uuid.UUID
}

// startTrip leaves the server's clock at 12:00.
func startTrip(team apitest.Team) trip {
	clockIn := team.Worker.ClockAt("in", getTime(1, 9, 0), JSON{"tracking_enabled": true}, apitest.BuildFix(0))
	team.Worker.Env.Clock.Set(getTime(1, 12, 0))
	started := trip{Team: team, sessionID: clockIn.ID}
	started.uploadStay(customerLat, getTime(1, 10, 0), getTime(1, 11, 0))
	return started
}

func (t trip) uploadStay(lat float64, from, to time.Time) {
	var points []JSON
	for at := from; !at.After(to); at = at.Add(5 * time.Minute) {
		points = append(points, merge(apitest.BuildFix(lat), []JSON{{"at": at}}))
	}
	t.Worker.Post("/track/batch", JSON{"session_id": t.sessionID, "points": points}).RequireSuccess()
}

// finish clocks out at the starting point, which makes the route 20,015 m long.
func (t trip) finish() {
	t.Worker.ClockAt("out", getTime(1, 12, 0), apitest.BuildFix(0))
}

func (t trip) getRoute(viewer *apitest.Client) api.Route {
	return apitest.Decode[api.Route](viewer.Get("/route?date=2027-03-01&member_id=" + t.Worker.ID.String()))
}

func putNote(client *apitest.Client, visit api.Visit, note string) *apitest.Response {
	return client.Put("/visits/"+visit.ID.String()+"/note", JSON{"note": note})
}

func startCustomerTrip(env *apitest.Env) (trip, api.Customer) {
	team := env.NewTeam()
	customer := addCustomer(team.Worker, "Alder", JSON{"position": buildPosition(customerLat), "member_ids": []uuid.UUID{team.Colleague.ID}})
	return startTrip(team), customer
}

func TestNoteSurvivesLatePointsAndClockOut(t *testing.T) {
	trip, _ := startCustomerTrip(apitest.New(t))
	running := trip.getRoute(trip.Worker).Visits[0]
	putNote(trip.Manager, running, "Not mine").RequireStatus(http.StatusNotFound)
	putNote(trip.Worker, running, "Fitted the valve").RequireSuccess()
	trip.finish()
	trip.uploadStay(customerLat, getTime(1, 9, 45), getTime(1, 9, 55))

	visits := trip.getRoute(trip.Worker).Visits
	require.Len(t, visits, 1)
	require.Equal(t, []any{running.ID, "Fitted the valve", 75 * 60}, []any{visits[0].ID, *visits[0].Note, visits[0].DurationS})
}

func TestLateClockOutRemovesLaterVisits(t *testing.T) {
	trip, customer := startCustomerTrip(apitest.New(t))
	putNote(trip.Worker, trip.getRoute(trip.Worker).Visits[0], "Off duty").RequireSuccess()
	trip.Worker.PostClock("out", getTime(1, 9, 30)).RequireSuccess()
	require.Empty(t, trip.getRoute(trip.Worker).Visits)
	require.Empty(t, listActivities(trip.Worker, customer))
}

func TestVisitOnCustomerIsOnlyForViewersOfTheRoute(t *testing.T) {
	trip, customer := startCustomerTrip(apitest.New(t))
	trip.finish()
	require.Len(t, listActivities(trip.Manager, customer), 1)
	require.Empty(t, listActivities(trip.Colleague, customer))
}

func TestCustomerThatViewerCannotOpenIsUnnamed(t *testing.T) {
	team := apitest.New(t).NewTeam()
	addCustomer(team.OtherManager, "Alder", JSON{"position": buildPosition(customerLat)})
	trip := startTrip(team)
	visit := trip.getRoute(team.Worker).Visits[0]
	require.Equal(t, api.VisitTypeCustomer, visit.Type)
	require.Nil(t, visit.Name)
	require.Nil(t, visit.CustomerID)
	require.Equal(t, "Alder", *trip.getRoute(team.Admin).Visits[0].Name)
}

func TestSavingStopAsPositionMakesItAVisit(t *testing.T) {
	trip := startTrip(apitest.New(t).NewTeam())
	trip.finish()
	stop := trip.getRoute(trip.Worker).Visits[0]
	require.Equal(t, api.VisitTypeStop, stop.Type)
	customer := addCustomer(trip.Worker, "Alder")
	trip.Worker.Put(getCustomerPath(customer)+"/position", buildPosition(*stop.Lat)).RequireSuccess()
	require.Equal(t, stop.ID, listActivities(trip.Worker, customer)[0].ID)
}

func TestVisitOutlivesRetentionWithoutPosition(t *testing.T) {
	env := apitest.NewIsolated(t)
	trip, _ := startCustomerTrip(env)
	trip.finish()
	env.Clock.Set(getTime(1, 12, 0).AddDate(0, 0, 91))
	visit := trip.getRoute(trip.Worker.Login()).Visits[0]
	require.Equal(t, "Alder", *visit.Name)
	require.Nil(t, visit.Lat)

	env.RunScheduledJob("delete_expired_track_points")
	var storedLat *float64
	require.NoError(t, env.Database.Pool.QueryRow(t.Context(), "SELECT lat FROM visits").Scan(&storedLat))
	require.Nil(t, storedLat)
}

func TestScheduledJobShowsOngoingVisitOnTeamMap(t *testing.T) {
	env := apitest.NewIsolated(t)
	trip, _ := startCustomerTrip(env)
	env.RunScheduledJob("store_running_visits")
	listVisitNames := func() (names []string) {
		for _, location := range apitest.Decode[api.TeamLocationPage](trip.Manager.Get("/team/locations")).Items {
			if location.Visit != nil {
				names = append(names, *location.Visit.Name)
			}
		}
		return names
	}
	require.Equal(t, []string{"Alder"}, listVisitNames())
	trip.uploadStay(0.05, getTime(1, 11, 30), getTime(1, 11, 30))
	require.Empty(t, listVisitNames())
}

func TestMemberIsPromptedOnceAfterLeaving(t *testing.T) {
	env := apitest.NewIsolated(t)
	trip, _ := startCustomerTrip(env)
	env.RunScheduledJob("store_running_visits")
	env.RunScheduledJob("prompt_visit_notes")
	require.Empty(t, trip.Worker.ListNotifications())
	trip.finish()
	env.RunScheduledJob("prompt_visit_notes")
	env.RunScheduledJob("prompt_visit_notes")
	require.Len(t, trip.Worker.ListNotifications(), 1)
}

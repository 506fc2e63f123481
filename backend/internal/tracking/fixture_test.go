package tracking_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

var (
	getTime    = apitest.GetMarchTime
	trackingOn = JSON{"tracking_enabled": true}
)

// duty is a team whose Worker clocked in with tracking on 1 March at 09:00, without a fix.
type duty struct {
	apitest.Team
	env       *apitest.Env
	sessionID uuid.UUID
}

// startDuty leaves the server's clock at 12:00.
func startDuty(env *apitest.Env) duty {
	team := env.NewTeam()
	clockIn := team.Worker.ClockAt("in", getTime(1, 9, 0), trackingOn)
	env.Clock.Set(getTime(1, 12, 0))
	return duty{Team: team, env: env, sessionID: clockIn.ID}
}

func (d duty) upload(points ...JSON) api.TrackBatchResult {
	return apitest.Decode[api.TrackBatchResult](postBatch(d.Worker, d.sessionID, points...))
}

func postBatch(client *apitest.Client, sessionID uuid.UUID, points ...JSON) *apitest.Response {
	return client.Post("/track/batch", JSON{"session_id": sessionID, "points": points})
}

func putTracking(client *apitest.Client, sessionID uuid.UUID, isEnabled bool) *apitest.Response {
	return client.Put("/track/sessions/"+sessionID.String(), JSON{"tracking_enabled": isEnabled})
}

func buildPoint(at time.Time, lat float64) JSON {
	point := apitest.BuildFix(lat)
	point["at"] = at
	return point
}

// getRoute returns the client's own route of 1 March.
func getRoute(client *apitest.Client) api.Route {
	return apitest.Decode[api.Route](client.Get("/route?date=2027-03-01"))
}

func listLatitudes(route api.Route) []float64 {
	latitudes := []float64{}
	for _, point := range route.Points {
		latitudes = append(latitudes, point.Lat)
	}
	return latitudes
}

// countStoredPoints reads the table, because responses hide points that should also have been deleted.
func countStoredPoints(t *testing.T, member *apitest.Client) int {
	var pointCount int
	row := member.Env.Database.Pool.QueryRow(t.Context(), "SELECT count(*) FROM track_points WHERE member_id = $1", member.ID)
	require.NoError(t, row.Scan(&pointCount))
	return pointCount
}

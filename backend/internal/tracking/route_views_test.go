package tracking_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func listViews(client *apitest.Client) []api.RouteView {
	return apitest.Decode[api.RouteViewPage](client.Get("/route-views")).Items
}

func (d duty) viewRoute(viewer *apitest.Client) {
	viewer.Get("/route?date=2027-03-01&member_id=" + d.Worker.ID.String()).RequireSuccess()
}

func TestOwnViewIsNotRecorded(t *testing.T) {
	duty := startDuty(apitest.New(t))
	duty.viewRoute(duty.Worker)
	require.Empty(t, listViews(duty.Worker))
}

func TestViewsWithinHalfAnHourCollapse(t *testing.T) {
	duty := startDuty(apitest.New(t))
	for _, step := range []struct{ minute, expectedCount int }{{20, 1}, {40, 1}, {50, 2}} {
		duty.env.Clock.Set(getTime(1, 12, step.minute))
		duty.viewRoute(duty.Manager)
		require.Len(t, listViews(duty.Worker), step.expectedCount)
	}
}

func TestViewExpiresAfterAYear(t *testing.T) {
	duty := startDuty(apitest.New(t))
	duty.viewRoute(duty.Manager)
	duty.env.Clock.Set(getTime(1, 12, 0).AddDate(0, 0, 366))
	require.Empty(t, listViews(duty.Worker.Login()))
}

package reports_test

import (
	"testing"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

type JSON = apitest.JSON

const firstWeek = "from=2027-03-01&to=2027-03-07"

var getTime = apitest.GetMarchTime

func TestMain(m *testing.M) { apitest.RunMain(m) }

// getReport returns the first week's report. query starts with the type.
func getReport(client *apitest.Client, query string) api.Report {
	return apitest.Decode[api.Report](client.Get("/reports?" + firstWeek + "&type=" + query))
}

func mapRows(report api.Report) map[string][]float64 {
	valuesByName := map[string][]float64{}
	for _, row := range report.Rows {
		valuesByName[row.Name] = row.Values
	}
	return valuesByName
}

func mapBreakdown(report api.Report) map[string]float64 {
	valuesByLabel := map[string]float64{}
	for _, point := range report.Charts[1].Points {
		valuesByLabel[*point.Label] = point.Value
	}
	return valuesByLabel
}

func submitClaim(claimant *apitest.Client, amountMinor int) api.Request {
	return apitest.Decode[api.Request](claimant.Post("/requests", JSON{
		"template_id": claimant.FindForm(api.RequestKindExpense).ID,
		"items":       []JSON{{"category": "Meals", "amount_minor": amountMinor, "date": "2027-03-01"}},
	}))
}

// recordRoute stores a route of 1,001 m with a visit of 10 minutes at a site.
func recordRoute(team apitest.Team) {
	team.Admin.AddSite(0)
	session := team.Worker.ClockAt("in", getTime(1, 9, 0), JSON{"tracking_enabled": true}, apitest.BuildFix(0))
	var points []JSON
	for _, minute := range []int{5, 10} {
		point := apitest.BuildFix(0)
		point["at"] = getTime(1, 9, minute)
		points = append(points, point)
	}
	team.Worker.Env.Clock.Set(getTime(1, 9, 10))
	team.Worker.Post("/track/batch", JSON{"session_id": session.ID, "points": points}).RequireSuccess()
	team.Worker.ClockAt("out", getTime(1, 9, 15), apitest.BuildFix(0.009))
}

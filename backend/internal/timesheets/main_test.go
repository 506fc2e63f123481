package timesheets_test

import (
	"testing"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

type JSON = apitest.JSON

const firstWeek = "?from=2027-03-01&to=2027-03-07"

var getTime = apitest.GetMarchTime

func TestMain(m *testing.M) { apitest.RunMain(m) }

func workDay(member *apitest.Client, dayOfMonth int) {
	member.ClockAt("in", getTime(dayOfMonth, 9, 0))
	member.ClockAt("out", getTime(dayOfMonth, 17, 0))
}

func getFirstWeek(client, member *apitest.Client) api.TimesheetDetail {
	return apitest.Decode[api.TimesheetDetail](client.Get("/timesheets/members/" + member.ID.String() + firstWeek))
}

func listNames(client *apitest.Client, query string) []string {
	var names []string
	for _, item := range apitest.Decode[api.TimesheetPage](client.Get("/timesheets" + query)).Items {
		names = append(names, item.Name)
	}
	return names
}

package workflow_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestApprovalNotificationSaysWhoWhatAndWhenOrHowMuch(t *testing.T) {
	team := apitest.New(t).NewTeam()
	tests := []struct {
		formName     string
		data         JSON
		expectedBody string
	}{
		{"Leave", JSON{"start_date": "2027-03-05", "end_date": "2027-03-09"}, "Wen Worker: Annual leave · Fri 5 Mar – Tue 9 Mar · 3 days"},
		{"Leave", JSON{"start_date": "2027-03-10", "end_date": "2027-03-10", "half_day_period": "am"}, "Wen Worker: Annual leave · Wed 10 Mar · 0.5 days"},
		{"Leave", JSON{"start_date": "2027-12-31", "end_date": "2028-01-03"}, "Wen Worker: Annual leave · Fri 31 Dec – Mon 3 Jan 2028 · 2 days"},
		{"Purchase", JSON{"item": "Laptop", "amount": 125000}, "Wen Worker: Laptop · Purchase · $1,250.00"},
		{"Overtime", JSON{"date": "2027-03-01", "minutes": 90}, "Wen Worker: Overtime, 1 h 30 min · Mon 1 Mar"},
	}
	for _, test := range tests {
		team.Admin.Env.Clock.Set(team.Admin.Env.Clock.Now().Add(time.Minute))
		submitForm(team.Worker, team.Worker.FindFormByName(test.formName), test.data)

		require.Equal(t, test.expectedBody, team.Manager.ListNotifications()[0].Body)
	}
}

func TestNotifiedAmountUsesTheCurrencysExponent(t *testing.T) {
	admin := apitest.New(t).RegisterIn("UTC", "KWD")
	member := admin.AddMember("Ben Kovac", nil)

	submitForm(member, member.FindFormByName("Purchase"), JSON{"item": "Cable", "amount": 1235})

	require.Equal(t, "Ben Kovac: Cable · Purchase · KWD\u00a01.235", admin.ListNotifications()[0].Body)
}

func TestDecisionNotificationNamesTheDates(t *testing.T) {
	team := apitest.New(t).NewTeam()

	team.Manager.GrantLeave(team.Worker, "2027-03-08", "2027-03-08")

	require.Equal(t, "Max Manager approved “Annual leave” (Mon 8 Mar, 1 day).", team.Worker.ListNotifications()[0].Body)
}

func TestLongCommentIsShortenedInItsNotification(t *testing.T) {
	team := apitest.New(t).NewTeam()
	request := submitGeneral(team.Worker, "Parking")

	team.Manager.PostToRequest(request, "actions", JSON{"action": api.ApprovalActionTypeReturn, "step": 0, "comment": strings.Repeat("é", 4000)}).RequireSuccess()

	require.Equal(t, "Max Manager returned “Parking” (General request). "+strings.Repeat("é", 200)+"…", team.Worker.ListNotifications()[0].Body)
}

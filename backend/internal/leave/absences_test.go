package leave_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

// listAprilStartDates reads the absences of April 2027 in pages of one.
func listAprilStartDates(client *apitest.Client) []string {
	var startDates []string
	for cursor := new(""); cursor != nil; {
		absences := apitest.Decode[api.AbsencePage](client.Get("/leave/absences?from=2027-04-01&to=2027-04-30&limit=1&cursor=" + *cursor))
		for _, absence := range absences.Items {
			startDates = append(startDates, absence.StartDate.String())
		}
		cursor = absences.NextCursor
	}
	return startDates
}

func TestOrganisationAbsencesListOverlappingLeaveOfEveryLengthByStartDate(t *testing.T) {
	admin := apitest.New(t).Register()
	unpaid := JSON{"leave_type_id": admin.FindLeaveType("Unpaid").ID}
	for _, dates := range [][2]string{
		{"2027-04-30", "2027-05-20"},
		{"2027-04-01", "2027-04-01"},
		{"2027-04-01", "2027-04-01"},
		{"2027-03-26", "2027-04-01"}, // The longest leave in the first range of requests_absence_idx.
		{"2027-03-25", "2027-04-01"},
		{"2026-04-01", "2027-04-01"}, // The longest leave of one request.
		{"2027-03-29", "2027-03-31"},
		{"2027-05-03", "2027-05-03"},
	} {
		submitLeave(admin.AddMember("Wen", nil), dates[0], dates[1], unpaid)
	}

	expected := []string{"2026-04-01", "2027-03-25", "2027-03-26", "2027-04-01", "2027-04-01", "2027-04-30"}
	require.Equal(t, expected, listAprilStartDates(admin))
}

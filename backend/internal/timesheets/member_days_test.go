package timesheets_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/timesheets"
)

func TestMemberRenamedBetweenBatchesIsVisitedOnce(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	expectedIDs := []uuid.UUID{admin.ID}
	// A batch of a whole year holds 4 members.
	for index := range 5 {
		expectedIDs = append(expectedIDs, admin.AddMember(fmt.Sprintf("Member %02d", index), nil).ID)
	}
	year := calendar.Range{From: getTime(1, 0, 0), To: calendar.AddDays(getTime(1, 0, 0), 365)}
	caller := admin.GetCaller()
	caller.Location = time.UTC
	var visitedIDs []uuid.UUID

	err := timesheets.VisitMemberDays(t.Context(), env.Database.Queries, caller, year, nil, env.Clock.Now(),
		func(member api.MemberRef, _ []api.TimesheetDay) {
			if visitedIDs = append(visitedIDs, member.ID); len(visitedIDs) == 1 {
				_, err := env.Database.Pool.Exec(t.Context(), "UPDATE members SET name = 'Zoe' WHERE id = $1", member.ID)
				require.NoError(t, err)
			}
		})

	require.NoError(t, err)
	require.ElementsMatch(t, expectedIDs, visitedIDs)
}

package leave_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

const (
	sequenceCount  = 6
	operationCount = 60
	allowanceDays  = 4.0
	capDays        = 2.0
)

// simulation applies random operations, valid or not, to one member's leave around the turn of a year.
type simulation struct {
	team   apitest.Team
	random *rand.Rand
	form   api.FormTemplate
	// requests hold the latest response for each request.
	requests []api.Request
}

func (s *simulation) generateData() JSON {
	start := time.Date(2027, time.December, 23+s.random.IntN(18), 0, 0, 0, 0, time.UTC)
	data := JSON{"start_date": start.Format(time.DateOnly), "end_date": start.Format(time.DateOnly)}
	if variant := s.random.IntN(4); variant < 2 {
		data["half_day_period"] = []string{"am", "pm"}[variant]
	} else {
		data["end_date"] = start.AddDate(0, 0, s.random.IntN(6)).Format(time.DateOnly)
	}
	return data
}

func (s *simulation) applyRandomOperation() {
	if len(s.requests) == 0 || s.random.IntN(4) == 0 {
		if response := s.team.Worker.SubmitForm(s.form, s.generateData()); response.Status == http.StatusCreated {
			s.requests = append(s.requests, apitest.Decode[api.Request](response))
		}
		return
	}
	// Recent requests are the likeliest to be in a state that accepts an operation.
	request := &s.requests[len(s.requests)-1-s.random.IntN(min(len(s.requests), 3))]
	operations := []func() *apitest.Response{
		func() *apitest.Response { return s.team.Manager.Act(*request, api.ApprovalActionTypeApprove) },
		func() *apitest.Response { return s.team.Manager.Act(*request, api.ApprovalActionTypeReject) },
		func() *apitest.Response { return s.team.Manager.Act(*request, api.ApprovalActionTypeReturn) },
		func() *apitest.Response { return s.team.Worker.PostToRequest(*request, "withdraw", nil) },
		func() *apitest.Response { return s.team.Worker.PostToRequest(*request, "cancel", JSON{}) },
		func() *apitest.Response {
			return s.team.Worker.PostToRequest(*request, "resubmit", JSON{"data": s.generateData()})
		},
	}
	if response := operations[s.random.IntN(len(operations))](); response.Status == http.StatusOK {
		*request = apitest.Decode[api.Request](response)
	}
}

func (s *simulation) requireConsistentBalances(t *testing.T) {
	var takenDays, pendingDays, carriedDays float64
	for _, year := range []int{2027, 2028} {
		balance := s.team.Worker.GetLeaveBalance("Annual", year)
		expectedDays := allowanceDays + carriedDays
		path := getEntriesPath(s.team.Worker, balance.LeaveType, year) + "&limit=200"
		for _, entry := range apitest.Decode[api.LeaveEntryPage](s.team.Worker.Get(path)).Items {
			expectedDays += entry.Days
		}
		require.Equal(t, expectedDays, *balance.RemainingDays, "year %d", year)
		require.GreaterOrEqual(t, expectedDays, 0.0, "year %d", year)
		takenDays, pendingDays, carriedDays = takenDays+balance.TakenDays, pendingDays+balance.PendingDays, min(expectedDays, capDays)
	}
	daysByState := map[api.RequestState]float64{}
	for _, request := range s.requests {
		daysByState[request.State] += *request.DayCount
	}
	require.Equal(t, daysByState[api.RequestStateApproved], takenDays)
	require.Equal(t, daysByState[api.RequestStatePending], pendingDays)
}

func TestBalanceEqualsItsLedgerAfterAnySequenceOfOperations(t *testing.T) {
	t.Parallel()
	for seed := range uint64(sequenceCount) {
		t.Run(fmt.Sprint("seed ", seed), func(t *testing.T) {
			team := apitest.New(t).NewTeam()
			setAnnualPolicy(team.Admin, allowanceDays, capDays)
			run := simulation{team: team, random: rand.New(rand.NewPCG(seed, 0)), form: team.Worker.FindForm(api.RequestKindLeave)}
			for range operationCount {
				run.applyRandomOperation()
				run.requireConsistentBalances(t)
			}
			require.NotEmpty(t, run.requests)
		})
	}
}

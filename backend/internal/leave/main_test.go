package leave_test

import (
	"testing"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

type JSON = apitest.JSON

func TestMain(m *testing.M) { apitest.RunMain(m) }

func submitLeave(member *apitest.Client, startDate, endDate string, fields ...JSON) api.Request {
	member.Env.T.Helper()
	return apitest.Decode[api.Request](member.SubmitLeave(startDate, endDate, fields...))
}

func getRemainingDays(member *apitest.Client, year int) float64 {
	return *member.GetLeaveBalance("Annual", year).RemainingDays
}

func setAnnualPolicy(admin *apitest.Client, allowance, carryOverCap float64) {
	body := JSON{"name": "Annual", "allowance_days": allowance, "carry_over_cap_days": carryOverCap}
	admin.Put("/leave/types/"+admin.FindLeaveType("Annual").ID.String(), body).RequireSuccess()
}

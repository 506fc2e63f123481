package scheduling_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

// swapFixture has Worker's day shift on 10 March, to be offered to Colleague.
type swapFixture struct {
	apitest.Team
	shift api.Shift
	night api.ShiftTemplate
	data  JSON
}

func newSwapFixture(t *testing.T) swapFixture {
	team := apitest.New(t).NewTeam()
	shift := team.Admin.AddShift(team.Worker, "2027-03-10", getDayTemplate(team.Admin))
	return swapFixture{team, shift, team.Admin.AddTemplate("22:00", "06:00", nil), JSON{"shift_id": shift.ID, "colleague_id": team.Colleague.ID}}
}

func (f swapFixture) submit() *apitest.Response { return f.Worker.Submit(api.RequestKindSwap, f.data) }

func (f swapFixture) submitAndAccept() api.Request {
	return f.Colleague.Approve(apitest.Decode[api.Request](f.submit()))
}

func TestSwapNeedsTheColleagueAndThenTheManager(t *testing.T) {
	f := newSwapFixture(t)
	request := apitest.Decode[api.Request](f.submit())
	f.Manager.Act(request, api.ApprovalActionTypeApprove).RequireStatus(http.StatusForbidden)

	request = f.Colleague.Approve(request)
	require.Empty(t, listShifts(f.Colleague, "").Items)
	f.Manager.Approve(request)

	f.shift.MemberID = f.Colleague.ID
	require.Equal(t, []api.Shift{f.shift}, listShifts(f.Admin, "").Items)
}

func TestSwapExchangesTwoShiftsOfOneDate(t *testing.T) {
	f := newSwapFixture(t)
	other := f.Admin.AddShift(f.Colleague, "2027-03-10", f.night)
	f.data["colleague_shift_id"] = other.ID

	request := f.Manager.Approve(f.submitAndAccept())

	require.Equal(t, other.ID, listShifts(f.Worker, "").Items[0].ID)
	require.Equal(t, f.shift.ID, listShifts(f.Colleague, "").Items[0].ID)
	require.Equal(t, f.shift, f.Worker.LoadRequest(request).Detail.Swap.Shift, "the request keeps what was offered")
}

func TestSwapIsRefusedOnSubmit(t *testing.T) {
	for name, test := range map[string]struct {
		arrange     func(swapFixture)
		expectedKey string
	}{
		"colleague on leave":        {func(f swapFixture) { takeLeave(f.Colleague, f.Manager, "2027-03-10") }, "colleague_id"},
		"colleague without rest":    {func(f swapFixture) { f.Admin.AddShift(f.Colleague, "2027-03-09", f.night) }, "colleague_id"},
		"colleague already working": {func(f swapFixture) { f.Admin.AddShift(f.Colleague, "2027-03-10", f.night) }, "colleague_id"},
		"colleague in another team": {func(f swapFixture) { f.data["colleague_id"] = f.OtherManager.ID }, "colleague_id"},
		"another organisation":      {func(f swapFixture) { f.data["colleague_id"] = f.Outsider.ID }, "colleague_id"},
		"oneself":                   {func(f swapFixture) { f.data["colleague_id"] = f.Worker.ID }, "colleague_id"},
		"someone else's shift":      {func(f swapFixture) { f.data["shift_id"] = f.Admin.AddShift(f.Manager, weekStart, f.night).ID }, "shift_id"},
		"started shift":             {func(f swapFixture) { f.Admin.Env.Clock.Set(f.shift.StartsAt) }, "shift_id"},
		"submitter without rest": {func(f swapFixture) {
			f.Admin.AddShift(f.Worker, "2027-03-13", getDayTemplate(f.Admin))
			f.data["colleague_shift_id"] = f.Admin.AddShift(f.Colleague, "2027-03-12", f.night).ID
		}, "colleague_shift_id"},
	} {
		t.Run(name, func(t *testing.T) {
			f := newSwapFixture(t)
			test.arrange(f)

			f.submit().RequireFieldError("data." + test.expectedKey)
		})
	}
}

func TestSwapIsCheckedAgainOnApproval(t *testing.T) {
	for name, test := range map[string]struct {
		change       func(swapFixture)
		expectedCode string
	}{
		"leave":         {func(f swapFixture) { takeLeave(f.Colleague, f.Manager, "2027-03-10") }, "swap_not_allowed"},
		"rest":          {func(f swapFixture) { f.Admin.AddShift(f.Colleague, "2027-03-09", f.night) }, "swap_not_allowed"},
		"deactivation":  {func(f swapFixture) { f.Admin.PatchMember(f.Colleague, JSON{"active": false}) }, "swap_not_allowed"},
		"deleted shift": {func(f swapFixture) { f.Admin.Delete("/shifts/" + f.shift.ID.String()) }, "swap_outdated"},
		"changed shift": {func(f swapFixture) { f.Admin.Patch("/shifts/"+f.shift.ID.String(), JSON{"template_id": f.night.ID}) }, "swap_outdated"},
	} {
		t.Run(name, func(t *testing.T) {
			f := newSwapFixture(t)
			request := f.submitAndAccept()
			test.change(f)

			f.Manager.Act(request, api.ApprovalActionTypeApprove).RequireError(http.StatusConflict, test.expectedCode)
			require.Equal(t, api.RequestStatePending, f.Worker.LoadRequest(request).State)
		})
	}
}

func TestShiftOfferedTwiceIsHandedOverOnce(t *testing.T) {
	f := newSwapFixture(t)
	first := f.submitAndAccept()
	f.Colleague = f.Admin.AddMember("Bea", JSON{"manager_id": f.Manager.ID})
	f.data["colleague_id"] = f.Colleague.ID
	second := f.submitAndAccept()

	responses := apitest.SendConcurrently(
		func() *apitest.Response { return f.Manager.Act(first, api.ApprovalActionTypeApprove) },
		func() *apitest.Response { return f.Manager.Act(second, api.ApprovalActionTypeApprove) },
	)

	require.ElementsMatch(t, []int{200, 409}, apitest.ListStatuses(responses))
}

package audit_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

type JSON = apitest.JSON

func TestMain(m *testing.M) { apitest.RunMain(m) }

func TestOnlyAdminsReadTheirOwnAuditLog(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Admin.AddHoliday("2027-03-08")

	team.Admin.AddHRMember().Get("/audit-entries").RequireStatus(http.StatusForbidden)
	require.Empty(t, team.Outsider.ListAuditSummaries(api.AuditCategoryRules))
}

func TestAuditEntriesOfOneInstantKeepTheirOrderAcrossPages(t *testing.T) {
	admin := apitest.New(t).Register()
	admin.Delete("/holidays/" + admin.AddHoliday("2027-03-08").ID.String()).RequireSuccess()

	first := apitest.Decode[api.AuditEntryPage](admin.Get("/audit-entries?limit=1"))
	second := apitest.Decode[api.AuditEntryPage](admin.Get("/audit-entries?cursor=" + *first.NextCursor))

	require.Equal(t, "Removed the holiday Founders’ Day on 8 Mar 2027", first.Items[0].Summary)
	require.Equal(t, "Added the holiday Founders’ Day on 8 Mar 2027", second.Items[0].Summary)
	require.Equal(t, admin.Name, second.Items[0].ActorName)
}

func TestRuleChangesAreAuditedWithOldAndNewValues(t *testing.T) {
	admin := apitest.New(t).Register()
	admin.PutRule(JSON{"late_grace_min": 10, "exempt_field_members": true}).RequireSuccess()
	admin.Put("/schedule/settings", JSON{"min_rest_hours": 9}).RequireSuccess()
	admin.Put("/leave/working-days", JSON{"weekdays": []int{7, 1}}).RequireSuccess()
	admin.Put("/leave/types/"+admin.FindLeaveType("Annual").ID.String(), JSON{"name": "Annual", "allowance_days": 25}).RequireSuccess()

	require.Equal(t, []string{
		"Changed the leave type Annual: allowance from 20 days to 25 days",
		"Changed the working week: working days from Mon, Tue, Wed, Thu, Fri to Mon, Sun",
		"Changed the schedule settings: minimum rest from 11 h to 9 h",
		"Changed the attendance rule: late grace from 5 min to 10 min; exemption for field staff from off to on",
	}, admin.ListAuditSummaries(api.AuditCategoryRules))
}

func TestRefusedUnchangedAndRepeatedCallsAddNoEntry(t *testing.T) {
	admin := apitest.New(t).Register()
	holiday := JSON{"id": uuid.New(), "date": "2027-03-08", "name": "Spring day"}
	admin.Post("/holidays", holiday).RequireSuccess()

	admin.Post("/holidays", holiday).RequireSuccess()
	admin.PutRule(nil).RequireSuccess()
	admin.PutRule(JSON{"require_geofence": true}).RequireFieldError("require_geofence")

	require.Len(t, admin.ListAuditSummaries(api.AuditCategoryRules), 1)
}

func TestFlowsFormsAndReassignmentsAreAudited(t *testing.T) {
	team := apitest.New(t).NewTeam()
	admin, form := team.Admin, team.Admin.FindFormByName("General request")
	request := apitest.Decode[api.Request](team.Worker.SubmitForm(form, JSON{"subject": "Permit"}))

	admin.Put("/approval-flows/"+form.FlowID.String(), JSON{"name": form.FlowName, "steps": []JSON{
		{"type": "manager"}, {"type": "role", "ref": "finance", "min_amount_minor": 250_00},
	}}).RequireSuccess()
	admin.PostToRequest(request, "reassign", JSON{"step": 0, "member_id": team.Director.ID}).RequireSuccess()
	admin.Delete("/form-templates/" + form.ID.String()).RequireSuccess()

	require.Equal(t, []string{
		"Archived the form General request",
		"Reassigned Wen Worker’s request “Permit” from Max Manager to Dina Director",
		"Changed the approval flow Manager approval: steps from “their manager” to “their manager, then the finance role (at least 250.00 USD)”",
	}, admin.ListAuditSummaries(api.AuditCategoryFlows))
}

func TestBalanceChangesAreAuditedUnlessTheMemberCancelsTheirOwnLeave(t *testing.T) {
	team := apitest.New(t).NewTeam()
	team.Admin.Post("/leave/adjustments", JSON{
		"member_id": team.Worker.ID, "leave_type_id": team.Worker.FindLeaveType("Annual").ID, "year": 2027, "days": 1.5, "note": "Long service",
	}).RequireSuccess()
	team.Worker.PostToRequest(team.Manager.GrantLeave(team.Worker, "2027-03-08", "2027-03-08"), "cancel", JSON{}).RequireSuccess()
	team.Admin.PostToRequest(team.Manager.GrantLeave(team.Worker, "2027-03-09", "2027-03-10"), "cancel", JSON{}).RequireSuccess()

	require.Equal(t, []string{
		"Cancelled Wen Worker’s approved leave (Annual leave, 9 Mar – 10 Mar 2027)",
		"Adjusted Wen Worker’s Annual balance for 2027 from 20 to 21.5 days. Reason: Long service",
	}, team.Admin.ListAuditSummaries(api.AuditCategoryBalances))
}

func TestLocksAreAudited(t *testing.T) {
	admin := apitest.New(t).Register()
	lock := apitest.Decode[api.TimesheetLock](admin.Post("/timesheets/locks", JSON{"from": "2027-02-01", "to": "2027-02-28"}))
	admin.Post("/timesheets/locks/"+lock.ID.String()+"/unlock", JSON{"reason": "Late correction"}).RequireSuccess()

	require.Equal(t, []string{"Unlocked 1 Feb – 28 Feb 2027. Reason: Late correction", "Locked 1 Feb – 28 Feb 2027"},
		admin.ListAuditSummaries(api.AuditCategoryLocks))
}

func TestExportsAreAudited(t *testing.T) {
	admin := apitest.New(t).Register()
	admin.Get("/timesheets/export?format=csv&from=2027-02-01&to=2027-02-28").RequireSuccess()
	admin.Get("/reports?type=field&from=2027-02-01&to=2027-02-28").RequireSuccess()
	admin.Get("/reports?type=leave&for_export=true&from=2027-02-01&to=2027-02-28").RequireSuccess()

	require.Equal(t, []string{"Exported the leave report for 1 Feb – 28 Feb 2027", "Exported timesheets for 1 Feb – 28 Feb 2027"},
		admin.ListAuditSummaries(api.AuditCategoryExports))
}

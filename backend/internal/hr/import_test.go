package hr_test

import (
	"bytes"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

const header = "Name,Email,Role,Manager,Department,Field staff,Hire date,Opening leave balance"

var sampleLines = []string{
	header,
	"Zoë Ng,zoe@acme.test,employee,max@acme.test,Field,yes,2024-03-04,12.5",
	"Max Ruiz,max@acme.test,manager,,Office,no,2020-11-25,20",
}

func countMembers(client *apitest.Client) int {
	return len(apitest.Decode[api.MemberPage](client.Get("/members")).Items)
}

func requireProblem(t *testing.T, result api.MemberImport, rowNumber int, column, cause string) {
	t.Helper()
	require.False(t, result.IsApplied)
	require.NotEmpty(t, result.Problems)
	problem := result.Problems[0]
	require.Contains(t, problem.Message, cause)
	require.Equal(t, []any{&rowNumber, &column}, []any{problem.RowNumber, problem.Column})
}

// requireSample checks that result is the import of sampleLines.
func requireSample(t *testing.T, admin *apitest.Client, result api.MemberImport) {
	t.Helper()
	require.Empty(t, result.Problems)
	require.Equal(t, 2, result.CreatedCount)
	zoe := admin.FindMember("zoe@acme.test")
	balances := apitest.Decode[api.LeaveBalances](admin.Get("/leave/balances?member_id=" + zoe.ID.String())).Balances
	require.Equal(t, []any{"Zoë Ng", "Max Ruiz", "Field", true, "2024-03-04", 12.5},
		[]any{zoe.Name, *zoe.ManagerName, *zoe.DepartmentName, zoe.IsField, zoe.HireDate.String(), *balances[0].RemainingDays})
}

func buildLargeFile(rowCount int) []string {
	lines := []string{header}
	for index := range rowCount - 1 {
		lines = append(lines, fmt.Sprintf("Person %d,p%d@acme.test,,boss@acme.test,Team %d,no,2024-01-02,10", index, index, index%20))
	}
	return append(lines, "Bo Boss,boss@acme.test,manager,,,,,")
}

func TestImportLinksAManagerOnALaterRow(t *testing.T) {
	admin := apitest.New(t).Register()

	requireSample(t, admin, admin.Import(sampleLines...))
}

func TestPreviewStoresNothing(t *testing.T) {
	admin := apitest.New(t).Register()

	result := apitest.Decode[api.MemberImport](admin.ImportFile([]byte(strings.Join(sampleLines, "\n")), true))

	require.Equal(t, []any{false, 2, 1}, []any{result.IsApplied, result.CreatedCount, countMembers(admin)})
}

func TestSecondImportChangesNothing(t *testing.T) {
	admin := apitest.New(t).Register()
	first := admin.Import(sampleLines...)
	invites := admin.Get("/invites").Body

	require.Equal(t, 2, admin.Import(sampleLines...).UnchangedCount)
	requireSample(t, admin, first)
	require.Equal(t, invites, admin.Get("/invites").Body)
}

func TestOwnExportChangesNothing(t *testing.T) {
	admin := apitest.New(t).Register()
	admin.Import(sampleLines...)
	for _, name := range []string{"=SUM(A1)", "'=quoted", "Two  spaces", `Al "Ace", Jr`, "Zoe\u0308", "-"} {
		admin.AddMember(name, nil).Patch("/me", JSON{"phone": "+44 20 7946 0000"}).RequireSuccess()
	}

	for _, format := range []string{"csv", "xlsx"} {
		result := apitest.Decode[api.MemberImport](admin.ImportFile(admin.Get("/member-exports?format="+format).Body, false))
		require.Equal(t, []int{0, 9}, []int{result.ProblemCount, result.UnchangedCount}, "%s: %+v", format, result)
	}
}

func TestFilledTemplateImports(t *testing.T) {
	admin := apitest.New(t).Register()
	template := admin.Get("/member-exports?format=csv&template_only=true").Body

	requireSample(t, admin, admin.Import(string(template), sampleLines[1], sampleLines[2]))
}

func TestChangedOpeningBalanceKeepsLeaveTakenSince(t *testing.T) {
	admin := apitest.New(t).Register()
	ben := admin.AddMember("Ben", nil)
	admin.Import("Email,Opening leave balance", ben.Email+",15")
	admin.GrantLeave(ben, "2027-03-02", "2027-03-03")

	admin.Import("Email,Opening leave balance", ben.Email+",12")

	require.InDelta(t, 10, *ben.GetLeaveBalance("Annual", 2027).RemainingDays, 0)
}

func TestOneProblemRefusesTheWholeFile(t *testing.T) {
	for _, testCase := range []struct{ line, column, cause string }{
		{",new@acme.test", "Name", "Enter a name"},
		{"Al,not an email", "Email", "isn’t an email"},
		{"Al,ZOE@acme.test", "Email", "also on row 2"},
		{"Al,al@acme.test,king", "Role", "isn’t a role"},
		{"Al,al@acme.test,,nobody@acme.test", "Manager", "isn’t a member"},
		{"Al,al@acme.test,,zoe@acme.test", "Manager", "isn’t an active manager"},
		{"Al,al@acme.test,manager,al@acme.test", "Manager", "themselves"},
		{"Al,al@acme.test,,,,maybe", "Field staff", "yes or no"},
		{"Al,al@acme.test,,,,,03/04/2027", "Hire date", "ambiguous"},
		{"Al,al@acme.test,,,,,2027-02-30", "Hire date", "isn’t a date"},
		{"Al,al@acme.test,,,,,,1.25", "Opening leave balance", "half days"},
	} {
		t.Run(testCase.cause, func(t *testing.T) {
			admin := apitest.New(t).Register()

			result := admin.Import(sampleLines[0], sampleLines[1], sampleLines[2], "", testCase.line)

			requireProblem(t, result, 5, testCase.column, testCase.cause)
			require.Equal(t, 1, countMembers(admin))
		})
	}
}

func TestCycleThroughStoredMembersIsRefused(t *testing.T) {
	team := apitest.New(t).NewTeam()

	requireProblem(t, team.Admin.Import("Email,Manager", team.Director.Email+","+team.Manager.Email), 2, "Manager", "own team")
}

func TestImportKeepsTheLastAdmin(t *testing.T) {
	admin := apitest.New(t).Register()

	requireProblem(t, admin.Import("Name,Email,Role", ","+admin.Email+",employee", "New,new@acme.test,admin"), 2, "Role", "admin first")
}

func TestMovedManagerTakesTheirTeamAlong(t *testing.T) {
	team := apitest.New(t).NewTeam()

	require.True(t, team.Admin.Import("Email,Manager", team.Manager.Email+","+team.OtherManager.Email).IsApplied)

	path := "/route?date=2027-03-01&member_id=" + team.Worker.ID.String()
	team.OtherManager.Get(path).RequireSuccess()
	team.Director.Get(path).RequireStatus(http.StatusForbidden)
}

func TestHRImportsProfilesButNoRoleOrManager(t *testing.T) {
	team := apitest.New(t).NewTeam()
	hr := team.Admin.AddHRMember()

	requireProblem(t, hr.Import("Email,Role", hr.Email+",admin"), 2, "Role", "Only an admin")
	requireProblem(t, hr.Import("Name,Email,Role", "New,new@acme.test,manager"), 2, "Role", "Only an admin")
	requireProblem(t, hr.Import("Email,Manager", team.Worker.Email+","+team.Director.Email), 2, "Manager", "Only an admin")
	require.True(t, hr.Import("Name,Email", "New,new@acme.test").IsApplied)
	require.True(t, apitest.Decode[api.MemberImport](hr.ImportFile(hr.Get("/member-exports?format=csv").Body, false)).IsApplied)
}

func TestManagerCannotImportOrExport(t *testing.T) {
	team := apitest.New(t).NewTeam()

	team.Manager.ImportFile([]byte(header), true).RequireStatus(http.StatusForbidden)
	team.Manager.Get("/member-exports?format=csv").RequireStatus(http.StatusForbidden)
}

func TestFiveHundredImportedPeopleCanBeScheduled(t *testing.T) {
	admin := apitest.New(t).Register()
	require.Equal(t, 500, admin.Import(buildLargeFile(500)...).CreatedCount)

	admin.Post("/schedule/autofill", JSON{"week_start": "2027-03-08"}).RequireSuccess()

	var scheduledCount int
	query := "SELECT count(DISTINCT member_id) FROM shifts WHERE org_id = $1"
	require.NoError(t, admin.Env.Database.Pool.QueryRow(t.Context(), query, admin.OrgID).Scan(&scheduledCount))
	require.Equal(t, 501, scheduledCount)
}

func TestFileAtTheRowLimitImports(t *testing.T) {
	result := apitest.NewIsolated(t).Register().Import(buildLargeFile(10_000)...)

	require.Equal(t, []any{true, 10_000, 200}, []any{result.IsApplied, result.CreatedCount, len(result.Rows)})
}

func TestFilePastALimitIsRefused(t *testing.T) {
	admin := apitest.New(t).Register()

	admin.ImportFile([]byte(strings.Join(buildLargeFile(10_001), "\n")), false).RequireError(http.StatusUnprocessableEntity, "too_many_rows")
	tooLarge := admin.ImportFile(bytes.Repeat([]byte("a"), 5<<20+1), false).RequireError(http.StatusRequestEntityTooLarge, "too_large")
	require.Contains(t, tooLarge.Message, "5 MiB")
}

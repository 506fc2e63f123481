package main

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestMain(m *testing.M) { apitest.RunMain(m) }

func runCommandLine(env *apitest.Env, line string) (string, error) {
	var output strings.Builder
	err := runOrgCommand(env.T.Context(), env.Database.Queries, strings.Fields(line), &output)
	return output.String(), err
}

func TestSetKeepsAbsentOptionsAndClearRemovesThePlan(t *testing.T) {
	env := apitest.New(t)
	admin := env.Register()
	orgID := admin.OrgID.String()

	for _, step := range []struct{ line, expected string }{
		{"set " + orgID + " --plan Team --seats 5 --paid-through 2027-12-31", `Team +1 +5 +2027-12-31`},
		{"set " + orgID + " --seats none", `Team +1 +none +2027-12-31`},
		{"show " + orgID, admin.Email},
		{"list", orgID},
		{"clear " + orgID, `none +1 +none +none`},
	} {
		output, err := runCommandLine(env, step.line)
		require.NoError(t, err)
		require.Regexp(t, step.expected, output)
	}
	require.Nil(t, apitest.Decode[api.Subscription](admin.Get("/subscription")).Plan)
}

func TestInvalidArgumentsNameTheCause(t *testing.T) {
	env := apitest.New(t)
	set := "set " + env.Register().OrgID.String()

	for line, cause := range map[string]string{
		"show acme": "not a UUID", "show " + uuid.NewString(): "no organisation", set + " --seats 5": "--plan is required",
		set + " --seats 0": "positive integer", set + " --paid-through 31/12/2027": "YYYY-MM-DD",
	} {
		_, err := runCommandLine(env, line)
		require.ErrorContains(t, err, cause)
	}
}

package hr

import (
	"slices"
	"testing"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/organisation"
)

// FuzzRows checks that rows without a problem give a valid reporting tree, which the same rows then leave unchanged.
func FuzzRows(f *testing.F) {
	f.Add("Al,al@a.test,,bo@a.test,Ops,yes,2024-03-04,1.5\nBo,bo@a.test")
	f.Add("Al,al@a.test,manager,Bo\nBo,bo@a.test,admin,Al")
	f.Add("'=Al,al@a.test,,,\"a\nb\",0,45355,\"2,5\"")
	f.Add("Al \"Ace\",al@a.test,,-,,,31/12/99,NaN\n\x00\xff")
	f.Fuzz(func(t *testing.T, lines string) {
		var problems problemList
		rows, _, err := parseFile([]byte("Name,Email,Role,Manager,Department,Field,Hire date,Leave balance\n"+lines), &problems)
		require.NoError(t, err)
		members := newRoster(uuid.New())
		imported := planImport(members, rows, true, &problems)
		if len(problems) > 0 {
			require.NotEmpty(t, problems[0].Message)
			return
		}
		for _, entry := range imported {
			require.True(t, entry.after.Name != "" && utf8.ValidString(entry.after.Name))
			parentScopeIDs := []uuid.UUID{members.orgID}
			if manager := members.getManager(entry); manager != nil {
				require.True(t, organisation.CanHaveReports(manager.after))
				parentScopeIDs = manager.after.ScopeIDs
			}
			require.Equal(t, append(slices.Clone(parentScopeIDs), entry.after.ID), entry.after.ScopeIDs)
			entry.before, entry.isNew, entry.changedColumns = entry.after, false, nil
		}
		require.Equal(t, len(imported), summariseImport(planImport(members, rows, true, &problems), problems).UnchangedCount)
	})
}

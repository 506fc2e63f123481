package account_test

import (
	"archive/zip"
	"bytes"
	"io/fs"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/account"
	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

// exportArchive returns the content of each entry by name.
func exportArchive(t *testing.T, admin *apitest.Client) map[string]string {
	response := admin.Get("/organisation/export")
	response.RequireSuccess()
	archive, err := zip.NewReader(bytes.NewReader(response.Body), int64(len(response.Body)))
	require.NoError(t, err)
	entries := map[string]string{}
	for _, file := range archive.File {
		content, err := fs.ReadFile(archive, file.Name)
		require.NoError(t, err)
		entries[file.Name] = string(content)
	}
	return entries
}

func joinEntries(entries map[string]string) string {
	return strings.Join(slices.Concat(slices.Collect(maps.Keys(entries)), slices.Collect(maps.Values(entries))), "\n")
}

func TestEveryTenantTableIsExportedOrExcluded(t *testing.T) {
	env := apitest.New(t)
	entries := exportArchive(t, env.Register())
	tables, err := account.ListTenantTables(t.Context(), env.Database)
	require.NoError(t, err)

	for _, table := range tables {
		_, isExported := entries["records/"+table.Name+".jsonl"]
		require.NotEqual(t, isExported, slices.Contains(account.ExcludedTables, table.Name), "add %s to one list in export_tables.go", table.Name)
	}
}

func TestExportHoldsRecordsAndUploadsButNoSecrets(t *testing.T) {
	team := apitest.New(t).NewTeam()
	recordRoute(team.Worker)
	document := team.Admin.UploadDocument()
	invite := apitest.Decode[api.Invite](team.Admin.Post("/invites", JSON{"role": "employee"}))

	entries := exportArchive(t, team.Admin)

	require.Contains(t, entries["records/members.jsonl"], team.Worker.Email)
	require.Contains(t, entries["records/track_points.jsonl"], "51.50731")
	require.Equal(t, apitest.PDF, entries["uploads/"+document.ID.String()+"/invoice.pdf"])
	for _, secret := range []string{invite.Code, "$2a$", team.Outsider.OrgID.String()} {
		require.NotContains(t, joinEntries(entries), secret)
	}
	team.Manager.Get("/organisation/export").RequireStatus(http.StatusForbidden)
}

func TestExportHoldsOnlyTheAdminsThreads(t *testing.T) {
	team := apitest.New(t).NewTeam()
	sendPhoto := func(recipient *apitest.Client, body string) string {
		thread := apitest.Decode[api.Thread](team.Worker.Post("/threads", JSON{"member_ids": []uuid.UUID{recipient.ID}}))
		photo := team.Worker.UploadPhoto()
		team.Worker.Post("/threads/"+thread.ID.String()+"/messages", JSON{"body": body, "image_file_id": photo.ID}).RequireSuccess()
		return photo.ID.String()
	}
	sharedPhotoID, privatePhotoID := sendPhoto(team.Admin, "shared words"), sendPhoto(team.Colleague, "private words")

	content := joinEntries(exportArchive(t, team.Admin))

	require.Contains(t, content, "shared words")
	require.Contains(t, content, "uploads/"+sharedPhotoID)
	require.NotContains(t, content, "private words")
	require.NotContains(t, content, privatePhotoID)
}

func TestExportHoldsNoExpiredPositionOfARunningSession(t *testing.T) {
	env := apitest.New(t)
	team := env.NewTeam()
	recordRoute(team.Worker)
	env.Clock.Set(apitest.StartTime.AddDate(0, 0, 91))

	entries := exportArchive(t, team.Admin.Login())

	require.NotContains(t, entries["records/track_sessions.jsonl"], "51.507")
}

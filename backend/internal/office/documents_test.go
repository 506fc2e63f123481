package office_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func addDocument(admin *apitest.Client) api.Document {
	return apitest.Decode[api.Document](admin.Post("/documents", JSON{"title": "Handbook", "file_id": admin.UploadDocument().ID}))
}

func TestEveryMemberReadsADocumentAndNoOutsiderDoes(t *testing.T) {
	team := apitest.New(t).NewTeam()
	document := addDocument(team.Admin)

	require.Equal(t, []api.Document{document}, apitest.Decode[api.DocumentPage](team.Worker.Get("/documents?q=hand")).Items)
	team.Worker.Download(document.File.ID).RequireSuccess()
	team.Outsider.Download(document.File.ID).RequireStatus(http.StatusNotFound)
	team.Manager.Delete("/documents/" + document.ID.String()).RequireStatus(http.StatusForbidden)
}

func TestReplacedAndDeletedFilesAreNoLongerShared(t *testing.T) {
	team := apitest.New(t).NewTeam()
	document, replacement := addDocument(team.Admin), team.Admin.UploadDocument()
	path := "/documents/" + document.ID.String()

	team.Admin.Put(path, JSON{"title": "Handbook", "file_id": replacement.ID}).RequireSuccess()
	team.Worker.Download(document.File.ID).RequireStatus(http.StatusForbidden)
	team.Admin.Delete(path).RequireSuccess()
	team.Worker.Download(replacement.ID).RequireStatus(http.StatusForbidden)
}

func TestDocumentNeedsAnUploadOfTheCaller(t *testing.T) {
	team := apitest.New(t).NewTeam()

	team.Admin.Post("/documents", JSON{"title": "Handbook", "file_id": uuid.New()}).RequireFieldError("file_id")
	team.Admin.Post("/documents", JSON{"title": "Handbook", "file_id": team.Worker.UploadDocument().ID}).RequireFieldError("file_id")
}

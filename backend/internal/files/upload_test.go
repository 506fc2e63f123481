package files_test

import (
	"bytes"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
	"daymark/backend/internal/files"
	"daymark/backend/internal/server"
)

func buildPDF(sizeBytes int) []byte {
	return append([]byte(apitest.PDF), make([]byte, sizeBytes-len(apitest.PDF))...)
}

func listStoredPaths(env *apitest.Env) []string {
	paths, err := filepath.Glob(filepath.Join(env.UploadDir, "*", "*"))
	require.NoError(env.T, err)
	return paths
}

func postMultipart(client *apitest.Client, body string) *apitest.Response {
	request := httptest.NewRequest(http.MethodPost, "/files", strings.NewReader(body))
	request.Header.Set("Content-Type", "multipart/form-data; boundary=B")
	return client.SendRequest(request)
}

func formatPart(name, content string) string {
	return "--B\r\nContent-Disposition: form-data; name=\"" + name + "\"\r\n\r\n" + content + "\r\n"
}

func TestDocumentDownloadsUnchangedAsAnAttachment(t *testing.T) {
	admin := apitest.New(t).Register()

	response := admin.Download(admin.UploadDocument().ID)

	require.Equal(t, apitest.PDF, string(response.Body))
	require.Equal(t, "application/pdf", response.Header.Get("Content-Type"))
	require.Equal(t, "attachment; filename=invoice.pdf", response.Header.Get("Content-Disposition"))
}

func TestOfficeDocumentDownloadsAsAnAttachment(t *testing.T) {
	admin := apitest.New(t).Register()
	workbook, err := excelize.NewFile().WriteToBuffer()
	require.NoError(t, err)

	file := apitest.Decode[api.StoredFile](admin.Upload(uuid.New(), "quote.xlsx", workbook.Bytes()))

	require.Equal(t, "attachment; filename=quote.xlsx", admin.Download(file.ID).Header.Get("Content-Disposition"))
}

func TestTypeComesFromTheContent(t *testing.T) {
	admin := apitest.New(t).Register()

	file := apitest.Decode[api.StoredFile](admin.Upload(uuid.New(), "scan.html", []byte(apitest.PDF)))

	require.Equal(t, "application/pdf", file.ContentType)
	require.Equal(t, "scan.pdf", file.Name)
}

func TestUnsupportedOrEmptyContentIsRefused(t *testing.T) {
	admin := apitest.New(t).Register()

	for _, content := range []string{"<html><body>Hi</body></html>", `<svg xmlns="http://www.w3.org/2000/svg"/>`, "GIF89a", ""} {
		admin.Upload(uuid.New(), "photo.jpg", []byte(content)).RequireFieldError("file")
	}
	require.Empty(t, listStoredPaths(admin.Env))
}

func TestNameIsSanitised(t *testing.T) {
	admin := apitest.New(t).Register()

	for fileName, expected := range map[string]string{
		"../../notes.pdf":         "notes.pdf",
		`C:\Scans\März.pdf`:       "März.pdf",
		"bill\u202Excod.pdf":      "billxcod.pdf",
		"..":                      "file.pdf",
		strings.Repeat("é", 1000): strings.Repeat("é", 196) + ".pdf",
	} {
		require.Equal(t, expected, apitest.Decode[api.StoredFile](admin.Upload(uuid.New(), fileName, []byte(apitest.PDF))).Name)
	}
}

func TestFileAtTheSizeLimitIsStored(t *testing.T) {
	admin := apitest.New(t).Register()
	content := buildPDF(files.MaxFileBytes)

	file := apitest.Decode[api.StoredFile](admin.Upload(uuid.New(), "large.pdf", content))

	require.True(t, bytes.Equal(content, admin.Download(file.ID).Body))
}

func TestFileOverTheSizeLimitNamesIt(t *testing.T) {
	response := apitest.New(t).Register().Upload(uuid.New(), "large.pdf", buildPDF(files.MaxFileBytes+1))

	require.Contains(t, response.RequireError(413, "too_large").Message, "10 MiB")
}

func TestOtherPartsCountTowardsTheBodyLimit(t *testing.T) {
	body := formatPart("padding", strings.Repeat("a", 11<<20)) + formatPart("file", apitest.PDF) + "--B--"

	postMultipart(apitest.New(t).Register(), body).RequireError(413, "too_large")
}

func TestMalformedFormIsRefused(t *testing.T) {
	admin := apitest.New(t).Register()
	filePart := formatPart("file", apitest.PDF)

	admin.Post("/files", apitest.JSON{}).RequireError(400, "malformed")
	postMultipart(admin, filePart).RequireError(400, "malformed")
	postMultipart(admin, formatPart("id", "7")+filePart+"--B--").RequireFieldError("id")
	postMultipart(admin, formatPart("id", uuid.NewString())+"--B--").RequireFieldError("file")
	postMultipart(admin, filePart+filePart+"--B--").RequireFieldError("file")
}

func TestRepeatedUploadStoresOneFile(t *testing.T) {
	admin := apitest.New(t).Register()
	id := uuid.New()
	upload := func() *apitest.Response { return admin.Upload(id, "invoice.pdf", []byte(apitest.PDF)) }

	responses := apitest.SendConcurrently(upload, upload, upload)

	require.Equal(t, []int{201, 201, 201}, apitest.ListStatuses(responses))
	require.Len(t, listStoredPaths(admin.Env), 1)
}

func TestAnotherMembersIDIsRefusedAndKeepsTheContent(t *testing.T) {
	admin := apitest.New(t).Register()
	file := admin.UploadDocument()

	admin.AddMember("Ben", nil).Upload(file.ID, "other.pdf", buildPDF(100)).RequireError(409, "id_conflict")

	require.Equal(t, apitest.PDF, string(admin.Download(file.ID).Body))
}

func TestUnwritableUploadDirectoryIs503AndStoresNoRow(t *testing.T) {
	regularFile := filepath.Join(t.TempDir(), "uploads")
	require.NoError(t, os.WriteFile(regularFile, nil, 0o600))
	admin := apitest.New(t, func(options *server.Options) { options.Config.UploadDir = regularFile }).Register()
	id := uuid.New()

	admin.Upload(id, "invoice.pdf", []byte(apitest.PDF)).RequireError(503, "storage_unavailable")

	admin.Download(id).RequireError(404, "not_found")
}

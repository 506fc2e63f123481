package apitest

import (
	"bytes"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
)

// PDF is the content of a small document.
const PDF = "%PDF-1.4\n%%EOF\n"

// Upload sends content to POST /files.
func (c *Client) Upload(id uuid.UUID, fileName string, content []byte) *Response {
	return c.postFile("/files", id, fileName, content)
}

// ImportFile sends content to POST /member-imports.
func (c *Client) ImportFile(content []byte, isDryRun bool) *Response {
	return c.postFile("/member-imports?dry_run="+strconv.FormatBool(isDryRun), uuid.New(), "members", content)
}

// Import imports the lines of a CSV file, and returns the result whether or not it was applied.
func (c *Client) Import(lines ...string) api.MemberImport {
	c.Env.T.Helper()
	return Decode[api.MemberImport](c.ImportFile([]byte(strings.Join(lines, "\n")), false))
}

func (c *Client) postFile(path string, id uuid.UUID, fileName string, content []byte) *Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	require.NoError(c.Env.T, form.WriteField("id", id.String()))
	part, err := form.CreateFormFile("file", fileName)
	require.NoError(c.Env.T, err)
	_, err = part.Write(content)
	require.NoError(c.Env.T, err)
	require.NoError(c.Env.T, form.Close())

	request := httptest.NewRequest(http.MethodPost, path, &body)
	request.Header.Set("Content-Type", form.FormDataContentType())
	return c.SendRequest(request)
}

// UploadPhoto uploads a small JPEG.
func (c *Client) UploadPhoto() api.StoredFile {
	c.Env.T.Helper()
	var content bytes.Buffer
	require.NoError(c.Env.T, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, 8, 6)), nil))
	return Decode[api.StoredFile](c.Upload(uuid.New(), "receipt.jpg", content.Bytes()))
}

// UploadDocument uploads a small PDF.
func (c *Client) UploadDocument() api.StoredFile {
	c.Env.T.Helper()
	return Decode[api.StoredFile](c.Upload(uuid.New(), "invoice.pdf", []byte(PDF)))
}

// Download requests the content of a file.
func (c *Client) Download(fileID uuid.UUID) *Response {
	return c.Get("/files/" + fileID.String())
}

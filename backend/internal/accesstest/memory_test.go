package accesstest_test

import (
	"archive/zip"
	"bytes"
	"encoding/binary"
	"image"
	"image/jpeg"
	"io"
	"net/http"
	"net/http/httptest"
	"runtime"
	"strconv"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"daymark/backend/internal/apitest"
)

// The caps count every allocation, garbage included, so they bound the work of a refusal as well as its memory.
const (
	maxRefusalBytes     = 64 << 20
	maxJSONRefusalBytes = 16 << 20
)

// checkRefusal checks that send allocates at most maxBytes, and that its response names expectedLimit.
func checkRefusal(t *testing.T, label, expectedLimit string, maxBytes uint64, send func() *apitest.Response) *apitest.Response {
	var before, after runtime.MemStats
	runtime.ReadMemStats(&before)
	response := send()
	runtime.ReadMemStats(&after)

	assert.Contains(t, string(response.Body), expectedLimit, label)
	assert.LessOrEqual(t, after.TotalAlloc-before.TotalAlloc, maxBytes, "bytes allocated by %s", label)
	return response
}

// fillReader is an endless stream of the letter a.
type fillReader struct{}

func (fillReader) Read(buffer []byte) (int, error) {
	for index := range buffer {
		buffer[index] = 'a'
	}
	return len(buffer), nil
}

func TestOversizedBodyIsNotReadPastItsLimit(t *testing.T) {
	const (
		bodyBytes = 64 << 20
		formType  = "multipart/form-data; boundary=B"
		formStart = "--B\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n"
	)
	admin := apitest.NewSerial(t).Register()

	for _, test := range []struct{ path, contentType, start, expectedLimit string }{
		{"/projects", "application/json", `{"name":"`, "1 MiB"},
		{"/files", formType, formStart, "10 MiB"},
		{"/member-imports", formType, formStart, "5 MiB"},
	} {
		filler := &io.LimitedReader{R: fillReader{}, N: bodyBytes}
		request := httptest.NewRequest(http.MethodPost, test.path, io.MultiReader(strings.NewReader(test.start), filler))
		request.Header.Set("Content-Type", test.contentType)

		checkRefusal(t, test.path, test.expectedLimit, maxRefusalBytes, func() *apitest.Response { return admin.SendRequest(request) })

		assert.Less(t, bodyBytes-filler.N, int64(11<<20), "bytes read by %s", test.path)
	}
}

func TestPhotoPastThePixelLimitIsNotDecoded(t *testing.T) {
	admin := apitest.NewSerial(t).Register()
	var photo bytes.Buffer
	require.NoError(t, jpeg.Encode(&photo, image.NewGray(image.Rect(0, 0, 1, 1)), nil))
	// The frame header holds the height and then the width, from its sixth byte on.
	size := photo.Bytes()[bytes.Index(photo.Bytes(), []byte("\xFF\xC0"))+5:]
	binary.BigEndian.PutUint16(size, 5001)
	binary.BigEndian.PutUint16(size[2:], 8000)

	checkRefusal(t, "photo", "40 megapixels", maxRefusalBytes, func() *apitest.Response {
		return admin.Upload(uuid.New(), "a.jpg", photo.Bytes())
	})
}

func TestImportThatExpandsInMemoryIsRefused(t *testing.T) {
	admin := apitest.NewSerial(t).Register()
	wideRows := "<worksheet><sheetData>" + strings.Repeat(`<row><c r="XFD1"><v>1</v></c></row>`, 2000) + "</sheetData></worksheet>"
	styles := `<styleSheet xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"><cellXfs>` + strings.Repeat("<xf/>", 1<<20) + "</cellXfs></styleSheet>"

	for _, test := range []struct {
		label, expectedLimit string
		content              []byte
	}{
		{"many rows", "10,000 rows", []byte("Name,Email\n" + strings.Repeat("a,b\n", 1<<18))},
		{"one long row", "64 KiB", []byte("Name,Email\n" + strings.Repeat(",", 1<<20))},
		{"cells in the last column", "200 columns", buildWorkbook(t, "xl/worksheets/sheet1.xml", wideRows)},
		{"many styles", "too much formatting", buildWorkbook(t, "xl/styles.xml", styles)},
	} {
		checkRefusal(t, test.label, test.expectedLimit, maxRefusalBytes, func() *apitest.Response { return admin.ImportFile(test.content, true) })
	}
}

func TestBodyOfManySmallValuesIsNotDecoded(t *testing.T) {
	admin := apitest.NewSerial(t).Register()
	objects, texts := repeatElement("{}", 340_000), repeatElement(`""`, 340_000)
	nestedObject := strings.Repeat(`{"":`, 1000) + "0" + strings.Repeat("}", 1000)

	for _, test := range []struct{ path, key, value string }{
		{"/track/batch", "points", objects},
		{"/form-templates", "fields", objects},
		{"/approval-flows", "steps", objects},
		{"/requests", "items", objects},
		{"/customers", "contacts", objects},
		{"/form-templates", "fields", `[{"options":` + texts + `}]`},
		{"/form-templates", "fields", repeatElement(`{"options":`+repeatElement(`""`, 50)+`}`, 6000)},
		{"/requests", "data", `{"a":` + repeatElement(nestedObject, 200) + `}`},
	} {
		body := []byte(`{"` + test.key + `":` + test.value + `}`)

		response := checkRefusal(t, test.path, "25000 values", maxJSONRefusalBytes, func() *apitest.Response { return admin.Post(test.path, body) })

		response.RequireError(http.StatusRequestEntityTooLarge, "too_large")
	}
}

func TestLongListIsRefusedBeforeItsElementsAreValidated(t *testing.T) {
	const elementCount = 24_000
	admin := apitest.NewSerial(t).Register()
	objects, texts, numbers := make([]struct{}, elementCount), make([]string, elementCount), make([]int, elementCount)
	for index := range elementCount {
		texts[index], numbers[index] = strconv.Itoa(index), index
	}

	for _, test := range []struct {
		method, path, key, expectedLimit string
		elements                         any
	}{
		{http.MethodPost, "/track/batch", "points", "at most 2000", objects},
		{http.MethodPost, "/form-templates", "fields", "at most 50", objects},
		{http.MethodPost, "/approval-flows", "steps", "at most 10", objects},
		{http.MethodPost, "/requests", "items", "at most 50", objects},
		{http.MethodPatch, "/members/" + admin.ID.String(), "permissions", "at most 50", texts},
		{http.MethodPut, "/notification-settings", "muted_kinds", "at most 50", texts},
		{http.MethodPut, "/leave/working-days", "weekdays", "at most 7", numbers},
	} {
		checkRefusal(t, test.path, "Include "+test.expectedLimit, maxJSONRefusalBytes, func() *apitest.Response {
			return admin.Send(test.method, test.path, map[string]any{test.key: test.elements})
		})
	}
}

// buildWorkbook returns an empty XLSX file in which partName has the given content.
func buildWorkbook(t *testing.T, partName, content string) []byte {
	empty, err := excelize.NewFile().WriteToBuffer()
	require.NoError(t, err)
	source, err := zip.NewReader(bytes.NewReader(empty.Bytes()), int64(empty.Len()))
	require.NoError(t, err)
	var result bytes.Buffer
	archive := zip.NewWriter(&result)
	for _, part := range source.File {
		if part.Name != partName {
			require.NoError(t, archive.Copy(part))
		}
	}
	part, err := archive.Create(partName)
	require.NoError(t, err)
	_, err = io.WriteString(part, content)
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	return result.Bytes()
}

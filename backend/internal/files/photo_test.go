package files_test

import (
	"bytes"
	"encoding/base64"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

const (
	// gpsAreaName is the value of a GPS tag in buildEXIF.
	gpsAreaName = "ASCII\x00\x00\x00Baker Street"
	// pngHeaderEnd is the offset after the signature and the IHDR chunk.
	pngHeaderEnd = 33
)

// buildEXIF returns a TIFF structure with an orientation and a GPS directory.
func buildEXIF(orientation uint16) []byte {
	exif := []byte("MM")
	for _, word := range []uint16{
		42, 0, 8,
		2, 0x0112, 3, 0, 1, orientation, 0, 0x8825, 4, 0, 1, 0, 38, 0, 0, // IFD0: Orientation, GPSInfo
		1, 0x001C, 7, 0, uint16(len(gpsAreaName)), 0, 56, 0, 0, // GPS: GPSAreaInformation
	} {
		exif = binary.BigEndian.AppendUint16(exif, word)
	}
	return append(exif, gpsAreaName...)
}

// drawPhoto returns a black image whose top left quarter is white.
func drawPhoto(width, height int) image.Image {
	photo := image.NewGray(image.Rect(0, 0, width, height))
	draw.Draw(photo, image.Rect(0, 0, width/2, height/2), image.White, image.Point{}, draw.Src)
	return photo
}

func buildJPEG(t *testing.T, photo image.Image, orientation uint16) []byte {
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, photo, nil))
	segment := append([]byte("Exif\x00\x00"), buildEXIF(orientation)...)
	marker := binary.BigEndian.AppendUint16([]byte{0xFF, 0xE1}, uint16(len(segment)+2))
	return slices.Insert(encoded.Bytes(), 2, append(marker, segment...)...)
}

func buildPNGChunk(chunkType string, data []byte) []byte {
	chunk := slices.Concat(binary.BigEndian.AppendUint32(nil, uint32(len(data))), []byte(chunkType), data)
	return binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(chunk[4:]))
}

func buildPNG(t *testing.T, photo image.Image, orientation uint16) []byte {
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, photo))
	return slices.Insert(encoded.Bytes(), pngHeaderEnd, buildPNGChunk("eXIf", buildEXIF(orientation))...)
}

// buildPNGHeader returns a PNG that declares its size and has no pixels.
func buildPNGHeader(width, height uint32) []byte {
	size := binary.BigEndian.AppendUint32(binary.BigEndian.AppendUint32(nil, width), height)
	return append([]byte("\x89PNG\r\n\x1a\n"), buildPNGChunk("IHDR", append(size, 8, 0, 0, 0, 0))...)
}

func uploadPhoto(client *apitest.Client, content []byte) api.StoredFile {
	return apitest.Decode[api.StoredFile](client.Upload(uuid.New(), "photo", content))
}

func downloadPhoto(client *apitest.Client, file api.StoredFile, query string) image.Image {
	photo, _, err := image.Decode(bytes.NewReader(client.Get("/files/" + file.ID.String() + query).Body))
	require.NoError(client.Env.T, err)
	return photo
}

func TestGPSMetadataIsNotKept(t *testing.T) {
	admin := apitest.New(t).Register()

	for _, original := range [][]byte{buildJPEG(t, drawPhoto(64, 32), 1), buildPNG(t, drawPhoto(64, 32), 1)} {
		require.Contains(t, string(original), gpsAreaName)
		file := uploadPhoto(admin, original)

		for _, query := range []string{"", "?thumbnail=true"} {
			response := admin.Get("/files/" + file.ID.String() + query)
			response.RequireSuccess()
			require.NotContains(t, string(response.Body), gpsAreaName)
		}
	}
}

func TestOrientationIsAppliedToThePixels(t *testing.T) {
	admin := apitest.New(t).Register()
	landscape, portrait := image.Pt(64, 32), image.Pt(32, 64)

	for orientation, expected := range map[uint16]struct{ size, whitePixel image.Point }{
		1: {landscape, image.Pt(0, 0)}, 2: {landscape, image.Pt(63, 0)}, 3: {landscape, image.Pt(63, 31)}, 4: {landscape, image.Pt(0, 31)},
		5: {portrait, image.Pt(0, 0)}, 6: {portrait, image.Pt(31, 0)}, 7: {portrait, image.Pt(31, 63)}, 8: {portrait, image.Pt(0, 63)},
	} {
		for _, original := range [][]byte{buildJPEG(t, drawPhoto(64, 32), orientation), buildPNG(t, drawPhoto(64, 32), orientation)} {
			file := uploadPhoto(admin, original)
			photo := downloadPhoto(admin, file, "")

			require.Equal(t, expected.size, image.Pt(*file.Width, *file.Height), "orientation %d of %s", orientation, file.ContentType)
			brightness := color.GrayModel.Convert(photo.At(expected.whitePixel.X, expected.whitePixel.Y)).(color.Gray).Y
			require.Greater(t, brightness, uint8(200), "orientation %d of %s", orientation, file.ContentType)
		}
	}
}

func TestWebPIsStoredAsJPEG(t *testing.T) {
	webp, err := base64.StdEncoding.DecodeString("UklGRiIAAABXRUJQVlA4IBYAAAAwAQCdASoBAAEADsD+JaQAA3AAAAAA")
	require.NoError(t, err)

	require.Equal(t, "image/jpeg", uploadPhoto(apitest.New(t).Register(), webp).ContentType)
}

func TestThumbnailKeepsTheAspectRatio(t *testing.T) {
	admin := apitest.New(t).Register()

	for size, expected := range map[image.Point]image.Point{{800, 400}: {320, 160}, {2, 900}: {1, 320}, {40, 30}: {40, 30}} {
		file := uploadPhoto(admin, buildJPEG(t, drawPhoto(size.X, size.Y), 1))

		require.Equal(t, expected, downloadPhoto(admin, file, "?thumbnail=true").Bounds().Size())
	}
}

func TestDocumentHasNoThumbnail(t *testing.T) {
	admin := apitest.New(t).Register()

	admin.Get("/files/" + admin.UploadDocument().ID.String() + "?thumbnail=true").RequireFieldError("thumbnail")
}

func TestPixelLimitIsCheckedBeforeDecoding(t *testing.T) {
	admin := apitest.New(t).Register()

	require.Contains(t, admin.Upload(uuid.New(), "a.png", buildPNGHeader(8000, 5001)).RequireFieldError("file"), "40 megapixels")
	require.Contains(t, admin.Upload(uuid.New(), "a.png", buildPNGHeader(8000, 5000)).RequireFieldError("file"), "damaged")
}

func TestTruncatedPhotoIsRefused(t *testing.T) {
	original := buildJPEG(t, drawPhoto(640, 480), 1)

	require.Contains(t, apitest.New(t).Register().Upload(uuid.New(), "a.jpg", original[:len(original)/2]).RequireFieldError("file"), "damaged")
}

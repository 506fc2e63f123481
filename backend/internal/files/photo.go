package files

import (
	"bytes"
	"context"
	"errors"
	"image"
	"image/jpeg"
	"image/png"
	"io"

	"github.com/bep/imagemeta"
	"golang.org/x/image/draw"
	_ "golang.org/x/image/webp" // It registers the decoder.

	"daymark/backend/internal/platform/apperror"
)

const (
	maxPhotoPixels       = 40_000_000
	maxPhotoSide         = 1<<16 - 1 // The limit of JPEG.
	maxConcurrentDecodes = 4
	thumbnailSide        = 320
	jpegQuality          = 85
)

var (
	errDamagedPhoto  = apperror.NewInvalidField("file", "This photo is damaged. Choose another one.")
	errTooManyPixels = apperror.NewInvalidField("file", "This photo is too large. The limit is 40 megapixels.")
)

var photoFormatsByType = map[string]imagemeta.ImageFormat{
	"image/jpeg": imagemeta.JPEG,
	"image/png":  imagemeta.PNG,
	"image/webp": imagemeta.WebP,
}

// preparePhoto encodes the pixels of source again, upright, so no metadata is kept.
func (s *Service) preparePhoto(ctx context.Context, source *io.SectionReader, format imagemeta.ImageFormat) (content, error) {
	header, _, err := image.DecodeConfig(readFromStart(source))
	if err != nil || header.Width < 1 || header.Height < 1 {
		return content{}, errDamagedPhoto
	}
	if max(header.Width, header.Height) > maxPhotoSide || header.Width*header.Height > maxPhotoPixels {
		return content{}, errTooManyPixels
	}
	weight := int64(max(header.Width*header.Height, maxPhotoPixels/maxConcurrentDecodes))
	if err := s.decodingPixels.Acquire(ctx, weight); err != nil {
		return content{}, err
	}
	defer s.decodingPixels.Release(weight)

	photo, _, err := image.Decode(readFromStart(source))
	if err != nil {
		return content{}, errDamagedPhoto
	}
	// Go has no WebP encoder, so a WebP photo becomes a JPEG, or a PNG if it has transparency.
	isPNG := format == imagemeta.PNG || !isOpaque(photo)
	return encodePhoto(applyOrientation(photo, readOrientation(readFromStart(source), format)), isPNG)
}

func encodePhoto(photo image.Image, isPNG bool) (content, error) {
	result := content{contentType: "image/jpeg", extension: ".jpg", width: new(photo.Bounds().Dx()), height: new(photo.Bounds().Dy())}
	encode := func(w io.Writer, source image.Image) error {
		return jpeg.Encode(w, source, &jpeg.Options{Quality: jpegQuality})
	}
	if isPNG {
		result.contentType, result.extension, encode = "image/png", ".png", png.Encode
	}
	var body, thumbnail bytes.Buffer
	err := errors.Join(encode(&body, photo), encode(&thumbnail, scaleToThumbnail(photo)))
	result.body, result.sizeBytes, result.thumbnail = &body, body.Len(), thumbnail.Bytes()
	return result, err
}

func isOpaque(photo image.Image) bool {
	reporter, ok := photo.(interface{ Opaque() bool })
	return ok && reporter.Opaque()
}

func scaleToThumbnail(photo image.Image) image.Image {
	size := photo.Bounds().Size()
	longestSide := max(size.X, size.Y)
	if longestSide <= thumbnailSide {
		return photo
	}
	size = size.Mul(thumbnailSide).Div(longestSide)
	thumbnail := image.NewRGBA(image.Rect(0, 0, max(size.X, 1), max(size.Y, 1)))
	draw.BiLinear.Scale(thumbnail, thumbnail.Bounds(), photo, photo.Bounds(), draw.Src, nil)
	return thumbnail
}

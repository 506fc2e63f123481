package files

import (
	"image"
	"io"

	"github.com/bep/imagemeta"
	"golang.org/x/image/draw"
	"golang.org/x/image/math/f64"
)

// firstTransposedOrientation is the lowest EXIF orientation that swaps width and height.
const firstTransposedOrientation = 5

// readOrientation returns the EXIF orientation, or 0 when there is none.
func readOrientation(source io.ReadSeeker, format imagemeta.ImageFormat) int {
	orientation := 0
	// Damaged metadata is no reason to refuse a photo whose pixels decode.
	_, _ = imagemeta.Decode(imagemeta.Options{
		R: source, ImageFormat: format, Sources: imagemeta.EXIF,
		ShouldHandleTag: func(tag imagemeta.TagInfo) bool { return tag.Tag == "Orientation" && tag.Namespace == "IFD0" },
		HandleTag: func(tag imagemeta.TagInfo) error {
			if value, ok := tag.Value.(uint16); ok {
				orientation = int(value)
			}
			return imagemeta.ErrStopWalking
		},
	})
	return orientation
}

// applyOrientation returns photo upright.
func applyOrientation(photo image.Image, orientation int) image.Image {
	size := photo.Bounds().Size()
	width, height := float64(size.X), float64(size.Y)
	transform, ok := map[int]f64.Aff3{
		2: {-1, 0, width, 0, 1, 0},       // mirror horizontally
		3: {-1, 0, width, 0, -1, height}, // rotate 180°
		4: {1, 0, 0, 0, -1, height},      // mirror vertically
		5: {0, 1, 0, 1, 0, 0},            // transpose
		6: {0, -1, height, 1, 0, 0},      // rotate 90° clockwise
		7: {0, -1, height, -1, 0, width}, // transverse
		8: {0, 1, 0, -1, 0, width},       // rotate 90° anticlockwise
	}[orientation]
	if !ok {
		return photo
	}
	if orientation >= firstTransposedOrientation {
		size.X, size.Y = size.Y, size.X
	}
	upright := image.NewRGBA(image.Rectangle{Max: size})
	draw.NearestNeighbor.Transform(upright, transform, photo, photo.Bounds(), draw.Src, nil)
	return upright
}

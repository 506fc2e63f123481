package demo

import (
	"image"
	"image/color"
	"math"
)

// The layout of the gauge picture. Lengths are in pixels, and angles in degrees clockwise from the top.
const (
	gaugeWidth, gaugeHeight = 720, 540
	gaugeRadius             = 200
	gaugeScaleDegrees       = 135
	gaugeTickDegrees        = 27
	gaugeNeedleDegrees      = -112
)

var (
	wallColor    = color.RGBA{R: 0x5d, G: 0x6b, B: 0x73, A: 0xff}
	brassColor   = color.RGBA{R: 0xb9, G: 0x8a, B: 0x3e, A: 0xff}
	lowZoneColor = color.RGBA{R: 0xc9, G: 0x3c, B: 0x32, A: 0xff}
)

// drawGauge returns a picture of a pressure gauge with its needle in the red.
func drawGauge() image.Image {
	picture := image.NewRGBA(image.Rect(0, 0, gaugeWidth, gaugeHeight))
	for y := range gaugeHeight {
		for x := range gaugeWidth {
			picture.SetRGBA(x, y, getGaugeColor(float64(x-gaugeWidth/2), float64(y-gaugeHeight/2+20)))
		}
	}
	return picture
}

// getGaugeColor takes coordinates from the centre of the dial.
func getGaugeColor(x, y float64) color.RGBA {
	radius, degrees := math.Hypot(x, y), math.Atan2(x, -y)*180/math.Pi
	isWithinLine := func(offsetDegrees, halfWidth float64) bool {
		return math.Abs(offsetDegrees)*math.Pi/180*radius < halfWidth
	}
	isOnScale := radius > 0.72*gaugeRadius && radius < 0.86*gaugeRadius && math.Abs(degrees) < gaugeScaleDegrees+1
	switch {
	case radius > gaugeRadius && (y < 0 || math.Abs(x) > 26):
		return wallColor
	case radius > 0.93*gaugeRadius:
		return brassColor
	case radius < 14,
		radius < 0.8*gaugeRadius && isWithinLine(degrees-gaugeNeedleDegrees, 7-radius/30),
		isOnScale && isWithinLine(math.Remainder(degrees, gaugeTickDegrees), 2.5):
		return inkColor
	case isOnScale && degrees < 2*gaugeTickDegrees-gaugeScaleDegrees:
		return lowZoneColor
	default:
		return paperColor
	}
}

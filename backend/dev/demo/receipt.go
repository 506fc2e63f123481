package demo

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"strings"
	"time"

	"golang.org/x/image/font"
	"golang.org/x/image/font/gofont/gomono"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"

	"daymark/backend/internal/api"
)

// The layout of a receipt, in pixels but for receiptColumnCount.
const (
	receiptWidth, receiptHeight = 540, 720
	receiptMargin               = 44
	receiptFontSize             = 22
	receiptLineHeight           = 36
	receiptColumnCount          = 30
)

var (
	deskColor  = color.RGBA{R: 0x8a, G: 0x74, B: 0x5c, A: 0xff}
	paperColor = color.RGBA{R: 0xfb, G: 0xf9, B: 0xf3, A: 0xff}
	inkColor   = color.RGBA{R: 0x2b, G: 0x2b, B: 0x30, A: 0xff}
)

func (c *client) uploadReceipt(expense expense, date time.Time) (file api.StoredFile, err error) {
	picture, err := drawReceipt(listReceiptLines(expense, date))
	if err != nil {
		return file, err
	}
	return c.uploadPhoto("receipt.jpg", picture)
}

func (c *client) uploadPhoto(fileName string, picture image.Image) (file api.StoredFile, err error) {
	var content bytes.Buffer
	if err := jpeg.Encode(&content, picture, nil); err != nil {
		return file, err
	}
	return c.uploadFile(fileName, content.Bytes())
}

func listReceiptLines(expense expense, date time.Time) []string {
	formatRow := func(label string, amountMinor int) string {
		return fmt.Sprintf("%-22s%8s", label, fmt.Sprintf("£%d.%02d", amountMinor/100, amountMinor%100))
	}
	rule := strings.Repeat("-", receiptColumnCount)
	return []string{
		strings.ToUpper(expense.merchant), "VAT receipt", date.Format("Mon 02 Jan 2006"), "", rule,
		formatRow(expense.note, expense.amountMinor), rule,
		formatRow("TOTAL", expense.amountMinor), formatRow("Includes VAT at 20%", expense.amountMinor/6), "",
		formatRow("Card **** 4821", expense.amountMinor), "", "APPROVED", "", "Thank you",
	}
}

// drawReceipt centres each of lines on a slip of paper.
func drawReceipt(lines []string) (image.Image, error) {
	typeface, err := opentype.Parse(gomono.TTF)
	if err != nil {
		return nil, err
	}
	face, err := opentype.NewFace(typeface, &opentype.FaceOptions{Size: receiptFontSize, DPI: 72})
	if err != nil {
		return nil, err
	}
	picture := image.NewRGBA(image.Rect(0, 0, receiptWidth, receiptHeight))
	draw.Draw(picture, picture.Bounds(), image.NewUniform(deskColor), image.Point{}, draw.Src)
	draw.Draw(picture, picture.Bounds().Inset(receiptMargin), image.NewUniform(paperColor), image.Point{}, draw.Src)
	drawer := font.Drawer{Dst: picture, Src: image.NewUniform(inkColor), Face: face}
	for index, line := range lines {
		drawer.Dot = fixed.P((receiptWidth-drawer.MeasureString(line).Round())/2, receiptMargin+(index+2)*receiptLineHeight)
		drawer.DrawString(line)
	}
	return picture, nil
}

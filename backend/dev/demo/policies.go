package demo

import (
	"bytes"
	"errors"
	"fmt"
	"mime/multipart"
	"net/http"
	"strings"

	"daymark/backend/internal/api"
)

// policy is ASCII text without parentheses or backslashes, which a PDF string would need escaped.
type policy struct {
	title string
	lines []string
}

var policies = []policy{
	{"Expenses policy", []string{
		"1. Claim within 30 days, with a photo of each receipt.",
		"2. Meals away from your usual site are covered up to GBP 25 a day.",
		"3. Claim mileage from your recorded route.",
		"4. Claims of GBP 250 or more also go to finance.",
	}},
	{"Location tracking policy", []string{
		"1. Field staff are tracked only between clocking in and clocking out.",
		"2. You can turn tracking off in Settings and still clock in.",
		"3. Only your managers and admins see your route. You can see who has viewed it.",
		"4. Route points are deleted after 90 days.",
	}},
}

func planPolicies(s *seeder) {
	author := s.findMember(hrName)
	for index, policy := range policies {
		s.addEvent(s.getTime(9*index-30, 11), author, func() error {
			file, err := author.uploadFile(policy.title+".pdf", policy.renderPDF())
			if err != nil {
				return err
			}
			return author.post("/documents", object{"title": policy.title, "file_id": file.ID})
		})
	}
}

func (c *client) uploadFile(name string, content []byte) (file api.StoredFile, err error) {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", name)
	if err != nil {
		return file, err
	}
	_, err = part.Write(content)
	if err := errors.Join(err, form.Close()); err != nil {
		return file, err
	}
	err = c.sendContent(http.MethodPost, "/files", form.FormDataContentType(), body.Bytes(), &file)
	return file, err
}

// renderPDF returns one A4 page in Helvetica, which every reader has built in.
func (p policy) renderPDF() []byte {
	text := fmt.Sprintf("BT /F1 22 Tf 64 760 Td 24 TL (%s) Tj /F1 12 Tf (Northwind Facilities) ' () ' (%s) ' ET", p.title, strings.Join(p.lines, ") ' ("))
	objects := []string{
		"<< /Type /Catalog /Pages 2 0 R >>",
		"<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
		"<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /Font << /F1 4 0 R >> >> /Contents 5 0 R >>",
		"<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
		fmt.Sprintf("<< /Length %d >>\nstream\n%s\nendstream", len(text), text),
	}
	content := []byte("%PDF-1.4\n")
	crossReferences := fmt.Appendf(nil, "xref\n0 %d\n0000000000 65535 f \n", len(objects)+1)
	for index, pdfObject := range objects {
		crossReferences = fmt.Appendf(crossReferences, "%010d 00000 n \n", len(content))
		content = fmt.Appendf(content, "%d 0 obj\n%s\nendobj\n", index+1, pdfObject)
	}
	return fmt.Appendf(content, "%strailer\n<< /Size %d /Root 1 0 R >>\nstartxref\n%d\n%%%%EOF\n", crossReferences, len(objects)+1, len(content))
}

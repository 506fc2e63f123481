package hr

import (
	"fmt"

	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/text"
)

const maxQuotedLength = 60

type problemList []api.ImportProblem

// add takes 0 for rowNumber and "" for target when the problem has none. The message is shown to the user.
func (p *problemList) add(rowNumber int, target column, format string, args ...any) {
	problem := api.ImportProblem{Message: fmt.Sprintf(format, args...)}
	if rowNumber > 0 {
		problem.RowNumber = &rowNumber
	}
	if target != "" {
		problem.Column = new(string(target))
	}
	*p = append(*p, problem)
}

func quote(value string) string {
	return "“" + text.Truncate(value, maxQuotedLength) + "”"
}

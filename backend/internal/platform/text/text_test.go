package text

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestTruncateCountsCodePoints(t *testing.T) {
	require.Equal(t, "王小明", Truncate("王小明", 3))
	require.Equal(t, "王…", Truncate("王小明", 2))
}

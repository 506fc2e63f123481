package server_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
)

func TestBodyHoldsAtMost25000Values(t *testing.T) {
	// The list is one value, and each element is three.
	elements := strings.Repeat(`,{"a":[0]}`, 8333)[1:]

	require.NoError(t, runtime.JSONUnmarshal([]byte("["+elements+"]"), new(any)))
	require.ErrorContains(t, runtime.JSONUnmarshal([]byte("["+elements+",0]"), new(any)), "too_large")
}

func TestPunctuationInTextIsNotCountedAsValues(t *testing.T) {
	require.NoError(t, runtime.JSONUnmarshal([]byte(`"`+strings.Repeat("[{,", 25_000)+`"`), new(string)))
}

func TestUnpairedSurrogateIsReplaced(t *testing.T) {
	var text string

	require.NoError(t, runtime.JSONUnmarshal([]byte(`"a\ud83d"`), &text))

	require.Equal(t, "a\uFFFD", text)
}

func BenchmarkDecodeTrackBatch(b *testing.B) {
	for _, pointCount := range []int{100, 2000} {
		points := make([]string, pointCount)
		for index := range points {
			points[index] = fmt.Sprintf(`{"at":"2027-03-01T07:05:00.%03dZ","lat":51.5%05d,"lng":-0.100123,"accuracy_m":7,"speed":4.5}`, index%1000, index)
		}
		body := fmt.Sprintf(`{"session_id":"%s","points":[%s]}`, uuid.New(), strings.Join(points, ","))

		b.Run(fmt.Sprintf("points=%d", pointCount), func(b *testing.B) {
			b.ReportAllocs()
			for b.Loop() {
				var batch api.TrackBatchInput
				require.NoError(b, runtime.JSONUnmarshalRead(strings.NewReader(body), &batch))
			}
		})
	}
}

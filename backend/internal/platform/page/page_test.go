package page

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

func FuzzCursorRestoresKey(f *testing.F) {
	f.Add(`Zoë "王" O'Neil`)
	f.Fuzz(func(t *testing.T, key string) {
		key = string([]rune(key)) // PostgreSQL stores only valid UTF-8.
		first, err := Parse(nil, new(1), "")
		require.NoError(t, err)

		_, cursor := Cut([]string{key, "next"}, first, func(row string) (string, uuid.UUID) { return row, uuid.Max })
		second, err := Parse(cursor, nil, "")

		require.NoError(t, err)
		require.Equal(t, key, second.Key)
	})
}

func FuzzParseRefusesMalformedCursor(f *testing.F) {
	f.Add("not base64!")
	f.Add("eyJrZXkiOjF9")
	f.Fuzz(func(t *testing.T, cursor string) {
		if _, err := Parse(&cursor, nil, MaxTime); err != nil {
			require.ErrorIs(t, err, errInvalidCursor)
		}
	})
}

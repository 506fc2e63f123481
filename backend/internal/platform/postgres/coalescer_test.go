package postgres

import (
	"context"
	"testing"
	"testing/synctest"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
)

// startLookups makes a first lookup, and those of laterKeys while its query is in flight. It returns the keys of each query.
func startLookups(t *testing.T, laterKeys ...int) (keysByQuery [][]int) {
	synctest.Test(t, func(t *testing.T) {
		release := make(chan struct{})
		coalescer := NewCoalescer(func(_ context.Context, keys []int) (map[int]int, error) {
			keysByQuery = append(keysByQuery, keys)
			<-release
			return map[int]int{1: 10, 2: 20, 3: 30}, nil
		})
		for _, key := range append([]int{1}, laterKeys...) {
			go func() {
				row, err := coalescer.GetRow(t.Context(), key)
				assert.NoError(t, err)
				assert.Equal(t, key*10, row)
			}()
			synctest.Wait()
		}
		close(release)
		synctest.Wait()
	})
	return keysByQuery
}

func TestWaitingLookupsShareOneQuery(t *testing.T) {
	assert.Equal(t, [][]int{{1}, {2, 3}}, startLookups(t, 2, 3))
}

func TestLookupDoesNotJoinTheQueryInFlight(t *testing.T) {
	assert.Equal(t, [][]int{{1}, {1}}, startLookups(t, 1))
}

func TestLookupOfAMissingKeyFindsNoRow(t *testing.T) {
	coalescer := NewCoalescer(func(context.Context, []int) (map[int]int, error) { return nil, nil })

	_, err := coalescer.GetRow(t.Context(), 1)

	assert.ErrorIs(t, err, pgx.ErrNoRows)
}

func TestLookupReturnsTheErrorOfItsQuery(t *testing.T) {
	coalescer := NewCoalescer(func(context.Context, []int) (map[int]int, error) { return nil, assert.AnError })

	_, err := coalescer.GetRow(t.Context(), 1)

	assert.ErrorIs(t, err, assert.AnError)
}

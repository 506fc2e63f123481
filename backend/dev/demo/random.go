package demo

import (
	"crypto/sha256"
	"fmt"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"
)

// deriveID returns the same id for the same keys, so that a repeated request creates nothing new.
func deriveID(keys ...string) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceOID, fmt.Append(nil, keys))
}

// random yields the same values for the same keys, whatever else is planned.
type random struct{ *rand.Rand }

func newRandom(keys ...string) random {
	return random{rand.New(rand.NewChaCha8(sha256.Sum256(fmt.Append(nil, keys))))}
}

func (r random) drawFloat(minimum, maximum float64) float64 {
	return minimum + r.Float64()*(maximum-minimum)
}

// drawMinutes returns a duration in whole seconds.
func (r random) drawMinutes(minimum, maximum float64) time.Duration {
	return time.Duration(r.drawFloat(minimum, maximum)*60) * time.Second
}

func drawItem[Item any](r random, items []Item) Item {
	return items[r.IntN(len(items))]
}

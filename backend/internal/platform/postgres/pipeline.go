package postgres

import (
	"cmp"
	"context"
	"errors"
	"iter"
	"runtime"

	"github.com/jackc/pgx/v5"

	"daymark/backend/internal/db"
)

const stepStackBytes = 8 << 10

var errPipelineStopped = errors.New("pipeline stopped before the statement was sent")

// Step is a sequence of queries that depends on no other step of its pipeline.
// It must query through its argument alone, because the pipeline holds a connection while the step runs.
type Step func(queries *db.Queries) error

// BindSteps turns functions that also take a context into steps.
func BindSteps(ctx context.Context, functions ...func(context.Context, *db.Queries) error) []Step {
	steps := make([]Step, len(functions))
	for index, function := range functions {
		steps[index] = func(queries *db.Queries) error { return function(ctx, queries) }
	}
	return steps
}

// RunPipelined runs steps so that they share round trips: it sends the first statement of each together, then the second, and so on.
// Only one step executes at a time, so steps need no locking. A step may itself call RunPipelined.
// It returns the error of the first step that has one.
func RunPipelined(ctx context.Context, queries *db.Queries, steps ...Step) error {
	coroutines := make([]*coroutine, len(steps))
	for index, step := range steps {
		coroutines[index] = startCoroutine(step)
		defer coroutines[index].stop()
	}
	for {
		var statements []*pgx.QueuedQuery
		for _, coroutine := range coroutines {
			statements = append(statements, coroutine.statements...)
		}
		if len(statements) == 0 {
			break
		}
		if err := runRoundTrip(ctx, queries.GetConn().(sender), statements, coroutines); err != nil {
			return err
		}
	}
	var err error
	for _, coroutine := range coroutines {
		err = cmp.Or(err, coroutine.err)
	}
	return err
}

func runRoundTrip(ctx context.Context, send sender, statements []*pgx.QueuedQuery, coroutines []*coroutine) (err error) {
	results, err := send(ctx, statements...)
	if err != nil {
		return err
	}
	defer func() { err = results.Close() }()
	for _, coroutine := range coroutines {
		coroutine.results = sharedResults{results}
		coroutine.statements, _ = coroutine.resume()
	}
	return nil
}

// coroutine is a step that is suspended at each query until the results arrive.
type coroutine struct {
	// resume runs the step up to its next statements. It returns none once the step has ended.
	resume     func() ([]*pgx.QueuedQuery, bool)
	stop       func()
	statements []*pgx.QueuedQuery
	results    pgx.BatchResults
	err        error
}

func startCoroutine(step Step) *coroutine {
	c := &coroutine{}
	c.resume, c.stop = iter.Pull(func(yield func([]*pgx.QueuedQuery) bool) {
		growStack()
		c.err = step(newQueries(func(_ context.Context, statements ...*pgx.QueuedQuery) (pgx.BatchResults, error) {
			if !yield(statements) {
				return nil, errPipelineStopped
			}
			return c.results, nil
		}))
	})
	c.statements, _ = c.resume()
	return c
}

// growStack enlarges a new goroutine's stack in one step, while it is empty.
// Reading a result would otherwise copy the stack several times, each time with more frames.
//
//go:noinline
func growStack() {
	var frame [stepStackBytes]byte
	runtime.KeepAlive(&frame)
}

// sharedResults stay open for the next step.
type sharedResults struct{ pgx.BatchResults }

func (sharedResults) Close() error { return nil }

package main

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"
)

// The sizes at -rush-percent=100.
const (
	rushClockInCount  = 5000
	rushUploaderCount = 2000
	rushSocketCount   = 5000
	// rushDuration leaves the last clock-in 5 s of rushDeadline.
	rushDuration = 55 * time.Second
)

const (
	rushDeadline = time.Minute
	// rushBatchCount is per uploader. The app sends at most one batch a minute.
	rushBatchCount = 2
)

// runRush retries nothing, so any failed request fails the scenario.
func runRush(ctx context.Context, env *environment) error {
	clockInCount, uploaderCount := rushClockInCount**rushPercent/100, rushUploaderCount**rushPercent/100
	socketCount, duration := rushSocketCount**rushPercent/100, rushDuration*time.Duration(*rushPercent)/100
	if err := env.loadOrganisation(ctx, uploaderCount+clockInCount, "01_*.sql"); err != nil {
		return err
	}
	duty := newDutyRecords(env)
	if err := runConcurrently(ctx, uploaderCount, duty.sendClockIn); err != nil {
		return err
	}
	sockets, err := env.openSockets(ctx, env.employeeTokens[:socketCount])
	if err != nil {
		return err
	}

	startedAt := time.Now()
	group, groupCtx := errgroup.WithContext(ctx)
	group.Go(func() error {
		return sendAtFixedRate(groupCtx, "clock-ins", clockInCount, duration, func(ctx context.Context, index int) error {
			return duty.sendClockIn(ctx, uploaderCount+index)
		})
	})
	group.Go(func() error {
		return sendAtFixedRate(groupCtx, "track batches", uploaderCount*rushBatchCount, duration, func(ctx context.Context, index int) error {
			return duty.sendBatch(ctx, index%uploaderCount, index/uploaderCount)
		})
	})
	if err := group.Wait(); err != nil {
		return err
	}
	elapsed := time.Since(startedAt).Round(100 * time.Millisecond)
	if elapsed > rushDeadline {
		return fmt.Errorf("the last response came after %s; expected at most %s", elapsed, rushDeadline)
	}
	if err := env.checkLiveUpdates(ctx, sockets); err != nil {
		return err
	}
	fmt.Printf("  acknowledged in %s; all %d sockets then received an event\n", elapsed, socketCount)
	return errors.Join(printResidentMemory(ctx, env),
		duty.checkClockIns(ctx, uploaderCount+clockInCount), duty.checkPoints(ctx, uploaderCount, rushBatchCount))
}

// sendAtFixedRate starts count calls of send evenly over duration, without waiting for earlier ones, and prints their latency.
func sendAtFixedRate(ctx context.Context, name string, count int, duration time.Duration, send func(context.Context, int) error) error {
	startedAt, latencies := time.Now(), make([]time.Duration, count)
	group, ctx := errgroup.WithContext(ctx)
	for index := range count {
		dueAt := startedAt.Add(duration / time.Duration(count) * time.Duration(index))
		if err := sleepFor(ctx, time.Until(dueAt)); err != nil {
			return errors.Join(group.Wait(), err)
		}
		group.Go(func() error {
			err := send(ctx, index)
			latencies[index] = time.Since(dueAt).Round(time.Millisecond)
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return err
	}
	slices.Sort(latencies)
	fmt.Printf("  %d %s: median %s, p99 %s, maximum %s\n", count, name, latencies[count/2], latencies[count*99/100], latencies[count-1])
	return nil
}

func printResidentMemory(ctx context.Context, env *environment) error {
	for index := range env.replicas {
		residentMiB, err := env.replicas[index].Load().MeasureResidentMiB(ctx)
		if err != nil {
			return err
		}
		fmt.Printf("  replica %d: %d MiB resident\n", index, residentMiB)
	}
	return nil
}

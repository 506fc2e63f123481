package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/url"
	"time"
)

const (
	// faultCount is per workload. Each fault has its own equal share of the operations.
	faultCount          = 4
	outageEmployeeCount = 400
	// postgresOutageDuration is the time between the stop and the start of PostgreSQL.
	postgresOutageDuration = 500 * time.Millisecond
)

// runReplicaKill sends SIGKILL to each replica in turn, and starts a new one.
func runReplicaKill(ctx context.Context, env *environment) error {
	return runOutages(ctx, env, isBrokenConnection, func(faultIndex int) error {
		replicaIndex := faultIndex % replicaCount
		if err := env.replicas[replicaIndex].Swap(nil).KillProcess(); err != nil {
			return err
		}
		return env.startReplica(ctx, replicaIndex)
	})
}

// runPostgresRestart alternates clean shutdowns and crashes. The replicas keep running.
func runPostgresRestart(ctx context.Context, env *environment) error {
	modes := []string{"fast", "immediate"}
	return runOutages(ctx, env, isUnavailableResponse, func(faultIndex int) error {
		if err := env.cluster.stopServer(modes[faultIndex%len(modes)]); err != nil {
			return err
		}
		env.database.Pool.Reset()
		time.Sleep(postgresOutageDuration)
		return env.cluster.startServer()
	})
}

// isBrokenConnection excludes timeouts and every response, because the surviving replica must keep answering.
func isBrokenConnection(err error) bool {
	if urlErr, ok := errors.AsType[*url.Error](err); ok {
		return !urlErr.Timeout()
	}
	_, isReadError := errors.AsType[*net.OpError](err)
	return isReadError || errors.Is(err, io.ErrUnexpectedEOF)
}

func isUnavailableResponse(err error) bool {
	refusal, ok := errors.AsType[*responseError](err)
	return ok && refusal.status == http.StatusServiceUnavailable && refusal.body.Code == "unavailable" && refusal.body.Message != ""
}

// runOutages runs each workload under injectFault. It checks the rows last, so that they have survived every later fault too.
func runOutages(ctx context.Context, env *environment, isExpectedFailure func(error) bool, injectFault func(faultIndex int) error) error {
	if err := env.loadOrganisation(ctx, outageEmployeeCount, "0[145]_*.sql"); err != nil {
		return err
	}
	env.isExpectedFailure = isExpectedFailure
	workloads := buildWorkloads(env)
	for _, workload := range workloads {
		if err := runWorkload(ctx, env, workload, injectFault); err != nil {
			return fmt.Errorf("%s: %w", workload.name, err)
		}
	}
	for _, workload := range workloads {
		if err := workload.checkStored(ctx); err != nil {
			return fmt.Errorf("%s: %w", workload.name, err)
		}
	}
	sockets, err := env.openSockets(ctx, env.employeeTokens[:replicaCount])
	if err != nil {
		return err
	}
	return env.checkLiveUpdates(ctx, sockets)
}

func runWorkload(ctx context.Context, env *environment, workload workload, injectFault func(faultIndex int) error) error {
	shareSize := workload.operationCount / faultCount
	for faultIndex := range faultCount {
		err := runConcurrently(ctx, shareSize, func(ctx context.Context, index int) error {
			// By this index some operations have finished, and every other slot has one in flight.
			if index == concurrency+faultIndex {
				if err := injectFault(faultIndex); err != nil {
					return err
				}
			}
			return workload.sendOperation(ctx, faultIndex*shareSize+index)
		})
		if err != nil {
			return err
		}
	}
	retryCount := env.retryCount.Swap(0)
	if retryCount == 0 {
		return fmt.Errorf("none of the %d faults interrupted a request", faultCount)
	}
	fmt.Printf("  %d %s: %d faults, %d retries\n", workload.operationCount, workload.name, faultCount, retryCount)
	return nil
}

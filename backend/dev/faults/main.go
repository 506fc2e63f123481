// Command faults runs the production binary under load and injected faults, and checks the database afterwards.
// docs/reliability.md lists what each scenario shows.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"os"
	"os/signal"
	"slices"
	"syscall"
	"time"

	"daymark/backend/dev/harness"
)

const scenarioTimeout = 5 * time.Minute

var (
	scenarioName = flag.String("scenario", "", "rush, replica-kill or postgres-restart (default: all)")
	rushPercent  = flag.Int("rush-percent", 100, "size and duration of the rush, from 5 to 100 in steps of 5")
)

type scenario struct {
	name string
	run  func(context.Context, *environment) error
}

var scenarios = []scenario{{"replica-kill", runReplicaKill}, {"postgres-restart", runPostgresRestart}, {"rush", runRush}}

func main() {
	flag.Parse()
	if err := runScenarios(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runScenarios() (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	selected := slices.DeleteFunc(slices.Clone(scenarios), func(s scenario) bool { return *scenarioName != "" && s.name != *scenarioName })
	if len(selected) == 0 {
		return fmt.Errorf("-scenario is %q; expected rush, replica-kill or postgres-restart", *scenarioName)
	}
	if *rushPercent < 5 || *rushPercent > 100 || *rushPercent%5 != 0 {
		return fmt.Errorf("-rush-percent is %d; expected 5 to 100 in steps of 5", *rushPercent)
	}

	workDirectory, err := os.MkdirTemp("", "daymark-faults-")
	if err != nil {
		return err
	}
	defer func() {
		if err != nil {
			err = fmt.Errorf("%w\nserver logs: %s", err, workDirectory)
			return
		}
		err = os.RemoveAll(workDirectory)
	}()
	deployment, err := harness.BuildDeployment(ctx, workDirectory)
	if err != nil {
		return err
	}
	for _, scenario := range selected {
		fmt.Println(scenario.name)
		if err := runScenario(ctx, scenario, deployment); err != nil {
			return fmt.Errorf("%s: %w", scenario.name, err)
		}
		fmt.Println("  passed")
	}
	return nil
}

func runScenario(ctx context.Context, scenario scenario, deployment *harness.Deployment) (err error) {
	ctx, cancel := context.WithTimeout(ctx, scenarioTimeout)
	defer cancel()
	env := &environment{deployment: deployment}
	defer func() { err = errors.Join(err, env.stopProcesses()) }()
	if err := env.startProcesses(ctx); err != nil {
		return err
	}
	return scenario.run(ctx, env)
}

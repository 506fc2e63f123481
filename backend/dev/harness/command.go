// Package harness runs the production binary for the benchmark and the fault scenarios.
package harness

import (
	"context"
	"errors"
	"fmt"
	"os/exec"
)

// RunCommand returns the standard output of the named program. Its error includes the standard error.
func RunCommand(ctx context.Context, name string, arguments ...string) (string, error) {
	return CollectOutput(exec.CommandContext(ctx, name, arguments...))
}

// CollectOutput is RunCommand for a prepared command.
func CollectOutput(command *exec.Cmd) (string, error) {
	output, err := command.Output()
	if exitErr, ok := errors.AsType[*exec.ExitError](err); ok {
		return "", fmt.Errorf("%s: %w: %s", command.Args[0], err, exitErr.Stderr)
	}
	return string(output), err
}

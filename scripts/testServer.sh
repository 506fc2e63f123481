#!/usr/bin/env bash
# Runs the server's tests. Arguments go to `go test`, for example `-count=1`.
set -euo pipefail
cd "$(dirname "$0")/../backend"

# The planner is a pure function on one goroutine, which the race detector only slows down.
planner_package=daymark/backend/internal/scheduling/planner
go test -vet=off "$@" "$planner_package"

# Password hashing shares no state, and is a tenth of the run when the race detector instruments it.
compiler_flags=-gcflags=golang.org/x/crypto/blowfish=-race=false

# A package opens about 20 connections at most, so 4 at once stay under PostgreSQL's default limit
# of 100 on any number of cores. `npm run lint` runs vet.
go list ./... | grep --invert-match --line-regexp "$planner_package" |
  GOGC=400 xargs go test -race "$compiler_flags" -vet=off -p 4 -parallel 4 "$@"

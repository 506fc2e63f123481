package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"os"
	"strconv"
	"strings"
	"text/tabwriter"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/postgres"
)

// noValue removes a limit in `org set`, and stands for an absent value in the output.
const noValue = "none"

var errUsage = errors.New("invalid arguments")

func runOrg(ctx context.Context, args []string) error {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return errors.New("DATABASE_URL is not set")
	}
	database, err := postgres.Open(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer database.Close()
	return runOrgCommand(ctx, database.Queries, args, os.Stdout)
}

// runOrgCommand takes the arguments after `org`, and prints the organisations that the command concerns.
func runOrgCommand(ctx context.Context, queries *db.Queries, args []string, output io.Writer) error {
	if len(args) == 1 && args[0] == "list" {
		return printOrganisations(ctx, queries, nil, output)
	}
	if len(args) < 2 {
		return errUsage
	}
	command, options := args[0], args[2:]
	stored, err := findOrganisation(ctx, queries, args[1])
	switch {
	case err != nil:
	case command == "set" && len(options) > 0:
		err = setSubscription(ctx, queries, stored, options)
	case command == "clear" && len(options) == 0:
		err = queries.ClearSubscription(ctx, stored.ID)
	case command != "show" || len(options) > 0:
		err = errUsage
	}
	if err != nil {
		return err
	}
	return printOrganisations(ctx, queries, &stored.ID, output)
}

func findOrganisation(ctx context.Context, queries *db.Queries, idText string) (db.ListOrganisationPlansRow, error) {
	orgID, err := uuid.Parse(idText)
	if err != nil {
		return db.ListOrganisationPlansRow{}, fmt.Errorf("ORG_ID %q is not a UUID; `daymark org list` prints the ids", idText)
	}
	rows, err := queries.ListOrganisationPlans(ctx, &orgID)
	if err != nil {
		return db.ListOrganisationPlansRow{}, err
	}
	if len(rows) == 0 {
		return db.ListOrganisationPlansRow{}, fmt.Errorf("no organisation has ORG_ID %s", orgID)
	}
	return rows[0], nil
}

// setSubscription keeps the stored value of each option that is absent.
func setSubscription(ctx context.Context, queries *db.Queries, stored db.ListOrganisationPlansRow, options []string) error {
	params := db.SetSubscriptionParams{OrgID: stored.ID, SeatLimit: stored.SeatLimit, PaidThrough: stored.PaidThrough}
	flags := flag.NewFlagSet("org set", flag.ContinueOnError)
	flags.SetOutput(io.Discard)
	flags.StringVar(&params.Plan, "plan", optional.Get(stored.Plan, ""), "")
	flags.Func("seats", "", func(value string) (err error) {
		params.SeatLimit, err = parseSeatLimit(value)
		return err
	})
	flags.Func("paid-through", "", func(value string) (err error) {
		params.PaidThrough, err = parsePaidThrough(value)
		return err
	})
	if err := flags.Parse(options); err != nil {
		return fmt.Errorf("%w: %w", errUsage, err)
	}
	if flags.NArg() > 0 {
		return fmt.Errorf("%w: unexpected %q", errUsage, flags.Arg(0))
	}
	if params.Plan = strings.TrimSpace(params.Plan); params.Plan == "" {
		return fmt.Errorf("%w: --plan is required for an organisation without one, and cannot be empty", errUsage)
	}
	return queries.SetSubscription(ctx, params)
}

func parseSeatLimit(value string) (*int, error) {
	if value == noValue {
		return nil, nil
	}
	limit, err := strconv.ParseInt(value, 10, 32)
	if err != nil || limit < 1 {
		return nil, errors.New("expected a positive integer or none")
	}
	return new(int(limit)), nil
}

func parsePaidThrough(value string) (*time.Time, error) {
	if value == noValue {
		return nil, nil
	}
	date, err := time.Parse(time.DateOnly, value)
	if err != nil {
		return nil, errors.New("expected YYYY-MM-DD or none")
	}
	return &date, nil
}

// printOrganisations quotes names, which users choose and which may hold terminal control characters.
func printOrganisations(ctx context.Context, queries *db.Queries, orgID *uuid.UUID, output io.Writer) error {
	rows, err := queries.ListOrganisationPlans(ctx, orgID)
	if err != nil {
		return err
	}
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "ID\tNAME\tPLAN\tMEMBERS\tSEATS\tPAID THROUGH\tTIMEZONE\tADMINS")
	for _, row := range rows {
		seats, paidThrough := noValue, noValue
		if row.SeatLimit != nil {
			seats = strconv.Itoa(*row.SeatLimit)
		}
		if row.PaidThrough != nil {
			paidThrough = row.PaidThrough.Format(time.DateOnly)
		}
		fmt.Fprintf(table, "%s\t%q\t%s\t%d\t%s\t%s\t%s\t%q\n", row.ID, row.Name, optional.Get(row.Plan, noValue),
			row.MemberCount, seats, paidThrough, row.Timezone, strings.Join(row.AdminEmails, ", "))
	}
	return table.Flush()
}

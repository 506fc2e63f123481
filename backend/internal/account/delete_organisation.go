package account

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"daymark/backend/internal/api"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/postgres"
)

// purgeDelay is longer than any request, so that the job also removes what requests in flight have written.
const purgeDelay = 15 * time.Minute

const tenantTablesQuery = `
SELECT c.oid::regclass::text,
       ARRAY(SELECT f.conrelid::regclass::text FROM pg_constraint f WHERE f.confrelid = c.oid AND f.conrelid <> c.oid)
FROM pg_class c JOIN pg_attribute a ON a.attrelid = c.oid AND a.attname = 'org_id'
WHERE c.relkind = 'r' AND c.relnamespace = current_schema()::regnamespace
ORDER BY 1`

var errWrongName = apperror.NewInvalidField("name", "Type the organisation’s name exactly as it is shown.")

type purgeArgs struct {
	OrgID uuid.UUID `json:"org_id"`
}

func (purgeArgs) Kind() string { return "purge_organisation" }

func (purgeArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{ScheduledAt: time.Now().Add(purgeDelay)} // River schedules by the real clock.
}

// TenantTable is a table that has an org_id column.
type TenantTable struct {
	Name string
	// ReferencedBy names the other tables that have a foreign key to this one.
	ReferencedBy []string
}

// ListTenantTables reads the catalogue, so it includes every table that a migration adds.
func ListTenantTables(ctx context.Context, database *postgres.Database) ([]TenantTable, error) {
	rows, _ := database.Pool.Query(ctx, tenantTablesQuery) // CollectRows returns the error.
	return pgx.CollectRows(rows, pgx.RowToStructByPos[TenantTable])
}

// DeleteOrganisation is for admins. It closes the organisation in one transaction and then purges it. A job finishes a purge that stops early.
func (s *Service) DeleteOrganisation(ctx context.Context, request api.DeleteOrganisationRequestObject) (api.DeleteOrganisationResponseObject, error) {
	caller, err := organisation.RequireAdmin(ctx)
	if err != nil {
		return nil, err
	}
	if _, err := s.dependencies.Auth.ConfirmPassword(ctx, caller, request.Body.Password); err != nil {
		return nil, err
	}
	err = s.database.RunInTx(ctx, func(tx *postgres.Tx) error { return s.closeOrganisation(ctx, tx, caller.OrgID, request.Body.Name) })
	if err != nil {
		return nil, err
	}
	// The deletion is final from here on. The job repeats the purge, and logs an error that persists.
	_ = s.purgeOrganisation(ctx, purgeArgs{OrgID: caller.OrgID})
	return api.DeleteOrganisation204Response{}, nil
}

func (s *Service) closeOrganisation(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, confirmedName string) error {
	stored, err := tx.LockOrganisation(ctx, orgID)
	if err != nil {
		return err
	}
	if !strings.EqualFold(strings.TrimSpace(confirmedName), stored.Name) {
		return errWrongName
	}
	members, err := tx.CloseOrganisation(ctx, orgID)
	if err != nil {
		return err
	}
	memberIDs, userIDs := make([]uuid.UUID, len(members)), make([]uuid.UUID, len(members))
	for index, member := range members {
		memberIDs[index], userIDs[index] = member.ID, *member.UserID
	}
	if err := s.dependencies.Hub.Reauthenticate(ctx, tx, orgID, memberIDs...); err != nil {
		return err
	}
	if err := tx.DeleteUsersWithoutMembership(ctx, userIDs); err != nil {
		return err
	}
	return s.dependencies.Queue.Enqueue(ctx, tx, purgeArgs{OrgID: orgID})
}

// purgeOrganisation commits table by table. In one transaction, every foreign key check would rescan the rows deleted before it.
func (s *Service) purgeOrganisation(ctx context.Context, args purgeArgs) error {
	tables, err := ListTenantTables(ctx, s.database)
	if err != nil {
		return err
	}
	for len(tables) > 0 {
		batch := tables // Tables that refer to each other go in one statement.
		if index := findUnreferenced(tables); index >= 0 {
			batch, tables = []TenantTable{tables[index]}, slices.Concat(tables[:index], tables[index+1:])
		} else {
			tables = nil
		}
		if _, err := s.database.Pool.Exec(ctx, buildDeleteStatement(batch), args.OrgID); err != nil {
			return fmt.Errorf("purge table %s of organisation %s: %w", batch[0].Name, args.OrgID, err)
		}
	}
	return errors.Join(s.database.DeleteOrganisation(ctx, args.OrgID), s.dependencies.Files.RemoveOrganisationContent(args.OrgID))
}

// findUnreferenced returns the index of a table that none of tables refers to, or -1.
func findUnreferenced(tables []TenantTable) int {
	return slices.IndexFunc(tables, func(candidate TenantTable) bool {
		return !slices.ContainsFunc(tables, func(other TenantTable) bool { return slices.Contains(candidate.ReferencedBy, other.Name) })
	})
}

func buildDeleteStatement(tables []TenantTable) string {
	clauses := make([]string, len(tables))
	for index, table := range tables {
		clauses[index] = fmt.Sprintf("deleted_%d AS (DELETE FROM %s WHERE org_id = $1)", index, table.Name)
	}
	return "WITH " + strings.Join(clauses, ", ") + " SELECT"
}

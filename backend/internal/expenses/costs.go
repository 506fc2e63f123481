package expenses

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/workflow"
)

// TargetKey is a key of a claim's `data` that names what the claim is a cost of.
type TargetKey string

// The targets of a claim.
const (
	ProjectKey  TargetKey = "project_id"
	CustomerKey TargetKey = "customer_id"
)

// Target is a project or a customer.
type Target struct {
	Key TargetKey
	ID  uuid.UUID
}

// RegisterTarget sets the lookup that decides which ids a claimant may give for key. The server calls it before the first request.
func (s *Service) RegisterTarget(key TargetKey, lookup workflow.Lookup) {
	s.targetLookups[key] = lookup
}

// ListCosts returns a page of the approved claims of target. It does not check that caller may open target.
func ListCosts(ctx context.Context, queries *db.Queries, caller organisation.Caller, target Target, cursor *string, limit *int) (api.CostPage, error) {
	after, err := page.Parse(cursor, limit, page.MaxTime)
	if err != nil {
		return api.CostPage{}, err
	}
	rows, err := queries.ListCosts(ctx, db.ListCostsParams{
		OrgID: caller.OrgID, CallerID: caller.MemberID, ScopeID: caller.ScopeIDWith(api.PermissionFinance),
		DataKey: string(target.Key), TargetID: target.ID, AfterAt: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
	})
	if err != nil {
		return api.CostPage{}, err
	}
	rows, nextCursor := page.Cut(rows, after, func(row db.ListCostsRow) (time.Time, uuid.UUID) { return *row.SubmittedAt, row.ID })
	items := page.Map(rows, func(row db.ListCostsRow) api.Cost {
		cost := api.Cost{Date: api.Date{Time: calendar.GetDate(*row.SubmittedAt, caller.Location)}, TotalMinor: row.TotalMinor, IsPaid: row.PaidOn != nil}
		if row.CanOpen {
			cost.RequestID, cost.Title, cost.MemberName = &row.ID, &row.Title, &row.MemberName
		}
		return cost
	})
	totalMinor, err := queries.SumCosts(ctx, caller.OrgID, string(target.Key), target.ID)
	return api.CostPage{Items: items, NextCursor: nextCursor, TotalMinor: totalMinor}, err
}

// checkTargets reports each target that the submitter may not choose, and returns the names of the others.
func (s *Service) checkTargets(ctx context.Context, queries *db.Queries, content workflow.Content) (map[Target]string, error) {
	namesByTarget := map[Target]string{}
	for key, lookUp := range s.targetLookups {
		id := content.Data.GetID(string(key))
		if id == nil {
			continue
		}
		names, err := lookUp(ctx, queries, content.Submitter, []uuid.UUID{*id})
		if err != nil {
			return nil, err
		}
		if name, ok := names[*id]; ok {
			namesByTarget[Target{Key: key, ID: *id}] = name
		} else {
			content.Data.AddError(string(key), "Choose one of the options.")
		}
	}
	return namesByTarget, nil
}

func replaceTargets(ctx context.Context, tx *postgres.Tx, claim workflow.Request, namesByTarget map[Target]string) error {
	if err := tx.DeleteClaimTargets(ctx, claim.OrgID, claim.ID); err != nil {
		return err
	}
	for target, name := range namesByTarget {
		params := db.CreateClaimTargetParams{OrgID: claim.OrgID, RequestID: claim.ID, DataKey: string(target.Key), TargetID: target.ID, Name: name}
		if err := tx.CreateClaimTarget(ctx, params); err != nil {
			return err
		}
	}
	return nil
}

func addTargetLabels(ctx context.Context, queries *db.Queries, claim workflow.Request, labels map[string]string) error {
	targets, err := queries.ListClaimTargets(ctx, claim.OrgID, claim.ID)
	for _, target := range targets {
		labels[target.TargetID.String()] = target.Name
	}
	return err
}

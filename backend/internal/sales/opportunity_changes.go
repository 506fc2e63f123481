package sales

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/postgres"
)

var errLostReasonRequired = apperror.NewInvalidField("lost_reason", "Say why it was lost.")

// CreateOpportunity is for anyone who sees the customer.
func (s *Service) CreateOpportunity(ctx context.Context, request api.CreateOpportunityRequestObject) (api.CreateOpportunityResponseObject, error) {
	caller, input := organisation.GetCaller(ctx), request.Body
	params := db.CreateOpportunityParams{
		OrgID: caller.OrgID, ID: optional.GetID(input.ID), CustomerID: input.CustomerID, CreatedBy: caller.MemberID, UpdatedAt: s.now(),
		Title: strings.TrimSpace(input.Title), Stage: optional.Get(input.Stage, api.OpportunityStageLead), AmountMinor: input.AmountMinor,
		OwnerID: optional.Get(input.OwnerID, caller.MemberID), ExpectedCloseDate: optional.FromDate(input.ExpectedCloseDate), FollowUpDate: optional.FromDate(input.FollowUpDate),
	}
	if isClosed(params.Stage) {
		params.ClosedAt = &params.UpdatedAt
	}
	opportunity, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (api.Opportunity, error) {
		if err := storeOpportunity(ctx, tx, caller, params, optional.Get(input.LostReason, "")); err != nil {
			return api.Opportunity{}, err
		}
		return s.publishAndLoadOpportunity(ctx, tx, caller, params.ID)
	})
	return api.CreateOpportunity201JSONResponse(opportunity), err
}

// storeOpportunity accepts a repeated id from its creator, and then changes nothing.
func storeOpportunity(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, params db.CreateOpportunityParams, lostReason string) error {
	customer, err := lockVisibleCustomer(ctx, tx, caller, params.CustomerID)
	if err != nil {
		return err
	}
	if customer.CustomerSummary.Archived {
		return errCustomerArchived
	}
	if params.LostReason, err = checkLostReason(params.Stage, lostReason); err != nil {
		return err
	}
	if err := organisation.RequireActiveMembers(ctx, tx.Queries, caller.OrgID, "owner_id", params.OwnerID); err != nil {
		return err
	}
	if err := tx.MarkCustomerWithOpportunity(ctx, caller.OrgID, params.CustomerID); err != nil {
		return err
	}
	params.CustomerName = customer.CustomerSummary.Name
	rowCount, err := tx.CreateOpportunity(ctx, params)
	if err != nil || rowCount > 0 {
		return err
	}
	stored, err := tx.LockOpportunity(ctx, caller.OrgID, params.ID)
	if err == nil && (stored.CreatedBy != caller.MemberID || stored.CustomerID != params.CustomerID) {
		return apperror.ErrIDConflict
	}
	return err
}

// UpdateOpportunity is for anyone who sees it.
func (s *Service) UpdateOpportunity(ctx context.Context, request api.UpdateOpportunityRequestObject) (api.UpdateOpportunityResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	opportunity, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (api.Opportunity, error) {
		stored, err := lockVisibleOpportunity(ctx, tx, caller, request.ID)
		if err != nil {
			return api.Opportunity{}, err
		}
		if err := s.patchOpportunity(ctx, tx, caller, stored, *request.Body); err != nil {
			return api.Opportunity{}, err
		}
		return s.publishAndLoadOpportunity(ctx, tx, caller, request.ID)
	})
	return api.UpdateOpportunity200JSONResponse(opportunity), err
}

func (s *Service) patchOpportunity(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, stored db.Opportunity, patch api.OpportunityPatch) error {
	stage, now := optional.Get(patch.Stage, stored.Stage), s.now()
	lostReason, err := checkLostReason(stage, optional.Get(patch.LostReason, optional.Get(stored.LostReason, "")))
	if err != nil {
		return err
	}
	ownerID, closedAt, followUpDate := optional.Get(patch.OwnerID, stored.OwnerID), stored.ClosedAt, stored.FollowUpDate
	if stage != stored.Stage {
		closedAt = nil
		if isClosed(stage) {
			closedAt, followUpDate = &now, nil
		}
	}
	if ownerID != stored.OwnerID {
		if err := organisation.RequireActiveMembers(ctx, tx.Queries, caller.OrgID, "owner_id", ownerID); err != nil {
			return err
		}
	}
	err = tx.UpdateOpportunity(ctx, db.UpdateOpportunityParams{
		OrgID: caller.OrgID, ID: stored.ID, Stage: stage, LostReason: lostReason, OwnerID: ownerID, ClosedAt: closedAt, UpdatedAt: now,
		Title: strings.TrimSpace(optional.Get(patch.Title, stored.Title)), AmountMinor: optional.Get(patch.AmountMinor, stored.AmountMinor),
		ExpectedCloseDate: optional.FromDate(optional.Apply(patch.ExpectedCloseDate, optional.ToDate(stored.ExpectedCloseDate))),
		FollowUpDate:      optional.FromDate(optional.Apply(patch.FollowUpDate, optional.ToDate(followUpDate))),
	})
	if err != nil || stage == stored.Stage {
		return err
	}
	// Version 7 ids keep changes with the same instant in their order of creation.
	_, err = tx.CreateActivity(ctx, db.CreateActivityParams{
		OrgID: caller.OrgID, ID: uuid.Must(uuid.NewV7()), CustomerID: stored.CustomerID, OpportunityID: &stored.ID, MemberID: caller.MemberID,
		Type: api.ActivityTypeStageChange, Stage: new(string(stage)), Body: optional.Get(lostReason, ""), At: now,
	})
	return err
}

// lockVisibleOpportunity locks the customer first, as every change of a customer does.
func lockVisibleOpportunity(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, id uuid.UUID) (db.Opportunity, error) {
	if err := tx.ShareOrganisationLock(ctx, caller.OrgID); err != nil {
		return db.Opportunity{}, err
	}
	row, err := loadVisibleOpportunity(ctx, tx.Queries, caller, id)
	if err != nil {
		return db.Opportunity{}, err
	}
	if row.Archived {
		return db.Opportunity{}, errCustomerArchived
	}
	if _, err := tx.LockCustomer(ctx, caller.OrgID, row.CustomerID); err != nil {
		return db.Opportunity{}, err
	}
	return tx.LockOpportunity(ctx, caller.OrgID, id)
}

// publishAndLoadOpportunity also answers a caller who has just given the opportunity away.
func (s *Service) publishAndLoadOpportunity(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, id uuid.UUID) (api.Opportunity, error) {
	rows, err := tx.ListOpportunitiesByID(ctx, caller.ScopeID(), caller.OrgID, []uuid.UUID{id})
	if err != nil {
		return api.Opportunity{}, err
	}
	row := rows[0].OpportunitySummary
	if err := s.publishChange(ctx, tx, caller.OrgID, row.CustomerID); err != nil {
		return api.Opportunity{}, err
	}
	items, err := toOpportunities(ctx, tx.Queries, caller, row)
	return items[0], err
}

// checkLostReason returns the reason to store, which only a lost opportunity has.
func checkLostReason(stage api.OpportunityStage, reason string) (*string, error) {
	if stage != api.OpportunityStageLost {
		return nil, nil
	}
	if reason = strings.TrimSpace(reason); reason == "" {
		return nil, errLostReasonRequired
	}
	return &reason, nil
}

func isClosed(stage api.OpportunityStage) bool {
	return stage == api.OpportunityStageWon || stage == api.OpportunityStageLost
}

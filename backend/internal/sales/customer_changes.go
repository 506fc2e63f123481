package sales

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/tracking"
)

var errCustomerArchived = apperror.NewConflict("customer_archived", "This customer has been archived.")

// CreateCustomer is open to every member.
func (s *Service) CreateCustomer(ctx context.Context, request api.CreateCustomerRequestObject) (api.CreateCustomerResponseObject, error) {
	caller, input, id := organisation.GetCaller(ctx), *request.Body, optional.GetID(request.Body.ID)
	ownerID := optional.Get(input.OwnerID, caller.MemberID)
	customer, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (api.Customer, error) {
		if err := tx.ShareOrganisationLock(ctx, caller.OrgID); err != nil {
			return api.Customer{}, err
		}
		if err := organisation.RequireActiveMembers(ctx, tx.Queries, caller.OrgID, "owner_id", ownerID); err != nil {
			return api.Customer{}, err
		}
		rowCount, err := tx.CreateCustomer(ctx, db.CreateCustomerParams{
			OrgID: caller.OrgID, ID: id, OwnerID: ownerID, CreatedBy: caller.MemberID, Name: strings.TrimSpace(input.Name),
			Address: optional.Trim(input.Address), Contacts: optional.Get(input.Contacts, []api.Contact{}),
		})
		if err != nil {
			return api.Customer{}, err
		}
		if rowCount == 0 {
			return loadRepeatedCustomer(ctx, tx, caller, id)
		}
		if err := replaceMembers(ctx, tx, caller.OrgID, id, ownerID, optional.Get(input.MemberIds, nil)); err != nil {
			return api.Customer{}, err
		}
		if err := setPosition(ctx, tx, caller.OrgID, id, input.Position); err != nil {
			return api.Customer{}, err
		}
		return s.publishAndLoadCustomer(ctx, tx, caller, id)
	})
	return api.CreateCustomer201JSONResponse(customer), err
}

// loadRepeatedCustomer returns a stored customer to its creator, while they still see it.
func loadRepeatedCustomer(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, id uuid.UUID) (api.Customer, error) {
	creatorID, err := tx.LockCustomer(ctx, caller.OrgID, id)
	if err != nil {
		return api.Customer{}, err
	}
	if creatorID != caller.MemberID {
		return api.Customer{}, apperror.ErrIDConflict
	}
	row, err := loadVisibleCustomer(ctx, tx.Queries, caller, id)
	if err != nil {
		return api.Customer{}, err
	}
	return loadCustomerDetail(ctx, tx.Queries, caller, row)
}

// UpdateCustomer is for anyone who sees it. Changing the owner or the members is for the owner, their manager chain and admins.
// An absent position is cleared; any other absent field keeps its value.
func (s *Service) UpdateCustomer(ctx context.Context, request api.UpdateCustomerRequestObject) (api.UpdateCustomerResponseObject, error) {
	caller, input := organisation.GetCaller(ctx), *request.Body
	customer, err := s.changeCustomer(ctx, request.ID, func(tx *postgres.Tx, stored db.GetCustomerRow) error {
		ownerID := optional.Get(input.OwnerID, stored.CustomerSummary.OwnerID)
		if err := s.changeSharing(ctx, tx, caller, stored.CustomerSummary, ownerID, input.MemberIds); err != nil {
			return err
		}
		err := tx.UpdateCustomer(ctx, db.UpdateCustomerParams{
			OrgID: caller.OrgID, ID: request.ID, OwnerID: ownerID, Name: strings.TrimSpace(input.Name),
			Address: strings.TrimSpace(optional.Get(input.Address, stored.CustomerSummary.Address)), Contacts: optional.Get(input.Contacts, stored.Contacts),
		})
		if err != nil {
			return err
		}
		return setPosition(ctx, tx, caller.OrgID, request.ID, input.Position)
	})
	return api.UpdateCustomer200JSONResponse(customer), err
}

// SetCustomerPosition is for anyone who sees the customer.
func (s *Service) SetCustomerPosition(ctx context.Context, request api.SetCustomerPositionRequestObject) (api.SetCustomerPositionResponseObject, error) {
	customer, err := s.changeCustomer(ctx, request.ID, func(tx *postgres.Tx, stored db.GetCustomerRow) error {
		return setPosition(ctx, tx, stored.CustomerSummary.OrgID, request.ID, request.Body)
	})
	return api.SetCustomerPosition200JSONResponse(customer), err
}

// ArchiveCustomer is for its owner, their manager chain and admins.
func (s *Service) ArchiveCustomer(ctx context.Context, request api.ArchiveCustomerRequestObject) (api.ArchiveCustomerResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	err := s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		stored, err := lockVisibleCustomer(ctx, tx, caller, request.ID)
		if err != nil {
			return err
		}
		if !canManage(caller, stored.CustomerSummary) {
			return apperror.ErrForbidden
		}
		if err := tx.ArchiveCustomer(ctx, caller.OrgID, request.ID); err != nil {
			return err
		}
		return s.publishChange(ctx, tx, caller.OrgID, request.ID)
	})
	return api.ArchiveCustomer204Response{}, err
}

// changeCustomer runs change on a locked, unarchived customer that the caller sees, and returns its new state.
func (s *Service) changeCustomer(ctx context.Context, id uuid.UUID, change func(*postgres.Tx, db.GetCustomerRow) error) (api.Customer, error) {
	caller := organisation.GetCaller(ctx)
	return postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (api.Customer, error) {
		stored, err := lockVisibleCustomer(ctx, tx, caller, id)
		if err != nil {
			return api.Customer{}, err
		}
		if stored.CustomerSummary.Archived {
			return api.Customer{}, errCustomerArchived
		}
		if err := change(tx, stored); err != nil {
			return api.Customer{}, err
		}
		return s.publishAndLoadCustomer(ctx, tx, caller, id)
	})
}

func lockVisibleCustomer(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, id uuid.UUID) (db.GetCustomerRow, error) {
	if err := tx.ShareOrganisationLock(ctx, caller.OrgID); err != nil {
		return db.GetCustomerRow{}, err
	}
	if _, err := tx.LockCustomer(ctx, caller.OrgID, id); err != nil {
		return db.GetCustomerRow{}, err
	}
	return loadVisibleCustomer(ctx, tx.Queries, caller, id)
}

// publishAndLoadCustomer also answers a caller who has just given the customer away.
func (s *Service) publishAndLoadCustomer(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, id uuid.UUID) (api.Customer, error) {
	if err := s.publishChange(ctx, tx, caller.OrgID, id); err != nil {
		return api.Customer{}, err
	}
	row, err := tx.GetCustomer(ctx, caller.ScopeID(), caller.OrgID, id)
	if err != nil {
		return api.Customer{}, err
	}
	return loadCustomerDetail(ctx, tx.Queries, caller, row)
}

// changeSharing stores who sees the customer, if ownerID or requestedIDs changes that. requestedIDs may be nil.
func (s *Service) changeSharing(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, stored db.CustomerSummary, ownerID uuid.UUID, requestedIDs *[]uuid.UUID) error {
	members, err := tx.ListCustomerMembers(ctx, caller.OrgID, stored.ID)
	if err != nil {
		return err
	}
	storedIDs := page.Map(members, func(member db.ListCustomerMembersRow) uuid.UUID { return member.ID })
	memberIDs := optional.Get(requestedIDs, storedIDs)
	if ownerID == stored.OwnerID && slices.Equal(listWithOwner(memberIDs, ownerID), listWithOwner(storedIDs, ownerID)) {
		return nil
	}
	if !canManage(caller, stored) {
		return apperror.ErrForbidden
	}
	if err := organisation.RequireActiveMembers(ctx, tx.Queries, caller.OrgID, "owner_id", ownerID); err != nil {
		return err
	}
	// Those who lose the customer are told too.
	if err := s.publishChange(ctx, tx, caller.OrgID, stored.ID); err != nil {
		return err
	}
	return replaceMembers(ctx, tx, caller.OrgID, stored.ID, ownerID, memberIDs)
}

func replaceMembers(ctx context.Context, tx *postgres.Tx, orgID, customerID, ownerID uuid.UUID, memberIDs []uuid.UUID) error {
	if err := organisation.RequireActiveMembers(ctx, tx.Queries, orgID, "member_ids", memberIDs...); err != nil {
		return err
	}
	return tx.ReplaceCustomerMembers(ctx, listWithOwner(memberIDs, ownerID), orgID, customerID)
}

// listWithOwner returns memberIDs and ownerID, sorted and distinct.
func listWithOwner(memberIDs []uuid.UUID, ownerID uuid.UUID) []uuid.UUID {
	ids := append(slices.Clone(memberIDs), ownerID)
	slices.SortFunc(ids, func(a, b uuid.UUID) int { return slices.Compare(a[:], b[:]) })
	return slices.Compact(ids)
}

// setPosition clears the customer's position when position is nil.
func setPosition(ctx context.Context, tx *postgres.Tx, orgID, customerID uuid.UUID, position *api.CustomerPosition) error {
	params := db.SetCustomerPositionParams{OrgID: orgID, ID: customerID}
	if position != nil {
		params.Lat, params.Lng, params.RadiusM = position.Lat, position.Lng, &position.RadiusM
	}
	if err := tx.SetCustomerPosition(ctx, params); err != nil || position == nil {
		return err
	}
	return tracking.ConvertStopsToVisits(ctx, tx, orgID, customerID, *position)
}

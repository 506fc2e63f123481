package sales

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/expenses"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
)

// ListCustomers is open to every member, for the customers that they see.
func (s *Service) ListCustomers(ctx context.Context, request api.ListCustomersRequestObject) (api.ListCustomersResponseObject, error) {
	customers, err := listCustomers(ctx, s.database.Queries, organisation.GetCaller(ctx), request.Params)
	return api.ListCustomers200JSONResponse(customers), err
}

// SearchCustomers returns the first customers that caller sees whose name matches search.
func SearchCustomers(ctx context.Context, queries *db.Queries, caller organisation.Caller, search string, rowLimit int) ([]api.Customer, error) {
	customers, err := listCustomers(ctx, queries, caller, api.ListCustomersParams{Q: &search, Limit: &rowLimit})
	return customers.Items, err
}

func listCustomers(ctx context.Context, queries *db.Queries, caller organisation.Caller, params api.ListCustomersParams) (api.CustomerPage, error) {
	after, err := page.Parse(params.Cursor, params.Limit, "")
	if err != nil {
		return api.CustomerPage{}, err
	}
	search, isMineOnly := optional.Trim(params.Q), optional.Get(params.MineOnly, false)
	var rows []db.CustomerSummary
	switch {
	case caller.IsAdmin() && !isMineOnly:
		rows, err = queries.ListAllCustomers(ctx, db.ListAllCustomersParams{
			OrgID: caller.OrgID, Search: search, AfterName: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
		})
	case search != "":
		rows, err = queries.SearchTeamCustomers(ctx, db.SearchTeamCustomersParams{
			OrgID: caller.OrgID, MemberID: caller.MemberID, MineOnly: isMineOnly, Search: search,
			AfterName: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
		})
	case isMineOnly || !caller.IsManager():
		rows, err = queries.ListMemberCustomers(ctx, db.ListMemberCustomersParams{
			OrgID: caller.OrgID, MemberID: caller.MemberID, AfterName: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
		})
	default:
		rows, err = queries.ListTeamCustomers(ctx, db.ListTeamCustomersParams{
			OrgID: caller.OrgID, ScopeID: caller.ScopeID(), AfterName: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
		})
	}
	rows, nextCursor := page.Cut(rows, after, func(row db.CustomerSummary) (string, uuid.UUID) { return row.Name, row.ID })
	items := page.Map(rows, func(row db.CustomerSummary) api.Customer { return toCustomer(row, caller) })
	return api.CustomerPage{Items: items, NextCursor: nextCursor}, err
}

// GetCustomer is for its owner, the members it is shared with, their manager chains and admins.
func (s *Service) GetCustomer(ctx context.Context, request api.GetCustomerRequestObject) (api.GetCustomerResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	row, err := loadVisibleCustomer(ctx, s.database.Queries, caller, request.ID)
	if err != nil {
		return nil, err
	}
	customer, err := loadCustomerDetail(ctx, s.database.Queries, caller, row)
	return api.GetCustomer200JSONResponse(customer), err
}

// ListCustomerCosts is for anyone who sees the customer.
func (s *Service) ListCustomerCosts(ctx context.Context, request api.ListCustomerCostsRequestObject) (api.ListCustomerCostsResponseObject, error) {
	caller, queries := organisation.GetCaller(ctx), s.database.Queries
	if _, err := loadVisibleCustomer(ctx, queries, caller, request.ID); err != nil {
		return nil, err
	}
	target := expenses.Target{Key: expenses.CustomerKey, ID: request.ID}
	costs, err := expenses.ListCosts(ctx, queries, caller, target, request.Params.Cursor, request.Params.Limit)
	return api.ListCustomerCosts200JSONResponse(costs), err
}

// LookUpCustomers is the workflow.Lookup of the customers that a member sees, apart from archived ones.
func LookUpCustomers(ctx context.Context, queries *db.Queries, caller organisation.Caller, ids []uuid.UUID) (map[uuid.UUID]string, error) {
	rows, err := queries.ListCustomerNames(ctx, caller.OrgID, ids, caller.ScopeID())
	names := make(map[uuid.UUID]string, len(rows))
	for _, row := range rows {
		names[row.ID] = row.Name
	}
	return names, err
}

// loadVisibleCustomer returns a 403 for a customer that caller does not see.
func loadVisibleCustomer(ctx context.Context, queries *db.Queries, caller organisation.Caller, customerID uuid.UUID) (db.GetCustomerRow, error) {
	row, err := queries.GetCustomer(ctx, caller.ScopeID(), caller.OrgID, customerID)
	if err == nil && !row.IsVisible {
		return db.GetCustomerRow{}, apperror.ErrForbidden
	}
	return row, err
}

func loadCustomerDetail(ctx context.Context, queries *db.Queries, caller organisation.Caller, row db.GetCustomerRow) (api.Customer, error) {
	customer := toCustomer(row.CustomerSummary, caller)
	members, err := queries.ListCustomerMembers(ctx, caller.OrgID, customer.ID)
	customer.Contacts = &row.Contacts
	customer.Members = new(page.Map(members, func(member db.ListCustomerMembersRow) api.MemberRef { return api.MemberRef(member) }))
	return customer, err
}

// canManage reports whether caller is the customer's owner, is above the owner, or is an admin.
func canManage(caller organisation.Caller, customer db.CustomerSummary) bool {
	return slices.Contains(customer.ScopeIDs, caller.ScopeID())
}

func toCustomer(row db.CustomerSummary, caller organisation.Caller) api.Customer {
	customer := api.Customer{
		ID: row.ID, Name: row.Name, Address: row.Address, OwnerID: row.OwnerID, OwnerName: row.OwnerName, CanManage: canManage(caller, row),
		IsArchived: row.Archived,
	}
	if row.RadiusM != nil {
		customer.Position = &api.CustomerPosition{Lat: row.Lat, Lng: row.Lng, RadiusM: *row.RadiusM}
	}
	return customer
}

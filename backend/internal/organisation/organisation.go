package organisation

import (
	"context"
	"strings"

	"github.com/bojanz/currency"
	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/postgres"
)

// Create stores an organisation with its presets, and makes the user its admin.
func (s *Service) Create(ctx context.Context, tx *postgres.Tx, input api.OrganisationInput, userID uuid.UUID, adminName string) (db.Member, error) {
	location, err := LoadLocation(input.Timezone)
	if err != nil {
		return db.Member{}, err
	}
	orgID := uuid.New()
	err = tx.CreateOrganisation(ctx, db.CreateOrganisationParams{
		ID: orgID, Name: strings.TrimSpace(input.Name), Timezone: input.Timezone,
		Currency: input.Currency, CurrencyExponent: getCurrencyExponent(input.Currency), CreatedAt: s.now(),
	})
	if err != nil {
		return db.Member{}, err
	}
	admin, err := s.AddMember(ctx, tx, NewMember{OrgID: orgID, UserID: userID, Name: adminName, Role: api.RoleAdmin})
	if err != nil {
		return db.Member{}, err
	}
	caller := Caller{OrgID: orgID, MemberID: admin.ID, Name: admin.Name, Role: admin.Role, Location: location}
	for _, hook := range s.Hooks.OnCreate {
		if err := hook(ctx, tx, caller); err != nil {
			return db.Member{}, err
		}
	}
	return admin, nil
}

// LoadMe returns a member together with their organisation.
func LoadMe(ctx context.Context, queries *db.Queries, orgID, memberID uuid.UUID) (api.Me, error) {
	me, _, err := LoadMeWithShortcuts(ctx, queries, orgID, memberID)
	return me, err
}

// LoadMeWithShortcuts is LoadMe with the keys of the member's Portal shortcuts, which are empty for the defaults.
func LoadMeWithShortcuts(ctx context.Context, queries *db.Queries, orgID, memberID uuid.UUID) (api.Me, []string, error) {
	row, err := queries.GetMe(ctx, orgID, memberID)
	return api.Me{Member: toMember(row.MemberProfile), Organisation: toOrganisation(row.Organisation)}, row.MemberProfile.ShortcutKeys, err
}

// GetMe is open to every member.
func (s *Service) GetMe(ctx context.Context, _ api.GetMeRequestObject) (api.GetMeResponseObject, error) {
	caller := GetCaller(ctx)
	me, err := LoadMe(ctx, s.database.Queries, caller.OrgID, caller.MemberID)
	return api.GetMe200JSONResponse(me), err
}

// UpdateOrganisation is for admins.
func (s *Service) UpdateOrganisation(ctx context.Context, request api.UpdateOrganisationRequestObject) (api.UpdateOrganisationResponseObject, error) {
	caller, err := RequireAdmin(ctx)
	if err != nil {
		return nil, err
	}
	updated, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (db.Organisation, error) {
		return s.patchOrganisation(ctx, tx, caller.OrgID, *request.Body)
	})
	return api.UpdateOrganisation200JSONResponse(toOrganisation(updated)), err
}

func (s *Service) patchOrganisation(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, patch api.OrganisationPatch) (db.Organisation, error) {
	before, err := tx.LockOrganisation(ctx, orgID)
	if err != nil {
		return db.Organisation{}, err
	}
	params := db.UpdateOrganisationParams{
		ID:               orgID,
		Name:             strings.TrimSpace(optional.Get(patch.Name, before.Name)),
		Timezone:         optional.Get(patch.Timezone, before.Timezone),
		Currency:         optional.Get(patch.Currency, before.Currency),
		CurrencyExponent: before.CurrencyExponent,
	}
	if params.Currency != before.Currency {
		params.CurrencyExponent = getCurrencyExponent(params.Currency)
	}
	after, err := tx.UpdateOrganisation(ctx, params)
	if err != nil {
		return db.Organisation{}, err
	}
	for _, hook := range s.Hooks.OnUpdate {
		if err := hook(ctx, tx, before, after); err != nil {
			return db.Organisation{}, err
		}
	}
	return after, nil
}

func getCurrencyExponent(currencyCode string) int {
	digits, _ := currency.GetDigits(currencyCode) // Request validation has checked currencyCode.
	return int(digits)
}

func toOrganisation(row db.Organisation) api.Organisation {
	return api.Organisation{
		ID: row.ID, Name: row.Name, Timezone: row.Timezone,
		Currency: row.Currency, CurrencyExponent: row.CurrencyExponent, CreatedAt: row.CreatedAt,
	}
}

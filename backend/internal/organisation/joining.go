package organisation

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/postgres"
)

// NewMember describes a member to add.
type NewMember struct {
	OrgID     uuid.UUID
	UserID    uuid.UUID
	Name      string
	Role      api.Role
	IsField   bool
	ManagerID *uuid.UUID
}

// AddMember stores an active member. When ManagerID can no longer have reports, the member has no manager.
func (s *Service) AddMember(ctx context.Context, tx *postgres.Tx, input NewMember) (db.Member, error) {
	if _, err := tx.LockOrganisation(ctx, input.OrgID); err != nil {
		return db.Member{}, err
	}
	params := db.CreateMemberParams{
		OrgID: input.OrgID, ID: uuid.New(), UserID: &input.UserID, Name: strings.TrimSpace(input.Name),
		Role: input.Role, IsField: input.IsField, CreatedAt: s.now(),
	}
	params.ScopeIDs = []uuid.UUID{input.OrgID, params.ID}
	if input.ManagerID != nil {
		manager, err := tx.GetMember(ctx, input.OrgID, *input.ManagerID)
		if err != nil {
			return db.Member{}, err
		}
		if CanHaveReports(manager) {
			params.ManagerID, params.ScopeIDs = &manager.ID, append(manager.ScopeIDs, params.ID)
		}
	}
	member, err := tx.CreateMember(ctx, params)
	if err != nil {
		return db.Member{}, err
	}
	return member, s.runAddHooks(ctx, tx, member)
}

// LinkImportedMember gives userID the membership that an import created. It finds no row unless that member is waiting to join.
func (s *Service) LinkImportedMember(ctx context.Context, tx *postgres.Tx, orgID, memberID, userID uuid.UUID) (db.Member, error) {
	if _, err := tx.LockOrganisation(ctx, orgID); err != nil {
		return db.Member{}, err
	}
	member, err := tx.LinkImportedMember(ctx, orgID, memberID, &userID)
	if err != nil {
		return db.Member{}, err
	}
	return member, s.runAddHooks(ctx, tx, member)
}

func (s *Service) runAddHooks(ctx context.Context, tx *postgres.Tx, member db.Member) error {
	for _, hook := range s.Hooks.OnMemberAdd {
		if err := hook(ctx, tx, member); err != nil {
			return err
		}
	}
	return nil
}

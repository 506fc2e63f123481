package auth

import (
	"context"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/postgres"
)

var (
	errEmailTaken    = apperror.NewInvalidField("email", "This email already has an account. Sign in instead.")
	errFormerMember  = apperror.NewInvalidField("email", "You were a member here before. Ask your admin to reactivate you.")
	errInvalidInvite = apperror.NewInvalidField("code", "This code isn’t valid. It may have been used or have expired.")
)

// Register is public.
func (s *Service) Register(ctx context.Context, request api.RegisterRequestObject) (api.RegisterResponseObject, error) {
	input := request.Body
	session, err := s.createAccount(ctx, input.Email, input.Password, func(tx *postgres.Tx, userID uuid.UUID) (db.Member, error) {
		return s.organisations.Create(ctx, tx, input.Organisation, userID, input.Name)
	})
	return api.Register201JSONResponse(session), err
}

// LookUpInvite is public.
func (s *Service) LookUpInvite(ctx context.Context, request api.LookUpInviteRequestObject) (api.LookUpInviteResponseObject, error) {
	row, err := s.database.LookUpInvite(ctx, normaliseCode(request.Body.Code), s.now())
	if err != nil {
		return nil, postgres.ReplaceNoRows(err, errInvalidInvite)
	}
	return api.LookUpInvite200JSONResponse{OrganisationName: row.OrganisationName, Role: row.Role, Name: row.Name, Email: row.InvitedEmail}, nil
}

// AcceptInvite is public.
func (s *Service) AcceptInvite(ctx context.Context, request api.AcceptInviteRequestObject) (api.AcceptInviteResponseObject, error) {
	input := request.Body
	invite, err := s.database.GetUsableInviteByCode(ctx, normaliseCode(input.Code), s.now())
	if err != nil {
		return nil, postgres.ReplaceNoRows(err, errInvalidInvite)
	}
	session, err := s.createAccount(ctx, input.Email, input.Password, func(tx *postgres.Tx, userID uuid.UUID) (db.Member, error) {
		member, err := s.joinOrganisation(ctx, tx, invite, userID, *input)
		if err != nil {
			return db.Member{}, err
		}
		_, err = tx.UseInvite(ctx, invite.OrgID, invite.ID, &member.ID)
		return member, postgres.ReplaceNoRows(err, errInvalidInvite)
	})
	return api.AcceptInvite201JSONResponse(session), err
}

// joinOrganisation links the user to the imported member of a bound invite, who keeps the imported name, or adds a member.
func (s *Service) joinOrganisation(ctx context.Context, tx *postgres.Tx, invite db.Invite, userID uuid.UUID, input api.AcceptInviteInput) (db.Member, error) {
	email := normaliseEmail(input.Email)
	if invite.MemberID != nil {
		if email != *invite.Email {
			return db.Member{}, errOtherEmail
		}
		member, err := s.organisations.LinkImportedMember(ctx, tx, invite.OrgID, *invite.MemberID, userID)
		return member, postgres.ReplaceNoRows(err, errInvalidInvite)
	}
	member, err := s.organisations.AddMember(ctx, tx, organisation.NewMember{
		OrgID: invite.OrgID, UserID: userID, Name: input.Name, Role: invite.Role, IsField: invite.IsField, ManagerID: invite.ManagerID,
	})
	if err != nil {
		return db.Member{}, err
	}
	if err := refuseImportedEmail(ctx, tx, invite.OrgID, email, errJoinerImported); err != nil {
		return db.Member{}, err
	}
	return member, organisation.RequireMemberSeats(ctx, tx, invite.OrgID, s.now())
}

// createAccount stores the user, the membership that addMember creates and a session, or none of them.
// A user whose memberships are all deactivated may start another one with their existing password.
func (s *Service) createAccount(ctx context.Context, email, password string, addMember func(*postgres.Tx, uuid.UUID) (db.Member, error)) (api.AuthSession, error) {
	passwordHash, err := s.hashPassword(password)
	if err != nil {
		return api.AuthSession{}, err
	}
	session, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (api.AuthSession, error) {
		newUserID := uuid.New()
		user, err := tx.GetOrCreateUser(ctx, newUserID, normaliseEmail(email), passwordHash)
		if err != nil {
			return api.AuthSession{}, err
		}
		if user.ID != newUserID && !s.verifyPassword(user.PasswordHash, password) {
			return api.AuthSession{}, errEmailTaken
		}
		member, err := addMember(tx, user.ID)
		if err != nil {
			return api.AuthSession{}, err
		}
		return s.startSession(ctx, tx, member)
	})
	switch {
	case postgres.IsViolation(err, "members_active_user_key"):
		err = errEmailTaken
	case postgres.IsViolation(err, "members_user_key"):
		err = errFormerMember
	}
	return session, err
}

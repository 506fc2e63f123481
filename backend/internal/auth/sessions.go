package auth

import (
	"context"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/postgres"
)

// A session expires after sessionLifetime without use. Use extends it at most once per renewalInterval.
const (
	sessionLifetime = 30 * 24 * time.Hour
	renewalInterval = 24 * time.Hour
)

var (
	errWrongCredentials = apperror.New(http.StatusUnauthorized, "wrong_credentials", "That email and password don’t match.")
	errDeactivated      = apperror.New(http.StatusUnauthorized, "deactivated", "Your account has been deactivated. Ask your admin for help.")
)

// Login is public.
func (s *Service) Login(ctx context.Context, request api.LoginRequestObject) (api.LoginResponseObject, error) {
	user, err := s.database.GetUserByEmail(ctx, normaliseEmail(request.Body.Email))
	if err != nil && !postgres.IsNoRows(err) {
		return nil, err
	}
	if !s.verifyPassword(user.PasswordHash, request.Body.Password) {
		return nil, errWrongCredentials
	}
	session, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (api.AuthSession, error) {
		// A password change that commits during the comparison above must not leave this token valid.
		if _, err := tx.LockUserPassword(ctx, user.ID, user.PasswordHash); err != nil {
			return api.AuthSession{}, postgres.ReplaceNoRows(err, errWrongCredentials)
		}
		member, err := tx.GetActiveMemberByEmail(ctx, user.Email)
		if err != nil {
			return api.AuthSession{}, postgres.ReplaceNoRows(err, errDeactivated)
		}
		return s.startSession(ctx, tx, member)
	})
	return api.Login200JSONResponse(session), err
}

// Logout is open to every member.
func (s *Service) Logout(ctx context.Context, _ api.LogoutRequestObject) (api.LogoutResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	return api.Logout204Response{}, s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		if err := tx.DeleteAuthSession(ctx, caller.OrgID, caller.AuthSessionID); err != nil {
			return err
		}
		return s.hub.Reauthenticate(ctx, tx, caller.OrgID, caller.MemberID)
	})
}

// RevokeDeactivatedMember deletes the sessions and reset code of a deactivated member, and the invites that change outdates.
func (s *Service) RevokeDeactivatedMember(ctx context.Context, tx *postgres.Tx, change organisation.MemberChange) error {
	member := change.After
	if err := s.revokeOutdatedInvites(ctx, tx, change); err != nil {
		return err
	}
	if !change.IsDeactivation() {
		return nil
	}
	return s.revokeCredentials(ctx, tx, member.OrgID, member.ID, uuid.Nil)
}

// revokeCredentials deletes the member's reset code, and every session but keptSessionID.
func (s *Service) revokeCredentials(ctx context.Context, tx *postgres.Tx, orgID, memberID, keptSessionID uuid.UUID) error {
	if err := s.hub.Reauthenticate(ctx, tx, orgID, memberID); err != nil {
		return err
	}
	if err := tx.DeleteResetCode(ctx, orgID, memberID); err != nil {
		return err
	}
	return tx.DeleteOtherAuthSessions(ctx, orgID, memberID, keptSessionID)
}

func (s *Service) startSession(ctx context.Context, tx *postgres.Tx, member db.Member) (api.AuthSession, error) {
	claims := tokenClaims{sessionKey: sessionKey{OrgID: member.OrgID, SessionID: uuid.New()}}
	err := tx.CreateAuthSession(ctx, db.CreateAuthSessionParams{
		OrgID: member.OrgID, ID: claims.SessionID, MemberID: member.ID, ExpiresAt: s.now().Add(sessionLifetime),
	})
	if err != nil {
		return api.AuthSession{}, err
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.options.JWTSecret)
	if err != nil {
		return api.AuthSession{}, err
	}
	me, err := organisation.LoadMe(ctx, tx.Queries, member.OrgID, member.ID)
	return api.AuthSession{Token: token, Member: me.Member, Organisation: me.Organisation}, err
}

func (s *Service) deleteExpiredSessions(ctx context.Context) error {
	return s.database.DeleteExpiredAuthSessions(ctx, s.now())
}

package auth

import (
	"context"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"daymark/backend/internal/api"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/platform/validation"
)

var (
	errWrongCurrentPassword = apperror.NewInvalidField("current_password", "That isn’t your current password.")
	errWrongPassword        = apperror.NewInvalidField("password", "That isn’t your password.")
)

// ChangePassword is open to every member, for their own password.
func (s *Service) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	user, err := s.database.GetUserByMember(ctx, caller.OrgID, caller.MemberID)
	if err != nil {
		return nil, err
	}
	if !s.verifyPassword(user.PasswordHash, request.Body.CurrentPassword) {
		return nil, errWrongCurrentPassword
	}
	passwordHash, err := s.hashPassword(request.Body.NewPassword)
	if err != nil {
		return nil, err
	}
	err = s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		if err := tx.SetPasswordHash(ctx, user.ID, passwordHash); err != nil {
			return err
		}
		return s.revokeCredentials(ctx, tx, caller.OrgID, caller.MemberID, caller.AuthSessionID)
	})
	return api.ChangePassword204Response{}, err
}

// ConfirmPassword returns the caller's user id, or a 422 on password unless it is theirs.
func (s *Service) ConfirmPassword(ctx context.Context, caller organisation.Caller, password string) (uuid.UUID, error) {
	user, err := s.database.GetUserByMember(ctx, caller.OrgID, caller.MemberID)
	if err == nil && !s.verifyPassword(user.PasswordHash, password) {
		err = errWrongPassword
	}
	return user.ID, err
}

func (s *Service) hashPassword(password string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.options.BcryptCost)
	return string(hash), err
}

// verifyPassword takes as long for an unknown user, whose passwordHash is empty, as for a known one.
func (s *Service) verifyPassword(passwordHash, password string) bool {
	if len(password) > validation.MaxPasswordBytes {
		return false // bcrypt would compare only the first 72 bytes.
	}
	if passwordHash == "" {
		_, _ = s.hashPassword(password)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password)) == nil
}

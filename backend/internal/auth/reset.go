package auth

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"daymark/backend/internal/api"
	"daymark/backend/internal/audit"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/jobs"
	"daymark/backend/internal/platform/mail"
	"daymark/backend/internal/platform/postgres"
)

const resetCodeLifetime = time.Hour

var (
	errMailDisabled     = apperror.NewInvalid("email_disabled", "Email isn’t set up here. Ask your admin for a reset code.")
	errInvalidResetCode = apperror.NewInvalidField("code", "This code isn’t valid for that email. It may have expired.")
	errInactiveMember   = apperror.NewConflict("member_inactive", "Reactivate this member first.")
	errNotJoined        = apperror.NewConflict("member_not_joined", "This person hasn’t joined yet. Send them an invite instead.")
)

type resetMailArgs struct {
	OrgID    uuid.UUID `json:"org_id"`
	MemberID uuid.UUID `json:"member_id"`
}

func (resetMailArgs) Kind() string { return "reset_mail" }

// InsertOpts limits a member to one reset mail a minute, whichever addresses the requests come from.
func (resetMailArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: jobs.MailQueue, MaxAttempts: 5, UniqueOpts: river.UniqueOpts{ByArgs: true, ByPeriod: time.Minute}}
}

// RequestPasswordReset is public.
func (s *Service) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	if s.options.SendMail == nil {
		return nil, errMailDisabled
	}
	err := s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		member, err := tx.GetActiveMemberByEmail(ctx, normaliseEmail(request.Body.Email))
		if err != nil {
			return postgres.ReplaceNoRows(err, nil)
		}
		return s.queue.Enqueue(ctx, tx, resetMailArgs{OrgID: member.OrgID, MemberID: member.ID})
	})
	return api.RequestPasswordReset204Response{}, err
}

// CreateResetCode is for admins.
func (s *Service) CreateResetCode(ctx context.Context, request api.CreateResetCodeRequestObject) (api.CreateResetCodeResponseObject, error) {
	caller, err := organisation.RequireAdmin(ctx)
	if err != nil {
		return nil, err
	}
	member, err := s.database.GetMember(ctx, caller.OrgID, request.ID)
	if err != nil {
		return nil, err
	}
	if !member.Active {
		return nil, errInactiveMember
	}
	if member.UserID == nil {
		return nil, errNotJoined
	}
	resetCode, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (api.ResetCode, error) {
		if err := s.recordAccess(ctx, tx, caller, "Issued a password reset code for "+audit.MentionMember(member.ID)); err != nil {
			return api.ResetCode{}, err
		}
		return s.issueResetCode(ctx, tx.Queries, member.OrgID, member.ID)
	})
	return api.CreateResetCode201JSONResponse(resetCode), err
}

// ResetPassword is public.
func (s *Service) ResetPassword(ctx context.Context, request api.ResetPasswordRequestObject) (api.ResetPasswordResponseObject, error) {
	input := request.Body
	passwordHash, err := s.hashPassword(input.Password)
	if err != nil {
		return nil, err
	}
	session, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (api.AuthSession, error) {
		member, err := tx.UseResetCode(ctx, normaliseEmail(input.Email), hashCode(normaliseCode(input.Code)), s.now())
		if err != nil {
			return api.AuthSession{}, postgres.ReplaceNoRows(err, errInvalidResetCode)
		}
		if err := tx.SetPasswordHash(ctx, *member.UserID, passwordHash); err != nil {
			return api.AuthSession{}, err
		}
		if err := s.revokeCredentials(ctx, tx, member.OrgID, member.ID, uuid.Nil); err != nil {
			return api.AuthSession{}, err
		}
		return s.startSession(ctx, tx, member)
	})
	return api.ResetPassword200JSONResponse(session), err
}

func (s *Service) issueResetCode(ctx context.Context, queries *db.Queries, orgID, memberID uuid.UUID) (api.ResetCode, error) {
	resetCode := api.ResetCode{Code: generateCode(), ExpiresAt: s.now().Add(resetCodeLifetime)}
	return resetCode, queries.SetResetCode(ctx, db.SetResetCodeParams{
		OrgID: orgID, MemberID: memberID, CodeHash: hashCode(resetCode.Code), ExpiresAt: resetCode.ExpiresAt,
	})
}

func (s *Service) sendResetMail(ctx context.Context, args resetMailArgs) error {
	member, err := s.database.GetMemberProfile(ctx, args.OrgID, args.MemberID)
	if err != nil || !member.Active {
		return postgres.ReplaceNoRows(err, nil) // The account or the organisation may have been deleted.
	}
	resetCode, err := s.issueResetCode(ctx, s.database.Queries, args.OrgID, args.MemberID)
	if err != nil {
		return err
	}
	return s.options.SendMail(ctx, mail.Message{
		To:      member.Email,
		Subject: "Your Daymark reset code",
		Body: fmt.Sprintf("Enter this code in Daymark to choose a new password:\n\n%s\n\n"+
			"It works once, for an hour. If you didn’t ask for it, you can ignore this email.\n", resetCode.Code),
	})
}

func hashCode(code string) []byte {
	hash := sha256.Sum256([]byte(code))
	return hash[:]
}

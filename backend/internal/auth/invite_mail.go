package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/jobs"
	"daymark/backend/internal/platform/mail"
	"daymark/backend/internal/platform/postgres"
)

const inviteMailBody = `%[1]s has invited you to %[2]s.

Open Daymark, choose “Join with an invite code” and enter:

%[3]s

Or open this link on a phone that has Daymark: daymark://join/%[3]s

%[4]s
`

type inviteMailArgs struct {
	OrgID    uuid.UUID `json:"org_id"`
	InviteID uuid.UUID `json:"invite_id"`
}

func (inviteMailArgs) Kind() string { return "invite_mail" }

func (inviteMailArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{Queue: jobs.MailQueue} }

func (s *Service) enqueueInviteMail(ctx context.Context, tx *postgres.Tx, invites ...db.Invite) error {
	var argsList []river.JobArgs
	for _, invite := range invites {
		if invite.Email != nil && s.options.SendMail != nil {
			argsList = append(argsList, inviteMailArgs{OrgID: invite.OrgID, InviteID: invite.ID})
		}
	}
	return s.queue.EnqueueMany(ctx, tx, argsList)
}

func (s *Service) sendInviteMail(ctx context.Context, args inviteMailArgs) error {
	invite, err := s.database.GetInviteMail(ctx, args.OrgID, args.InviteID)
	if err != nil {
		return postgres.ReplaceNoRows(err, nil) // The invite has been used or revoked.
	}
	conditions := "The code works once, for 7 days."
	if invite.MemberID != nil {
		conditions = fmt.Sprintf("The code works once, for 7 days, and only with %s.", *invite.Email)
	}
	return s.options.SendMail(ctx, mail.Message{
		To:      *invite.Email,
		Subject: fmt.Sprintf("Join %s on Daymark", invite.OrganisationName),
		Body:    fmt.Sprintf(inviteMailBody, invite.CreatorName, invite.OrganisationName, invite.Code, conditions),
	})
}

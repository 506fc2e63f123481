package account

import (
	"context"
	"regexp"
	"strings"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/audit"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/postgres"
)

// DeleteAccount is open to every member but the last admin, for their own account. It covers their former memberships too.
func (s *Service) DeleteAccount(ctx context.Context, request api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	userID, err := s.dependencies.Auth.ConfirmPassword(ctx, caller, request.Body.Password)
	if err != nil {
		return nil, err
	}
	return api.DeleteAccount204Response{}, s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		if err := s.dependencies.Organisations.PatchMember(ctx, tx, caller, caller.MemberID, api.MemberPatch{Active: new(false)}); err != nil {
			return err
		}
		memberships, err := tx.ListUserMemberships(ctx, userID)
		if err != nil {
			return err
		}
		for _, member := range memberships {
			if err := s.eraseMember(ctx, tx, member); err != nil {
				return err
			}
		}
		if err := audit.Record(ctx, tx.Queries, audit.NewEntry(caller, s.now(), api.AuditCategoryAccess, "Deleted their own account")); err != nil {
			return err
		}
		return tx.DeleteUsersWithoutMembership(ctx, []uuid.UUID{userID})
	})
}

func (s *Service) eraseMember(ctx context.Context, tx *postgres.Tx, member db.Member) error {
	// The suffix tells former members apart in a payroll export.
	neutralName := "Former member " + strings.ToUpper(member.ID.String()[:4])
	if err := tx.EraseMemberProfile(ctx, neutralName, member.OrgID, member.ID); err != nil {
		return err
	}
	if err := tx.EraseMemberLocations(ctx, member.OrgID, member.ID); err != nil {
		return err
	}
	if err := s.dependencies.Files.DeletePersonalFiles(ctx, tx, member.OrgID, member.ID); err != nil {
		return err
	}
	if err := tx.RenameMemberInRequests(ctx, member.ID.String(), neutralName, member.OrgID); err != nil {
		return err
	}
	// After a number, a name such as Jan or May is the month of a date.
	namePattern := `(?<![[:alnum:]])(?<![0-9] )` + regexp.QuoteMeta(member.Name) + `(?![[:alnum:]])`
	// With a namesake the text may be about someone else.
	hasNamesake, err := tx.HasNamesake(ctx, member.OrgID, member.ID, namePattern)
	if err != nil || hasNamesake {
		return err
	}
	return tx.RenameMemberInText(ctx, namePattern, neutralName, member.OrgID)
}

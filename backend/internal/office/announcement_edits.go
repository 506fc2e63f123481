package office

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/notifications"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/postgres"
)

var (
	errTwoAudiences      = apperror.NewInvalidField("department_id", "Choose a department or a team, not both.")
	errInvalidDepartment = apperror.NewInvalidField("department_id", "Choose a department that is still in use.")
)

// CreateAnnouncement is for hr and admins, and for a manager who addresses their own team or a part of it.
func (s *Service) CreateAnnouncement(ctx context.Context, request api.CreateAnnouncementRequestObject) (api.CreateAnnouncementResponseObject, error) {
	caller, input, id := organisation.GetCaller(ctx), *request.Body, optional.GetID(request.Body.ID)
	announcement, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (api.Announcement, error) {
		if err := checkAudience(ctx, tx.Queries, caller, input); err != nil {
			return api.Announcement{}, err
		}
		rowCount, err := tx.CreateAnnouncement(ctx, db.CreateAnnouncementParams{
			OrgID: caller.OrgID, ID: id, Title: strings.TrimSpace(input.Title), Body: strings.TrimSpace(input.Body),
			IsPinned: optional.Get(input.IsPinned, false), DepartmentID: input.DepartmentID, ManagerID: input.ManagerID,
			CreatedBy: caller.MemberID, At: s.now(),
		})
		if err != nil {
			return api.Announcement{}, err
		}
		stored, err := loadAnnouncement(ctx, tx.Queries, caller, id)
		switch {
		case err != nil:
			return stored, err
		case stored.Author.ID != caller.MemberID:
			return stored, apperror.ErrIDConflict
		case rowCount == 0:
			return stored, nil
		default:
			return stored, s.notifyAudience(ctx, tx, caller, stored, nil)
		}
	})
	return api.CreateAnnouncement201JSONResponse(announcement), err
}

// UpdateAnnouncement is for its author, hr and admins. Only members who are new to the audience are notified.
func (s *Service) UpdateAnnouncement(ctx context.Context, request api.UpdateAnnouncementRequestObject) (api.UpdateAnnouncementResponseObject, error) {
	caller, input := organisation.GetCaller(ctx), *request.Body
	announcement, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (api.Announcement, error) {
		before, err := lockEditableAnnouncement(ctx, tx, caller, request.ID)
		if err != nil {
			return api.Announcement{}, err
		}
		// An unchanged audience stays valid after its department is archived or its manager leaves.
		if !optional.IsEqual(before.DepartmentID, input.DepartmentID) || !optional.IsEqual(before.ManagerID, input.ManagerID) {
			if err := checkAudience(ctx, tx.Queries, caller, input); err != nil {
				return api.Announcement{}, err
			}
		}
		previousIDs, err := tx.ListAnnouncementAudienceIDs(ctx, caller.OrgID, request.ID)
		if err != nil {
			return api.Announcement{}, err
		}
		err = tx.UpdateAnnouncement(ctx, db.UpdateAnnouncementParams{
			OrgID: caller.OrgID, ID: request.ID, Title: strings.TrimSpace(input.Title), Body: strings.TrimSpace(input.Body),
			IsPinned: optional.Get(input.IsPinned, before.IsPinned), DepartmentID: input.DepartmentID, ManagerID: input.ManagerID,
		})
		if err != nil {
			return api.Announcement{}, err
		}
		stored, err := loadAnnouncement(ctx, tx.Queries, caller, request.ID)
		if err != nil {
			return stored, err
		}
		return stored, s.notifyAudience(ctx, tx, caller, stored, previousIDs)
	})
	return api.UpdateAnnouncement200JSONResponse(announcement), err
}

// DeleteAnnouncement is for its author, hr and admins.
func (s *Service) DeleteAnnouncement(ctx context.Context, request api.DeleteAnnouncementRequestObject) (api.DeleteAnnouncementResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	err := s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		if _, err := lockEditableAnnouncement(ctx, tx, caller, request.ID); err != nil {
			return err
		}
		return tx.DeleteAnnouncement(ctx, caller.OrgID, request.ID)
	})
	return api.DeleteAnnouncement204Response{}, err
}

func lockEditableAnnouncement(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, id uuid.UUID) (db.Announcement, error) {
	row, err := tx.LockAnnouncement(ctx, caller.OrgID, id)
	if err == nil && !canEditAnnouncement(caller, row.CreatedBy) {
		return row, apperror.ErrForbidden
	}
	return row, err
}

// checkAudience returns a 403 when caller may not address the audience of input, and a 422 when it is invalid.
func checkAudience(ctx context.Context, queries *db.Queries, caller organisation.Caller, input api.AnnouncementInput) error {
	switch {
	case !caller.HasPermission(api.PermissionHr) && (!caller.IsManager() || input.ManagerID == nil):
		return apperror.ErrForbidden
	case input.DepartmentID != nil && input.ManagerID != nil:
		return errTwoAudiences
	case input.ManagerID != nil:
		manager, err := organisation.GetManager(ctx, queries, caller.OrgID, *input.ManagerID)
		if err == nil && !slices.Contains(manager.ScopeIDs, caller.ScopeIDWith(api.PermissionHr)) {
			return apperror.ErrForbidden
		}
		return err
	case input.DepartmentID != nil:
		isValid, err := queries.IsAudienceDepartment(ctx, caller.OrgID, *input.DepartmentID)
		if err == nil && !isValid {
			return errInvalidDepartment
		}
		return err
	default:
		return nil
	}
}

func (s *Service) notifyAudience(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, announcement api.Announcement, skippedIDs []uuid.UUID) error {
	memberIDs, err := tx.ListAnnouncementAudienceIDs(ctx, caller.OrgID, announcement.ID)
	if err != nil {
		return err
	}
	isSkipped := map[uuid.UUID]bool{caller.MemberID: true}
	for _, memberID := range skippedIDs {
		isSkipped[memberID] = true
	}
	memberIDs = slices.DeleteFunc(memberIDs, func(memberID uuid.UUID) bool { return isSkipped[memberID] })
	return s.notifier.Notify(ctx, tx, caller.OrgID, memberIDs, notifications.Message{
		Kind: api.NotificationKindAnnouncement, Title: announcement.Title, Body: "Announcement from " + announcement.Author.Name,
		Link: &api.Link{Type: api.LinkTypeAnnouncement, ID: &announcement.ID},
	})
}

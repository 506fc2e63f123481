package office

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
)

type announcementKey struct {
	IsPinned bool      `json:"is_pinned"`
	At       time.Time `json:"at"`
}

var firstAnnouncementKey = announcementKey{IsPinned: true, At: page.MaxTime}

// ListAnnouncements is open to every member, for those that address them or that they may edit.
func (s *Service) ListAnnouncements(ctx context.Context, request api.ListAnnouncementsRequestObject) (api.ListAnnouncementsResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	before, err := page.Parse(request.Params.Cursor, request.Params.Limit, firstAnnouncementKey)
	if err != nil {
		return nil, err
	}
	rows, err := s.database.ListAnnouncements(ctx, db.ListAnnouncementsParams{
		OrgID: caller.OrgID, ViewerID: caller.MemberID, IncludesAll: caller.HasPermission(api.PermissionHr), Search: optional.Trim(request.Params.Q),
		BeforeIsPinned: before.Key.IsPinned, BeforeAt: before.Key.At, BeforeID: before.ID, RowLimit: before.RowLimit(),
	})
	if err != nil {
		return nil, err
	}
	rows, nextCursor := page.Cut(rows, before, func(row db.AnnouncementDetail) (announcementKey, uuid.UUID) {
		return announcementKey{IsPinned: row.IsPinned, At: row.At}, row.ID
	})
	return api.ListAnnouncements200JSONResponse{Items: toAnnouncements(caller, rows), NextCursor: nextCursor}, nil
}

// LoadFirstAnnouncements returns up to limit announcements that address caller or that caller wrote, in list order.
func LoadFirstAnnouncements(ctx context.Context, queries *db.Queries, caller organisation.Caller, limit int) ([]api.Announcement, error) {
	rows, err := queries.ListAnnouncements(ctx, db.ListAnnouncementsParams{
		OrgID: caller.OrgID, ViewerID: caller.MemberID,
		BeforeIsPinned: firstAnnouncementKey.IsPinned, BeforeAt: firstAnnouncementKey.At, RowLimit: limit,
	})
	return toAnnouncements(caller, rows), err
}

// GetAnnouncement is for its audience, its author, hr and admins.
func (s *Service) GetAnnouncement(ctx context.Context, request api.GetAnnouncementRequestObject) (api.GetAnnouncementResponseObject, error) {
	announcement, err := loadAnnouncement(ctx, s.database.Queries, organisation.GetCaller(ctx), request.ID)
	return api.GetAnnouncement200JSONResponse(announcement), err
}

// AcknowledgeAnnouncement is for those who may see it. Only the audience's acknowledgements are counted.
func (s *Service) AcknowledgeAnnouncement(ctx context.Context, request api.AcknowledgeAnnouncementRequestObject) (api.AcknowledgeAnnouncementResponseObject, error) {
	caller, queries := organisation.GetCaller(ctx), s.database.Queries
	if _, err := loadAnnouncement(ctx, queries, caller, request.ID); err != nil {
		return nil, err
	}
	err := queries.AcknowledgeAnnouncement(ctx, db.AcknowledgeAnnouncementParams{OrgID: caller.OrgID, ID: request.ID, MemberID: caller.MemberID, At: s.now()})
	if err != nil {
		return nil, err
	}
	announcement, err := loadAnnouncement(ctx, queries, caller, request.ID)
	return api.AcknowledgeAnnouncement200JSONResponse(announcement), err
}

// ListUnreadMembers is for the announcement's author, hr and admins.
func (s *Service) ListUnreadMembers(ctx context.Context, request api.ListUnreadMembersRequestObject) (api.ListUnreadMembersResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	announcement, err := s.database.GetAnnouncement(ctx, caller.OrgID, request.ID, caller.MemberID)
	if err != nil {
		return nil, err
	}
	if !canEditAnnouncement(caller, announcement.CreatedBy) {
		return nil, apperror.ErrForbidden
	}
	after, err := page.Parse(request.Params.Cursor, request.Params.Limit, "")
	if err != nil {
		return nil, err
	}
	rows, err := s.database.ListUnacknowledgedMembers(ctx, db.ListUnacknowledgedMembersParams{
		OrgID: caller.OrgID, AnnouncementID: request.ID, AfterName: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
	})
	members := page.Map(rows, func(row db.ListUnacknowledgedMembersRow) api.MemberRef { return api.MemberRef(row) })
	members, nextCursor := page.Cut(members, after, func(member api.MemberRef) (string, uuid.UUID) { return member.Name, member.ID })
	return api.ListUnreadMembers200JSONResponse{Items: members, NextCursor: nextCursor}, err
}

func canEditAnnouncement(caller organisation.Caller, authorID uuid.UUID) bool {
	return authorID == caller.MemberID || caller.HasPermission(api.PermissionHr)
}

// loadAnnouncement returns a 403 when caller may not see the announcement.
func loadAnnouncement(ctx context.Context, queries *db.Queries, caller organisation.Caller, id uuid.UUID) (api.Announcement, error) {
	row, err := queries.GetAnnouncement(ctx, caller.OrgID, id, caller.MemberID)
	if err != nil {
		return api.Announcement{}, err
	}
	if !row.IsAddressed && !canEditAnnouncement(caller, row.CreatedBy) {
		return api.Announcement{}, apperror.ErrForbidden
	}
	announcement := toAnnouncement(caller, row)
	if !announcement.CanEdit {
		return announcement, nil
	}
	counts, err := countAudience(ctx, queries, row)
	announcement.AudienceCount, announcement.AcknowledgedCount = &counts.AudienceCount, &counts.AcknowledgedCount
	return announcement, err
}

func countAudience(ctx context.Context, queries *db.Queries, row db.AnnouncementDetail) (db.CountAnnouncementAudienceRow, error) {
	if row.DepartmentID != nil || row.ManagerID != nil {
		return queries.CountAnnouncementAudience(ctx, row.OrgID, row.ID)
	}
	counts, err := queries.CountOrganisationAudience(ctx, row.OrgID, row.ID, row.CreatedBy)
	return db.CountAnnouncementAudienceRow(counts), err
}

func toAnnouncements(caller organisation.Caller, rows []db.AnnouncementDetail) []api.Announcement {
	return page.Map(rows, func(row db.AnnouncementDetail) api.Announcement { return toAnnouncement(caller, row) })
}

// toAnnouncement asks no acknowledgement of a caller outside the audience, such as the author.
func toAnnouncement(caller organisation.Caller, row db.AnnouncementDetail) api.Announcement {
	announcement := api.Announcement{
		ID: row.ID, Title: row.Title, Body: row.Body, At: row.At, IsPinned: row.IsPinned,
		Author: api.MemberRef{ID: row.CreatedBy, Name: row.AuthorName}, DepartmentID: row.DepartmentID, ManagerID: row.ManagerID,
		IsAcknowledged: row.IsAcknowledged || !row.IsAddressed, CanEdit: canEditAnnouncement(caller, row.CreatedBy),
	}
	if row.AudienceName != "" {
		announcement.AudienceName = &row.AudienceName
	}
	return announcement
}

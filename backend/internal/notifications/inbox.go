package notifications

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

// ListNotifications is open to every member, for their own inbox.
func (s *Service) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	after, err := page.Parse(request.Params.Cursor, request.Params.Limit, page.MaxTime)
	if err != nil {
		return nil, err
	}
	rows, err := s.database.ListNotifications(ctx, db.ListNotificationsParams{
		OrgID: caller.OrgID, MemberID: caller.MemberID, AfterAt: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
	})
	rows, nextCursor := page.Cut(rows, after, func(row db.Notification) (time.Time, uuid.UUID) { return row.At, row.ID })
	return api.ListNotifications200JSONResponse{Items: page.Map(rows, toNotification), NextCursor: nextCursor}, err
}

// MarkNotificationsRead is open to every member. It ignores ids that are not in their own inbox.
func (s *Service) MarkNotificationsRead(ctx context.Context, request api.MarkNotificationsReadRequestObject) (api.MarkNotificationsReadResponseObject, error) {
	caller, ids := organisation.GetCaller(ctx), request.Body.Ids
	return api.MarkNotificationsRead204Response{}, s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		changedCount, err := tx.MarkNotificationsRead(ctx, db.MarkNotificationsReadParams{
			OrgID: caller.OrgID, MemberID: caller.MemberID, IsAll: ids == nil, Ids: optional.Get(ids, nil), Link: request.Body.Link,
		})
		if changedCount > 0 {
			s.hub.Publish(tx, caller.OrgID, []uuid.UUID{caller.MemberID}, api.LiveEvent{Topic: api.LiveTopicNotifications})
		}
		return err
	})
}

// GetNotificationSettings is open to every member, for their own settings.
func (s *Service) GetNotificationSettings(ctx context.Context, _ api.GetNotificationSettingsRequestObject) (api.GetNotificationSettingsResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	mutedKinds, err := s.database.GetMutedKinds(ctx, caller.OrgID, caller.MemberID)
	if postgres.IsNoRows(err) {
		mutedKinds, err = []api.NotificationKind{}, nil
	}
	return api.GetNotificationSettings200JSONResponse{MutedKinds: mutedKinds}, err
}

// UpdateNotificationSettings is open to every member, for their own settings.
func (s *Service) UpdateNotificationSettings(ctx context.Context, request api.UpdateNotificationSettingsRequestObject) (api.UpdateNotificationSettingsResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	err := s.database.SetMutedKinds(ctx, caller.OrgID, caller.MemberID, request.Body.MutedKinds)
	return api.UpdateNotificationSettings200JSONResponse(*request.Body), err
}

func toNotification(row db.Notification) api.Notification {
	return api.Notification{ID: row.ID, Kind: row.Kind, Title: row.Title, Body: row.Body, At: row.At, IsRead: row.IsRead, Link: row.Link}
}

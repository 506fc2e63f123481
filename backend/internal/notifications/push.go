package notifications

import (
	"context"
	"encoding/json"
	"errors"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/jobs"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/platform/push"
)

// pushArgs names one push to one device, so a retry repeats nothing on another device.
type pushArgs struct {
	OrgID  uuid.UUID `json:"org_id"`
	PushID uuid.UUID `json:"push_id"`
}

func (pushArgs) Kind() string { return "push" }

// InsertOpts retries for about 35 hours.
func (pushArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: jobs.PushQueue, MaxAttempts: 15}
}

// RegisterDevice is open to every member. The token leaves any sign-in that registered it earlier.
func (s *Service) RegisterDevice(ctx context.Context, request api.RegisterDeviceRequestObject) (api.RegisterDeviceResponseObject, error) {
	caller, input := organisation.GetCaller(ctx), request.Body
	err := s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		if err := tx.LockDeviceToken(ctx, input.Token); err != nil {
			return err
		}
		if err := tx.DeleteDevicesByToken(ctx, input.Token); err != nil {
			return err
		}
		return tx.SetDevice(ctx, db.SetDeviceParams{
			OrgID: caller.OrgID, AuthSessionID: caller.AuthSessionID, Token: input.Token, Platform: input.Platform,
		})
	})
	if postgres.IsViolation(err, "devices_org_id_auth_session_id_fkey") {
		return nil, apperror.ErrUnauthenticated // The session ended during this request.
	}
	return api.RegisterDevice204Response{}, err
}

func (s *Service) enqueuePushes(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, batch messageBatch) error {
	if s.sendPush == nil {
		return nil
	}
	pushIDs, err := tx.CreatePendingPushes(ctx, db.CreatePendingPushesParams{
		OrgID: orgID, Now: s.now(),
		MemberIDs: batch.memberIDs, Kinds: batch.kinds, Titles: batch.titles, Bodies: batch.bodies, Links: batch.links,
	})
	if err != nil {
		return err
	}
	return s.queue.EnqueueMany(ctx, tx, page.Map(pushIDs, func(pushID uuid.UUID) river.JobArgs {
		return pushArgs{OrgID: orgID, PushID: pushID}
	}))
}

func (s *Service) deliverPush(ctx context.Context, args pushArgs) error {
	pending, err := s.database.GetPendingPush(ctx, args.OrgID, args.PushID)
	if err == nil {
		err = s.sendToDevice(ctx, args.PushID, pending)
	}
	// There is no row when the push was delivered before, or when its device has signed out.
	if err != nil && !postgres.IsNoRows(err) {
		return err
	}
	return s.database.DeletePendingPush(ctx, args.OrgID, args.PushID)
}

func (s *Service) sendToDevice(ctx context.Context, pushID uuid.UUID, pending db.GetPendingPushRow) error {
	message := push.Message{ID: pushID, Token: pending.Token, Platform: pending.Platform, Title: pending.Title, Body: pending.Body}
	if err := json.Unmarshal(pending.Link, &message.Link); err != nil {
		return err
	}
	err := s.sendPush(ctx, message)
	if errors.Is(err, push.ErrUnregistered) {
		return s.database.DeleteDevicesByToken(ctx, pending.Token)
	}
	return err
}

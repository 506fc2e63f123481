package chat

import (
	"context"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/postgres"
)

// MuteThread is for the thread's members.
func (s *Service) MuteThread(ctx context.Context, request api.MuteThreadRequestObject) (api.MuteThreadResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	err := s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		s.publishChange(tx, caller.OrgID, request.ID, []uuid.UUID{caller.MemberID})
		_, err := tx.MuteThread(ctx, db.MuteThreadParams{
			OrgID: caller.OrgID, ThreadID: request.ID, MemberID: caller.MemberID, IsMuted: *request.Body.IsMuted,
		})
		return err
	})
	return api.MuteThread204Response{}, err
}

// MarkThreadRead is for the thread's members. It publishes only a change, so a client may answer each event with it.
func (s *Service) MarkThreadRead(ctx context.Context, request api.MarkThreadReadRequestObject) (api.MarkThreadReadResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	err := s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		thread, err := tx.GetThreadSummary(ctx, caller.OrgID, caller.MemberID, request.ID)
		if err != nil {
			return err
		}
		rowCount, err := tx.MarkThreadRead(ctx, db.MarkThreadReadParams{
			OrgID: caller.OrgID, ThreadID: thread.ID, MemberID: caller.MemberID, Sequence: request.Body.Sequence,
		})
		if rowCount > 0 {
			s.publishChange(tx, caller.OrgID, thread.ID, listReadEventRecipients(caller, thread))
		}
		return err
	})
	return api.MarkThreadRead204Response{}, err
}

// maxLiveReadGroupSize bounds the events of one message: in a group of n, its reads would cause n² refetches.
const maxLiveReadGroupSize = 20

func listReadEventRecipients(reader organisation.Caller, thread db.ThreadSummary) []uuid.UUID {
	if len(thread.MemberIDs) > maxLiveReadGroupSize {
		return []uuid.UUID{reader.MemberID}
	}
	return thread.MemberIDs
}

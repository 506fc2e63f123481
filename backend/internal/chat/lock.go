package chat

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

var errDirectThread = apperror.NewConflict("direct_thread", "This is only possible in a group.")

// lockedThread is a thread and its members. They cannot change until the transaction ends.
type lockedThread struct {
	db.Thread
	members []db.ListThreadMembersRow
}

// lockThread reads the members in a statement after the lock, so it sees a removal that it waited for.
func lockThread(ctx context.Context, tx *postgres.Tx, orgID, threadID uuid.UUID) (lockedThread, error) {
	thread, err := tx.LockThread(ctx, orgID, threadID)
	if err != nil {
		return lockedThread{}, err
	}
	members, err := tx.ListThreadMembers(ctx, orgID, threadID)
	return lockedThread{Thread: thread, members: members}, err
}

// lockJoinedThread returns a 404 unless caller is a member.
func lockJoinedThread(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, threadID uuid.UUID) (lockedThread, error) {
	thread, err := lockThread(ctx, tx, caller.OrgID, threadID)
	if err == nil && !thread.hasMember(caller.MemberID) {
		err = apperror.ErrNotFound
	}
	return thread, err
}

// lockJoinedGroup is lockJoinedThread with a 409 for a direct thread.
func lockJoinedGroup(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, threadID uuid.UUID) (lockedThread, error) {
	thread, err := lockJoinedThread(ctx, tx, caller, threadID)
	if err == nil && thread.DirectKey != nil {
		err = errDirectThread
	}
	return thread, err
}

func (t lockedThread) hasMember(memberID uuid.UUID) bool {
	return slices.ContainsFunc(t.members, func(member db.ListThreadMembersRow) bool { return member.ID == memberID })
}

func (t lockedThread) listMemberIDs() []uuid.UUID {
	return page.Map(t.members, func(member db.ListThreadMembersRow) uuid.UUID { return member.ID })
}

// IsThreadMember reports whether caller may open the thread.
func IsThreadMember(ctx context.Context, queries *db.Queries, caller organisation.Caller, threadID uuid.UUID) (bool, error) {
	joinedIDs, err := FilterJoinedThreads(ctx, queries, caller, []uuid.UUID{threadID})
	return len(joinedIDs) > 0, err
}

// FilterJoinedThreads returns those of threadIDs that caller may open. It runs no query when threadIDs is empty.
func FilterJoinedThreads(ctx context.Context, queries *db.Queries, caller organisation.Caller, threadIDs []uuid.UUID) ([]uuid.UUID, error) {
	if len(threadIDs) == 0 {
		return nil, nil
	}
	return queries.ListJoinedThreadIDs(ctx, caller.OrgID, caller.MemberID, threadIDs)
}

func requireThreadMember(ctx context.Context, queries *db.Queries, caller organisation.Caller, threadID uuid.UUID) error {
	isMember, err := IsThreadMember(ctx, queries, caller, threadID)
	if err == nil && !isMember {
		return apperror.ErrNotFound
	}
	return err
}

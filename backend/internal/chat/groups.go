package chat

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/idlist"
	"daymark/backend/internal/platform/postgres"
)

// maxGroupSize is the creator and the 500 members that one request may name.
const maxGroupSize = 501

var errGroupFull = apperror.NewInvalidField("member_ids", fmt.Sprintf("A group can have up to %d members.", maxGroupSize))

// RenameThread is for the members of a group.
func (s *Service) RenameThread(ctx context.Context, request api.RenameThreadRequestObject) (api.RenameThreadResponseObject, error) {
	thread, err := s.changeGroup(ctx, request.ID, func(tx *postgres.Tx, group lockedThread) error {
		s.publishChange(tx, group.OrgID, group.ID, group.listMemberIDs())
		return tx.RenameThread(ctx, group.OrgID, group.ID, new(strings.TrimSpace(request.Body.Title)))
	})
	return api.RenameThread200JSONResponse(thread), err
}

// AddThreadMembers is for the members of a group.
func (s *Service) AddThreadMembers(ctx context.Context, request api.AddThreadMembersRequestObject) (api.AddThreadMembersResponseObject, error) {
	thread, err := s.changeGroup(ctx, request.ID, func(tx *postgres.Tx, group lockedThread) error {
		return s.addMembers(ctx, tx, group, request.Body.MemberIds)
	})
	return api.AddThreadMembers200JSONResponse(thread), err
}

// RemoveThreadMember lets a member leave a group, and its owner remove others.
func (s *Service) RemoveThreadMember(ctx context.Context, request api.RemoveThreadMemberRequestObject) (api.RemoveThreadMemberResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	err := s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		group, err := lockJoinedGroup(ctx, tx, caller, request.ID)
		if err != nil {
			return err
		}
		if request.MemberID != caller.MemberID && group.OwnerID != caller.MemberID {
			return apperror.ErrForbidden
		}
		if !group.hasMember(request.MemberID) {
			return apperror.ErrNotFound
		}
		return s.removeMembers(ctx, tx, group, []uuid.UUID{request.MemberID})
	})
	return api.RemoveThreadMember204Response{}, err
}

// SyncGroupMembers follows a change to the members of the record that a group belongs to.
// It adds addedIDs only when caller is in the group, so that managing the record does not open its thread.
func (s *Service) SyncGroupMembers(ctx context.Context, tx *postgres.Tx, caller organisation.Caller, threadID uuid.UUID, addedIDs, removedIDs []uuid.UUID) error {
	group, err := lockThread(ctx, tx, caller.OrgID, threadID)
	if err != nil {
		return err
	}
	if len(addedIDs) > 0 && group.hasMember(caller.MemberID) {
		if err := s.addMembers(ctx, tx, group, addedIDs); err != nil {
			return err
		}
		if group.members, err = tx.ListThreadMembers(ctx, caller.OrgID, threadID); err != nil {
			return err
		}
	}
	if len(removedIDs) == 0 {
		return nil
	}
	return s.removeMembers(ctx, tx, group, removedIDs)
}

// HandOverGroups gives each group of a deactivated member to another of its members.
func (s *Service) HandOverGroups(ctx context.Context, tx *postgres.Tx, change organisation.MemberChange) error {
	if !change.IsDeactivation() {
		return nil
	}
	threadIDs, err := tx.ListOwnedGroupIDs(ctx, change.After.OrgID, change.After.ID)
	if err != nil {
		return err
	}
	for _, threadID := range threadIDs {
		group, err := lockThread(ctx, tx, change.After.OrgID, threadID)
		if err != nil {
			return err
		}
		s.publishChange(tx, group.OrgID, group.ID, group.listMemberIDs())
		if err := replaceOwner(ctx, tx, group, nil); err != nil {
			return err
		}
	}
	return nil
}

// changeGroup runs change on a locked group of the caller, and returns its new state.
func (s *Service) changeGroup(ctx context.Context, threadID uuid.UUID, change func(*postgres.Tx, lockedThread) error) (api.Thread, error) {
	caller := organisation.GetCaller(ctx)
	return postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (api.Thread, error) {
		group, err := lockJoinedGroup(ctx, tx, caller, threadID)
		if err != nil {
			return api.Thread{}, err
		}
		if err := change(tx, group); err != nil {
			return api.Thread{}, err
		}
		return s.loadThread(ctx, tx.Queries, caller, threadID)
	})
}

func (s *Service) addMembers(ctx context.Context, tx *postgres.Tx, thread lockedThread, memberIDs []uuid.UUID) error {
	addedIDs := idlist.Subtract(memberIDs, thread.listMemberIDs()...)
	if len(thread.members)+len(addedIDs) > maxGroupSize {
		return errGroupFull
	}
	if err := organisation.RequireActiveMembers(ctx, tx.Queries, thread.OrgID, "member_ids", addedIDs...); err != nil {
		return err
	}
	s.publishChange(tx, thread.OrgID, thread.ID, append(thread.listMemberIDs(), addedIDs...))
	return tx.AddThreadMembers(ctx, addedIDs, thread.OrgID, thread.ID)
}

func (s *Service) removeMembers(ctx context.Context, tx *postgres.Tx, group lockedThread, removedIDs []uuid.UUID) error {
	s.publishChange(tx, group.OrgID, group.ID, group.listMemberIDs())
	if slices.Contains(removedIDs, group.OwnerID) {
		if err := replaceOwner(ctx, tx, group, removedIDs); err != nil {
			return err
		}
	}
	return tx.RemoveThreadMembers(ctx, group.OrgID, group.ID, removedIDs)
}

// replaceOwner chooses the first active member by name who is not among removedIDs. Without one it changes nothing.
func replaceOwner(ctx context.Context, tx *postgres.Tx, group lockedThread, removedIDs []uuid.UUID) error {
	for _, member := range group.members {
		if member.Active && !slices.Contains(removedIDs, member.ID) {
			return tx.SetThreadOwner(ctx, group.OrgID, group.ID, member.ID)
		}
	}
	return nil
}

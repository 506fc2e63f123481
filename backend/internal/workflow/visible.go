package workflow

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

// LoadRequestCards returns the chat cards of those requestIDs that caller may see.
func (s *Service) LoadRequestCards(ctx context.Context, queries *db.Queries, caller organisation.Caller, requestIDs []uuid.UUID) (map[uuid.UUID]api.Card, error) {
	requests, err := s.listVisibleRequests(ctx, queries, caller, requestIDs)
	cards := make(map[uuid.UUID]api.Card, len(requests))
	for _, request := range requests {
		card := api.Card{Title: &request.Title, Subtitle: &request.MemberName, RequestState: &request.State}
		if request.TemplateName != request.Title {
			card.Subtitle = new(request.TemplateName + " · " + request.MemberName)
		}
		if request.TotalMinor != 0 {
			card.AmountMinor = &request.TotalMinor
		}
		cards[request.ID] = card
	}
	return cards, err
}

// SearchRequests returns the latest requests that caller may see and whose title or form name matches term.
func (s *Service) SearchRequests(ctx context.Context, queries *db.Queries, caller organisation.Caller, term string, limit int) ([]api.Request, error) {
	requestIDs, err := s.searchRequestIDs(ctx, queries, caller, term, limit)
	if err != nil || len(requestIDs) == 0 {
		return []api.Request{}, err
	}
	requests, err := s.listVisibleRequests(ctx, queries, caller, requestIDs)
	return requests[:min(limit, len(requests))], err
}

// searchRequestIDs returns ids that include the latest limit matches that caller may see.
func (s *Service) searchRequestIDs(ctx context.Context, queries *db.Queries, caller organisation.Caller, term string, limit int) ([]uuid.UUID, error) {
	viewerKinds := s.listViewerKinds(caller)
	var pendingIDs, kindIDs, teamIDs []uuid.UUID
	steps := []postgres.Step{func(queries *db.Queries) (err error) {
		pendingIDs, err = queries.SearchPendingRequestIDs(ctx, db.SearchPendingRequestIDsParams{
			OrgID: caller.OrgID, MemberID: caller.MemberID, ViewerKinds: viewerKinds, Search: term, RowLimit: limit,
		})
		return err
	}}
	if len(viewerKinds) > 0 {
		steps = append(steps, func(queries *db.Queries) (err error) {
			kindIDs, err = queries.SearchRequestIDsOfKinds(ctx, db.SearchRequestIDsOfKindsParams{
				OrgID: caller.OrgID, MemberID: caller.MemberID, ViewerKinds: viewerKinds, Search: term, RowLimit: limit,
			})
			return err
		})
	}
	// An admin has every kind.
	if !caller.IsAdmin() {
		steps = append(steps, func(queries *db.Queries) (err error) {
			teamIDs, err = queries.SearchTeamRequestIDs(ctx, db.SearchTeamRequestIDsParams{OrgID: caller.OrgID, MemberID: caller.MemberID, Search: term, RowLimit: limit})
			return err
		})
	}
	err := postgres.RunPipelined(ctx, queries, steps...)
	return slices.Concat(pendingIDs, kindIDs, teamIDs), err
}

// listVisibleRequests returns those of requestIDs that caller may see, latest first.
func (s *Service) listVisibleRequests(ctx context.Context, queries *db.Queries, caller organisation.Caller, requestIDs []uuid.UUID) ([]api.Request, error) {
	rows, err := queries.ListVisibleRequests(ctx, db.ListVisibleRequestsParams{
		OrgID: caller.OrgID, MemberID: caller.MemberID, ScopeID: caller.ScopeID(), ViewerKinds: s.listViewerKinds(caller), RequestIds: requestIDs,
	})
	return page.Map(rows, ToRequest), err
}

func (s *Service) listViewerKinds(caller organisation.Caller) []string {
	kindNames := []string{}
	for name, kind := range s.kinds {
		if caller.HasPermission(kind.ViewerPermission) {
			kindNames = append(kindNames, string(name))
		}
	}
	return kindNames
}

package workflow

import (
	"context"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/page"
)

// LoadRequestCards returns the chat cards of those requestIDs that caller may see.
func (s *Service) LoadRequestCards(ctx context.Context, queries *db.Queries, caller organisation.Caller, requestIDs []uuid.UUID) (map[uuid.UUID]api.Card, error) {
	rows, err := queries.ListVisibleRequests(ctx, db.ListVisibleRequestsParams{
		OrgID: caller.OrgID, MemberID: caller.MemberID, ScopeID: caller.ScopeID(), ViewerKinds: s.listViewerKinds(caller), RequestIds: requestIDs,
	})
	cards := make(map[uuid.UUID]api.Card, len(rows))
	for _, request := range page.Map(rows, ToRequest) {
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

// SearchRequests returns the latest requests that caller may see and whose title or form name contains term.
func (s *Service) SearchRequests(ctx context.Context, queries *db.Queries, caller organisation.Caller, term string, limit int) ([]api.Request, error) {
	rows, err := queries.SearchRequests(ctx, db.SearchRequestsParams{
		OrgID: caller.OrgID, MemberID: caller.MemberID, ScopeID: caller.ScopeID(), ViewerKinds: s.listViewerKinds(caller), Search: term, RowLimit: limit,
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

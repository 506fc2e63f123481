package portal

import (
	"context"
	"strings"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/sales"
)

const maxSearchMatches = 10

// Search is open to every member. Each domain returns only what the caller may open.
func (s *Service) Search(ctx context.Context, request api.SearchRequestObject) (api.SearchResponseObject, error) {
	caller, term := organisation.GetCaller(ctx), strings.TrimSpace(request.Params.Q)
	var results api.SearchResults
	err := postgres.RunPipelined(ctx, s.database.Queries,
		func(queries *db.Queries) (err error) {
			results.Requests, err = s.domains.Workflow.SearchRequests(ctx, queries, caller, term, maxSearchMatches)
			return err
		},
		func(queries *db.Queries) (err error) {
			results.Tasks, err = s.domains.Projects.SearchTasks(ctx, queries, caller, term, maxSearchMatches)
			return err
		},
		func(queries *db.Queries) (err error) {
			results.Customers, err = sales.SearchCustomers(ctx, queries, caller, term, maxSearchMatches)
			return err
		},
		func(queries *db.Queries) (err error) {
			results.Messages, err = s.domains.Chat.SearchMessages(ctx, queries, caller, term, maxSearchMatches)
			return err
		},
	)
	if err != nil {
		return nil, err
	}
	results.Members, err = s.searchMembers(ctx, term)
	return api.Search200JSONResponse(results), err
}

// searchMembers goes through the directory's operation, so both show a caller the same members and fields.
func (s *Service) searchMembers(ctx context.Context, term string) ([]api.Member, error) {
	response, err := s.domains.Organisation.ListMembers(ctx, api.ListMembersRequestObject{
		Params: api.ListMembersParams{Q: &term, Limit: new(maxSearchMatches)},
	})
	if err != nil {
		return nil, err
	}
	return response.(api.ListMembers200JSONResponse).Items, nil
}

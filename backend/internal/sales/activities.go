package sales

import (
	"cmp"
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
)

var errOtherCustomer = apperror.NewInvalidField("opportunity_id", "Choose one of this customer’s opportunities.")

// ListActivities is for anyone who sees the customer. A visit is listed only for those who may see
// its member's route.
func (s *Service) ListActivities(ctx context.Context, request api.ListActivitiesRequestObject) (api.ListActivitiesResponseObject, error) {
	caller, params, queries := organisation.GetCaller(ctx), request.Params, s.database.Queries
	after, err := page.Parse(params.Cursor, params.Limit, page.MaxTime)
	if err != nil {
		return nil, err
	}
	if _, err := loadVisibleCustomer(ctx, queries, caller, request.ID); err != nil {
		return nil, err
	}
	rows, err := queries.ListActivities(ctx, db.ListActivitiesParams{
		OrgID: caller.OrgID, CustomerID: request.ID, AfterAt: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
	})
	if err != nil {
		return nil, err
	}
	visits, err := queries.ListCustomerVisits(ctx, db.ListCustomerVisitsParams{
		OrgID: caller.OrgID, CustomerID: request.ID, ScopeID: caller.ScopeID(), AfterAt: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
	})
	if err != nil {
		return nil, err
	}
	items := append(page.Map(rows, toActivity), page.Map(visits, toVisitActivity)...)
	slices.SortFunc(items, func(a, b api.Activity) int { return cmp.Or(b.At.Compare(a.At), slices.Compare(b.ID[:], a.ID[:])) })
	items, nextCursor := page.Cut(items[:min(len(items), after.RowLimit())], after, getActivityKey)
	return api.ListActivities200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

// ListOpportunityActivities is for anyone who sees the opportunity.
func (s *Service) ListOpportunityActivities(ctx context.Context, request api.ListOpportunityActivitiesRequestObject) (api.ListOpportunityActivitiesResponseObject, error) {
	caller, queries := organisation.GetCaller(ctx), s.database.Queries
	after, err := page.Parse(request.Params.Cursor, request.Params.Limit, page.MaxTime)
	if err != nil {
		return nil, err
	}
	opportunity, err := loadVisibleOpportunity(ctx, queries, caller, request.ID)
	if err != nil {
		return nil, err
	}
	rows, err := queries.ListActivities(ctx, db.ListActivitiesParams{
		OrgID: caller.OrgID, CustomerID: opportunity.CustomerID, OpportunityID: &request.ID, AfterAt: after.Key, AfterID: after.ID, RowLimit: after.RowLimit(),
	})
	if err != nil {
		return nil, err
	}
	items, nextCursor := page.Cut(page.Map(rows, toActivity), after, getActivityKey)
	return api.ListOpportunityActivities200JSONResponse{Items: items, NextCursor: nextCursor}, nil
}

func getActivityKey(activity api.Activity) (time.Time, uuid.UUID) {
	return activity.At, activity.ID
}

// CreateActivity is for anyone who sees the customer or, with opportunity_id, that opportunity.
func (s *Service) CreateActivity(ctx context.Context, request api.CreateActivityRequestObject) (api.CreateActivityResponseObject, error) {
	caller, input := organisation.GetCaller(ctx), request.Body
	activity, err := postgres.QueryInTx(ctx, s.database, func(tx *postgres.Tx) (api.Activity, error) {
		subject, err := loadActivitySubject(ctx, tx.Queries, caller, request.ID, input.OpportunityID)
		if err != nil {
			return api.Activity{}, err
		}
		if subject.isArchived {
			return api.Activity{}, errCustomerArchived
		}
		stored, err := tx.CreateActivity(ctx, db.CreateActivityParams{
			OrgID: caller.OrgID, ID: optional.GetID(input.ID), CustomerID: request.ID, OpportunityID: input.OpportunityID,
			MemberID: caller.MemberID, Type: input.Type, Body: strings.TrimSpace(input.Body), At: s.now(),
		})
		if err != nil {
			return api.Activity{}, postgres.ReplaceNoRows(err, apperror.ErrIDConflict)
		}
		row := db.ListActivitiesRow{Activity: stored, MemberName: caller.Name, OpportunityTitle: subject.opportunityTitle}
		return toActivity(row), s.publishChange(ctx, tx, caller.OrgID, request.ID)
	})
	return api.CreateActivity201JSONResponse(activity), err
}

// SetVisitNote is for the member who made the visit. An empty note clears it.
func (s *Service) SetVisitNote(ctx context.Context, request api.SetVisitNoteRequestObject) (api.SetVisitNoteResponseObject, error) {
	caller := organisation.GetCaller(ctx)
	err := s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		viewerIDs, err := tx.SetVisitNote(ctx, db.SetVisitNoteParams{
			OrgID: caller.OrgID, MemberID: caller.MemberID, ID: request.ID, Note: strings.TrimSpace(request.Body.Note),
		})
		s.hub.Publish(tx, caller.OrgID, viewerIDs, api.LiveEvent{Topic: api.LiveTopicSales})
		return err
	})
	return api.SetVisitNote204Response{}, err
}

// activitySubject is a customer, or one of its opportunities.
type activitySubject struct {
	isArchived       bool
	opportunityTitle *string
}

// loadActivitySubject refuses a caller who does not see the subject. opportunityID may be nil.
func loadActivitySubject(ctx context.Context, queries *db.Queries, caller organisation.Caller, customerID uuid.UUID, opportunityID *uuid.UUID) (activitySubject, error) {
	if opportunityID == nil {
		customer, err := loadVisibleCustomer(ctx, queries, caller, customerID)
		return activitySubject{isArchived: customer.CustomerSummary.Archived}, err
	}
	opportunity, err := loadVisibleOpportunity(ctx, queries, caller, *opportunityID)
	if err == nil && opportunity.CustomerID != customerID {
		err = errOtherCustomer
	}
	return activitySubject{isArchived: opportunity.Archived, opportunityTitle: &opportunity.Title}, err
}

func toActivity(row db.ListActivitiesRow) api.Activity {
	stored := row.Activity
	return api.Activity{
		ID: stored.ID, Type: stored.Type, Member: api.MemberRef{ID: stored.MemberID, Name: row.MemberName}, Body: stored.Body, At: stored.At,
		OpportunityID: stored.OpportunityID, OpportunityTitle: row.OpportunityTitle, Stage: (*api.OpportunityStage)(stored.Stage),
	}
}

func toVisitActivity(row db.ListCustomerVisitsRow) api.Activity {
	return api.Activity{
		ID: row.ID, Type: api.ActivityTypeVisit, Member: api.MemberRef{ID: row.MemberID, Name: row.MemberName}, Body: optional.Get(row.Note, ""),
		At: row.ArrivedAt, DurationS: new(int(row.DepartedAt.Sub(row.ArrivedAt).Seconds())), WorkDate: &api.Date{Time: row.WorkDate},
	}
}

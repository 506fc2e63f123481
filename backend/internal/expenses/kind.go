package expenses

import (
	"context"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/tracking"
	"daymark/backend/internal/workflow"
)

const titleKey = "title"

// NewClaimKind returns the request kind `expense`, whose detail has the claimed route from routes.
func (s *Service) NewClaimKind(routes *tracking.Service) workflow.Kind {
	return workflow.Kind{
		Name:             api.RequestKindExpense,
		Presets:          []workflow.Preset{{Name: "Expense claim"}},
		BuiltInKeys:      []string{titleKey, string(ProjectKey), string(CustomerKey)},
		ViewerPermission: api.PermissionFinance,
		Evaluate:         s.evaluateClaim,
		OnRelease: func(ctx context.Context, tx *postgres.Tx, _ organisation.Caller, claim workflow.Request) error {
			return tx.ReleaseMileageLines(ctx, claim.OrgID, claim.ID)
		},
		OnApprove: func(ctx context.Context, tx *postgres.Tx, _ organisation.Caller, claim workflow.Request) error {
			if err := tx.CreateTargetCosts(ctx, claim.OrgID, claim.ID); err != nil {
				return err
			}
			return s.publishToFinance(ctx, tx, claim.OrgID)
		},
		AddDetail: func(ctx context.Context, queries *db.Queries, caller organisation.Caller, claim workflow.Request, detail *api.RequestDetail) error {
			if err := addClaimDetail(ctx, queries, caller, claim, detail); err != nil {
				return err
			}
			// The route is last, so that a failed read records no view.
			return addClaimedRoute(ctx, routes, caller, claim, detail)
		},
	}
}

func (s *Service) evaluateClaim(ctx context.Context, queries *db.Queries, content workflow.Content) (workflow.Evaluation, error) {
	submitter := content.Submitter
	categories, err := queries.ListActiveExpenseCategories(ctx, submitter.OrgID)
	if err != nil {
		return workflow.Evaluation{}, err
	}
	org, err := queries.GetOrganisation(ctx, submitter.OrgID)
	if err != nil {
		return workflow.Evaluation{}, err
	}
	mileage, err := loadMileageRules(ctx, queries, content)
	if err != nil {
		return workflow.Evaluation{}, err
	}
	targets, err := s.checkTargets(ctx, queries, content)
	if err != nil {
		return workflow.Evaluation{}, err
	}
	rules := claimRules{
		categories: categories, currencyCode: org.Currency, mileage: mileage, latestDate: calendar.AddDays(calendar.GetDate(s.now(), submitter.Location), 1),
	}
	items := rules.checkItems(content.Items, content.Data.Errors)
	storeItems := func(ctx context.Context, tx *postgres.Tx, _ organisation.Caller, claim workflow.Request) error {
		if err := replaceItems(ctx, tx, claim, items); err != nil {
			return err
		}
		if err := createMileageLines(ctx, tx, claim, items); err != nil {
			return err
		}
		return replaceTargets(ctx, tx, claim, targets)
	}
	return workflow.Evaluation{
		Title:         optional.Get(content.Data.GetText(titleKey, workflow.MaxNameLength), ""),
		TotalMinor:    new(sumItems(items)),
		FileIDsByPath: listReceipts(items),
		OnSaveDraft:   storeItems,
		OnSubmit:      storeItems,
		AddPreview: func(ctx context.Context, queries *db.Queries, preview *api.RequestPreview) (err error) {
			preview.DuplicateItemIndexes, err = findDuplicateIndexes(ctx, queries, submitter.OrgID, submitter.MemberID, content.RequestID, items)
			return err
		},
	}, nil
}

func listReceipts(items []api.ExpenseItem) map[string]uuid.UUID {
	fileIDsByPath := map[string]uuid.UUID{}
	for index, item := range items {
		if item.ReceiptFileID != nil {
			fileIDsByPath[formatItemPath(index, "receipt_file_id")] = *item.ReceiptFileID
		}
	}
	return fileIDsByPath
}

func addClaimDetail(ctx context.Context, queries *db.Queries, caller organisation.Caller, claim workflow.Request, detail *api.RequestDetail) error {
	rows, err := queries.ListExpenseItems(ctx, claim.OrgID, claim.ID)
	if err != nil {
		return err
	}
	detail.Items = page.Map(rows, toItem)
	if err := addMileageDetail(ctx, queries, claim, detail.Items); err != nil {
		return err
	}
	if err := addTargetLabels(ctx, queries, claim, detail.Labels); err != nil {
		return err
	}
	duplicateIndexes, err := findDuplicateIndexes(ctx, queries, claim.OrgID, claim.MemberID, claim.ID, detail.Items)
	for _, index := range duplicateIndexes {
		detail.Items[index].IsDuplicate = true
	}
	if err != nil || claim.State != api.RequestStateApproved {
		return err
	}
	payment, err := queries.GetClaimPayment(ctx, claim.OrgID, claim.ID)
	if err == nil {
		detail.Payment = &api.Payment{PaidOn: api.Date{Time: *payment.PaidOn}, Reference: payment.Reference, PaidByName: payment.PaidByName}
	} else if caller.HasPermission(api.PermissionFinance) {
		detail.AllowedOperations = append(detail.AllowedOperations, api.RequestOperationPay)
	}
	return postgres.ReplaceNoRows(err, nil)
}

// publishToFinance keeps the To pay list current for those who can open it, and tells otherMemberIDs too.
func (s *Service) publishToFinance(ctx context.Context, tx *postgres.Tx, orgID uuid.UUID, otherMemberIDs ...uuid.UUID) error {
	memberIDs, err := tx.ListFinanceMemberIDs(ctx, orgID)
	s.hub.Publish(tx, orgID, append(memberIDs, otherMemberIDs...), api.LiveEvent{Topic: api.LiveTopicRequests})
	return err
}

package leave

import (
	"context"
	"slices"

	"daymark/backend/internal/api"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/postgres"
)

// GetWorkingDays is open to every member.
func (s *Service) GetWorkingDays(ctx context.Context, _ api.GetWorkingDaysRequestObject) (api.GetWorkingDaysResponseObject, error) {
	weekdays, err := s.database.GetWorkingWeekdays(ctx, organisation.GetCaller(ctx).OrgID)
	return api.GetWorkingDays200JSONResponse{Weekdays: weekdays}, err
}

// UpdateWorkingDays is for hr and admins.
func (s *Service) UpdateWorkingDays(ctx context.Context, request api.UpdateWorkingDaysRequestObject) (api.UpdateWorkingDaysResponseObject, error) {
	caller, err := organisation.RequirePermission(ctx, api.PermissionHr)
	if err != nil {
		return nil, err
	}
	weekdays := slices.Sorted(slices.Values(request.Body.Weekdays))
	err = s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		if _, err := tx.LockOrganisation(ctx, caller.OrgID); err != nil {
			return err
		}
		previousWeekdays, err := tx.GetWorkingWeekdays(ctx, caller.OrgID)
		if err != nil {
			return err
		}
		if err := tx.SetWorkingWeekdays(ctx, caller.OrgID, weekdays); err != nil {
			return err
		}
		return s.auditWorkingDays(ctx, tx, caller, previousWeekdays, weekdays)
	})
	return api.UpdateWorkingDays200JSONResponse{Weekdays: weekdays}, err
}

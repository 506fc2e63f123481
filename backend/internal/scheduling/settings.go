package scheduling

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/audit"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/postgres"
)

const presetMinRestHours = 11

// GetScheduleSettings is open to every member.
func (s *Service) GetScheduleSettings(ctx context.Context, _ api.GetScheduleSettingsRequestObject) (api.GetScheduleSettingsResponseObject, error) {
	hours, err := s.database.GetMinRestHours(ctx, organisation.GetCaller(ctx).OrgID)
	return api.GetScheduleSettings200JSONResponse{MinRestHours: &hours}, err
}

// UpdateScheduleSettings is for admins. Stored shifts stay as they are.
func (s *Service) UpdateScheduleSettings(ctx context.Context, request api.UpdateScheduleSettingsRequestObject) (api.UpdateScheduleSettingsResponseObject, error) {
	caller, err := organisation.RequireAdmin(ctx)
	if err != nil {
		return nil, err
	}
	hours := *request.Body.MinRestHours
	err = s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		if _, err := tx.LockSchedule(ctx, caller.OrgID); err != nil {
			return err
		}
		previousHours, err := tx.GetMinRestHours(ctx, caller.OrgID)
		if err != nil {
			return err
		}
		if err := tx.SaveScheduleSettings(ctx, caller.OrgID, hours); err != nil {
			return err
		}
		return audit.RecordSettings(ctx, tx.Queries,
			audit.NewEntry(caller, s.now(), api.AuditCategoryRules, "Changed the schedule settings"),
			audit.NewSetting("minimum rest", previousHours, hours, func(hours int) string { return fmt.Sprintf("%d h", hours) }),
		)
	})
	return api.UpdateScheduleSettings200JSONResponse(*request.Body), err
}

func loadMinRest(ctx context.Context, queries *db.Queries, orgID uuid.UUID) (time.Duration, error) {
	hours, err := queries.GetMinRestHours(ctx, orgID)
	return time.Duration(hours) * time.Hour, err
}

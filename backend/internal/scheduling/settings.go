package scheduling

import (
	"context"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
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
	err = s.database.SaveScheduleSettings(ctx, caller.OrgID, *request.Body.MinRestHours)
	return api.UpdateScheduleSettings200JSONResponse(*request.Body), err
}

func loadMinRest(ctx context.Context, queries *db.Queries, orgID uuid.UUID) (time.Duration, error) {
	hours, err := queries.GetMinRestHours(ctx, orgID)
	return time.Duration(hours) * time.Hour, err
}

package server

import (
	"context"

	"daymark/backend/internal/api"
)

// systemService implements the operations tagged `system`.
type systemService struct {
	options Options
}

// GetHealth is public.
func (s *systemService) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200Response{}, s.options.Database.Pool.Ping(ctx)
}

// GetServerInfo is public.
func (s *systemService) GetServerInfo(context.Context, api.GetServerInfoRequestObject) (api.GetServerInfoResponseObject, error) {
	return api.GetServerInfo200JSONResponse{EmailEnabled: s.options.SendMail != nil}, nil
}

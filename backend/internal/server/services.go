package server

import (
	"daymark/backend/internal/api"
	"daymark/backend/internal/auth"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/jobs"
)

// The aliases give the embedded fields distinct names.
type (
	authService         = auth.Service
	organisationService = organisation.Service
)

// services implements api.StrictServerInterface, so an operation without an implementation does not compile.
type services struct {
	*systemService
	*authService
	*organisationService
	unwired
}

// unwired goes away once every domain is embedded above.
type unwired struct{ api.StrictServerInterface }

// newServices constructs the domains from the bottom up, and then connects their hooks.
func newServices(options Options, queue *jobs.Queue) *services {
	database, now := options.Database, options.Now
	s := &services{systemService: &systemService{options: options}}
	s.organisationService = organisation.NewService(database, now)
	s.authService = auth.NewService(database, now, queue, s.organisationService, auth.Options{
		JWTSecret: []byte(options.Config.JWTSecret), BcryptCost: options.BcryptCost, SendMail: options.SendMail,
	})

	hooks := &s.organisationService.Hooks
	hooks.OnMemberUpdate = append(hooks.OnMemberUpdate, s.RevokeDeactivatedMember)
	return s
}

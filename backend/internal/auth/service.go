// Package auth owns users, their tokens, password resets and invites.
package auth

import (
	"strings"
	"time"

	lru "github.com/hashicorp/golang-lru/v2"

	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/jobs"
	"daymark/backend/internal/platform/mail"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/platform/realtime"
)

const maxVerifiedTokenCount = 16_384

// Options are the service's settings.
type Options struct {
	JWTSecret  []byte
	BcryptCost int
	// SendMail is nil when the deployment has no mail server.
	SendMail mail.Sender
}

// Service implements the operations tagged `auth`.
type Service struct {
	database       *postgres.Database
	now            func() time.Time
	queue          *jobs.Queue
	hub            *realtime.Hub
	organisations  *organisation.Service
	options        Options
	callers        *postgres.Coalescer[sessionKey, db.ListCallersRow]
	verifiedTokens *lru.Cache[string, sessionKey]
}

// NewService returns the service and registers its jobs.
func NewService(database *postgres.Database, now func() time.Time, queue *jobs.Queue, hub *realtime.Hub, organisations *organisation.Service, options Options) *Service {
	service := &Service{database: database, now: now, queue: queue, hub: hub, organisations: organisations, options: options}
	service.callers = postgres.NewCoalescer(service.loadCallers)
	service.verifiedTokens, _ = lru.New[string, sessionKey](maxVerifiedTokenCount) // Only a size below 1 is an error.
	if options.SendMail != nil {
		jobs.Handle(queue, service.sendInviteMail)
		jobs.Handle(queue, service.sendResetMail)
	}
	queue.Schedule("delete_expired_auth_sessions", "@daily", service.deleteExpiredSessions)
	return service
}

func normaliseEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

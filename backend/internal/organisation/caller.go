package organisation

import (
	"context"
	"fmt"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/apperror"
)

// Caller is the member who made a request. It is read from the database for every request.
type Caller struct {
	OrgID         uuid.UUID
	MemberID      uuid.UUID
	AuthSessionID uuid.UUID
	Name          string
	Role          api.Role
	Permissions   []api.Permission
	IsField       bool
	// Location is the organisation's timezone.
	Location *time.Location
	// IsReadOnly is true after the last paid day of the organisation's subscription.
	IsReadOnly bool
}

type callerKey struct{}

// WithCaller returns a context that carries caller.
func WithCaller(ctx context.Context, caller Caller) context.Context {
	return context.WithValue(ctx, callerKey{}, caller)
}

// GetCaller returns the caller of an authenticated operation. It panics in a public one.
func GetCaller(ctx context.Context) Caller {
	return ctx.Value(callerKey{}).(Caller)
}

// RequireAdmin returns the caller, or a 403 unless they are an admin.
func RequireAdmin(ctx context.Context) (Caller, error) {
	caller := GetCaller(ctx)
	if !caller.IsAdmin() {
		return Caller{}, apperror.ErrForbidden
	}
	return caller, nil
}

// RequireManager returns the caller, or a 403 unless they are a manager or an admin.
func RequireManager(ctx context.Context) (Caller, error) {
	caller := GetCaller(ctx)
	if !caller.IsManager() {
		return Caller{}, apperror.ErrForbidden
	}
	return caller, nil
}

// RequirePermission returns the caller, or a 403 unless they have permission.
func RequirePermission(ctx context.Context, permission api.Permission) (Caller, error) {
	caller := GetCaller(ctx)
	if !caller.HasPermission(permission) {
		return Caller{}, apperror.ErrForbidden
	}
	return caller, nil
}

// HasPermission reports whether the caller was granted permission or is an admin.
func (c Caller) HasPermission(permission api.Permission) bool {
	return c.IsAdmin() || slices.Contains(c.Permissions, permission)
}

// IsAdmin reports whether the caller has the admin role.
func (c Caller) IsAdmin() bool {
	return c.Role == api.RoleAdmin
}

// IsManager reports whether the caller has the manager or the admin role.
func (c Caller) IsManager() bool {
	return c.Role != api.RoleEmployee
}

// ScopeID is contained in members.scope_ids of exactly the members whose records the caller may see:
// themselves and everyone below them, or the whole organisation for an admin.
func (c Caller) ScopeID() uuid.UUID {
	if c.IsAdmin() {
		return c.OrgID
	}
	return c.MemberID
}

// ScopeIDWith is ScopeID for records that permission opens across the organisation. Never use it for location.
func (c Caller) ScopeIDWith(permission api.Permission) uuid.UUID {
	if c.HasPermission(permission) {
		return c.OrgID
	}
	return c.MemberID
}

// RequireInScope returns a 404 when memberID is not in the caller's organisation,
// and a 403 when that member is outside the caller's scope.
func RequireInScope(ctx context.Context, queries *db.Queries, caller Caller, memberID uuid.UUID) error {
	return requireScopeID(ctx, queries, caller, caller.ScopeID(), memberID)
}

// RequireInScopeWith is RequireInScope for records that permission opens across the organisation.
func RequireInScopeWith(ctx context.Context, queries *db.Queries, caller Caller, permission api.Permission, memberID uuid.UUID) error {
	return requireScopeID(ctx, queries, caller, caller.ScopeIDWith(permission), memberID)
}

func requireScopeID(ctx context.Context, queries *db.Queries, caller Caller, scopeID, memberID uuid.UUID) error {
	if memberID == caller.MemberID {
		return nil
	}
	member, err := queries.GetMember(ctx, caller.OrgID, memberID)
	if err != nil {
		return err
	}
	if !slices.Contains(member.ScopeIDs, scopeID) {
		return apperror.ErrForbidden
	}
	return nil
}

var locationsByName sync.Map

// LoadLocation is time.LoadLocation with a cache; that function parses the zone file on every call.
func LoadLocation(timezone string) (*time.Location, error) {
	if cached, ok := locationsByName.Load(timezone); ok {
		return cached.(*time.Location), nil
	}
	location, err := time.LoadLocation(timezone)
	if err != nil {
		return nil, fmt.Errorf("load timezone %q: %w", timezone, err)
	}
	locationsByName.Store(timezone, location)
	return location, nil
}

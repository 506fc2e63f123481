package auth

import (
	"context"
	"slices"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/postgres"
)

var tokenParser = jwt.NewParser(jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}))

// tokenClaims only names a session. Expiry, role and the active flag are read from the database.
type tokenClaims struct {
	jwt.RegisteredClaims
	sessionKey
}

type sessionKey struct {
	OrgID     uuid.UUID `json:"org"`
	SessionID uuid.UUID `json:"sid"`
}

// Authenticate returns the active member that token belongs to, or a 401.
func (s *Service) Authenticate(ctx context.Context, token string) (organisation.Caller, error) {
	key, err := s.verifyToken(token)
	if err != nil {
		return organisation.Caller{}, apperror.ErrUnauthenticated
	}
	now := s.now()
	row, err := s.callers.GetRow(ctx, key)
	if err != nil {
		return organisation.Caller{}, postgres.ReplaceNoRows(err, apperror.ErrUnauthenticated)
	}
	if expiresAt := now.Add(sessionLifetime); expiresAt.Sub(row.ExpiresAt) > renewalInterval {
		if err := s.database.ExtendAuthSession(ctx, key.OrgID, key.SessionID, expiresAt); err != nil {
			return organisation.Caller{}, err
		}
	}
	location, err := organisation.LoadLocation(row.Timezone)
	if err != nil {
		return organisation.Caller{}, err
	}
	return organisation.Caller{
		OrgID: key.OrgID, MemberID: row.MemberID, AuthSessionID: key.SessionID,
		Name: row.Name, Role: row.Role, Permissions: row.Permissions, IsField: row.IsField, Location: location,
		IsReadOnly: organisation.IsExpired(row.PaidThrough, now, location),
	}, nil
}

// verifyToken returns the session that a correctly signed token names. The result for a token never changes, so it is cached.
func (s *Service) verifyToken(token string) (sessionKey, error) {
	if key, isVerified := s.verifiedTokens.Get(token); isVerified {
		return key, nil
	}
	var claims tokenClaims
	getSecret := func(*jwt.Token) (any, error) { return s.options.JWTSecret, nil }
	if _, err := tokenParser.ParseWithClaims(token, &claims, getSecret); err != nil {
		return sessionKey{}, err
	}
	s.verifiedTokens.Add(token, claims.sessionKey)
	return claims.sessionKey, nil
}

// PublishAccessChange makes the open apps of a member refetch everything when what the member may do has changed.
func (s *Service) PublishAccessChange(_ context.Context, tx *postgres.Tx, change organisation.MemberChange) error {
	before, after := change.Before, change.After
	if before.Role != after.Role || before.IsField != after.IsField || !slices.Equal(before.Permissions, after.Permissions) {
		s.hub.Publish(tx, after.OrgID, []uuid.UUID{after.ID}, api.LiveEvent{Topic: api.LiveTopicReady})
	}
	return nil
}

func (s *Service) loadCallers(ctx context.Context, keys []sessionKey) (map[sessionKey]db.ListCallersRow, error) {
	orgIDs, sessionIDs := make([]uuid.UUID, len(keys)), make([]uuid.UUID, len(keys))
	for index, key := range keys {
		orgIDs[index], sessionIDs[index] = key.OrgID, key.SessionID
	}
	rows, err := s.database.ListCallers(ctx, orgIDs, sessionIDs, s.now())
	rowsByKey := make(map[sessionKey]db.ListCallersRow, len(rows))
	for _, row := range rows {
		rowsByKey[sessionKey{OrgID: row.OrgID, SessionID: row.SessionID}] = row
	}
	return rowsByKey, err
}

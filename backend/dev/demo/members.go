package demo

import (
	"cmp"
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
)

// member is a profile with an account. Its client is signed in before the planners run.
type member struct {
	profile
	client
	id      uuid.UUID
	manager *member
}

func (s *seeder) createMembers(ctx context.Context, handler http.Handler) {
	for _, profile := range profiles {
		s.members = append(s.members, &member{
			profile: profile, client: client{ctx: ctx, handler: handler}, manager: s.findMember(profile.managerName),
		})
	}
	s.admin = s.findMember(adminName)
}

// findMember returns nil when no member has that name.
func (s *seeder) findMember(name string) *member {
	for _, member := range s.members {
		if member.name == name {
			return member
		}
	}
	return nil
}

// getScenario returns what member does on date.
func (s *seeder) getScenario(member *member, date time.Time) scenario {
	if date.Equal(s.today) || date.Equal(s.previousToday) {
		return member.scenario
	}
	return scenarioRandom
}

func (s *seeder) registerMembers() error {
	err := s.admin.startSession("/auth/register", object{
		"name":         s.admin.name,
		"organisation": object{"name": "Northwind Facilities", "timezone": timezone, "currency": "GBP"},
	})
	if err != nil {
		return err
	}
	for _, member := range s.members {
		if member == s.admin {
			continue
		}
		var invite api.Invite
		err := s.admin.send(http.MethodPost, "/invites", object{
			"role": cmp.Or(member.role, api.RoleEmployee), "is_field": member.isField, "manager_id": member.manager.id,
		}, &invite)
		if err != nil {
			return err
		}
		if err := member.startSession("/invites/accept", object{"code": invite.Code, "name": member.name}); err != nil {
			return err
		}
	}
	return nil
}

func planPermissions(s *seeder) {
	for _, member := range s.members {
		if member.permission != "" {
			s.addEvent(s.firstDate.Add(-12*time.Hour), s.admin, func() error {
				return s.admin.send(http.MethodPatch, "/members/"+member.id.String(), object{"permissions": []api.Permission{member.permission}}, nil)
			})
		}
	}
}

// signInMembers leaves a member signed out when they were deactivated or changed their password.
func (s *seeder) signInMembers() error {
	for _, member := range s.members {
		if err := member.startSession("/auth/login", object{}); err != nil && !isRefusal(err) {
			return err
		}
	}
	return nil
}

// startSession adds the member's credentials to body and posts it to an operation that returns a session.
func (m *member) startSession(path string, body object) error {
	body["email"], body["password"] = m.getEmail(), Password
	var session api.AuthSession
	err := m.send(http.MethodPost, path, body, &session)
	m.id, m.token = session.Member.ID, session.Token
	return err
}

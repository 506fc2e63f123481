package apitest

import (
	"maps"
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
)

// Team is an organisation with the chain Admin > Director > Manager > Worker. Worker is field staff.
// Colleague is an employee of Manager, OtherManager is outside the chain, and Outsider is another organisation's admin.
type Team struct {
	Admin, Director, Manager, Worker, Colleague, OtherManager, Outsider *Client
}

// NewTeam creates a Team.
func (e *Env) NewTeam() Team {
	team := Team{Admin: e.Register(), Outsider: e.Register()}
	team.Director = team.Admin.AddMember("Dina Director", JSON{"role": "manager"})
	team.Manager = team.Admin.AddMember("Max Manager", JSON{"role": "manager", "manager_id": team.Director.ID})
	team.Worker = team.Admin.AddMember("Wen Worker", JSON{"is_field": true, "manager_id": team.Manager.ID})
	team.Colleague = team.Admin.AddMember("Cal Colleague", JSON{"manager_id": team.Manager.ID})
	team.OtherManager = team.Admin.AddMember("Oli Other", JSON{"role": "manager"})
	return team
}

// GetMarchTime returns an instant of March 2027 in UTC.
func GetMarchTime(dayOfMonth, hour, minute int) time.Time {
	return time.Date(2027, time.March, dayOfMonth, hour, minute, 0, 0, time.UTC)
}

// BuildFix returns the coordinate fields of a fix at longitude 10 with an accuracy of 10 m. 0.009° of lat is about 1 km.
func BuildFix(lat float64) JSON {
	return JSON{"lat": lat, "lng": 10, "accuracy_m": 10}
}

// AddSite creates a site at longitude 10 with a radius of 100 m.
func (c *Client) AddSite(lat float64) api.Site {
	c.Env.T.Helper()
	return Decode[api.Site](c.Post("/sites", JSON{"name": "Depot", "lat": lat, "lng": 10, "radius_m": 100}))
}

// AddTemplate creates a shift template. siteID may be nil.
func (c *Client) AddTemplate(start, end string, siteID *uuid.UUID) api.ShiftTemplate {
	c.Env.T.Helper()
	return Decode[api.ShiftTemplate](c.Post("/shift-templates", JSON{"name": "Shift", "start": start, "end": end, "site_id": siteID}))
}

// AddShift assigns template to member on date.
func (c *Client) AddShift(member *Client, date string, template api.ShiftTemplate) api.Shift {
	c.Env.T.Helper()
	return Decode[api.Shift](c.Post("/shifts", JSON{"member_id": member.ID, "date": date, "template_id": template.ID}))
}

// PutRule sets the preset attendance rule with the given fields replaced.
func (c *Client) PutRule(fields JSON) *Response {
	body := JSON{"late_grace_min": 5, "early_grace_min": 5, "require_geofence": false}
	maps.Copy(body, fields)
	return c.Put("/attendance/rule", body)
}

// PostClock sends a clock record with a new id, unless fields set one. It leaves the server's clock unchanged.
func (c *Client) PostClock(clockType string, at time.Time, fields ...JSON) *Response {
	body := JSON{"id": uuid.New(), "type": clockType, "at": at}
	for _, extra := range fields {
		maps.Copy(body, extra)
	}
	return c.Post("/clock", body)
}

// ClockAt sets the server's clock to at and stores a record made then.
func (c *Client) ClockAt(clockType string, at time.Time, fields ...JSON) api.ClockRecord {
	c.Env.T.Helper()
	c.Env.Clock.Set(at)
	return Decode[api.ClockRecord](c.PostClock(clockType, at, fields...))
}

// GetDay returns the client's own attendance on date.
func (c *Client) GetDay(date string) api.AttendanceDay {
	c.Env.T.Helper()
	parsed := ParseTime(date + "T00:00:00Z")
	return Decode[api.AttendanceMonth](c.Get("/attendance?month=" + parsed.Format("2006-01"))).Days[parsed.Day()-1]
}

package attendance

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/geo"
)

func newSite(northM float64, archived bool) candidateSite {
	return candidateSite{Site: api.Site{ID: uuid.New(), Lat: geo.ConvertToLatitudeSpan(northM), RadiusM: 200}, Archived: archived}
}

func TestFindContainingSite(t *testing.T) {
	office, annex, closedDepot := newSite(0, false), newSite(300, false), newSite(5000, true)
	tests := map[string]struct {
		northM, accuracyM float64
		shiftSiteID       *uuid.UUID
		expected          *api.Site
	}{
		"inside the radius":             {-199, 0, nil, &office.Site},
		"outside the radius":            {-201, 0, nil, nil},
		"accuracy widens the geofence":  {-249, 50, nil, &office.Site},
		"accuracy adds at most 100 m":   {-301, 2000, nil, nil},
		"nearest of two sites":          {160, 0, nil, &annex.Site},
		"shift's site though not near":  {160, 0, &office.ID, &office.Site},
		"another site than the shift's": {300, 0, &office.ID, nil},
		"archived site":                 {5000, 0, nil, nil},
		"archived site of the shift":    {5000, 0, &closedDepot.ID, &closedDepot.Site},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			fix := geo.Point{Lat: geo.ConvertToLatitudeSpan(test.northM)}
			site := findContainingSite(fix, test.accuracyM, []candidateSite{office, annex, closedDepot}, test.shiftSiteID)
			assert.Equal(t, test.expected, site)
		})
	}
}

package attendance

import (
	"math"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/geo"
)

const (
	// maxAccuracyAllowanceM caps how far a poor fix widens a geofence.
	maxAccuracyAllowanceM = 100
	maxSiteRadiusM        = 1000
)

// candidateSite is a site that may contain a fix. An archived one still counts for the shifts that name it.
type candidateSite struct {
	api.Site
	Archived bool `json:"archived"`
}

// findContainingSite returns the nearest site whose geofence contains the fix, or nil.
// Only shiftSiteID counts when it is set; otherwise any site that is not archived does.
func findContainingSite(fix geo.Point, accuracyM float64, sites []candidateSite, shiftSiteID *uuid.UUID) *api.Site {
	var nearest *api.Site
	nearestDistanceM := math.Inf(1)
	for _, site := range sites {
		isEligible := !site.Archived
		if shiftSiteID != nil {
			isEligible = site.ID == *shiftSiteID
		}
		distanceM := geo.MeasureDistance(fix, geo.Point{Lat: site.Lat, Lng: site.Lng})
		isInside := distanceM <= float64(site.RadiusM)+min(accuracyM, maxAccuracyAllowanceM)
		if isEligible && isInside && distanceM < nearestDistanceM {
			nearest, nearestDistanceM = &site.Site, distanceM
		}
	}
	return nearest
}

package demo

import (
	"time"

	"github.com/google/uuid"

	"daymark/backend/internal/platform/geo"
)

const siteRadiusM = 150

// place is a site or a customer's address.
type place struct {
	name string
	geo.Point
}

var (
	headOffice = place{"Shoreditch Office", geo.Point{Lat: 51.5246, Lng: -0.0786}}
	depot      = place{"Bermondsey Depot", geo.Point{Lat: 51.4979, Lng: -0.0705}}
	nightHub   = place{"Canary Wharf Hub", geo.Point{Lat: 51.5054, Lng: -0.0235}}

	// customerPlaces are where field members stop.
	customerPlaces = []place{
		{"Alder & Finch Solicitors", geo.Point{Lat: 51.5178, Lng: -0.1121}},
		{"Brightwell Primary School", geo.Point{Lat: 51.5362, Lng: -0.0612}},
		{"Canalside Apartments", geo.Point{Lat: 51.5331, Lng: -0.0985}},
		{"Fenwick Dental Clinic", geo.Point{Lat: 51.5226, Lng: -0.1043}},
		{"Harbour Light Hotel", geo.Point{Lat: 51.5071, Lng: -0.0598}},
		{"Juniper Coworking", geo.Point{Lat: 51.5153, Lng: -0.0722}},
		{"Larkfield Care Home", geo.Point{Lat: 51.5279, Lng: -0.0468}},
		{"Meridian Data Centre", geo.Point{Lat: 51.5132, Lng: -0.0371}},
		{"Southbank Print Works", geo.Point{Lat: 51.5036, Lng: -0.0992}},
		{"Tanner’s Yard Market", geo.Point{Lat: 51.4992, Lng: -0.0838}},
	}
)

func (p place) getID() uuid.UUID {
	return deriveID("place", p.name)
}

func planSites(s *seeder) {
	for _, site := range []place{headOffice, depot, nightHub} {
		s.addEvent(s.firstDate.Add(-12*time.Hour), s.admin, func() error {
			return s.admin.post("/sites", object{
				"id": site.getID(), "name": site.name, "lat": site.Lat, "lng": site.Lng, "radius_m": siteRadiusM,
			})
		})
	}
}

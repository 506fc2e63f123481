package expenses

import (
	"context"
	"math"
	"slices"
	"strings"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/attendance"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/tracking"
)

const (
	mileageCategoryName = "Mileage"
	// rateScale makes a rate with 2 decimals an integer.
	rateScale = 100
)

var millimetresByUnit = map[api.DistanceUnit]int{api.DistanceUnitKm: 1_000_000, api.DistanceUnitMi: 1_609_344}

// GetMileageQuote is open to every member, for their own sessions.
func (s *Service) GetMileageQuote(ctx context.Context, request api.GetMileageQuoteRequestObject) (api.GetMileageQuoteResponseObject, error) {
	caller, queries, now := organisation.GetCaller(ctx), s.database.Queries, s.now()
	date := optional.Get(request.Params.Date, api.Date{Time: calendar.GetDate(now, caller.Location)})
	timeline, err := attendance.LoadClockTimeline(ctx, queries, caller, caller.MemberID, calendar.NewDayRange(date.Time), now)
	if err != nil {
		return nil, err
	}
	sessions, err := queries.ListClaimableSessions(ctx, caller.OrgID, tracking.ListSessionIDs(timeline.ComputeDay(date.Time)))
	if err != nil {
		return nil, err
	}
	settings, err := LoadMileageSettings(ctx, queries, caller.OrgID)
	if err != nil {
		return nil, err
	}
	category, err := findMileageCategory(ctx, queries, caller.OrgID)
	if err != nil {
		return nil, err
	}
	items := page.Map(sessions, func(session db.ListClaimableSessionsRow) api.ExpenseItem {
		distanceM := math.Round(session.DistanceM)
		mileage := api.Mileage{
			SessionID: session.ID, DistanceM: distanceM, RecordedDistanceM: distanceM, Unit: settings.Unit, RateMinor: settings.RateMinor,
		}
		return api.ExpenseItem{Category: category, Date: date, AmountMinor: computeMileageAmount(mileage), Mileage: &mileage}
	})
	sessionIDs := page.Map(sessions, func(session db.ListClaimableSessionsRow) uuid.UUID { return session.ID })
	visited, err := queries.ListVisitedCustomers(ctx, caller.OrgID, sessionIDs, caller.ScopeID())
	customers := page.Map(visited, func(row db.ListVisitedCustomersRow) api.CustomerRef { return api.CustomerRef(row) })
	return api.GetMileageQuote200JSONResponse{Items: items, Customers: customers}, err
}

// findMileageCategory falls back to another category when the preset has been renamed or archived. There is always one.
func findMileageCategory(ctx context.Context, queries *db.Queries, orgID uuid.UUID) (string, error) {
	categories, err := queries.ListActiveExpenseCategories(ctx, orgID)
	if err != nil {
		return "", err
	}
	index := slices.IndexFunc(categories, func(category db.ExpenseCategory) bool { return strings.EqualFold(category.Name, mileageCategoryName) })
	return categories[max(index, 0)].Name, nil
}

// computeMileageAmount multiplies the distance by the rate in integers, and rounds half up.
// The product cannot overflow while DistanceM is at most maxMileageDistanceM.
func computeMileageAmount(mileage api.Mileage) int {
	distanceMm, scaledRate := int(math.Round(mileage.DistanceM*1000)), int(math.Round(mileage.RateMinor*rateScale))
	divisor := millimetresByUnit[mileage.Unit] * rateScale
	return (distanceMm*scaledRate + divisor/2) / divisor
}

// ConvertMetres returns distanceM in unit.
func ConvertMetres(distanceM float64, unit api.DistanceUnit) float64 {
	return distanceM * 1000 / float64(millimetresByUnit[unit])
}

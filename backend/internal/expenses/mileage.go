package expenses

import (
	"context"
	"fmt"
	"math"
	"slices"
	"strconv"
	"strings"

	"github.com/bojanz/currency"
	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/attendance"
	"daymark/backend/internal/audit"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/calendar"
	"daymark/backend/internal/platform/optional"
	"daymark/backend/internal/platform/page"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/tracking"
)

const (
	mileageCategoryName = "Mileage"
	// rateScale makes a rate with 2 decimals an integer.
	rateScale = 100
)

var (
	millimetresByUnit = map[api.DistanceUnit]int{api.DistanceUnitKm: 1_000_000, api.DistanceUnitMi: 1_609_344}

	errRateTooPrecise = apperror.NewInvalidField("rate_minor", "This rate has too many decimals.")
)

// GetMileageSettings is open to every member.
func (s *Service) GetMileageSettings(ctx context.Context, _ api.GetMileageSettingsRequestObject) (api.GetMileageSettingsResponseObject, error) {
	settings, err := LoadMileageSettings(ctx, s.database.Queries, organisation.GetCaller(ctx).OrgID)
	return api.GetMileageSettings200JSONResponse{Unit: settings.Unit, RateMinor: &settings.RateMinor}, err
}

// UpdateMileageSettings is for finance and admins. Submitted lines keep the rate that they were claimed at.
func (s *Service) UpdateMileageSettings(ctx context.Context, request api.UpdateMileageSettingsRequestObject) (api.UpdateMileageSettingsResponseObject, error) {
	caller, err := organisation.RequirePermission(ctx, api.PermissionFinance)
	if err != nil {
		return nil, err
	}
	unit, rateMinor := request.Body.Unit, *request.Body.RateMinor
	if math.Round(rateMinor*rateScale)/rateScale != rateMinor {
		return nil, errRateTooPrecise
	}
	err = s.database.RunInTx(ctx, func(tx *postgres.Tx) error {
		org, err := tx.LockOrganisation(ctx, caller.OrgID)
		if err != nil {
			return err
		}
		changedCount, err := tx.SetMileageSettings(ctx, caller.OrgID, unit, rateMinor)
		if err != nil || changedCount == 0 {
			return err
		}
		summary, err := describeRate(unit, rateMinor, org)
		if err != nil {
			return err
		}
		return audit.Record(ctx, tx.Queries, audit.NewEntry(caller, s.now(), api.AuditCategoryRules, summary))
	})
	return api.UpdateMileageSettings200JSONResponse(*request.Body), err
}

func describeRate(unit api.DistanceUnit, rateMinor float64, org db.Organisation) (string, error) {
	if rateMinor == 0 {
		return "Turned mileage off", nil
	}
	rate, err := currency.NewAmount(fmt.Sprintf("%se-%d", strconv.FormatFloat(rateMinor, 'f', -1, 64), org.CurrencyExponent), org.Currency)
	unitName := "kilometre"
	if unit == api.DistanceUnitMi {
		unitName = "mile"
	}
	return fmt.Sprintf("Set the mileage rate to %s per %s", currency.NewFormatter(currency.NewLocale("en")).Format(rate), unitName), err
}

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
			SessionID: session.ID, DistanceM: distanceM, RecordedDistanceM: distanceM, Unit: settings.Unit, RateMinor: settings.RateMinor, CanViewRoute: true,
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

// LoadMileageSettings returns a rate of zero until the organisation has set one.
func LoadMileageSettings(ctx context.Context, queries *db.Queries, orgID uuid.UUID) (db.MileageSetting, error) {
	settings, err := queries.GetMileageSettings(ctx, orgID)
	if postgres.IsNoRows(err) {
		return db.MileageSetting{OrgID: orgID, Unit: api.DistanceUnitKm}, nil
	}
	return settings, err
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

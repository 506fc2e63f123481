package expenses

import (
	"context"
	"fmt"
	"math"
	"strconv"

	"github.com/bojanz/currency"
	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/audit"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/apperror"
	"daymark/backend/internal/platform/postgres"
)

var errRateTooPrecise = apperror.NewInvalidField("rate_minor", "This rate has too many decimals.")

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

// LoadMileageSettings returns a rate of zero until the organisation has set one.
func LoadMileageSettings(ctx context.Context, queries *db.Queries, orgID uuid.UUID) (db.MileageSetting, error) {
	settings, err := queries.GetMileageSettings(ctx, orgID)
	if postgres.IsNoRows(err) {
		return db.MileageSetting{OrgID: orgID, Unit: api.DistanceUnitKm}, nil
	}
	return settings, err
}

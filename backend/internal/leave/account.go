package leave

import (
	"encoding/json"
	"fmt"
	"math"
	"slices"
	"time"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
)

const halfDay = 0.5

// account is everything that one member's balances of one type are derived from.
// Carry-over is never stored, so backdated leave and cancellations reach every later year.
type account struct {
	leaveType api.LeaveType
	// firstYear is the first year whose unused days carry over: the member and the type both existed in it.
	firstYear int
	// PastPolicies are in year order.
	PastPolicies []policy `json:"past_policies"`
	// Totals may hold several rows for a year.
	Totals []yearTotal `json:"totals"`
}

type policy struct {
	LastYear         int      `json:"last_year"`
	AllowanceDays    *float64 `json:"allowance_days"`
	CarryOverCapDays float64  `json:"carry_over_cap_days"`
}

type yearTotal struct {
	Year         int     `json:"year"`
	TakenDays    float64 `json:"taken_days"`
	PendingDays  float64 `json:"pending_days"`
	AdjustedDays float64 `json:"adjusted_days"`
}

func decodeAccount(row db.LeaveAccount, location *time.Location) (account, error) {
	result := account{
		firstYear: row.OpenedAt.In(location).Year(),
		leaveType: api.LeaveType{
			ID: row.LeaveTypeID, Name: row.Name, IsDefault: row.IsDefault,
			AllowanceDays: row.AllowanceDays, CarryOverCapDays: row.CarryOverCapDays,
		},
	}
	if err := json.Unmarshal(row.History, &result); err != nil {
		return account{}, fmt.Errorf("decode history column: %w", err)
	}
	return result, nil
}

func (a account) findPolicy(year int) policy {
	for _, past := range a.PastPolicies {
		if year <= past.LastYear {
			return past
		}
	}
	return policy{AllowanceDays: a.leaveType.AllowanceDays, CarryOverCapDays: a.leaveType.CarryOverCapDays}
}

func (a account) computeBalance(year int) api.LeaveBalance {
	balance := api.LeaveBalance{
		LeaveType: a.leaveType, Year: year, AllowanceDays: a.findPolicy(year).AllowanceDays, CarriedOverDays: a.computeCarryOver(year - 1),
	}
	for _, total := range a.Totals {
		if total.Year == year {
			balance.TakenDays += total.TakenDays
			balance.PendingDays += total.PendingDays
			balance.AdjustedDays += total.AdjustedDays
		}
	}
	if balance.AllowanceDays != nil {
		grantedDays := *balance.AllowanceDays + balance.CarriedOverDays + balance.AdjustedDays
		balance.RemainingDays = new(grantedDays - balance.TakenDays - balance.PendingDays)
	}
	return balance
}

// computeCarryOver returns the days that pass from year to the next one.
func (a account) computeCarryOver(year int) float64 {
	rule := a.findPolicy(year)
	if year < a.firstYear || rule.AllowanceDays == nil || rule.CarryOverCapDays == 0 {
		return 0
	}
	return min(max(*a.computeBalance(year).RemainingDays, 0), rule.CarryOverCapDays)
}

// findOverdrawnYear returns the first year whose balance changes would lower below zero.
// That can be later than the changed year, when its carried-over days are already spent.
func (a account) findOverdrawnYear(changes []yearTotal) (int, bool) {
	changed := a
	changed.Totals = slices.Concat(a.Totals, changes)
	years := make([]int, len(changed.Totals))
	for index, total := range changed.Totals {
		years[index] = total.Year
	}
	slices.Sort(years)
	for _, year := range slices.Compact(years) {
		remaining := changed.computeBalance(year).RemainingDays
		if remaining != nil && *remaining < 0 && *remaining < *a.computeBalance(year).RemainingDays {
			return year, true
		}
	}
	return 0, false
}

// describeOverdraft returns the message for the user when changes, in year order, overdraw a balance, or else "".
func (a account) describeOverdraft(changes []yearTotal) string {
	year, isOverdrawn := a.findOverdrawnYear(changes)
	switch {
	case !isOverdrawn:
		return ""
	case year > changes[len(changes)-1].Year:
		return fmt.Sprintf("Those days were carried over and are already booked in %d.", year)
	default:
		return fmt.Sprintf("That’s more than the %s balance for %d (%g left).", a.leaveType.Name, year, *a.computeBalance(year).RemainingDays)
	}
}

func isHalfDayMultiple(days float64) bool {
	return math.Mod(days, halfDay) == 0
}

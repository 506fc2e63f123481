package main

import (
	"context"
	"errors"
	"time"

	"daymark/backend/internal/api"
)

const (
	batchPointCount = 100
	// The coordinates of the data set's first site.
	siteLat, siteLng = 51.5, -0.1
	sessionPoints    = "track_points p JOIN track_sessions s ON s.org_id = p.org_id AND s.id = p.session_id"
)

// dutyRecords sends clock-ins and points whose ids and times follow from the employee's index,
// so that a query can tell whether each one is stored.
type dutyRecords struct {
	env *environment
	// baseTime is the time of employee 0's clock-in. Each further employee and point adds a millisecond.
	baseTime time.Time
}

func newDutyRecords(env *environment) dutyRecords {
	return dutyRecords{env: env, baseTime: time.Now().Truncate(time.Second)}
}

func (d dutyRecords) computeTime(offsetMs int) time.Time {
	return d.baseTime.Add(time.Duration(offsetMs) * time.Millisecond)
}

func (d dutyRecords) sendClockIn(ctx context.Context, employeeIndex int) error {
	_, err := d.env.postJSON(ctx, d.env.employeeTokens[employeeIndex], "/clock", api.ClockInput{
		ID: new(deriveID("clock-in", employeeIndex)), Type: api.ClockTypeIn, At: d.computeTime(employeeIndex), SentAt: new(time.Now()),
		Lat: new(siteLat), Lng: new(siteLng), AccuracyM: new(10.0), TrackingEnabled: new(true),
	})
	return err
}

func (d dutyRecords) sendBatch(ctx context.Context, employeeIndex, batchIndex int) error {
	points := make([]api.TrackPointInput, batchPointCount)
	for index := range points {
		at := d.computeTime(employeeIndex + batchIndex*batchPointCount + index + 1)
		points[index] = api.TrackPointInput{At: at, Lat: new(siteLat), Lng: new(siteLng), AccuracyM: new(10.0)}
	}
	input := api.TrackBatchInput{SessionID: deriveID("clock-in", employeeIndex), Points: points}
	_, err := d.env.postJSON(ctx, d.env.employeeTokens[employeeIndex], "/track/batch", input)
	return err
}

// checkClockIns requires one record with its original time, one session and its first point,
// for each of the first employeeCount employees.
func (d dutyRecords) checkClockIns(ctx context.Context, employeeCount int) error {
	return errors.Join(
		d.env.checkRowCount(ctx, employeeCount, "clock_records"),
		d.env.checkRowCount(ctx, employeeCount, "track_sessions"),
		d.env.checkRowCount(ctx, employeeCount, sessionPoints+" WHERE p.at = s.started_at"),
		d.env.checkRowCount(ctx, employeeCount, `generate_series(0, $1::integer - 1) number JOIN clock_records
			ON id = derive_id('clock-in', number) AND member_id = derive_id('employee', number)
			AND at = $2::timestamptz + number * interval '1 millisecond'`, employeeCount, d.baseTime))
}

// checkPoints requires exactly the points of batchCount batches for each of the first employeeCount employees.
func (d dutyRecords) checkPoints(ctx context.Context, employeeCount, batchCount int) error {
	pointCount := batchCount * batchPointCount
	return errors.Join(
		d.env.checkRowCount(ctx, employeeCount*pointCount, sessionPoints+" WHERE p.at <> s.started_at"),
		d.env.checkRowCount(ctx, employeeCount*pointCount, `generate_series(0, $1::integer - 1) number
			CROSS JOIN generate_series(1, $2::integer) point_number JOIN track_points
			ON org_id = derive_id('organisation') AND member_id = derive_id('employee', number)
			AND at = $3::timestamptz + (number + point_number) * interval '1 millisecond'`, employeeCount, pointCount, d.baseTime))
}

package tracking

import (
	"slices"
	"time"

	"daymark/backend/internal/api"
	"daymark/backend/internal/attendance"
	"daymark/backend/internal/db"
	"daymark/backend/internal/platform/geo"
)

const (
	maxSessionDuration = 14 * time.Hour
	retentionDuration  = 90 * 24 * time.Hour
	maxAccuracyM       = 200
	// unknownSpeed stands for NULL in the speeds array, which sqlc types as not nullable.
	unknownSpeed = -1
)

// GetRetentionCutoff returns the instant before which points have expired.
func GetRetentionCutoff(now time.Time) time.Time {
	return now.Add(-retentionDuration)
}

// getDeadline returns the last instant of session: its end, or the 14-hour limit while it has none.
func getDeadline(session db.TrackSession) time.Time {
	if session.EndedAt != nil {
		return *session.EndedAt
	}
	return session.StartedAt.Add(maxSessionDuration)
}

// isOpen applies the 14-hour limit whether or not the job has stored it.
func isOpen(session db.TrackSession, now time.Time) bool {
	return session.EndedAt == nil && now.Before(getDeadline(session))
}

// filterPoints returns the points that session accepts, as columns to insert. clockOffset is added to each point's time.
func filterPoints(session db.TrackSession, points []api.TrackPointInput, clockOffset time.Duration, now time.Time) db.InsertTrackPointsParams {
	columns := db.InsertTrackPointsParams{
		OrgID: session.OrgID, SessionID: session.ID, EndedAt: session.EndedAt, UnknownSpeed: unknownSpeed,
	}
	deadline, cutoff, futureLimit := getDeadline(session), GetRetentionCutoff(now), now.Add(attendance.MaxFutureDuration)
	for _, point := range points {
		at := point.At.Add(clockOffset).Truncate(time.Microsecond)
		if !isUsableFix(point) || at.Before(session.StartedAt) || at.After(deadline) || at.Before(cutoff) || at.After(futureLimit) {
			continue
		}
		speed := float64(unknownSpeed)
		if point.Speed != nil && *point.Speed >= 0 {
			speed = *point.Speed
		}
		columns.Instants = append(columns.Instants, at)
		columns.Lats = append(columns.Lats, *point.Lat)
		columns.Lngs = append(columns.Lngs, *point.Lng)
		columns.Accuracies = append(columns.Accuracies, *point.AccuracyM)
		columns.Speeds = append(columns.Speeds, speed)
	}
	if session.EndedAt == nil && len(columns.Instants) > 0 {
		latest := slices.MaxFunc(columns.Instants, time.Time.Compare)
		index := slices.IndexFunc(columns.Instants, latest.Equal)
		columns.LastFixAt, columns.LastFix = &latest, []float64{columns.Lats[index], columns.Lngs[index], columns.Accuracies[index]}
	}
	return columns
}

func isUsableFix(point api.TrackPointInput) bool {
	if point.Lat == nil || point.Lng == nil || point.AccuracyM == nil {
		return false
	}
	return geo.Point{Lat: *point.Lat, Lng: *point.Lng}.IsValid() && *point.AccuracyM >= 0 && *point.AccuracyM <= maxAccuracyM
}

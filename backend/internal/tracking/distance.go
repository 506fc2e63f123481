package tracking

import (
	"daymark/backend/internal/api"
	"daymark/backend/internal/platform/geo"
)

const (
	maxSpeedMPerS = 400 * 1000 / 3600.0
	// minMovementM is the drift to expect even from fixes that report a better accuracy.
	minMovementM = 25
)

// markOutliers sets IsOutlier on each isolated point. points are one session's, in time order.
func markOutliers(points []api.RoutePoint) {
	var previous *api.RoutePoint
	for index := range points {
		point := &points[index]
		point.IsOutlier = isOutlier(previous, point, points[index+1:])
		if !point.IsOutlier {
			previous = point
		}
	}
}

// isOutlier reports whether point is unreachable from the route and the route does not continue from it.
// previous is the latest point that is not an outlier, or nil.
func isOutlier(previous, point *api.RoutePoint, following []api.RoutePoint) bool {
	if previous == nil {
		// A first point, such as a stale cached fix, is judged by the next two.
		return len(following) >= 2 && isReachable(&following[0], &following[1]) &&
			!isReachable(point, &following[0]) && !isReachable(point, &following[1])
	}
	if isReachable(previous, point) {
		return false
	}
	return len(following) == 0 || isReachable(previous, &following[0]) || !isReachable(point, &following[0])
}

func isReachable(from, to *api.RoutePoint) bool {
	return geo.IsWithinDistance(toPosition(from), toPosition(to), from.AccuracyM+to.AccuracyM+maxSpeedMPerS*to.At.Sub(from.At).Seconds())
}

// measureRoute returns the length in metres of points, which markOutliers has marked.
// A point whose accuracy circle overlaps that of the last counted point may be the same position, so it adds nothing.
func measureRoute(points []api.RoutePoint) float64 {
	var totalM float64
	var lastCounted *api.RoutePoint
	for index := range points {
		point := &points[index]
		if point.IsOutlier {
			continue
		}
		if lastCounted == nil {
			lastCounted = point
		} else if legM := geo.MeasureDistance(toPosition(lastCounted), toPosition(point)); legM > max(lastCounted.AccuracyM+point.AccuracyM, minMovementM) {
			totalM += legM
			lastCounted = point
		}
	}
	return totalM
}

func toPosition(point *api.RoutePoint) geo.Point {
	return geo.Point{Lat: point.Lat, Lng: point.Lng}
}

package server

import (
	"fmt"
	"net"
	"net/http"
	"strconv"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// metrics are one replica's. No label holds an organisation, a member or text from a request.
type metrics struct {
	handler         http.Handler
	requestDuration *prometheus.HistogramVec
}

func newMetrics(pool *pgxpool.Pool) *metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	factory.NewGaugeFunc(prometheus.GaugeOpts{Name: "daymark_db_connections_in_use", Help: "Connections acquired from the pool."},
		func() float64 { return float64(pool.Stat().AcquiredConns()) })
	factory.NewGaugeFunc(prometheus.GaugeOpts{Name: "daymark_db_connections_max", Help: "Size limit of the pool."},
		func() float64 { return float64(pool.Stat().MaxConns()) })
	factory.NewCounterFunc(prometheus.CounterOpts{Name: "daymark_db_wait_seconds_total", Help: "Time spent waiting for a connection."},
		func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() })

	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(registry, promhttp.HandlerOpts{}))
	return &metrics{
		handler: mux,
		requestDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "daymark_http_request_duration_seconds", Help: "Duration of API requests.",
		}, []string{"method", "route", "status"}),
	}
}

// observeRequest is a middleware for routed requests, whose methods and patterns are a fixed set.
func (m *metrics) observeRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		startedAt := time.Now()
		recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
		next.ServeHTTP(recorder, r)
		pattern := chi.RouteContext(r.Context()).RoutePattern()
		m.requestDuration.WithLabelValues(r.Method, pattern, strconv.Itoa(recorder.Status())).Observe(time.Since(startedAt).Seconds())
	})
}

// serveMetrics serves handler on address until the returned server is closed.
func serveMetrics(address string, handler http.Handler, serveErrors chan<- error) (*http.Server, error) {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return nil, fmt.Errorf("listen on METRICS_ADDR: %w", err)
	}
	httpServer := &http.Server{Handler: handler, ReadHeaderTimeout: readHeaderTimeout}
	go func() { serveErrors <- httpServer.Serve(listener) }()
	return httpServer, nil
}

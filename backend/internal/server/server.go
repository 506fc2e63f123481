// Package server constructs the domain services and serves them over HTTP.
package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"
	_ "time/tzdata" // The host may have no timezone database.

	"daymark/backend/internal/platform/config"
	"daymark/backend/internal/platform/jobs"
	"daymark/backend/internal/platform/mail"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/platform/push"
	"daymark/backend/internal/platform/realtime"
)

const (
	shutdownTimeout   = 25 * time.Second
	readHeaderTimeout = 10 * time.Second
)

// Options are the dependencies that an entry point passes in.
type Options struct {
	Config     config.Config
	Database   *postgres.Database
	Logger     *slog.Logger
	Now        func() time.Time
	BcryptCost int
	// SendMail is nil when the deployment has no mail server.
	SendMail mail.Sender
	// SendPush is nil when the deployment has no push gateway.
	SendPush push.Sender
	// CheckSocketOrigin decides which origins may open the WebSocket. With nil, only the server's own may.
	CheckSocketOrigin func(*http.Request) bool
}

// Server is one replica: the HTTP API, the job workers and the live updates.
type Server struct {
	Handler http.Handler
	Jobs    *jobs.Queue
	Hub     *realtime.Hub
	// Metrics serves GET /metrics. Serve exposes it on METRICS_ADDR only.
	Metrics http.Handler

	metricsAddress string
}

// New constructs a server on a migrated database.
func New(options Options) (*Server, error) {
	queue, err := jobs.NewQueue(options.Database, options.Logger)
	if err != nil {
		return nil, err
	}
	services := newServices(options, queue)
	metrics := newMetrics(options.Database.Pool)
	handler, err := newRouter(services, options, metrics)
	if err != nil {
		return nil, err
	}
	return &Server{Handler: handler, Jobs: queue, Hub: services.hub, Metrics: metrics.handler, metricsAddress: options.Config.MetricsAddr}, nil
}

// Serve runs the server until ctx is cancelled, and then finishes the requests in flight.
func (s *Server) Serve(ctx context.Context, listener net.Listener) error {
	serveErrors := make(chan error, 2)
	if s.metricsAddress != "" {
		metricsServer, err := serveMetrics(s.metricsAddress, s.Metrics, serveErrors)
		if err != nil {
			return err
		}
		defer metricsServer.Close()
	}
	if err := s.Hub.Start(ctx); err != nil {
		return fmt.Errorf("start live updates: %w", err)
	}
	defer s.Hub.Stop() // The requests in flight still publish events.
	if err := s.Jobs.Start(context.WithoutCancel(ctx)); err != nil {
		return fmt.Errorf("start job queue: %w", err)
	}
	httpServer := &http.Server{
		Handler:           s.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       2 * time.Minute,
		WriteTimeout:      transferTimeout + time.Minute,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    32 << 10,
	}
	go func() { serveErrors <- httpServer.Serve(listener) }()

	var serveErr error
	select {
	case serveErr = <-serveErrors:
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return errors.Join(serveErr, httpServer.Shutdown(shutdownCtx), s.Jobs.Stop(shutdownCtx))
}

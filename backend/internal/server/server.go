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
)

const shutdownTimeout = 25 * time.Second

// Options are the dependencies that an entry point passes in.
type Options struct {
	Config     config.Config
	Database   *postgres.Database
	Logger     *slog.Logger
	Now        func() time.Time
	BcryptCost int
	// SendMail is nil when the deployment has no mail server.
	SendMail mail.Sender
}

// Server is one replica: the HTTP API and the job workers.
type Server struct {
	Handler http.Handler
	Jobs    *jobs.Queue
}

// New constructs a server on a migrated database.
func New(options Options) (*Server, error) {
	queue, err := jobs.NewQueue(options.Database, options.Logger)
	if err != nil {
		return nil, err
	}
	handler, err := newRouter(newServices(options, queue), options)
	if err != nil {
		return nil, err
	}
	return &Server{Handler: handler, Jobs: queue}, nil
}

// Serve runs the server until ctx is cancelled, and then finishes the requests in flight.
func (s *Server) Serve(ctx context.Context, listener net.Listener) error {
	if err := s.Jobs.Start(context.WithoutCancel(ctx)); err != nil {
		return fmt.Errorf("start job queue: %w", err)
	}
	httpServer := &http.Server{
		Handler:           s.Handler,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       2 * time.Minute,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    32 << 10,
	}
	serveErrors := make(chan error, 1)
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

// Command daymark is the Daymark server. docs/deployment.md describes its settings.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"runtime"
	"runtime/debug"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"

	"daymark/backend/internal/platform/config"
	"daymark/backend/internal/platform/mail"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/platform/push"
	"daymark/backend/internal/server"
)

const usage = `usage: daymark serve
       daymark org list
       daymark org show ORG_ID
       daymark org set ORG_ID [--plan NAME] [--seats COUNT|none] [--paid-through YYYY-MM-DD|none]
       daymark org clear ORG_ID`

const heapBallastBytes = 18 << 20

func main() {
	var err error
	switch args := os.Args[1:]; {
	case len(args) == 1 && args[0] == "serve":
		logger := slog.New(slog.NewJSONHandler(os.Stdout, nil))
		if err := runServer(logger); err != nil {
			logger.Error("server failed", "error", err)
			os.Exit(1)
		}
	case len(args) > 1 && args[0] == "org":
		err = runOrg(context.Background(), args[1:])
	default:
		err = errUsage
	}
	if errors.Is(err, errUsage) {
		fmt.Fprintf(os.Stderr, "daymark: %v\n%s\n", err, usage)
		os.Exit(2)
	}
	if err != nil {
		fmt.Fprintln(os.Stderr, "daymark:", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	// The live heap is about 5 MiB, so the collector would run hundreds of times a second under load.
	// A higher GOGC would also multiply the memory of open WebSockets. Untouched pages are not resident.
	heapBallast := make([]byte, heapBallastBytes)
	defer runtime.KeepAlive(heapBallast)

	settings, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	options := server.Options{Config: settings, Logger: logger, Now: time.Now, BcryptCost: bcrypt.DefaultCost}
	if settings.SMTPURL != "" {
		if options.SendMail, err = mail.NewSMTPSender(settings.SMTPURL, settings.MailFrom); err != nil {
			return err
		}
	}
	if settings.PushGatewayURL != "" {
		if options.SendPush, err = push.NewGorushSender(settings.PushGatewayURL, settings.PushIOSTopic); err != nil {
			return err
		}
	}
	if options.Database, err = postgres.Open(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	defer options.Database.Close()
	if err := options.Database.Migrate(ctx); err != nil {
		return err
	}

	replica, err := server.New(options)
	if err != nil {
		return err
	}
	debug.FreeOSMemory() // Parsing the OpenAPI file leaves several times the live heap as garbage.
	listener, err := net.Listen("tcp", settings.HTTPAddr)
	if err != nil {
		return err
	}
	logger.Info("listening", "address", listener.Addr().String())
	return replica.Serve(ctx, listener)
}

// Command dev runs the server with stand-ins for mail and the clock, and with a demo organisation.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"golang.org/x/crypto/bcrypt"

	"daymark/backend/dev/devdb"
	"daymark/backend/internal/platform/config"
	"daymark/backend/internal/server"
)

var (
	address   = flag.String("addr", "127.0.0.1:8080", "address to listen on")
	isScratch = flag.Bool("scratch", false, "use a new database and drop it on exit")
)

func main() {
	flag.Parse()
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	standIns := &standIns{}
	options := server.Options{
		Config:     config.Config{JWTSecret: "development secret, not for production", AuthRateLimitPerMin: 10_000},
		Logger:     slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Now:        standIns.clock.Now,
		BcryptCost: bcrypt.MinCost,
		SendMail:   standIns.mail.Send,
	}
	if *isScratch {
		scratch, err := devdb.OpenScratch(ctx)
		if err != nil {
			return err
		}
		defer scratch.Drop()
		options.Database = scratch.Database
	} else {
		database, err := devdb.Open(ctx, devdb.GetURL())
		if err != nil {
			return err
		}
		defer database.Close()
		options.Database = database
	}

	replica, err := server.New(options)
	if err != nil {
		return err
	}
	replica.Handler = newDevRouter(replica.Handler, standIns)
	listener, err := net.Listen("tcp", *address)
	if err != nil {
		return err
	}
	fmt.Printf("Daymark API: http://%s\n", listener.Addr())
	return replica.Serve(ctx, listener)
}

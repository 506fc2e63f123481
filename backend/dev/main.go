// Command dev runs the server with stand-ins for mail and the clock, and with a demo organisation.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/jackc/pgx/v5/pgconn"
	"golang.org/x/crypto/bcrypt"

	"daymark/backend/dev/demo"
	"daymark/backend/dev/devdb"
	"daymark/backend/dev/standin"
	"daymark/backend/internal/platform/config"
	"daymark/backend/internal/platform/postgres"
	"daymark/backend/internal/server"
)

var (
	address      = flag.String("addr", "127.0.0.1:8080", "address to listen on")
	isScratch    = flag.Bool("scratch", false, "use a new database and drop it on exit")
	hasDemo      = flag.Bool("demo", false, "create the demo organisation or extend its history, and print the test logins")
	isTemplate   = flag.Bool("template", false, "with -scratch, keep the database for -copy instead of serving it")
	templateName = flag.String("copy", devdb.EmptyTemplate, "with -scratch, start from the template `database`")
	fixedNow     time.Time
)

func main() {
	flag.TextVar(&fixedNow, "now", time.Time{}, "stop the clock at this RFC 3339 `instant`")
	flag.Parse()
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, describeError(err))
		os.Exit(1)
	}
}

// describeError shortens a connection error, which has a line for each address that was tried.
func describeError(err error) string {
	connectErr, ok := errors.AsType[*pgconn.ConnectError](err)
	if !ok {
		return err.Error()
	}
	problem := "is unreachable"
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		problem = fmt.Sprintf("refused the connection (%s)", pgErr.Message)
	}
	return fmt.Sprintf("PostgreSQL at %s:%d %s. Start it, or set DATABASE_URL to postgres://user:password@host:port/database.",
		connectErr.Config.Host, connectErr.Config.Port, problem)
}

func runServer() (err error) {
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
		var scratch *devdb.Scratch
		scratch, err = devdb.CopyScratch(ctx, *templateName)
		if err != nil {
			return err
		}
		defer func() { err = errors.Join(err, scratch.Drop()) }()
		options.Database = scratch.Database
	} else {
		database, err := devdb.Open(ctx, devdb.GetURL())
		if err != nil {
			return err
		}
		defer database.Close()
		options.Database = database
	}

	standIns.install(&options, *isScratch)
	replica, err := server.New(options)
	if err != nil {
		return err
	}
	if err := prepareData(ctx, replica, options.Database, &standIns.clock); err != nil {
		return err
	}
	if *isTemplate {
		options.Database.Close()
		fmt.Printf("Daymark template: %s\n", options.Database.Pool.Config().ConnConfig.Database)
		<-ctx.Done()
		return nil
	}
	replica.Handler = newDevRouter(replica.Handler, standIns)
	listener, err := net.Listen("tcp", *address)
	if err != nil {
		return err
	}
	fmt.Printf("Daymark API: http://%s\n", listener.Addr())
	if *hasDemo {
		demo.PrintLogins(os.Stdout)
	}
	return replica.Serve(ctx, listener)
}

// prepareData applies the -now and -demo flags.
func prepareData(ctx context.Context, replica *server.Server, database *postgres.Database, clock *standin.Clock) error {
	if fixedNow.IsZero() {
		defer clock.Reset()
	} else {
		clock.Set(fixedNow)
	}
	if !*hasDemo {
		return nil
	}
	return demo.Seed(ctx, replica.Handler, database.Pool, clock, fixedNow.IsZero() && !*isTemplate)
}

// Command dev runs the server for development: a local mail inbox, a fake push sender, demo data
// and test logins. Run it from the server directory.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"dogear/server/dev/demo"
	"dogear/server/dev/fakepush"
	"dogear/server/dev/inbox"
	"dogear/server/internal/app"
	"dogear/server/internal/clock"
	"dogear/server/internal/database"
)

const demoDirectory = "../dev/demo"

func main() {
	webDirectory := flag.String("web", "", "serve this web export of the app on DEV_APP_PORT")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, *webDirectory)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(ctx context.Context, webDirectory string) error {
	mailInbox, err := inbox.Start(ctx, "127.0.0.1:0")
	if err != nil {
		return err
	}
	defer mailInbox.Close()

	settings, err := loadSettings(mailInbox.URL())
	if err != nil {
		return err
	}
	if err := prepareServices(ctx, settings.Config); err != nil {
		return err
	}
	db, pool, err := database.Open(database.Options{URL: settings.DatabaseURL, PoolSize: 2, Clock: clock.System{}})
	if err != nil {
		return err
	}
	defer pool.Close()

	students := demo.NewStudents(db, settings.Config)
	routes := newRoutes(settings, mailInbox, students)
	pushes := &fakepush.Recorder{}
	routes.Handle("GET /dev/pushes", pushes)
	server, err := app.Start(ctx, settings.Config, app.Options{
		Logger:        slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		Clock:         clock.System{},
		AppLinkPrefix: appLinkPrefix,
		NewPushSender: pushes.NewSender,
		SocketOrigins: settings.appOrigins,
		WrapHandler: func(api http.Handler) http.Handler {
			routes.Handle("/", api)
			return allowOrigins(settings.appOrigins, routes)
		},
	})
	if err != nil {
		return err
	}
	defer server.Stop()

	// An interrupted load would leave half of the demo data, and the next start would keep it.
	if err := demo.Load(context.WithoutCancel(ctx), db, settings.Config, os.DirFS(demoDirectory)); err != nil {
		return fmt.Errorf("load demo data: %w", err)
	}
	if webDirectory != "" {
		if err := serveWebExport(ctx, settings.appPort, webDirectory); err != nil {
			return err
		}
	}
	printAddresses(settings)
	routes.HandleFunc("GET /dev/ready", func(http.ResponseWriter, *http.Request) {})
	return server.Wait(ctx)
}

func printAddresses(settings devSettings) {
	fmt.Printf(`
  App          http://localhost:%s
  API          %s
  Mail inbox   %[2]s/dev/inbox
  Test logins  alex@%s, maya@%[3]s (password: %s)

`, settings.appPort, settings.PublicURL, settings.UniversityDomain, demo.Password)
}

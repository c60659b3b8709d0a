// Command server runs Dogear's API, WebSocket and jobs.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"dogear/server/internal/app"
	"dogear/server/internal/clock"
	"dogear/server/internal/config"
)

func main() {
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(arguments []string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	// A second signal ends the process at once.
	context.AfterFunc(ctx, stop)

	switch {
	case len(arguments) == 0 || arguments[0] == "serve":
		return serve(ctx)
	case len(arguments) == 2 && arguments[0] == "import-catalog":
		return importCatalog(ctx, arguments[1])
	default:
		return fmt.Errorf("invalid arguments %q; usage: server [serve | import-catalog FILE.csv]", arguments)
	}
}

func serve(ctx context.Context) error {
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return fmt.Errorf("invalid environment:\n%w", err)
	}
	server, err := app.Start(ctx, settings, app.Options{
		Logger:        slog.New(slog.NewJSONHandler(os.Stdout, nil)),
		Clock:         clock.System{},
		AppLinkPrefix: "dogear://",
	})
	if err != nil {
		return err
	}
	return server.Wait(ctx)
}

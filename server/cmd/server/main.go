// Command server runs Dogear's API, WebSocket and jobs.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"runtime"
	"syscall"

	"github.com/caarlos0/env/v11"

	"dogear/server/internal/app"
	"dogear/server/internal/clock"
	"dogear/server/internal/config"
)

// ballastBytes raises the heap size at which garbage is collected. With a live heap of a few
// megabytes it would be collected every 50 requests, and a higher GOGC would instead multiply the
// memory of sockets and photos. The pages are never touched, so they are not resident.
const ballastBytes = 32 << 20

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
	ballast := make([]byte, ballastBytes)
	defer runtime.KeepAlive(ballast)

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

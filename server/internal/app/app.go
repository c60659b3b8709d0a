// Package app wires the server together and shuts it down in order. Both entries and the tests use it.
package app

import (
	"context"
	"database/sql"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/prometheus/client_golang/prometheus"
	"gocloud.dev/blob"
	"gorm.io/gorm"

	"dogear/server/internal/clock"
	"dogear/server/internal/config"
	"dogear/server/internal/database"
	"dogear/server/internal/jobs"
	"dogear/server/internal/media"
	"dogear/server/internal/push"
)

// Options is what an entry point or a test passes in. Logger, Clock and AppLinkPrefix are required.
type Options struct {
	Logger *slog.Logger
	Clock  clock.Clock
	// AppLinkPrefix starts the links that open the app, such as "dogear://".
	AppLinkPrefix string
	// NewPushSender replaces the push gateway.
	NewPushSender func(*push.Registry) push.Sender
	// SocketOrigins are the browser origins that may open /ws.
	SocketOrigins []string
	// WrapHandler adds middleware or routes around the router.
	WrapHandler func(http.Handler) http.Handler
	// HTTPListener replaces listening on HTTP_ADDR.
	HTTPListener net.Listener
	// QueryTracer observes every SQL statement.
	QueryTracer pgx.QueryTracer
}

// App is one running server instance.
type App struct {
	config  config.Config
	options Options

	db       *gorm.DB
	pool     *sql.DB
	bucket   *blob.Bucket
	listener *database.Listener
	jobs     *jobs.Runner
	metrics  *prometheus.Registry

	serveErrors   chan error
	stopFunctions []func()
}

// Start applies migrations and begins to serve HTTP and jobs. ctx bounds the start-up only.
func Start(ctx context.Context, settings config.Config, options Options) (*App, error) {
	const serverCount = 2
	app := &App{config: settings, options: options, serveErrors: make(chan error, serverCount)}
	if err := app.start(ctx); err != nil {
		app.Stop()
		return nil, err
	}
	return app, nil
}

// Wait blocks until ctx ends or an HTTP server fails, and then stops the app.
func (a *App) Wait(ctx context.Context) error {
	defer a.Stop()
	select {
	case <-ctx.Done():
		return nil
	case err := <-a.serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	}
}

// Stop finishes running requests and jobs, and releases everything in reverse order of start.
func (a *App) Stop() {
	for _, stop := range slices.Backward(a.stopFunctions) {
		stop()
	}
	a.stopFunctions = nil
}

func (a *App) deferStop(stop func()) {
	a.stopFunctions = append(a.stopFunctions, stop)
}

func (a *App) start(ctx context.Context) error {
	if err := a.openResources(ctx); err != nil {
		return err
	}
	dependencies, err := a.wireFeatures()
	if err != nil {
		return err
	}
	stopListener, err := a.listener.Start(ctx)
	if err != nil {
		return err
	}
	a.deferStop(stopListener)
	stopJobs, err := a.jobs.Start(ctx)
	if err != nil {
		return err
	}
	a.deferStop(stopJobs)
	if err := a.serveMetrics(ctx); err != nil {
		return err
	}
	return a.serveAPI(ctx, dependencies)
}

func (a *App) openResources(ctx context.Context) (err error) {
	a.db, a.pool, err = database.Open(database.Options{
		URL:      a.config.DatabaseURL,
		PoolSize: a.config.DatabasePoolSize,
		Clock:    a.options.Clock,
		Tracer:   a.options.QueryTracer,
	})
	if err != nil {
		return err
	}
	a.deferStop(func() { _ = a.pool.Close() })
	if err := database.Migrate(ctx, a.pool); err != nil {
		return err
	}

	if a.bucket, err = media.OpenBucket(ctx, a.config.MediaBucketURL); err != nil {
		return fmt.Errorf("open MEDIA_BUCKET_URL: %w", err)
	}
	a.deferStop(func() { _ = a.bucket.Close() })

	a.metrics = prometheus.NewRegistry()
	a.listener = database.NewListener(a.config.DatabaseURL, a.options.Logger)
	a.jobs, err = jobs.NewRunner(a.db, a.listener, a.config.RedisURL, a.options.Logger)
	return err
}

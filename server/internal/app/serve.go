package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"dogear/server/internal/api"
	"dogear/server/internal/jobs"
)

const shutdownTimeout = 10 * time.Second

func (a *App) serveAPI(ctx context.Context, dependencies api.Dependencies) error {
	handler, err := api.NewRouter(dependencies)
	if err != nil {
		return err
	}
	if a.options.WrapHandler != nil {
		handler = a.options.WrapHandler(handler)
	}
	listener := a.options.HTTPListener
	if listener == nil {
		if listener, err = new(net.ListenConfig).Listen(ctx, "tcp", a.config.HTTPAddr); err != nil {
			return fmt.Errorf("listen on HTTP_ADDR: %w", err)
		}
	}
	a.serve("api", listener, handler)
	return nil
}

func (a *App) serveMetrics(ctx context.Context) error {
	if a.config.MetricsAddr == "" {
		return nil
	}
	a.metrics.MustRegister(
		jobs.NewOldestAgeGauge(a.db),
		collectors.NewDBStatsCollector(a.pool, "dogear"),
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
	)
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", a.config.MetricsAddr)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDR: %w", err)
	}
	routes := http.NewServeMux()
	routes.Handle("GET /metrics", promhttp.HandlerFor(a.metrics, promhttp.HandlerOpts{}))
	a.serve("metrics", listener, routes)
	return nil
}

func (a *App) serve(name string, listener net.Listener, handler http.Handler) {
	logger := a.options.Logger.With("server", name)
	server := api.NewServer(handler)
	server.ErrorLog = slog.NewLogLogger(logger.Handler(), slog.LevelWarn)
	go func() {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			a.serveErrors <- err
		}
	}()
	logger.Info("listening", "address", listener.Addr().String())

	a.deferStop(func() {
		ctx, cancel := context.WithTimeout(context.Background(), shutdownTimeout)
		defer cancel()
		if err := server.Shutdown(ctx); err != nil {
			logger.Warn("shutdown interrupted running requests", "error", errors.Join(err, server.Close()))
		}
	})
}

package api

import (
	"log/slog"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// observeRequests logs and times each request by route pattern, because paths hold photo keys and
// query strings hold tokens.
func observeRequests(logger *slog.Logger, metrics prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "dogear_http_request_duration_seconds",
		Help:    "Time from the request's headers to the end of its handler.",
		Buckets: prometheus.ExponentialBuckets(0.001, 2, 14),
	}, []string{"route", "status"})

	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()
		duration := time.Since(startedAt)

		routeName := "unmatched"
		if c.FullPath() != "" {
			routeName = c.Request.Method + " " + c.FullPath()
		}
		status := c.Writer.Status()
		durations.WithLabelValues(routeName, strconv.Itoa(status)).Observe(duration.Seconds())

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("route", routeName),
			slog.Int("status", status),
			slog.Int64("duration_us", duration.Microseconds()),
		}
		if cause := c.Errors.Last(); cause != nil {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", cause.Error()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

package apitest

import (
	"net/http"
	"regexp"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/app"
	"dogear/server/internal/config"
	"dogear/server/internal/testenv"
)

func enableMetrics(settings *config.Config, _ *app.Options) {
	settings.MetricsAddr = "127.0.0.1:0"
}

func scrapeMetrics(env *testenv.Env) string {
	address := regexp.MustCompile(`server=metrics address=(\S+)`).FindStringSubmatch(env.Logs.String())[1]
	client := env.Anonymous.WithToken("")
	client.BaseURL = "http://" + address
	return string(client.Get("/metrics").RequireStatus(http.StatusOK).Body)
}

func TestMetricsCountRequestsByRoute(t *testing.T) {
	env := testenv.Start(t, enableMetrics)

	env.Anonymous.Get("/healthz")

	assert.Contains(t, scrapeMetrics(env), `dogear_http_request_duration_seconds_count{route="GET /healthz",status="200"} 1`)
}

func TestMetricsReportTheAgeOfTheOldestJob(t *testing.T) {
	env := testenv.Start(t, enableMetrics)
	env.Exec("INSERT INTO job_outbox (kind, run_at) VALUES ('unhandled', now() - interval '1 hour')")

	match := regexp.MustCompile(`\ndogear_job_outbox_oldest_age_seconds (\S+)`).FindStringSubmatch(scrapeMetrics(env))

	ageSeconds, err := strconv.ParseFloat(match[1], 64)
	require.NoError(t, err)
	assert.InDelta(t, 3600, ageSeconds, 60)
}

func TestMetricsAreNotOnThePublicAddress(t *testing.T) {
	env := testenv.Start(t, enableMetrics)

	env.Anonymous.Get("/metrics").RequireStatus(http.StatusNotFound)
}

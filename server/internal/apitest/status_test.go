package apitest

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/app"
	"dogear/server/internal/config"
	"dogear/server/internal/testenv"
)

func startBehindDatabaseProxy(t *testing.T) (*testenv.Env, *testenv.Proxy) {
	var proxy *testenv.Proxy
	env := testenv.Start(t, func(settings *config.Config, _ *app.Options) {
		proxy = testenv.StartProxy(t, settings.DatabaseURL)
		settings.DatabaseURL = proxy.URL
	})
	return env, proxy
}

func TestCampusConfigIsPublic(t *testing.T) {
	env := testenv.Start(t)

	campus := testenv.Decode[apitypes.CampusConfig](env.Anonymous.Get("/config"))

	assert.Equal(t, "example.edu", campus.UniversityDomain)
	assert.Equal(t, env.BaseURL, campus.PublicURL)
	assert.NotEmpty(t, campus.MeetupSpots)
}

func TestReadinessFollowsTheDatabase(t *testing.T) {
	env, proxy := startBehindDatabaseProxy(t)

	proxy.Interrupt()
	testenv.WaitUntil(t, "the server is not ready", func() bool {
		return env.Anonymous.Get("/readyz").Status == http.StatusServiceUnavailable
	})
	env.Anonymous.Get("/healthz").RequireStatus(http.StatusOK)

	proxy.Restore()
	testenv.WaitUntil(t, "the server is ready", func() bool { return env.Anonymous.Get("/readyz").Status == http.StatusOK })
}

func TestDatabaseOutageSignsNobodyOut(t *testing.T) {
	env, proxy := startBehindDatabaseProxy(t)
	maya := env.CreateStudent("Maya")

	proxy.Interrupt()

	testenv.WaitUntil(t, "the outage is reported", func() bool {
		status := maya.Get("/listings/invalid").Status
		assert.NotEqual(t, http.StatusUnauthorized, status)
		return status == http.StatusServiceUnavailable
	})
}

func TestRequestLogHoldsOnlyTheRoutePattern(t *testing.T) {
	env := testenv.Start(t)

	env.Anonymous.Get("/books/private-path?q=private-query")
	env.Anonymous.Get("/private-unknown-path")
	env.Stop()

	assert.Contains(t, env.Logs.String(), "GET /books/:isbn")
	assert.NotContains(t, env.Logs.String(), "private-")
}

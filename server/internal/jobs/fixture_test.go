package jobs_test

import (
	"context"
	"log/slog"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"dogear/server/internal/database"
	"dogear/server/internal/jobs"
	"dogear/server/internal/testenv"
)

type payload struct {
	Number int `json:"number"`
}

const (
	urgentJob jobs.Kind[payload] = "test.urgent"
	bulkJob   jobs.Kind[payload] = "test.bulk"
)

type fixture struct {
	*testenv.Database
	t        *testing.T
	logs     *testenv.Logs
	redisURL string
	runCount atomic.Int32
}

func createFixture(t *testing.T) *fixture {
	return &fixture{Database: testenv.CreateDatabase(t), t: t, logs: &testenv.Logs{}, redisURL: testenv.GetRedisURL()}
}

// startRunner starts an instance whose urgent job calls run; register adds other handlers.
func (f *fixture) startRunner(run func(payload) error, register ...func(*jobs.Runner)) {
	logger := slog.New(slog.NewTextHandler(f.logs, nil))
	listener := database.NewListener(f.URL, logger)
	runner, err := jobs.NewRunner(f.DB, listener, f.redisURL, logger)
	require.NoError(f.t, err)
	jobs.Handle(runner, urgentJob, jobs.Urgent, func(_ context.Context, received payload) error {
		f.runCount.Add(1)
		return run(received)
	})
	for _, registerHandler := range register {
		registerHandler(runner)
	}
	for _, start := range []func(context.Context) (func(), error){listener.Start, runner.Start} {
		stop, err := start(f.t.Context())
		require.NoError(f.t, err)
		f.t.Cleanup(stop)
	}
}

func (f *fixture) countJobs(kind jobs.Kind[payload]) int {
	var rowCount int
	require.NoError(f.t, f.DB.Raw("SELECT count(*) FROM job_outbox WHERE kind = ?", kind).Scan(&rowCount).Error)
	return rowCount
}

func (f *fixture) waitForJobs(kind jobs.Kind[payload]) {
	testenv.WaitUntil(f.t, "the jobs are finished", func() bool { return f.countJobs(kind) == 0 })
}

func (f *fixture) waitForLog(message string) {
	testenv.WaitUntil(f.t, "the log has "+message, func() bool { return strings.Contains(f.logs.String(), message) })
}

func returnSuccess(payload) error { return nil }

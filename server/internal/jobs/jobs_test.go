package jobs_test

import (
	"context"
	"fmt"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/jobs"
	"dogear/server/internal/testenv"
)

func TestEachJobRunsOnceAcrossInstances(t *testing.T) {
	const jobCount = 150
	f := createFixture(t)
	var sum atomic.Int64
	for range 2 {
		f.startRunner(func(received payload) error {
			sum.Add(int64(received.Number))
			return nil
		})
	}

	for number := range jobCount {
		require.NoError(t, urgentJob.Enqueue(f.DB, payload{Number: number}))
	}

	f.waitForJobs(urgentJob)
	assert.EqualValues(t, jobCount, f.runCount.Load())
	assert.EqualValues(t, jobCount*(jobCount-1)/2, sum.Load())
}

func TestADelayedJobWaitsForItsTime(t *testing.T) {
	f := createFixture(t)
	require.NoError(t, urgentJob.Schedule(f.DB, payload{}, jobs.Schedule{RunAt: f.Clock.Now().Add(time.Hour)}))
	require.NoError(t, urgentJob.Enqueue(f.DB, payload{}))
	f.startRunner(returnSuccess)
	testenv.WaitUntil(t, "the due job is finished", func() bool { return f.countJobs(urgentJob) == 1 })
	require.EqualValues(t, 1, f.runCount.Load())

	f.Clock.Advance(time.Hour)

	f.waitForJobs(urgentJob)
}

func TestAUniqueKeyDropsTheSecondJob(t *testing.T) {
	f := createFixture(t)

	for range 2 {
		require.NoError(t, urgentJob.Schedule(f.DB, payload{}, jobs.Schedule{UniqueKey: "key"}))
	}

	assert.Equal(t, 1, f.countJobs(urgentJob))
}

func TestAJobThatPanicsIsRetried(t *testing.T) {
	f := createFixture(t)
	f.startRunner(func(payload) error {
		if f.runCount.Load() == 1 {
			panic("first attempt")
		}
		return nil
	})

	require.NoError(t, urgentJob.Enqueue(f.DB, payload{}))

	f.waitForJobs(urgentJob)
	assert.EqualValues(t, 2, f.runCount.Load())
}

func TestAPermanentFailureIsNotRetried(t *testing.T) {
	f := createFixture(t)
	f.startRunner(func(payload) error { return fmt.Errorf("%w: unknown mailbox", jobs.ErrPermanent) })

	require.NoError(t, urgentJob.Enqueue(f.DB, payload{}))

	f.waitForJobs(urgentJob)
	assert.EqualValues(t, 1, f.runCount.Load())
}

func TestAfterThreeDaysAFailureDropsOnlyAnExpiringJob(t *testing.T) {
	f := createFixture(t)
	require.NoError(t, urgentJob.Enqueue(f.DB, payload{}))
	require.NoError(t, bulkJob.Enqueue(f.DB, payload{}))
	f.Clock.Advance(73 * time.Hour)

	f.startRunner(func(payload) error { return assert.AnError }, func(runner *jobs.Runner) {
		jobs.HandleExpiring(runner, bulkJob, jobs.Bulk, func(context.Context, payload) error { return assert.AnError })
	})

	f.waitForJobs(bulkJob)
	f.waitForLog("is_retried=true")
	assert.Equal(t, 1, f.countJobs(urgentJob))
}

func TestBulkWorkDoesNotDelayAnUrgentJob(t *testing.T) {
	const bulkJobCount = 50
	f := createFixture(t)
	for range bulkJobCount {
		require.NoError(t, bulkJob.Enqueue(f.DB, payload{}))
	}
	f.startRunner(returnSuccess, func(runner *jobs.Runner) {
		jobs.Handle(runner, bulkJob, jobs.Bulk, func(context.Context, payload) error {
			<-t.Context().Done()
			return nil
		})
	})

	require.NoError(t, urgentJob.Enqueue(f.DB, payload{}))

	f.waitForJobs(urgentJob)
	assert.Equal(t, bulkJobCount, f.countJobs(bulkJob))
}

func TestAPeriodicJobRunsOncePerIntervalAcrossInstances(t *testing.T) {
	f := createFixture(t)
	for range 2 {
		f.startRunner(returnSuccess, func(runner *jobs.Runner) {
			jobs.HandlePeriodic(runner, "test.periodic", time.Hour, func(context.Context) error {
				f.runCount.Add(1)
				return nil
			})
		})
	}

	for range 2 {
		f.Clock.Advance(time.Hour)
		testenv.WaitUntil(t, "the job is rescheduled", func() bool {
			var runAt time.Time
			require.NoError(t, f.DB.Raw("SELECT run_at FROM job_outbox").Row().Scan(&runAt))
			return runAt.Sub(f.Clock.Now()) > 30*time.Minute
		})
	}

	assert.EqualValues(t, 2, f.runCount.Load())
}

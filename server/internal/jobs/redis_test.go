package jobs_test

import (
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/testenv"
)

// pauseUrgentQueue keeps the tasks of the fixture's own queue in Redis.
func (f *fixture) pauseUrgentQueue() (*asynq.Inspector, string) {
	var queueName string
	require.NoError(f.t, f.DB.Raw(
		"SELECT datname || '-' || oid || ':urgent' FROM pg_database WHERE datname = current_database()").
		Scan(&queueName).Error)
	redis, err := asynq.ParseRedisURI(f.redisURL)
	require.NoError(f.t, err)
	inspector := asynq.NewInspector(redis)
	f.t.Cleanup(func() { assert.NoError(f.t, inspector.Close()) })
	require.NoError(f.t, inspector.PauseQueue(queueName))
	return inspector, queueName
}

func waitForTaskCount(t *testing.T, inspector *asynq.Inspector, queueName string, expected int) {
	testenv.WaitUntil(t, "the queue has the expected size", func() bool {
		queue, err := inspector.GetQueueInfo(queueName)
		return err == nil && queue.Size == expected
	})
}

func TestAJobRunsOnceRedisComesUpAfterTheServer(t *testing.T) {
	f := createFixture(t)
	proxy := testenv.StartProxy(t, f.redisURL)
	f.redisURL = proxy.URL
	proxy.Interrupt()
	f.startRunner(returnSuccess)
	require.NoError(t, urgentJob.Enqueue(f.DB, payload{}))
	f.waitForLog("job dispatch failed")

	proxy.Restore()

	f.waitForJobs(urgentJob)
	assert.EqualValues(t, 1, f.runCount.Load())
}

func TestAJobLostInRedisRunsAfterItsLease(t *testing.T) {
	f := createFixture(t)
	inspector, queueName := f.pauseUrgentQueue()
	f.startRunner(returnSuccess)
	require.NoError(t, urgentJob.Enqueue(f.DB, payload{}))
	waitForTaskCount(t, inspector, queueName, 1)
	_, err := inspector.DeleteAllPendingTasks(queueName)
	require.NoError(t, err)
	require.NoError(t, inspector.UnpauseQueue(queueName))

	f.Clock.Advance(time.Minute)

	f.waitForJobs(urgentJob)
	assert.EqualValues(t, 1, f.runCount.Load())
}

func TestAJobThatWasEnqueuedTwiceRunsOnce(t *testing.T) {
	f := createFixture(t)
	inspector, queueName := f.pauseUrgentQueue()
	f.startRunner(returnSuccess)
	require.NoError(t, urgentJob.Enqueue(f.DB, payload{}))
	waitForTaskCount(t, inspector, queueName, 1)
	f.Clock.Advance(time.Minute)
	waitForTaskCount(t, inspector, queueName, 2)

	require.NoError(t, inspector.UnpauseQueue(queueName))

	waitForTaskCount(t, inspector, queueName, 0)
	assert.EqualValues(t, 1, f.runCount.Load())
}

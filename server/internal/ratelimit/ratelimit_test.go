package ratelimit_test

import (
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
	"dogear/server/internal/ratelimit"
	"dogear/server/internal/testenv"
)

var oncePerHour = ratelimit.Rule{Name: "test", Limit: 1, Window: time.Hour}

func TestConcurrentHitsStopAtTheLimit(t *testing.T) {
	db := testenv.CreateDatabase(t).DB
	rule := ratelimit.Rule{Name: "test", Limit: 5, Window: time.Hour}

	var allowedCount atomic.Int32
	var group sync.WaitGroup
	for range 20 {
		group.Go(func() {
			if rule.Consume(db, "maya") == nil {
				allowedCount.Add(1)
			}
		})
	}
	group.Wait()

	assert.EqualValues(t, 5, allowedCount.Load())
}

func TestRefusalSaysWhenTheWindowEnds(t *testing.T) {
	database := testenv.CreateDatabase(t)
	require.NoError(t, oncePerHour.Consume(database.DB, "maya"))
	database.Clock.Advance(20 * time.Minute)

	refusal := apperror.From(oncePerHour.Consume(database.DB, "maya"))

	assert.Equal(t, apitypes.ErrorCodeRate, refusal.Code)
	assert.InDelta(t, 40, refusal.RetryAfter.Minutes(), 1)
}

func TestANewWindowAllowsHitsAgain(t *testing.T) {
	database := testenv.CreateDatabase(t)
	require.NoError(t, oncePerHour.Consume(database.DB, "maya"))

	database.Clock.Advance(time.Hour)

	assert.NoError(t, oncePerHour.Consume(database.DB, "maya"))
	assert.Error(t, oncePerHour.Consume(database.DB, "maya"))
}

func TestSubjectsAreCountedSeparately(t *testing.T) {
	db := testenv.CreateDatabase(t).DB
	require.NoError(t, oncePerHour.Consume(db, "maya"))

	assert.NoError(t, oncePerHour.Consume(db, "ben"))
}

func TestRollbackReturnsTheHit(t *testing.T) {
	db := testenv.CreateDatabase(t).DB
	tx := db.Begin()
	require.NoError(t, oncePerHour.Consume(tx, "maya"))

	require.NoError(t, tx.Rollback().Error)

	assert.NoError(t, oncePerHour.Consume(db, "maya"))
}

func TestCleanupDeletesOnlyEndedWindows(t *testing.T) {
	env := testenv.Start(t)
	require.NoError(t, oncePerHour.Consume(env.DB, "maya"))
	require.NoError(t, oncePerHour.Consume(env.DB, "ben"))
	env.Exec("UPDATE rate_limits SET expires_at = now() WHERE key = (SELECT min(key) FROM rate_limits)")

	env.RunPeriodicJob("rate_limits.delete_expired")

	assert.Equal(t, 1, env.CountRows("rate_limits"))
}

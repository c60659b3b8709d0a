package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/database"
	"dogear/server/internal/testenv"
)

func TestTextArraySurvivesARoundTrip(t *testing.T) {
	db := testenv.CreateDatabase(t).DB

	for _, expected := range []database.TextArray{{}, {"CHM 113", `a,"b"\`, "NULL", ""}} {
		var row struct{ Items database.TextArray }
		require.NoError(t, db.Raw("SELECT ?::text[] AS items", expected).Scan(&row).Error)

		assert.Equal(t, expected, row.Items)
	}
}

func TestATerminatedConnectionCountsAsAnOutage(t *testing.T) {
	db := testenv.CreateDatabase(t).DB

	err := db.Exec("SELECT pg_terminate_backend(pg_backend_pid())").Error

	assert.True(t, database.IsUnavailable(err))
}

func TestAFaultyStatementIsNoOutage(t *testing.T) {
	db := testenv.CreateDatabase(t).DB

	assert.False(t, database.IsUnavailable(db.Exec("SELECT 1 / 0").Error))
}

func TestADeadlockCountsAsAnOutage(t *testing.T) {
	db := testenv.CreateDatabase(t).DB

	err := db.Exec("DO $$ BEGIN RAISE deadlock_detected; END $$").Error

	assert.True(t, database.IsUnavailable(err))
}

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

func TestIsViolationMatchesTheConstraintName(t *testing.T) {
	db := testenv.CreateDatabase(t).DB

	err := db.Exec("INSERT INTO job_outbox (kind, unique_key) VALUES ('a', 'key'), ('b', 'key')").Error

	assert.True(t, database.IsViolation(err, "job_outbox_unique_key_key"))
	assert.False(t, database.IsViolation(err, "job_outbox_pkey"))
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

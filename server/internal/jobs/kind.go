// Package jobs runs side effects at least once. A job is a job_outbox row, written in the
// transaction that causes it. The row owns attempts and backoff; Redis only hands it to a worker.
package jobs

import (
	"database/sql"
	"encoding/json"
	"fmt"
	"time"

	"gorm.io/gorm"
)

// Kind names a job and fixes its payload type. Payloads hold IDs only.
type Kind[Payload any] string

// Schedule delays or de-duplicates a job.
type Schedule struct {
	// RunAt is the earliest start; the zero value means now.
	RunAt time.Time
	// UniqueKey, when set, drops this job if an unfinished job has the same key.
	UniqueKey string
}

// Enqueue adds a job that runs if and when tx commits.
func (k Kind[Payload]) Enqueue(tx *gorm.DB, payload Payload) error {
	return k.Schedule(tx, payload, Schedule{})
}

// Schedule is Enqueue with a start time or a unique key.
func (k Kind[Payload]) Schedule(tx *gorm.DB, payload Payload, schedule Schedule) error {
	encoded, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode %s payload: %w", k, err)
	}
	if schedule.RunAt.IsZero() {
		schedule.RunAt = tx.NowFunc()
	}
	uniqueKey := sql.NullString{String: schedule.UniqueKey, Valid: schedule.UniqueKey != ""}
	return tx.Exec(`
		INSERT INTO job_outbox (kind, payload, run_at, unique_key) VALUES (?, ?, ?, ?)
		ON CONFLICT (unique_key) DO NOTHING`,
		string(k), string(encoded), schedule.RunAt, uniqueKey).Error
}

// Cancel drops the unfinished job that has uniqueKey, if there is one.
func Cancel(tx *gorm.DB, uniqueKey string) error {
	return tx.Exec("DELETE FROM job_outbox WHERE unique_key = ?", uniqueKey).Error
}

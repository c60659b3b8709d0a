package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"runtime/debug"
	"time"

	"github.com/hibiken/asynq"
)

const (
	// jobTimeout is below leaseDuration, so that a job never runs twice at the same time.
	jobTimeout  = 25 * time.Second
	maxBackoff  = 5 * time.Minute
	maxRetryAge = 3 * 24 * time.Hour
)

type job struct {
	ID           int64
	Kind         string
	Payload      []byte
	AttemptCount int
	CreatedAt    time.Time
}

// processTask reports no failure to asynq, because the row is claimed again when its lease ends.
func (r *Runner) processTask(ctx context.Context, task *asynq.Task) error {
	if err := r.processClaim(ctx, task.Payload()); err != nil {
		r.logger.Warn("job state was not updated", "error", err)
	}
	return nil
}

func (r *Runner) processClaim(ctx context.Context, encodedClaim []byte) error {
	var claimed claim
	if err := json.Unmarshal(encodedClaim, &claimed); err != nil {
		return fmt.Errorf("decode claim: %w", err)
	}
	var started job
	result := r.db.WithContext(ctx).Raw(`
		UPDATE job_outbox SET attempt_count = attempt_count + 1, run_at = ?
		WHERE id = ? AND attempt_count = ?
		RETURNING id, kind, payload, attempt_count, created_at`,
		r.db.NowFunc().Add(leaseDuration), claimed.ID, claimed.AttemptCount).Scan(&started)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return r.recordResult(ctx, started, r.runJob(ctx, started))
}

func (r *Runner) runJob(ctx context.Context, started job) (err error) {
	handler, ok := r.handlers[started.Kind]
	if !ok {
		return errors.New("this instance has no handler for the kind")
	}
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	ctx, cancel := context.WithTimeout(ctx, jobTimeout)
	defer cancel()
	return handler.run(ctx, started.Payload)
}

func (r *Runner) recordResult(ctx context.Context, finished job, jobErr error) error {
	db := r.db.WithContext(ctx)
	if jobErr != nil {
		isExpired := r.handlers[finished.Kind].isExpiring && db.NowFunc().Sub(finished.CreatedAt) > maxRetryAge
		isRetried := !isExpired && !errors.Is(jobErr, ErrPermanent)
		r.logger.Warn("job failed", "kind", finished.Kind, "id", finished.ID,
			"attempt_count", finished.AttemptCount, "is_retried", isRetried, "error", jobErr)
		if isRetried {
			runAt := db.NowFunc().Add(computeBackoff(finished.AttemptCount))
			return db.Exec("UPDATE job_outbox SET run_at = ? WHERE id = ?", runAt, finished.ID).Error
		}
	}
	if interval := r.handlers[finished.Kind].interval; interval > 0 {
		// The new ID invalidates duplicate tasks of the finished run.
		return db.Exec(
			"UPDATE job_outbox SET id = DEFAULT, attempt_count = 0, created_at = DEFAULT, run_at = ? WHERE id = ?",
			db.NowFunc().Add(interval), finished.ID).Error
	}
	return db.Exec("DELETE FROM job_outbox WHERE id = ?", finished.ID).Error
}

// computeBackoff doubles from one second up to maxBackoff.
func computeBackoff(attemptCount int) time.Duration {
	const maxExponent = 16
	return min(time.Second<<min(attemptCount-1, maxExponent), maxBackoff)
}

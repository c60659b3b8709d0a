package jobs

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
	"gorm.io/gorm"

	"dogear/server/internal/database"
)

const (
	// leaseDuration is how long a job that was lost in Redis or with its worker waits to be claimed again.
	leaseDuration = 30 * time.Second
	pollInterval  = 200 * time.Millisecond
	failureDelay  = time.Second
	batchSize     = 100
	taskType      = "outbox"
)

// claim is the payload of an asynq task. AttemptCount fences it: of several tasks for the same
// attempt, only the first runs the job.
type claim struct {
	ID           int64 `json:"id"`
	AttemptCount int   `json:"attemptCount"`
}

func (r *Runner) wakeDispatchers() {
	for _, signal := range r.wakeSignals {
		select {
		case signal <- struct{}{}:
		default:
		}
	}
}

func (r *Runner) runDispatcher(ctx context.Context, queue Queue, queueName string) {
	client := asynq.NewClient(r.redis)
	defer client.Close()
	kinds := r.listKinds(queue)

	for ctx.Err() == nil {
		claimCount, err := r.dispatchBatch(ctx, client, queueName, kinds)
		delay, wakeSignal := pollInterval, r.wakeSignals[queue]
		switch {
		case err != nil && ctx.Err() == nil:
			r.logger.Warn("job dispatch failed", "queue", queue, "error", err)
			delay, wakeSignal = failureDelay, nil
		case claimCount == batchSize:
			continue
		}
		select {
		case <-ctx.Done():
		case <-wakeSignal:
		case <-time.After(delay):
		}
	}
}

func (r *Runner) listKinds(queue Queue) database.TextArray {
	var kinds database.TextArray
	for kind, handler := range r.handlers {
		if handler.queue == queue {
			kinds = append(kinds, kind)
		}
	}
	return kinds
}

// dispatchBatch enqueues inside the claiming transaction, so a Redis outage leaves the rows due.
func (r *Runner) dispatchBatch(
	ctx context.Context, client *asynq.Client, queueName string, kinds database.TextArray,
) (int, error) {
	var claims []claim
	err := r.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		now := tx.NowFunc()
		err := tx.Raw(`
			UPDATE job_outbox SET run_at = ?
			WHERE id = ANY(ARRAY(
				SELECT id FROM job_outbox WHERE run_at <= ? AND kind = ANY(?)
				ORDER BY run_at LIMIT ? FOR UPDATE SKIP LOCKED))
			RETURNING id, attempt_count`,
			now.Add(leaseDuration), now, kinds, batchSize).Scan(&claims).Error
		if err != nil {
			return fmt.Errorf("claim jobs: %w", err)
		}
		for _, claimed := range claims {
			if err := enqueueTask(ctx, client, queueName, claimed); err != nil {
				return fmt.Errorf("enqueue job %d: %w", claimed.ID, err)
			}
		}
		return nil
	})
	return len(claims), err
}

func enqueueTask(ctx context.Context, client *asynq.Client, queueName string, claimed claim) error {
	payload, err := json.Marshal(claimed)
	if err != nil {
		return err
	}
	_, err = client.EnqueueContext(ctx, asynq.NewTask(taskType, payload), asynq.Queue(queueName), asynq.MaxRetry(0))
	return err
}

package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"gorm.io/gorm"

	"dogear/server/internal/database"
)

// Queue selects a group of workers. Each queue has its own dispatcher and workers.
type Queue string

// The queues.
const (
	// Urgent is for work that a student is waiting for, such as mail and message pushes.
	Urgent Queue = "urgent"
	// Bulk is for fan-out and cleanup.
	Bulk Queue = "bulk"
)

const (
	// wakeChannel is notified by the insert trigger on job_outbox.
	wakeChannel       = "dogear_jobs"
	taskCheckInterval = 50 * time.Millisecond
)

var workerCounts = map[Queue]int{Urgent: 16, Bulk: 4}

// ErrPermanent drops the job whose error wraps it. Every other error is retried.
var ErrPermanent = errors.New("permanent job failure")

type handler struct {
	queue Queue
	run   func(ctx context.Context, payload []byte) error
	// interval is the time between runs of a periodic job, and zero otherwise.
	interval time.Duration
	// isExpiring drops a job that still fails after maxRetryAge.
	isExpiring bool
}

// Runner dispatches and runs the jobs whose kinds are registered with it.
type Runner struct {
	db          *gorm.DB
	redis       asynq.RedisConnOpt
	logger      *slog.Logger
	handlers    map[string]handler
	wakeSignals map[Queue]chan struct{}
}

// NewRunner returns a runner that listener wakes. It does not need Redis to be up.
func NewRunner(db *gorm.DB, listener *database.Listener, redisURL string, logger *slog.Logger) (*Runner, error) {
	redis, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	runner := &Runner{
		db:          db,
		redis:       redis,
		logger:      logger,
		handlers:    map[string]handler{},
		wakeSignals: map[Queue]chan struct{}{Urgent: make(chan struct{}, 1), Bulk: make(chan struct{}, 1)},
	}
	listener.Subscribe(database.Subscription{
		Channel:            wakeChannel,
		OnNotification:     func(string) { runner.wakeDispatchers() },
		OnConnectionChange: func(bool) { runner.wakeDispatchers() },
	})
	return runner, nil
}

// Handle registers run for kind, before Start. run must be idempotent and finish within 25 seconds.
func Handle[Payload any](runner *Runner, kind Kind[Payload], queue Queue, run func(context.Context, Payload) error) {
	runner.handlers[string(kind)] = handler{queue: queue, run: func(ctx context.Context, encoded []byte) error {
		var payload Payload
		if err := json.Unmarshal(encoded, &payload); err != nil {
			return fmt.Errorf("%w: decode payload: %w", ErrPermanent, err)
		}
		return run(ctx, payload)
	}}
}

// HandleExpiring is Handle for a job whose effect is useless when late. A failure more than three
// days after the job was enqueued drops it.
func HandleExpiring[Payload any](runner *Runner, kind Kind[Payload], queue Queue, run func(context.Context, Payload) error) {
	Handle(runner, kind, queue, run)
	registered := runner.handlers[string(kind)]
	registered.isExpiring = true
	runner.handlers[string(kind)] = registered
}

// HandlePeriodic registers run for once per interval across all instances, before Start. Its one
// job_outbox row is rescheduled rather than deleted, so the schedule survives restarts.
func HandlePeriodic(runner *Runner, kind string, interval time.Duration, run func(context.Context) error) {
	runner.handlers[kind] = handler{queue: Bulk, interval: interval, run: func(ctx context.Context, _ []byte) error {
		return run(ctx)
	}}
}

// Start begins to run jobs. The returned function stops the runner and waits for running jobs.
func (r *Runner) Start(ctx context.Context) (stop func(), err error) {
	if err := r.schedulePeriodicJobs(ctx); err != nil {
		return nil, err
	}
	// Queue names are per database, so that installations can share a Redis.
	var prefix string
	err = r.db.WithContext(ctx).
		Raw("SELECT datname || '-' || oid FROM pg_database WHERE datname = current_database()").
		Scan(&prefix).Error
	if err != nil {
		return nil, fmt.Errorf("read database identity: %w", err)
	}

	ctx, cancel := context.WithCancel(context.WithoutCancel(ctx))
	var group sync.WaitGroup
	stop = func() {
		cancel()
		group.Wait()
	}
	for queue := range workerCounts {
		queueName := prefix + ":" + string(queue)
		workers := r.newWorkers(queue, queueName)
		if err := workers.Start(asynq.HandlerFunc(r.processTask)); err != nil {
			stop()
			return nil, fmt.Errorf("start %s workers: %w", queue, err)
		}
		group.Go(func() {
			defer workers.Shutdown()
			r.runDispatcher(ctx, queue, queueName)
		})
	}
	return stop, nil
}

func (r *Runner) newWorkers(queue Queue, queueName string) *asynq.Server {
	return asynq.NewServer(r.redis, asynq.Config{
		Concurrency:       workerCounts[queue],
		Queues:            map[string]int{queueName: 1},
		TaskCheckInterval: taskCheckInterval,
		Logger:            asynqLogger{r.logger},
		LogLevel:          asynq.WarnLevel,
	})
}

func (r *Runner) schedulePeriodicJobs(ctx context.Context) error {
	for kind, handler := range r.handlers {
		if handler.interval == 0 {
			continue
		}
		schedule := Schedule{RunAt: r.db.NowFunc().Add(handler.interval), UniqueKey: kind}
		if err := Kind[struct{}](kind).Schedule(r.db.WithContext(ctx), struct{}{}, schedule); err != nil {
			return fmt.Errorf("schedule %s: %w", kind, err)
		}
	}
	return nil
}

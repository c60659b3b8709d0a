package database

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
)

const (
	reconnectDelay = 250 * time.Millisecond
	pingInterval   = 10 * time.Second
)

// Subscription receives the notifications of one channel. Its functions run in order on the
// listener's goroutine and must not block.
type Subscription struct {
	Channel        string
	OnNotification func(payload string)
	// OnConnectionChange reports false when notifications start being lost, and true when the
	// listener is connected, the first time included.
	OnConnectionChange func(isConnected bool)
}

// Listener holds one LISTEN connection for all subscriptions and reconnects when it is lost.
type Listener struct {
	databaseURL   string
	logger        *slog.Logger
	subscriptions []Subscription
	ready         chan struct{}
}

// NewListener returns a listener that connects in Start.
func NewListener(databaseURL string, logger *slog.Logger) *Listener {
	return &Listener{databaseURL: databaseURL, logger: logger, ready: make(chan struct{})}
}

// Subscribe adds a subscription. It must be called before Start.
func (l *Listener) Subscribe(subscription Subscription) {
	l.subscriptions = append(l.subscriptions, subscription)
}

// Start returns once the listener is connected. ctx bounds only that wait.
func (l *Listener) Start(ctx context.Context) (stop func(), err error) {
	runCtx, cancel := context.WithCancel(context.WithoutCancel(ctx))
	var group sync.WaitGroup
	group.Go(func() { l.run(runCtx) })
	stop = func() {
		cancel()
		group.Wait()
	}
	select {
	case <-l.ready:
		return stop, nil
	case <-ctx.Done():
		stop()
		return nil, fmt.Errorf("connect database listener: %w", ctx.Err())
	}
}

func (l *Listener) run(ctx context.Context) {
	for ctx.Err() == nil {
		if err := l.listen(ctx); ctx.Err() == nil {
			l.logger.Warn("database listener is disconnected", "error", err)
		}
		select {
		case <-ctx.Done():
		case <-time.After(reconnectDelay):
		}
	}
}

func (l *Listener) listen(ctx context.Context) error {
	connConfig, err := parseURL(l.databaseURL)
	if err != nil {
		return err
	}
	conn, err := pgx.ConnectConfig(ctx, connConfig)
	if err != nil {
		return err
	}
	defer conn.Close(ctx)

	for _, subscription := range l.subscriptions {
		if _, err := conn.Exec(ctx, "LISTEN "+pgx.Identifier{subscription.Channel}.Sanitize()); err != nil {
			return fmt.Errorf("listen on %s: %w", subscription.Channel, err)
		}
	}
	l.reportConnection(true)
	defer l.reportConnection(false)
	select {
	case <-l.ready:
	default:
		close(l.ready)
	}

	for {
		if err := l.deliverNext(ctx, conn); err != nil {
			return err
		}
	}
}

// deliverNext pings an idle connection, because a peer that vanished sends no reset.
func (l *Listener) deliverNext(ctx context.Context, conn *pgx.Conn) error {
	waitCtx, cancelWait := context.WithTimeout(ctx, pingInterval)
	defer cancelWait()
	notification, err := conn.WaitForNotification(waitCtx)
	if errors.Is(err, context.DeadlineExceeded) {
		pingCtx, cancelPing := context.WithTimeout(ctx, connectTimeout)
		defer cancelPing()
		return conn.Ping(pingCtx)
	}
	if err != nil {
		return err
	}
	for _, subscription := range l.subscriptions {
		if subscription.Channel == notification.Channel {
			subscription.OnNotification(notification.Payload)
		}
	}
	return nil
}

func (l *Listener) reportConnection(isConnected bool) {
	for _, subscription := range l.subscriptions {
		subscription.OnConnectionChange(isConnected)
	}
}

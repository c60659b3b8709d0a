package testenv

import (
	"context"
	"net/http"
	"slices"
	"strings"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"dogear/server/internal/push"
)

// Logs collects log output.
type Logs struct {
	mutex   sync.Mutex
	builder strings.Builder
}

func (l *Logs) Write(line []byte) (int, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.builder.Write(line)
}

func (l *Logs) String() string {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.builder.String()
}

// PushRecorder keeps what the server asks its push.Sender to send, whatever the user's devices.
type PushRecorder struct {
	mutex         sync.Mutex
	notifications map[uuid.UUID][]push.Notification
}

type recordingSender struct {
	*push.Registry
	*PushRecorder
}

func (r *PushRecorder) newSender(registry *push.Registry) push.Sender {
	return recordingSender{registry, r}
}

// Send records notification.
func (r *PushRecorder) Send(_ context.Context, userID uuid.UUID, notification push.Notification) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.notifications[userID] = append(r.notifications[userID], notification)
	return nil
}

// ListSent returns the notifications sent to userID, oldest first.
func (r *PushRecorder) ListSent(userID uuid.UUID) []push.Notification {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.notifications[userID])
}

// statementCounter counts the statements of HTTP requests, and not those of background work.
type statementCounter struct {
	count atomic.Int64
}

func (s *statementCounter) TraceQueryStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceQueryStartData) context.Context {
	if ctx.Value(http.ServerContextKey) != nil {
		s.count.Add(1)
	}
	return ctx
}

func (*statementCounter) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}

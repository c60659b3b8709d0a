package testenv

import (
	"sync/atomic"
	"testing"
	"time"

	"dogear/server/internal/clock"
)

const (
	waitTimeout  = 20 * time.Second
	waitInterval = 10 * time.Millisecond
)

// Clock runs with real time plus an offset, so it is never behind SQL's now().
type Clock struct {
	offset atomic.Int64
}

// Now returns the real time plus every advance so far.
func (c *Clock) Now() time.Time {
	return clock.System{}.Now().Add(time.Duration(c.offset.Load()))
}

// Advance moves the clock forward. A job that is running loses its lease and can run again.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

// WaitUntil polls isMet on the test's goroutine and fails the test on timeout.
func WaitUntil(t *testing.T, description string, isMet func() bool) {
	t.Helper()
	ticker := time.NewTicker(waitInterval)
	defer ticker.Stop()
	for deadline := time.Now().Add(waitTimeout); !isMet(); <-ticker.C {
		if time.Now().After(deadline) {
			t.Fatalf("timed out after %s waiting until %s", waitTimeout, description)
		}
	}
}

// Package clock makes the current time a dependency that tests can advance.
package clock

import "time"

// Clock reports the current time.
type Clock interface {
	Now() time.Time
}

// System is the machine's clock.
type System struct{}

// Now returns UTC at PostgreSQL's precision, so a stored time equals the time read back.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}

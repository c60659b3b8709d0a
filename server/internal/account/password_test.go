package account

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/sync/semaphore"
)

// An empty hash must queue like a stored one, or timing would reveal an unknown address.
func TestEveryBcryptCallWaitsForASlot(t *testing.T) {
	hasher := passwordHasher{slots: semaphore.NewWeighted(0)}
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, hashErr := hasher.hashPassword(ctx, "bookshelf42")
	_, storedErr := hasher.verifyPassword(ctx, "a stored hash", "bookshelf42")
	_, emptyErr := hasher.verifyPassword(ctx, "", "bookshelf42")

	for _, err := range []error{hashErr, storedErr, emptyErr} {
		assert.ErrorIs(t, err, context.Canceled)
	}
}

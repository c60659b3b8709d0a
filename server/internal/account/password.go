package account

import (
	"context"
	"fmt"
	"runtime"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"
)

// passwordHasher runs bcrypt on at most half of the CPUs, so that a burst of sign-ins leaves the
// rest for other requests. Callers hold no database connection while they wait.
type passwordHasher struct {
	slots *semaphore.Weighted
}

func newPasswordHasher() passwordHasher {
	return passwordHasher{slots: semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)/2)))}
}

func (h passwordHasher) hashPassword(ctx context.Context, password string) (string, error) {
	if err := h.slots.Acquire(ctx, 1); err != nil {
		return "", fmt.Errorf("wait for a bcrypt slot: %w", err)
	}
	defer h.slots.Release(1)
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// verifyPassword takes the same time for an empty hash, so timing does not reveal an unknown address.
func (h passwordHasher) verifyPassword(ctx context.Context, hash, password string) (isMatch bool, err error) {
	// bcrypt would compare only the first 72 bytes.
	if len(password) > maxPasswordBytes {
		return false, nil
	}
	if hash == "" {
		_, err := h.hashPassword(ctx, password)
		return false, err
	}
	if err := h.slots.Acquire(ctx, 1); err != nil {
		return false, fmt.Errorf("wait for a bcrypt slot: %w", err)
	}
	defer h.slots.Release(1)
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil, nil
}

// Package ratelimit counts hits per fixed window in PostgreSQL, so limits hold across instances.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
)

// Rule allows Limit hits per subject in the Window that starts with the subject's first hit.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

// Consume counts one hit in one statement, and returns a `rate` error past the limit. Inside a
// transaction it locks the subject's row, and a rollback returns the hit.
func (r Rule) Consume(db *gorm.DB, subject string) error {
	now := db.NowFunc()
	var window struct {
		HitCount  int
		ExpiresAt time.Time
	}
	err := db.Raw(`
		INSERT INTO rate_limits AS stored (key, hit_count, expires_at) VALUES (?, 1, ?)
		ON CONFLICT (key) DO UPDATE SET
			hit_count = CASE WHEN stored.expires_at > ? THEN stored.hit_count + 1 ELSE 1 END,
			expires_at = CASE WHEN stored.expires_at > ? THEN stored.expires_at ELSE excluded.expires_at END
		RETURNING hit_count, expires_at`,
		r.buildKey(subject), now.Add(r.Window), now, now).Scan(&window).Error
	if err != nil {
		return fmt.Errorf("count %s hit: %w", r.Name, err)
	}
	if window.HitCount <= r.Limit {
		return nil
	}
	return &apperror.Error{
		Code:       apitypes.ErrorCodeRate,
		Message:    "Too many tries. Wait a moment and try again.",
		RetryAfter: min(window.ExpiresAt.Sub(now), r.Window),
	}
}

// IsExceeded reports whether err is a refusal by Consume.
func IsExceeded(err error) bool {
	appError, ok := errors.AsType[*apperror.Error](err)
	return ok && appError.Code == apitypes.ErrorCodeRate
}

// Reset forgets the subject's hits.
func (r Rule) Reset(db *gorm.DB, subject string) error {
	return db.Exec("DELETE FROM rate_limits WHERE key = ?", r.buildKey(subject)).Error
}

// DeleteExpired removes the rows of windows that have ended.
func DeleteExpired(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Exec("DELETE FROM rate_limits WHERE expires_at <= ?", db.NowFunc()).Error
}

// buildKey hashes subject, which can be an e-mail or IP address.
func (r Rule) buildKey(subject string) string {
	digest := sha256.Sum256([]byte(subject))
	return fmt.Sprintf("%s:%x", r.Name, digest[:16])
}

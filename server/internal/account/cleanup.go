package account

import (
	"context"
	"database/sql"
	"fmt"
	"time"
)

// CleanupJob is the periodic job that DeleteExpired handles.
const CleanupJob = "account.delete_expired"

// retention is stated in the privacy notice.
const retention = 30 * 24 * time.Hour

// DeleteExpired removes old e-mail tokens, finished sessions with their devices, and accounts that
// were never activated. Such an account outlives its last token, so that Resend works from any link.
func (s *Service) DeleteExpired(ctx context.Context) error {
	cutoff := sql.Named("cutoff", s.db.NowFunc().Add(-retention))
	for _, statement := range []string{
		`DELETE FROM email_tokens WHERE created_at < @cutoff`,
		`DELETE FROM sessions WHERE ended_at < @cutoff OR expires_at < @cutoff`,
		`DELETE FROM users
		 WHERE activated_at IS NULL AND status = 'active' AND created_at < @cutoff
		   AND NOT EXISTS (SELECT FROM email_tokens WHERE user_id = users.id)`,
	} {
		if err := s.db.WithContext(ctx).Exec(statement, cutoff).Error; err != nil {
			return fmt.Errorf("delete expired account rows: %w", err)
		}
	}
	return nil
}

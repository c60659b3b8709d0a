package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/database"
	"dogear/server/internal/listing"
	"dogear/server/internal/moderation"
)

const deletedDisplayName = "Deleted user"

// DeleteAccount deletes the account of a signed-in user.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		owner, err := lockUser(tx, "id = ?", userID)
		if err != nil || owner.Status == apitypes.UserStatusDeleted {
			return err
		}
		return s.deleteUser(tx, owner)
	})
}

// RequestDeletion mails a deletion link. The result is the same for an unknown address.
func (s *Service) RequestDeletion(ctx context.Context, email, clientIP string) error {
	return s.requestMail(ctx, requestDeletion, email, clientIP)
}

// GetDeletionEmail returns the address of the account that token would delete. It changes nothing.
func (s *Service) GetDeletionEmail(ctx context.Context, token string) (string, error) {
	owner, err := lockTokenOwner(s.db.WithContext(ctx), token, purposeDeletion)
	return owner.Email, err
}

// ConfirmDeletion deletes the account of token, which can be suspended or unactivated.
func (s *Service) ConfirmDeletion(ctx context.Context, token string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		owner, err := lockTokenOwner(tx, token, purposeDeletion)
		if err != nil {
			return err
		}
		return s.deleteUser(tx, owner)
	})
}

// deleteUser erases a locked user. The row stays, so that the other party keeps each conversation.
func (s *Service) deleteUser(tx *gorm.DB, owner user) error {
	if owner.Status == apitypes.UserStatusSuspended {
		err := tx.Exec("INSERT INTO banned_emails (email_hash) SELECT ? ON CONFLICT DO NOTHING", s.hashBannedEmail(owner.Email)).Error
		if err != nil {
			return fmt.Errorf("ban address: %w", err)
		}
	}
	// The status trigger ends the sessions and closes their sockets.
	err := tx.Model(&user{ID: owner.ID}).Updates(map[string]any{
		"status":        apitypes.UserStatusDeleted,
		"email":         nil,
		"password_hash": nil,
		"display_name":  deletedDisplayName,
		"saved_courses": database.TextArray{},
	}).Error
	if err != nil {
		return fmt.Errorf("erase user: %w", err)
	}
	for _, table := range []string{"push_devices", "sessions", "email_tokens", "course_alert_cooldowns"} {
		if err := tx.Table(table).Where("user_id = ?", owner.ID).Delete(nil).Error; err != nil {
			return fmt.Errorf("delete %s: %w", table, err)
		}
	}
	if err := listing.RemoveAllOfSeller(tx, owner.ID); err != nil {
		return err
	}
	if err := moderation.EraseUser(tx, owner.ID); err != nil {
		return err
	}
	return resetEmailLimits(tx, owner.Email)
}

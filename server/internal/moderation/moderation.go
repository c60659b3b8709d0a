// Package moderation holds blocks and reports. Moderators act on reports in psql.
package moderation

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dogear/server/internal/apperror"
)

// Service implements the block and report operations. An existing block or a suspension does not
// hide the target here, so an abuser cannot escape either operation by blocking first.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// EraseUser deletes a deleted account's blocks, and the report text that can name its user.
func EraseUser(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Where("blocker_id = ? OR blocked_id = ?", userID, userID).Delete(&block{}).Error; err != nil {
		return fmt.Errorf("delete blocks: %w", err)
	}
	err := tx.Model(&report{}).Where("target_user_id = ?", userID).
		Updates(map[string]any{"target_snapshot": "", "text": nil, "status": "closed"}).Error
	if err != nil {
		return fmt.Errorf("erase reports against user: %w", err)
	}
	if err := tx.Model(&report{}).Where("reporter_id = ?", userID).Update("text", nil).Error; err != nil {
		return fmt.Errorf("erase reports by user: %w", err)
	}
	return nil
}

// lockUsers keeps two distinct users from being deleted until tx ends, so that EraseUser misses no row.
func lockUsers(tx *gorm.DB, actorID, targetID uuid.UUID) error {
	var lockedIDs []uuid.UUID
	userIDs := []uuid.UUID{actorID, targetID}
	err := tx.Table("users").Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).
		Where("id IN ? AND status <> 'deleted' AND activated_at IS NOT NULL", userIDs).
		Order("id").Pluck("id", &lockedIDs).Error
	if err != nil {
		return fmt.Errorf("lock users: %w", err)
	}
	if len(lockedIDs) < len(userIDs) {
		return apperror.ErrNotFound
	}
	return nil
}

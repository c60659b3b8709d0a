package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
	"dogear/server/internal/cursor"
	"dogear/server/internal/ratelimit"
	"dogear/server/internal/realtime"
)

const blockPageSize = 50

var blocksPerUser = ratelimit.Rule{Name: "block.user", Limit: 60, Window: time.Hour}

type block struct {
	ID        uuid.UUID
	BlockerID uuid.UUID
	BlockedID uuid.UUID
	CreatedAt time.Time
}

// BlockUser hides the two users from each other. Repeating it changes nothing.
func (s *Service) BlockUser(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	if blockerID == blockedID {
		return apperror.NewFieldError("userId", "You can't block yourself")
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockUsers(tx, blockerID, blockedID); err != nil {
			return err
		}
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).
			Create(&block{ID: uuid.New(), BlockerID: blockerID, BlockedID: blockedID})
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		if err := blocksPerUser.Consume(tx, blockerID.String()); err != nil {
			return err
		}
		return publishVisibility(tx, blockerID, blockedID)
	})
}

// UnblockUser removes blockerID's own block, if there is one.
func (s *Service) UnblockUser(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Where("blocker_id = ? AND blocked_id = ?", blockerID, blockedID).Delete(&block{})
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return publishVisibility(tx, blockerID, blockedID)
	})
}

// ListBlocks returns a page of the blocks that blockerID made, newest first.
func (s *Service) ListBlocks(ctx context.Context, blockerID uuid.UUID, pageCursor *string) (apitypes.BlockPage, error) {
	after, err := cursor.Decode(pageCursor)
	if err != nil {
		return apitypes.BlockPage{}, err
	}
	query := s.db.WithContext(ctx).Table("blocks").
		Select("blocks.id, blocked_id, blocks.created_at, display_name, users.created_at AS user_created_at").
		Joins("JOIN users ON users.id = blocked_id").Where("blocker_id = ?", blockerID).
		Order("blocks.created_at DESC, blocks.id DESC").Limit(blockPageSize + 1)
	if after != nil {
		query = query.Where("(blocks.created_at, blocks.id) < (?, ?)", after.Time, after.ID)
	}
	var rows []struct {
		ID, BlockedID            uuid.UUID
		DisplayName              string
		CreatedAt, UserCreatedAt time.Time
	}
	if err := query.Find(&rows).Error; err != nil {
		return apitypes.BlockPage{}, fmt.Errorf("list blocks: %w", err)
	}

	items := make([]apitypes.Block, len(rows))
	for index, row := range rows {
		items[index] = apitypes.Block{
			ID:        row.ID,
			BlockerID: blockerID,
			BlockedID: row.BlockedID,
			User:      apitypes.PublicUser{ID: row.BlockedID, DisplayName: row.DisplayName, CreatedAt: row.UserCreatedAt},
			CreatedAt: row.CreatedAt,
		}
	}
	items, nextCursor := cursor.CutPage(items, blockPageSize, func(item apitypes.Block) cursor.Position {
		return cursor.Position{Time: item.CreatedAt, ID: item.ID}
	})
	return apitypes.BlockPage{Items: items, NextCursor: nextCursor}, nil
}

func publishVisibility(tx *gorm.DB, blockerID, blockedID uuid.UUID) error {
	return realtime.Publish(tx, realtime.Event{
		Type:    string(apitypes.UserVisibilityEventTypeUserVisibility),
		UserIDs: []uuid.UUID{blockerID, blockedID},
	})
}

package chat

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
	"dogear/server/internal/ratelimit"
)

var newConversationRule = ratelimit.Rule{Name: "new_conversation", Limit: 60, Window: time.Hour}

// OpenConversation returns the conversation of buyerID about listingID, and creates it if needed.
func (s *Service) OpenConversation(ctx context.Context, buyerID, listingID uuid.UUID) (apitypes.Conversation, error) {
	conversation, err := s.findConversation(ctx, conversationByListingQuery, buyerID, listingID)
	if !errors.Is(err, apperror.ErrNotFound) {
		return conversation, err
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return createConversation(tx, buyerID, listingID)
	})
	if err != nil {
		return apitypes.Conversation{}, err
	}
	return s.findConversation(ctx, conversationByListingQuery, buyerID, listingID)
}

// createConversation locks the listing, so a concurrent sale sees the conversation or prevents it.
func createConversation(tx *gorm.DB, buyerID, listingID uuid.UUID) error {
	var sellerID uuid.UUID
	var status apitypes.ListingStatus
	err := tx.Raw(`
		SELECT seller.id, l.status FROM users seller JOIN listings l ON l.seller_id = seller.id
		WHERE l.id = ? AND l.status <> 'removed' AND seller.status = 'active'
			AND seller.id NOT IN (SELECT * FROM get_blocked_user_ids(?))
		FOR KEY SHARE OF seller FOR SHARE OF l`, listingID, buyerID).Row().Scan(&sellerID, &status)
	switch {
	case errors.Is(err, sql.ErrNoRows):
		return apperror.ErrNotFound
	case err != nil:
		return fmt.Errorf("lock listing: %w", err)
	case sellerID == buyerID:
		return errOwnListing
	case status == apitypes.ListingStatusSold:
		return errListingClosed
	}

	now := tx.NowFunc()
	result := tx.Exec(`
		INSERT INTO conversations (listing_id, buyer_id, seller_id, last_message_at, created_at)
		VALUES (?, ?, ?, ?, ?) ON CONFLICT (listing_id, buyer_id) DO NOTHING`, listingID, buyerID, sellerID, now, now)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return newConversationRule.Consume(tx, buyerID.String())
}

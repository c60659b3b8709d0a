package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/jobs"
	"dogear/server/internal/realtime"
)

// UserChange is the payload of the jobs that triggers on users write.
type UserChange struct {
	UserID uuid.UUID `json:"userId"`
}

// The jobs that HandleUserChange handles.
const (
	UserStatusChanged jobs.Kind[UserChange] = "user.status_changed"
	UserRenamed       jobs.Kind[UserChange] = "user.renamed"
)

// listingClosedClientID is shared by both notices, so deleting a sold listing adds no second one.
const listingClosedClientID = "listing.closed"

var closingNotices = map[apitypes.ListingStatus]string{
	apitypes.ListingStatusSold:    "This book was sold.",
	apitypes.ListingStatusRemoved: "This listing was removed.",
}

type participants struct {
	ID       uuid.UUID
	BuyerID  uuid.UUID
	SellerID uuid.UUID
}

// HandleUserChange tells everyone who has a conversation with the user to refetch it.
func (s *Service) HandleUserChange(ctx context.Context, change UserChange) error {
	db := s.db.WithContext(ctx)
	var conversations []participants
	err := db.Table("conversations").Where("? IN (buyer_id, seller_id)", change.UserID).Find(&conversations).Error
	if err != nil {
		return fmt.Errorf("list conversations of user: %w", err)
	}
	return publishUpdates(db, conversations)
}

// HandleListingChange tells the participants of the listing's conversations to refetch them, and
// adds a system message to each if status is sold or removed. It is idempotent.
func (s *Service) HandleListingChange(ctx context.Context, listingID uuid.UUID, status apitypes.ListingStatus) error {
	db := s.db.WithContext(ctx)
	var conversations []participants
	if err := db.Table("conversations").Where("listing_id = ?", listingID).Find(&conversations).Error; err != nil {
		return fmt.Errorf("list conversations of listing: %w", err)
	}
	if notice, isClosed := closingNotices[status]; isClosed {
		for _, conversation := range conversations {
			err := db.Transaction(func(tx *gorm.DB) error { return appendClosingNotice(tx, conversation, notice) })
			if err != nil {
				return err
			}
		}
	}
	return publishUpdates(db, conversations)
}

func appendClosingNotice(tx *gorm.DB, conversation participants, notice string) error {
	locked := lockedConversation{id: conversation.ID, actorID: conversation.SellerID, otherID: conversation.BuyerID}
	err := tx.Raw("SELECT last_sequence FROM conversations WHERE id = ? FOR NO KEY UPDATE", locked.id).
		Row().Scan(&locked.lastSequence)
	if err != nil {
		return fmt.Errorf("lock conversation: %w", err)
	}
	var noticeCount int64
	err = tx.Table("messages").
		Where("conversation_id = ? AND kind = 'system' AND client_id = ?", locked.id, listingClosedClientID).
		Count(&noticeCount).Error
	if err != nil || noticeCount > 0 {
		return err
	}
	_, err = locked.appendMessage(tx, apitypes.Message{
		Kind:      apitypes.MessageKindSystem,
		ClientID:  listingClosedClientID,
		Body:      notice,
		CreatedAt: tx.NowFunc(),
	})
	return err
}

func publishUpdates(db *gorm.DB, conversations []participants) error {
	events := make([]realtime.Event, len(conversations))
	for index, conversation := range conversations {
		events[index] = buildEvent(eventConversationUpdated, conversation.ID, conversation.BuyerID, conversation.SellerID)
	}
	return realtime.Publish(db, events...)
}

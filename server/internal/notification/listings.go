package notification

import (
	"context"
	"strconv"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/listing"
)

// ListingRecipient is the payload of a push about one listing for one student.
type ListingRecipient struct {
	ListingID uuid.UUID `json:"listingId"`
	UserID    uuid.UUID `json:"userId"`
	// CourseCode is the saved course that a course alert names.
	CourseCode string `json:"courseCode,omitempty"`
}

type announcedListing struct {
	Title                string
	PriceDollars         int
	PreviousPriceDollars *int
}

// queryAudience pairs an open listing `l` with each `recipient` who may be told about it.
func (s *Service) queryAudience(ctx context.Context, listingID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Table("listings l").
		Joins("JOIN users seller ON seller.id = l.seller_id AND seller.status = 'active'").
		Joins("JOIN users recipient ON recipient.id <> l.seller_id AND recipient.status = 'active'").
		Where("l.id = ? AND "+listing.OpenCondition, listingID).
		Where("recipient.id NOT IN (SELECT * FROM get_blocked_user_ids((SELECT seller_id FROM listings WHERE id = ?)))", listingID)
}

// findListing returns nil if userID has left audience since their job was enqueued.
func findListing(audience *gorm.DB, userID uuid.UUID) (*announcedListing, error) {
	var found announcedListing
	result := audience.Select("l.title, l.price_dollars, l.previous_price_dollars").
		Where("recipient.id = ?", userID).Scan(&found)
	if result.Error != nil || result.RowsAffected == 0 {
		return nil, result.Error
	}
	return &found, nil
}

func formatPrice(priceDollars int) string {
	if priceDollars == 0 {
		return "Free"
	}
	return "$" + strconv.Itoa(priceDollars)
}

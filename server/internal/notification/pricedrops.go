package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/jobs"
	"dogear/server/internal/push"
	"dogear/server/internal/ratelimit"
)

// PriceDropPush is handled by SendPriceDrop.
const PriceDropPush jobs.Kind[ListingRecipient] = "push.price_drop"

var priceDropRule = ratelimit.Rule{Name: "price_drop", Limit: 1, Window: 24 * time.Hour}

func (s *Service) querySaverAudience(ctx context.Context, listingID uuid.UUID) *gorm.DB {
	return s.queryAudience(ctx, listingID).
		Joins("JOIN saved_listings saved ON saved.listing_id = l.id AND saved.user_id = recipient.id").
		Where("recipient.notify_price_drops AND l.previous_price_dollars IS NOT NULL")
}

// EnqueuePriceDrops enqueues one push per student who saved the listing, at most once a day. A drop
// that notifies nobody does not count.
func (s *Service) EnqueuePriceDrops(ctx context.Context, listingID uuid.UUID) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Exec(`
			INSERT INTO job_outbox (kind, payload, run_at)
			SELECT ?, jsonb_build_object('listingId', ?::uuid, 'userId', audience.id), ? FROM (?) audience`,
			string(PriceDropPush), listingID, tx.NowFunc(), s.querySaverAudience(ctx, listingID).Select("recipient.id"))
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return priceDropRule.Consume(tx, listingID.String())
	})
	if err != nil && !ratelimit.IsExceeded(err) {
		return fmt.Errorf("enqueue price drop pushes: %w", err)
	}
	return nil
}

// SendPriceDrop tells one student that a saved listing became cheaper.
func (s *Service) SendPriceDrop(ctx context.Context, job ListingRecipient) error {
	listing, err := findListing(s.querySaverAudience(ctx, job.ListingID), job.UserID)
	if listing == nil {
		return err
	}
	return s.sender.Send(ctx, job.UserID, push.Notification{
		Target: push.Target{ListingID: job.ListingID},
		Title:  "Price drop on a saved book",
		Body: fmt.Sprintf("%s · %s (was %s)",
			listing.Title, formatPrice(listing.PriceDollars), formatPrice(*listing.PreviousPriceDollars)),
		CollapseID: "price:" + job.ListingID.String(),
		Channel:    push.ChannelPriceDrops,
	})
}

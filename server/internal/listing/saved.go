package listing

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
	"dogear/server/internal/cursor"
)

var errOwnListing = apperror.New(apitypes.ErrorCodeOwnListing, "This is your own book.")

type savedListing struct {
	UserID    uuid.UUID
	ListingID uuid.UUID
}

// Save adds another seller's listing to the user's saved listings, once.
func (s *Service) Save(ctx context.Context, userID, listingID uuid.UUID) error {
	var sellerID uuid.UUID
	// The lock keeps a concurrent removal from missing the new row.
	err := s.db.WithContext(ctx).Raw(`
		WITH target AS (
			SELECT id, seller_id FROM listings l
			WHERE id = @listing AND status <> 'removed' AND `+VisibleCondition+` FOR SHARE
		), inserted AS (
			INSERT INTO saved_listings (user_id, listing_id, created_at)
			SELECT @viewer, id, @now FROM target WHERE seller_id <> @viewer
			ON CONFLICT DO NOTHING
		)
		SELECT seller_id FROM target`,
		arguments{"viewer": userID, "listing": listingID, "now": s.db.NowFunc()}).Row().Scan(&sellerID)
	switch {
	case errors.Is(err, sql.ErrNoRows):
		return apperror.ErrNotFound
	case err != nil:
		return fmt.Errorf("save listing: %w", err)
	case sellerID == userID:
		return errOwnListing
	}
	return nil
}

// Unsave removes a listing from the user's saved listings, if it is there.
func (s *Service) Unsave(ctx context.Context, userID, listingID uuid.UUID) error {
	return s.db.WithContext(ctx).Where("user_id = ? AND listing_id = ?", userID, listingID).Delete(&savedListing{}).Error
}

// ListSaved returns the user's saved listings, last saved first.
func (s *Service) ListSaved(ctx context.Context, userID uuid.UUID, cursorParameter *string) (apitypes.ListingPage, error) {
	after, err := cursor.Decode(cursorParameter)
	if err != nil {
		return apitypes.ListingPage{}, err
	}
	values := arguments{"viewer": userID}
	keysetCondition := ""
	if after != nil {
		values["time"], values["id"] = after.Time, after.ID
		keysetCondition = `AND (saved.created_at, saved.listing_id) < (@time, @id)`
	}
	rows, err := queryRows(s.db.WithContext(ctx), fmt.Sprintf(`
		SELECT `+listingColumns+`, saved.created_at
		FROM saved_listings saved JOIN listings l ON l.id = saved.listing_id`+joinSeller+`
		WHERE saved.user_id = @viewer AND `+VisibleCondition+` %s
		ORDER BY saved.created_at DESC, saved.listing_id DESC LIMIT %d`, keysetCondition, pageSize+1),
		values, func(savedAt *time.Time) []any { return []any{savedAt} })
	if err != nil {
		return apitypes.ListingPage{}, err
	}
	rows, nextCursor := cursor.CutPage(rows, pageSize, func(last row[time.Time]) cursor.Position {
		return cursor.Position{Time: last.extra, ID: last.listing.ID}
	})
	return apitypes.ListingPage{Items: extractListings(rows), NextCursor: nextCursor}, nil
}

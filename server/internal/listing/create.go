package listing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
	"dogear/server/internal/media"
	"dogear/server/internal/realtime"
)

const maxOpenListingCount = 30

var errListingLimit = apperror.New(apitypes.ErrorCodeListingLimit,
	"You have 30 books for sale. Mark one sold or delete one to list another.")

// Create publishes a listing. A repeated clientId returns the listing of the first request.
func (s *Service) Create(ctx context.Context, sellerID uuid.UUID, request apitypes.ListingRequest) (apitypes.Listing, error) {
	listing := Listing{
		ID:           uuid.New(),
		SellerID:     sellerID,
		ClientID:     request.ClientID,
		Title:        request.Title,
		Authors:      request.Authors,
		Edition:      request.Edition,
		ISBN:         request.ISBN,
		CourseCodes:  request.CourseCodes,
		Condition:    request.Condition,
		AccessCode:   request.AccessCode,
		PriceDollars: request.PriceDollars,
		Notes:        getValue(request.Notes),
		PhotoKeys:    request.PhotoKeys,
		Status:       apitypes.ListingStatusActive,
	}
	if err := listing.normalize(); err != nil {
		return apitypes.Listing{}, err
	}
	db := s.db.WithContext(ctx)
	err := db.Transaction(func(tx *gorm.DB) error {
		if err := lockSeller(tx, sellerID); err != nil {
			return err
		}
		var existingID uuid.NullUUID
		var openCount int
		err := tx.Raw(`
			SELECT (SELECT id FROM listings WHERE seller_id = @seller AND client_id = @client),
				(SELECT count(*) FROM listings l WHERE seller_id = @seller AND `+OpenCondition+`)`,
			arguments{"seller": sellerID, "client": listing.ClientID}).Row().Scan(&existingID, &openCount)
		switch {
		case err != nil:
			return fmt.Errorf("read the seller's listings: %w", err)
		case existingID.Valid:
			listing.ID = existingID.UUID
			return nil
		case openCount >= maxOpenListingCount:
			return errListingLimit
		}
		return publishListing(tx, &listing)
	})
	if err != nil {
		return apitypes.Listing{}, err
	}
	return getWithDetails(db, sellerID, listing.ID)
}

func publishListing(tx *gorm.DB, listing *Listing) error {
	if err := tx.Create(listing).Error; err != nil {
		return fmt.Errorf("insert listing: %w", err)
	}
	if err := media.AssignToListing(tx, listing.SellerID, listing.ID, listing.PhotoKeys); err != nil {
		return err
	}
	if err := Published.Enqueue(tx, Payload{ListingID: listing.ID}); err != nil {
		return err
	}
	return realtime.Publish(tx, realtime.Event{Type: EventNew, ListingID: listing.ID})
}

// lockSeller serializes one seller's writes with each other and with suspension and deletion.
func lockSeller(tx *gorm.DB, sellerID uuid.UUID) error {
	result := tx.Exec("SELECT FROM users WHERE id = ? AND status = 'active' FOR NO KEY UPDATE", sellerID)
	if result.Error != nil {
		return fmt.Errorf("lock seller: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.ErrForbidden
	}
	return nil
}

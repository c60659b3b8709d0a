package listing

import (
	"context"
	"errors"
	"fmt"
	"reflect"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
	"dogear/server/internal/media"
)

var (
	errListingClosed     = apperror.New(apitypes.ErrorCodeListingClosed, "A sold book can't be edited.")
	errInvalidTransition = apperror.New(apitypes.ErrorCodeInvalidTransition, "A sold book can't go back on sale.")
	errInvalidBuyer      = apperror.NewFieldError("reservedForId", "Reserve it for someone who messaged you about it.")
)

// Update edits a listing of sellerID or changes its status. Repeating a request changes nothing.
func (s *Service) Update(ctx context.Context, sellerID, listingID uuid.UUID, patch apitypes.ListingPatch) (apitypes.Listing, error) {
	db := s.db.WithContext(ctx)
	err := db.Transaction(func(tx *gorm.DB) error {
		stored, err := lockOwnListing(tx, sellerID, listingID)
		if err != nil {
			return err
		}
		if stored.Status == apitypes.ListingStatusRemoved {
			return apperror.ErrNotFound
		}
		updated := stored
		updated.applyPatch(patch)
		if err := updated.normalize(); err != nil {
			return err
		}
		if stored.Status == apitypes.ListingStatusSold {
			if err := checkSoldListingPatch(patch); err != nil {
				return err
			}
		}
		if patch.ReservedForID != nil {
			if err := checkReservedBuyer(tx, updated); err != nil {
				return err
			}
		}
		return saveChanges(tx, stored, updated)
	})
	if err != nil {
		return apitypes.Listing{}, err
	}
	return getWithDetails(db, sellerID, listingID)
}

// lockOwnListing returns not_found for another seller's listing.
func lockOwnListing(tx *gorm.DB, sellerID, listingID uuid.UUID) (Listing, error) {
	if err := lockSeller(tx, sellerID); err != nil {
		return Listing{}, err
	}
	var listing Listing
	err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
		Take(&listing, "id = ? AND seller_id = ?", listingID, sellerID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Listing{}, apperror.ErrNotFound
	}
	return listing, err
}

func isOpenStatus(status apitypes.ListingStatus) bool {
	return status == apitypes.ListingStatusActive || status == apitypes.ListingStatusReserved
}

func checkSoldListingPatch(patch apitypes.ListingPatch) error {
	if isOpenStatus(getValue(patch.Status)) {
		return errInvalidTransition
	}
	if !reflect.DeepEqual(patch, apitypes.ListingPatch{Status: patch.Status}) {
		return errListingClosed
	}
	return nil
}

func checkReservedBuyer(tx *gorm.DB, listing Listing) error {
	if listing.Status != apitypes.ListingStatusReserved {
		return apperror.NewFieldError("reservedForId", "Mark the book reserved to hold it for someone.")
	}
	var conversationCount int64
	err := tx.Table("conversations c").Joins("JOIN users buyer ON buyer.id = c.buyer_id AND buyer.status = 'active'").
		Where("c.listing_id = ? AND c.buyer_id = ?", listing.ID, listing.ReservedForID).
		Where("c.buyer_id NOT IN (SELECT * FROM get_blocked_user_ids(?))", listing.SellerID).
		Count(&conversationCount).Error
	if err != nil {
		return fmt.Errorf("read the buyer's conversation: %w", err)
	}
	if conversationCount == 0 {
		return errInvalidBuyer
	}
	return nil
}

func saveChanges(tx *gorm.DB, stored, updated Listing) error {
	if reflect.DeepEqual(stored, updated) {
		return nil
	}
	isPriceDrop := updated.PriceDollars < stored.PriceDollars
	if isPriceDrop {
		updated.PreviousPriceDollars = &stored.PriceDollars
	} else if updated.PriceDollars >= getValue(stored.PreviousPriceDollars) {
		updated.PreviousPriceDollars = nil
	}
	if !slices.Equal(stored.PhotoKeys, updated.PhotoKeys) {
		if err := media.AssignToListing(tx, updated.SellerID, updated.ID, updated.PhotoKeys); err != nil {
			return err
		}
	}
	if err := tx.Select("*").Omit("id", "seller_id", "client_id", "created_at").Updates(&updated).Error; err != nil {
		return fmt.Errorf("update listing: %w", err)
	}

	if isPriceDrop && isOpenStatus(updated.Status) {
		if err := PriceDropped.Enqueue(tx, Payload{ListingID: updated.ID}); err != nil {
			return err
		}
	}
	// The status trigger enqueues Changed itself.
	if stored.Status == updated.Status && !hasSameConversationHeader(stored, updated) {
		return Changed.Enqueue(tx, ChangedPayload{ListingID: updated.ID})
	}
	return nil
}

func hasSameConversationHeader(first, second Listing) bool {
	return first.Title == second.Title && first.PriceDollars == second.PriceDollars &&
		slices.Equal(first.CourseCodes, second.CourseCodes) && first.PhotoKeys[0] == second.PhotoKeys[0] &&
		getValue(first.ReservedForID) == getValue(second.ReservedForID)
}

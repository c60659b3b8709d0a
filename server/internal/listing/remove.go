package listing

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/media"
)

// erasedTitle heads the conversations that outlive the seller's account.
const erasedTitle = "Deleted listing"

// Remove deletes a listing of sellerID. The status trigger deletes its photos.
func (s *Service) Remove(ctx context.Context, sellerID, listingID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		listing, err := lockOwnListing(tx, sellerID, listingID)
		if err != nil {
			return err
		}
		return tx.Model(&listing).UpdateColumn("status", apitypes.ListingStatusRemoved).Error
	})
}

// RemoveAllOfSeller removes a deleted account's listings, and erases their free text and the
// account's uploads and saved listings. tx must hold the lock on the user's row.
func RemoveAllOfSeller(tx *gorm.DB, userID uuid.UUID) error {
	if err := tx.Where("user_id = ?", userID).Delete(&savedListing{}).Error; err != nil {
		return fmt.Errorf("delete saved listings: %w", err)
	}
	err := tx.Model(&Listing{}).Where("seller_id = ?", userID).Updates(map[string]any{
		"status":      apitypes.ListingStatusRemoved,
		"title":       erasedTitle,
		"authors":     nil,
		"edition":     nil,
		"notes":       "",
		"client_id":   nil,
		"search_text": "",
	}).Error
	if err != nil {
		return fmt.Errorf("remove listings: %w", err)
	}
	return media.DeleteAllOfUploader(tx, userID)
}

package listing

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
	"dogear/server/internal/cursor"
)

const (
	joinReservedBuyer = `
		LEFT JOIN users buyer ON buyer.id = l.reserved_for_id
			AND buyer.id NOT IN (SELECT * FROM get_blocked_user_ids(@viewer)) `
	ownerColumns = `
		(SELECT count(*) FROM conversations c
			WHERE l.seller_id = @viewer AND c.listing_id = l.id AND c.is_started
				AND c.buyer_id NOT IN (SELECT * FROM get_blocked_user_ids(@viewer))),
		buyer.id, buyer.display_name, buyer.created_at`
)

// ownerRow holds ownerColumns.
type ownerRow struct {
	conversationCount int
	buyerID           *uuid.UUID
	buyerName         *string
	buyerCreatedAt    *time.Time
}

func (r *ownerRow) listDestinations() []any {
	return []any{&r.conversationCount, &r.buyerID, &r.buyerName, &r.buyerCreatedAt}
}

func (r *ownerRow) toOwnerDetails() *apitypes.ListingOwnerDetails {
	details := &apitypes.ListingOwnerDetails{ConversationCount: r.conversationCount}
	if r.buyerID != nil {
		details.ReservedFor = &apitypes.PublicUser{ID: *r.buyerID, DisplayName: *r.buyerName, CreatedAt: *r.buyerCreatedAt}
	}
	return details
}

// ListOwn returns the seller's listings. The first page has all open ones; sold ones are paged.
func (s *Service) ListOwn(ctx context.Context, sellerID uuid.UUID, cursorParameter *string) (apitypes.MyListingPage, error) {
	after, err := cursor.Decode(cursorParameter)
	if err != nil {
		return apitypes.MyListingPage{}, err
	}
	values := arguments{"viewer": sellerID}
	source := `SELECT * FROM listings l WHERE seller_id = @viewer AND ` + OpenCondition + ` UNION ALL ` + buildSoldPage("")
	if after != nil {
		values["time"], values["id"] = after.Time, after.ID
		source = buildSoldPage(`AND (closed_at, id) < (@time, @id)`)
	}
	db := s.db.WithContext(ctx)
	rows, err := queryRows(db, `
		SELECT `+listingColumns+`, `+ownerColumns+` FROM (`+source+`) l`+joinSeller+joinReservedBuyer+`
		ORDER BY l.status = 'sold', l.status = 'reserved', coalesce(l.closed_at, l.created_at) DESC, l.id DESC`,
		values, (*ownerRow).listDestinations)
	if err != nil {
		return apitypes.MyListingPage{}, err
	}
	openCount := 0
	for index := range rows {
		rows[index].listing.OwnerDetails = rows[index].extra.toOwnerDetails()
		if rows[index].listing.Status != apitypes.ListingStatusSold {
			openCount++
		}
	}

	var page apitypes.MyListingPage
	page.Items, page.NextCursor = cursor.CutPage(extractListings(rows), openCount+pageSize,
		func(listing apitypes.Listing) cursor.Position {
			return cursor.Position{Time: getValue(listing.ClosedAt), ID: listing.ID}
		})
	err = db.Model(&Listing{}).Where("seller_id = ?", sellerID).Select(`
		count(*) FILTER (WHERE status = 'active') AS active,
		count(*) FILTER (WHERE status = 'reserved') AS reserved,
		count(*) FILTER (WHERE status = 'sold') AS sold`).Scan(&page.Counts).Error
	return page, err
}

func buildSoldPage(keysetCondition string) string {
	return fmt.Sprintf(`(SELECT * FROM listings WHERE seller_id = @viewer AND status = 'sold' %s
		ORDER BY closed_at DESC, id DESC LIMIT %d)`, keysetCondition, pageSize+1)
}

// GetSeller returns a public profile, unless the user is inactive or has a block with viewerID.
func (s *Service) GetSeller(ctx context.Context, viewerID, sellerID uuid.UUID) (apitypes.Seller, error) {
	var seller apitypes.Seller
	result := s.db.WithContext(ctx).Table("users").
		Select(`id, display_name, created_at,
			(SELECT count(*) FROM listings WHERE seller_id = users.id AND status = 'sold') AS sold_count`).
		Where("id = ? AND status = 'active' AND activated_at IS NOT NULL", sellerID).
		Where("id NOT IN (SELECT * FROM get_blocked_user_ids(?))", viewerID).
		Scan(&seller)
	if result.Error == nil && result.RowsAffected == 0 {
		return apitypes.Seller{}, apperror.ErrNotFound
	}
	return seller, result.Error
}

package listing

import (
	"fmt"

	"gorm.io/gorm"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/database"
)

// SQL fragments. They name the listing l and its seller u, and take the argument @viewer.
const (
	// OpenCondition selects listings for sale. Bound statuses would not match the partial indexes.
	OpenCondition = `l.status IN ('active', 'reserved')`
	// VisibleCondition leaves out the listings of sellers who are hidden from @viewer.
	VisibleCondition = `l.seller_id NOT IN (SELECT * FROM get_hidden_seller_ids(@viewer))`

	joinSeller     = ` JOIN users u ON u.id = l.seller_id `
	listingColumns = `
		l.id, l.seller_id, u.display_name, u.created_at, l.title, l.authors, l.edition, l.isbn,
		array_to_string(l.course_codes, ','), l.condition, l.access_code, l.price_dollars, l.previous_price_dollars,
		l.notes, array_to_string(l.photo_keys, ','), l.status,
		l.id IN (SELECT listing_id FROM saved_listings WHERE user_id = @viewer), l.created_at, l.updated_at, l.closed_at`
)

// arguments are the named arguments of a statement.
type arguments = map[string]any

// listDestinations returns the scan destinations of listingColumns.
func listDestinations(listing *apitypes.Listing) []any {
	return []any{
		&listing.ID, &listing.SellerID, &listing.Seller.DisplayName, &listing.Seller.CreatedAt,
		&listing.Title, &listing.Authors, &listing.Edition, &listing.ISBN, (*database.CommaList)(&listing.CourseCodes),
		&listing.Condition, &listing.AccessCode, &listing.PriceDollars, &listing.PreviousPriceDollars, &listing.Notes,
		(*database.CommaList)(&listing.PhotoKeys), &listing.Status,
		&listing.IsSaved, &listing.CreatedAt, &listing.UpdatedAt, &listing.ClosedAt,
	}
}

// row is a listing and the columns that a statement selects after listingColumns.
type row[Extra any] struct {
	listing apitypes.Listing
	extra   Extra
}

// queryRows scans by position, which takes a fraction of the time of GORM's reflection.
func queryRows[Extra any](db *gorm.DB, statement string, values arguments, listExtra func(*Extra) []any) ([]row[Extra], error) {
	rows, err := db.Raw(statement, values).Rows()
	if err != nil {
		return nil, fmt.Errorf("query listings: %w", err)
	}
	defer rows.Close()

	results := make([]row[Extra], 0, pageSize+1)
	var current row[Extra]
	destinations := append(listDestinations(&current.listing), listExtra(&current.extra)...)
	for rows.Next() {
		current = row[Extra]{}
		if err := rows.Scan(destinations...); err != nil {
			return nil, fmt.Errorf("scan listing: %w", err)
		}
		current.listing.Seller.ID = current.listing.SellerID
		results = append(results, current)
	}
	return results, rows.Err()
}

// queryListings runs a statement that selects listingColumns only.
func queryListings(db *gorm.DB, statement string, values arguments) ([]apitypes.Listing, error) {
	rows, err := queryRows(db, statement, values, func(*struct{}) []any { return nil })
	return extractListings(rows), err
}

func extractListings[Extra any](rows []row[Extra]) []apitypes.Listing {
	listings := make([]apitypes.Listing, len(rows))
	for index := range rows {
		listings[index] = rows[index].listing
	}
	return listings
}

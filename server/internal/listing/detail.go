package listing

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
	"dogear/server/internal/database"
)

const detailStatement = `
	SELECT ` + listingColumns + `, l.isbn13,
		(SELECT count(*) FROM listings WHERE seller_id = l.seller_id AND status = 'sold'),
		ARRAY(SELECT code FROM unnest(l.course_codes) AS code
			WHERE l.isbn13 IS NOT NULL AND (SELECT true FROM catalog_books WHERE course_code = code LIMIT 1)),
		ARRAY(SELECT course_code FROM catalog_books WHERE isbn13 = l.isbn13),
		` + ownerColumns + `
	FROM listings l` + joinSeller + joinReservedBuyer + `
	WHERE l.id = @listing AND ` + VisibleCondition

const otherCopiesStatement = `
	SELECT ` + listingColumns + ` FROM listings l` + joinSeller + `
	WHERE l.isbn13 = @isbn AND l.id <> @listing AND ` + OpenCondition + ` AND ` + VisibleCondition + `
	ORDER BY l.price_dollars, l.created_at DESC, l.id LIMIT 10`

type detailColumns struct {
	isbn13          *string
	sellerSoldCount int
	// coursesWithList are the listing's courses that have a book list.
	coursesWithList database.TextArray
	// coursesWithBook are the courses whose book list has the listing's ISBN.
	coursesWithBook database.TextArray
	owner           ownerRow
}

// Get returns a listing with its details, unless it is removed or hidden from viewerID.
func (s *Service) Get(ctx context.Context, viewerID, listingID uuid.UUID) (apitypes.Listing, error) {
	listing, err := getWithDetails(s.db.WithContext(ctx), viewerID, listingID)
	if err == nil && listing.Status == apitypes.ListingStatusRemoved {
		return apitypes.Listing{}, apperror.ErrNotFound
	}
	return listing, err
}

func getWithDetails(db *gorm.DB, viewerID, listingID uuid.UUID) (apitypes.Listing, error) {
	values := arguments{"viewer": viewerID, "listing": listingID}
	rows, err := queryRows(db, detailStatement, values, func(columns *detailColumns) []any {
		return append([]any{&columns.isbn13, &columns.sellerSoldCount, &columns.coursesWithList, &columns.coursesWithBook},
			columns.owner.listDestinations()...)
	})
	if err != nil {
		return apitypes.Listing{}, err
	}
	if len(rows) == 0 {
		return apitypes.Listing{}, apperror.ErrNotFound
	}
	listing, columns := rows[0].listing, rows[0].extra
	listing.Details = &apitypes.ListingDetails{
		SellerSoldCount: columns.sellerSoldCount,
		BookListMatches: columns.listBookListMatches(),
		OtherCopies:     []apitypes.Listing{},
	}
	if listing.SellerID == viewerID {
		listing.OwnerDetails = columns.owner.toOwnerDetails()
	}
	if columns.isbn13 != nil {
		values["isbn"] = *columns.isbn13
		listing.Details.OtherCopies, err = queryListings(db, otherCopiesStatement, values)
	}
	return listing, err
}

func (c detailColumns) listBookListMatches() []apitypes.BookListMatch {
	matches := make([]apitypes.BookListMatch, len(c.coursesWithList))
	for index, code := range c.coursesWithList {
		matches[index] = apitypes.BookListMatch{CourseCode: code, IsOnList: slices.Contains(c.coursesWithBook, code)}
	}
	return matches
}

// Broadcast is a listing as a stranger sees it, in any status.
type Broadcast struct {
	Listing apitypes.Listing
	// ExcludedUserIDs have a block with the seller and must not receive the listing.
	ExcludedUserIDs []uuid.UUID
}

// GetBroadcast returns what to send to open sockets about a listing. It returns
// apperror.ErrNotFound when nobody may receive it: the seller is suspended.
func (s *Service) GetBroadcast(ctx context.Context, listingID uuid.UUID) (Broadcast, error) {
	rows, err := queryRows(s.db.WithContext(ctx), `
		SELECT `+listingColumns+`, ARRAY(SELECT * FROM get_blocked_user_ids(l.seller_id))::text[]
		FROM listings l`+joinSeller+`WHERE l.id = @listing AND u.status <> 'suspended'`,
		arguments{"viewer": uuid.Nil, "listing": listingID},
		func(blockedIDs *database.TextArray) []any { return []any{blockedIDs} })
	if err != nil {
		return Broadcast{}, err
	}
	if len(rows) == 0 {
		return Broadcast{}, apperror.ErrNotFound
	}
	broadcast := Broadcast{Listing: rows[0].listing}
	for _, blockedID := range rows[0].extra {
		broadcast.ExcludedUserIDs = append(broadcast.ExcludedUserIDs, uuid.MustParse(blockedID))
	}
	return broadcast, nil
}

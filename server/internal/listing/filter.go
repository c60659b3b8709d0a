package listing

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
	"dogear/server/internal/coursecode"
	"dogear/server/internal/cursor"
	"dogear/server/internal/isbn"
	"dogear/server/internal/search"
	"dogear/server/internal/text"
)

const maxQueryLength = 120

// ordering is a sort and a kind of match. Its index in orderings is a cursor's Variant.
type ordering struct {
	sort          apitypes.ListingSort
	isApproximate bool
}

var orderings = []ordering{
	{apitypes.ListingSortNewest, false}, {apitypes.ListingSortNewest, true},
	{apitypes.ListingSortPriceAsc, false}, {apitypes.ListingSortPriceAsc, true},
	{apitypes.ListingSortPriceDesc, false}, {apitypes.ListingSortPriceDesc, true},
}

// filter is a validated Browse request. A zero field does not filter.
type filter struct {
	ordering
	viewerID        uuid.UUID
	query           string
	courseCode      string
	isbn13          string
	sellerID        *uuid.UUID
	conditions      []string
	maxPriceDollars *int
	after           *cursor.Position
}

func parseFilter(viewerID uuid.UUID, params apitypes.ListListingsParams) (filter, error) {
	parsed := filter{viewerID: viewerID, sellerID: params.SellerID, query: search.Normalize(getValue(params.Q))}
	fields := apperror.Fields{}
	if !text.HasLength(getValue(params.Q), 0, maxQueryLength) {
		fields["q"] = "Search for at most 120 characters."
	}
	if course := getValue(params.Course); course != "" {
		var isValid bool
		if parsed.courseCode, isValid = coursecode.Parse(course); !isValid {
			fields["course"] = coursecode.InvalidMessage
		}
	}
	if input := getValue(params.ISBN); input != "" {
		if parsedISBN, isValid := isbn.Parse(input); isValid {
			parsed.isbn13 = parsedISBN.To13()
		} else {
			fields["isbn"] = isbn.InvalidMessage
		}
	}
	for _, condition := range getValue(params.Condition) {
		if !condition.Valid() {
			fields["condition"] = invalidConditionMessage
		}
		parsed.conditions = append(parsed.conditions, string(condition))
	}
	if maxPrice := params.MaxPrice; maxPrice != nil && *maxPrice < 0 {
		fields["maxPrice"] = invalidPriceMessage
	} else if maxPrice != nil && *maxPrice < maxPriceDollars {
		parsed.maxPriceDollars = maxPrice
	}
	if parsed.sort = cmp.Or(getValue(params.Sort), apitypes.ListingSortNewest); !parsed.sort.Valid() {
		fields["sort"] = "Sort by newest or by price."
	}
	if err := fields.Err(); err != nil {
		return filter{}, err
	}
	err := parsed.continueFrom(params.Cursor)
	return parsed, err
}

// continueFrom refuses the cursor of another sort, whose keys would skip or repeat rows.
func (f *filter) continueFrom(cursorParameter *string) error {
	after, err := cursor.Decode(cursorParameter)
	if after == nil {
		return err
	}
	if after.Variant < 0 || after.Variant >= len(orderings) {
		return cursor.ErrInvalid
	}
	previous := orderings[after.Variant]
	if previous.sort != f.sort || previous.isApproximate && f.query == "" {
		return cursor.ErrInvalid
	}
	f.ordering, f.after = previous, after
	return nil
}

func (f *filter) getPosition(listing apitypes.Listing) cursor.Position {
	position := cursor.Position{Time: listing.CreatedAt, ID: listing.ID, Variant: slices.Index(orderings, f.ordering)}
	switch f.sort {
	case apitypes.ListingSortPriceAsc:
		position.Number = -listing.PriceDollars
	case apitypes.ListingSortPriceDesc:
		position.Number = listing.PriceDollars
	}
	return position
}

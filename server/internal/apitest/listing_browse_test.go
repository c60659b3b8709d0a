package apitest

import (
	"bytes"
	"cmp"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/cursor"
	"dogear/server/internal/testenv"
)

// createTiedListings returns 45 listings in groups that share a price or a creation time, newest first.
func createTiedListings(market marketFixture) []apitypes.Listing {
	var listings []apitypes.Listing
	start := market.Clock.Now()
	for index := range 45 {
		price, createdAt := index%4, start.Add(-time.Duration(index/3)*time.Minute)
		listingID := market.CreateListing(market.seller, testenv.Listing{PriceDollars: &price, CreatedAt: createdAt})
		listings = append(listings, apitypes.Listing{ID: listingID, PriceDollars: price, CreatedAt: createdAt})
	}
	slices.SortFunc(listings, func(first, second apitypes.Listing) int {
		return cmp.Or(second.CreatedAt.Compare(first.CreatedAt), bytes.Compare(second.ID[:], first.ID[:]))
	})
	return listings
}

func TestEverySortPagesThroughEveryKindOfFilterInOrder(t *testing.T) {
	market := startMarket(t)
	newestFirst := createTiedListings(market)

	for sort, priceSign := range map[string]int{"newest": 0, "price_asc": 1, "price_desc": -1} {
		expected := slices.SortedStableFunc(slices.Values(newestFirst), func(first, second apitypes.Listing) int {
			return priceSign * (first.PriceDollars - second.PriceDollars)
		})
		for _, query := range []string{"", "course=chm113", "q=organic", "q=orgnaic", "q=orgnaic&course=chm113"} {
			path := "/listings?sort=" + sort + "&" + query
			assert.Equal(t, extractListingIDs(expected), collectListingIDs(market.buyer, path), path)
		}
	}
}

func TestListingsPublishedWhilePagingRepeatAndSkipNothing(t *testing.T) {
	market := startMarket(t)
	expected := extractListingIDs(createTiedListings(market))
	firstPage := getListingPage(market.buyer, "/listings")

	market.CreateListing(market.seller, testenv.Listing{})
	secondPage := getListingPage(market.buyer, "/listings?cursor="+firstPage.NextCursor.MustGet())

	assert.Equal(t, expected[:20], extractListingIDs(firstPage.Items))
	assert.Equal(t, expected[20:40], extractListingIDs(secondPage.Items))
}

func TestBrowseShowsActiveAndReservedListingsOnlyIncludingTheUsersOwn(t *testing.T) {
	market := startMarket(t)
	var listingIDs []uuid.UUID
	for _, status := range []apitypes.ListingStatus{"active", "reserved", "sold", "removed"} {
		listingIDs = append(listingIDs, market.createCopy(40, status))
	}

	for _, query := range []string{"", "course=chm113", "q=organic", "q=orgnaic"} {
		assert.ElementsMatch(t, listingIDs[:2], collectListingIDs(market.seller, "/listings?"+query), query)
	}
}

func TestBrowseFiltersCombine(t *testing.T) {
	market := startMarket(t)
	cheapID := market.CreateListing(market.seller, testenv.Listing{PriceDollars: new(0), Condition: "poor", ISBN13: chemistryISBN13})
	otherID := market.CreateListing(market.buyer, testenv.Listing{CourseCodes: []string{"BIO 101", "CHM 233"}})

	for query, expected := range map[string][]uuid.UUID{
		"course=chm233":                         {otherID},
		"course=mat101":                         nil,
		"course=bio101&q=organic":               {otherID},
		"maxPrice=0":                            {cheapID},
		"maxPrice=99999999999":                  {otherID, cheapID},
		"maxPrice=0&course=bio101":              nil,
		"condition=good":                        {otherID},
		"condition=good&condition=poor":         {otherID, cheapID},
		"condition=poor&q=organic":              {cheapID},
		"isbn=" + chemistryISBN10:               {cheapID},
		"sellerId=" + market.seller.ID.String(): {cheapID},
	} {
		assert.Equal(t, expected, collectListingIDs(market.buyer, "/listings?"+query), query)
	}
}

func TestAnInvalidBrowseParameterIsAFieldError(t *testing.T) {
	market := startMarket(t)

	for field, value := range map[string]string{
		"course": "CHM1130", "q": strings.Repeat("a", 121), "isbn": "123", "condition": "mint", "maxPrice": "-1", "sort": "best",
	} {
		market.buyer.Get("/listings?" + field + "=" + value).RequireFieldError(field)
	}
}

func TestABrokenListingCursorIsAFieldError(t *testing.T) {
	market := startMarket(t)

	for _, path := range []string{"/listings", "/me/listings", "/me/saved-listings"} {
		market.buyer.Get(path + "?cursor=broken").RequireFieldError("cursor")
	}
	for _, variant := range []int{-1, 1, 2, 99} {
		market.buyer.Get("/listings?cursor=" + cursor.Encode(cursor.Position{Variant: variant})).RequireFieldError("cursor")
	}
}

func TestListingRoutesRunAFixedNumberOfStatements(t *testing.T) {
	market := startMarket(t)
	for range 25 {
		market.Exec("INSERT INTO saved_listings (user_id, listing_id) VALUES (?, ?)", market.seller.ID, market.createCopy(40, "active"))
	}

	// Each count includes the session check.
	for path, expected := range map[string]int{
		"/listings": 2, "/listings?course=chm113": 2, "/listings?q=organic": 2, "/listings?q=orgnaic": 4,
		"/listings?q=zq": 2, "/me/saved-listings": 2, "/me/listings": 3, "/books/" + chemistryISBN13: 2,
	} {
		assert.Equal(t, expected, market.CountStatements(func() { market.seller.Get(path).RequireStatus(http.StatusOK) }), path)
	}
}

package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
	"dogear/server/internal/listing"
	"dogear/server/internal/testenv"
)

// sellerRestrictions each hide the seller from the buyer.
var sellerRestrictions = map[string]func(marketFixture){
	"the buyer blocks":        func(market marketFixture) { market.CreateBlock(market.buyer, market.seller) },
	"the seller blocks":       func(market marketFixture) { market.CreateBlock(market.seller, market.buyer) },
	"the seller is suspended": func(market marketFixture) { market.SetUserStatus(market.seller, "suspended") },
	"the seller is deleted":   func(market marketFixture) { market.seller.Delete("/me").RequireStatus(http.StatusNoContent) },
}

func TestAHiddenSellersListingsAreAbsentFromEveryRoute(t *testing.T) {
	for name, restrict := range sellerRestrictions {
		t.Run(name, func(t *testing.T) {
			market := startMarket(t)
			hiddenID := market.publishListing(testenv.Object{"isbn": chemistryISBN13}).ID
			market.publishListing(testenv.Object{"isbn": novelISBN13})
			visibleID := market.CreateListing(market.CreateStudent("Ivan"),
				testenv.Listing{Title: "Novel", ISBN13: novelISBN13, CourseCodes: []string{"FRE 101"}})
			market.addCatalogBook("BIO 101", novelISBN13, true)
			market.buyer.Put(getSavedListingPath(hiddenID)).RequireStatus(http.StatusNoContent)

			restrict(market)

			assert.Equal(t, []uuid.UUID{visibleID}, collectListingIDs(market.buyer, "/listings?"))
			for _, path := range []string{
				"/listings?course=chm113", "/listings?q=organic", "/listings?q=orgnaic", "/listings?isbn=" + chemistryISBN13,
				"/listings?sellerId=" + market.seller.ID.String(), "/me/saved-listings?",
			} {
				assert.Empty(t, collectListingIDs(market.buyer, path), path)
			}
			for _, response := range []testenv.Response{
				market.buyer.Get(getListingPath(hiddenID)),
				market.buyer.Patch(getListingPath(hiddenID), testenv.Object{"priceDollars": 1}),
				market.buyer.Delete(getListingPath(hiddenID)),
				market.buyer.Put(getSavedListingPath(hiddenID)),
				market.buyer.Get("/users/" + market.seller.ID.String()),
				market.buyer.Get("/books/" + chemistryISBN13),
			} {
				response.RequireError(apitypes.ErrorCodeNotFound)
			}
			market.buyer.Delete(getSavedListingPath(hiddenID)).RequireStatus(http.StatusNoContent)
			assert.Empty(t, getListingDetail(market.buyer, visibleID).Details.OtherCopies)
			assert.Equal(t, 1, market.listCourseBooks("bio101")[0].CopyCount)
			assert.Empty(t, market.suggestCourses("chm"))
		})
	}
}

func TestAFullPageOfSearchResultsOmitsHiddenListings(t *testing.T) {
	market := startMarket(t)
	createTiedListings(market)
	blocked := market.CreateStudent("Ivan")
	hiddenID := market.CreateListing(blocked, testenv.Listing{})
	market.CreateBlock(blocked, market.buyer)

	listingIDs := extractListingIDs(market.searchListings("organic").Items)

	assert.Len(t, listingIDs, 20)
	assert.NotContains(t, listingIDs, hiddenID)
}

func TestRestoringASuspendedSellerRestoresTheListings(t *testing.T) {
	market := startMarket(t)
	listingID := market.publishListing(nil).ID
	market.SetUserStatus(market.seller, "suspended")

	market.SetUserStatus(market.seller, "active")

	assert.Equal(t, []uuid.UUID{listingID}, collectListingIDs(market.buyer, "/listings?"))
}

func TestOnlyTheOwnerCanEditOrDeleteAListing(t *testing.T) {
	market := startMarket(t)
	published := market.publishListing(nil)

	market.buyer.Patch(getListingPath(published.ID), testenv.Object{"status": "sold"}).RequireError(apitypes.ErrorCodeNotFound)
	market.buyer.Delete(getListingPath(published.ID)).RequireError(apitypes.ErrorCodeNotFound)

	assert.Equal(t, published, getListingDetail(market.seller, published.ID))
}

func TestASuspendedUserCanUseNoListingRoute(t *testing.T) {
	market := startMarket(t)
	ownID, otherID := market.publishListing(nil).ID, market.CreateListing(market.buyer, testenv.Listing{})
	market.SetUserStatus(market.seller, "suspended")

	for _, response := range []testenv.Response{
		market.seller.Post("/listings", market.buildRequest(nil)),
		market.seller.PostPhoto(nil),
		market.seller.Get(getListingPath(otherID)),
		market.seller.Patch(getListingPath(ownID), testenv.Object{"priceDollars": 1}),
		market.seller.Delete(getListingPath(ownID)),
		market.seller.Put(getSavedListingPath(otherID)),
		market.seller.Delete(getSavedListingPath(otherID)),
		market.seller.Get("/users/" + market.buyer.ID.String()),
		market.seller.Get("/books/" + chemistryISBN13),
		market.seller.Get("/courses/chm113/books"),
	} {
		response.RequireError(apitypes.ErrorCodeAccountSuspended)
	}
}

func TestAccountDeletionErasesTheSellersTextPhotosAndSavedListings(t *testing.T) {
	market := startMarket(t)
	market.publishListing(testenv.Object{
		"title": "Maya's notes", "authors": "Maya", "edition": "Maya's", "notes": "Ask Maya", "clientId": "maya",
		"photoKeys": []string{market.seller.UploadPhoto()},
	})
	market.seller.UploadPhoto()
	market.seller.Put(getSavedListingPath(market.CreateListing(market.buyer, testenv.Listing{}))).RequireStatus(http.StatusNoContent)

	market.seller.Delete("/me").RequireStatus(http.StatusNoContent)
	market.WaitForJobs("photo.delete")

	assert.Equal(t, 1, market.CountRows("listings WHERE status = 'removed'"))
	assert.Zero(t, market.CountRows("listings WHERE listings::text ILIKE '%maya%'"))
	assert.Zero(t, market.CountRows("search_vocabulary WHERE word LIKE 'maya%'"))
	assert.Zero(t, market.CountRows("saved_listings"))
	assert.Empty(t, market.ListBucketFiles())
}

func TestABroadcastExcludesBlockedUsersAndPrivateFields(t *testing.T) {
	market := startMarket(t)
	listingID := market.publishListing(nil).ID
	blocked := market.CreateStudent("Ivan")
	market.CreateBlock(market.seller, blocked)
	market.CreateBlock(market.buyer, market.seller)

	broadcast, err := listing.NewService(market.DB).GetBroadcast(t.Context(), listingID)

	require.NoError(t, err)
	assert.ElementsMatch(t, []uuid.UUID{blocked.ID, market.buyer.ID}, broadcast.ExcludedUserIDs)
	assert.Equal(t, listingID, broadcast.Listing.ID)
	assert.Nil(t, broadcast.Listing.OwnerDetails)
}

func TestASuspendedSellersListingIsNotBroadcast(t *testing.T) {
	market := startMarket(t)
	listingID := market.publishListing(nil).ID
	market.SetUserStatus(market.seller, "suspended")

	_, err := listing.NewService(market.DB).GetBroadcast(t.Context(), listingID)

	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

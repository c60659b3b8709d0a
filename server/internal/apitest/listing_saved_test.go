package apitest

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dogear/server/internal/apitypes"
)

func getSavedListingPath(listingID uuid.UUID) string {
	return "/me/saved-listings/" + listingID.String()
}

func TestSavingTwiceMarksAListingOnceForThatUserOnly(t *testing.T) {
	market := startMarket(t)
	listingID := market.publishListing(nil).ID

	market.buyer.Put(getSavedListingPath(listingID)).RequireStatus(http.StatusNoContent)
	market.buyer.Put(getSavedListingPath(listingID)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []uuid.UUID{listingID}, collectListingIDs(market.buyer, "/me/saved-listings?"))
	assert.True(t, getListingPage(market.buyer, "/listings").Items[0].IsSaved)
	assert.False(t, getListingDetail(market.seller, listingID).IsSaved)
}

func TestUnsavingAffectsOnlyTheUsersOwnList(t *testing.T) {
	market := startMarket(t)
	listingID := market.publishListing(nil).ID
	other := market.CreateStudent("Ivan")
	market.buyer.Put(getSavedListingPath(listingID)).RequireStatus(http.StatusNoContent)
	other.Put(getSavedListingPath(listingID)).RequireStatus(http.StatusNoContent)

	market.buyer.Delete(getSavedListingPath(listingID)).RequireStatus(http.StatusNoContent)

	assert.False(t, getListingDetail(market.buyer, listingID).IsSaved)
	assert.True(t, getListingDetail(other, listingID).IsSaved)
}

func TestAnOwnOrUnknownListingCannotBeSaved(t *testing.T) {
	market := startMarket(t)
	listingID := market.publishListing(nil).ID

	market.seller.Put(getSavedListingPath(listingID)).RequireError(apitypes.ErrorCodeOwnListing)
	market.seller.Put(getSavedListingPath(uuid.New())).RequireError(apitypes.ErrorCodeNotFound)

	assert.Zero(t, market.CountRows("saved_listings"))
}

func TestSavedListingsArePagedLastSavedFirstWithSoldButNotRemovedOnes(t *testing.T) {
	market := startMarket(t)
	listingIDs := extractListingIDs(createTiedListings(market))[:25]
	for _, listingID := range slices.Backward(listingIDs) {
		market.buyer.Put(getSavedListingPath(listingID)).RequireStatus(http.StatusNoContent)
	}

	market.setListingStatus(listingIDs[0], "removed")
	market.setListingStatus(listingIDs[1], "sold")

	assert.Equal(t, listingIDs[1:], collectListingIDs(market.buyer, "/me/saved-listings?"))
}

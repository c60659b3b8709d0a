package apitest

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/testenv"
)

func TestASoldListingLeavesBrowseAndAppearsUnderSoldInMyListings(t *testing.T) {
	market := startMarket(t)
	listingID := market.publishListing(nil).ID

	market.patchListing(listingID, testenv.Object{"status": "sold"})

	own := testenv.Decode[apitypes.MyListingPage](market.seller.Get("/me/listings"))
	assert.Empty(t, collectListingIDs(market.buyer, "/listings?"))
	assert.Equal(t, apitypes.ListingCounts{Sold: 1}, own.Counts)
	assert.Equal(t, apitypes.ListingStatusSold, own.Items[0].Status)
	assert.NotNil(t, own.Items[0].ClosedAt)
}

func TestMyListingsHasEveryOpenListingFirstAndPagesTheSoldOnes(t *testing.T) {
	market := startMarket(t)
	listingIDs := extractListingIDs(createTiedListings(market))
	market.CreateListing(market.buyer, testenv.Listing{})
	market.setListingStatus(listingIDs[21], "reserved")
	for _, listingID := range slices.Backward(listingIDs[22:]) {
		market.setListingStatus(listingID, "sold")
	}

	firstPage := testenv.Decode[apitypes.MyListingPage](market.seller.Get("/me/listings"))

	assert.Len(t, firstPage.Items, 42)
	assert.Equal(t, apitypes.ListingCounts{Active: 21, Reserved: 1, Sold: 23}, firstPage.Counts)
	assert.Equal(t, listingIDs, collectListingIDs(market.seller, "/me/listings?"))
}

func TestOwnerDetailsOmitUnstartedConversationsAndBlockedBuyers(t *testing.T) {
	market := startMarket(t)
	listingID := market.publishListing(nil).ID
	blocked := market.CreateStudent("Ivan")
	market.CreateConversation(market.buyer, listingID)
	market.CreateConversation(blocked, listingID)
	market.Exec("UPDATE conversations SET is_started = true")
	market.CreateConversation(market.CreateStudent("Sam"), listingID)
	market.patchListing(listingID, testenv.Object{"status": "reserved", "reservedForId": blocked.ID})

	market.CreateBlock(blocked, market.seller)

	own := testenv.Decode[apitypes.MyListingPage](market.seller.Get("/me/listings"))
	assert.Equal(t, &apitypes.ListingOwnerDetails{ConversationCount: 1}, own.Items[0].OwnerDetails)
}

func TestASellersPageCountsSoldBooksAndHasNoEmailAddress(t *testing.T) {
	market := startMarket(t)
	listingID := market.publishListing(nil).ID
	market.createCopy(40, "sold")

	response := market.buyer.Get("/users/" + market.seller.ID.String())

	assert.Equal(t, 1, testenv.Decode[apitypes.Seller](response).SoldCount)
	assert.Equal(t, 1, getListingDetail(market.buyer, listingID).Details.SellerSoldCount)
	assert.NotContains(t, string(response.Body), market.seller.Email)
}

func TestAnUnactivatedUserHasNoSellerPage(t *testing.T) {
	market := startMarket(t)
	market.Exec("UPDATE users SET activated_at = NULL WHERE id = ?", market.seller.ID)

	market.buyer.Get("/users/" + market.seller.ID.String()).RequireError(apitypes.ErrorCodeNotFound)
}

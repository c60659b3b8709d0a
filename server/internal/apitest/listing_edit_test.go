package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/testenv"
)

func TestAListingPatchChangesOnlyItsFields(t *testing.T) {
	market := startMarket(t)
	published := market.publishListing(testenv.Object{"authors": "Bruice", "notes": "Clean.", "accessCode": "used"})

	edited := market.patchListing(published.ID, testenv.Object{"condition": "fair"})

	published.Condition, published.UpdatedAt = apitypes.ConditionFair, edited.UpdatedAt
	assert.Equal(t, published, edited)
}

func TestAPriceCanBeEditedToZero(t *testing.T) {
	market := startMarket(t)
	listingID := market.publishListing(nil).ID

	market.patchListing(listingID, testenv.Object{"priceDollars": 0})

	assert.Zero(t, getListingDetail(market.buyer, listingID).PriceDollars)
}

func TestAListingPatchClearsOptionalFields(t *testing.T) {
	market := startMarket(t)
	listingID := market.publishListing(testenv.Object{
		"authors": "Bruice", "edition": "8th", "isbn": chemistryISBN13, "notes": "Clean.", "accessCode": "used",
	}).ID

	edited := market.patchListing(listingID, testenv.Object{"authors": "", "edition": "", "isbn": "", "notes": "", "accessCode": nil})

	assert.Equal(t, []*string{nil, nil, nil}, []*string{edited.Authors, edited.Edition, edited.ISBN})
	assert.Empty(t, edited.Notes)
	assert.Nil(t, edited.AccessCode)
	assert.Empty(t, collectListingIDs(market.buyer, "/listings?isbn="+chemistryISBN13))
}

func TestAnInvalidListingPatchChangesNothing(t *testing.T) {
	market := startMarket(t)
	published := market.publishListing(nil)

	market.seller.Patch(getListingPath(published.ID), testenv.Object{"title": "Biology", "status": "lost"}).RequireFieldError("status")

	assert.Equal(t, published, getListingDetail(market.seller, published.ID))
}

func TestAnEditMovesAListingBetweenSearchesAndCourses(t *testing.T) {
	market := startMarket(t)
	listingID := market.publishListing(nil).ID

	market.patchListing(listingID, testenv.Object{"title": "Campbell Biology", "courseCodes": []string{"bio101"}})

	for _, query := range []string{"q=biology", "q=biolgy", "course=bio101"} {
		assert.Equal(t, []uuid.UUID{listingID}, collectListingIDs(market.buyer, "/listings?"+query), query)
	}
	for _, query := range []string{"q=organic", "q=orgnic", "course=chm113"} {
		assert.Empty(t, collectListingIDs(market.buyer, "/listings?"+query), query)
	}
}

func TestThePreviousPriceIsThePriceBeforeTheLatestDrop(t *testing.T) {
	market := startMarket(t)
	listingID := market.publishListing(testenv.Object{"priceDollars": 40}).ID

	for _, step := range []struct {
		priceDollars int
		expected     *int
	}{{50, nil}, {30, new(50)}, {20, new(30)}, {25, new(30)}, {30, nil}} {
		edited := market.patchListing(listingID, testenv.Object{"priceDollars": step.priceDollars})
		assert.Equal(t, step.expected, edited.PreviousPriceDollars, "at $%d", step.priceDollars)
	}
}

func TestAListingMovesBetweenActiveAndReservedUntilItIsSold(t *testing.T) {
	market := startMarket(t)
	listingID := market.publishListing(nil).ID

	for _, status := range []apitypes.ListingStatus{"reserved", "active", "reserved", "sold", "sold"} {
		assert.Equal(t, status, market.patchListing(listingID, testenv.Object{"status": status}).Status)
	}
}

func TestASoldListingCanOnlyBeDeleted(t *testing.T) {
	market := startMarket(t)
	path := getListingPath(market.patchListing(market.publishListing(nil).ID, testenv.Object{"status": "sold"}).ID)

	market.seller.Patch(path, testenv.Object{"status": "active"}).RequireError(apitypes.ErrorCodeInvalidTransition)
	market.seller.Patch(path, testenv.Object{"status": "reserved"}).RequireError(apitypes.ErrorCodeInvalidTransition)
	market.seller.Patch(path, testenv.Object{"priceDollars": 1}).RequireError(apitypes.ErrorCodeListingClosed)
	market.seller.Delete(path).RequireStatus(http.StatusNoContent)
}

func TestADeletedListingIsNotFoundEvenForItsOwner(t *testing.T) {
	market := startMarket(t)
	path := getListingPath(market.publishListing(nil).ID)

	market.seller.Delete(path).RequireStatus(http.StatusNoContent)

	market.buyer.Get(path).RequireError(apitypes.ErrorCodeNotFound)
	market.seller.Get(path).RequireError(apitypes.ErrorCodeNotFound)
	market.seller.Patch(path, testenv.Object{"status": "active"}).RequireError(apitypes.ErrorCodeNotFound)
	assert.Empty(t, collectListingIDs(market.seller, "/me/listings?"))
}

func TestDeletingAListingCanBeRetried(t *testing.T) {
	market := startMarket(t)
	listingID := market.publishListing(nil).ID

	market.seller.Delete(getListingPath(listingID)).RequireStatus(http.StatusNoContent)
	market.seller.Delete(getListingPath(listingID)).RequireStatus(http.StatusNoContent)
}

func TestOnlyTheSellerSeesWhomAListingIsReservedFor(t *testing.T) {
	market := startMarket(t)
	listingID := market.publishListing(nil).ID
	market.CreateConversation(market.buyer, listingID)

	reserved := market.patchListing(listingID, testenv.Object{"status": "reserved", "reservedForId": market.buyer.ID})

	assert.Equal(t, "Ben", reserved.OwnerDetails.ReservedFor.DisplayName)
	assert.Nil(t, getListingDetail(market.buyer, listingID).OwnerDetails)
}

func TestReleasingAReservationClearsTheBuyer(t *testing.T) {
	market := startMarket(t)
	listingID := market.publishListing(nil).ID
	market.CreateConversation(market.buyer, listingID)
	market.patchListing(listingID, testenv.Object{"status": "reserved", "reservedForId": market.buyer.ID})

	assert.Nil(t, market.patchListing(listingID, testenv.Object{"status": "active"}).OwnerDetails.ReservedFor)
}

func TestAListingIsReservedOnlyForABuyerWhomTheSellerCanMessage(t *testing.T) {
	market := startMarket(t)
	listingID := market.publishListing(nil).ID
	blocked, suspended := market.CreateStudent("Ivan"), market.CreateStudent("Sam")
	market.CreateConversation(blocked, listingID)
	market.CreateConversation(suspended, listingID)
	market.CreateBlock(blocked, market.seller)
	market.SetUserStatus(suspended, "suspended")

	for _, buyerID := range []uuid.UUID{market.buyer.ID, blocked.ID, suspended.ID, uuid.New()} {
		market.seller.Patch(getListingPath(listingID), testenv.Object{"status": "reserved", "reservedForId": buyerID}).
			RequireFieldError("reservedForId")
	}
}

func TestABuyerWithoutTheReservedStatusIsRefused(t *testing.T) {
	market := startMarket(t)
	listingID := market.publishListing(nil).ID
	market.CreateConversation(market.buyer, listingID)

	market.seller.Patch(getListingPath(listingID), testenv.Object{"reservedForId": market.buyer.ID}).RequireFieldError("reservedForId")
}

func TestEditingThePriceUpdatesTheListingsConversations(t *testing.T) {
	chat := startChat(t)
	chat.sendAsBuyer("Hello")

	chat.seller.Patch(getListingPath(chat.listingID), testenv.Object{"priceDollars": 55}).RequireStatus(http.StatusOK)

	assert.Equal(t, chat.conversationID, chat.buyerSocket.WaitForFrame("conversation.updated").ConversationID)
}

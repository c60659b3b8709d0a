package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/listing"
	"dogear/server/internal/testenv"
)

func TestClosingAListingAddsASystemMessageThatIsUnreadForTheBuyer(t *testing.T) {
	for status, expectedBody := range map[apitypes.ListingStatus]string{
		apitypes.ListingStatusSold:    "This book was sold.",
		apitypes.ListingStatusRemoved: "This listing was removed.",
	} {
		t.Run(string(status), func(t *testing.T) {
			f := startChat(t)
			f.markRead(f.seller, f.sendAsBuyer("Hello").Sequence)
			f.buyerSocket.WaitForFrame("message.new")

			f.setListingStatus(status)

			notice := f.buyerSocket.WaitForFrame("message.new").Message
			assert.Equal(t, apitypes.MessageKindSystem, notice.Kind)
			assert.Equal(t, expectedBody, notice.Body)
			assert.Nil(t, notice.SenderID)
			assert.Equal(t, 1, getInbox(f.buyer).UnreadCount)
			assert.Zero(t, getInbox(f.seller).UnreadCount)
		})
	}
}

func TestDeletingASoldListingAddsNoSecondSystemMessage(t *testing.T) {
	f := startChat(t)

	f.setListingStatus(apitypes.ListingStatusSold)
	f.setListingStatus(apitypes.ListingStatusRemoved)

	assert.Len(t, f.listMessages(f.buyer), 1)
	assert.Nil(t, f.getConversation(f.buyer).Listing.PhotoKey)
}

func TestARepeatedListingJobAddsNoSecondSystemMessage(t *testing.T) {
	f := startChat(t)
	f.setListingStatus(apitypes.ListingStatusSold)

	require.NoError(t, listing.Changed.Enqueue(f.DB, listing.ChangedPayload{ListingID: f.listingID, Status: apitypes.ListingStatusSold}))
	f.WaitForJobs(string(listing.Changed))

	assert.Len(t, f.listMessages(f.buyer), 1)
}

func TestASystemMessageDoesNotShowTheSellerAnUnstartedConversation(t *testing.T) {
	f := startChat(t)

	f.setListingStatus(apitypes.ListingStatusSold)
	assert.Empty(t, listConversations(f.seller))

	message := f.sendAsBuyer("Hello")
	assert.Equal(t, message, f.sellerSocket.WaitForFrame("message.new", "conversation.updated").Message)
}

func TestAConversationClosesSevenDaysAfterTheSale(t *testing.T) {
	f := startChat(t)
	f.setListingStatus(apitypes.ListingStatusSold)
	closesAt := f.getConversation(f.buyer).ClosesAt
	require.WithinDuration(t, f.Clock.Now().Add(7*24*time.Hour), *closesAt, time.Minute)

	f.Clock.Advance(7*24*time.Hour - time.Minute)
	assert.Empty(t, f.getSendError(f.buyerSocket))

	f.Clock.Advance(time.Minute)
	assert.Equal(t, apitypes.ErrorCodeConversationClosed, f.getSendError(f.buyerSocket))
	assert.Equal(t, new(apitypes.SendRestrictionConversationClosed), f.getConversation(f.seller).SendRestriction)
}

func TestReservingForTheBuyerUpdatesTheConversationWithoutAMessage(t *testing.T) {
	f := startChat(t)
	f.sendAsBuyer("Hello")

	f.seller.Patch("/listings/"+f.listingID.String(), testenv.Object{"status": "reserved", "reservedForId": f.buyer.ID}).
		RequireStatus(http.StatusOK)

	assert.Equal(t, f.conversationID, f.buyerSocket.WaitForFrame("conversation.updated").ConversationID)
	assert.True(t, f.getConversation(f.buyer).Listing.IsReservedForBuyer)
	assert.Len(t, f.listMessages(f.buyer), 1)
}

func TestRenamingAUserUpdatesTheirConversations(t *testing.T) {
	f := startChat(t)

	f.seller.Patch("/me", testenv.Object{"displayName": "Maya R"}).RequireStatus(http.StatusOK)

	assert.Equal(t, f.conversationID, f.buyerSocket.WaitForFrame("conversation.updated").ConversationID)
}

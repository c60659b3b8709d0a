package apitest

import (
	"math"
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/cursor"
	"dogear/server/internal/testenv"
)

func TestMessagingASellerTwiceOpensOneConversation(t *testing.T) {
	f := startChat(t)
	sam := f.CreateStudent("Sam")

	first := testenv.Decode[apitypes.Conversation](openConversation(sam, f.listingID))
	second := testenv.Decode[apitypes.Conversation](openConversation(sam, f.listingID))

	assert.Equal(t, first, second)
	assert.Len(t, listConversations(sam), 1)
}

func TestConcurrentRequestsOpenOneConversation(t *testing.T) {
	f := startChat(t)
	sam := f.CreateStudent("Sam")

	var group sync.WaitGroup
	for range 10 {
		group.Go(func() { assert.Equal(t, http.StatusOK, openConversation(sam, f.listingID).Status) })
	}
	group.Wait()

	assert.Equal(t, 1, f.CountRows("conversations WHERE buyer_id = ?", sam.ID))
}

func TestAConversationShowsItsListingOtherUserAndLastMessage(t *testing.T) {
	f := startChat(t)
	message := f.sendAsBuyer("Is it\nstill available?")

	conversation := f.getConversation(f.seller)

	assert.Equal(t, "Organic Chemistry", conversation.Listing.Title)
	assert.NotNil(t, conversation.Listing.PhotoKey)
	assert.Equal(t, "Alex", conversation.OtherUser.DisplayName)
	assert.Equal(t, "Is it still available?", conversation.LastMessagePreview)
	assert.Equal(t, message.CreatedAt, conversation.LastMessageAt)
	assert.Equal(t, &f.buyer.ID, conversation.LastMessageSenderID)
	assert.Nil(t, conversation.SendRestriction)
}

func TestASellerCannotMessageTheirOwnListing(t *testing.T) {
	f := startChat(t)
	f.sendAsBuyer("Hello")

	openConversation(f.seller, f.listingID).RequireError(apitypes.ErrorCodeOwnListing)
}

func TestANewConversationNeedsAnOpenListing(t *testing.T) {
	f := startChat(t)

	f.setListingStatus(apitypes.ListingStatusReserved)
	openConversation(f.CreateStudent("Sam"), f.listingID).RequireStatus(http.StatusOK)
	f.setListingStatus(apitypes.ListingStatusSold)
	openConversation(f.CreateStudent("Noor"), f.listingID).RequireError(apitypes.ErrorCodeListingClosed)
	f.setListingStatus(apitypes.ListingStatusRemoved)
	openConversation(f.CreateStudent("Kai"), f.listingID).RequireError(apitypes.ErrorCodeNotFound)
}

func TestAnExistingConversationReopensAfterTheSale(t *testing.T) {
	f := startChat(t)
	f.setListingStatus(apitypes.ListingStatusSold)

	conversation := testenv.Decode[apitypes.Conversation](openConversation(f.buyer, f.listingID))

	assert.Equal(t, f.conversationID, conversation.ID)
}

func TestNewConversationsAreLimitedPerHour(t *testing.T) {
	f := startChat(t)
	for range 60 {
		openConversation(f.buyer, f.CreateListing(f.seller, testenv.Listing{})).RequireStatus(http.StatusOK)
	}

	openConversation(f.buyer, f.CreateListing(f.seller, testenv.Listing{})).RequireError(apitypes.ErrorCodeRate)

	openConversation(f.buyer, f.listingID).RequireStatus(http.StatusOK)
	assert.Equal(t, 61, f.CountRows("conversations"))
}

func TestTheSellerSeesAConversationFromItsFirstMessage(t *testing.T) {
	f := startChat(t)
	assert.Empty(t, listConversations(f.seller))
	f.seller.Get(f.path).RequireError(apitypes.ErrorCodeNotFound)
	assert.Equal(t, apitypes.ErrorCodeNotFound, f.getSendError(f.sellerSocket))

	f.sendAsBuyer("Hello")

	assert.Len(t, listConversations(f.seller), 1)
}

func TestConversationsArePagedByLatestMessageInAFixedNumberOfStatements(t *testing.T) {
	f := startChat(t)
	statementCount := f.CountStatements(func() { listConversations(f.buyer) })
	for range 34 {
		f.CreateConversation(f.buyer, f.CreateListing(f.seller, testenv.Listing{}))
	}
	f.sendAsBuyer("Hello")

	first := testenv.Decode[apitypes.ConversationPage](f.buyer.Get("/conversations"))
	second := testenv.Decode[apitypes.ConversationPage](f.buyer.Get("/conversations?cursor=" + first.NextCursor.MustGet()))

	assert.Equal(t, f.conversationID, first.Items[0].ID)
	assert.Len(t, first.Items, 30)
	assert.Len(t, second.Items, 5)
	assert.NotSubset(t, first.Items, second.Items[:1])
	assert.True(t, second.NextCursor.IsNull())
	assert.Equal(t, statementCount, f.CountStatements(func() { listConversations(f.buyer) }))
}

func TestMessagesArePagedNewestFirstWhileNewOnesArrive(t *testing.T) {
	f := startChat(t)
	for range 16 {
		f.sendAsBuyer("Question")
		f.sellerSocket.SendText(f.conversationID, "Answer")
	}

	first := testenv.Decode[apitypes.MessagePage](f.buyer.Get(f.path + "/messages"))
	f.sendAsBuyer("One more")
	second := testenv.Decode[apitypes.MessagePage](f.buyer.Get(f.path + "/messages?cursor=" + first.NextCursor.MustGet()))

	messages := slices.Concat(first.Items, second.Items)
	require.Len(t, messages, 32)
	for index, message := range messages {
		assert.Equal(t, 32-index, message.Sequence)
	}
	assert.True(t, second.NextCursor.IsNull())
}

func TestChatListsRefuseABrokenCursor(t *testing.T) {
	f := startChat(t)

	f.buyer.Get("/conversations?cursor=broken").RequireFieldError("cursor")
	f.buyer.Get(f.path + "/messages?cursor=broken").RequireFieldError("cursor")
	f.buyer.Get(f.path + "/messages?cursor=" + cursor.Encode(cursor.Position{Number: math.MinInt32})).RequireFieldError("cursor")
}

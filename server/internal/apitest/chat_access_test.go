package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/account"
	"dogear/server/internal/apitypes"
	"dogear/server/internal/chat"
	"dogear/server/internal/realtime"
	"dogear/server/internal/testenv"
)

func requireCodeFromChatOperations(f *chatFixture, caller *testenv.Student, meetup apitypes.Message, expected apitypes.ErrorCode) {
	f.t.Helper()
	caller.Get(f.path).RequireError(expected)
	caller.Get(f.path + "/messages").RequireError(expected)
	caller.Post(f.path+"/read", testenv.Object{"lastReadSequence": 1}).RequireError(expected)
	answerMeetup(caller, meetup, "accepted").RequireError(expected)
}

func TestANonParticipantCannotUseAConversation(t *testing.T) {
	f := startChat(t)
	meetup, sam := f.proposeMeetup(time.Hour), f.CreateStudent("Sam")

	requireCodeFromChatOperations(f, sam, meetup, apitypes.ErrorCodeNotFound)
	assert.Equal(t, apitypes.ErrorCodeNotFound, f.getSendError(sam.OpenSocket()))
}

func TestABlockHidesTheConversationFromBothUsers(t *testing.T) {
	f := startChat(t)
	meetup := f.proposeMeetup(time.Hour)

	f.CreateBlock(f.seller, f.buyer)

	for _, student := range []*testenv.Student{f.buyer, f.seller} {
		requireCodeFromChatOperations(f, student, meetup, apitypes.ErrorCodeNotFound)
		assert.Empty(t, listConversations(student))
	}
	openConversation(f.buyer, f.listingID).RequireError(apitypes.ErrorCodeNotFound)
}

func TestABlockRefusesSendsFromBothUsers(t *testing.T) {
	f := startChat(t)
	f.sendAsBuyer("Hello")

	f.CreateBlock(f.buyer, f.seller)

	assert.Equal(t, apitypes.ErrorCodeUserUnavailable, f.getSendError(f.buyerSocket))
	assert.Equal(t, apitypes.ErrorCodeUserUnavailable, f.getSendError(f.sellerSocket))
}

func TestABlockDropsTheUnreadCountUntilItEnds(t *testing.T) {
	f := startChat(t)
	f.sendAsBuyer("Hello")

	f.CreateBlock(f.seller, f.buyer)
	assert.Zero(t, getInbox(f.seller).UnreadCount)

	f.Exec("DELETE FROM blocks")
	assert.Equal(t, 1, getInbox(f.seller).UnreadCount)
}

func TestABlockHidesTheConversationsSocketEvents(t *testing.T) {
	f := startChat(t)
	visibleID := f.CreateConversation(f.buyer, f.CreateListing(f.CreateStudent("Sam"), testenv.Listing{}))
	f.CreateBlock(f.seller, f.buyer)

	f.setListingStatus(apitypes.ListingStatusSold)
	f.buyerSocket.SendText(visibleID, "Hello")

	assert.Equal(t, visibleID, f.buyerSocket.WaitForFrame("message.new", "conversation.updated", "unread.update").Message.ConversationID)
}

func TestBothUsersAreToldWhetherABlockRemains(t *testing.T) {
	f := startChat(t)
	event := realtime.Event{Type: "user.visibility", UserIDs: []uuid.UUID{f.seller.ID, f.buyer.ID}}
	f.CreateBlock(f.buyer, f.seller)

	require.NoError(t, realtime.Publish(f.DB, event))
	assert.Equal(t, testenv.Frame{Type: event.Type, UserID: f.seller.ID}, f.buyerSocket.WaitForFrame(event.Type))
	assert.Equal(t, testenv.Frame{Type: event.Type, UserID: f.buyer.ID}, f.sellerSocket.WaitForFrame(event.Type))

	f.Exec("DELETE FROM blocks")
	require.NoError(t, realtime.Publish(f.DB, event))
	assert.True(t, f.buyerSocket.WaitForFrame(event.Type).IsVisible)
}

func TestASuspendedUserCannotUseAConversation(t *testing.T) {
	f := startChat(t)
	meetup := f.proposeMeetup(time.Hour)

	f.SetUserStatus(f.seller, apitypes.UserStatusSuspended)

	requireCodeFromChatOperations(f, f.seller, meetup, apitypes.ErrorCodeAccountSuspended)
	openConversation(f.seller, f.listingID).RequireError(apitypes.ErrorCodeAccountSuspended)
}

func TestASendInFlightDuringASuspensionIsRefused(t *testing.T) {
	f := startChat(t)
	f.SetUserStatus(f.buyer, apitypes.UserStatusSuspended)
	request := apitypes.MessageSendEvent{ClientID: "1", ConversationID: f.conversationID, Body: new("Hello")}

	_, err := chat.NewService(f.DB, time.UTC).Send(t.Context(), f.buyer.ID, request)

	assert.ErrorIs(t, err, account.ErrSuspended)
}

func TestASuspendedUserCannotBeMessaged(t *testing.T) {
	f := startChat(t)

	f.SetUserStatus(f.seller, apitypes.UserStatusSuspended)

	assert.Equal(t, f.conversationID, f.buyerSocket.WaitForFrame("conversation.updated").ConversationID)
	assert.Equal(t, new(apitypes.SendRestrictionUserUnavailable), f.getConversation(f.buyer).SendRestriction)
	assert.Equal(t, apitypes.ErrorCodeUserUnavailable, f.getSendError(f.buyerSocket))
	openConversation(f.CreateStudent("Sam"), f.listingID).RequireError(apitypes.ErrorCodeNotFound)
}

func TestAConversationWithADeletedUserIsKeptAndReadOnly(t *testing.T) {
	f := startChat(t)
	f.sendAsBuyer("Hello")

	f.buyer.Delete("/me").RequireStatus(http.StatusNoContent)

	f.sellerSocket.WaitForFrame("conversation.updated")
	conversation := f.getConversation(f.seller)
	assert.Equal(t, "Deleted user", conversation.OtherUser.DisplayName)
	assert.Equal(t, new(apitypes.SendRestrictionUserDeleted), conversation.SendRestriction)
	assert.Len(t, f.listMessages(f.seller), 1)
	assert.Equal(t, apitypes.ErrorCodeUserDeleted, f.getSendError(f.sellerSocket))
}

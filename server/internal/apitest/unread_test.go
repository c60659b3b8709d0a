package apitest

import (
	"math"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/testenv"
)

func TestANewMessageUpdatesTheRecipientsUnreadCounts(t *testing.T) {
	f := startChat(t)
	sam := f.CreateStudent("Sam")
	sam.OpenSocket().SendText(f.CreateConversation(sam, f.listingID), "Hello")
	f.sellerSocket.WaitForFrame("unread.update")

	f.sendAsBuyer("Hello")

	expected := testenv.Frame{Type: "unread.update", ConversationID: f.conversationID, ConversationUnreadCount: 1, UnreadCount: 2}
	assert.Equal(t, expected, f.sellerSocket.WaitForFrame("unread.update"))
	assert.Equal(t, 2, getInbox(f.seller).UnreadCount)
	assert.Zero(t, getInbox(f.buyer).UnreadCount)
}

func TestReadingUpdatesTheReadersOtherDevicesAndTellsTheSender(t *testing.T) {
	f := startChat(t)
	sendMessages(f, 3)
	remoteSocket := f.CreateSession(f.seller, f.StartInstance()).OpenSocket()

	f.markRead(f.seller, 2)

	assert.Equal(t, 1, remoteSocket.WaitForFrame("unread.update").UnreadCount)
	assert.Equal(t, 2, f.buyerSocket.WaitForFrame("conversation.read").LastReadSequence)
	assert.Equal(t, 2, f.getConversation(f.buyer).OtherLastReadSequence)
}

func TestReadingYourOwnMessageLeavesLaterOnesUnread(t *testing.T) {
	f := startChat(t)
	f.sendAsBuyer("Question")
	f.sellerSocket.SendText(f.conversationID, "Answer")

	f.markRead(f.buyer, 1)

	assert.Equal(t, 1, f.getConversation(f.buyer).UnreadBuyer)
}

func TestTheReadPositionNeverMovesBack(t *testing.T) {
	f := startChat(t)
	sendMessages(f, 2)

	f.markRead(f.seller, 2)
	f.markRead(f.seller, 1)

	assert.Equal(t, 2, f.getConversation(f.buyer).OtherLastReadSequence)
	assert.Zero(t, getInbox(f.seller).UnreadCount)
}

func TestTheReadPositionStopsAtTheLastMessage(t *testing.T) {
	f := startChat(t)
	f.sendAsBuyer("Hello")

	f.markRead(f.seller, math.MaxInt)

	assert.Equal(t, 1, f.getConversation(f.buyer).OtherLastReadSequence)
}

func TestANegativeReadPositionIsRefused(t *testing.T) {
	f := startChat(t)

	f.buyer.Post(f.path+"/read", testenv.Object{"lastReadSequence": -1}).RequireFieldError("lastReadSequence")
}

func TestUnreadCountsStayExactUnderConcurrentReadsAndSends(t *testing.T) {
	f := startChat(t)
	f.sendAsBuyer("Hello")
	for range 29 {
		f.buyerSocket.WriteSend(f.conversationID, testenv.Object{"body": "Hello"})
	}

	var group sync.WaitGroup
	for sequence := range 20 {
		group.Go(func() { f.seller.Post(f.path+"/read", testenv.Object{"lastReadSequence": sequence}) })
	}
	group.Wait()
	for range 29 {
		f.buyerSocket.WaitForFrame("message.ack")
	}

	conversation := f.getConversation(f.buyer)
	assert.Equal(t, 30-conversation.OtherLastReadSequence, conversation.UnreadSeller)
}

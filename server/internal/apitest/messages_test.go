package apitest

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/testenv"
	"dogear/server/internal/validationcases"
)

func TestAMessageReachesBothUsersAcrossInstances(t *testing.T) {
	f := startChat(t)
	remoteSocket := f.CreateSession(f.seller, f.StartInstance()).OpenSocket()

	ack := f.buyerSocket.Send(f.conversationID, testenv.Object{"clientId": "first", "body": " Tuesday? "})

	assert.Equal(t, "first", ack.ClientID)
	assert.Equal(t, ack.ID, ack.Message.ID)
	assert.Equal(t, "Tuesday?", ack.Message.Body)
	for _, socket := range []*testenv.Socket{f.buyerSocket, f.sellerSocket, remoteSocket} {
		assert.Equal(t, ack.Message, socket.WaitForFrame("message.new").Message)
	}
	assert.Equal(t, []apitypes.Message{ack.Message}, f.listMessages(f.seller))
}

func TestARetryGetsTheOriginalAck(t *testing.T) {
	changes := map[string]func(*chatFixture){
		"at once":       func(*chatFixture) {},
		"after a block": func(f *chatFixture) { f.CreateBlock(f.seller, f.buyer) },
		"after the conversation closed and the meetup passed": func(f *chatFixture) {
			f.setListingStatus(apitypes.ListingStatusSold)
			f.Clock.Advance(100 * 24 * time.Hour)
		},
		"at the rate limit": func(f *chatFixture) { sendMessages(f, 29) },
	}
	for name, applyChange := range changes {
		t.Run(name, func(t *testing.T) {
			f := startChat(t)
			fields := buildMeetupFields(f.Clock.Now().Add(time.Hour))
			fields["clientId"] = "retried"
			original := f.buyerSocket.Send(f.conversationID, fields)

			applyChange(f)

			assert.Equal(t, original, f.buyer.OpenSocket().Send(f.conversationID, fields))
			assert.Equal(t, 1, f.CountRows("messages WHERE client_id = 'retried'"))
		})
	}
}

func TestConcurrentRetriesStoreOneMessage(t *testing.T) {
	f := startChat(t)
	sockets := []*testenv.Socket{f.buyerSocket, f.buyer.OpenSocket(), f.CreateSession(f.buyer, f.StartInstance()).OpenSocket()}

	for _, socket := range sockets {
		socket.WriteSend(f.conversationID, testenv.Object{"clientId": "retried", "body": "Hello"})
	}

	messageID := f.sellerSocket.WaitForFrame("message.new").Message.ID
	for _, socket := range sockets {
		assert.Equal(t, messageID, socket.WaitForFrame("message.ack", "error").ID)
	}
	assert.Equal(t, 1, getInbox(f.seller).UnreadCount)
}

func TestTwoUsersCanUseTheSameClientID(t *testing.T) {
	f := startChat(t)
	fields := testenv.Object{"clientId": "1", "body": "Hello"}

	f.buyerSocket.Send(f.conversationID, fields)

	assert.Equal(t, 2, f.sellerSocket.Send(f.conversationID, fields).Message.Sequence)
}

func TestQueuedSendsAreStoredInTheOrderSent(t *testing.T) {
	f := startChat(t)
	bodies := []string{"one", "two", "three", "four", "five"}

	for _, body := range bodies {
		f.buyerSocket.WriteSend(f.conversationID, testenv.Object{"body": body})
	}

	for _, body := range bodies {
		assert.Equal(t, body, f.buyerSocket.WaitForFrame("message.ack").Message.Body)
		assert.Equal(t, body, f.sellerSocket.WaitForFrame("message.new").Message.Body)
	}
}

func TestConcurrentMessagesArriveInSequenceWithoutGaps(t *testing.T) {
	f := startChat(t)
	remoteSocket := f.CreateSession(f.seller, f.StartInstance()).OpenSocket()
	f.sendAsBuyer("Hello")

	for range 20 {
		f.buyerSocket.WriteSend(f.conversationID, testenv.Object{"body": "Question"})
		remoteSocket.WriteSend(f.conversationID, testenv.Object{"body": "Answer"})
	}

	for index := range 41 {
		assert.Equal(t, index+1, f.buyerSocket.WaitForFrame("message.new").Message.Sequence)
	}
}

func TestMessageBodiesFollowTheSharedValidationCases(t *testing.T) {
	f := startChat(t)

	for _, testCase := range validationcases.Load(t, "messageBody") {
		reply := f.buyerSocket.Send(f.conversationID, testenv.Object{"body": strings.Repeat(testCase.Input, testCase.RepeatCount)})

		assert.Equal(t, testCase.IsValid, reply.Type == "message.ack", "%+v", testCase)
	}
}

func TestAnInvalidSendIsRefusedWithItsClientID(t *testing.T) {
	f := startChat(t)
	meetupAt := f.Clock.Now().Add(time.Hour)

	for _, fields := range []testenv.Object{
		{"clientId": "no body"},
		{"clientId": "NUL body", "body": "a\x00b"},
		{"clientId": "NUL \x00", "body": "Hello"},
		{"clientId": "", "body": "Hello"},
		{"clientId": strings.Repeat("a", 65), "body": "Hello"},
		{"clientId": "system", "kind": "system", "body": "This book was sold."},
		{"clientId": "no spot", "kind": "meetup", "meetupAt": meetupAt},
		{"clientId": "NUL spot", "kind": "meetup", "meetupSpot": "a\x00b", "meetupAt": meetupAt},
		{"clientId": "long spot", "kind": "meetup", "meetupSpot": strings.Repeat("a", 81), "meetupAt": meetupAt},
		{"clientId": "no time", "kind": "meetup", "meetupSpot": "Library"},
		{"clientId": "distant time", "kind": "meetup", "meetupSpot": "Library", "meetupAt": "9999-12-31T23:59:59-23:00"},
	} {
		reply := f.buyerSocket.Send(f.conversationID, fields)

		assert.Equal(t, apitypes.ErrorCodeValidationFailed, reply.Code, fields["clientId"])
		assert.Equal(t, fields["clientId"], reply.ClientID)
	}
	assert.Empty(t, f.listMessages(f.buyer))
}

func sendMessages(f *chatFixture, messageCount int) {
	f.t.Helper()
	for range messageCount {
		f.sendAsBuyer("Hello")
	}
}

func TestTheRateLimitHoldsAcrossConversationsAndInstances(t *testing.T) {
	f := startChat(t)
	remoteSocket := f.CreateSession(f.buyer, f.StartInstance()).OpenSocket()
	otherID := f.CreateConversation(f.buyer, f.CreateListing(f.seller, testenv.Listing{}))

	for range 20 {
		f.buyerSocket.WriteSend(f.conversationID, testenv.Object{"body": "Hello"})
		remoteSocket.WriteSend(otherID, testenv.Object{"body": "Hello"})
	}

	codeCounts := map[apitypes.ErrorCode]int{}
	for range 20 {
		codeCounts[f.buyerSocket.WaitForFrame("message.ack", "error").Code]++
		codeCounts[remoteSocket.WaitForFrame("message.ack", "error").Code]++
	}
	assert.Equal(t, map[apitypes.ErrorCode]int{"": 30, apitypes.ErrorCodeRate: 10}, codeCounts)
}

func TestTheRateLimitWindowSlides(t *testing.T) {
	f := startChat(t)
	sendMessages(f, 1)
	f.Clock.Advance(30 * time.Second)
	sendMessages(f, 29)

	refusal := f.buyerSocket.Send(f.conversationID, testenv.Object{"body": "Hello"})
	require.Equal(t, apitypes.ErrorCodeRate, refusal.Code)
	require.LessOrEqual(t, refusal.RetryAfterSeconds, 30)
	f.Clock.Advance(time.Duration(refusal.RetryAfterSeconds) * time.Second)

	assert.Empty(t, f.getSendError(f.buyerSocket))
	assert.Equal(t, apitypes.ErrorCodeRate, f.getSendError(f.buyerSocket))
}

func TestMessageTextStaysOutOfTheLog(t *testing.T) {
	f := startChat(t)

	f.sendAsBuyer("A private sentence")
	f.flushMessagePushes(f.seller)

	assert.NotContains(t, f.Logs.String(), "private sentence")
}

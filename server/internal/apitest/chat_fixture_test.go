package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/push"
	"dogear/server/internal/testenv"
)

// chatFixture is a conversation without messages between the buyer Alex and the seller Maya.
type chatFixture struct {
	*testenv.Env
	t                         *testing.T
	buyer, seller             *testenv.Student
	buyerSocket, sellerSocket *testenv.Socket
	listingID, conversationID uuid.UUID
	path                      string
}

func startChat(t *testing.T, options ...testenv.Option) *chatFixture {
	t.Helper()
	f := &chatFixture{Env: testenv.Start(t, options...), t: t}
	f.buyer, f.seller = f.CreateStudent("Alex"), f.CreateStudent("Maya")
	f.listingID = f.CreateListing(f.seller, testenv.Listing{})
	f.conversationID = f.CreateConversation(f.buyer, f.listingID)
	f.path = "/conversations/" + f.conversationID.String()
	f.buyerSocket, f.sellerSocket = f.buyer.OpenSocket(), f.seller.OpenSocket()
	return f
}

func (f *chatFixture) sendAsBuyer(body string) apitypes.Message {
	f.t.Helper()
	return f.buyerSocket.SendText(f.conversationID, body)
}

// getSendError returns the empty code for an acknowledged message.
func (f *chatFixture) getSendError(socket *testenv.Socket) apitypes.ErrorCode {
	f.t.Helper()
	return socket.Send(f.conversationID, testenv.Object{"body": "Hello"}).Code
}

func (f *chatFixture) getConversation(viewer *testenv.Student) apitypes.Conversation {
	f.t.Helper()
	return testenv.Decode[apitypes.Conversation](viewer.Get(f.path))
}

func (f *chatFixture) listMessages(viewer *testenv.Student) []apitypes.Message {
	f.t.Helper()
	return testenv.Decode[apitypes.MessagePage](viewer.Get(f.path + "/messages")).Items
}

func (f *chatFixture) markRead(reader *testenv.Student, sequence int) {
	f.t.Helper()
	reader.Post(f.path+"/read", testenv.Object{"lastReadSequence": sequence}).RequireStatus(http.StatusNoContent)
}

func (f *chatFixture) setListingStatus(status apitypes.ListingStatus) {
	f.t.Helper()
	f.Exec("UPDATE listings SET status = ? WHERE id = ?", status, f.listingID)
	f.WaitForJobs("listing.changed")
}

func buildMeetupFields(meetupAt time.Time) testenv.Object {
	return testenv.Object{"kind": "meetup", "meetupSpot": "Main library", "meetupAt": meetupAt}
}

func (f *chatFixture) proposeMeetup(leadTime time.Duration) apitypes.Message {
	f.t.Helper()
	reply := f.buyerSocket.Send(f.conversationID, buildMeetupFields(f.Clock.Now().Add(leadTime)))
	require.Empty(f.t, reply.Code)
	return reply.Message
}

func (f *chatFixture) agreeOnMeetup(leadTime time.Duration) apitypes.Message {
	f.t.Helper()
	return testenv.Decode[apitypes.Message](answerMeetup(f.seller, f.proposeMeetup(leadTime), "accepted"))
}

// flushMessagePushes runs the pending message push jobs and returns all pushes of recipient.
func (f *chatFixture) flushMessagePushes(recipient *testenv.Student) []push.Notification {
	f.t.Helper()
	f.Clock.Advance(2 * time.Second)
	f.WaitForJobs("push.message")
	return f.Pushes.ListSent(recipient.ID)
}

func answerMeetup(student *testenv.Student, meetup apitypes.Message, answer string) testenv.Response {
	return student.Post("/messages/"+meetup.ID.String()+"/meetup-response", testenv.Object{"meetupState": answer})
}

func getInbox(student *testenv.Student) apitypes.Inbox {
	return testenv.Decode[apitypes.Inbox](student.Get("/me/inbox"))
}

func listConversations(student *testenv.Student) []apitypes.Conversation {
	return testenv.Decode[apitypes.ConversationPage](student.Get("/conversations")).Items
}

func openConversation(buyer *testenv.Student, listingID uuid.UUID) testenv.Response {
	return buyer.Post("/conversations", testenv.Object{"listingId": listingID})
}

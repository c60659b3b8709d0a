package apitest

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/chat"
	"dogear/server/internal/push"
	"dogear/server/internal/testenv"
)

func TestAMeetupsTextUsesTheCampusTimeZone(t *testing.T) {
	f := startChat(t)
	day := f.Clock.Now().AddDate(0, 0, 2)
	campusTime := time.Date(day.Year(), day.Month(), day.Day(), 18, 30, 0, 0, f.Config.CampusTimezone)

	meetup := f.buyerSocket.Send(f.conversationID, buildMeetupFields(campusTime.UTC())).Message

	assert.Equal(t, "Meetup suggested: Main library, "+day.Format("Mon, Jan 2")+" at 6:30 PM", meetup.Body)
	assert.Equal(t, new(apitypes.MeetupStateProposed), meetup.MeetupState)
}

func TestProposingAPastTimeIsRefused(t *testing.T) {
	f := startChat(t)

	reply := f.buyerSocket.Send(f.conversationID, buildMeetupFields(f.Clock.Now().Add(-time.Minute)))

	assert.Equal(t, apitypes.ErrorCodeMeetupPast, reply.Code)
}

func TestBothUsersSeeAnAnswerAtOnce(t *testing.T) {
	for _, answer := range []apitypes.MeetupState{apitypes.MeetupStateAccepted, apitypes.MeetupStateDeclined} {
		t.Run(string(answer), func(t *testing.T) {
			f := startChat(t)

			answered := testenv.Decode[apitypes.Message](answerMeetup(f.seller, f.proposeMeetup(time.Hour), string(answer)))

			assert.Equal(t, &answer, answered.MeetupState)
			assert.Equal(t, answered, f.buyerSocket.WaitForFrame("message.updated").Message)
			assert.Equal(t, answered, f.sellerSocket.WaitForFrame("message.updated").Message)
			assert.Equal(t, answer == apitypes.MeetupStateAccepted, f.getConversation(f.buyer).AcceptedMeetup != nil)
		})
	}
}

func TestAnAnswerIsUnreadForTheProposerAndNotifiesThem(t *testing.T) {
	f := startChat(t)
	meetup := f.proposeMeetup(time.Hour)
	f.markRead(f.seller, meetup.Sequence)

	answerMeetup(f.seller, meetup, "declined").RequireStatus(http.StatusOK)

	assert.Equal(t, 1, getInbox(f.buyer).UnreadCount)
	assert.Zero(t, getInbox(f.seller).UnreadCount)
	pushes := f.flushMessagePushes(f.buyer)
	require.Len(t, pushes, 1)
	assert.Contains(t, pushes[0].Body, "Meetup declined: Main library")
}

func TestAnsweringYourOwnMeetupIsRefused(t *testing.T) {
	f := startChat(t)

	answerMeetup(f.buyer, f.proposeMeetup(time.Hour), "accepted").RequireError(apitypes.ErrorCodeOwnMeetup)
}

func TestOnlyOneOfConcurrentAnswersCounts(t *testing.T) {
	f := startChat(t)
	meetup := f.proposeMeetup(time.Hour)

	statuses := make([]int, 3)
	var group sync.WaitGroup
	for index, answer := range []string{"accepted", "declined", "accepted"} {
		group.Go(func() { statuses[index] = answerMeetup(f.seller, meetup, answer).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict, http.StatusConflict}, statuses)
}

func TestAnsweringAfterTheMeetupTimeIsRefused(t *testing.T) {
	f := startChat(t)
	meetup := f.proposeMeetup(time.Hour)

	f.Clock.Advance(time.Hour)

	answerMeetup(f.seller, meetup, "accepted").RequireError(apitypes.ErrorCodeMeetupPast)
}

func TestAnsweringInAClosedConversationIsRefused(t *testing.T) {
	f := startChat(t)
	meetup := f.proposeMeetup(30 * 24 * time.Hour)
	f.setListingStatus(apitypes.ListingStatusSold)

	f.Clock.Advance(8 * 24 * time.Hour)

	answerMeetup(f.seller, meetup, "accepted").RequireError(apitypes.ErrorCodeConversationClosed)
}

func TestAnAnswerMustAcceptOrDecline(t *testing.T) {
	f := startChat(t)

	answerMeetup(f.seller, f.proposeMeetup(time.Hour), "superseded").RequireFieldError("meetupState")
}

func TestOnlyAMeetupCanBeAnswered(t *testing.T) {
	f := startChat(t)

	answerMeetup(f.seller, f.sendAsBuyer("Hello"), "accepted").RequireError(apitypes.ErrorCodeNotFound)
	answerMeetup(f.seller, apitypes.Message{ID: uuid.New()}, "accepted").RequireError(apitypes.ErrorCodeNotFound)
}

func TestANewerProposalSupersedesAnOpenOne(t *testing.T) {
	f := startChat(t)
	first := f.proposeMeetup(time.Hour)

	f.proposeMeetup(2 * time.Hour)

	first.MeetupState = new(apitypes.MeetupStateSuperseded)
	assert.Equal(t, first, f.sellerSocket.WaitForFrame("message.updated").Message)
	answerMeetup(f.seller, first, "accepted").RequireError(apitypes.ErrorCodeMeetupNotOpen)
}

func TestAnAcceptedMeetupStandsUntilAnotherIsAccepted(t *testing.T) {
	f := startChat(t)
	first := f.agreeOnMeetup(time.Hour)

	second := f.proposeMeetup(2 * time.Hour)
	assert.Equal(t, first.ID, f.getConversation(f.buyer).AcceptedMeetup.MessageID)

	answerMeetup(f.seller, second, "accepted").RequireStatus(http.StatusOK)
	assert.Equal(t, second.ID, f.getConversation(f.buyer).AcceptedMeetup.MessageID)
	assert.Equal(t, 1, f.CountRows("messages WHERE id = ? AND meetup_state = 'superseded'", first.ID))
}

func TestTheInboxHoldsTheNextAcceptedMeetup(t *testing.T) {
	f := startChat(t)
	laterID := f.conversationID
	f.agreeOnMeetup(5 * time.Hour)
	f.conversationID = f.CreateConversation(f.buyer, f.CreateListing(f.seller, testenv.Listing{}))
	f.agreeOnMeetup(time.Hour)

	assert.Equal(t, f.conversationID, getInbox(f.seller).NextMeetupConversation.ID)
	f.Clock.Advance(2 * time.Hour)
	assert.Equal(t, laterID, getInbox(f.buyer).NextMeetupConversation.ID)
	f.Clock.Advance(4 * time.Hour)
	assert.Nil(t, getInbox(f.buyer).NextMeetupConversation)
}

func TestAMeetupAgreedAfterTheSaleIsInTheInbox(t *testing.T) {
	f := startChat(t)
	f.setListingStatus(apitypes.ListingStatusSold)

	f.agreeOnMeetup(time.Hour)

	assert.NotNil(t, getInbox(f.buyer).NextMeetupConversation)
}

// listReminders advances the clock by duration and waits for the reminders that are then due.
func listReminders(f *chatFixture, duration time.Duration) []push.Notification {
	f.flushMessagePushes(f.buyer)
	f.Clock.Advance(duration)
	testenv.WaitUntil(f.t, "no reminder is due or running", func() bool {
		return f.CountRows("job_outbox WHERE kind = ? AND run_at < ?", chat.MeetupReminder, f.Clock.Now().Add(time.Minute)) == 0
	})
	pushes := slices.Concat(f.Pushes.ListSent(f.buyer.ID), f.Pushes.ListSent(f.seller.ID))
	return slices.DeleteFunc(pushes, func(sent push.Notification) bool { return sent.Channel != push.ChannelMeetups })
}

func TestBothUsersAreRemindedAnHourBeforeAMeetup(t *testing.T) {
	f := startChat(t)
	meetup := f.agreeOnMeetup(3 * time.Hour)
	require.Empty(t, listReminders(f, 115*time.Minute))

	reminders := listReminders(f, 5*time.Minute)

	require.Len(t, reminders, 2)
	assert.Equal(t, "Meetup at "+meetup.MeetupAt.In(f.Config.CampusTimezone).Format("3:04 PM"), reminders[0].Title)
	assert.Equal(t, "You're meeting Maya at Main library.", reminders[0].Body)
	assert.Equal(t, "You're meeting Alex at Main library.", reminders[1].Body)
	assert.Equal(t, f.conversationID, reminders[0].ConversationID)
}

func TestNoReminderIsSent(t *testing.T) {
	changes := map[string]func(*chatFixture){
		"for a replaced meetup": func(f *chatFixture) { f.agreeOnMeetup(48 * time.Hour) },
		"after a block":         func(f *chatFixture) { f.CreateBlock(f.buyer, f.seller) },
		"after a sale":          func(f *chatFixture) { f.setListingStatus(apitypes.ListingStatusSold) },
		"after a removal":       func(f *chatFixture) { f.setListingStatus(apitypes.ListingStatusRemoved) },
		"after a suspension":    func(f *chatFixture) { f.SetUserStatus(f.buyer, apitypes.UserStatusSuspended) },
		"with the toggle off":   func(f *chatFixture) { f.Exec("UPDATE users SET notify_messages = false") },
	}
	for name, applyChange := range changes {
		t.Run(name, func(t *testing.T) {
			f := startChat(t)
			f.agreeOnMeetup(3 * time.Hour)

			applyChange(f)

			assert.Empty(t, listReminders(f, 2*time.Hour))
		})
	}
}

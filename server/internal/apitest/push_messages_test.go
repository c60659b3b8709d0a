package apitest

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/push"
)

func TestEachUnreadMessageSendsOnePushToItsRecipient(t *testing.T) {
	f := startChat(t)

	message := f.sendAsBuyer("Tuesday?")

	assert.Equal(t, []push.Notification{{
		Target:     push.Target{ConversationID: f.conversationID},
		Title:      "Alex",
		Body:       "Tuesday?",
		CollapseID: message.ID.String(),
		Channel:    push.ChannelMessages,
	}}, f.flushMessagePushes(f.seller))
	assert.Empty(t, f.Pushes.ListSent(f.buyer.ID))
}

func TestALongMessageIsShortenedInItsPush(t *testing.T) {
	f := startChat(t)

	f.sendAsBuyer(strings.Repeat("😀", 1000))

	assert.Equal(t, strings.Repeat("😀", 139)+"…", f.flushMessagePushes(f.seller)[0].Body)
}

func TestNoMessagePushIsSent(t *testing.T) {
	changes := map[string]func(*chatFixture){
		"once the message is read": func(f *chatFixture) { f.markRead(f.seller, 1) },
		"with the toggle off":      func(f *chatFixture) { f.Exec("UPDATE users SET notify_messages = false WHERE id = ?", f.seller.ID) },
		"from a blocked user":      func(f *chatFixture) { f.CreateBlock(f.seller, f.buyer) },
		"from a blocking user":     func(f *chatFixture) { f.CreateBlock(f.buyer, f.seller) },
		"from a suspended user":    func(f *chatFixture) { f.SetUserStatus(f.buyer, apitypes.UserStatusSuspended) },
		"to a suspended user":      func(f *chatFixture) { f.SetUserStatus(f.seller, apitypes.UserStatusSuspended) },
	}
	for name, applyChange := range changes {
		t.Run(name, func(t *testing.T) {
			f := startChat(t)
			// The job is dated a minute ahead, so that it cannot run before the change on a slow machine.
			f.Clock.Advance(time.Minute)
			f.sendAsBuyer("Hello")
			f.Clock.Advance(-time.Minute)

			applyChange(f)
			f.Clock.Advance(time.Minute)

			assert.Empty(t, f.flushMessagePushes(f.seller))
		})
	}
}

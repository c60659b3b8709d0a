package demo

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"

	"dogear/server/internal/apitypes"
)

func (l loader) createConversation(ctx context.Context, listingID uuid.UUID, listing demoListing, script demoConversation) error {
	var conversation apitypes.Conversation
	request := apitypes.ConversationRequest{ListingID: listingID}
	if err := l.clients[script.Buyer].Call(ctx, http.MethodPost, "/conversations", request, &conversation); err != nil {
		return err
	}

	otherUsernames := map[string]string{script.Buyer: listing.Seller, listing.Seller: script.Buyer}
	for index, message := range script.Messages {
		recipient := otherUsernames[message.Sender]
		isRead := index < len(script.Messages)-1 || recipient != script.UnreadBy
		if err := l.exchangeMessage(ctx, conversation.ID, message, recipient, isRead); err != nil {
			return err
		}
	}

	// The conversation ends when the listing has half its age, with a minute between messages.
	return l.db.Exec(`
		WITH conversation AS (
			UPDATE conversations SET last_message_at = now() - make_interval(mins => ?) / 2 WHERE id = ? RETURNING *
		)
		UPDATE messages SET created_at = c.last_message_at - make_interval(mins => c.last_sequence - sequence)
		FROM conversation c WHERE conversation_id = c.id`, listing.AgeMinutes, conversation.ID).Error
}

func (l loader) exchangeMessage(ctx context.Context, conversationID uuid.UUID, message demoMessage, recipient string, isRead bool) error {
	event := apitypes.MessageSendEvent{ClientID: uuid.NewString(), ConversationID: conversationID, Body: &message.Body}
	if message.MeetupSpot != "" {
		meetupAt := time.Now().Add(time.Duration(message.MeetupInHours) * time.Hour).Truncate(time.Hour)
		event.Kind, event.MeetupSpot, event.MeetupAt = new(apitypes.MessageKindMeetup), &message.MeetupSpot, &meetupAt
	}
	sent, err := l.clients[message.Sender].SendMessage(ctx, event)
	if err != nil || !isRead {
		return err
	}

	read := apitypes.ReadRequest{LastReadSequence: sent.Sequence}
	err = l.clients[recipient].Call(ctx, http.MethodPost, "/conversations/"+conversationID.String()+"/read", read, nil)
	if err != nil || !message.IsAccepted {
		return err
	}
	response := apitypes.MeetupResponseRequest{MeetupState: apitypes.MeetupStateAccepted}
	return l.clients[recipient].Call(ctx, http.MethodPost, "/messages/"+sent.ID.String()+"/meetup-response", response, nil)
}

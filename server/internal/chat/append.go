package chat

import (
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/realtime"
	"dogear/server/internal/text"
)

const (
	// pushDelay gives a recipient who is viewing the conversation time to mark the message read.
	pushDelay        = 1500 * time.Millisecond
	maxPreviewLength = 140
)

const appendStatement = `
	WITH new_message AS (
		INSERT INTO messages (id, conversation_id, sender_id, actor_id, client_id, sequence, kind, body,
			meetup_spot, meetup_at, meetup_state, created_at)
		VALUES (@id, @conversationID, @senderID, @actorID, @clientID, @sequence, @kind, @body,
			@meetupSpot, @meetupAt, @meetupState, @createdAt)
	), push_job AS (
		INSERT INTO job_outbox (kind, payload, run_at) VALUES (@jobKind, @jobPayload, @jobRunAt)
	)
	UPDATE conversations SET
		is_started = is_started OR @isFromUser,
		last_sequence = @sequence,
		last_message_at = @createdAt,
		last_message_preview = @preview,
		last_message_sender_id = @senderID,
		unread_buyer = unread_buyer + (buyer_id = @recipientID)::integer,
		unread_seller = unread_seller + (seller_id = @recipientID)::integer
	WHERE id = @conversationID
	RETURNING @publish`

// appendMessage assigns the ID, sequence and sender of message. One statement then stores it,
// counts it as unread for the other participant, schedules their push and publishes the events.
func (c lockedConversation) appendMessage(tx *gorm.DB, message apitypes.Message) (apitypes.Message, error) {
	// Time-ordered IDs keep inserts on the last page of the primary key.
	message.ID, message.ConversationID, message.Sequence = uuid.Must(uuid.NewV7()), c.id, c.lastSequence+1
	var actorID *uuid.UUID
	if message.Kind == apitypes.MessageKindSystem {
		actorID = &c.actorID
	} else {
		message.SenderID = &c.actorID
	}
	jobPayload, err := json.Marshal(MessageRecipient{MessageID: message.ID, UserID: c.otherID})
	if err != nil {
		return message, fmt.Errorf("encode %s payload: %w", MessagePush, err)
	}

	err = tx.Exec(appendStatement, map[string]any{
		"id":             message.ID,
		"conversationID": c.id,
		"senderID":       message.SenderID,
		"actorID":        actorID,
		"clientID":       message.ClientID,
		"sequence":       message.Sequence,
		"kind":           message.Kind,
		"body":           message.Body,
		"meetupSpot":     message.MeetupSpot,
		"meetupAt":       message.MeetupAt,
		"meetupState":    message.MeetupState,
		"createdAt":      message.CreatedAt,
		"isFromUser":     message.SenderID != nil,
		"preview":        BuildPreview(message.Body),
		"recipientID":    c.otherID,
		"jobKind":        string(MessagePush),
		"jobPayload":     string(jobPayload),
		"jobRunAt":       message.CreatedAt.Add(pushDelay),
		"publish": realtime.BuildPublishExpression(
			c.buildMessageEvent(eventMessageNew, message.ID),
			buildEvent(eventUnreadUpdate, c.id, c.otherID),
		),
	}).Error
	if err != nil {
		return message, fmt.Errorf("append message: %w", err)
	}
	return message, nil
}

// BuildPreview returns the start of a message's body on one line.
func BuildPreview(body string) string {
	characters := []rune(text.ToSingleLine(body))
	if len(characters) <= maxPreviewLength {
		return string(characters)
	}
	return string(characters[:maxPreviewLength-1]) + "…"
}

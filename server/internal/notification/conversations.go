package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"dogear/server/internal/chat"
	"dogear/server/internal/push"
)

// maxMessageAge ends the retries of a push that the gateway keeps failing.
const maxMessageAge = 3 * 24 * time.Hour

// SendMessagePush notifies the recipient of a message, unless they have read it. An app that shows
// the conversation marks each message read as it arrives.
func (s *Service) SendMessagePush(ctx context.Context, job chat.MessageRecipient) error {
	var message struct {
		ConversationID uuid.UUID
		Body           string
		OtherName      string
	}
	result := s.db.WithContext(ctx).Raw(`
		SELECT m.conversation_id, m.body, other.display_name AS other_name
		FROM messages m
		JOIN visible_conversations c ON c.id = m.conversation_id
		JOIN users recipient ON recipient.id = c.viewer_id
		JOIN users other ON other.id = c.other_id
		WHERE m.id = ? AND c.viewer_id = ? AND m.sequence > c.read_sequence AND m.created_at > ?
			AND recipient.status = 'active' AND recipient.notify_messages AND other.status <> 'suspended'`,
		job.MessageID, job.UserID, s.db.NowFunc().Add(-maxMessageAge)).Scan(&message)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return s.sender.Send(ctx, job.UserID, push.Notification{
		Target:     push.Target{ConversationID: message.ConversationID},
		Title:      message.OtherName,
		Body:       chat.BuildPreview(message.Body),
		CollapseID: job.MessageID.String(),
		Channel:    push.ChannelMessages,
	})
}

// SendMeetupReminder reminds one participant of a meetup that is still confirmed and ahead.
func (s *Service) SendMeetupReminder(ctx context.Context, job chat.MessageRecipient) error {
	var meetup struct {
		ConversationID uuid.UUID
		MeetupSpot     string
		MeetupAt       time.Time
		OtherName      string
	}
	result := s.db.WithContext(ctx).Raw(`
		SELECT m.conversation_id, m.meetup_spot, m.meetup_at, m.other_name
		FROM confirmed_meetups m JOIN users recipient ON recipient.id = m.viewer_id
		WHERE m.message_id = ? AND m.viewer_id = ? AND m.meetup_at > ?
			AND recipient.status = 'active' AND recipient.notify_messages`,
		job.MessageID, job.UserID, s.db.NowFunc()).Scan(&meetup)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return s.sender.Send(ctx, job.UserID, push.Notification{
		Target:     push.Target{ConversationID: meetup.ConversationID},
		Title:      "Meetup at " + meetup.MeetupAt.In(s.campusTimezone).Format("3:04 PM"),
		Body:       fmt.Sprintf("You're meeting %s at %s.", meetup.OtherName, meetup.MeetupSpot),
		CollapseID: "reminder:" + job.MessageID.String(),
		Channel:    push.ChannelMeetups,
	})
}

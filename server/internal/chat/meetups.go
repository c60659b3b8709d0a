package chat

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
	"dogear/server/internal/jobs"
	"dogear/server/internal/realtime"
	"dogear/server/internal/text"
)

const (
	maxSpotLength     = 80
	maxMeetupLeadTime = 366 * 24 * time.Hour
	reminderLeadTime  = time.Hour
	meetupTimeLayout  = "Mon, Jan 2 at 3:04 PM"
)

var (
	errInvalidSpot       = newValidationError("Name a spot in up to 80 characters.")
	errInvalidMeetupTime = newValidationError("Choose a time within the next year.")
)

func (s *Service) buildMeetupMessage(request apitypes.MessageSendEvent) (apitypes.Message, error) {
	var spot string
	if request.MeetupSpot != nil {
		spot = *request.MeetupSpot
	}
	if !text.IsStorable(spot) {
		return apitypes.Message{}, errUnsupportedText
	}
	if spot = text.ToSingleLine(spot); !text.HasLength(spot, 1, maxSpotLength) {
		return apitypes.Message{}, errInvalidSpot
	}
	if request.MeetupAt == nil {
		return apitypes.Message{}, errInvalidMeetupTime
	}
	message := apitypes.Message{
		Kind:        apitypes.MessageKindMeetup,
		ClientID:    request.ClientID,
		MeetupSpot:  &spot,
		MeetupAt:    new(request.MeetupAt.UTC().Truncate(time.Microsecond)),
		MeetupState: new(apitypes.MeetupStateProposed),
	}
	message.Body = s.describeMeetup("suggested", message)
	return message, nil
}

func (s *Service) describeMeetup(outcome string, meetup apitypes.Message) string {
	campusTime := meetup.MeetupAt.In(s.campusTimezone).Format(meetupTimeLayout)
	return fmt.Sprintf("Meetup %s: %s, %s", outcome, *meetup.MeetupSpot, campusTime)
}

func checkMeetupTime(meetupAt, now time.Time) error {
	switch {
	case !meetupAt.After(now):
		return errMeetupPast
	case meetupAt.After(now.Add(maxMeetupLeadTime)):
		return errInvalidMeetupTime
	default:
		return nil
	}
}

// supersedeMeetup replaces the conversation's meetups that have state and a time later than after.
func (c lockedConversation) supersedeMeetup(tx *gorm.DB, state apitypes.MeetupState, after time.Time) error {
	superseded, err := queryMessages(tx, `
		UPDATE messages SET meetup_state = 'superseded'
		WHERE conversation_id = ? AND meetup_state = ? AND meetup_at > ?
		RETURNING `+messageColumns, c.id, state, after)
	if err != nil {
		return err
	}
	for _, message := range superseded {
		if err := realtime.Publish(tx, c.buildMessageEvent(eventMessageUpdated, message.ID)); err != nil {
			return err
		}
	}
	return nil
}

// RespondToMeetup accepts or declines the other participant's open proposal. It adds a system
// message, which makes the answer unread for the proposer and notifies them.
func (s *Service) RespondToMeetup(ctx context.Context, userID, messageID uuid.UUID, answer apitypes.MeetupState) (apitypes.Message, error) {
	if answer != apitypes.MeetupStateAccepted && answer != apitypes.MeetupStateDeclined {
		return apitypes.Message{}, apperror.NewFieldError("meetupState", "Accept or decline the meetup.")
	}
	meetup, err := getMessage(s.db.WithContext(ctx), messageID)
	if err != nil {
		return meetup, err
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		conversation, err := lockConversation(tx, userID, meetup.ConversationID)
		if err != nil {
			return err
		}
		// The state can have changed before the lock.
		if meetup, err = getMessage(tx, messageID); err != nil {
			return err
		}
		if err := conversation.checkResponse(tx, meetup); err != nil {
			return err
		}
		meetup.MeetupState = &answer
		return s.storeResponse(tx, conversation, meetup)
	})
	return meetup, err
}

func (c lockedConversation) checkResponse(tx *gorm.DB, meetup apitypes.Message) error {
	now := tx.NowFunc()
	state, err := c.readWriteState(tx, "", now)
	switch {
	case err != nil:
		return err
	case state.isBlocked || meetup.Kind != apitypes.MessageKindMeetup:
		return apperror.ErrNotFound
	case *meetup.SenderID == c.actorID:
		return errOwnMeetup
	case *meetup.MeetupState != apitypes.MeetupStateProposed:
		return errMeetupNotOpen
	case !meetup.MeetupAt.After(now):
		return errMeetupPast
	default:
		return state.checkWritable(now)
	}
}

func (s *Service) storeResponse(tx *gorm.DB, conversation lockedConversation, meetup apitypes.Message) error {
	answer := *meetup.MeetupState
	if answer == apitypes.MeetupStateAccepted {
		if err := conversation.confirmMeetup(tx, meetup); err != nil {
			return err
		}
	}
	if err := tx.Table("messages").Where("id = ?", meetup.ID).Update("meetup_state", answer).Error; err != nil {
		return fmt.Errorf("update meetup state: %w", err)
	}
	if err := realtime.Publish(tx, conversation.buildMessageEvent(eventMessageUpdated, meetup.ID)); err != nil {
		return err
	}
	_, err := conversation.appendMessage(tx, apitypes.Message{
		Kind:      apitypes.MessageKindSystem,
		ClientID:  "meetup.answered:" + meetup.ID.String(),
		Body:      s.describeMeetup(string(answer), meetup),
		CreatedAt: tx.NowFunc(),
	})
	return err
}

// confirmMeetup makes meetup the conversation's only upcoming one and schedules its reminders.
func (c lockedConversation) confirmMeetup(tx *gorm.DB, meetup apitypes.Message) error {
	now := tx.NowFunc()
	if err := c.supersedeMeetup(tx, apitypes.MeetupStateAccepted, now); err != nil {
		return err
	}
	if err := tx.Table("conversations").Where("id = ?", c.id).Update("accepted_meetup_id", meetup.ID).Error; err != nil {
		return fmt.Errorf("update accepted meetup: %w", err)
	}
	schedule := jobs.Schedule{RunAt: meetup.MeetupAt.Add(-reminderLeadTime)}
	if schedule.RunAt.Before(now) {
		return nil
	}
	for _, userID := range []uuid.UUID{c.actorID, c.otherID} {
		if err := MeetupReminder.Schedule(tx, MessageRecipient{MessageID: meetup.ID, UserID: userID}, schedule); err != nil {
			return err
		}
	}
	return nil
}

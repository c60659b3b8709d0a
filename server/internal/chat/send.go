package chat

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
	"dogear/server/internal/text"
)

const (
	maxMessagesPerWindow = 30
	rateWindow           = time.Minute
	maxBodyLength        = 1000
)

var (
	errInvalidClientID = newValidationError("clientId must have 1 to 64 characters.")
	errInvalidKind     = newValidationError("kind must be text or meetup.")
	errEmptyBody       = newValidationError("Write a message.")
	errLongBody        = newValidationError("Keep it to 1,000 characters.")
	errUnsupportedText = newValidationError("Remove the unsupported character.")
)

// newValidationError puts the reason in the message, because an error frame has no fields.
func newValidationError(message string) error {
	return apperror.New(apitypes.ErrorCodeValidationFailed, message)
}

// Send stores a text or meetup message. A repeated client ID returns the original message, even
// if a new one would now be refused.
func (s *Service) Send(ctx context.Context, senderID uuid.UUID, request apitypes.MessageSendEvent) (apitypes.Message, error) {
	message, err := s.buildMessage(request)
	if err != nil {
		return message, err
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		conversation, err := lockConversation(tx, senderID, request.ConversationID)
		if err != nil {
			return err
		}
		message.CreatedAt = tx.NowFunc()
		state, err := conversation.readWriteState(tx, message.ClientID, message.CreatedAt)
		if err != nil {
			return err
		}
		if state.originalMessageID.Valid {
			message, err = getMessage(tx, state.originalMessageID.UUID)
			return err
		}
		if err := checkSend(state, message); err != nil {
			return err
		}
		if message.Kind == apitypes.MessageKindMeetup {
			if err := conversation.supersedeMeetup(tx, apitypes.MeetupStateProposed, time.Time{}); err != nil {
				return err
			}
		}
		message, err = conversation.appendMessage(tx, message)
		return err
	})
	return message, err
}

// checkSend reports a final refusal before the rate limit, which the app would retry.
func checkSend(state writeState, message apitypes.Message) error {
	now := message.CreatedAt
	if err := state.checkWritable(now); err != nil {
		return err
	}
	if message.MeetupAt != nil {
		if err := checkMeetupTime(*message.MeetupAt, now); err != nil {
			return err
		}
	}
	if state.rateWindowStart.Valid {
		return &apperror.Error{
			Code:       apitypes.ErrorCodeRate,
			Message:    "You're sending messages too quickly.",
			RetryAfter: state.rateWindowStart.Time.Add(rateWindow).Sub(now),
		}
	}
	return nil
}

func (s *Service) buildMessage(request apitypes.MessageSendEvent) (apitypes.Message, error) {
	switch {
	case !text.IsClientID(request.ClientID):
		return apitypes.Message{}, errInvalidClientID
	case request.Kind == nil || *request.Kind == apitypes.MessageKindText:
		return buildTextMessage(request)
	case *request.Kind == apitypes.MessageKindMeetup:
		return s.buildMeetupMessage(request)
	default:
		return apitypes.Message{}, errInvalidKind
	}
}

func buildTextMessage(request apitypes.MessageSendEvent) (apitypes.Message, error) {
	message := apitypes.Message{Kind: apitypes.MessageKindText, ClientID: request.ClientID}
	if request.Body != nil {
		message.Body = text.Trim(*request.Body)
	}
	switch {
	case message.Body == "":
		return message, errEmptyBody
	case !text.HasLength(message.Body, 1, maxBodyLength):
		return message, errLongBody
	case !text.IsStorable(message.Body):
		return message, errUnsupportedText
	default:
		return message, nil
	}
}

// Package chat holds conversations, messages and meetups.
package chat

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
	"dogear/server/internal/jobs"
)

const pageSize = 30

// MessageRecipient is the payload of a job about one message for one participant.
type MessageRecipient struct {
	MessageID uuid.UUID `json:"messageId"`
	UserID    uuid.UUID `json:"userId"`
}

// The jobs that this package schedules and package notification handles.
const (
	MessagePush    jobs.Kind[MessageRecipient] = "push.message"
	MeetupReminder jobs.Kind[MessageRecipient] = "push.meetup_reminder"
)

var (
	errOwnListing    = apperror.New(apitypes.ErrorCodeOwnListing, "You can't message your own listing.")
	errListingClosed = apperror.New(apitypes.ErrorCodeListingClosed, "This book has been sold.")
	errOwnMeetup     = apperror.New(apitypes.ErrorCodeOwnMeetup, "You can't answer your own suggestion.")
	errMeetupNotOpen = apperror.New(apitypes.ErrorCodeMeetupNotOpen, "This meetup was already answered or replaced.")
	errMeetupPast    = apperror.New(apitypes.ErrorCodeMeetupPast, "That time has passed. Suggest a new one.")

	restrictionErrors = map[apitypes.SendRestriction]error{
		apitypes.SendRestrictionConversationClosed: apperror.New(apitypes.ErrorCodeConversationClosed, "This conversation has closed."),
		apitypes.SendRestrictionUserDeleted:        apperror.New(apitypes.ErrorCodeUserDeleted, "This account was deleted."),
		apitypes.SendRestrictionUserUnavailable:    apperror.New(apitypes.ErrorCodeUserUnavailable, "You can't message this person."),
	}
)

// Service reads and writes conversations. The view visible_conversations decides who sees which.
type Service struct {
	db             *gorm.DB
	campusTimezone *time.Location
}

// NewService returns a Service that writes meetup times in campusTimezone.
func NewService(db *gorm.DB, campusTimezone *time.Location) *Service {
	return &Service{db: db, campusTimezone: campusTimezone}
}

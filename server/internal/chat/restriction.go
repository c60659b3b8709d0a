package chat

import (
	"time"

	"dogear/server/internal/apitypes"
)

// closingDelay is how long a conversation takes messages after its listing is sold or removed.
const closingDelay = 7 * 24 * time.Hour

// availability holds the facts that decide whether a participant can write to a conversation.
type availability struct {
	otherStatus     apitypes.UserStatus
	isBlocked       bool
	listingClosedAt *time.Time
}

func (a availability) getClosesAt() *time.Time {
	if a.listingClosedAt == nil {
		return nil
	}
	return new(a.listingClosedAt.Add(closingDelay))
}

// getRestriction returns nil when a send is allowed at now.
func (a availability) getRestriction(now time.Time) *apitypes.SendRestriction {
	switch closesAt := a.getClosesAt(); {
	case a.otherStatus == apitypes.UserStatusDeleted:
		return new(apitypes.SendRestrictionUserDeleted)
	case a.isBlocked || a.otherStatus == apitypes.UserStatusSuspended:
		return new(apitypes.SendRestrictionUserUnavailable)
	case closesAt != nil && !now.Before(*closesAt):
		return new(apitypes.SendRestrictionConversationClosed)
	default:
		return nil
	}
}

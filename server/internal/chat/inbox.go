package chat

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
)

// GetInbox returns the unread total of userID and the conversation of their next meetup.
func (s *Service) GetInbox(ctx context.Context, userID uuid.UUID) (apitypes.Inbox, error) {
	var inbox apitypes.Inbox
	var conversationID uuid.NullUUID
	err := s.db.WithContext(ctx).Raw(`
		SELECT count_unread_messages(?),
			(SELECT conversation_id FROM confirmed_meetups WHERE viewer_id = ? AND meetup_at > ?
			 ORDER BY meetup_at, conversation_id LIMIT 1)`,
		userID, userID, s.db.NowFunc()).Row().Scan(&inbox.UnreadCount, &conversationID)
	if err != nil {
		return inbox, fmt.Errorf("read inbox: %w", err)
	}
	if !conversationID.Valid {
		return inbox, nil
	}
	conversation, err := s.GetConversation(ctx, userID, conversationID.UUID)
	// A block can hide the conversation between the two statements.
	if errors.Is(err, apperror.ErrNotFound) {
		return inbox, nil
	}
	inbox.NextMeetupConversation = &conversation
	return inbox, err
}

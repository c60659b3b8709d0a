package chat

import (
	"context"
	"database/sql"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/database"
	"dogear/server/internal/realtime"
)

// Each realtime event becomes the socket frame of the same type.
const (
	eventMessageNew          = string(apitypes.MessageNewEventTypeMessageNew)
	eventMessageUpdated      = string(apitypes.MessageUpdatedEventTypeMessageUpdated)
	eventUnreadUpdate        = string(apitypes.UnreadUpdateEventTypeUnreadUpdate)
	eventConversationRead    = string(apitypes.ConversationReadEventTypeConversationRead)
	eventConversationUpdated = string(apitypes.ConversationUpdatedEventTypeConversationUpdated)
)

// Delivery is one ServerEvent for every socket of one user.
type Delivery struct {
	UserID uuid.UUID
	Frame  any
}

// eventState is a conversation as one recipient of one event sees it.
type eventState struct {
	eventIndex        int
	userID            uuid.UUID
	unreadCount       int
	totalUnreadCount  int
	otherReadSequence int
}

func buildEvent(eventType string, conversationID uuid.UUID, userIDs ...uuid.UUID) realtime.Event {
	return realtime.Event{Type: eventType, ConversationID: conversationID, UserIDs: userIDs}
}

func (c lockedConversation) buildMessageEvent(eventType string, messageID uuid.UUID) realtime.Event {
	event := buildEvent(eventType, c.id, c.actorID, c.otherID)
	event.MessageID = messageID
	return event
}

// LoadDeliveries turns conversation events into frames, in order and in at most two statements.
// It leaves out recipients who cannot see the conversation.
func (s *Service) LoadDeliveries(ctx context.Context, events []realtime.Event) ([]Delivery, error) {
	states, err := s.loadEventStates(ctx, events)
	if err != nil {
		return nil, err
	}
	messages, err := s.loadEventMessages(ctx, events)
	if err != nil {
		return nil, err
	}
	deliveries := make([]Delivery, len(states))
	for index, state := range states {
		event := events[state.eventIndex]
		deliveries[index] = Delivery{UserID: state.userID, Frame: buildFrame(event, state, messages[event.MessageID])}
	}
	return deliveries, nil
}

func (s *Service) loadEventStates(ctx context.Context, events []realtime.Event) ([]eventState, error) {
	type recipient struct {
		EventIndex     int       `json:"event_index"`
		UserID         uuid.UUID `json:"user_id"`
		ConversationID uuid.UUID `json:"conversation_id"`
		NeedsTotal     bool      `json:"needs_total"`
	}
	var recipients []recipient
	for index, event := range events {
		for _, userID := range event.UserIDs {
			recipients = append(recipients, recipient{index, userID, event.ConversationID, event.Type == eventUnreadUpdate})
		}
	}
	encodedRecipients, err := json.Marshal(recipients)
	if err != nil {
		return nil, fmt.Errorf("encode recipients: %w", err)
	}
	// LIMIT keeps the lookup a nested loop, whatever number of recipients the planner assumes.
	query := s.db.WithContext(ctx).Raw(`
		SELECT r.event_index, r.user_id, c.unread_count, c.other_read_sequence,
			CASE WHEN r.needs_total THEN count_unread_messages(r.user_id) ELSE 0 END
		FROM json_to_recordset(?) AS r(event_index integer, user_id uuid, conversation_id uuid, needs_total boolean),
			LATERAL (SELECT * FROM visible_conversations WHERE id = r.conversation_id AND viewer_id = r.user_id LIMIT 1) c
		ORDER BY r.event_index`, string(encodedRecipients))
	states, err := database.CollectRows(query, func(rows *sql.Rows, state *eventState) error {
		return rows.Scan(&state.eventIndex, &state.userID, &state.unreadCount, &state.otherReadSequence, &state.totalUnreadCount)
	})
	if err != nil {
		return nil, fmt.Errorf("read conversations of events: %w", err)
	}
	return states, nil
}

func (s *Service) loadEventMessages(ctx context.Context, events []realtime.Event) (map[uuid.UUID]apitypes.Message, error) {
	var messageIDs database.TextArray
	for _, event := range events {
		if event.MessageID != uuid.Nil {
			messageIDs = append(messageIDs, event.MessageID.String())
		}
	}
	messagesByID := make(map[uuid.UUID]apitypes.Message, len(messageIDs))
	if len(messageIDs) == 0 {
		return messagesByID, nil
	}
	messages, err := queryMessages(s.db.WithContext(ctx), "SELECT "+messageColumns+" FROM messages WHERE id = ANY(?)", messageIDs)
	for _, message := range messages {
		messagesByID[message.ID] = message
	}
	return messagesByID, err
}

func buildFrame(event realtime.Event, state eventState, message apitypes.Message) any {
	switch event.Type {
	case eventMessageNew:
		return apitypes.MessageNewEvent{Type: apitypes.MessageNewEventTypeMessageNew, Message: message}
	case eventMessageUpdated:
		return apitypes.MessageUpdatedEvent{Type: apitypes.MessageUpdatedEventTypeMessageUpdated, Message: message}
	case eventUnreadUpdate:
		return apitypes.UnreadUpdateEvent{
			Type:                    apitypes.UnreadUpdateEventTypeUnreadUpdate,
			ConversationID:          event.ConversationID,
			ConversationUnreadCount: state.unreadCount,
			UnreadCount:             state.totalUnreadCount,
		}
	case eventConversationRead:
		return apitypes.ConversationReadEvent{
			Type:             apitypes.ConversationReadEventTypeConversationRead,
			ConversationID:   event.ConversationID,
			LastReadSequence: state.otherReadSequence,
		}
	default:
		return apitypes.ConversationUpdatedEvent{
			Type:           apitypes.ConversationUpdatedEventTypeConversationUpdated,
			ConversationID: event.ConversationID,
		}
	}
}

// IsBlocked reports whether either user has blocked the other.
func (s *Service) IsBlocked(ctx context.Context, userID, otherID uuid.UUID) (bool, error) {
	var isBlocked bool
	err := s.db.WithContext(ctx).Raw("SELECT ? IN (SELECT * FROM get_blocked_user_ids(?))", otherID, userID).
		Row().Scan(&isBlocked)
	if err != nil {
		return false, fmt.Errorf("read blocks: %w", err)
	}
	return isBlocked, nil
}

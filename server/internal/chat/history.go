package chat

import (
	"context"
	"database/sql"
	"fmt"
	"math"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/apperror"
	"dogear/server/internal/cursor"
	"dogear/server/internal/database"
)

const messageColumns = `id, conversation_id, sender_id, client_id, sequence, kind, body,
	meetup_spot, meetup_at, meetup_state, created_at`

// Sequences have no gaps, so a page is a range of them and its cost does not depend on the plan.
var messagePageQuery = fmt.Sprintf(`
	SELECT m.* FROM (
		SELECT id, least(last_sequence, ?::integer - 1) AS sequence
		FROM visible_conversations WHERE id = ? AND viewer_id = ? LIMIT 1
	) newest, LATERAL (
		SELECT %s FROM messages
		WHERE conversation_id = newest.id AND sequence BETWEEN newest.sequence - %d AND newest.sequence
	) m
	ORDER BY m.sequence DESC`, messageColumns, pageSize)

// ListMessages returns one page of a conversation that userID can see, newest first.
func (s *Service) ListMessages(ctx context.Context, userID, conversationID uuid.UUID, pageCursor *string) (apitypes.MessagePage, error) {
	position, err := cursor.Decode(pageCursor)
	if err != nil {
		return apitypes.MessagePage{}, err
	}
	if position == nil {
		position = &cursor.Position{Number: math.MaxInt32}
	}
	if position.Number < 1 {
		return apitypes.MessagePage{}, cursor.ErrInvalid
	}
	rows, err := queryMessages(s.db.WithContext(ctx), messagePageQuery, position.Number, conversationID, userID)
	if err == nil && len(rows) == 0 {
		// An empty conversation and a hidden one both have no rows.
		_, err = s.GetConversation(ctx, userID, conversationID)
	}
	if err != nil {
		return apitypes.MessagePage{}, err
	}
	items, nextCursor := cursor.CutPage(rows, pageSize, func(last apitypes.Message) cursor.Position {
		return cursor.Position{Number: last.Sequence}
	})
	return apitypes.MessagePage{Items: items, NextCursor: nextCursor}, nil
}

// getMessage checks no visibility.
func getMessage(db *gorm.DB, messageID uuid.UUID) (apitypes.Message, error) {
	messages, err := queryMessages(db, "SELECT "+messageColumns+" FROM messages WHERE id = ?", messageID)
	if err != nil {
		return apitypes.Message{}, err
	}
	if len(messages) == 0 {
		return apitypes.Message{}, apperror.ErrNotFound
	}
	return messages[0], nil
}

// queryMessages runs a statement that returns messageColumns.
func queryMessages(db *gorm.DB, query string, values ...any) ([]apitypes.Message, error) {
	messages, err := database.CollectRows(db.Raw(query, values...), func(rows *sql.Rows, m *apitypes.Message) error {
		return rows.Scan(&m.ID, &m.ConversationID, &m.SenderID, &m.ClientID, &m.Sequence, &m.Kind, &m.Body,
			&m.MeetupSpot, &m.MeetupAt, &m.MeetupState, &m.CreatedAt)
	})
	if err != nil {
		return nil, fmt.Errorf("read messages: %w", err)
	}
	return messages, nil
}

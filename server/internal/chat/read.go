package chat

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"dogear/server/internal/apperror"
	"dogear/server/internal/realtime"
)

// buildReadStatement subtracts the messages that were read. A recount would miss a message that
// commits while the statement waits for the row lock.
func buildReadStatement(role string) string {
	return fmt.Sprintf(`
		UPDATE conversations c SET
			%[1]s_read_sequence = @sequence,
			unread_%[1]s = greatest(0, unread_%[1]s - (
				SELECT count(*) FROM messages
				WHERE conversation_id = c.id AND sequence > c.%[1]s_read_sequence AND sequence <= @sequence
					AND coalesce(sender_id, actor_id) IS DISTINCT FROM c.%[1]s_id))
		WHERE id = @conversationID AND %[1]s_read_sequence < @sequence
		RETURNING @publish`, role)
}

var (
	buyerReadStatement  = buildReadStatement("buyer")
	sellerReadStatement = buildReadStatement("seller")
)

// MarkRead advances the read position of userID to sequence, or to the last message if that is
// lower. The position never moves back.
func (s *Service) MarkRead(ctx context.Context, userID, conversationID uuid.UUID, sequence int) error {
	if sequence < 0 {
		return apperror.NewFieldError("lastReadSequence", "Use 0 or more.")
	}
	db := s.db.WithContext(ctx)
	var buyerID, otherID uuid.UUID
	var readSequence, lastSequence int
	err := db.Raw(`
		SELECT buyer_id, other_id, read_sequence, last_sequence FROM visible_conversations
		WHERE id = ? AND viewer_id = ?`, conversationID, userID).Row().Scan(&buyerID, &otherID, &readSequence, &lastSequence)
	if errors.Is(err, sql.ErrNoRows) {
		return apperror.ErrNotFound
	}
	if err != nil {
		return fmt.Errorf("read conversation: %w", err)
	}
	if sequence = min(sequence, lastSequence); sequence <= readSequence {
		return nil
	}

	statement := sellerReadStatement
	if userID == buyerID {
		statement = buyerReadStatement
	}
	return db.Exec(statement, map[string]any{
		"conversationID": conversationID,
		"sequence":       sequence,
		"publish": realtime.BuildPublishExpression(
			buildEvent(eventUnreadUpdate, conversationID, userID),
			buildEvent(eventConversationRead, conversationID, otherID),
		),
	}).Error
}

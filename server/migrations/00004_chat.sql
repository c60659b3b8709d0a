-- +goose Up
CREATE TABLE conversations (
    id                     uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    listing_id             uuid        NOT NULL REFERENCES listings,
    buyer_id               uuid        NOT NULL REFERENCES users,
    seller_id              uuid        NOT NULL REFERENCES users,
    -- True from the first message by a user; the seller sees the conversation only then.
    is_started             boolean     NOT NULL DEFAULT false,
    last_sequence          integer     NOT NULL DEFAULT 0,
    last_message_at        timestamptz NOT NULL DEFAULT now(),
    last_message_preview   text        NOT NULL DEFAULT '',
    last_message_sender_id uuid,
    buyer_read_sequence    integer     NOT NULL DEFAULT 0,
    seller_read_sequence   integer     NOT NULL DEFAULT 0,
    unread_buyer           integer     NOT NULL DEFAULT 0 CHECK (unread_buyer >= 0),
    unread_seller          integer     NOT NULL DEFAULT 0 CHECK (unread_seller >= 0),
    accepted_meetup_id     uuid,
    created_at             timestamptz NOT NULL DEFAULT now(),
    UNIQUE (listing_id, buyer_id),
    CHECK (buyer_id <> seller_id)
);
CREATE INDEX conversations_buyer_id ON conversations (buyer_id, last_message_at, id);
CREATE INDEX conversations_seller_id ON conversations (seller_id, last_message_at, id);

CREATE TABLE messages (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    conversation_id uuid        NOT NULL REFERENCES conversations,
    sender_id       uuid REFERENCES users,
    -- For a system message, the participant who caused it and for whom it is not unread.
    actor_id        uuid,
    -- For a system message, the name of the event that caused it.
    client_id       text        NOT NULL,
    sequence        integer     NOT NULL,
    kind            text        NOT NULL CHECK (kind IN ('text', 'meetup', 'system')),
    body            text        NOT NULL CHECK (char_length(body) BETWEEN 1 AND 1000),
    meetup_spot     text,
    meetup_at       timestamptz,
    meetup_state    text CHECK (meetup_state IN ('proposed', 'accepted', 'declined', 'superseded')),
    created_at      timestamptz NOT NULL DEFAULT now(),
    UNIQUE (conversation_id, sequence),
    UNIQUE (sender_id, client_id),
    CHECK ((kind = 'system') = (sender_id IS NULL)),
    CHECK (num_nonnulls(meetup_spot, meetup_at, meetup_state) = CASE kind WHEN 'meetup' THEN 3 ELSE 0 END)
);
CREATE INDEX messages_sender_created_at ON messages (sender_id, created_at);
CREATE UNIQUE INDEX messages_system_event ON messages (conversation_id, client_id)
    WHERE kind = 'system';
CREATE UNIQUE INDEX messages_open_meetup ON messages (conversation_id)
    WHERE meetup_state = 'proposed';

ALTER TABLE conversations ADD FOREIGN KEY (accepted_meetup_id) REFERENCES messages;

-- One row per conversation and participant who may see it. The branches have no WHERE clause,
-- which lets the planner merge their index orders and push join conditions into them.
CREATE VIEW visible_conversations AS
SELECT * FROM (
    SELECT *, buyer_id AS viewer_id, seller_id AS other_id, unread_buyer AS unread_count,
        buyer_read_sequence AS read_sequence, seller_read_sequence AS other_read_sequence
    FROM conversations
    UNION ALL
    SELECT *, seller_id, buyer_id, unread_seller, seller_read_sequence, buyer_read_sequence
    FROM conversations
) participants
WHERE (is_started OR viewer_id = buyer_id)
    AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = viewer_id AND blocked_id = other_id)
    AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = other_id AND blocked_id = viewer_id);

-- The accepted meetups that still apply, per participant. A sale cancels those proposed before it.
CREATE VIEW confirmed_meetups AS
SELECT c.viewer_id, c.id AS conversation_id, m.id AS message_id, m.meetup_spot, m.meetup_at,
    other.display_name AS other_name
FROM visible_conversations c
JOIN messages m ON m.id = c.accepted_meetup_id
JOIN listings l ON l.id = c.listing_id
JOIN users other ON other.id = c.other_id
WHERE c.accepted_meetup_id IS NOT NULL AND other.status = 'active'
    AND (l.status IN ('active', 'reserved') OR (l.status = 'sold' AND l.closed_at < m.created_at));

-- The total behind the tab badge and the app icon badge. PL/pgSQL caches the statement's plan.
-- +goose StatementBegin
CREATE FUNCTION count_unread_messages(user_id uuid) RETURNS integer LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN (SELECT coalesce(sum(unread_count), 0) FROM visible_conversations
            WHERE viewer_id = user_id AND unread_count > 0);
END $$;
-- +goose StatementEnd

-- +goose StatementBegin
CREATE FUNCTION enqueue_user_renamed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO job_outbox (kind, payload) VALUES ('user.renamed', jsonb_build_object('userId', NEW.id));
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER users_renamed AFTER UPDATE OF display_name ON users
    FOR EACH ROW WHEN (OLD.display_name <> NEW.display_name AND OLD.status = NEW.status)
    EXECUTE FUNCTION enqueue_user_renamed();

-- A student gets no alert for the course until expires_at.
CREATE TABLE course_alert_cooldowns (
    user_id     uuid        NOT NULL,
    course_code text        NOT NULL,
    expires_at  timestamptz NOT NULL,
    PRIMARY KEY (user_id, course_code)
);

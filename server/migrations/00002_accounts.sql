-- +goose Up
CREATE TABLE users (
    id                   uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Lowercase, without a +tag. NULL once the account is deleted.
    email                text UNIQUE,
    -- NULL while no password is valid: after deletion, or after a second sign-up before activation.
    password_hash        text,
    display_name         text        NOT NULL CHECK (char_length(display_name) BETWEEN 2 AND 30),
    status               text        NOT NULL DEFAULT 'active'
                                     CHECK (status IN ('active', 'suspended', 'deleted')),
    saved_courses        text[]      NOT NULL DEFAULT '{}' CHECK (cardinality(saved_courses) <= 10),
    notify_messages      boolean     NOT NULL DEFAULT true,
    notify_course_alerts boolean     NOT NULL DEFAULT true,
    notify_price_drops   boolean     NOT NULL DEFAULT true,
    activated_at         timestamptz,
    created_at           timestamptz NOT NULL DEFAULT now(),
    -- A plain UPDATE can neither mark an account deleted without erasing it nor revive one.
    CONSTRAINT users_deleted_has_no_email CHECK ((status = 'deleted') = (email IS NULL))
);
CREATE INDEX users_saved_courses ON users USING gin (saved_courses);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id    uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL,
    ended_at   timestamptz
);
CREATE INDEX sessions_user_id ON sessions (user_id);

CREATE TABLE email_tokens (
    token_hash bytea PRIMARY KEY,
    user_id    uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    purpose    text        NOT NULL CHECK (purpose IN ('activation', 'password_reset', 'deletion')),
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL,
    used_at    timestamptz
);
CREATE INDEX email_tokens_user_id ON email_tokens (user_id);

-- Keyed hashes of addresses whose account was deleted while suspended.
CREATE TABLE banned_emails (
    email_hash bytea PRIMARY KEY,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE push_devices (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id      uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    session_id   uuid        NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
    device_token text        NOT NULL UNIQUE,
    platform     text        NOT NULL CHECK (platform IN ('ios', 'android')),
    updated_at   timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX push_devices_user_id ON push_devices (user_id);

CREATE TABLE blocks (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    blocker_id uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_id ON blocks (blocked_id, blocker_id);

-- The users hidden from viewer_id by a block in either direction. The planner inlines it, and
-- `x NOT IN (SELECT * FROM get_blocked_user_ids($1))` runs once per statement.
-- +goose StatementBegin
CREATE FUNCTION get_blocked_user_ids(viewer_id uuid) RETURNS SETOF uuid
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT blocked_id FROM blocks WHERE blocker_id = viewer_id
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = viewer_id
$$;
-- +goose StatementEnd

-- Both triggers below close the affected sockets on every instance.
-- +goose StatementBegin
CREATE FUNCTION notify_session_ended() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('dogear_events', json_build_object(
        'type', 'session.ended', 'userIds', ARRAY[NEW.user_id], 'sessionId', NEW.id)::text);
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER sessions_ended AFTER UPDATE OF ended_at ON sessions
    FOR EACH ROW WHEN (OLD.ended_at IS NULL AND NEW.ended_at IS NOT NULL)
    EXECUTE FUNCTION notify_session_ended();

-- +goose StatementBegin
CREATE FUNCTION handle_user_status_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('dogear_events', json_build_object(
        'type', 'user.' || NEW.status, 'userIds', ARRAY[NEW.id])::text);
    INSERT INTO job_outbox (kind, payload)
    VALUES ('user.status_changed', jsonb_build_object('userId', NEW.id));
    IF NEW.status <> 'active' THEN
        UPDATE sessions SET ended_at = now() WHERE user_id = NEW.id AND ended_at IS NULL;
    END IF;
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER users_status_changed AFTER UPDATE OF status ON users
    FOR EACH ROW WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION handle_user_status_change();

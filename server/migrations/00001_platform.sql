-- +goose Up
CREATE TABLE job_outbox (
    id            bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    kind          text        NOT NULL,
    payload       jsonb       NOT NULL DEFAULT '{}',
    unique_key    text UNIQUE,
    attempt_count integer     NOT NULL DEFAULT 0,
    run_at        timestamptz NOT NULL DEFAULT now(),
    created_at    timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX job_outbox_run_at ON job_outbox (run_at);

-- +goose StatementBegin
CREATE FUNCTION notify_job_dispatcher() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('dogear_jobs', '');
    RETURN NULL;
END $$;
-- +goose StatementEnd

-- The dispatcher's poll finds delayed jobs, so only a job that is due now wakes it.
CREATE TRIGGER job_outbox_notify AFTER INSERT ON job_outbox
    FOR EACH ROW WHEN (NEW.run_at <= clock_timestamp()) EXECUTE FUNCTION notify_job_dispatcher();

CREATE TABLE rate_limits (
    key        text PRIMARY KEY,
    hit_count  integer     NOT NULL,
    expires_at timestamptz NOT NULL
);

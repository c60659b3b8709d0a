-- +goose Up
CREATE TABLE reports (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    reporter_id     uuid        NOT NULL REFERENCES users,
    target_type     text        NOT NULL CHECK (target_type IN ('listing', 'user')),
    target_id       uuid        NOT NULL,
    -- The reported user, or the seller of the reported listing.
    target_user_id  uuid        NOT NULL REFERENCES users,
    -- The target's text when it was reported. Account deletion empties it.
    target_snapshot text        NOT NULL,
    reason          text        NOT NULL
                                CHECK (reason IN ('spam', 'not_a_book', 'offensive', 'scam', 'other')),
    text            text CHECK (char_length(text) <= 500),
    status          text        NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed')),
    created_at      timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX reports_one_open ON reports (target_id, target_type, reporter_id)
    WHERE status = 'open';
CREATE INDEX reports_target_user_id ON reports (target_user_id);
CREATE INDEX reports_reporter_id ON reports (reporter_id);

CREATE VIEW open_reports AS
SELECT reports.id,
       reports.created_at,
       reports.reason,
       reports.text,
       reports.target_type,
       reports.target_id,
       reports.target_snapshot,
       coalesce(listings.status, target_users.status) AS target_status,
       count(*) OVER (PARTITION BY reports.target_type, reports.target_id) AS open_report_count,
       reports.target_user_id,
       target_users.email AS target_user_email,
       (SELECT count(*) FROM reports history WHERE history.target_user_id = reports.target_user_id)
           AS user_report_count,
       reports.reporter_id,
       reporters.email AS reporter_email
FROM reports
JOIN users target_users ON target_users.id = reports.target_user_id
JOIN users reporters ON reporters.id = reports.reporter_id
LEFT JOIN listings ON reports.target_type = 'listing' AND listings.id = reports.target_id
WHERE reports.status = 'open'
ORDER BY open_report_count DESC, reports.created_at;

CREATE TABLE reports (
    id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    reporter_user_id uuid REFERENCES users ON DELETE SET NULL,
    target_type text NOT NULL CHECK (target_type IN ('message', 'reply', 'artwork', 'circle')),
    -- Not a foreign key: a report outlives its target.
    target_id integer NOT NULL,
    circle_id integer NOT NULL REFERENCES circles ON DELETE CASCADE,
    author_user_id uuid REFERENCES users ON DELETE SET NULL,
    -- The target as it was when reported, so that an edit hides nothing. Null after erasure.
    content jsonb,
    reason text NOT NULL CHECK (reason IN ('spam', 'harassment', 'inappropriate', 'copyright', 'other')),
    details text NOT NULL CHECK (char_length(details) <= 500),
    status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'dismissed', 'taken_down')),
    created_at timestamptz NOT NULL DEFAULT now(),
    resolved_at timestamptz,
    resolved_by uuid REFERENCES users ON DELETE SET NULL
);
CREATE UNIQUE INDEX reports_open_key ON reports (target_type, target_id, reporter_user_id) WHERE status = 'open';
CREATE INDEX ON reports (status, id);
CREATE INDEX ON reports (circle_id);

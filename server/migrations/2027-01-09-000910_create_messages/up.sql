CREATE TABLE messages (
    id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    circle_id integer NOT NULL REFERENCES circles ON DELETE CASCADE,
    author_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 300),
    created_at timestamptz NOT NULL DEFAULT now(),
    -- The remaining columns are written by the circle's representative.
    is_read boolean NOT NULL DEFAULT false,
    reply_body text CHECK (char_length(reply_body) BETWEEN 1 AND 300),
    replied_at timestamptz,
    CHECK ((reply_body IS NULL) = (replied_at IS NULL))
);
CREATE INDEX ON messages (circle_id, id);
CREATE INDEX ON messages (author_user_id);

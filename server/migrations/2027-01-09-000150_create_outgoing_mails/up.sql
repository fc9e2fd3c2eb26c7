-- Mail that waits for delivery. A job holds only the ID, so no personal data outlives the delivery or the user.
CREATE TABLE outgoing_mails (
    id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    recipient text NOT NULL,
    language text NOT NULL CHECK (language IN ('en', 'ja')),
    subject text NOT NULL,
    body text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON outgoing_mails (user_id);

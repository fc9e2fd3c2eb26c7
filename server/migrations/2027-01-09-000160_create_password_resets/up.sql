-- A new code replaces the previous one.
CREATE TABLE password_reset_codes (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_digest text NOT NULL,
    expires_at timestamptz NOT NULL
);

-- Keyed by email address rather than by user, so that an unknown address reaches the limit in the same way.
CREATE TABLE password_reset_attempts (
    email_digest text PRIMARY KEY,
    attempt_count integer NOT NULL DEFAULT 1,
    expires_at timestamptz NOT NULL
);

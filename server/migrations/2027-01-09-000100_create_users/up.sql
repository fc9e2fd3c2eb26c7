CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- email and password_hash are null for an account created through social sign-in.
    email text CHECK (char_length(email) <= 254),
    password_hash text,
    -- The address that a social sign-in provider verified. It receives mail and never identifies an account.
    provider_email text,
    display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 40),
    language text NOT NULL DEFAULT 'en' CHECK (language IN ('en', 'ja')),
    is_administrator boolean NOT NULL DEFAULT false,
    adult_confirmed_at timestamptz,
    deletion_requested_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (password_hash IS NULL OR email IS NOT NULL)
);
CREATE UNIQUE INDEX users_email_key ON users (lower(email));

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

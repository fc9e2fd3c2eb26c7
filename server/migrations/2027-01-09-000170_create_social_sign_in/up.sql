CREATE TABLE social_identities (
    issuer text NOT NULL,
    subject text NOT NULL,
    user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (issuer, subject)
);

-- An authorization request that waits for the provider's callback.
CREATE TABLE social_authorizations (
    state_digest text PRIMARY KEY,
    provider_id text NOT NULL,
    nonce text NOT NULL,
    pkce_verifier text NOT NULL,
    app_redirect_uri text NOT NULL,
    app_code_challenge text NOT NULL,
    expires_at timestamptz NOT NULL
);

-- A verified identity that waits for the app to exchange its single-use code.
CREATE TABLE social_sign_in_codes (
    code_digest text PRIMARY KEY,
    app_code_challenge text NOT NULL,
    issuer text NOT NULL,
    subject text NOT NULL,
    email text,
    expires_at timestamptz NOT NULL
);

-- The header labels of an organizer's bank statements, for a bank whose layout is not built in.
CREATE TABLE statement_mappings (
    organizer_user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    date_column text NOT NULL,
    amount_column text NOT NULL,
    payer_column text NOT NULL,
    balance_column text,
    row_id_column text,
    account_column text
);

-- The deposits of imported bank statements.
CREATE TABLE statement_rows (
    id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    organizer_user_id uuid REFERENCES users ON DELETE SET NULL,
    -- SHA-256 of the row's identity. It outlives the erasure of payer, so that a re-import cannot restore the name.
    fingerprint bytea NOT NULL,
    deposit_date date NOT NULL,
    amount_yen bigint NOT NULL CHECK (amount_yen > 0),
    payer text NOT NULL,
    status text NOT NULL CHECK (status IN ('confirmed', 'review', 'matched', 'dismissed')),
    review_reason text CHECK (review_reason IN (
        'no_reference', 'multiple_references', 'unknown_reference', 'amount_mismatch', 'already_paid', 'cancelled'
    )),
    -- The paid application, or during review the one that the reference names.
    application_id integer REFERENCES applications,
    imported_at timestamptz NOT NULL DEFAULT now(),
    reviewed_at timestamptz,
    UNIQUE (fingerprint, organizer_user_id),
    CHECK ((status = 'confirmed') = (review_reason IS NULL)),
    CHECK (status IN ('review', 'dismissed') OR application_id IS NOT NULL)
);
CREATE INDEX ON statement_rows (organizer_user_id, status, id);
CREATE INDEX ON statement_rows (application_id) WHERE application_id IS NOT NULL;

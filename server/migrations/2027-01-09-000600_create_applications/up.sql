CREATE TABLE applications (
    id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    event_id integer NOT NULL REFERENCES events,
    circle_id integer NOT NULL REFERENCES circles,
    status text NOT NULL DEFAULT 'draft'
        CHECK (status IN ('draft', 'submitted_unpaid', 'paid', 'accepted', 'rejected', 'cancelled')),
    space_type text NOT NULL DEFAULT 'single' CHECK (space_type IN ('single', 'double')),
    days integer[] NOT NULL DEFAULT '{}' CHECK (array_position(days, NULL) IS NULL),
    snapshot jsonb NOT NULL,
    cut_url text REFERENCES media,
    genre text NOT NULL DEFAULT '',
    notes text NOT NULL DEFAULT '' CHECK (char_length(notes) <= 1000),
    terms_accepted boolean NOT NULL DEFAULT false,
    -- fee_yen and bank_account are frozen at submit.
    fee_yen integer NOT NULL DEFAULT 0 CHECK (fee_yen >= 0),
    bank_account jsonb,
    payment_ref text UNIQUE CHECK (payment_ref ~ '^[0-9]{8}$'),
    submitted_at timestamptz,
    transfer_reported_at timestamptz,
    -- When an organizer answered the last transfer report with "not received".
    transfer_not_received_at timestamptz,
    reminded_at timestamptz,
    paid_at timestamptz,
    payment_confirmed_by uuid REFERENCES users ON DELETE SET NULL,
    decided_at timestamptz,
    decided_by uuid REFERENCES users ON DELETE SET NULL,
    cancelled_at timestamptz,
    -- A refund is due while refund_yen is positive and refunded_at is null.
    refund_yen integer NOT NULL DEFAULT 0 CHECK (refund_yen >= 0),
    refunded_at timestamptz,
    refunded_by uuid REFERENCES users ON DELETE SET NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX applications_active_key ON applications (event_id, circle_id) WHERE status <> 'cancelled';
CREATE INDEX ON applications (event_id, status);
CREATE INDEX ON applications (circle_id);
CREATE INDEX ON applications (cut_url) WHERE cut_url IS NOT NULL;

CREATE TABLE deletion_requests (
    id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    -- Null once the account is erased. The row remains as the record that the request was completed.
    user_id uuid UNIQUE REFERENCES users ON DELETE SET NULL,
    status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'done')),
    requested_at timestamptz NOT NULL DEFAULT now(),
    completed_at timestamptz,
    completed_by uuid REFERENCES users ON DELETE SET NULL
);
CREATE INDEX ON deletion_requests (status, id);

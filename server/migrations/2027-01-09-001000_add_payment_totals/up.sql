ALTER TABLE applications
    -- Everything that arrived, including what was refunded since.
    ADD COLUMN received_yen integer NOT NULL DEFAULT 0,
    -- The part of received_yen that an organizer confirmed and that no statement row accounts for.
    ADD COLUMN manually_confirmed_yen integer NOT NULL DEFAULT 0,
    -- The sum of the refunds that were sent. refund_yen, refunded_at and refunded_by describe the latest refund.
    ADD COLUMN refunded_yen integer NOT NULL DEFAULT 0,
    ADD CHECK (manually_confirmed_yen BETWEEN 0 AND received_yen),
    ADD CHECK (refunded_yen BETWEEN 0 AND received_yen);

-- An existing payment keeps its recorded amount even if its deposits differ: organizers settled those differences
-- outside Meguri, so a new refund due could be paid twice.
UPDATE applications
SET received_yen = CASE WHEN status = 'cancelled' THEN refund_yen ELSE fee_yen END,
    refunded_yen = CASE WHEN refunded_at IS NULL THEN 0 ELSE refund_yen END
WHERE paid_at IS NOT NULL;

UPDATE applications
SET manually_confirmed_yen = greatest(0, received_yen - (
    SELECT coalesce(sum(amount_yen), 0) FROM statement_rows
    WHERE application_id = applications.id AND statement_rows.status IN ('confirmed', 'matched')
))
WHERE received_yen > 0;

-- A deletion request cancels its user's unpaid applications.
UPDATE applications
SET status = 'cancelled', cancelled_at = now(), updated_at = now()
FROM circles JOIN users ON users.id = circles.owner_user_id
WHERE circles.id = circle_id AND users.deletion_requested_at IS NOT NULL AND status = 'submitted_unpaid';

-- Refunds are computed from received_yen and refunded_yen, so a write that omits them would lose a refund or repeat one.
ALTER TABLE applications
    ADD CONSTRAINT applications_fee_received_check
        CHECK (status NOT IN ('paid', 'accepted', 'rejected') OR received_yen >= fee_yen),
    ADD CONSTRAINT applications_refund_total_check
        CHECK (refund_yen <= CASE WHEN refunded_at IS NULL THEN received_yen - refunded_yen ELSE refunded_yen END);

ALTER TABLE applications
    DROP CONSTRAINT applications_fee_received_check,
    DROP CONSTRAINT applications_refund_total_check;

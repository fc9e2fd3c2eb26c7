ALTER TABLE landmarks DROP COLUMN idempotency_key;
ALTER TABLE events DROP COLUMN idempotency_key;

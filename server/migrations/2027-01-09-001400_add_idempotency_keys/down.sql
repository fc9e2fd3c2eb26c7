ALTER TABLE artworks DROP COLUMN idempotency_key;
ALTER TABLE messages DROP COLUMN idempotency_key;

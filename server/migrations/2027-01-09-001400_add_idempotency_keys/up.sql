-- Chosen by the client, so that a retry after a lost response finds the row that the first request created.
ALTER TABLE artworks ADD COLUMN idempotency_key uuid;
ALTER TABLE messages ADD COLUMN idempotency_key uuid;

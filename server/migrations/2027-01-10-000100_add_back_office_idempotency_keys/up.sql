-- Chosen by the client, so that a retry after a lost response finds the row that the first request created.
ALTER TABLE events ADD COLUMN idempotency_key uuid;
ALTER TABLE landmarks ADD COLUMN idempotency_key uuid;

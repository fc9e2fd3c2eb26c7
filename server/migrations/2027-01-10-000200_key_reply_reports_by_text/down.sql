DROP INDEX reports_open_key;
CREATE UNIQUE INDEX reports_open_key ON reports (target_type, target_id, reporter_user_id) WHERE status = 'open';

-- The replies to one message share a target_id, so only the text tells a new reply from a deleted one.
DROP INDEX reports_open_key;
CREATE UNIQUE INDEX reports_open_key ON reports (target_type, target_id, reporter_user_id, (
    CASE WHEN target_type = 'reply' THEN content ->> 'text' ELSE '' END
)) WHERE status = 'open';

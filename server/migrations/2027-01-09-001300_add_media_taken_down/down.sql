ALTER TABLE media DROP COLUMN taken_down;

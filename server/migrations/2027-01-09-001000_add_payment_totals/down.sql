ALTER TABLE applications DROP COLUMN received_yen, DROP COLUMN manually_confirmed_yen, DROP COLUMN refunded_yen;

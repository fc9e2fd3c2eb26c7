DROP TABLE password_reset_attempts, password_reset_codes;

DROP TABLE social_sign_in_codes, social_authorizations, social_identities;

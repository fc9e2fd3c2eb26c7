-- Images that a take-down removed, so that their owner cannot upload them again.
CREATE TABLE taken_down_images (
    owner_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- SHA-256 of the stored file, which has no metadata.
    digest bytea NOT NULL,
    PRIMARY KEY (owner_user_id, digest)
);

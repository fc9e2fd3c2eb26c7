CREATE TABLE media (
    -- Server-relative, such as /media/Zk3vQ1x9LmPa7TbE.jpg, so that stored data survives a change of host name.
    url text PRIMARY KEY,
    owner_user_id uuid REFERENCES users ON DELETE SET NULL,
    kind text NOT NULL CHECK (kind IN ('image', 'video')),
    -- Size limits apply to uploaded_byte_count. byte_count is the stored file, after metadata removal and rotation.
    uploaded_byte_count integer NOT NULL DEFAULT 0,
    byte_count integer NOT NULL CHECK (byte_count > 0),
    thumbnail_byte_count integer NOT NULL DEFAULT 0,
    width integer CHECK (width > 0),
    height integer CHECK (height > 0),
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON media (owner_user_id);

CREATE TABLE events (
    id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 100),
    start_date date NOT NULL,
    end_date date NOT NULL,
    venue_name text NOT NULL CHECK (char_length(venue_name) BETWEEN 1 AND 100),
    time_zone text NOT NULL DEFAULT 'Asia/Tokyo',
    banner_url text REFERENCES media,
    status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'published', 'finished')),
    applications_enabled boolean NOT NULL DEFAULT false,
    apply_opens_at timestamptz,
    apply_closes_at timestamptz,
    single_fee_yen integer NOT NULL DEFAULT 0 CHECK (single_fee_yen BETWEEN 0 AND 1000000),
    double_fee_yen integer NOT NULL DEFAULT 0 CHECK (double_fee_yen BETWEEN 0 AND 1000000),
    cut_width integer NOT NULL DEFAULT 635 CHECK (cut_width BETWEEN 100 AND 4000),
    cut_height integer NOT NULL DEFAULT 903 CHECK (cut_height BETWEEN 100 AND 4000),
    genres text[] NOT NULL DEFAULT '{}' CHECK (array_position(genres, NULL) IS NULL),
    terms text NOT NULL DEFAULT '',
    bank_account jsonb,
    payment_deadline timestamptz,
    layout_version integer NOT NULL DEFAULT 1,
    catalog_version integer NOT NULL DEFAULT 1,
    -- The catalog_version at which the layout last changed. A catalog delta from before it includes the layout.
    layout_catalog_version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK (end_date - start_date BETWEEN 0 AND 13),
    CHECK (apply_opens_at < apply_closes_at)
);

CREATE TABLE event_organizers (
    event_id integer NOT NULL REFERENCES events ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (event_id, user_id)
);
CREATE INDEX ON event_organizers (user_id);

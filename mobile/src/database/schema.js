import { createDatabase } from './createDatabase';

/** What the server can send again. A change to a JSON format needs a migration that deletes the old rows. */
const CATALOG_MIGRATIONS = [
  `
  CREATE TABLE event_list (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    events_json TEXT NOT NULL,
    saved_at INTEGER NOT NULL
  );
  CREATE TABLE catalogs (
    event_id INTEGER PRIMARY KEY,
    catalog_version INTEGER NOT NULL,
    event_json TEXT NOT NULL,
    saved_at INTEGER NOT NULL
  );
  CREATE TABLE catalog_entries (
    event_id INTEGER PRIMARY KEY,
    entry_table_json TEXT NOT NULL
  );
  CREATE TABLE catalog_halls (
    event_id INTEGER NOT NULL,
    hall_index INTEGER NOT NULL,
    hall TEXT NOT NULL,
    layout_json TEXT NOT NULL,
    PRIMARY KEY (event_id, hall_index)
  );
  CREATE TABLE catalog_products (
    event_id INTEGER NOT NULL,
    participation_id INTEGER NOT NULL,
    products_json TEXT NOT NULL,
    PRIMARY KEY (event_id, participation_id)
  );
  CREATE TABLE circle_details (
    viewer_id TEXT NOT NULL,
    event_id INTEGER NOT NULL,
    circle_id INTEGER NOT NULL,
    detail_json TEXT NOT NULL,
    is_stale INTEGER NOT NULL DEFAULT FALSE,
    PRIMARY KEY (viewer_id, event_id, circle_id)
  );
  CREATE TABLE circle_messages (
    viewer_id TEXT NOT NULL,
    event_id INTEGER NOT NULL,
    circle_id INTEGER NOT NULL,
    messages_json TEXT NOT NULL,
    PRIMARY KEY (viewer_id, event_id, circle_id)
  );
  `,
  `
  CREATE TABLE saved_events (
    event_id INTEGER PRIMARY KEY,
    status TEXT NOT NULL CHECK (status IN ('pending', 'paused', 'complete'))
  );
  CREATE TABLE saved_images (
    url TEXT NOT NULL,
    event_id INTEGER NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('catalog', 'product')),
    byte_count INTEGER,
    PRIMARY KEY (url, event_id)
  ) WITHOUT ROWID;
  CREATE INDEX saved_images_by_kind ON saved_images (kind, event_id);
  CREATE INDEX pending_images ON saved_images (event_id) WHERE byte_count IS NULL;
  `,
];

/** The user's own data. Queued edits exist nowhere else, so a migration must keep them. */
const USER_MIGRATIONS = [
  `
  CREATE TABLE synced_records (
    user_id TEXT NOT NULL,
    event_id INTEGER NOT NULL,
    records_json TEXT NOT NULL,
    PRIMARY KEY (user_id, event_id)
  );
  CREATE TABLE queued_edits (
    user_id TEXT NOT NULL,
    event_id INTEGER NOT NULL,
    sequence INTEGER NOT NULL,
    edit_json TEXT NOT NULL,
    PRIMARY KEY (user_id, event_id, sequence)
  );
  CREATE TABLE known_space_codes (
    user_id TEXT NOT NULL,
    event_id INTEGER NOT NULL,
    space_codes_json TEXT NOT NULL,
    PRIMARY KEY (user_id, event_id)
  );
  CREATE TABLE user_resources (
    user_id TEXT NOT NULL,
    resource_name TEXT NOT NULL,
    resource_json TEXT NOT NULL,
    PRIMARY KEY (user_id, resource_name)
  );
  CREATE TABLE clock_offset (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    offset_ms INTEGER NOT NULL
  );
  `,
];

/**
 * Two files, so that storing a catalog never delays a check and a corrupt catalog never loses one.
 * @param {import('./createDatabase').SqliteAdapter} sqlite
 */
export function createDatabases(sqlite) {
  return {
    catalogDatabase: createDatabase(sqlite, {
      name: 'catalog.db',
      migrations: CATALOG_MIGRATIONS,
      isDisposable: true,
    }),
    userDatabase: createDatabase(sqlite, { name: 'user.db', migrations: USER_MIGRATIONS }),
  };
}

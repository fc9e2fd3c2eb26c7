import { userInfo } from 'node:os';
import pg from 'pg';

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost/meguri_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 20_000;

// Like libpq, default to the operating system's user. node-postgres reads USER, which may be unset.
pg.defaults.user = userInfo().username;

export function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function runSql(databaseUrl, sql, parameters) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    const reason = error.message || error.code;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${reason}). Start it or set DATABASE_URL.`,
    );
  }
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

function runMaintenanceSql(databaseUrl, sql, parameters) {
  return runSql(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), sql, parameters);
}

function quoteDatabaseName(databaseUrl) {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

/** Resolves to `{comment}`, or to undefined when the database does not exist. */
export async function findDatabase(databaseUrl) {
  const sql = "SELECT shobj_description(oid, 'pg_database') AS comment FROM pg_database WHERE datname = $1";
  const [database] = await runMaintenanceSql(databaseUrl, sql, [getDatabaseName(databaseUrl)]);
  return database;
}

export function createDatabase(databaseUrl, templateUrl) {
  const template = templateUrl ? quoteDatabaseName(templateUrl) : 'template0';
  return runMaintenanceSql(
    databaseUrl,
    `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${template} ENCODING 'UTF8'`,
  );
}

/** `WITH (FORCE)` would fail during an autovacuum, which only a privileged role may terminate. */
export async function dropDatabase(databaseUrl) {
  await runMaintenanceSql(
    databaseUrl,
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [getDatabaseName(databaseUrl)],
  );
  await runMaintenanceSql(databaseUrl, `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)}`);
}

export function renameDatabase(databaseUrl, newName) {
  return runMaintenanceSql(
    databaseUrl,
    `ALTER DATABASE ${quoteDatabaseName(databaseUrl)} RENAME TO ${pg.escapeIdentifier(newName)}`,
  );
}

export function setDatabaseComment(databaseUrl, comment) {
  return runSql(
    databaseUrl,
    `COMMENT ON DATABASE ${quoteDatabaseName(databaseUrl)} IS ${pg.escapeLiteral(comment)}`,
  );
}

//! The migrations, embedded in the binary.

use anyhow::{Context, ensure};
use diesel::prelude::*;
use diesel_migrations::{EmbeddedMigrations, MigrationHarness, embed_migrations};

use crate::jobs::create_queue_schema;

const MIGRATIONS: EmbeddedMigrations = embed_migrations!();

pub async fn run_migrations(database_url: &str) -> anyhow::Result<()> {
    let mut connection = open_connection(database_url)?;
    // First, so that `require_current_schema` implies that the queue exists.
    create_queue_schema(database_url).await?;
    let versions = connection.run_pending_migrations(MIGRATIONS).map_err(anyhow::Error::from_boxed)?;
    tracing::info!("applied {} migrations", versions.len());
    Ok(())
}

pub fn require_current_schema(database_url: &str) -> anyhow::Result<()> {
    let mut connection = open_connection(database_url)?;
    let has_pending_migration =
        connection.has_pending_migration(MIGRATIONS).map_err(anyhow::Error::from_boxed)?;
    ensure!(!has_pending_migration, "the database has pending migrations; run `meguri-server migrate`");
    Ok(())
}

fn open_connection(database_url: &str) -> anyhow::Result<PgConnection> {
    PgConnection::establish(database_url).context("cannot connect to PostgreSQL at DATABASE_URL")
}

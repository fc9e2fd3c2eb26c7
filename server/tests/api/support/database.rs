//! One PostgreSQL database per test, copied from a migrated template.

use std::path::Path;
use std::time::Duration;
use std::{env, fs, mem};

use diesel::dsl::sql;
use diesel::prelude::*;
use diesel::sql_types::{Bool, Text};
use itertools::Itertools;
use meguri_server::database::migrations::run_migrations;
use sha2::{Digest, Sha256};
use url::Url;
use uuid::Uuid;

const DEFAULT_SERVER_URL: &str = "postgres://localhost/postgres";
const TERMINATION_TIMEOUT: Duration = Duration::from_secs(60);

pub struct TestDatabase {
    pub name: String,
    pub url: String,
}

impl TestDatabase {
    pub async fn create_migrated() -> Self {
        Self::copy_template(&prepare_template().await)
    }

    pub fn create_empty() -> Self {
        Self::copy_template("template0")
    }

    /// Simulates an outage: ends the open connections and refuses new ones.
    pub fn refuse_connections(&self) {
        self.terminate_connections(TERMINATION_TIMEOUT);
    }

    pub fn allow_connections(&self) {
        execute_on_server(&format!("ALTER DATABASE {} ALLOW_CONNECTIONS true", self.name));
    }

    /// Speeds up a test with thousands of transactions. Applies to new connections.
    pub fn disable_synchronous_commit(&self) {
        execute_on_server(&format!("ALTER DATABASE {} SET synchronous_commit = off", self.name));
    }

    /// Skips autovacuum workers, which only a superuser may terminate. A zero `timeout` does not wait.
    fn terminate_connections(&self, timeout: Duration) {
        let name = &self.name;
        execute_on_server(&format!("ALTER DATABASE {name} ALLOW_CONNECTIONS false"));
        execute_on_server(&format!(
            "SELECT pg_terminate_backend(pid, {}) FROM pg_stat_activity
             WHERE datname = '{name}' AND usename = current_user",
            timeout.as_millis()
        ));
    }

    fn copy_template(template_name: &str) -> Self {
        let name = format!("meguri_test_{}", Uuid::new_v4().simple());
        execute_on_server(&format!("CREATE DATABASE {name} TEMPLATE {template_name} ENCODING 'UTF8'"));
        let mut url = Url::parse(&get_server_url()).unwrap();
        url.set_path(&name);
        Self { name, url: url.into() }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        // Without superuser rights, WITH (FORCE) fails during an autovacuum. A plain DROP cancels it.
        self.terminate_connections(Duration::ZERO);
        execute_on_server(&format!("DROP DATABASE {}", self.name));
    }
}

/// Runs `statement` outside every test database.
fn execute_on_server(statement: &str) {
    diesel::sql_query(statement).execute(&mut connect_to_server()).unwrap();
}

fn get_server_url() -> String {
    env::var("DATABASE_URL").unwrap_or_else(|_| DEFAULT_SERVER_URL.to_owned())
}

fn connect_to_server() -> PgConnection {
    PgConnection::establish(&get_server_url()).expect("cannot connect to PostgreSQL at DATABASE_URL")
}

/// Creates the template for the current migrations unless it exists, and returns its name.
async fn prepare_template() -> String {
    let template_name = format!("meguri_template_{}", hash_migrations());
    // The lock excludes other threads and processes until `connection` closes.
    let mut connection = connect_to_server();
    diesel::sql_query("SELECT pg_advisory_lock(hashtext($1))")
        .bind::<Text, _>(&template_name)
        .execute(&mut connection)
        .unwrap();

    let template_exists = sql::<Bool>("EXISTS (SELECT FROM pg_database WHERE datname = ")
        .bind::<Text, _>(&template_name)
        .sql(")");
    if !diesel::select(template_exists).get_result::<bool>(&mut connection).unwrap() {
        // Renaming last ensures that an interrupted run leaves no partial template.
        let database = TestDatabase::create_empty();
        run_migrations(&database.url).await.unwrap();
        execute_on_server(&format!("ALTER DATABASE {} RENAME TO {template_name}", database.name));
        // No database of the previous name remains to be dropped.
        mem::forget(database);
    }
    template_name
}

fn hash_migrations() -> String {
    let mut hasher = Sha256::new_with_prefix(include_str!("../../../src/database/migrations.rs"));
    let entries = fs::read_dir(Path::new(env!("CARGO_MANIFEST_DIR")).join("migrations")).unwrap();
    for directory in entries.map(|entry| entry.unwrap().path()).filter(|path| path.is_dir()).sorted() {
        hasher.update(fs::read(directory.join("up.sql")).unwrap());
    }
    hasher.finalize().iter().take(8).map(|byte| format!("{byte:02x}")).join("")
}

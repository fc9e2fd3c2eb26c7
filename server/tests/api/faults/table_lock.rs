use diesel::connection::SimpleConnection;
use diesel::prelude::*;

use crate::support::TestApp;

/// Pauses another transaction at its first write to a table, so that a fault occurs at a known statement.
pub struct TableLock<'a> {
    app: &'a TestApp,
    connection: PgConnection,
    lock_statement: String,
}

impl<'a> TableLock<'a> {
    pub fn new(app: &'a TestApp, table_name: &str) -> Self {
        let mut connection = PgConnection::establish(&app.database.url).unwrap();
        let lock_statement = format!("BEGIN; LOCK TABLE {table_name} IN SHARE MODE");
        connection.batch_execute(&lock_statement).unwrap();
        Self { app, connection, lock_statement }
    }

    /// Waits until a transaction that has already written or locked rows is paused.
    pub async fn wait_for_writer(&self) {
        let condition = "EXISTS (
            SELECT FROM pg_stat_activity
            WHERE datname = current_database() AND wait_event = 'relation' AND backend_xid IS NOT NULL)";
        self.app.wait_until_sql(condition).await;
    }

    /// Returns once the paused transaction has ended: it holds the table until then.
    pub fn unlock_table(mut self) {
        self.connection.batch_execute(&format!("COMMIT; {}; COMMIT", self.lock_statement)).unwrap();
    }
}

use crate::support::TestApp;
use crate::support::locks::OpenTransaction;

/// Pauses another transaction at its first write to a table, so that a fault occurs at a known statement.
pub struct TableLock<'a> {
    app: &'a TestApp,
    transaction: OpenTransaction,
    lock_statement: String,
}

impl<'a> TableLock<'a> {
    pub fn new(app: &'a TestApp, table_name: &str) -> Self {
        let lock_statement = format!("LOCK TABLE {table_name} IN SHARE MODE");
        Self { app, transaction: app.begin_transaction(&lock_statement), lock_statement }
    }

    /// Waits until a transaction that has already written or locked rows is paused.
    pub async fn wait_for_writer(&self) {
        let condition = "EXISTS (
            SELECT FROM pg_stat_activity
            WHERE datname = current_database() AND wait_event = 'relation' AND backend_xid IS NOT NULL)";
        self.app.wait_until_sql(condition).await;
    }

    /// Returns once the paused transaction has ended: it holds the table until then.
    pub fn unlock_table(self) {
        self.transaction.commit();
        self.app.begin_transaction(&self.lock_statement).commit();
    }
}

//! Holds row locks, so that a test can order concurrent requests.

use diesel::connection::SimpleConnection;
use diesel::{Connection, PgConnection};

use super::{TestApp, TestResponse};

/// A transaction outside the application's pool.
pub struct OpenTransaction(PgConnection);

impl OpenTransaction {
    pub fn commit(mut self) {
        self.0.batch_execute("COMMIT").unwrap();
    }
}

impl TestApp {
    /// Runs `statement` and keeps its locks until the commit.
    pub fn begin_transaction(&self, statement: &str) -> OpenTransaction {
        let mut connection = PgConnection::establish(&self.database.url).unwrap();
        connection.batch_execute(&format!("BEGIN; {statement}")).unwrap();
        OpenTransaction(connection)
    }

    /// Runs `statement`, and commits it once `request` waits for one of its locks.
    pub async fn commit_during_request(
        &self,
        statement: &str,
        request: impl Future<Output = TestResponse>,
    ) -> TestResponse {
        let transaction = self.begin_transaction(statement);
        let delayed_commit = async {
            self.wait_until_blocked(1).await;
            transaction.commit();
        };
        let (response, ()) = tokio::join!(request, delayed_commit);
        response
    }

    /// Holds the locks of `statement` until `first`, and then `second`, waits for a lock.
    pub async fn run_interleaved<First, Second>(
        &self,
        statement: &str,
        first: impl Future<Output = First>,
        second: impl Future<Output = Second>,
    ) -> (First, Second) {
        let transaction = self.begin_transaction(statement);
        let delayed_second = async {
            self.wait_until_blocked(1).await;
            second.await
        };
        let delayed_commit = async {
            self.wait_until_blocked(2).await;
            transaction.commit();
        };
        let (first_output, second_output, ()) = tokio::join!(first, delayed_second, delayed_commit);
        (first_output, second_output)
    }

    /// Waits until `transaction_count` transactions wait for a lock.
    pub async fn wait_until_blocked(&self, transaction_count: usize) {
        let condition = format!(
            "(SELECT count(*) >= {transaction_count} FROM pg_stat_activity
              WHERE datname = current_database() AND wait_event_type = 'Lock')"
        );
        self.wait_until_sql(&condition).await;
    }
}

//! The job queue and the mail outbox. No job runs until a test starts a worker.

use std::time::Duration;

use diesel::dsl::sql;
use diesel::prelude::*;
use diesel::sql_types::Bool;
use meguri_server::ids::UserId;
use meguri_server::jobs::JobWorker;
use meguri_server::schema::outgoing_mails;
use tokio::time::{sleep, timeout};

use super::TestApp;

const WAIT_TIMEOUT: Duration = Duration::from_secs(120);
const POLL_INTERVAL: Duration = Duration::from_millis(25);

#[derive(Debug, Queryable)]
pub struct TestMail {
    pub recipient: String,
    pub subject: String,
    pub body: String,
}

impl TestApp {
    /// Returns the mail that is enqueued for `user_id`, oldest first.
    pub async fn list_mails(&self, user_id: UserId) -> Vec<TestMail> {
        self.run_query(move |connection| {
            Ok(outgoing_mails::table
                .filter(outgoing_mails::user_id.eq(user_id))
                .order(outgoing_mails::id)
                .select((outgoing_mails::recipient, outgoing_mails::subject, outgoing_mails::body))
                .load(connection)?)
        })
        .await
    }

    pub fn start_job_worker(&self) -> JobWorker {
        JobWorker::start(self.data.state.clone()).unwrap()
    }

    /// Runs a worker until every enqueued job is done.
    pub async fn run_jobs(&self) {
        let worker = self.start_job_worker();
        self.wait_until_jobs_are_done().await;
        worker.stop().await;
    }

    pub async fn wait_until_jobs_are_done(&self) {
        self.wait_until_sql("NOT EXISTS (SELECT FROM apalis.jobs WHERE status <> 'Done')").await;
    }

    /// Polls until the SQL expression `condition` is true.
    pub async fn wait_until_sql(&self, condition: &'static str) {
        let query = move |connection: &mut PgConnection| {
            Ok(diesel::select(sql::<Bool>(condition)).get_result::<bool>(connection)?)
        };
        let polling = async {
            while !self.run_query(query).await {
                sleep(POLL_INTERVAL).await;
            }
        };
        timeout(WAIT_TIMEOUT, polling).await.unwrap_or_else(|_| panic!("timeout waiting for: {condition}"));
    }
}

//! The job queue and the mail outbox. No job runs until a test starts a worker.

use std::fs;

use diesel::prelude::*;
use itertools::Itertools;
use mail_parser::{Message, MessageParser};
use meguri_server::ids::UserId;
use meguri_server::jobs::JobWorker;
use meguri_server::schema::outgoing_mails;

use super::TestApp;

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

    pub fn read_sent_mails(&self) -> Vec<Message<'static>> {
        fs::read_dir(self.directory.path().join("mail"))
            .unwrap()
            .map(|entry| fs::read(entry.unwrap().path()).unwrap())
            .map(|bytes| MessageParser::default().parse(&bytes).unwrap().into_owned())
            .collect()
    }

    /// In alphabetical order.
    pub fn list_sent_subjects(&self) -> Vec<String> {
        self.read_sent_mails().iter().map(|mail| mail.subject().unwrap().to_owned()).sorted().collect()
    }

    pub fn start_job_worker(&self) -> JobWorker {
        JobWorker::start_processing(self.data.state.clone()).unwrap()
    }

    /// Runs a worker until every enqueued job is done.
    pub async fn run_jobs(&self) {
        let worker = self.start_job_worker();
        self.wait_until_jobs_are_done().await;
        worker.stop_processing().await;
    }

    pub async fn wait_until_jobs_are_done(&self) {
        self.wait_until_sql("NOT EXISTS (SELECT FROM apalis.jobs WHERE status <> 'Done')").await;
    }
}

//! Background work: jobs that apalis keeps in PostgreSQL, and periodic tasks.

mod periodic;
mod queue;
mod worker;

use actix_web::web::Data;
use serde::{Deserialize, Serialize};

pub use self::periodic::run_periodic_tasks;
pub use self::queue::{create_queue_schema, delete_finished_jobs, enqueue_job, enqueue_jobs};
pub use self::worker::JobWorker;
use crate::deletion::{self, DeletionRequestId};
use crate::error::ApiResult;
use crate::mail::{self, MailId};
use crate::state::AppState;

/// A job holds IDs, never personal data. It can run more than once, so it has to be idempotent.
///
/// The serialized form is stored: renaming a variant or field makes the queued jobs unreadable.
#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum Job {
    SendMail { mail_id: MailId },
    EraseAccount { request_id: DeletionRequestId },
}

async fn run_job(job: Job, state: Data<AppState>) -> ApiResult<()> {
    let result = match job {
        Job::SendMail { mail_id } => mail::deliver_mail(&state, mail_id).await,
        Job::EraseAccount { request_id } => deletion::erase_account(&state, request_id).await,
    };
    result.inspect_err(|error| tracing::warn!("job {job:?} failed: {error:#}"))
}

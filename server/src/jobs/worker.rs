//! The apalis worker of one server process.

use std::time::Duration;

use actix_web::web::Data;
use anyhow::Context;
use apalis::layers::retry::backoff::{ExponentialBackoffMaker, MakeBackoff};
use apalis::layers::retry::{HasherRng, RetryPolicy};
use apalis::prelude::{BackendExt, WorkerBuilder, WorkerBuilderExt, WorkerError};
use apalis_postgres::{Config, PgPool, PostgresStorage};
use futures_util::FutureExt;
use tokio::sync::watch;
use tokio::task::JoinSet;
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use super::queue::{MAX_ATTEMPTS, QUEUE_NAME};
use super::{Job, run_job};
use crate::state::AppState;

/// Jobs in backoff count only toward `MAX_CLAIMED_JOBS`, so that a few undeliverable mails delay no other job.
const MAX_CLAIMED_JOBS: usize = 10_000;
const MAX_CONCURRENT_ATTEMPTS: usize = 4;
/// Without an interval of its own, apalis polls only on the heartbeat.
const POLL_INTERVAL: Duration = Duration::from_millis(500);
/// Another worker takes over the jobs of a killed process after `MAX_MISSED_HEARTBEATS` intervals.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(10);
const MAX_MISSED_HEARTBEATS: usize = 6;
/// Without a delay, an SMTP outage of one second would exhaust every attempt.
const MIN_RETRY_DELAY: Duration = Duration::from_secs(1);
const MAX_RETRY_DELAY: Duration = Duration::from_secs(5 * 60);
const RETRY_JITTER: f64 = 0.25;
const RESTART_DELAY: Duration = Duration::from_secs(2);
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(5);

/// Runs jobs until it is stopped or dropped.
pub struct JobWorker {
    shutdown: watch::Sender<bool>,
    tasks: JoinSet<()>,
}

impl JobWorker {
    pub fn start_processing(state: Data<AppState>) -> anyhow::Result<Self> {
        let pool = PgPool::connect_lazy(&state.config.database.database_url)
            .context("DATABASE_URL is not a PostgreSQL URL")?;
        let (shutdown, shutdown_receiver) = watch::channel(false);
        let mut tasks = JoinSet::new();
        tasks.spawn(supervise_worker(state, pool, shutdown_receiver));
        Ok(Self { shutdown, tasks })
    }

    /// Lets running jobs finish. One that exceeds `SHUTDOWN_TIMEOUT` is cancelled and runs again later.
    pub async fn stop_processing(self) {
        self.shutdown.send_replace(true);
        if timeout(SHUTDOWN_TIMEOUT, self.tasks.join_all()).await.is_err() {
            tracing::warn!("cancelled the jobs that were unfinished after {SHUTDOWN_TIMEOUT:?}");
        }
    }
}

/// Restarts the worker, which apalis ends on any database error.
async fn supervise_worker(state: Data<AppState>, pool: PgPool, shutdown: watch::Receiver<bool>) {
    while !*shutdown.borrow() {
        if let Err(error) = run_worker(state.clone(), &pool, shutdown.clone()).await {
            tracing::warn!("job worker failed and restarts in {RESTART_DELAY:?}: {error:#}");
            sleep(RESTART_DELAY).await;
        }
    }
}

async fn run_worker(
    state: Data<AppState>,
    pool: &PgPool,
    mut shutdown: watch::Receiver<bool>,
) -> anyhow::Result<()> {
    let config = Config::default()
        .queue(QUEUE_NAME)
        .heartbeat_interval(HEARTBEAT_INTERVAL)
        .missed_heartbeats(MAX_MISSED_HEARTBEATS);
    let backend = PostgresStorage::<Job>::new(pool).with_config(config).poll_with_interval(POLL_INTERVAL);
    let backoff =
        ExponentialBackoffMaker::new(MIN_RETRY_DELAY, MAX_RETRY_DELAY, RETRY_JITTER, HasherRng::default())?
            .make_backoff();
    let shutdown_signal = async move {
        // An error means that the sender was dropped, which also requests the shutdown.
        let _ = shutdown.wait_for(|is_requested| *is_requested).await;
        Ok::<(), WorkerError>(())
    };

    // Worker names have to be unique across processes. Without `boxed`, rustc cannot prove the future `Send`.
    WorkerBuilder::new(format!("{QUEUE_NAME}-{}", Uuid::new_v4()))
        .backend(backend)
        .concurrency(MAX_CLAIMED_JOBS)
        .retry(RetryPolicy::retries(usize::from(MAX_ATTEMPTS - 1)).with_backoff(backoff))
        .concurrency(MAX_CONCURRENT_ATTEMPTS)
        .catch_panic()
        .build(move |job: Job| run_job(job, state.clone()))
        .run_until(shutdown_signal)
        .boxed()
        .await?;
    Ok(())
}

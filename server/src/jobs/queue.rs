//! Queries on the `apalis` schema. They use Diesel, because the client of apalis cannot join a transaction.

use anyhow::Context;
use apalis_postgres::{PgPool, PostgresStorage};
use diesel::connection::SimpleConnection;
use diesel::prelude::*;
use diesel::sql_types::{Array, Binary, Integer, Text};
use itertools::Itertools;

use super::Job;
use crate::error::ApiResult;
use crate::state::AppState;

pub const QUEUE_NAME: &str = "meguri";

/// With the worker's backoff, the attempts span about 24 hours.
pub const MAX_ATTEMPTS: u16 = 300;

const SINGLE_JOB_PRIORITY: i32 = 1;
const BULK_JOB_PRIORITY: i32 = 0;

pub async fn create_queue_schema(database_url: &str) -> anyhow::Result<()> {
    let pool = PgPool::connect(database_url).await.context("cannot connect to PostgreSQL at DATABASE_URL")?;
    let result = PostgresStorage::setup(&pool).await;
    pool.close().await;
    result.context("cannot migrate the apalis schema")
}

/// Enqueues `job` in the caller's transaction: a rollback discards it.
pub fn enqueue_job(connection: &mut PgConnection, job: &Job) -> ApiResult<()> {
    enqueue_jobs(connection, &[*job])
}

/// Enqueues `jobs` with one statement. A single job, such as a reset code, runs before a waiting batch.
pub fn enqueue_jobs(connection: &mut PgConnection, jobs: &[Job]) -> ApiResult<()> {
    let priority = if jobs.len() == 1 { SINGLE_JOB_PRIORITY } else { BULK_JOB_PRIORITY };
    let payloads: Vec<Vec<u8>> =
        jobs.iter().map(serde_json::to_vec).try_collect().context("cannot serialize a job")?;
    diesel::sql_query(
        "INSERT INTO apalis.jobs (id, job_type, max_attempts, priority, job)
         SELECT apalis.generate_ulid(), $1, $2, $3, payload FROM unnest($4) AS payload",
    )
    .bind::<Text, _>(QUEUE_NAME)
    .bind::<Integer, _>(i32::from(MAX_ATTEMPTS))
    .bind::<Integer, _>(priority)
    .bind::<Array<Binary>, _>(payloads)
    .execute(connection)?;
    Ok(())
}

/// Deletes the rows that apalis would keep indefinitely. A failed job stays 30 days for inspection.
pub async fn delete_finished_jobs(state: &AppState) -> ApiResult<()> {
    const STATEMENTS: &str = "
        DELETE FROM apalis.jobs
        WHERE status = 'Done' OR (status IN ('Failed', 'Killed') AND done_at < now() - interval '30 days');
        DELETE FROM apalis.workers
        WHERE last_seen < now() - interval '1 day'
            AND NOT EXISTS (SELECT FROM apalis.jobs WHERE lock_by = workers.id)";
    state.database.write(|connection| Ok(connection.batch_execute(STATEMENTS)?)).await
}

//! Runs Diesel's blocking queries off the async workers.

mod column_types;
pub mod migrations;

use std::sync::Arc;
use std::time::Duration;

use actix_web::web;
use anyhow::Context;
use diesel::prelude::*;
use diesel::r2d2::{ConnectionManager, Pool, R2D2Connection};
use diesel::result::{DatabaseErrorKind, Error as DieselError};
use tokio::sync::{Semaphore, oneshot};
use tokio::time::timeout;

pub use self::column_types::NonNullArray;
use crate::config::DatabaseConfig;
use crate::error::{ApiError, ApiResult};

/// Together these stay below the app's request timeout of 15 s, so that it receives the 503.
const QUEUE_TIMEOUT: Duration = Duration::from_secs(9);
const CHECKOUT_TIMEOUT: Duration = Duration::from_secs(5);

type Operation<T> = Box<dyn FnOnce(&mut PgConnection) -> ApiResult<T> + Send>;

enum TransactionMode {
    Autocommit,
    Snapshot,
    ReadWrite,
}

#[derive(Clone)]
pub struct Database {
    pool: Pool<ConnectionManager<PgConnection>>,
    /// One permit per pooled connection, so that a waiting request occupies no blocking thread.
    permits: Arc<Semaphore>,
}

impl Database {
    /// Creates a pool that connects on demand.
    pub fn new(config: &DatabaseConfig) -> Self {
        let pool = Pool::builder()
            .max_size(config.database_pool_size)
            .min_idle(Some(0))
            .connection_timeout(CHECKOUT_TIMEOUT)
            .build_unchecked(ConnectionManager::new(&config.database_url));
        Self { pool, permits: Arc::new(Semaphore::new(config.database_pool_size as usize)) }
    }

    /// Runs `operation` without a transaction.
    pub fn read<T: Send + 'static>(
        &self,
        operation: impl FnOnce(&mut PgConnection) -> ApiResult<T> + Send + 'static,
    ) -> impl Future<Output = ApiResult<T>> {
        self.run_operation(TransactionMode::Autocommit, Box::new(operation))
    }

    /// Runs `operation` in a read-only REPEATABLE READ transaction: all of its queries see one snapshot.
    pub fn read_snapshot<T: Send + 'static>(
        &self,
        operation: impl FnOnce(&mut PgConnection) -> ApiResult<T> + Send + 'static,
    ) -> impl Future<Output = ApiResult<T>> {
        self.run_operation(TransactionMode::Snapshot, Box::new(operation))
    }

    /// Runs `operation` in a READ COMMITTED transaction, which an `Err` rolls back.
    pub fn write<T: Send + 'static>(
        &self,
        operation: impl FnOnce(&mut PgConnection) -> ApiResult<T> + Send + 'static,
    ) -> impl Future<Output = ApiResult<T>> {
        self.run_operation(TransactionMode::ReadWrite, Box::new(operation))
    }

    /// Returns the output through a channel, so that `run_on_blocking_thread` is compiled once, not per `T`.
    async fn run_operation<T: Send + 'static>(
        &self,
        mode: TransactionMode,
        operation: Operation<T>,
    ) -> ApiResult<T> {
        let (sender, mut receiver) = oneshot::channel();
        let send_output: Operation<()> = Box::new(move |connection| {
            // Sending fails only if the caller was cancelled; the transaction commits regardless.
            let _ = sender.send(operation(connection)?);
            Ok(())
        });
        self.run_on_blocking_thread(mode, send_output).await?;
        Ok(receiver.try_recv().context("database operation sent no output")?)
    }

    async fn run_on_blocking_thread(&self, mode: TransactionMode, operation: Operation<()>) -> ApiResult<()> {
        let Ok(Ok(permit)) = timeout(QUEUE_TIMEOUT, self.permits.clone().acquire_owned()).await else {
            tracing::warn!("no database connection became free within {QUEUE_TIMEOUT:?}");
            return Err(ApiError::Unavailable);
        };
        let pool = self.pool.clone();
        web::block(move || {
            let _permit = permit;
            let mut connection = pool.get().map_err(|error| {
                tracing::warn!(%error, "cannot connect to the database");
                ApiError::Unavailable
            })?;
            run_in_transaction(&mut connection, mode, operation)
        })
        .await?
    }
}

fn run_in_transaction(
    connection: &mut PgConnection,
    mode: TransactionMode,
    operation: Operation<()>,
) -> ApiResult<()> {
    let result = match mode {
        TransactionMode::Autocommit => operation(connection),
        TransactionMode::Snapshot => {
            connection.build_transaction().repeatable_read().read_only().run(operation)
        }
        TransactionMode::ReadWrite => connection.build_transaction().read_committed().run(operation),
    };
    match result {
        // Diesel reports a lost connection as one of several error kinds, so ask the connection itself.
        Err(ApiError::Internal(error)) if connection.ping().is_err() => {
            tracing::warn!(%error, "database connection lost");
            Err(ApiError::Unavailable)
        }
        result => result,
    }
}

/// Returns whether `error` is a violation of the unique constraint or index `constraint_name`.
pub fn is_unique_violation(error: &DieselError, constraint_name: &str) -> bool {
    matches!(
        error,
        DieselError::DatabaseError(DatabaseErrorKind::UniqueViolation, information)
            if information.constraint_name() == Some(constraint_name)
    )
}

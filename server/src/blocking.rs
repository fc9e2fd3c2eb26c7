//! Runs CPU-bound tasks off the async workers, a limited number at a time.

use std::sync::Arc;

use actix_web::web;
use anyhow::Context;
use tokio::sync::Semaphore;

use crate::error::ApiResult;

/// `web::block` alone starts hundreds of threads, which does not bound the memory of its tasks.
pub struct BlockingLimiter {
    permits: Arc<Semaphore>,
}

impl BlockingLimiter {
    pub fn new(max_concurrent_tasks: usize) -> Self {
        Self { permits: Arc::new(Semaphore::new(max_concurrent_tasks)) }
    }

    /// `task` keeps its permit until it returns, even if the caller is cancelled.
    pub async fn run_task<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        let permit = self.permits.clone().acquire_owned().await.context("semaphore is closed")?;
        web::block(move || {
            let _permit = permit;
            task()
        })
        .await?
    }
}

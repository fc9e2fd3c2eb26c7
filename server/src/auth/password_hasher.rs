//! Argon2id password hashing, off the async workers.

use std::sync::Arc;

use actix_web::web;
use anyhow::Context;
use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher as _, PasswordVerifier};
use tokio::sync::Semaphore;

use crate::error::ApiResult;

/// Each hash occupies one core and 19 MiB.
const MAX_CONCURRENT_HASHES: usize = 4;

pub struct PasswordHasher {
    permits: Arc<Semaphore>,
}

impl Default for PasswordHasher {
    fn default() -> Self {
        Self { permits: Arc::new(Semaphore::new(MAX_CONCURRENT_HASHES)) }
    }
}

impl PasswordHasher {
    pub async fn hash_password(&self, password: String) -> ApiResult<String> {
        self.run_with_permit(move || Ok(Argon2::default().hash_password(password.as_bytes())?.to_string()))
            .await
    }

    /// Without a `password_hash`, returns false after the same work, so that timing reveals no account.
    pub async fn verify_password(&self, password: String, password_hash: Option<String>) -> ApiResult<bool> {
        let Some(password_hash) = password_hash else {
            self.hash_password(password).await?;
            return Ok(false);
        };
        self.run_with_permit(move || {
            let parsed_hash =
                PasswordHash::new(&password_hash).context("password_hash is not a PHC string")?;
            Ok(Argon2::default().verify_password(password.as_bytes(), &parsed_hash).is_ok())
        })
        .await
    }

    async fn run_with_permit<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> anyhow::Result<T> + Send + 'static,
    ) -> ApiResult<T> {
        let permit = self.permits.clone().acquire_owned().await.context("password semaphore is closed")?;
        let output = web::block(move || {
            let _permit = permit;
            task()
        });
        Ok(output.await??)
    }
}

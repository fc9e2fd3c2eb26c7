//! Argon2id password hashing, off the async workers.

use anyhow::Context;
use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher as _, PasswordVerifier};

use crate::blocking::BlockingLimiter;
use crate::error::ApiResult;

/// Each hash occupies one core and 19 MiB.
const MAX_CONCURRENT_HASHES: usize = 4;

pub struct PasswordHasher {
    limiter: BlockingLimiter,
}

impl Default for PasswordHasher {
    fn default() -> Self {
        Self { limiter: BlockingLimiter::new(MAX_CONCURRENT_HASHES) }
    }
}

impl PasswordHasher {
    pub async fn hash_password(&self, password: String) -> ApiResult<String> {
        self.limiter
            .run_task(move || {
                let hash = Argon2::default().hash_password(password.as_bytes());
                Ok(hash.context("cannot hash the password")?.to_string())
            })
            .await
    }

    /// Without a `password_hash`, returns false after the same work, so that timing reveals no account.
    pub async fn verify_password(&self, password: String, password_hash: Option<String>) -> ApiResult<bool> {
        let Some(password_hash) = password_hash else {
            self.hash_password(password).await?;
            return Ok(false);
        };
        self.limiter
            .run_task(move || {
                let parsed_hash =
                    PasswordHash::new(&password_hash).context("password_hash is not a PHC string")?;
                Ok(Argon2::default().verify_password(password.as_bytes(), &parsed_hash).is_ok())
            })
            .await
    }
}

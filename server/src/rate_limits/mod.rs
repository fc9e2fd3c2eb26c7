//! Request quotas. Each server process counts separately, in memory.

mod client_address;
pub mod errors;

use std::num::NonZeroU32;
use std::sync::Arc;
use std::time::Duration;

use governor::clock::Clock;
use governor::{DefaultDirectRateLimiter, Quota};
use moka::future::Cache;
use moka::policy::EvictionPolicy;

pub use self::client_address::ClientAddress;
use crate::error::{ApiError, ApiResult};
use crate::ids::UserId;

const MAX_TRACKED_KEYS: u64 = 200_000;
/// Every quota refills completely within this time, so a limiter that was idle for it can be dropped.
const QUOTA_PERIOD: Duration = Duration::from_secs(60 * 60);

/// An action, and the key under which it is counted.
#[derive(Clone, PartialEq, Eq, Hash)]
pub enum RateLimit {
    /// Every request to sign up, sign in or reset a password. Attendees in a hall share an address.
    Authentication(ClientAddress),
    /// Counted per pair, so that a client at another address cannot lock the account's owner out.
    SignIn {
        email: String,
        address: ClientAddress,
    },
    ResetMail {
        email: String,
    },
    PasswordChange(UserId),
    Message(UserId),
    Report(UserId),
    Export(UserId),
    Upload(UserId),
    /// Fits the cuts of the largest events, about 35,000.
    OrganizerUpload(UserId),
}

impl RateLimit {
    /// The hourly count is available at once and refills evenly.
    fn get_quota(&self) -> Quota {
        let count_per_hour = match self {
            Self::Authentication(_) => 5000,
            Self::SignIn { .. } | Self::PasswordChange(_) | Self::Export(_) => 10,
            Self::ResetMail { .. } => 5,
            Self::Message(_) | Self::Report(_) => 30,
            Self::Upload(_) => 300,
            Self::OrganizerUpload(_) => 50_000,
        };
        Quota::per_hour(NonZeroU32::new(count_per_hour).expect("count_per_hour is positive"))
    }
}

pub struct RateLimiter {
    limiters: Cache<RateLimit, Arc<DefaultDirectRateLimiter>>,
}

impl Default for RateLimiter {
    fn default() -> Self {
        // A full cache with moka's default policy rejects new keys, which would leave them unlimited.
        let limiters = Cache::builder()
            .max_capacity(MAX_TRACKED_KEYS)
            .eviction_policy(EvictionPolicy::lru())
            .time_to_idle(QUOTA_PERIOD)
            .build();
        Self { limiters }
    }
}

impl RateLimiter {
    /// Counts one action, or returns `RateLimited` if the quota is exhausted.
    pub async fn check_limit(&self, limit: &RateLimit) -> ApiResult<()> {
        let create_limiter = async { Arc::new(DefaultDirectRateLimiter::direct(limit.get_quota())) };
        let limiter = self.limiters.get_with_by_ref(limit, create_limiter).await;
        limiter.check().map_err(|refusal| ApiError::RateLimited {
            retry_after: refusal.wait_time_from(limiter.clock().now()),
        })
    }

    pub async fn reset_limit(&self, limit: &RateLimit) {
        self.limiters.invalidate(limit).await;
    }
}

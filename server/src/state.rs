//! State that all workers of one server process share.

use std::thread::available_parallelism;

use actix_web::web::{Data, ServiceConfig};

use crate::auth::{PasswordHasher, TokenKeys};
use crate::blocking::BlockingLimiter;
use crate::catalog::CatalogCache;
use crate::config::Config;
use crate::database::Database;
use crate::events::CircleCounts;
use crate::live::LiveHub;
use crate::mail::Mailer;
use crate::offline_size::CutTotalsCache;
use crate::rate_limits::RateLimiter;
use crate::social::OidcClient;

pub struct AppState {
    pub config: Config,
    pub database: Database,
    pub token_keys: TokenKeys,
    pub password_hasher: PasswordHasher,
    /// One task per core, because decoding a large photo takes hundreds of megabytes.
    pub image_limiter: BlockingLimiter,
    pub mailer: Mailer,
    pub rate_limiter: RateLimiter,
}

/// Every `web::Data` that a handler can extract. A module with shared state of its own adds a field.
#[derive(Clone)]
pub struct AppData {
    pub catalog_cache: Data<CatalogCache>,
    pub circle_counts: Data<CircleCounts>,
    pub cut_totals: Data<CutTotalsCache>,
    pub live_hub: Data<LiveHub>,
    pub state: Data<AppState>,
    pub oidc_client: Data<OidcClient>,
}

impl AppData {
    pub fn new(config: Config) -> anyhow::Result<Self> {
        let oidc_client = Data::new(OidcClient::new(&config)?);
        let state = Data::new(AppState {
            database: Database::new(&config.database),
            token_keys: TokenKeys::new(&config.jwt_secret)?,
            password_hasher: PasswordHasher::default(),
            image_limiter: BlockingLimiter::new(available_parallelism().map_or(1, usize::from)),
            mailer: Mailer::new(&config)?,
            rate_limiter: RateLimiter::default(),
            config,
        });
        Ok(Self {
            catalog_cache: Data::new(CatalogCache::new()?),
            circle_counts: Data::default(),
            cut_totals: Data::default(),
            live_hub: Data::default(),
            state,
            oidc_client,
        })
    }

    pub fn register_data(&self, config: &mut ServiceConfig) {
        config.app_data(self.catalog_cache.clone());
        config.app_data(self.circle_counts.clone());
        config.app_data(self.cut_totals.clone());
        config.app_data(self.live_hub.clone());
        config.app_data(self.state.clone());
        config.app_data(self.oidc_client.clone());
    }
}

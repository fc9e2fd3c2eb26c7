//! The download size of an event's images, which the app shows before it saves them for offline use.

mod cache;
mod handlers;
mod queries;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::cache::CutTotalsCache;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(handlers::get_offline_size);
}

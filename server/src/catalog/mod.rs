//! The public catalog of an event, which is the same for every viewer.

mod build_runtime;
mod cache;
mod encoding;
mod handlers;
mod model;
mod queries;
pub mod versions;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::cache::CatalogCache;
pub use self::queries::is_listed;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(handlers::get_catalog);
}

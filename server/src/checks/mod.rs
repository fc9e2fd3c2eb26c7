//! A user's checked circles and shopping items, synchronized between phones. The latest update wins per field.

mod edit;
mod errors;
mod handlers;
mod merge;
mod model;
mod queries;
mod upsert;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(handlers::list_checks).service(handlers::edit_checks);
}

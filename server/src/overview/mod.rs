//! The back office's summary of one event.

mod handlers;
mod model;
mod queries;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(handlers::get_event_overview);
}

//! The download size of an event's images, which the app shows before it saves them for offline use.

mod handlers;
mod queries;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(handlers::get_offline_size);
}

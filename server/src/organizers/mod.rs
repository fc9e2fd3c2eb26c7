//! Administrators appoint and remove the organizers of an event.

mod errors;
mod handlers;
pub mod queries;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_organizers)
        .service(handlers::appoint_organizer)
        .service(handlers::remove_organizer);
}

//! Participations: one circle on one day of an event.

mod admin_handlers;
mod guard;
mod handlers;
mod model;
pub mod queries;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::guard::{require_imported_participation, require_own_participation};
pub use self::model::{OwnParticipation, ParticipationRow, PublicParticipation};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(handlers::list_own_participations).service(admin_handlers::update_imported_cut);
}

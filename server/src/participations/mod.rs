//! Participations: one circle on one day of an event.

mod admin_handlers;
mod admin_list;
mod guard;
mod handlers;
mod model;
pub mod queries;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::admin_list::{AdminParticipation, list_application_participations};
pub use self::guard::{require_imported_participation, require_own_participation};
pub use self::model::{OwnParticipation, ParticipationRow, PublicParticipation};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_own_participations)
        .service(admin_handlers::list_event_participations)
        .service(admin_handlers::update_imported_cut);
}

//! Assigns spaces to participations and publishes the result.

mod assignment;
mod automatic;
mod claims;
mod errors;
mod file;
mod handlers;
mod mails;
mod model;
mod publishing;
mod queries;
mod record_finder;
mod records;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::assignment::record_public_changes;
pub use self::claims::SpaceClaims;
pub use self::errors::describe_repeated_circle;
pub use self::queries::{Assignment, write_assignments};
pub use self::records::{
    CircleListing, ParticipationRecord, ParticipationSummary, RecordScope, SpaceIdSet, StoredParticipation,
    load_participation_records,
};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_placements)
        .service(handlers::import_placements)
        .service(handlers::assign_spaces_automatically)
        .service(handlers::publish_placements)
        .service(handlers::assign_spaces);
}

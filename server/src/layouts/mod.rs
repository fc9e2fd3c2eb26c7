//! The organizers' changes to an event's spaces and landmarks.

mod definitions;
mod errors;
mod files;
mod generation;
mod geometry;
mod guard;
mod hall_names;
mod handlers;
mod landmark_handlers;
mod landmarks;
mod model;
mod overlaps;
mod queries;
mod replacement;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::files::parse_layout_file;
pub use self::geometry::are_end_to_end;
pub use self::hall_names::HallNames;
pub use self::landmarks::import_landmark_file;
pub use self::overlaps::{SpaceOverlap, find_overlaps};
pub use self::replacement::{HallScope, SpaceChanges, replace_spaces};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::get_layout)
        .service(handlers::import_layout)
        .service(handlers::generate_hall)
        .service(handlers::remove_hall)
        .service(landmark_handlers::import_landmarks)
        .service(landmark_handlers::update_landmarks)
        .service(landmark_handlers::create_landmark)
        .service(landmark_handlers::update_landmark)
        .service(landmark_handlers::delete_landmark);
}

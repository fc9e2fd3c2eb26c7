//! The organizers' changes to an event's spaces and landmarks.

mod definitions;
mod errors;
mod files;
mod generation;
mod geometry;
mod handlers;
mod model;
mod overlaps;
mod queries;
mod replacement;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::files::parse_layout_file;
pub use self::geometry::are_end_to_end;
pub use self::overlaps::{SpaceOverlap, find_overlaps};
pub use self::replacement::{HallScope, SpaceChanges, import_landmark_file, replace_spaces};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::get_layout)
        .service(handlers::import_layout)
        .service(handlers::generate_hall)
        .service(handlers::remove_hall)
        .service(handlers::import_landmarks)
        .service(handlers::update_landmarks);
}

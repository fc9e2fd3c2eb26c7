//! Imports the circles of an event from the organizer's own list.

mod changes;
mod columns;
mod errors;
mod file;
mod handlers;
mod import;
mod matching;
mod private_columns;
mod queries;
mod reuse;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::import::{CircleListReport, import_circle_list};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(handlers::import_circles);
}

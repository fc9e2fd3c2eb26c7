//! Circles: the owner's profile, imported circles' profiles, and the details that attendees see.

mod admin_handlers;
mod details;
mod errors;
mod guard;
mod handlers;
mod input;
mod kana;
mod model;
pub mod queries;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::guard::{require_imported_circle, require_own_circle};
pub use self::input::{CircleInfo, MAX_CIRCLE_NAME_LENGTH};
pub use self::model::{Circle, choose_event_genre};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::get_own_circle)
        .service(handlers::save_own_circle)
        .service(handlers::patch_own_circle)
        .service(handlers::get_circle_detail)
        .service(handlers::list_circle_details)
        .service(admin_handlers::get_imported_circle)
        .service(admin_handlers::update_imported_circle_profile)
        .service(admin_handlers::patch_imported_circle_profile);
}

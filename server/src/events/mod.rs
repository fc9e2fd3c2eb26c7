//! Events: the public list, and the organizers' settings.

mod admin_handlers;
mod bank_account;
mod circle_counts;
mod creation;
mod editing;
mod errors;
mod guard;
mod handlers;
mod input;
mod model;
mod publishing;
pub mod queries;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::bank_account::{BankAccount, BankAccountType};
pub use self::circle_counts::CircleCounts;
pub use self::guard::require_organizer;
pub use self::input::{EventChanges, EventInput, MAX_DAY_COUNT, MAX_GENRE_LENGTH};
pub use self::model::{Event, EventRow, EventStatus, compute_day_date};
pub use self::publishing::{PublishBlocker, list_publish_blockers, require_publishable};
pub use self::queries::is_public;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::list_events)
        .service(handlers::get_event)
        .service(admin_handlers::list_admin_events)
        .service(admin_handlers::create_event)
        .service(admin_handlers::get_admin_event)
        .service(admin_handlers::update_event)
        .service(admin_handlers::patch_event)
        .service(admin_handlers::update_event_banner)
        .service(admin_handlers::publish_event)
        .service(admin_handlers::finish_event);
}

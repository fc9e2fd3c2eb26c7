//! Bank statements: deposits confirm payments automatically or wait for the organizer's review.

mod decisions;
mod duplicates;
mod errors;
mod file;
mod fingerprints;
mod guard;
mod handlers;
mod import;
mod mapping;
mod mapping_query;
mod model;
mod payer_names;
mod queries;
mod review_handlers;
mod review_queries;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::model::ApplicationDeposit;
pub use self::payer_names::{erase_expired_payer_names, erase_payer_names};
pub use self::queries::list_application_deposits;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::preview_statement)
        .service(handlers::import_statement)
        .service(review_handlers::list_statement_rows)
        .service(review_handlers::match_statement_row)
        .service(review_handlers::dismiss_statement_row);
}

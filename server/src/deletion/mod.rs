//! Data deletion. A request hides the user's content at once, an administrator completes it, and a job erases.

mod erasure;
mod errors;
mod handlers;
mod listing;
mod mails;
mod model;
mod requests;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::erasure::erase_account;
pub use self::model::DeletionRequestId;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(handlers::request_deletion)
        .service(handlers::list_deletion_requests)
        .service(handlers::complete_deletion_request);
}
